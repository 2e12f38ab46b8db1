// The Playwright fixtures of every end-to-end test. Each test starts from the seeded database.

import { test as baseTest, expect } from "@playwright/test";

import { restoreSeedSnapshot } from "./database.mjs";
import { openDesktopPage } from "./desktop";
import { Device } from "./Device";
import { deleteEmails } from "./mail";
import { signInToConsole } from "./signIn";

async function closeContext(context) {
  // A route handler that the closing interrupts would fail the test.
  await context.unrouteAll({ behavior: "ignoreErrors" });
  await context.close();
}

export const test = baseTest.extend({
  seededDatabase: [
    async ({ browser }, use) => {
      await restoreSeedSnapshot();
      deleteEmails();
      await use();
      // A page that stayed open could write to the next test's database.
      await Promise.all(browser.contexts().map(closeContext));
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
    expect(devices.flatMap((device) => device.uncaughtErrors)).toEqual([]);
  },

  /** A phone that shows the sign-in screen. */
  device: async ({ createDevice }, use) => use(await createDevice()),

  /** A desktop browser page, signed in to the console as the administrator. */
  consolePage: async ({ browser }, use) => {
    const page = await openDesktopPage(browser);
    await signInToConsole(page);
    await use(page);
  },
});

export { expect };
