import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { showErrorNotice } from "@/components/notices/showNotice";
import { getLibraryDocument } from "@/services/library.service";
import { saveLastPage } from "@/services/reading.service";
import { getWordBox } from "@test/factories/pageText";
import { TABLET_WINDOW } from "@test/renderApp";
import {
  VIEWPORT,
  createDeviceWithDocument,
  findCurrentPage,
  jumpToPage,
  measureViewport,
  renderReader,
} from "@test/renderReader";

import { getPageWidth, renderQrh } from "./readerSupport";
import { pressControl } from "./support";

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
    await pressControl("Contents");
    await pressControl("Expand Engines");
    await pressControl("Engine Fire, page 3-12");
    await findCurrentPage(3);
    expect(screen.queryByText("Fuel")).not.toBeOnTheScreen();
  });

  test("an error notice shows over the contents drawer", async () => {
    await renderQrh();
    await pressControl("Contents");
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
    await pressControl("Back to page iv");
    expect(await findCurrentPage(1)).toBeOnTheScreen();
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
    await pressControl("Next match");
    expect(await findCurrentPage(2)).toBeOnTheScreen();
  });

  test("previous enters a page at its last match", async () => {
    await renderQrh({ params: { page: 2, query: "fire" } });
    await screen.findByTestId("active-match");
    await pressControl("Previous match");
    expect(await screen.findByText("Result 2 of 2 · 2 of 2 on this page")).toBeOnTheScreen();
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
    await pressControl("Split view");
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
    await pressControl("Search this manual", "button", secondPane);
    fireEvent.changeText(await screen.findByLabelText("Search M200 QRH"), "leak");

    await pressControl(/Fuel leak/);

    await findCurrentPage(5, secondPane);
    expect(await findCurrentPage(1, firstPane)).toBeOnTheScreen();
  });
});
