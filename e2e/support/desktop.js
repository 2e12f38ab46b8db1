// The desktop browser of the console and the drafts page.

import { SERVER_URL } from "./environment.mjs";

/** A page with its own cookies. The fixtures close it after the test. */
export function openDesktopPage(browser) {
  return browser.newPage({ baseURL: SERVER_URL, viewport: { width: 1360, height: 900 } });
}
