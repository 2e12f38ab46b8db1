// The desktop browser of the console and the drafts page.

import { SERVER_URL } from "./environment.mjs";

/**
 * Runs in the page. Playwright acts on an element as soon as it is drawn, which can be before the
 * page's scripts, or htmx after a swap, have attached its handlers.
 */
function blockInputUntilInteractive() {
  const { CSSStyleSheet, document } = globalThis;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync("html { visibility: hidden } .htmx-added { pointer-events: none }");
  document.adoptedStyleSheets = [sheet];
  globalThis.addEventListener("load", () => document.fonts.ready.then(() => sheet.deleteRule(0)));
}

/** A page with its own cookies. The fixtures close it after the test. */
export async function openDesktopPage(browser) {
  const viewport = { width: 1360, height: 900 };
  const page = await browser.newPage({ baseURL: SERVER_URL, viewport });
  await page.addInitScript(blockInputUntilInteractive);
  return page;
}
