// Start-up, sign-in, and the ways in which a session ends.

import { queryDatabase } from "../support/database.mjs";
import { getCredentials, signInToApp } from "../support/signIn";
import { DEVICE_OPTIONS, signInAndDownload, tapButton, waitForText } from "./support/preview";

async function submitPassword(page, password) {
  const { organizationCode, username } = getCredentials("captain");
  await page.getByLabel("Organization code").fill(organizationCode);
  await page.getByLabel("Username").fill(username);
  await page.getByLabel(/^Password/).fill(password);
  await tapButton(page, "Sign in");
}

export async function tour({ createDevice, capture }) {
  const { page, context } = await createDevice(DEVICE_OPTIONS);
  await waitForText(page, "Try demo");
  await capture("sign-in", { page });
  await tapButton(page, "Sign in");
  await waitForText(page, "Enter your password");
  await capture("sign-in-invalid", { page });
  await context.close();
}

/** Runs in the page. Answers each call of mobile/dev/browser/browserDatabases.js with an error. */
function failDatabaseCalls() {
  globalThis.Worker.prototype.postMessage = (_call, [replyPort]) =>
    replyPort.postMessage({ error: "simulated disk failure" });
}

export const states = {
  async startup({ page, device, capture }) {
    await page.addInitScript(failDatabaseCalls);
    await device.relaunch();
    await waitForText(page, "Your account could not be opened");
    await capture("startup-error");
  },

  async refusals({ page, device, capture }) {
    await submitPassword(page, "wrong password");
    await waitForText(page, "Those details don't match");
    await capture("sign-in-error");
    await device.goOffline();
    await tapButton(page, "Sign in");
    await waitForText(page, "Connect once");
    await capture("sign-in-offline");
    await device.goOnline();

    await signInAndDownload(page);
    await queryDatabase("UPDATE accounts_devicetoken SET is_expired = true");
    await device.relaunch();
    await waitForText(page, "Sign in again to sync");
    await capture("session-expired");
    await tapButton(page, "Sign in");
    await capture("sign-in-again");
    await signInToApp(page);

    await queryDatabase("UPDATE accounts_user SET is_active = false");
    await device.relaunch();
    await waitForText(page, "Your account was disabled");
    await capture("sign-in-disabled");
  },
};
