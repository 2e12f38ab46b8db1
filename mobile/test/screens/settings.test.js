import { fireEvent, screen } from "@testing-library/react-native";
import * as SystemUI from "expo-system-ui";

import { createAppStore } from "@/store/createAppStore";
import { updateSettings } from "@/store/settings.store";
import { renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { createDeviceWithQrh, QRH, removeFirstDocument } from "./manualSupport";
import { expectText, pressControl } from "./support";

test("a launch in high contrast never gives the window a light colour", async () => {
  const device = await createDeviceWithQrh();
  await device.store.dispatch(updateSettings({ isHighContrast: true })).unwrap();
  await device.terminate();
  device.store = createAppStore(device.adapters);
  const setColor = jest.spyOn(SystemUI, "setBackgroundColorAsync").mockClear();

  await renderApp(device);

  expect(setColor.mock.calls).toEqual([["#05080F"]]);
});

test("removing a manual frees its storage", async () => {
  await renderApp(await createDeviceWithQrh(), { path: "/settings" });
  await expectText("0.1 MB used");

  await pressControl("Remove M200 QRH from device");
  fireEvent.press(await screen.findByLabelText("Remove"));

  await expectText("0 MB used");
});

test("Download all shows its progress, and restores a removed manual", async () => {
  const device = await createDeviceWithQrh();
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
