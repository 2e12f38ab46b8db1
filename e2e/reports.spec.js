// Safety reports, between the app, the desktop drafts page and the Safety Department's console.

import { queryDatabase } from "./support/database.mjs";
import { openDesktopPage } from "./support/desktop";
import { expect, test } from "./support/fixtures";
import {
  closeReport,
  createDesktopDraft,
  openReport,
  openStaffPage,
  replyToReport,
  saveDesktopDraft,
  signInToDrafts,
  startReview,
} from "./support/reports";
import { signInToApp } from "./support/signIn";

const NARRATIVE = "The holding point sign at N4 was unlit. <script> =1+1 😀";

const tapButton = (page, name) => page.getByRole("button", { name }).tap();
const findVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function getServerReport(id) {
  const [report] = await queryDatabase("SELECT * FROM reports_report WHERE id = $1", [id]);
  return report;
}

async function openReportsTab(page) {
  await signInToApp(page);
  await page.getByRole("tab", { name: "Reports" }).tap();
  await expect(page.getByText("No drafts")).toBeVisible();
}

/** Opens the form, types the narrative and returns the id that the device gave the report. */
async function startReport(page, type) {
  await tapButton(page, "New report");
  await tapButton(page, type);
  await page.getByLabel("What happened").fill(NARRATIVE);
  await expect(page).toHaveURL(/\/drafts\//);
  return new URL(page.url()).pathname.split("/").at(-1);
}

test("an offline report is queued, then submitted under the same id", async ({ device }) => {
  const { page } = device;
  await openReportsTab(page);
  await device.goOffline();
  const id = await startReport(page, "Hazard report");

  await tapButton(page, "Submit");
  await expect(findVisibleText(page, "Queued")).toBeVisible();
  expect(await getServerReport(id)).toBeUndefined();
  await device.goOnline();

  await expect(page.getByText(/^Reference \w{4}-\w{2}$/)).toBeVisible();
  expect(await getServerReport(id)).toMatchObject({ status: "submitted", narrative: NARRATIVE });
});

test("saving version 2 after the desktop saved version 3 asks which to keep", async ({
  device,
  browser,
}) => {
  const { page } = device;
  await openReportsTab(page);
  const desktopPage = await openDesktopPage(browser);
  await signInToDrafts(desktopPage);
  const id = await createDesktopDraft(desktopPage, { narrative: "Version one" });
  await saveDesktopDraft(desktopPage, id, { narrative: "Version two" });
  await tapButton(page, "Version two");
  await expect(page.getByLabel("What happened")).toHaveValue("Version two");
  await saveDesktopDraft(desktopPage, id, { narrative: "Version three from the desktop" });

  await page.getByLabel("What happened").fill("Version two, edited on the phone");
  await tapButton(page, "Save draft");

  await expect(page.getByLabel("Console version", { exact: true }).first()).toContainText(
    "Version three from the desktop",
  );
  await expect(page.getByLabel("On this device")).toContainText("Version two, edited on the phone");
  await tapButton(page, "Keep mine");
  await expect
    .poll(() => getServerReport(id))
    .toMatchObject({ version: "4", narrative: "Version two, edited on the phone" });
  await desktopPage.close();
});

test("25 duty hours show an inline error and block Submit", async ({ device }) => {
  const { page } = device;
  await openReportsTab(page);
  await startReport(page, "Safety report");

  await page.getByLabel("Duty hours").fill("25");

  await expect(page.getByRole("alert")).toHaveText("Enter 0 to 24 hours");
  await expect(page.getByRole("button", { name: "Submit" })).toBeDisabled();
});

test("every keystroke across autosaves survives a relaunch", async ({ device }) => {
  const { page } = device;
  const text = "We stopped short and asked ground to confirm the holding point.";
  await openReportsTab(page);
  const id = await startReport(page, "Hazard report");
  await page.getByLabel("What happened").clear();

  await page.keyboard.type(text, { delay: 170 });
  await expect.poll(() => getServerReport(id)).toMatchObject({ narrative: text });
  await device.relaunch(`/drafts/${id}`);

  await expect(page.getByLabel("What happened")).toHaveValue(text);
});

test("a confidential report with a photo goes from an offline draft to closure", async ({
  device,
  browser,
}) => {
  const { page } = device;
  await openReportsTab(page);
  await device.goOffline();
  const id = await startReport(page, "Confidential report");
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Pick photos");
  await (await fileChooser).setFiles("mobile/assets/icon.png");
  await expect(page.getByText("Photos · 1 of 5")).toBeVisible();
  await device.relaunch(`/drafts/${id}`);
  await tapButton(page, "Submit");
  await expect(page.getByText("Not sent yet")).toBeVisible();
  await device.goOnline();
  await expect(page.getByText(/^Reference /)).toBeVisible();

  const staffPage = await openStaffPage(browser);
  await openReport(staffPage, id);
  const [{ name }] = await queryDatabase("SELECT name FROM accounts_user WHERE id = $1", [
    (await getServerReport(id)).reporter_id,
  ]);
  await expect(staffPage.getByText(NARRATIVE)).toBeVisible();
  await expect(staffPage.getByRole("img", { name: /photo/i })).toHaveJSProperty(
    "naturalWidth",
    1024,
  );
  expect(await staffPage.content()).not.toContain(name);
  await startReview(staffPage);
  await replyToReport(staffPage, "How much rest did you have?");

  await expect(page.getByText("How much rest did you have?")).toBeVisible();
  await page.getByLabel("Write a reply").fill("About five hours.");
  await tapButton(page, "Send reply");
  await expect(page.getByText(/^Sent /)).toBeVisible();

  await openReport(staffPage, id);
  await expect(staffPage.getByText("About five hours.")).toBeVisible();
  await closeReport(staffPage, "The roster now has a longer rest.");

  await expect(page.getByText("The roster now has a longer rest.")).toBeVisible();
  await expect(page.getByText("Nobody has seen your name")).toBeVisible();
  await expect(page.getByLabel("Write a reply")).toBeHidden();
  await staffPage.close();
});

test("the desktop page saves typed text without a button", async ({ browser }) => {
  const page = await openDesktopPage(browser);
  await signInToDrafts(page);
  const id = await createDesktopDraft(page, { narrative: "First" });

  await page.getByLabel("What happened").fill("First and second");

  await expect(page.getByText("Saved automatically")).toBeVisible();
  expect(await getServerReport(id)).toMatchObject({ narrative: "First and second" });
  await page.close();
});

test("a desktop save during an autosave raises no conflict", async ({ browser }) => {
  const page = await openDesktopPage(browser);
  await signInToDrafts(page);
  const id = await createDesktopDraft(page, { narrative: "First" });
  const heldRoute = new Promise((resolve) => page.route(page.url(), resolve, { times: 1 }));
  await page.getByLabel("What happened").fill("Second");
  const route = await heldRoute;

  await page.getByLabel("What happened").fill("Third");
  await page.getByRole("button", { name: "Save draft" }).click();
  await route.continue();

  await expect.poll(() => getServerReport(id)).toMatchObject({ version: "3", narrative: "Third" });
  await page.close();
});
