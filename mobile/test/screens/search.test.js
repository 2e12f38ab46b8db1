import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getPathname, getRouteParams, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

async function createLibrary() {
  const documents = {};
  const device = await createSignedInDevice((server) => {
    documents.qrh = server.publishDocument({
      title: "M200 QRH",
      code: "QRH",
      pages: ["Contents", { text: "ENGINE FIRE\nThrust lever IDLE", label: "3-12" }, ""],
      outline: [{ title: "Engine Fire", level: 0, page: 2, top: 0 }],
    });
    documents.manual = server.publishDocument({
      title: "Operations Manual",
      pages: Array.from({ length: 22 }, (_, index) => `Report engine fire case ${index + 1}`),
    });
  });
  return { device, ...documents };
}

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByRole("searchbox"), query);
}

const findResults = () => screen.findAllByRole("button", { name: /Page / });

describe("search screen", () => {
  test("shows a hint before the first query", async () => {
    await renderApp((await createLibrary()).device, { path: "/search" });

    expect(await screen.findByText("Find a checklist, limit or procedure")).toBeOnTheScreen();
  });

  test("lists the heading match first while offline", async () => {
    const { device } = await createLibrary();
    await device.setOnline(false);
    await renderApp(device, { path: "/search" });

    await typeQuery("engine fi");

    expect((await findResults())[0]).toHaveAccessibleName(/^Engine Fire · Page 3-12 · ENGINE FIRE/);
  });

  test("opens a result in the reader with its page and query", async () => {
    const { device, qrh } = await createLibrary();
    await renderApp(device, { path: "/search" });
    await typeQuery("thrust");

    fireEvent.press((await findResults())[0]);

    await waitFor(() => expect(getPathname()).toBe(`/reader/${qrh.id}`));
    expect(getRouteParams()).toMatchObject({ page: "2", query: "thrust" });
  });

  test("starts in the manual that it was opened from, and counts both scopes", async () => {
    const { device, qrh } = await createLibrary();
    await renderApp(device, { path: `/search?documentId=${qrh.id}` });

    await typeQuery("engine fire");

    expect(await screen.findByRole("radio", { name: "This manual · 1" })).toBeChecked();
    expect(await screen.findByRole("radio", { name: "All manuals · 23" })).not.toBeChecked();
  });

  test("pages through all results of one manual", async () => {
    await renderApp((await createLibrary()).device, { path: "/search" });
    await typeQuery("report");

    fireEvent.press(await screen.findByRole("button", { name: "Show all 22 pages" }));
    fireEvent.press(await screen.findByRole("button", { name: "Show more" }));

    expect(await screen.findByLabelText(/^Page 22/)).toBeOnTheScreen();
  });

  test("offers the library when only other manuals match", async () => {
    const { device, qrh } = await createLibrary();
    await renderApp(device, { path: `/search?documentId=${qrh.id}` });
    await typeQuery("report");

    fireEvent.press(await screen.findByRole("button", { name: "Search all manuals" }));

    expect(await screen.findByText("22 pages")).toBeOnTheScreen();
  });

  test("names the pages without text when nothing matches", async () => {
    await renderApp((await createLibrary()).device, { path: "/search" });

    await typeQuery("volcano");

    expect(await screen.findByText("No results for “volcano”")).toBeOnTheScreen();
    expect(await screen.findByText("Page 3 is a scan or has no text")).toBeOnTheScreen();
  });

  test("names a manual that is not downloaded", async () => {
    const { device } = await createLibrary();
    device.server.publishDocument({ title: "Cabin Manual" });
    device.server.fail("GET /revisions");
    await device.sync();
    await renderApp(device, { path: "/search" });

    await typeQuery("thrust");

    expect(await screen.findByText("Not on this device")).toBeOnTheScreen();
  });

  test("explains an empty library", async () => {
    await renderApp(await createSignedInDevice(), { path: "/search" });

    expect(await screen.findByText("No manuals on this device yet")).toBeOnTheScreen();
  });

  test("selects a manual from the list on a tablet", async () => {
    const { device } = await createLibrary();
    await renderApp(device, { path: "/search", windowSize: TABLET_WINDOW });
    await typeQuery("engine fire");
    await screen.findByText("22 pages");

    fireEvent.press(screen.getByRole("button", { name: /M200 QRH/ }));

    await waitFor(() => expect(screen.queryByText("22 pages")).not.toBeOnTheScreen());
    expect(await findResults()).toHaveLength(1);
  });
});
