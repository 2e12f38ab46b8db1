// axe-core audits each scene of the tours in e2e/scenes.

import { AxeBuilder } from "@axe-core/playwright";

import { FEATURES } from "./scenes/support/features";
import { DEVICE_OPTIONS, setSize, signInAndDownload, waitForText } from "./scenes/support/preview";
import { waitUntilIdle } from "./support/activity";
import { expect, test } from "./support/fixtures";

const BLOCKING_IMPACTS = ["serious", "critical"];

async function listViolations(page) {
  // Legacy mode spares a second page for each audit. It omits only cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test("no screen has a serious or critical violation", async ({ browser, createDevice }) => {
  test.slow();
  const device = await createDevice(DEVICE_OPTIONS);
  const { page } = device;
  await signInAndDownload(page);

  // Polled, because a control that was just tapped is dimmed for a moment.
  const capture = (sceneName, options) =>
    expect.poll(() => listViolations(options?.page ?? page), sceneName).toEqual([]);

  for (const { name, tour } of FEATURES) {
    await test.step(name, async () => {
      await waitUntilIdle(page);
      await tour({ page, device, capture, browser, createDevice });
      await device.goOnline();
      await setSize(page, "phone");
      await device.relaunch();
      await waitForText(page, "Needs your attention");
    });
  }
});
