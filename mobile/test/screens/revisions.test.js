import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { showNotice } from "@/components/notices/showNotice";
import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl } from "./support";

/** Publishes revisions 1 and 2 of one document. `fields` go to revision 2. */
async function createDeviceWithRevision(fields) {
  const device = await createSignedInDevice();
  const document = device.server.publishDocument();
  const revision = device.server.publishRevision(document, {
    effectiveDate: "2026-06-01",
    requiresAck: true,
    ...fields,
  });
  await device.sync();
  return { device, document, revision };
}

async function renderRevision(fields, options) {
  const { device, revision } = await createDeviceWithRevision(fields);
  await renderApp(device, { path: `/revisions/${revision.id}`, ...options });
}

test("the detail shows the version, effective date and summary", async () => {
  await renderRevision({ summary: "Lower crosswind limit." });

  expect(await screen.findByRole("heading", { name: "Revision 2" })).toBeOnTheScreen();
  expect(screen.getByText("In force since 1 Jun 2026")).toBeOnTheScreen();
  expect(screen.getByText("Lower crosswind limit.")).toBeOnTheScreen();
});

test("Acknowledge is disabled with its reason until the revision is opened", async () => {
  await renderRevision();

  expect(await screen.findByText("Open this revision to acknowledge it")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Acknowledge" })).toBeDisabled();
});

test("a future revision names the one that stays in force", async () => {
  await renderRevision({ effectiveDate: "2099-01-15" });

  expect(await screen.findByText("Rev 1 stays in force until then")).toBeOnTheScreen();
});

test("a future revision can be acknowledged after it was opened", async () => {
  await renderRevision({ effectiveDate: "2099-01-15" });
  await pressControl("Open revision");
  await screen.findByText("Rev 2 awaits your acknowledgement");
  await pressControl("Back");
  await pressControl("Acknowledge");

  expect(await screen.findByText("It is in your company's record.")).toBeOnTheScreen();
});

test("a revision without requiresAck has no Acknowledge button", async () => {
  await renderRevision({ requiresAck: false });

  await screen.findByRole("button", { name: "Open revision" });
  expect(screen.queryByRole("button", { name: "Acknowledge" })).not.toBeOnTheScreen();
});

test("the history of a tablet opens a superseded revision", async () => {
  await renderRevision({}, { windowSize: TABLET_WINDOW });
  await pressControl("Rev 1");

  expect(await screen.findByText("Rev 2 is in force")).toBeOnTheScreen();
});

test("the reader's banner opens the revision that awaits acknowledgement", async () => {
  const { device, document, revision } = await createDeviceWithRevision();
  await renderApp(device, { path: `/reader/${document.id}` });
  await pressControl("Review");

  await waitFor(() => expect(getPathname()).toBe(`/revisions/${revision.id}`));
});

test("the reader's banner returns to the revision from which the reader was opened", async () => {
  await renderRevision();
  await pressControl("Open revision");
  await pressControl("Review");
  await screen.findByRole("heading", { name: "Revision 2" });
  await pressControl("Back");

  await waitFor(() => expect(getPathname()).toBe("/"));
});

test("Back returns to the reader after its banner opened another revision", async () => {
  const { device, document, revision } = await createDeviceWithRevision({ requiresAck: false });
  device.server.publishRevision(document, { effectiveDate: "2099-01-15", requiresAck: true });
  await device.sync();
  await renderApp(device, { path: `/revisions/${revision.id}` });
  await pressControl("Open revision");
  await pressControl("Review");
  await screen.findByRole("heading", { name: "Revision 3" });
  await pressControl("Back");

  await waitFor(() => expect(getPathname()).toBe(`/reader/${document.id}`));
});

test("a notice moves the reader down by its height", async () => {
  const { device, document } = await createDeviceWithRevision();
  await renderApp(device, { path: `/reader/${document.id}` });
  act(() => showNotice("Saved"));
  fireEvent(await screen.findByTestId("notice"), "layout", {
    nativeEvent: { layout: { height: 68 } },
  });

  await waitFor(() => expect(screen.getByTestId("screens")).toHaveStyle({ marginTop: 68 }));
});
