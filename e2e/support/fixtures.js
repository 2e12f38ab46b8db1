// The Playwright fixtures of every end-to-end test. Each test starts from the seeded database.

import { test as baseTest, expect } from "@playwright/test";

import { restoreSeedSnapshot } from "./database.mjs";
import { Device } from "./Device";
import { SERVER_URL } from "./environment.mjs";
import { signInToConsole } from "./signIn";

const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

export const test = baseTest.extend({
  seededDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, use) => {
      await restoreSeedSnapshot();
      await use();
    },
    { auto: true },
  ],

  /** Opens the app on a new device, with its own storage. Fails the test on an uncaught error. */
  createDevice: async ({ browser }, use) => {
    const devices = [];
    await use(async (options) => {
      const device = await Device.create(browser, options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.context.close()));
    expect(devices.flatMap((device) => device.uncaughtErrors)).toEqual([]);
  },

  /** A phone that shows the sign-in screen. */
  device: async ({ createDevice }, use) => use(await createDevice()),

  /** A desktop browser page, signed in to the console as the administrator. */
  consolePage: async ({ browser }, use) => {
    const context = await browser.newContext({ baseURL: SERVER_URL, viewport: DESKTOP_VIEWPORT });
    const page = await context.newPage();
    await signInToConsole(page);
    await use(page);
    await context.close();
  },
});

export { expect };
