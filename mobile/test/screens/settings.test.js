import { fireEvent, screen } from "@testing-library/react-native";
import * as SystemUI from "expo-system-ui";

import { setDocumentRemoved } from "@/db/document.repository";
import { listLibrary, removeDocumentFiles } from "@/services/library.service";
import { createAppStore } from "@/store/createAppStore";
import { updateSettings } from "@/store/settings.store";
import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl } from "./support";

const QRH = { title: "M200 QRH", code: "QRH", pages: ["Engine fire", "Cargo fire"] };
const HOUR_MS = 3_600_000;

const createDevice = () => createSignedInDevice((server) => server.publishDocument(QRH));

const createDeviceWithoutBulletins = () =>
  createSignedInDevice((server) => {
    server.publishDocument(QRH);
    server.fail(/\/bulletins/);
  });

async function removeFirstDocument(device) {
  const [document] = await device.call(listLibrary);
  await device.call(removeDocumentFiles, document.id);
  await device.waitForSync();
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe("Settings", () => {
  test("a launch in high contrast never gives the window a light colour", async () => {
    const device = await createDevice();
    await device.store.dispatch(updateSettings({ isHighContrast: true })).unwrap();
    await device.terminate();
    device.store = createAppStore(device.adapters);
    const setColor = jest.spyOn(SystemUI, "setBackgroundColorAsync").mockClear();

    await renderApp(device);

    expect(setColor.mock.calls).toEqual([["#05080F"]]);
  });

  test("removing a manual frees its storage", async () => {
    await renderApp(await createDevice(), { path: "/settings" });
    await expectText("0.1 MB used");

    await pressControl("Remove M200 QRH from device");
    fireEvent.press(await screen.findByLabelText("Remove"));

    await expectText("0 MB used");
  });

  test("Download all shows its progress, and restores a removed manual", async () => {
    const device = await createDevice();
    await removeFirstDocument(device);
    await renderApp(device, { path: "/settings", windowSize: TABLET_WINDOW });
    const heldResponse = device.server.holdResponse(/text-index/);

    await pressControl("Download all");
    await screen.findByRole("progressbar", { name: "Progress of all downloads" });
    heldResponse.release();

    await expectText("Everything is on this device");
  });

  test("with Wi-Fi only, a new manual waits for Wi-Fi", async () => {
    const device = await createSignedInDevice();
    await renderApp(device, { path: "/settings" });
    await pressControl("Wi-Fi only", "switch");
    await screen.findByRole("switch", { name: "Wi-Fi only", checked: true });

    device.adapters.network.setCellular(true);
    device.server.publishDocument(QRH);
    await device.sync();

    await expectText("Waiting for Wi-Fi");
  });
});

describe("readiness", () => {
  test("the card on Home opens the readiness screen", async () => {
    await renderApp(await createDevice());

    await pressControl(/Manuals ready offline/);

    await expectText("All 2 pages on device");
    expect(getPathname()).toBe("/readiness");
  });

  test("Home stops claiming to be current 72 hours after the last contact", async () => {
    const device = await createDevice();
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
    const device = await createDevice();
    await device.setOnline(false);
    const { durable } = device.getContext().files;
    await durable.remove("pages");

    await renderApp(device, { path: "/readiness" });

    await expectText("Pages missing or damaged");
  });

  test("a removed manual counts as missing before its files are deleted", async () => {
    const device = await createDevice();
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
    const device = await createDevice();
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
});
