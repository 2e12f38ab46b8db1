import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Modal, StyleSheet } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { showErrorNotice } from "@/components/notices/showNotice";
import { getLibraryDocument, getPagePath } from "@/services/library.service";
import { openDocument, saveLastPage } from "@/services/reading.service";
import { getWordBox } from "@test/factories/pageText";
import { TABLET_WINDOW } from "@test/renderApp";
import {
  VIEWPORT,
  createDeviceWithDocument,
  findCurrentPage,
  jumpToPage,
  measureViewport,
  performGesture,
  pressButton,
  renderReader,
} from "@test/renderReader";

const QRH = {
  version: "14",
  pages: [
    { label: "iv", text: "See Evacuation", links: [{ box: getWordBox(0, 1), page: 6, top: 0 }] },
    { label: "3-11", text: "APU fire drill" },
    { label: "3-12", text: "If a fire persists\nEngine Fire", headingLines: [1] },
    { label: "3-13", text: "" },
    { label: "4-1", text: "Fuel leak" },
    { label: "9-1", text: "Evacuation" },
  ],
  outline: [
    { title: "Engines", level: 0, page: 2, top: 0 },
    { title: "Engine Fire", level: 1, page: 3, top: 0 },
    { title: "Fuel", level: 0, page: 5, top: 0 },
  ],
};

async function renderQrh(options) {
  const library = await createDeviceWithDocument(QRH);
  await renderReader(library, options);
  return library;
}

function getPageWidth(page) {
  return StyleSheet.flatten(screen.getByTestId(`page-frame-${page}`).props.style).width;
}

function getScrollOffsetX() {
  return -getAnimatedStyle(screen.getByTestId("page-sheet")).transform[0].translateX;
}

async function findImageUri(page) {
  return (await screen.findByTestId(`page-image-${page}`)).props.source[0].uri;
}

describe("position", () => {
  test("opens a manual at its last viewed page and mounts only the pages near it", async () => {
    const library = await createDeviceWithDocument({ pages: Array(60).fill("Limits") });
    const { id: documentId, currentRevisionId: revisionId } = library.document;
    await library.device.call(saveLastPage, { documentId, revisionId, page: 40 });
    await renderReader(library);

    await findCurrentPage(40);
    const mountedPages = screen.getAllByTestId(/^page-\d+$/).map(({ props }) => props.testID);
    expect(mountedPages).toEqual([38, 39, 40, 41, 42, 43].map((page) => `page-${page}`));
  });

  test("stores the page that the user scrolls to", async () => {
    const { device, document } = await renderQrh();
    await findCurrentPage(1);
    await waitFor(() => {
      fireEvent.scroll(screen.getByTestId("page-list"), {
        nativeEvent: { contentOffset: { x: 0, y: 1160 } },
      });
      expect(screen.getByLabelText(/^Go to page\. Page 3-12/)).toBeOnTheScreen();
    });
    await waitFor(async () =>
      expect(await device.call(getLibraryDocument, document.id)).toMatchObject({ lastPage: 3 }),
    );
  });

  test("ignores a page parameter outside the manual", async () => {
    await renderQrh({ params: { page: 99 } });
    expect(await findCurrentPage(1)).toBeOnTheScreen();
  });

  test("keeps the page when the viewport rotates", async () => {
    await renderQrh({ params: { page: 5 } });
    await measureViewport({ width: 800, height: 280 });
    await waitFor(() => expect(getPageWidth(5)).toBe(800));
    expect(await findCurrentPage(5)).toBeOnTheScreen();
  });
});

describe("navigation", () => {
  test.each([
    ["3-12", 3],
    ["iv", 1],
    ["5", 5],
  ])("the page field opens %s", async (input, expectedPage) => {
    await renderQrh({ params: { page: 2 } });
    await jumpToPage(input);
    expect(await findCurrentPage(expectedPage)).toBeOnTheScreen();
  });

  test("the page field names the page count for an unknown page", async () => {
    await renderQrh();
    await jumpToPage("7");
    expect(await screen.findByText("No such page. This manual has 6 pages.")).toBeOnTheScreen();
  });

  test("the contents drawer opens a nested entry and closes", async () => {
    await renderQrh();
    await pressButton("Contents");
    await pressButton("Expand Engines");
    await pressButton("Engine Fire, page 3-12");
    await findCurrentPage(3);
    expect(screen.queryByText("Fuel")).not.toBeOnTheScreen();
  });

  test("an error notice shows over the contents drawer", async () => {
    await renderQrh();
    await pressButton("Contents");
    await screen.findByRole("button", { name: "Expand Engines" });

    act(() => showErrorNotice("Not saved"));

    const drawer = within(screen.UNSAFE_getByType(Modal));
    expect(await drawer.findByText("Not saved")).toBeOnTheScreen();
  });

  test("a tablet's contents sidebar marks the current section", async () => {
    await renderQrh({ params: { page: 4 }, windowSize: TABLET_WINDOW });
    expect(await screen.findByRole("button", { name: "Engine Fire, page 3-12" })).toBeSelected();
  });

  test("an internal link opens its target and offers the way back", async () => {
    await renderQrh();
    fireEvent.press(await screen.findByRole("link", { name: "Evacuation" }));
    await findCurrentPage(6);
    await pressButton("Back to page iv");
    expect(await findCurrentPage(1)).toBeOnTheScreen();
  });
});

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
    await pressButton("Zoom");
    await pressButton("Zoom in");
    await waitFor(() => expect(getPageWidth(1)).toBe(VIEWPORT.width * 1.5));
  });

  test("Scroll left moves a zoomed page to its left edge", async () => {
    await renderQrh();
    await pressButton("Zoom");
    await pressButton("Zoom in");
    await waitFor(() => expect(getPageWidth(1)).toBe(VIEWPORT.width * 1.5));
    await waitFor(() => expect(getScrollOffsetX()).toBe(VIEWPORT.width / 4));

    await pressButton("Scroll left");

    await waitFor(() => expect(getScrollOffsetX()).toBeCloseTo(0));
  });
});

