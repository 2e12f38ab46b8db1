// Reading and searching with no connection, against the real server.

import { PHONE_VIEWPORT, TABLET_VIEWPORT } from "./support/Device";
import { expect, test } from "./support/fixtures";
import { createPdf, publishDocument } from "./support/publishing";
import {
  QRH_TITLE,
  expectCurrentPage,
  jumpToPage,
  openDocument,
  waitForDownload,
} from "./support/reader";
import { signInToApp } from "./support/signIn";
import { dragFinger, getElementPoint, pinchAround } from "./support/touch";

test("offline, each search result opens its page with the match marked", async ({ device }) => {
  const { page } = device;
  await signInToApp(page);
  await waitForDownload(page, QRH_TITLE);
  await device.goOffline();
  await device.relaunch();
  await openDocument(page, QRH_TITLE);

  await page.getByRole("button", { name: "Search this manual" }).tap();
  await page.getByLabel(`Search ${QRH_TITLE}`).fill("autothrottle");

  const results = page.getByRole("button", { name: /Page \S+ · .*autothrottle/i });
  await expect(results.nth(1)).toBeVisible();
  for (const result of await results.all()) {
    const [, label] = /Page (\S+) ·/.exec(await result.getAttribute("aria-label"));
    await result.tap();
    await expect(page.getByRole("button", { name: `Go to page. Page ${label},` })).toBeVisible();
    await expect(page.getByRole("img", { name: `Page ${label}.` }).locator("img")).toBeInViewport();
    await expect(page.getByTestId("active-match")).toBeInViewport();
    await page.getByRole("button", { name: "Back", exact: true }).tap();
  }
});

test("after a relaunch, a manual opens on the last page viewed", async ({
  browser,
  consolePage,
  device,
}) => {
  const { page } = device;
  const title = "Route Manual";
  const pages = Array.from({ length: 42 }, (_, index) => `<h1>Route ${index + 1}</h1>`);
  await publishDocument(consolePage, { title, pdf: await createPdf(browser, pages) });
  await signInToApp(page);
  await openDocument(page, title);
  await jumpToPage(page, "39");
  await expectCurrentPage(page, 39);
  await dragFinger(page, { x: 200, y: 700 }, { x: 200, y: 200 });
  await expectCurrentPage(page, 40);
  // Home, which stays mounted under the reader, shows the page once it is stored.
  await expect(page.getByText("OM · page 40")).toBeAttached();

  await device.relaunch();
  await openDocument(page, title);

  await expectCurrentPage(page, 40);
});

test("an app that was launched offline syncs when the network returns", async ({
  browser,
  consolePage,
  device,
}) => {
  const { page } = device;
  const title = "Winter Operations";
  await signInToApp(page);
  await waitForDownload(page, QRH_TITLE);
  await device.goOffline();
  await device.relaunch();
  await waitForDownload(page, QRH_TITLE);
  await publishDocument(consolePage, { title, pdf: await createPdf(browser, ["<h1>Ice</h1>"]) });

  await device.goOnline();

  await expect(await waitForDownload(page, title)).toBeVisible();
});

test("the page stays when a tablet's window narrows to a phone's width", async ({ device }) => {
  const { page } = device;
  await signInToApp(page);
  await openDocument(page, QRH_TITLE);
  await jumpToPage(page, "3-2");
  await expectCurrentPage(page, 7);
  await page.setViewportSize(TABLET_VIEWPORT);
  await expect(page.getByRole("tab", { name: "Contents" })).toBeVisible();

  await page.setViewportSize(PHONE_VIEWPORT);

  await expect(page.getByTestId("rail")).toBeHidden();
  await expectCurrentPage(page, 7);
});

test("a pinch enlarges the page, which then pans sideways", async ({ device }) => {
  const { page } = device;
  await signInToApp(page);
  await openDocument(page, QRH_TITLE);
  await jumpToPage(page, "3-2");
  await expectCurrentPage(page, 7);
  const pageView = page.getByTestId("page-7");
  const center = await getElementPoint(pageView);
  const getLayoutWidth = () => pageView.evaluate((element) => element.offsetWidth);
  const fittedWidth = await getLayoutWidth();

  await pinchAround(page, center, 80, 320);
  await expect.poll(getLayoutWidth).toBeGreaterThan(fittedWidth * 1.5);
  await expectCurrentPage(page, 7);

  const { x } = await pageView.boundingBox();
  await dragFinger(page, center, { ...center, x: center.x - 100 });
  await expect.poll(async () => (await pageView.boundingBox()).x).toBeLessThan(x - 50);
});
