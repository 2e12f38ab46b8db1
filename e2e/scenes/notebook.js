// The Notebook, and the review of a note after a revision.

import { openDesktopPage } from "../support/desktop";
import { createPdf, publishDocument } from "../support/publishing";
import { openDocument } from "../support/reader";
import { signInToConsole } from "../support/signIn";
import { getElementPoint } from "../support/touch";
import {
  captureQueryStates,
  openRoute,
  signInAndDownload,
  TABLET_SIZES,
  tapButton,
  waitForText,
} from "./support/preview";
import { openEngineFire, saveNote, selectEngineFireWord, selectWordAt } from "./support/reading";

const WEEK_MS = 7 * 24 * 3_600_000;
const LONG_NOTE =
  "Came up in the last simulator check. Brief it before each winter departure, and ask dispatch " +
  "for the runway condition report if the last one is more than thirty minutes old. ";

const TITLE_BY_CODE = {
  CCM: "Cabin Crew Manual",
  DGM: "Dangerous Goods Manual",
  ERP: "Emergency Response Plan",
  FCTM: "M200 Flight Crew Training Manual",
  GOM: "Ground Operations Manual",
  MEL: "M200 Minimum Equipment List",
  "OM-B": "Operations Manual Part B: Aircraft Operating Matters, Type Related",
  "OM-C": "Operations Manual Part C: Routes and Aerodromes",
  SMS: "Safety Management Manual",
  WBM: "Weight and Balance Manual",
};

async function addPageNote(page, text) {
  await tapButton(page, "Notes");
  // The panel's own button precedes that of each highlight.
  await page.getByRole("button", { name: "Add note" }).first().tap();
  await saveNote(page, text);
  await tapButton(page, "Close");
}

export async function tour({ page, capture }) {
  await tapButton(page, "QRH");
  await addPageNote(page, "Came up in the last simulator check.");
  await openRoute(page, "/notebook");
  await waitForText(page, "1 entry");
  await capture("notebook");
}

export const states = {
  async "long lists"({ page, browser, capture }) {
    const consolePage = await openDesktopPage(browser);
    await signInToConsole(consolePage);
    const pdf = await createPdf(browser, ["<h1>General</h1>"]);
    for (const [code, title] of Object.entries(TITLE_BY_CODE)) {
      await publishDocument(consolePage, { code, title, pdf });
    }
    await signInAndDownload(page);
    for (const title of Object.values(TITLE_BY_CODE)) {
      await openDocument(page, title);
      await addPageNote(page, LONG_NOTE);
      await tapButton(page, "Back");
    }
    await capture("library-long", { sizes: TABLET_SIZES });
    await openRoute(page, "/notebook");
    await waitForText(page, "1 entry");
    await capture("notebook-long");
  },

  async review({ page, device, capture }) {
    await signInAndDownload(page);
    await openRoute(page, "/notebook");
    await waitForText(page, "No notes or highlights yet");
    await capture("notebook-empty");
    await captureQueryStates({ page, capture }, "notebook");

    await tapButton(page, "Back");
    await openEngineFire(page);
    await selectEngineFireWord(page);
    await tapButton(page, "Highlight");
    await addPageNote(page, LONG_NOTE.repeat(2));
    await openRoute(page, "/search");
    await page.getByRole("searchbox").fill("compacted snow is 20");
    await tapButton(page, /^Crosswind Limits/);
    const match = page.getByTestId("active-match").first();
    await selectWordAt(page, await getElementPoint(match, { x: 0.95, y: 0.5 }));
    await tapButton(page, "Add note");
    await saveNote(page, "Our usual limit at Oslo.");

    // The next revision comes into force, with another crosswind limit.
    await device.goOffline();
    await page.clock.setSystemTime(Date.now() + WEEK_MS);
    await device.relaunch();
    await waitForText(page, "In force since");
    await capture("home-after-a-week");
    await openRoute(page, "/notebook");
    await waitForText(page, "Needs review");
    await capture("notebook-review");
    await page.getByRole("button", { name: "Delete" }).last().tap();
    await page.getByRole("searchbox").fill("volcanic ash");
    await capture("notebook-no-match", { sizes: ["phone", "landscape"] });
    await tapButton(page, "Show all entries");
    await tapButton(page, "Move");
    await waitForText(page, "Move here");
    await capture("move");
  },
};
