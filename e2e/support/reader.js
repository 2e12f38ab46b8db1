// Steps in the Library and the reader that several tests share.

import { expect } from "@playwright/test";

import { waitUntilIdle } from "./activity";

export const QRH_TITLE = "M200 QRH";

const DOWNLOAD_TIMEOUT_MS = 90_000;

/** Opens the Library and returns the row of a document once it has downloaded. */
export async function waitForDownload(page, title) {
  await page.getByRole("tab", { name: "Library" }).tap();
  const row = page.getByRole("button", { name: new RegExp(`^${title}.*On device`) });
  await expect(row).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  await waitUntilIdle(page);
  return row;
}

/** Opens a document from a phone's Library. */
export async function openDocument(page, title) {
  const row = await waitForDownload(page, title);
  await row.tap();
  await expect(getPageIndicator(page)).toBeVisible();
}

export function getPageIndicator(page) {
  return page.getByRole("button", { name: /^Go to page\./ });
}

export async function jumpToPage(page, input) {
  await getPageIndicator(page).tap();
  await page.getByLabel("Page number or label").fill(input);
  await page.getByRole("button", { name: "Go", exact: true }).tap();
}

/** Asserts that the indicator names the page, and that its image and its text are on the screen. */
export async function expectCurrentPage(page, pageNumber) {
  await expect(getPageIndicator(page)).toHaveAccessibleName(new RegExp(`, ${pageNumber} of `));
  const pageView = page.getByTestId(`page-${pageNumber}`).filter({ visible: true });
  // The text loads apart from the image, and a long press selects nothing without it.
  await expect(pageView.getByRole("img", { name: /^Page \S+\. \S/ })).toBeVisible();
  const image = pageView.locator("img");
  await expect(image).toBeInViewport({ ratio: 0.1 });
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}
