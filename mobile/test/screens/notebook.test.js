import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createAnnotatedManual } from "@test/factories/annotations";
import { getRouteParams, renderApp, setWindowSize, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { waitForTextRemoval } from "./support";

const COVER = "Quick reference handbook for the flight crew.";
const ENGINE_FIRE = "ENGINE FIRE\nThrust lever IDLE\nAirspeed Maximum 250 kt\nTransponder TA ONLY";

/** Renders a QRH with a highlight and a flagged note, and an SOP with a page note. */
async function renderNotebook(options) {
  const qrh = await createAnnotatedManual([COVER, ENGINE_FIRE], { title: "QRH", code: "QRH" });
  const { device } = qrh;
  const highlightId = await qrh.annotate(1, "flight crew.");
  const noteId = await qrh.annotate(2, "Maximum 250 kt", "Set it early");
  await qrh.revise([COVER, ENGINE_FIRE.replace("250", "230")]);
  const sop = await createAnnotatedManual(["Taxi"], { device, title: "Procedures", code: "SOP" });
  await sop.annotate(1, null, "Décollage briefing");
  await renderApp(device, { path: "/notebook", ...options });
  await screen.findByText("Set it early");
  return { device, highlightId, noteId };
}

function pressButton(name, index = 0) {
  fireEvent.press(screen.getAllByRole("button", { name })[index]);
}

describe("Notebook", () => {
  test("explains how to make the first highlight", async () => {
    await renderApp(await createSignedInDevice(), { path: "/notebook" });

    expect(await screen.findByText("No notes or highlights yet")).toBeOnTheScreen();
  });

  test("lists a flagged entry first, with its reason and both texts", async () => {
    await renderNotebook();

    const texts = screen.getAllByText(/was changed in Rev 2|Airspeed Maximum|briefing/);

    expect(texts).toHaveLength(4);
    [/was changed/, /250 kt/, /230 kt/, /briefing/].forEach((expectedText, index) =>
      expect(texts[index]).toHaveTextContent(expectedText),
    );
  });

  test("Keep clears the flag", async () => {
    await renderNotebook();

    pressButton("Keep");

    expect(await screen.findByText("Maximum 230 kt")).toBeOnTheScreen();
    expect(screen.queryByText("Needs review")).not.toBeOnTheScreen();
  });

  test("Move opens the reader to choose a position", async () => {
    const { noteId } = await renderNotebook();

    pressButton("Move");

    await waitFor(() => expect(getRouteParams()).toMatchObject({ moveId: noteId, page: "2" }));
  });

  test("a tap opens the entry in the reader", async () => {
    const { highlightId } = await renderNotebook();

    fireEvent.press(screen.getByText("flight crew."));

    await waitFor(() => expect(getRouteParams()).toMatchObject({ annotationId: highlightId }));
  });

  test("Undo brings back a deleted entry", async () => {
    await renderNotebook();
    pressButton("Delete");
    await waitForTextRemoval("Set it early");

    fireEvent.press(await screen.findByRole("button", { name: "Undo" }));

    expect(await screen.findByText("Set it early")).toBeOnTheScreen();
  });

  test("search ignores case and accents", async () => {
    await renderNotebook();

    fireEvent.changeText(screen.getByRole("searchbox"), "decoll");

    await waitForTextRemoval("Set it early");
    expect(screen.getByText("Décollage briefing")).toBeOnTheScreen();
  });

  test.each([
    ["phone", undefined, "radio", "SOP"],
    ["tablet", TABLET_WINDOW, "button", /Procedures/],
  ])("filters by manual on a %s", async (_, windowSize, role, name) => {
    await renderNotebook({ windowSize });

    fireEvent.press(screen.getByRole(role, { name }));

    await waitForTextRemoval("Set it early");
    expect(screen.getByText("Décollage briefing")).toBeOnTheScreen();
  });
});

describe("note editor", () => {
  async function editNote(body) {
    const notebook = await renderNotebook();
    pressButton("Edit note");
    fireEvent.changeText(await screen.findByLabelText("Note"), body);
    await screen.findByDisplayValue(body);
    return notebook;
  }

  test("saves a change offline", async () => {
    const { device } = await editNote("Set 230");
    await device.setOnline(false);

    pressButton("Save");

    expect(await screen.findByText("Set 230")).toBeOnTheScreen();
  });

  test("keeps the typed text when a rotation changes the layout", async () => {
    await editNote("Unsaved");

    act(() => setWindowSize(TABLET_WINDOW));

    await screen.findByText("All manuals");
    expect(screen.getByDisplayValue("Unsaved")).toBeOnTheScreen();
  });

  test("says by how much a note is too long", async () => {
    await editNote("x".repeat(4002));

    expect(screen.getByText("This note is 2 characters too long.")).toBeOnTheScreen();
  });

  test("asks before it discards a change", async () => {
    await editNote("Unsaved");

    pressButton("Close", screen.getAllByRole("button", { name: "Close" }).length - 1);

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
