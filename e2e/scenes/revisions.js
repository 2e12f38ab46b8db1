// A revision, its changes, and its acknowledgement.

import { queryDatabase } from "../support/database.mjs";
import { openDesktopPage } from "../support/desktop";
import { createPdf, publishDocument, publishRevision } from "../support/publishing";
import { openDocument } from "../support/reader";
import { signInToConsole } from "../support/signIn";
import {
  captureQueryStates,
  createQueryStatesStep,
  openRoute,
  PHONE_SIZES,
  setSize,
  signInAndDownload,
  TABLET_SIZES,
  tapButton,
  waitForText,
} from "./support/preview";

const TITLE = "Winter Operations Manual";

function createLimitPdf(browser, limit) {
  return createPdf(browser, [
    `<h1>Crosswind</h1><p>The commander reviews the runway condition report before each
      departure. The limit on compacted snow is ${limit} kt.</p>`,
  ]);
}

async function openRevision(page) {
  await tapButton(page, /^Operations Manual Part A Rev\s22/);
  await waitForText(page, "Crosswind Limits");
}

export async function tour({ page, capture }) {
  await openRevision(page);
  await capture("revision");
  await tapButton(page, /^All \d+ pages/);
  await waitForText(page, /pages changed since/);
  await capture("changes");
  await tapButton(page, /compacted snow is/);
  await waitForText(page, /^Change \d+ of/);
  await capture("change-in-reader");
}

export const states = {
  queries: createQueryStatesStep(tour, ["changes"]),

  async replaced({ page, browser, capture }) {
    const consolePage = await openDesktopPage(browser);
    await signInToConsole(consolePage);
    await publishDocument(consolePage, { title: TITLE, pdf: await createLimitPdf(browser, 25) });
    await signInAndDownload(page);
    await openDocument(page, TITLE);
    for (const [version, limit] of Object.entries({ 2: 20, 3: 15 })) {
      await publishRevision(consolePage, {
        title: TITLE,
        version,
        pdf: await createLimitPdf(browser, limit),
        summary: `The crosswind limit on compacted snow is now ${limit} kt.`,
        requiresAck: version === "3",
      });
    }
    await waitForText(page, "Open Rev 3");
    await capture("superseded");
    await tapButton(page, "Review");
    await waitForText(page, "You skipped Rev 2");
    await capture("revision-skipped");

    await tapButton(page, "Open revision");
    await waitForText(page, /^Rev\s3 · effective/);
    await queryDatabase(
      "UPDATE documents_revision SET status = 'withdrawn', withdrawn_at = now() WHERE version = '3'",
    );
    await page.evaluate(() => globalThis.crewbinder.push.emitMessage());
    await waitForText(page, "This revision was withdrawn");
    await waitForText(page, "Open Rev 2");
    await capture("withdrawn");
  },

  async offline({ page, device, capture }) {
    await signInAndDownload(page);
    await device.goOffline();
    await openRevision(page);
    await captureQueryStates({ page, capture }, "revision");
    await tapButton(page, "Open revision");
    await tapButton(page, "Contents");
    await page.getByRole("tab", { name: "Changes" }).tap();
    await capture("changes-panel", { sizes: PHONE_SIZES });
    await tapButton(page, "Close");
    await setSize(page, "landscape");
    await page.getByRole("tab", { name: "Changes" }).tap();
    await capture("changes-panel", { sizes: TABLET_SIZES });
    await setSize(page, "phone");
    await tapButton(page, "Back");
    await tapButton(page, "Acknowledge");
    await waitForText(page, "Queued");
    await capture("revision-acknowledged");
    await tapButton(page, /^Rev 21/);
    await capture("revision-in-force");
    await openRoute(page, "/revisions/unassigned");
    await waitForText(page, "Not on this device yet");
    await capture("revision-not-synced");
    await device.goOnline();
    await waitForText(page, "This revision is not available");
    await capture("revision-missing");
  },
};
