// Opens the rows of a list, and scrolls a screen.

import { expect } from "@playwright/test";

import { PHONE_SIZES, setSize, TABLET_SIZES, tapButton, waitForText } from "./preview";

/** Captures a row's detail beside the list of a tablet, then on the phone, where it stays open. */
export async function captureDetail({ page, capture }, sceneName, { row, text }) {
  for (const sizes of [TABLET_SIZES, PHONE_SIZES]) {
    await setSize(page, sizes[0]);
    // The app lays itself out some frames after the resize, and a row acts by its layout.
    await expect(page.getByTestId("rail")).toBeVisible({ visible: sizes === TABLET_SIZES });
    await page.getByRole("button", { name: row }).first().tap();
    await waitForText(page, text);
    await capture(sceneName, { sizes });
  }
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name }).tap();
}

export function goBack(page) {
  return tapButton(page, "Back");
}

export function scrollToText(page, text) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView());
}
