// A revision, its changes, and its acknowledgement.

import {
  captureQueryStates,
  createQueryStatesStep,
  openRoute,
  PHONE_SIZES,
  setSize,
  signInAndDownload,
  TABLET_SIZES,
  tapButton,
  waitForText,
} from "./support/preview";

async function openRevision(page) {
  await tapButton(page, /^Operations Manual Part A Rev\s22/);
  await waitForText(page, "Crosswind Limits");
}

export async function tour({ page, capture }) {
  await openRevision(page);
  await capture("revision");
  await tapButton(page, /^All \d+ pages/);
  await waitForText(page, /pages changed since/);
  await capture("changes");
  await tapButton(page, /compacted snow is/);
  await waitForText(page, /^Change \d+ of/);
  await capture("change-in-reader");
}

export const states = {
  queries: createQueryStatesStep(tour, ["changes"]),

  async offline({ page, device, capture }) {
    await signInAndDownload(page);
    await device.goOffline();
    await openRevision(page);
    await captureQueryStates({ page, capture }, "revision");
    await tapButton(page, "Open revision");
    await tapButton(page, "Contents");
    await page.getByRole("tab", { name: "Changes" }).tap();
    await capture("changes-panel", { sizes: PHONE_SIZES });
    await tapButton(page, "Close");
    await setSize(page, "landscape");
    await page.getByRole("tab", { name: "Changes" }).tap();
    await capture("changes-panel", { sizes: TABLET_SIZES });
    await setSize(page, "phone");
    await tapButton(page, "Back");
    await tapButton(page, "Acknowledge");
    await waitForText(page, "Queued");
    await capture("revision-acknowledged");
    await tapButton(page, /^Rev 21/);
    await capture("revision-in-force");
    await openRoute(page, "/revisions/unassigned");
    await waitForText(page, "Not on this device yet");
    await capture("revision-not-synced");
    await device.goOnline();
    await waitForText(page, "This revision is not available");
    await capture("revision-missing");
  },
};
