import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { getPathname, renderApp } from "@test/renderApp";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

const BANNER_TEXT = /^Notifications are off\. /;

async function createDeviceWithoutPermission() {
  const device = await createTestDevice();
  device.adapters.push.isPermissionGranted = false;
  await device.signIn();
  return device;
}

describe("a tap", () => {
  test("opens a bulletin that has not synced yet", async () => {
    const device = await createSignedInDevice();
    await renderApp(device);
    const { id } = device.server.publishBulletin({ title: "Volcanic ash" });

    device.adapters.push.emitTap({ type: "bulletin", id });

    expect(await screen.findByText("Volcanic ash")).toBeOnTheScreen();
    expect(getPathname()).toBe(`/bulletins/${id}`);
  });

  test("that launched the app opens the revision, above Home", async () => {
    const device = await createSignedInDevice();
    const [{ id }] = device.server.publishDocument({ summary: "New fuel policy" }).revisions;
    device.adapters.push.emitTap({ type: "revision", id });

    await renderApp(device);

    expect(await screen.findByText("New fuel policy")).toBeOnTheScreen();
    act(() => router.back());
    await waitFor(() => expect(getPathname()).toBe("/"));
  });

  test("while signed out opens its target after sign-in", async () => {
    const device = await createTestDevice();
    const { id } = device.server.publishBulletin();
    await renderApp(device);
    device.adapters.push.emitTap({ type: "bulletin", id });

    await device.signIn();

    await waitFor(() => expect(getPathname()).toBe(`/bulletins/${id}`));
  });
});

describe("without permission", () => {
  test("Home's banner opens the system settings", async () => {
    const device = await createDeviceWithoutPermission();
    await renderApp(device);

    await userEvent.press(await screen.findByRole("button", { name: "Turn on" }));

    expect(device.adapters.push.openedSettingsCount).toBe(1);
  });

  test("Home's banner goes when the user returns with permission granted", async () => {
    const device = await createDeviceWithoutPermission();
    await renderApp(device);
    await screen.findByText(BANNER_TEXT);

    device.adapters.push.isPermissionGranted = true;
    device.adapters.appState.enterForeground();

    await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
  });

  test("a new bulletin still appears on Home", async () => {
    const device = await createDeviceWithoutPermission();
    await renderApp(device);
    device.server.publishBulletin({ title: "Volcanic ash" });

    await device.sync();

    expect(await screen.findByText("Volcanic ash")).toBeOnTheScreen();
  });

  test("Settings shows that notifications are off", async () => {
    await renderApp(await createDeviceWithoutPermission(), { path: "/settings" });

    expect(await screen.findByRole("button", { name: /Notifications are off/ })).toBeOnTheScreen();
  });
});
