import { screen } from "@testing-library/react-native";

import { setDocumentRemoved } from "@/db/document.repository";
import { listLibrary } from "@/services/library.service";
import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { createDeviceWithQrh, QRH, removeFirstDocument } from "./manualSupport";
import { expectText, pressControl } from "./support";

const HOUR_MS = 3_600_000;

const createDeviceWithoutBulletins = () =>
  createSignedInDevice((server) => {
    server.publishDocument(QRH);
    server.fail(/\/bulletins/);
  });

test("the card on Home opens the readiness screen", async () => {
  await renderApp(await createDeviceWithQrh());

  await pressControl(/Manuals ready offline/);

  await expectText("All 2 pages on device");
  expect(getPathname()).toBe("/readiness");
});

test("Home stops claiming to be current 72 hours after the last contact", async () => {
  const device = await createDeviceWithQrh();
  device.clock.advance(-73 * HOUR_MS);
  await device.sync();
  await device.setOnline(false);

  await renderApp(device);

  await expectText("Manuals may be out of date");
  await expectText("1 of 1 on device · checked 3 days ago");
});

test("lists a future revision and its open acknowledgement offline", async () => {
  const device = await createSignedInDevice((server) => {
    const revision = { version: "15", effectiveDate: "2999-01-01", requiresAck: true };
    server.publishRevision(server.publishDocument(QRH), { ...revision, pages: ["New"] });
  });
  await device.setOnline(false);

  await renderApp(device, { path: "/readiness", windowSize: TABLET_WINDOW });

  await expectText("Rev 15 · Effective on 1 Jan 2999");
  await expectText("M200 QRH Rev 15");
});

test("opening the screen finds deleted pages", async () => {
  const device = await createDeviceWithQrh();
  await device.setOnline(false);
  const { durable } = device.getContext().files;
  await durable.remove("pages");

  await renderApp(device, { path: "/readiness" });

  await expectText("Pages missing or damaged");
});

test("a removed manual counts as missing before its files are deleted", async () => {
  const device = await createDeviceWithQrh();
  const [document] = await device.call(listLibrary);
  await renderApp(device, { path: "/readiness" });
  await expectText("Manuals ready offline");
  const { database, notifyChanged } = device.getContext();

  await setDocumentRemoved(database, document.id, true);
  notifyChanged(["Library"]);

  await expectText("M200 QRH is not ready offline");
  expect(screen.getByText("Not on device")).toBeOnTheScreen();
});

test("Check and repair restores a removed manual", async () => {
  const device = await createDeviceWithQrh();
  await removeFirstDocument(device);
  await renderApp(device, { path: "/readiness" });
  await expectText("M200 QRH is not ready offline");

  await pressControl("Check and repair");

  await expectText("Every page is verified and current");
  await expectText("Manuals ready offline");
});

test("does not rule out acknowledgements before the bulletins have loaded", async () => {
  await renderApp(await createDeviceWithoutBulletins(), { path: "/readiness" });

  await expectText("Not on this device yet");
  expect(screen.queryByText("Nothing awaits your acknowledgement")).not.toBeOnTheScreen();
});

test("Home's tiles show no count of zero before the bulletins have loaded", async () => {
  await renderApp(await createDeviceWithoutBulletins());

  expect(await screen.findByLabelText("To acknowledge: Loading")).toBeOnTheScreen();
  expect(screen.getByLabelText("Unread bulletins: Loading")).toBeOnTheScreen();
});

test("counts no current manual when none is in force yet", async () => {
  const device = await createSignedInDevice((server) =>
    server.publishDocument({ effectiveDate: "2999-01-01" }),
  );

  await renderApp(device);

  await expectText("Manuals ready offline");
  expect(screen.queryByText(/0 of 0/)).not.toBeOnTheScreen();
});

test("with no documents, says that none is assigned", async () => {
  await renderApp(await createSignedInDevice(), { path: "/readiness" });

  await expectText("No documents assigned");
});
