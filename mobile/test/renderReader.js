// Opens the reader in a screen test. Nothing is laid out under Jest, so viewports are measured here.
import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { renderApp } from "./renderApp";
import { pressControl } from "./screens/support";
import { createSignedInDevice } from "./testDevice";

export const VIEWPORT = { width: 400, height: 640 };

/** Returns a device that has downloaded one document, published with `fields`. */
export async function createDeviceWithDocument(fields) {
  let document;
  const device = await createSignedInDevice((server) => {
    document = server.publishDocument({ title: "M200 QRH", ...fields });
  });
  return { device, document };
}

/** Lays out the page viewport inside `scope`, once there is one. */
export async function measureViewport(size = VIEWPORT, scope = screen) {
  const viewport = await scope.findByTestId("page-viewport");
  fireEvent(viewport, "layout", { nativeEvent: { layout: size } });
}

export async function renderReader({ device, document }, { params = {}, windowSize } = {}) {
  const path = `/reader/${document.id}?${new URLSearchParams(params)}`;
  const view = await renderApp(device, { path, windowSize });
  await measureViewport();
  return view;
}

/** Resolves when the page indicator shows the page at position `page`. */
export function findCurrentPage(page, scope = screen) {
  return scope.findByRole("button", { name: new RegExp(`^Go to page\\..*, ${page} of `) });
}

export async function jumpToPage(input, scope = screen) {
  await pressControl(/^Go to page\./, "button", scope);
  fireEvent.changeText(await screen.findByLabelText("Page number or label"), input);
  await pressControl("Go");
}

/** Activates a gesture with the event `start`, updates it with `update`, and ends it. */
export function performGesture(testId, start, update = {}) {
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...start, ...update },
    { state: State.END, ...start, ...update },
  ]);
}
