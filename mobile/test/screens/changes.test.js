import { screen, waitFor, within } from "@testing-library/react-native";

import { createAnnotation } from "@/services/annotations/annotations.service";
import { openDocument } from "@/services/reading.service";
import { createSection } from "@test/factories/changes";
import { getRouteParams, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { findCurrentPage, measureViewport, renderReader } from "@test/renderReader";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl } from "./support";

const createPages = (limit) => ["Cover", `Maximum crosswind ${limit} kt`, "Fuel", "Tailwind"];
const SECTIONS = [
  createSection("Tailwind", { page: 4, removed: "10", added: "5" }),
  createSection("Crosswind", { page: 2 }),
];
const CROSSWIND_CHANGE = /^Crosswind · Page 2 · Maximum crosswind \(removed: 20\) \(added: 15\) kt/;

/** Publishes revisions 1 and 2. `arrange` runs while the device holds revision 1 alone. */
async function createDeviceWithChanges({ changeList = { sections: SECTIONS }, arrange } = {}) {
  let document;
  const device = await createSignedInDevice((server) => {
    document = server.publishDocument({ pages: createPages(20) });
  });
  const [base] = document.revisions;
  await arrange?.(device, { documentId: document.id, revisionId: base.id });
  const revision = device.server.publishRevision(document, {
    effectiveDate: "2026-06-01",
    requiresAck: true,
    pages: createPages(15),
  });
  if (changeList) device.server.publishChangeList(revision, base, changeList);
  await device.sync();
  return { device, document, revision };
}

async function renderRoute(route, options) {
  const { device, revision } = await createDeviceWithChanges(options);
  await renderApp(device, { path: `/${route}/${revision.id}` });
}

test("Home counts the changed pages of a revision that awaits acknowledgement", async () => {
  await renderApp((await createDeviceWithChanges()).device);

  expect(await screen.findByText(/2 pages changed/)).toBeOnTheScreen();
});

test("a change on the revision detail opens its page with a change bar", async () => {
  await renderRoute("revisions");

  await pressControl(CROSSWIND_CHANGE);
  await measureViewport();

  expect(await findCurrentPage(2)).toBeOnTheScreen();
  expect(await within(screen.getByTestId("page-2")).findAllByTestId("change-bar")).toHaveLength(1);
  expect(within(screen.getByTestId("page-3")).queryByTestId("change-bar")).not.toBeOnTheScreen();
});

test("a change under the user's note is marked", async () => {
  const note = { page: 2, range: { firstWord: 0, lastWord: 3 }, body: "Check the runway" };
  await renderRoute("revisions", {
    arrange: (device, target) => device.call(createAnnotation, { ...target, ...note }),
  });

  expect(await screen.findAllByText("Your note is on this passage")).toHaveLength(1);
});

test("a long new passage is labelled and shortened", async () => {
  const text = "Spare batteries travel in the cabin. ".repeat(10).trim();
  const sections = [createSection("Batteries", { segments: [{ kind: "added", text }] })];
  await renderRoute("changes", { changeList: { sections } });

  await screen.findByText("New text");

  await waitFor(() => expect(screen.getByText(text)).toHaveProp("numberOfLines", 4));
});

test("a largely rewritten revision lists its sections collapsed", async () => {
  await renderRoute("changes", { changeList: { sections: SECTIONS, isRewritten: true } });
  await screen.findByText("Largely rewritten");
  expect(screen.queryByRole("button", { name: CROSSWIND_CHANGE })).not.toBeOnTheScreen();

  await pressControl("Crosswind · 1 change");

  expect(screen.getByRole("button", { name: CROSSWIND_CHANGE })).toBeOnTheScreen();
});

test.each([
  [null, "The changes are not listed yet"],
  [{ sections: [] }, "No changes found"],
])("the list %j shows its empty state", async (changeList, expectedTitle) => {
  await renderRoute("changes", { changeList });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test("the revision detail leads to the changes of a skipped revision", async () => {
  const { device, document } = await createDeviceWithChanges({
    arrange: (signedInDevice, target) => signedInDevice.call(openDocument, target),
  });
  const latest = device.server.publishRevision(document, { effectiveDate: "2026-07-01" });
  await device.sync();
  await renderApp(device, { path: `/revisions/${latest.id}` });

  await pressControl(/^You skipped Rev 2/);

  expect(await screen.findByLabelText(CROSSWIND_CHANGE)).toBeOnTheScreen();
});

test("a change of a superseded revision opens its page in the revision in force", async () => {
  const { device, document, revision } = await createDeviceWithChanges();
  const pages = ["Preface", ...createPages(15)];
  const latest = device.server.publishRevision(document, { effectiveDate: "2026-07-01", pages });
  await device.sync();
  await renderApp(device, { path: `/changes/${revision.id}` });

  await pressControl(CROSSWIND_CHANGE);

  await waitFor(() => expect(getRouteParams()).toMatchObject({ revisionId: latest.id, page: "3" }));
});

test("the reader steps to the next change in page order", async () => {
  await renderReader(await createDeviceWithChanges(), { windowSize: TABLET_WINDOW });
  await pressControl("Changes", "tab");
  await pressControl(CROSSWIND_CHANGE);

  await pressControl("Next change");

  expect(await findCurrentPage(4)).toBeOnTheScreen();
  expect(screen.getByText("Change 2 of 2")).toBeOnTheScreen();
});
