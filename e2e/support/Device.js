// One crew device: a browser context with touch input that runs the app's preview.

import { PREVIEW_URL, SERVER_URL } from "./environment.mjs";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };

export class Device {
  uncaughtErrors = [];

  constructor(context, page) {
    this.context = context;
    this.page = page;
    page.on("pageerror", (error) => this.uncaughtErrors.push(error.stack ?? error.message));
  }

  static async create(browser, contextOptions) {
    const context = await browser.newContext({
      baseURL: PREVIEW_URL,
      hasTouch: true,
      // Chromium treats a page that was loaded offline as remote, which needs this to reach loopback.
      permissions: ["local-network-access"],
      viewport: PHONE_VIEWPORT,
      ...contextOptions,
    });
    await context.addInitScript((serverUrl) => {
      globalThis.CREWBINDER_SERVER_URL = serverUrl;
    }, SERVER_URL);
    const device = new Device(context, await context.newPage());
    await device.page.goto("/");
    return device;
  }

  /** Airplane mode. The app's own files still load, as they do from a phone's storage. */
  async goOffline() {
    await this.context.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.context.setOffline(true);
  }

  async goOnline() {
    await this.context.setOffline(false);
    await this.context.unrouteAll({ behavior: "wait" });
  }

  /** Kills the app and starts it again. Only stored data survives. */
  async relaunch(path = "/") {
    await this.page.goto("about:blank");
    await this.page.goto(path);
  }
}
