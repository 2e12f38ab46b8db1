import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { ScrollView } from "react-native";

import { createAnnotation } from "@/services/annotations/annotations.service";
import { removeItem } from "@/services/annotations/items.service";
import { createTab } from "@/services/annotations/tabs.service";
import { getWordBox } from "@test/factories/pageText";
import { setWindowSize, TABLET_WINDOW } from "@test/renderApp";
import {
  VIEWPORT,
  createDeviceWithDocument,
  findCurrentPage,
  jumpToPage,
  measureViewport,
  performGesture,
  renderReader,
} from "@test/renderReader";

import { pressControl } from "./support";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const PAGE_SIZE = { width: 1000, height: 1500 };
const TEXTS = ["Airspeed maximum 250 kt\nStart the APU", "Fuel leak drill", "Evacuation drill"];

function createPages(texts) {
  return texts.map((text) => ({ text, ...PAGE_SIZE }));
}

async function renderQrh(options) {
  const library = await createDeviceWithDocument({ pages: createPages(TEXTS) });
  await renderReader(library, options);
  await screen.findByRole("img", { name: /Fuel leak/ });
  return library;
}

/** Returns the centre of a word, in points from the page's top left corner. */
function getWordPoint(lineIndex, columnIndex) {
  const [left, top, right, bottom] = getWordBox(lineIndex, columnIndex);
  const pageHeight = (VIEWPORT.width * PAGE_SIZE.height) / PAGE_SIZE.width;
  return { x: ((left + right) / 2) * VIEWPORT.width, y: ((top + bottom) / 2) * pageHeight };
}

function getTranslation(from, to) {
  return { translationX: to.x - from.x, translationY: to.y - from.y };
}

async function selectWords(page, from, to = from) {
  const start = { ...from, translationX: 0, translationY: 0 };
  await waitFor(() => performGesture(`page-long-press-${page}`, start, getTranslation(from, to)));
  await screen.findByTestId("selection-end");
}

async function addTab(label) {
  await pressControl(/^Add tab at page/);
  fireEvent.changeText(await screen.findByLabelText("Label"), label);
  await pressControl("Save");
  await screen.findByRole("button", { name: `Edit ${label}` });
}

function listGutterLabels() {
  const tabs = within(screen.getByTestId("tab-gutter")).getAllByRole("button");
  return tabs.map(({ props }) => props.accessibilityLabel);
}

async function renderTabManager() {
  await renderQrh({ windowSize: TABLET_WINDOW, params: { page: 2 } });
  fireEvent.press(screen.getByRole("tab", { name: "Tabs" }));
  await addTab("Fuel");
}

describe("selection", () => {
  test("a handle extends the selection across lines", async () => {
    await renderQrh();
    await selectWords(1, getWordPoint(0, 2));
    const translation = getTranslation(getWordPoint(0, 2), getWordPoint(1, 0));
    performGesture(
      "selection-handle-lastWord-1",
      { translationX: 0, translationY: 0 },
      translation,
    );
    await waitFor(() => expect(screen.getAllByTestId("selection").length).toBe(2));

    await pressControl("Copy");

    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^250 kt\sStart$/));
  });

  test("a long press away from any word selects nothing", async () => {
    await renderQrh();
    performGesture("page-long-press-1", { x: 350, y: 550 });
    expect(screen.queryByTestId("selection")).not.toBeOnTheScreen();
  });

  test("a tap on a new highlight opens it", async () => {
    await renderQrh();
    await selectWords(1, getWordPoint(0, 0), getWordPoint(0, 1));
    await pressControl("Highlight");
    await pressControl("Highlight: Airspeed maximum");
    expect(await screen.findByText("Airspeed maximum")).toBeOnTheScreen();
  });
});

describe("notes", () => {
  test("the annotationId parameter opens the annotation's page", async () => {
    const library = await createDeviceWithDocument({ pages: createPages(TEXTS) });
    const { id: documentId, currentRevisionId: revisionId } = library.document;
    const range = { firstWord: 0, lastWord: 1 };
    const { id } = await library.device.call(createAnnotation, {
      documentId,
      revisionId,
      page: 3,
      range,
    });
    await renderReader(library, { params: { annotationId: id } });
    expect(await findCurrentPage(3)).toBeOnTheScreen();
  });

  test("a note on a selection gets a marker that opens it", async () => {
    await renderQrh();
    await selectWords(1, getWordPoint(1, 2));
    await pressControl("Add note");
    fireEvent.changeText(await screen.findByLabelText("Note"), "Below FL250 only");
    await pressControl("Save");
    await pressControl("Open note");
    expect(await screen.findByText("Below FL250 only")).toBeOnTheScreen();
  });

  test("the sheet keeps a typed note when its annotation is deleted meanwhile", async () => {
    const { device, document } = await createDeviceWithDocument({ pages: createPages(TEXTS) });
    const note = {
      documentId: document.id,
      revisionId: document.currentRevisionId,
      page: 1,
      body: "Old",
    };
    const { id } = await device.call(createAnnotation, note);
    await renderReader({ device, document });
    await pressControl("Open note");
    await pressControl("Edit note");
    fireEvent.changeText(await screen.findByLabelText("Note"), "Unsaved");

    await device.call(removeItem, id);

    await waitFor(() => expect(screen.queryByLabelText("Open note")).not.toBeOnTheScreen());
    expect(screen.getByDisplayValue("Unsaved")).toBeOnTheScreen();
  });

  test("the notes panel adds a note to the current page", async () => {
    await renderQrh({ params: { page: 2 }, windowSize: TABLET_WINDOW });
    await pressControl("Notes");
    await pressControl("Add note");
    fireEvent.changeText(await screen.findByLabelText("Note"), "Revise this");
    await pressControl("Save");
    const page = within(screen.getByTestId("page-2"));
    expect(await page.findByRole("button", { name: "Open note" })).toBeOnTheScreen();
  });
});

