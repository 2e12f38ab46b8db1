import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl, waitForTextRemoval } from "./support";

const PAGE_REQUEST = /\/pages\//;

function publishDocuments(server) {
  server.publishDocument({ title: "Operations Manual", version: "21" });
  server.publishDocument({ title: "Quick Reference", code: "QRH", type: "qrh" });
}

async function renderLibrary(arrange, options) {
  const device = await createSignedInDevice(arrange);
  await renderApp(device, { path: "/library", ...options });
  return device;
}

test("an account with no documents sees the empty state", async () => {
  await renderLibrary();

  expect(await screen.findByText("No documents assigned")).toBeOnTheScreen();
});

test("a failed first pull does not claim that no documents are assigned", async () => {
  await renderLibrary((server) => server.fail("GET /documents"));

  expect(await screen.findByText("Not on this device yet")).toBeOnTheScreen();
});

test("a row shows the type, version, effective date and download state", async () => {
  await renderLibrary(publishDocuments);

  expect(await screen.findByRole("button", { name: "Operations Manual" })).toHaveTextContent(
    /Manual · Rev 21 · effective 15 Jan 2026.*On device/,
  );
});

test("pull-to-refresh adds a new document", async () => {
  const { server } = await renderLibrary();
  server.publishDocument({ title: "Winter Guide" });
  (await screen.findByTestId("library-list")).props.refreshControl.props.onRefresh();

  expect(await screen.findByText("Winter Guide")).toBeOnTheScreen();
});

test("a failed pull keeps the documents and shows a banner", async () => {
  const device = await renderLibrary(publishDocuments);
  device.server.fail("GET /documents");
  await device.sync();

  expect(await screen.findByText("Could not check for updates")).toBeOnTheScreen();
  expect(screen.getByText("Operations Manual")).toBeOnTheScreen();
});

test("a type chip filters the list", async () => {
  await renderLibrary(publishDocuments);
  await pressControl("QRH", "radio");

  await waitForTextRemoval("Operations Manual");
  expect(screen.getByText("Quick Reference")).toBeOnTheScreen();
});

test("a running download shows its progress", async () => {
  const device = await renderLibrary();
  device.server.publishDocument();
  const heldResponse = device.server.holdResponse(PAGE_REQUEST);
  const pendingSync = device.sync();

  expect(await screen.findByRole("progressbar", { name: /^Download of/ })).toBeOnTheScreen();
  heldResponse.release();
  await pendingSync;
});

test("a full disk shows the size to free", async () => {
  const device = await renderLibrary();
  device.adapters.files.setCapacity(0);
  device.server.publishDocument();
  await device.sync();

  expect(await screen.findByText(/^Free [1-9]\d* MB$/)).toBeOnTheScreen();
});

test("Retry completes a failed download", async () => {
  const { server } = await renderLibrary((server) => {
    server.publishDocument();
    server.fail(PAGE_REQUEST);
  });
  server.clearFaults();
  await pressControl("Retry download of Operations Manual");

  expect(await screen.findByText("On device")).toBeOnTheScreen();
});

test("a future revision is shown beside the one in force", async () => {
  await renderLibrary((server) =>
    server.publishRevision(server.publishDocument(), { effectiveDate: "2099-01-15" }),
  );

  expect(await screen.findByText("Rev 2 effective on 15 Jan")).toBeOnTheScreen();
  expect(screen.getByText("Manual · Rev 1 · effective 15 Jan 2026")).toBeOnTheScreen();
});

test("the stored revision is marked as superseded while the one in force is missing", async () => {
  const device = await renderLibrary((server) => server.publishDocument());
  const { server } = device;
  server.publishRevision(server.listDocuments(server.user)[0]);
  server.fail(PAGE_REQUEST);
  await device.sync();

  expect(await screen.findByText("Rev 1 on device is superseded")).toBeOnTheScreen();
});

test("a removed document offers Download", async () => {
  await renderLibrary(publishDocuments);
  await pressControl("Options for Operations Manual");
  await pressControl("Remove from device");
  await pressControl("Remove");

  expect(await screen.findByRole("button", { name: "Download" })).toBeOnTheScreen();
});

test("a tap opens the reader on a phone", async () => {
  await renderLibrary(publishDocuments);
  fireEvent.press(await screen.findByText("Operations Manual"));

  await waitFor(() => expect(getPathname()).toMatch(/^\/reader\//));
});

describe("on a tablet", () => {
  const options = { windowSize: TABLET_WINDOW };

  test("a tap shows the document beside the list", async () => {
    await renderLibrary(publishDocuments, options);
    fireEvent.press(await screen.findByText("Quick Reference"));

    expect(await screen.findByRole("heading", { name: "Quick Reference" })).toBeOnTheScreen();
    expect(getPathname()).toBe("/library");
  });

  test("the rail replaces the tab bar", async () => {
    await renderLibrary(publishDocuments, options);

    expect(await screen.findByTestId("rail")).toBeOnTheScreen();
    expect(screen.queryByTestId("tab-bar")).not.toBeOnTheScreen();
  });

  test("the rail opens a tab from a stacked screen", async () => {
    await renderLibrary(publishDocuments, { ...options, path: "/settings" });
    await pressControl("Library", "tab");

    expect(await screen.findByText("Search all manuals")).toBeOnTheScreen();
    expect(screen.queryByText("Display", { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
