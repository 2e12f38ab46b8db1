// Settings and the readiness check, on the seeded manuals.

import { waitUntilIdle } from "./support/activity";
import { expect, test } from "./support/fixtures";
import { QRH_TITLE } from "./support/reader";
import { signInAndDownload, signInToApp } from "./support/signIn";

const HIGH_CONTRAST_SURFACE = "rgb(15, 22, 36)";

const tapButton = (page, name) => page.getByRole("button", { name, exact: true }).tap();
const findVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

/** The storage list loads last, and moves what is below it. */
async function openSettings(page) {
  await tapButton(page, "Settings");
  await expect(page.getByText(/ MB used$/)).toBeVisible();
}

async function getUsedMegabytes(page) {
  return parseFloat(await page.getByText(/ MB used$/).textContent());
}

/** The preview keeps the device's files in Cache Storage. The QRH downloads first. */
function deleteFirstPageFile(page) {
  return page.evaluate(async () => {
    const cache = await globalThis.caches.open("crewbinder-files");
    await cache.delete((await cache.keys()).find(({ url }) => url.includes("/pages/")));
  });
}

/** Records the background of every element that the next launches add to the document. */
function recordBackgrounds(context) {
  return context.addInitScript(() => {
    globalThis.backgrounds = new Set();
    new MutationObserver(() => {
      for (const element of globalThis.document.querySelectorAll("#root *")) {
        globalThis.backgrounds.add(globalThis.getComputedStyle(element).backgroundColor);
      }
    }).observe(globalThis.document, { childList: true, subtree: true });
  });
}

test("high contrast applies from the first frame of the next launch", async ({ device }) => {
  const { page, context } = device;
  await signInAndDownload(page);
  await openSettings(page);
  await page.getByRole("switch", { name: "High contrast" }).tap();
  await expect(page.getByRole("switch", { name: "High contrast" })).toBeChecked();

  await recordBackgrounds(context);
  await device.relaunch();

  await expect(page.getByText("Needs your attention")).toBeVisible();
  const backgrounds = await page.evaluate(() => [...globalThis.backgrounds]);
  expect(backgrounds).toContain(HIGH_CONTRAST_SURFACE);
  expect(backgrounds).not.toContain("rgb(255, 255, 255)");
});

test("removing a manual frees storage, and Download all restores it", async ({ device }) => {
  const { page } = device;
  await signInAndDownload(page);
  await openSettings(page);
  await expect(page.getByText("Everything is on this device")).toBeVisible();
  const usedMegabytes = await getUsedMegabytes(page);

  await tapButton(page, `Remove ${QRH_TITLE} from device`);
  await tapButton(page, "Remove");
  await expect.poll(() => getUsedMegabytes(page)).toBeLessThan(usedMegabytes);
  await waitUntilIdle(page);
  await tapButton(page, "Download all");

  await expect(page.getByText("Everything is on this device")).toBeVisible();
  await expect.poll(() => getUsedMegabytes(page)).toBe(usedMegabytes);
});

test("Wi-Fi only outlasts a sign-out", async ({ device }) => {
  const { page } = device;
  await signInAndDownload(page);
  await openSettings(page);
  await page.getByRole("switch", { name: "Wi-Fi only" }).tap();
  await expect(page.getByRole("switch", { name: "Wi-Fi only" })).toBeChecked();

  await tapButton(page, "Sign out");
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).tap();
  await expect(page.getByRole("button", { name: "Try demo" })).toBeVisible();
  await device.relaunch();
  await signInToApp(page);
  await tapButton(page, "Settings");

  await expect(page.getByRole("switch", { name: "Wi-Fi only" })).toBeChecked();
});

test("a deleted page file makes the device not ready until it is repaired", async ({ device }) => {
  const { page } = device;
  await signInAndDownload(page);
  await device.goOffline();
  await deleteFirstPageFile(page);

  await page.getByRole("button", { name: /Manuals ready offline/ }).tap();
  await expect(findVisibleText(page, `${QRH_TITLE} is not ready offline`)).toBeVisible();
  await tapButton(page, "Check and repair");
  await expect(page.getByText("Some pages are still missing")).toBeVisible();
  await device.goOnline();
  await tapButton(page, "Check and repair");

  await expect(page.getByText("Every page is verified and current")).toBeVisible();
  await expect(findVisibleText(page, "Manuals ready offline")).toBeVisible();
});
