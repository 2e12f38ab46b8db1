// Search, and its matches in the reader.

import { expect } from "@playwright/test";

import {
  captureQueryStates,
  openRoute,
  signInAndDownload,
  tapButton,
  waitForText,
} from "./support/preview";

const searchFor = (page, text) => page.getByRole("searchbox").fill(text);

export async function tour({ page, capture }) {
  await openRoute(page, "/search");
  await searchFor(page, "engine fire");
  await waitForText(page, "Engine Fire on Ground");
  await capture("search");
  await tapButton(page, /^Engine Fire on Ground/);
  await expect(page.getByTestId("active-match")).toBeVisible();
  await capture("matches");
}

export const states = {
  async empty({ page, capture }) {
    await signInAndDownload(page);
    await tapButton(page, "QRH");
    await tapButton(page, "Search this manual");
    await capture("search-start");
    await searchFor(page, "commander shall ensure");
    await waitForText(page, "No results");
    await capture("search-empty");
    await captureQueryStates({ page, capture }, "search");
  },
};
