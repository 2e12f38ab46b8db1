// Home, with the navigation and the notices.

import { queryDatabase } from "../support/database.mjs";
import { signInToApp } from "../support/signIn";
import {
  callControl,
  captureQueryStates,
  signInAndDownload,
  tapButton,
  waitForText,
} from "./support/preview";

export async function tour({ page, capture }) {
  await waitForText(page, "Lithium battery fire in cabin");
  await capture("home");
  await callControl(page, "showNotice", "Everything you did offline has been sent", {
    durationMs: 600_000,
  });
  await capture("notice");
  await tapButton(page, "Dismiss");
}

export const states = {
  async full({ page, device, capture }) {
    await signInAndDownload(page);
    await tapButton(page, /^To acknowledge: /);
    await capture("to-acknowledge");
    await tapButton(page, "Close");
    await captureQueryStates({ page, capture }, "home");
    await tapButton(page, "QRH");
    await waitForText(page, /1 of \d+/);
    await tapButton(page, "Back");
    await device.goOffline();
    await capture("home-offline");
  },

  async empty({ page, capture }) {
    await queryDatabase(`
      UPDATE accounts_user SET crew_role = 'other', name = 'Maximiliana-Alexandrina Okafor';
      UPDATE accounts_organization SET name = 'Larkspur Air Regional and Cargo Operations';
      UPDATE documents_document SET crew_roles = '{captain}'`);
    await page.route(/\/api\/v1\/(bulletins|courses)$/, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { items: [] } });
    });
    await signInToApp(page);
    await waitForText(page, "You are up to date");
    await capture("home-empty");
  },
};
