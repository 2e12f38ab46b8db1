// Safety reports: the list, the form, the detail with its thread, and the desktop pages.

import { openDesktopPage } from "../support/desktop";
import { createDesktopDraft, saveDesktopDraft, signInToDrafts } from "../support/reports";
import { getCredentials, signInToApp } from "../support/signIn";
import { captureDetail, goBack, openTab } from "./support/lists";
import {
  captureQueryStates,
  createQueryStatesStep,
  DEFAULT_SIZES,
  openRoute,
  tapButton,
  waitForText,
} from "./support/preview";
import { refuseRequests } from "./support/refuseRequests";
import { LONG_TEXT, LONG_TITLE, repeatItems, rewriteSnapshot } from "./support/snapshots";

const NARRATIVE = "The holding point sign at N4 was unlit. We stopped short and asked ground.";
const CONFIDENTIAL_REPORT = { row: /^Confidential report/, text: "Feedback" };
const REPLY = "The roster had changed the day before.";
const IDENTITY_REVEAL = {
  id: "5b0f6c1e-7d52-4a39-9c41-2f8e6a7d3b10",
  revealedBy: "Tunde Adeyemi",
  revealedAt: "2027-01-08T09:14:00Z",
  reason: "To offer fatigue support before the reporter's next duty.",
};

async function openReports(page, accountKey) {
  await signInToApp(page, getCredentials(accountKey));
  await waitForText(page, "Synced");
  await openTab(page, "Reports");
}

async function pickPhoto(page) {
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Pick photos");
  await (await fileChooser).setFiles("backend/dev/samples/media/critical-surfaces.png");
  await waitForText(page, "Photos · 1 of 5");
}

export async function tour({ page, capture }) {
  await openTab(page, "Reports");
  await waitForText(page, "No drafts");
  await capture("list-empty");
  await tapButton(page, "New report");
  await waitForText(page, "What do you want to report?");
  await capture("type-sheet");
  await tapButton(page, /^Confidential report/);
  await waitForText(page, "What happened");
  await capture("form-blank", { sizes: [...DEFAULT_SIZES, "phone-landscape"] });
  await page.getByLabel("What happened").fill(NARRATIVE);
  await tapButton(page, "Submit");
  await waitForText(page, /^Reference /);
  await capture("detail-submitted");
  await tapButton(page, /^Nobody has seen your name/);
  await waitForText(page, "Who can see your name");
  await capture("confidential-sheet");
}

function lengthenReport(report) {
  const messages = report.messages.map((message) => ({ ...message, body: LONG_TEXT }));
  return { ...report, location: LONG_TITLE, narrative: LONG_TEXT, emergency: true, messages };
}

export const states = {
  queries: createQueryStatesStep(tour, ["form-blank", "detail-submitted"]),

  async full(context) {
    const { page, device, capture } = context;
    await openReports(page, "firstOfficer");
    await captureDetail(context, "draft", { row: /^Hazard report/, text: /^Draft saved/ });
    await goBack(page);
    await openTab(page, /^Closed/);
    await captureDetail(context, "detail-closed", { row: /^Hazard report/, text: "Outcome" });
    await goBack(page);
    await openTab(page, /^Submitted/);
    await capture("list");
    await captureDetail(context, "detail", CONFIDENTIAL_REPORT);
    await device.goOffline();
    await page.getByLabel("Write a reply").fill(REPLY);
    await tapButton(page, "Send reply");
    await waitForText(page, "Queued. Sends when you are online");
    await capture("thread-offline", { scrollTo: REPLY });
    await goBack(page);
    await captureQueryStates({ page, capture }, "list");
  },

  async offline({ page, device, capture }) {
    await openReports(page, "cabin");
    await device.goOffline();
    await tapButton(page, "New report");
    await tapButton(page, /^Hazard report/);
    await page.getByLabel("What happened").fill(NARRATIVE);
    await page.getByRole("switch", { name: "Emergency" }).tap();
    await page.getByLabel("Duty hours").fill("25");
    await page.getByRole("radio", { name: "Icing" }).tap();
    await pickPhoto(page);
    await capture("form-invalid", { scrollTo: "Duty hours" });
    await tapButton(page, "Delete draft");
    await capture("delete-dialog");
    await tapButton(page, "Cancel");
    await page.getByLabel("Duty hours").fill("7.5");
    await tapButton(page, "Submit");
    await waitForText(page, "Nobody has received this report yet");
    await capture("detail-queued");
    await tapButton(page, "Photo 1");
    await capture("photo");
  },

  async revealed(context) {
    const { page, capture } = context;
    await rewriteSnapshot(page, "reports", (reports) =>
      reports.map((report) =>
        report.type === "confidential" ? { ...report, identityReveals: [IDENTITY_REVEAL] } : report,
      ),
    );
    await openReports(page, "firstOfficer");
    await openTab(page, /^Submitted/);
    await captureDetail(context, "detail-revealed", CONFIDENTIAL_REPORT);
    await tapButton(page, /^Your name was viewed/);
    await waitForText(page, IDENTITY_REVEAL.revealedBy);
    await capture("confidential-sheet-revealed");
  },

  async refusedReply({ page, capture }) {
    await refuseRequests(page, "reports/*/messages", "This report takes no replies.");
    await openReports(page, "firstOfficer");
    await openTab(page, /^Submitted/);
    await tapButton(page, CONFIDENTIAL_REPORT.row);
    await page.getByLabel("Write a reply").fill(REPLY);
    await tapButton(page, "Send reply");
    await waitForText(page, "Copy text");
    await tapButton(page, "Dismiss");
    await capture("thread-refused", { scrollTo: /^Not sent$/ });
  },

  async refusedPhoto({ page, capture }) {
    await refuseRequests(page, "reports/*/attachments", "This photo could not be read.");
    await openReports(page, "cabin");
    await tapButton(page, "New report");
    await tapButton(page, /^Hazard report/);
    await page.getByLabel("What happened").fill(NARRATIVE);
    await pickPhoto(page);
    await waitForText(page, "Not uploaded");
    await tapButton(page, "Dismiss");
    await capture("form-photo-refused", { scrollTo: "Photos · 1 of 5" });
    await tapButton(page, "Submit");
    await waitForText(page, "Photo 1 did not upload");
    await capture("detail-photo-refused");
  },

  async conflict({ page, browser, capture }) {
    const desktopPage = await openDesktopPage(browser);
    await signInToDrafts(desktopPage, getCredentials("dispatcher"));
    const id = await createDesktopDraft(desktopPage, { narrative: NARRATIVE });
    await openReports(page, "dispatcher");
    await tapButton(page, /^Safety report/);
    await waitForText(page, "What happened");
    await saveDesktopDraft(desktopPage, id, { narrative: `${NARRATIVE} Snow.`, location: "ENGM" });
    await page.getByLabel("What happened").fill(NARRATIVE.replace("N4", "N5"));
    await tapButton(page, "Save draft");
    await waitForText(page, "Console version");
    await capture("conflict");
    await openRoute(page, "/reports/deleted");
    await waitForText(page, "This report is not available");
    await capture("detail-missing");
  },

  async long(context) {
    const { page, capture } = context;
    await rewriteSnapshot(page, "reports", (items) => repeatItems(items.map(lengthenReport), 60));
    await openReports(page, "firstOfficer");
    await openTab(page, /^Submitted/);
    await capture("list-long");
    await captureDetail(context, "detail-long", CONFIDENTIAL_REPORT);
  },
};