describe("search matches", () => {
  test("starts at the heading match of the requested page", async () => {
    await renderQrh({ params: { page: 3, query: "fire" } });
    await screen.findByText("Result 2 of 2 · 2 of 2 on this page");
    expect(await screen.findByTestId("active-match")).toHaveStyle({
      left: `${getWordBox(1, 1)[0] * 100}%`,
    });
  });

  test("next wraps from the last match to the first", async () => {
    await renderQrh({ params: { page: 3, query: "fire" } });
    await screen.findByText("Result 2 of 2 · 2 of 2 on this page");
    await pressButton("Next match");
    expect(await findCurrentPage(2)).toBeOnTheScreen();
  });

  test("previous enters a page at its last match", async () => {
    await renderQrh({ params: { page: 2, query: "fire" } });
    await screen.findByTestId("active-match");
    await pressButton("Previous match");
    expect(await screen.findByText("Result 2 of 2 · 2 of 2 on this page")).toBeOnTheScreen();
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
    await screen.findByText("Page iv can't be shown");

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
    await pressButton("Original colours");
    await waitFor(async () => expect(await findImageUri(1)).toBe(whiteUri));
    expect(screen.getByTestId("page-dimmer")).toHaveStyle({ opacity: 0.4 });
  });

  test("the dimmer darkens high-contrast pages", async () => {
    await renderQrh();
    fireEvent.press(screen.getByRole("switch", { name: "High contrast" }));
    await pressButton("Zoom and brightness");
    await pressButton("Dim pages");
    await screen.findByText("85%");
    expect(screen.getByTestId("page-dimmer")).toHaveStyle({ opacity: 1 - 0.85 });
  });
});

describe("layout", () => {
  test("fullscreen hides the toolbar and keeps the title, revision and effective date", async () => {
    await renderQrh();
    await pressButton("Fullscreen");
    await screen.findByRole("button", { name: "Exit fullscreen" });
    expect(screen.queryByRole("button", { name: "Contents" })).not.toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "M200 QRH" })).toBeOnTheScreen();
    expect(screen.getByText("Rev 14 · effective 15 Jan 2026")).toBeOnTheScreen();
  });
});

test("the reader disables the full-screen back swipe", async () => {
  await renderQrh();
  await findCurrentPage(1);

  const nativeScreen = screen.UNSAFE_getByProps({ fullScreenSwipeEnabled: false });
  expect(within(nativeScreen).getByTestId("page-list")).toBeOnTheScreen();
});

describe("split view", () => {
  async function renderSplitView() {
    await renderQrh({ windowSize: TABLET_WINDOW });
    await pressButton("Split view");
    fireEvent.press(await screen.findByText("This document, at another page"));
    const secondPane = within(await screen.findByTestId("second-pane"));
    await measureViewport(VIEWPORT, secondPane);
    return { firstPane: within(screen.getByTestId("first-pane")), secondPane };
  }

  test("each side has its own position", async () => {
    const { firstPane, secondPane } = await renderSplitView();

    await jumpToPage("9-1", secondPane);

    await findCurrentPage(6, secondPane);
    expect(await findCurrentPage(1, firstPane)).toBeOnTheScreen();
  });

  test("a search result opens in the side where the search started", async () => {
    const { firstPane, secondPane } = await renderSplitView();
    await pressButton("Search this manual", secondPane);
    fireEvent.changeText(await screen.findByLabelText("Search M200 QRH"), "leak");

    await pressButton(/Fuel leak/);

    await findCurrentPage(5, secondPane);
    expect(await findCurrentPage(1, firstPane)).toBeOnTheScreen();
  });
});
