// A revision with one changed limit and shifted pages shows that change and no other.

import { waitUntilIdle } from "./support/activity";
import { expect, test } from "./support/fixtures";
import {
  createPdf,
  openUploadForm,
  publishDocument,
  publishOpenRevision,
  uploadRevision,
} from "./support/publishing";
import { expectCurrentPage, waitForDownload } from "./support/reader";
import { getCredentials, signInToApp } from "./support/signIn";

const TITLE = "Performance Manual";
const TOPICS = ["Fuel", "Icing", "Crosswind", "Turbulence"];

/** `blankPageCount` pages follow the contents, and `width` makes the paragraphs reflow. */
function createManual(browser, { version, date, limit, blankPageCount, width }) {
  const firstTopicPage = 2 + blankPageCount;
  const contents = TOPICS.map((topic, index) => `<p>${topic} ...... ${firstTopicPage + index}</p>`);
  const bodies = [
    `<h1>Contents</h1>${contents.join("")}`,
    ...Array(blankPageCount).fill(""),
    ...TOPICS.map(
      (topic) => `<h1>${topic}</h1><p style="width: ${width}px">The commander reviews the
        ${topic.toLowerCase()} guidance before each flight and briefs the crew on it.
        ${topic === "Crosswind" ? `The limit on compacted snow is ${limit} kt.` : ""}</p>`,
    ),
  ];
  const pages = bodies.map(
    (body, index) => `<header style="padding-top: 8px">Rev ${version}, ${date}</header>
      <main style="height: 640px; padding-top: 30px">${body}</main><footer>${index + 1}</footer>`,
  );
  return createPdf(browser, pages);
}

test("a changed limit is the only change, offline too", async ({
  browser,
  consolePage,
  device,
}) => {
  const { page } = device;
  const firstPdf = await createManual(browser, {
    version: 1,
    date: "2 March 2026",
    limit: 20,
    blankPageCount: 0,
    width: 400,
  });
  const secondPdf = await createManual(browser, {
    version: 2,
    date: "15 January 2027",
    limit: 15,
    blankPageCount: 2,
    width: 260,
  });
  await publishDocument(consolePage, { title: TITLE, pdf: firstPdf });
  await openUploadForm(consolePage, TITLE);
  await uploadRevision(consolePage, { pdf: secondPdf, version: "2", requiresAck: true });

  const consoleChanges = consolePage.getByRole("region", { name: "What changed" });
  await expect(consoleChanges.locator("del, ins")).toHaveText(["20", "15"], { timeout: 90_000 });
  await publishOpenRevision(consolePage);

  await signInToApp(page, getCredentials("captain"));
  await waitForDownload(page, TITLE);
  await device.goOffline();
  await device.relaunch("/");
  const row = page.getByRole("button", { name: new RegExp(`^${TITLE} Rev 2.*1 page changed`) });
  await expect(row).toBeVisible();
  await waitUntilIdle(page);
  await row.tap();

  const change = page.getByRole("button", { name: / · Page \d+ · / });
  await expect(change).toHaveAccessibleName(
    "Crosswind · Page 6 · The limit on compacted snow is (removed: 20) (added: 15) kt.",
  );
  await change.tap();
  await expectCurrentPage(page, 6);
  await expect(page.getByText("Change 1 of 1")).toBeVisible();
  await expect(page.getByTestId("page-6").getByTestId("change-bar")).toBeInViewport();
});
