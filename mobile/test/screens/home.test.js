import { screen, waitFor } from "@testing-library/react-native";

import { saveLastPage } from "@/services/reading.service";
import { createAnnotatedManual } from "@test/factories/annotations";
import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { addTeardown } from "@test/setup/teardown";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl } from "./support";

function publishPendingItems(server) {
  server.publishDocument({ title: "Operations Manual", requiresAck: true });
  server.publishBulletin({ level: "critical", title: "Battery fire" });
  server.publishBulletin({ level: "caution", title: "Icy stands", requiresAck: false });
}

async function renderHome(arrange, options) {
  const device = await createSignedInDevice(arrange);
  await renderApp(device, options);
  return device;
}

const waitForPathname = (pathname) => waitFor(() => expect(getPathname()).toBe(pathname));

test("an account with nothing pending is told so", async () => {
  await renderHome();

  expect(await screen.findByText("You are up to date")).toBeOnTheScreen();
});

test("the tiles count pending acknowledgements and unread bulletins", async () => {
  await renderHome(publishPendingItems);

  expect(await screen.findByLabelText("To acknowledge: 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Unread bulletins: 2")).toBeOnTheScreen();
});

test("a tile whose count cannot be read stops loading", async () => {
  const device = await createSignedInDevice();
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  addTeardown(() => consoleError.mockRestore());
  await device.getContext().database.execute("ALTER TABLE bulletins RENAME TO unreadable");

  await renderApp(device);

  expect(await screen.findByLabelText("Unread bulletins: ?")).toBeOnTheScreen();
});

test("the attention list is ordered by urgency", async () => {
  await renderHome(publishPendingItems);
  await screen.findByLabelText("To acknowledge: 2");

  const titles = screen.getAllByText(/^(Battery fire|Icy stands|Operations Manual Rev 1)$/);
  expect(titles.map((title) => title.props.children)).toEqual([
    "Battery fire",
    "Operations Manual Rev\u00A01",
    "Icy stands",
  ]);
});

test("an attention item opens its detail", async () => {
  const { server } = await renderHome(publishPendingItems);
  await pressControl("Operations Manual Rev 1");

  await waitForPathname(`/revisions/${server.listDocuments(server.user)[0].currentRevisionId}`);
});

test("a note that needs review has a row that opens the Notebook", async () => {
  const manual = await createAnnotatedManual(["Crosswind limits\nThe maximum on snow is 20 kt."]);
  await manual.annotate(1, "maximum on snow", "Brief it");
  await manual.revise(["Crosswind limits\nThe maximum on snow is 15 kt."]);
  await renderApp(manual.device);

  await pressControl("1 Notebook entry to review");

  await waitForPathname("/notebook");
});

test("the acknowledgement tile opens its only item", async () => {
  const { server } = await renderHome((server) => server.publishBulletin());
  await pressControl("To acknowledge: 1");

  await waitForPathname(`/bulletins/${server.listBulletins()[0].id}`);
});

test("a manual that is not stored is named as not ready", async () => {
  await renderHome((server) => {
    server.publishDocument({ title: "M200 QRH" });
    server.fail(/\/pages\//);
  });

  expect(await screen.findByText("M200 QRH is not ready offline")).toBeOnTheScreen();
});

test("the QRH opens with one tap", async () => {
  const { server } = await renderHome((server) => server.publishDocument({ type: "qrh" }));
  await pressControl("QRH");

  await waitForPathname(`/reader/${server.listDocuments(server.user)[0].id}`);
});

test("several QRHs open a choice", async () => {
  await renderHome((server) => {
    server.publishDocument({ type: "qrh", title: "M200 QRH" });
    server.publishDocument({ type: "qrh", title: "M300 QRH" });
  });
  await pressControl("QRH");

  expect(await screen.findByRole("button", { name: "M300 QRH" })).toBeOnTheScreen();
});

test("continue reading names the last page viewed", async () => {
  const device = await createSignedInDevice((server) => server.publishDocument({ code: "OM-A" }));
  const [{ id, currentRevisionId }] = device.server.listDocuments(device.server.user);
  await device.call(saveLastPage, { documentId: id, revisionId: currentRevisionId, page: 2 });
  await renderApp(device);

  expect(await screen.findByText("OM-A · page 2")).toBeOnTheScreen();
});

test("a tablet also lists the manuals", async () => {
  await renderHome(publishPendingItems, { windowSize: TABLET_WINDOW });

  expect(await screen.findByRole("button", { name: "Operations Manual" })).toBeOnTheScreen();
});

test("a tablet lists the first ten of many manuals", async () => {
  const publishManuals = (server) => {
    for (let index = 0; index < 11; index += 1) server.publishDocument({ pages: ["Limits"] });
  };
  await renderHome(publishManuals, { windowSize: TABLET_WINDOW });

  await screen.findByText("1 more item");

  expect(screen.getAllByText("On device")).toHaveLength(10);
});

test("a long attention list shows its remaining items on request", async () => {
  await renderHome((server) => {
    for (let index = 0; index < 12; index += 1) server.publishBulletin({ title: "Icy stands" });
  });
  await screen.findByText("2 more items");

  await pressControl("Show more");

  await waitFor(() => expect(screen.getAllByText("Icy stands").length).toBe(12));
});
