// The sync state and the items that are not sent yet.

import {
  captureQueryStates,
  openRoute,
  signInAndDownload,
  tapButton,
  waitForText,
} from "./support/preview";
import { addTab, openEngineFire, saveNote, selectEngineFireWord } from "./support/reading";
import { refuseRequests } from "./support/refuseRequests";

export async function tour({ page, capture }) {
  await openRoute(page, "/sync");
  await waitForText(page, "Nothing is waiting to send");
  await capture("sync-empty");
}

export const states = {
  async unsent({ page, device, capture }) {
    await signInAndDownload(page);
    await device.goOffline();
    await openEngineFire(page);
    await selectEngineFireWord(page);
    await tapButton(page, "Add note");
    await saveNote(page, "Start the clock when the handle is pulled.");
    await tapButton(page, "Tabs");
    await addTab(page, "Engine Fire");
    await tapButton(page, "Close");
    await tapButton(page, "Back");
    await tapButton(page, /^Sync status/);
    await waitForText(page, "2 items are waiting");
    await capture("sync-offline");

    const headers = { "access-control-allow-origin": "*" };
    await page.route("**/api/v1/tabs", (route) => route.fulfill({ status: 503, headers }));
    await refuseRequests(page, "annotations", "This document is no longer assigned to you.");
    await device.goOnline();
    await waitForText(page, "Not accepted");
    await tapButton(page, "Dismiss");
    await capture("sync-refused");
    await tapButton(page, "Discard");
    await capture("discard-question");
    await tapButton(page, "Cancel");
    await captureQueryStates({ page, capture }, "sync");
    await tapButton(page, "Back");
    await capture("home-sync-error");
  },
};
