// The Library, and a document's details.

import { queryDatabase } from "../support/database.mjs";
import { QRH_TITLE } from "../support/reader";
import { signInToApp } from "../support/signIn";
import {
  captureQueryStates,
  openRoute,
  PHONE_SIZES,
  tapButton,
  waitForText,
} from "./support/preview";

const LONG_TITLE =
  "Operations Manual Part A: General Policy, Procedures and Flight Time Limitations for All Fleets";

export async function tour({ page, capture }) {
  await openRoute(page, "/library");
  await waitForText(page, "3 documents");
  await capture("library");
  await tapButton(page, "Options for Operations Manual Part A");
  await capture("document", { sizes: PHONE_SIZES });
  await tapButton(page, "Remove from device");
  await capture("remove-question", { sizes: PHONE_SIZES });
}

export const states = {
  async "long text"({ page, device, capture }) {
    await queryDatabase(
      "UPDATE documents_document SET title = $1, code = 'OM-A/GEN' WHERE code = 'OM-A'",
      [LONG_TITLE],
    );
    await page.route("**/revisions/*/file", (route) => route.abort());
    await signInToApp(page);
    await waitForText(page, "not ready offline");
    await capture("home-not-ready");
    await openRoute(page, "/library");
    await waitForText(page, "Download interrupted");
    await capture("library-download-error");
    await captureQueryStates({ page, capture }, "library");

    await device.goOffline();
    await tapButton(page, `Options for ${QRH_TITLE}`);
    await capture("document-offline", { sizes: PHONE_SIZES });
    await tapButton(page, "Close");
    await openRoute(page, "/");
    await tapButton(page, "QRH");
    await capture("reader-not-stored");
    await openRoute(page, "/search");
    await capture("search-not-stored");
  },

  async empty({ page, capture }) {
    await queryDatabase("UPDATE documents_document SET crew_roles = '{cabin}'");
    await signInToApp(page);
    await openRoute(page, "/library");
    await waitForText(page, "No documents assigned");
    await capture("library-empty");
  },
};
