// The console steps that bulletins, newsletters and courses share.

import { expect } from "@playwright/test";

export async function saveForm(page) {
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.waitForURL(/\/preview\/$/);
}

export async function chooseRoles(page, roles) {
  for (const role of roles) await page.getByLabel(role, { exact: true }).check();
}

/** Publishes from the preview page, and returns the id of what it shows. */
export async function publishFromPreview(page, title) {
  await page.getByRole("button", { name: /^Publish( changes)?$/ }).click();
  await page.getByRole("button", { name: "Publish now" }).click();
  await expect(page.getByText(`“${title}” is published.`)).toBeVisible();
  return page.url().match(/([\da-f-]{36})\/preview\/$/)[1];
}
