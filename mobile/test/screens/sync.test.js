import { screen } from "@testing-library/react-native";

import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { acceptServerVersion } from "@/services/reports/conflicts.service";
import { createAnnotatedManual } from "@test/factories/annotations";
import { openSyncedForm } from "@test/integration/support/reports";
import { renderApp } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl } from "./support";

const ITEM_TITLE = "Acknowledgement of Battery fire";
const REFUSAL = { status: 400, code: "checklist_incomplete", message: "Tick every required item." };

let device;
beforeEach(async () => {
  device = await createSignedInDevice((server) =>
    server.publishBulletin({ title: "Battery fire" }),
  );
});

async function acknowledgeBulletin() {
  const [bulletin] = device.server.listBulletins();
  await device.call(acknowledgeTarget, { targetType: "bulletin", targetId: bulletin.id });
  await device.waitForSync();
}

async function queueOffline() {
  await device.setOnline(false);
  await acknowledgeBulletin();
}

async function queueRefusedItem() {
  device.server.fail("POST /acks", REFUSAL);
  await acknowledgeBulletin();
}

async function failPull() {
  device.server.fail("GET /bulletins");
  await device.sync();
}

test.each([
  ["Synced", () => device.sync()],
  ["Offline", () => device.setOnline(false)],
  ["1 queued", queueOffline],
  ["Sync error", queueRefusedItem],
  ["Not synced", failPull],
])("the badge shows %s", async (expectedLabel, arrange) => {
  await renderApp(device);
  await arrange();

  expect(await screen.findByLabelText(`Sync status: ${expectedLabel}`)).toBeOnTheScreen();
});

test("the badge opens the unsent items with their reasons", async () => {
  await queueOffline();
  await renderApp(device);
  await pressControl("Sync status: 1 queued");

  expect(await screen.findByText(ITEM_TITLE)).toBeOnTheScreen();
  expect(screen.getByText("Sends when you are online.")).toBeOnTheScreen();
});

test("an unsent note is listed with its text", async () => {
  const manual = await createAnnotatedManual(["Taxi"], { device });
  await device.setOnline(false);
  await manual.annotate(1, null, "Ask for the long runway");
  await renderApp(device, { path: "/sync" });

  expect(await screen.findByText("Ask for the long runway")).toBeOnTheScreen();
});

test("a reconnect announces that the queued items were sent", async () => {
  await queueOffline();
  await renderApp(device);
  await screen.findByLabelText("Sync status: 1 queued");
  await device.setOnline(true);

  expect(await screen.findByText("Everything you did offline has been sent")).toBeOnTheScreen();
});

test("an offline edit that gives way to the console version is not announced as sent", async () => {
  const form = await openSyncedForm(device);
  await device.setOnline(false);
  await form.save({ narrative: "Mine" });
  device.server.saveDesktopDraft({ id: form.id, narrative: "Desktop" });
  await renderApp(device, { path: "/sync" });
  await screen.findByText("Sends when you are online.");
  await device.setOnline(true);
  await screen.findByText("Needs your choice");

  await device.call(acceptServerVersion, form.id);

  await screen.findByText("Nothing is waiting to send");
  expect(screen.queryByText("Everything you did offline has been sent")).not.toBeOnTheScreen();
});

test("Sync now sends an item that waits for its next attempt", async () => {
  device.server.fail("POST /acks");
  await acknowledgeBulletin();
  await renderApp(device, { path: "/sync" });
  await screen.findByText(/Next try at \d\d:\d\dZ/);
  device.server.clearFaults();
  await pressControl("Sync now");

  expect(await screen.findByText("Nothing is waiting to send")).toBeOnTheScreen();
});

describe("a refused item", () => {
  beforeEach(async () => {
    await queueRefusedItem();
    await renderApp(device, { path: "/sync" });
  });

  test("shows the server's reason", async () => {
    expect(await screen.findByText(REFUSAL.message)).toBeOnTheScreen();
  });

  test("is sent by Retry", async () => {
    device.server.clearFaults();
    await pressControl("Retry");

    await screen.findByText("Nothing is waiting to send");
    expect(device.server.listAcknowledgements()).toHaveLength(1);
  });

  test("is discarded after a confirmation", async () => {
    await pressControl("Discard");
    await pressControl("Discard item");

    await screen.findByText("Nothing is waiting to send");
    expect(device.server.listAcknowledgements()).toEqual([]);
  });
});

test("sign-out warns with the count of unsent items", async () => {
  await queueOffline();
  await renderApp(device, { path: "/settings" });
  await pressControl("Sign out");

  expect(await screen.findByText("1 item is not sent yet")).toBeOnTheScreen();
});