describe("review", () => {
  async function renderChangedLimit() {
    const { device, document } = await renderQrh();
    await selectWords(1, getWordPoint(0, 0), getWordPoint(0, 3));
    await pressControl("Highlight");
    await screen.findByTestId("highlight");
    const pages = createPages(TEXTS.map((text) => text.replace("250", "230")));
    device.server.publishRevision(document, { pages, effectiveDate: "2026-02-01" });
    await device.sync();
    await pressControl("Open Rev 2");
    await screen.findByText(/^Rev 2 ·/);
    await measureViewport();
  }

  test("a highlight on a changed limit is outlined and not tinted", async () => {
    await renderChangedLimit();
    await screen.findByTestId("flagged-highlight");
    expect(screen.queryByTestId("highlight")).not.toBeOnTheScreen();
  });

  test("Move here anchors a flagged highlight to the selection", async () => {
    await renderChangedLimit();
    await pressControl("Open note that needs review");
    await pressControl(/^Move/);
    await selectWords(1, getWordPoint(1, 0), getWordPoint(1, 2));
    await pressControl("Move here");
    expect(
      await screen.findByRole("button", { name: "Highlight: Start the APU" }),
    ).toBeOnTheScreen();
  });
});

describe("tabs", () => {
  test("a tab in the gutter opens its page", async () => {
    await renderTabManager();
    await jumpToPage("1");
    await findCurrentPage(1);
    await pressControl("Fuel tab, page 2", "button", within(screen.getByTestId("tab-gutter")));
    expect(await findCurrentPage(2)).toBeOnTheScreen();
  });

  test("the gutter scrolls to the current one of 40 tabs", async () => {
    const library = await createDeviceWithDocument({ pages: Array(40).fill("Limits") });
    const { id: documentId, currentRevisionId: revisionId } = library.document;
    for (let page = 1; page <= 40; page += 1) {
      const tab = { documentId, revisionId, page, label: `Tab ${page}`, color: "blue" };
      await library.device.call(createTab, tab);
    }
    await renderReader(library, { params: { page: 40 } });
    const gutter = await screen.findByTestId("tab-gutter");
    const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo");

    fireEvent(gutter, "layout", { nativeEvent: { layout: { height: 600 } } });
    fireEvent(within(gutter).getByLabelText(/Tab 40/), "layout", {
      nativeEvent: { layout: { y: 2730, height: 70 } },
    });

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 2200, animated: true }));
  });

  test("a label of 25 characters is refused", async () => {
    await renderTabManager();
    await pressControl("Edit Fuel");
    fireEvent.changeText(await screen.findByLabelText("Label"), "x".repeat(25));
    await pressControl("Save");
    expect(await screen.findByRole("alert")).toHaveTextContent(/24/);
    expect(listGutterLabels()).toEqual(["Fuel tab, page 2"]);
  });

  test("the editor renames a tab", async () => {
    await renderTabManager();
    await pressControl("Edit Fuel");
    fireEvent.changeText(await screen.findByLabelText("Label"), "Leak");
    await pressControl("Save");
    await waitFor(() => expect(listGutterLabels()).toEqual(["Leak tab, page 2"]));
  });

  test("the editor keeps a typed label when a rotation leaves room for one sidebar", async () => {
    await renderTabManager();
    await pressControl("Notes");
    await screen.findByText("No notes in this manual");
    await pressControl("Edit Fuel");
    fireEvent.changeText(await screen.findByLabelText("Label"), "Unsaved");

    await act(async () => setWindowSize({ width: 820, height: 1180 }));

    expect(screen.getByDisplayValue("Unsaved")).toBeOnTheScreen();
  });

  test("Move up reorders the gutter", async () => {
    await renderTabManager();
    await addTab("Drill");
    await pressControl("Edit Drill");
    await pressControl("Move up");
    await waitFor(() =>
      expect(listGutterLabels()).toEqual(["Drill tab, page 2", "Fuel tab, page 2"]),
    );
  });

  test("Undo restores a deleted tab", async () => {
    await renderTabManager();
    await pressControl("Edit Fuel");
    await pressControl("Delete tab");
    await screen.findByText("No tabs yet");
    await pressControl("Undo");
    await waitFor(() => expect(listGutterLabels()).toEqual(["Fuel tab, page 2"]));
  });
});
