// Drives the crew's desktop drafts page and the safety officer's page of a report.

import { expect } from "@playwright/test";

import { openDesktopPage } from "./desktop";
import { getCredentials, signInToApp, signInToConsole } from "./signIn";

const FIELD_LABELS = {
  eventAt: "When (UTC)",
  location: "Where",
  narrative: "What happened",
  dutyHours: "Duty hours",
  tripNumber: "Trip number",
};

/** A desktop page that is signed in to the console as `accountKey` of logins.json. */
export async function openStaffPage(browser, accountKey = "safetyOfficer") {
  const page = await openDesktopPage(browser);
  await signInToConsole(page, getCredentials(accountKey));
  return page;
}

export async function signInToDrafts(page, credentials) {
  await page.goto("/drafts/");
  await signInToApp(page, credentials);
}

async function submitForm(page, buttonName, expectedMessage) {
  await page.getByRole("button", { name: buttonName, exact: true }).click();
  await expect(page.getByText(expectedMessage)).toBeVisible();
}

/** `fields` holds keys of FIELD_LABELS, and `photos` as `setInputFiles` takes them. */
async function fillDraft(page, { photos, ...fields }) {
  for (const [name, value] of Object.entries(fields)) {
    await page.getByLabel(FIELD_LABELS[name]).fill(value);
  }
  if (photos) await page.getByLabel("Add photos").setInputFiles(photos);
}

/** Saves a new draft at version 1 and returns its id. */
export async function createDesktopDraft(page, { type = "safety", ...fields }) {
  await page.goto(`/drafts/new/?type=${type}`);
  await fillDraft(page, fields);
  await submitForm(page, "Save draft", "Your draft is saved.");
  return new URL(page.url()).pathname.split("/").at(-2);
}

/** Raises the version by one, if `fields` changes any text. */
export async function saveDesktopDraft(page, reportId, fields) {
  await page.goto(`/drafts/${reportId}/`);
  await fillDraft(page, fields);
  await submitForm(page, "Save draft", "Your draft is saved.");
}

export function openReport(page, reportId) {
  return page.goto(`/console/reports/report/${reportId}/change/`);
}

export async function replyToReport(page, text) {
  await page.getByLabel(/^\s*Reply/).fill(text);
  await submitForm(page, "Send reply", "Your reply is sent.");
}

export function startReview(page) {
  return submitForm(page, "Start review", "The report is under review.");
}

/** The page must show the whole thread: call `openReport` again after the reporter replies. */
export async function closeReport(page, outcome) {
  await page.getByLabel(/^\s*Outcome/).fill(outcome);
  await submitForm(page, "Close report", "The report is closed.");
}

/** Needs the identity custodian's page, and a reason of at least 20 characters. */
export async function revealReporter(page, reason) {
  await page.getByLabel(/^\s*Reason/).fill(reason);
  await submitForm(page, "Reveal reporter", "Shown this once.");
}
