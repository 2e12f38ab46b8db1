import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { getPagePath } from "@/services/library.service";
import { openDocument } from "@/services/reading.service";
import {
  VIEWPORT,
  createDeviceWithDocument,
  performGesture,
  renderReader,
} from "@test/renderReader";

import { getPageWidth, QRH, renderQrh } from "./readerSupport";
import { pressControl } from "./support";

function getScrollOffsetX() {
  return -getAnimatedStyle(screen.getByTestId("page-sheet")).transform[0].translateX;
}

async function findImageUri(page) {
  return (await screen.findByTestId(`page-image-${page}`)).props.source[0].uri;
}

describe("zoom", () => {
  test("a pinch commits the new page width", async () => {
    await renderQrh();
    const focalPoint = { focalX: 200, focalY: 200, numberOfPointers: 2 };
    performGesture("page-pinch", { ...focalPoint, scale: 1 }, { scale: 3 });
    await waitFor(() => expect(getPageWidth(1)).toBe(VIEWPORT.width * 3));
  });

  test("a double tap zooms in", async () => {
    await renderQrh();
    performGesture("page-double-tap", { x: 200, y: 200 });
    await waitFor(() => expect(getPageWidth(1)).toBe(VIEWPORT.width * 2.25));
  });

  test("the zoom button zooms in by one step", async () => {
    await renderQrh();
    await pressControl("Zoom");
    await pressControl("Zoom in");
    await waitFor(() => expect(getPageWidth(1)).toBe(VIEWPORT.width * 1.5));
  });

  test("Scroll left moves a zoomed page to its left edge", async () => {
    await renderQrh();
    await pressControl("Zoom");
    await pressControl("Zoom in");
    await waitFor(() => expect(getPageWidth(1)).toBe(VIEWPORT.width * 1.5));
    await waitFor(() => expect(getScrollOffsetX()).toBe(VIEWPORT.width / 4));

    await pressControl("Scroll left");

    await waitFor(() => expect(getScrollOffsetX()).toBeCloseTo(0));
  });
});

describe("pages", () => {
  test("each page has its text as its accessible name, and a scan says that it has none", async () => {
    await renderQrh({ params: { page: 4 } });
    expect(await screen.findByRole("img", { name: "Page 4-1. Fuel leak" })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: /^Page 3-13\. .* no text/ })).toBeOnTheScreen();
  });

  test("a missing page is reported, and shown again after its repair", async () => {
    const library = await createDeviceWithDocument(QRH);
    const { device, document } = library;
    const { pages } = await device.call(openDocument, { documentId: document.id });
    await device.setOnline(false);
    await device.getContext().files.durable.remove(getPagePath(pages[0].sha256));
    await renderReader(library);
    await waitFor(() =>
      expect(screen.getByTestId("page-1")).toHaveTextContent(/This page can't be shown/),
    );

    await device.setOnline(true);

    expect(await screen.findByTestId("page-image-1")).toBeOnTheScreen();
  });

  test("a page that fails to decode has no links over its Retry button", async () => {
    await renderQrh();
    await screen.findByRole("link", { name: "Evacuation" });
    fireEvent(await screen.findByTestId("page-image-1"), "error", { nativeEvent: {} });
    await screen.findByRole("button", { name: "Retry" });
    expect(screen.queryByRole("link")).not.toBeOnTheScreen();
  });

  test("high contrast removes the white image before the dark one is ready", async () => {
    await renderQrh();
    const whiteUri = await findImageUri(1);
    fireEvent.press(screen.getByRole("switch", { name: "High contrast" }));
    await screen.findByTestId("page-dimmer");
    expect(await findImageUri(1)).not.toBe(whiteUri);
  });

  test("original colours show the stored image, dimmed", async () => {
    await renderQrh();
    const whiteUri = await findImageUri(1);
    fireEvent.press(screen.getByRole("switch", { name: "High contrast" }));
    await pressControl("Original colours");
    await waitFor(async () => expect(await findImageUri(1)).toBe(whiteUri));
    expect(screen.getByTestId("page-dimmer")).toHaveStyle({ opacity: 0.4 });
  });

  test("the dimmer darkens high-contrast pages", async () => {
    await renderQrh();
    fireEvent.press(screen.getByRole("switch", { name: "High contrast" }));
    await pressControl("Zoom and brightness");
    await pressControl("Dim pages");
    await screen.findByText("85%");
    expect(screen.getByTestId("page-dimmer")).toHaveStyle({ opacity: 1 - 0.85 });
  });
});

describe("layout", () => {
  test("fullscreen hides the toolbar and keeps the title, revision and effective date", async () => {
    await renderQrh();
    await pressControl("Fullscreen");
    await screen.findByRole("button", { name: "Exit fullscreen" });
    expect(screen.queryByRole("button", { name: "Contents" })).not.toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "M200 QRH" })).toBeOnTheScreen();
    expect(screen.getByText("Rev 14 · effective 15 Jan 2026")).toBeOnTheScreen();
  });
});
