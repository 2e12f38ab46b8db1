// Waits on mobile/dev/browser/createActivityProbe.js.

/**
 * Waits until no sync, download or query is running. Until then a list's rows can move between
 * the start and the end of a tap, which then presses nothing.
 */
export async function waitUntilIdle(page) {
  await page.evaluate(() => globalThis.crewbinder.activity.waitForWorkers());
  await page.waitForFunction(() => !globalThis.crewbinder.activity.hasRunningQueries());
}
