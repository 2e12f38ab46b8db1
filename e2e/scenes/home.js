// Home, with the navigation and the notices.

import {
  callControl,
  captureQueryStates,
  PHONE_SIZES,
  tapButton,
  waitForText,
} from "./support/preview";

export async function tour({ page, capture }) {
  await waitForText(page, "Lithium battery fire in cabin");
  await capture("home");
  await tapButton(page, /^To acknowledge: /);
  await capture("to-acknowledge", { sizes: PHONE_SIZES });
  await tapButton(page, "Close");
  await captureQueryStates({ page, capture }, "home");
  await callControl(page, "showNotice", "Everything you did offline has been sent", {
    durationMs: 600_000,
  });
  await capture("notice");
}
