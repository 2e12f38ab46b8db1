// Drives the preview's FakePushService, whose event socket is connected to the real server.

import { expect } from "@playwright/test";

import { signInToApp } from "./signIn";

/** Signs in, and waits until the backlog has been pulled. */
export async function signInAndSync(page) {
  await signInToApp(page);
  await expect(page.getByText("Lithium battery fire in cabin")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sync status: Synced" })).toBeVisible();
}

/** Also waits for the server's first message on the event socket. */
export async function signInAndConnect(page) {
  const socketReady = page
    .waitForEvent("websocket")
    .then((socket) => socket.waitForEvent("framereceived"));
  await Promise.all([signInAndSync(page), socketReady]);
}

/** Starts the app with the constructor options of FakePushService. */
export async function launchWithPushOptions(page, options) {
  await page.addInitScript((value) => {
    globalThis.CREWBINDER_PUSH_OPTIONS = value;
  }, options);
  await page.goto("/");
}

export function listNotifications(page) {
  return page.evaluate(() => globalThis.crewbinder.push.notifications);
}

export async function tapNotification(page, body) {
  const { target } = (await listNotifications(page)).find((entry) => entry.body === body);
  await page.evaluate((value) => globalThis.crewbinder.push.emitTap(value), target);
}
