// Drives the browser preview through mobile/dev/browser/createPreviewControls.js.

import { expect } from "@playwright/test";

import { signInAndDownload } from "../../support/signIn";

export { signInAndDownload };

/** Scenes are reached at "phone". "large-text" is that phone at 200% system text size. */
export const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  "large-text": { width: 390, height: 844, fontScale: 2 },
  "phone-landscape": { width: 844, height: 390 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};
export const PHONE_SIZES = ["phone", "small", "large-text"];
export const TABLET_SIZES = ["landscape", "portrait"];
export const DEFAULT_SIZES = [...PHONE_SIZES, ...TABLET_SIZES];

export const DEVICE_OPTIONS = { reducedMotion: "reduce" };

export function callControl(page, name, ...args) {
  return page.evaluate((call) => globalThis.crewbinder.controls[call.name](...call.args), {
    name,
    args,
  });
}

/** Navigates as a link in the app does, with no relaunch. */
export function openRoute(page, href) {
  return callControl(page, "openRoute", href);
}

export function setSize(page, sizeName) {
  const { width, height } = SIZES[sizeName];
  return page.setViewportSize({ width, height });
}

/** A string `name` must be the button's whole name. */
export function tapButton(page, name) {
  return page.getByRole("button", { name, exact: true }).tap();
}

export function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Captures the open screen as `<name>-loading` and `<name>-error`, then reloads its queries. */
export async function captureQueryStates({ page, capture }, name, options) {
  await callControl(page, "suspendQueries");
  await capture(`${name}-loading`, options);
  await callControl(page, "failQueries");
  await capture(`${name}-error`, options);
  await callControl(page, "restoreQueries");
}

/** Returns a step that repeats `tour` for the loading and error states of `sceneNames`. */
export function createQueryStatesStep(tour, sceneNames) {
  return async (context) => {
    async function capture(name, options) {
      if (sceneNames.includes(name)) await captureQueryStates(context, name, options);
    }
    await signInAndDownload(context.page);
    await tour({ ...context, capture });
  };
}
