// Steps in the reader that the scenes of several features share.

import { expect } from "@playwright/test";

import { expectCurrentPage, jumpToPage } from "../../support/reader";
import { getElementPoint, longPressPoint } from "../../support/touch";
import { tapButton } from "./preview";

export const ENGINE_FIRE_PAGE = 7;

/** Starts on Home. */
export async function openEngineFire(page) {
  await tapButton(page, "QRH");
  await jumpToPage(page, "3-2");
  await expectCurrentPage(page, ENGINE_FIRE_PAGE);
}

export async function selectWordAt(page, point) {
  await longPressPoint(page, point);
  await expect(page.getByTestId("selection-end")).toBeVisible();
}

export async function selectEngineFireWord(page) {
  const pageView = page.getByTestId(`page-${ENGINE_FIRE_PAGE}`);
  await selectWordAt(page, await getElementPoint(pageView, { x: 0.4, y: 0.19 }));
}

/** Fills and saves the open note editor. */
export async function saveNote(page, text) {
  const field = page.getByLabel("Note", { exact: true });
  await field.fill(text);
  await tapButton(page, "Save");
  await expect(field).toBeHidden();
}

/** Adds a tab at the current page. The Tabs panel must be open. */
export async function addTab(page, label) {
  await tapButton(page, /^Add tab at page/);
  await page.getByLabel("Label").fill(label);
  await tapButton(page, "Save");
  await expect(page.getByLabel("Label")).toBeHidden();
}
