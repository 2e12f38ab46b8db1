// The demo: all of it works with no server, and nothing of it survives.

import { PREVIEW_URL } from "./support/environment.mjs";
import { expect, test } from "./support/fixtures";
import { expectCurrentPage, openDocument, QRH_TITLE } from "./support/reader";

const NARRATIVE = "The holding point sign at A2 was unlit during the demo.";

const tapButton = (page, name) => page.getByRole("button", { name }).tap();

/** Returns a growing list of the requests and sockets that go anywhere but the app's own files. */
function recordOutgoingUrls({ context, page }) {
  const urls = [];
  context.on("request", (request) => {
    if (new URL(request.url()).origin !== PREVIEW_URL) urls.push(request.url());
  });
  page.on("websocket", (socket) => urls.push(socket.url()));
  return urls;
}

async function startDemo(page) {
  await tapButton(page, "Try demo");
  await expect(page.getByText("Needs your attention")).toBeVisible();
}

async function fileReport(page) {
  await page.getByRole("tab", { name: "Reports" }).tap();
  await tapButton(page, "New report");
  await page.getByRole("dialog").getByRole("button", { name: "Hazard report" }).tap();
  await page.getByLabel("What happened").fill(NARRATIVE);
  await tapButton(page, "Submit");
  await expect(page.getByText(/^Reference \w{4}-\w{2}$/)).toBeVisible();
}

async function expectOnlySampleReports(page) {
  await page.getByRole("tab", { name: "Reports" }).tap();
  await page.getByRole("tab", { name: /^Submitted/ }).tap();
  await expect(page.getByText(/We struck a gull/)).toBeVisible();
  await expect(page.getByText(/A2 was unlit/)).toBeHidden();
}

test("a report filed in the demo sends no request, and is gone after the exit", async ({
  device,
}) => {
  const { page } = device;
  const outgoingUrls = recordOutgoingUrls(device);
  await startDemo(page);
  await fileReport(page);

  await tapButton(page, "Exit demo");
  await tapButton(page, "Exit and erase");
  await startDemo(page);

  await expectOnlySampleReports(page);
  expect(outgoingUrls).toEqual([]);
});

test("a relaunch ends the demo and erases it", async ({ device }) => {
  await startDemo(device.page);
  await fileReport(device.page);

  await device.relaunch();
  await startDemo(device.page);

  await expectOnlySampleReports(device.page);
});

test("the demo opens a manual at a sample tab in airplane mode", async ({ device }) => {
  const { page } = device;
  await expect(page.getByRole("button", { name: "Try demo" })).toBeVisible();
  await device.goOffline();
  await startDemo(page);

  await openDocument(page, QRH_TITLE);
  await page.getByRole("button", { name: /Engine Fire/ }).tap();

  await expectCurrentPage(page, 7);
});
