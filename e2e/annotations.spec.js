// Binder tabs, highlights and re-anchoring, driven by touch against the real server.

import { expect, test } from "./support/fixtures";
import { createPdf, publishDocument, publishRevision } from "./support/publishing";
import { QRH_TITLE, expectCurrentPage, jumpToPage, openDocument } from "./support/reader";
import { signInToApp } from "./support/signIn";
import { dragFinger, getElementPoint, longPressPoint, pinchAround } from "./support/touch";

async function addTab(page, label) {
  await page.getByRole("button", { name: /^Add tab at page/ }).tap();
  await page.getByLabel("Label").fill(label);
  await page.getByRole("button", { name: "Save" }).tap();
  await expect(page.getByRole("button", { name: `Edit ${label}` })).toBeVisible();
  await expect(page.getByLabel("Label")).toBeHidden();
}

async function expectTabBesidePages(page, tab) {
  const viewport = await page.getByTestId("page-viewport").boundingBox();
  await expect(tab).toBeInViewport({ ratio: 1 });
  expect((await tab.boundingBox()).x).toBeGreaterThanOrEqual(viewport.x + viewport.width);
}

test("a tab opens its page and stays outside the pages at any zoom", async ({ device }) => {
  const { page } = device;
  await signInToApp(page);
  await openDocument(page, QRH_TITLE);
  await jumpToPage(page, "12");
  await expectCurrentPage(page, 12);
  await page.getByRole("button", { name: "Tabs" }).tap();
  await addTab(page, "Engine Fire");
  await page.getByRole("button", { name: "Close" }).tap();
  await jumpToPage(page, "1");
  await expectCurrentPage(page, 1);

  const tab = page.getByRole("button", { name: /^Engine Fire tab/ });
  await tab.tap();

  await expectCurrentPage(page, 12);
  await expectTabBesidePages(page, tab);
  await pinchAround(page, { x: 170, y: 300 }, 80, 300);
  await expectTabBesidePages(page, tab);
});

test("dragging a tab in the manager reorders the gutter", async ({ device }) => {
  const { page } = device;
  await signInToApp(page);
  await openDocument(page, QRH_TITLE);
  await page.getByRole("button", { name: "Tabs" }).tap();
  await addTab(page, "Limits");
  await addTab(page, "Smoke");

  const from = await getElementPoint(page.getByTestId("tab-handle-Limits"));
  await dragFinger(page, from, { ...from, y: from.y + 90 });

  await expect(page.getByTestId("tab-gutter")).toHaveText("SmokeLimits");
});

test("a highlight whose text a revision deletes is kept and needs review", async ({
  browser,
  consolePage,
  device,
}) => {
  const { page } = device;
  const title = "Winter Guide";
  const sentence = "Taxi with the flaps retracted on slush";
  const introduction = "<h1>Cold weather</h1><p>Check the holdover time before departure.</p>";
  const paragraph = `<p style="position:absolute;top:300px;width:400px;font-size:40px">${sentence}</p>`;
  await publishDocument(consolePage, {
    title,
    version: "1",
    pdf: await createPdf(browser, [introduction + paragraph]),
  });
  await signInToApp(page);
  await openDocument(page, title);
  await expectCurrentPage(page, 1);

  const pageView = page.getByTestId("page-1");
  await longPressPoint(page, await getElementPoint(pageView, { x: 0.12, y: 0.46 }));
  const handle = await getElementPoint(page.getByTestId("selection-end"));
  await dragFinger(page, handle, await getElementPoint(pageView, { x: 0.7, y: 0.56 }));
  await page.getByRole("button", { name: "Highlight", exact: true }).tap();
  await expect(page.getByRole("button", { name: `Highlight: ${sentence}` })).toBeVisible();

  const pdf = await createPdf(browser, [introduction]);
  await publishRevision(consolePage, { title, version: "2", pdf });
  await page.getByRole("button", { name: "Open Rev 2" }).tap();

  await expect(page.getByRole("button", { name: "Open note that needs review" })).toBeVisible();
  await page.getByRole("button", { name: "Notes" }).tap();
  await expect(page.getByText("Needs review")).toBeVisible();
  await expect(page.getByText(sentence)).toBeVisible();
});
