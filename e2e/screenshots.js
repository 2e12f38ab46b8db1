// Saves every scene of e2e/scenes at every size, in both themes, under var/screenshots.
// `npm run screenshots -- --grep reader` selects a feature. The variables SCENES, SIZES and THEMES
// each take a regular expression: `SIZES="small|portrait" THEMES=dark npm run screenshots`.

import path from "node:path";

import { ROOT_DIRECTORY } from "../scripts/environment.mjs";
import { FEATURES } from "./scenes/support/features";
import { scrollToText } from "./scenes/support/lists";
import {
  callControl,
  DEFAULT_SIZES,
  DEVICE_OPTIONS,
  setSize,
  signInAndDownload,
  SIZES,
} from "./scenes/support/preview";
import { scaleText } from "./scenes/support/scaleText";
import { expect, test } from "./support/fixtures";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "var", "screenshots");
const THEMES = ["day", "dark"];
// A layout that depends on measured sizes takes several frames.
const SETTLE_DURATION_MS = 250;
// A phone's multiline field grows with its text, and a browser's has two rows.
const PHONE_STYLESHEET = "textarea { field-sizing: content; }";
// What i18n-js renders for an unknown key or a missing value.
const MISSING_TEXT_PATTERN = /\[missing "/;

function isSelected(variableName, value) {
  return new RegExp(process.env[variableName] ?? "").test(value);
}

/** Runs in the page. A reader's page is empty while its dark image is being prepared. */
function areImagesLoaded() {
  const { document } = globalThis;
  const hasEmptyPage = document.querySelector("[data-testid^=page-frame] [role=img]:empty");
  return !hasEmptyPage && [...document.images].every((image) => image.complete);
}

async function waitForPaint(page) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.waitForFunction(areImagesLoaded);
}

async function setFontScale(page, fontScale) {
  await callControl(page, "setFontScale", fontScale);
  await waitForPaint(page);
  await page.evaluate(scaleText, fontScale);
}

async function saveSize(page, sizeName, { pathPrefix, scrollTo }) {
  const { fontScale } = SIZES[sizeName];
  await setSize(page, sizeName);
  for (const theme of THEMES.filter((name) => isSelected("THEMES", name))) {
    await callControl(page, "setHighContrast", theme === "dark");
    if (fontScale) await setFontScale(page, fontScale);
    await waitForPaint(page);
    if (scrollTo) await scrollToText(page, scrollTo);
    await expect(page.getByText(MISSING_TEXT_PATTERN)).toHaveCount(0);
    await page.screenshot({
      path: `${pathPrefix}.${sizeName}.${theme}.png`,
      style: PHONE_STYLESHEET,
    });
  }
  if (fontScale) await setFontScale(page, 1);
}

async function saveScene(featureName, sceneName, { page, sizes = DEFAULT_SIZES, scrollTo }) {
  if (!isSelected("SCENES", sceneName)) return;
  const pathPrefix = path.join(OUTPUT_DIRECTORY, featureName, sceneName);
  const viewport = page.viewportSize();
  for (const sizeName of sizes.filter((name) => isSelected("SIZES", name))) {
    await saveSize(page, sizeName, { pathPrefix, scrollTo });
  }
  await page.setViewportSize(viewport);
  await callControl(page, "setHighContrast", false);
  await waitForPaint(page);
}

for (const { name: featureName, tour, states } of FEATURES) {
  async function runTour(context) {
    await signInAndDownload(context.page);
    await tour(context);
  }

  for (const [stepName, runStep] of Object.entries({ tour: runTour, ...states })) {
    test(`${featureName}: ${stepName}`, async ({ browser, createDevice }) => {
      const device = await createDevice(DEVICE_OPTIONS);
      const { page } = device;
      // A route has no effect if the service worker took the page over before the first route.
      await page.route("**/api/**", (route) => route.fallback());
      await device.relaunch();
      const capture = (name, options) => saveScene(featureName, name, { page, ...options });
      await runStep({ page, device, capture, browser, createDevice });
    });
  }
}
