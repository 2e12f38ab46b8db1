// Settings, the readiness check and the demo.

import { launchWithPushOptions } from "../support/push";
import { QRH_TITLE } from "../support/reader";
import { goBack, openTab } from "./support/lists";
import { captureQueryStates, signInAndDownload, tapButton, waitForText } from "./support/preview";

export async function tour({ page, capture }) {
  await tapButton(page, "Settings");
  await waitForText(page, / MB used$/);
  await capture("settings");
  await tapButton(page, "Sign out");
  await waitForText(page, "Sign out of this device?");
  await capture("sign-out-dialog");
  await tapButton(page, "Stay signed in");
  await tapButton(page, /^Readiness check/);
  await waitForText(page, "Revisions in force");
  await capture("readiness");
}

export const states = {
  async offline({ page, device, capture }) {
    await launchWithPushOptions(page, { isPermissionGranted: false });
    await signInAndDownload(page);
    await device.goOffline();
    await openTab(page, "Training");
    await tapButton(page, /^Winter operations/);
    await tapButton(page, /^Final quiz/);
    await waitForText(page, "Question 1 of");
    await tapButton(page, "Close");
    await tapButton(page, "Leave");
    await goBack(page);
    await openTab(page, "Home");
    await tapButton(page, "Settings");
    await tapButton(page, `Remove ${QRH_TITLE} from device`);
    await tapButton(page, "Remove");
    await capture("settings-offline", { scrollTo: /^Storage$/ });
    await tapButton(page, "Sign out");
    await capture("sign-out-offline");
    await tapButton(page, "Stay signed in");
    await tapButton(page, /^Readiness check/);
    await waitForText(page, /is not ready offline/);
    await capture("readiness-offline");
    await captureQueryStates({ page, capture }, "readiness");
    await goBack(page);
    await captureQueryStates({ page, capture }, "settings");
  },

  async demo({ page, capture }) {
    await tapButton(page, "Try demo");
    await waitForText(page, "Manuals ready offline");
    await capture("demo-home");
    await tapButton(page, "Settings");
    await capture("demo-settings");
    await page.getByRole("button", { name: "Exit demo" }).first().tap();
    await capture("demo-exit-dialog");
  },
};
