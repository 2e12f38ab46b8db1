// The reader, with its panels, bars and sheets.

import { expectCurrentPage, getPageIndicator, jumpToPage } from "../support/reader";
import {
  callControl,
  captureQueryStates,
  openRoute,
  PHONE_SIZES,
  setSize,
  signInAndDownload,
  TABLET_SIZES,
  tapButton,
  waitForText,
} from "./support/preview";
import {
  addTab,
  ENGINE_FIRE_PAGE,
  openEngineFire,
  saveNote,
  selectEngineFireWord,
} from "./support/reading";

const TAB_PAGES = { Limits: "1-1", Smoke: "2-1", "Engine Fire": "3-2" };

async function addTabs(page) {
  for (const [label, pageLabel] of Object.entries(TAB_PAGES)) {
    await jumpToPage(page, pageLabel);
    await tapButton(page, "Tabs");
    await addTab(page, label);
    await tapButton(page, "Close");
  }
}

/** Runs in the page. The preview keeps a device's files in Cache Storage. */
async function deletePageImages() {
  const cache = await globalThis.caches.open("crewbinder-files");
  const requests = (await cache.keys()).filter(({ url }) => url.includes("/pages/"));
  await Promise.all(requests.map((request) => cache.delete(request)));
}

export async function tour({ page, capture }) {
  const capturePhone = (name) => capture(name, { sizes: PHONE_SIZES });
  await openEngineFire(page);
  await tapButton(page, "Contents");
  await capturePhone("contents");
  await page.getByRole("tab", { name: "Tabs" }).tap();
  await addTab(page, "Engine Fire");
  await capturePhone("tabs");
  await tapButton(page, "Edit Engine Fire");
  await capturePhone("tab-editor");
  await tapButton(page, "Save");
  await page.getByLabel("Label").waitFor({ state: "hidden" });
  await tapButton(page, "Close");

  await selectEngineFireWord(page);
  await capturePhone("selection");
  await tapButton(page, "Add note");
  await capture("note-editor");
  await saveNote(page, "Start the clock when the handle is pulled.");
  await tapButton(page, "Zoom");
  await capture("zoom");
  await getPageIndicator(page).tap();
  await page.getByLabel("Page number or label").fill("3");
  await capturePhone("go-to-page");
  await tapButton(page, "Close");
  await tapButton(page, "Notes");
  await waitForText(page, "Start the clock");
  await capturePhone("notes");
}

export const states = {
  async empty({ page, capture }) {
    await signInAndDownload(page);
    await openEngineFire(page);
    await tapButton(page, "Notes");
    await capture("notes-empty", { sizes: PHONE_SIZES });
    await tapButton(page, "Close");
    await tapButton(page, "Tabs");
    await capture("tabs-empty", { sizes: PHONE_SIZES });
    await page.getByRole("tab", { name: "Changes" }).tap();
    await capture("changes-empty", { sizes: PHONE_SIZES });
    await tapButton(page, "Close");
    await getPageIndicator(page).tap();
    await page.getByLabel("Page number or label").fill("900");
    await tapButton(page, "Go");
    await capture("go-to-page-error", { sizes: PHONE_SIZES });
    await tapButton(page, "Close");
    await captureQueryStates({ page, capture }, "reader");
    await openRoute(page, "/reader/unassigned");
    await waitForText(page, "This document isn't available");
    await capture("reader-unassigned");
  },

  async navigation({ page, capture }) {
    await signInAndDownload(page);
    await openEngineFire(page);
    await page.getByTestId(`page-${ENGINE_FIRE_PAGE}`).getByRole("link").first().tap();
    await waitForText(page, "Back to page 3-2");
    await capture("link-return");
    await tapButton(page, "Back to page 3-2");
    await tapButton(page, "Zoom");
    await tapButton(page, "Zoom in");
    await tapButton(page, "Scroll left");
    await capture("zoomed");
  },

  async errors({ page, device, capture }) {
    await signInAndDownload(page);
    await device.goOffline();
    await page.evaluate(deletePageImages);
    await tapButton(page, "QRH");
    await waitForText(page, "can't be shown");
    await capture("damaged-page");
    await tapButton(page, "Tabs");
    await callControl(page, "showNotice", "This could not be saved. Try again.", {
      accent: "red",
      icon: "alert-circle",
      durationMs: 0,
    });
    await capture("error-over-drawer", { sizes: PHONE_SIZES });
  },

  async full({ page, device, capture }) {
    await signInAndDownload(page);
    await device.goOffline();
    await openEngineFire(page);
    await addTabs(page);
    await selectEngineFireWord(page);
    await tapButton(page, "Add note");
    await saveNote(page, "Start the clock when the handle is pulled.");
    await capture("reader");
    await tapButton(page, "Open note");
    await capture("annotation");
    await tapButton(page, "Close");
    await tapButton(page, "Fullscreen");
    await capture("fullscreen");
    await tapButton(page, "Exit fullscreen");

    await setSize(page, "landscape");
    await tapButton(page, "Notes");
    await capture("notes", { sizes: TABLET_SIZES });
    await tapButton(page, "Notes");
    await page.getByRole("tab", { name: "Tabs" }).tap();
    await capture("tabs", { sizes: TABLET_SIZES });
    await tapButton(page, "Split view");
    await capture("split-choice", { sizes: TABLET_SIZES });
    await page.getByRole("dialog").getByText("Operations Manual Part A").tap();
    await expectCurrentPage(page.getByTestId("second-pane"), 1);
    await capture("split", { sizes: TABLET_SIZES });
  },
};
