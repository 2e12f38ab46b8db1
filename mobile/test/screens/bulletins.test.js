import { screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";

import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createSignedInDevice } from "@test/testDevice";

import { pressControl } from "./support";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const CHECKLIST = [
  { text: "I know the drill" },
  { text: "I have read the QRH" },
  { text: "I have briefed my crew", required: false },
];

async function renderBulletin(fields) {
  const device = await createSignedInDevice((server) => server.publishBulletin(fields));
  const [bulletin] = device.server.listBulletins();
  await renderApp(device, { path: `/bulletins/${bulletin.id}` });
  return { device, bulletin };
}

describe("the Safety tab", () => {
  const publishBulletin = (server) =>
    server.publishBulletin({ level: "critical", title: "Battery fire" });

  test("shows the empty state with no bulletins", async () => {
    await renderApp(await createSignedInDevice(), { path: "/safety" });

    expect(await screen.findByText("No bulletins")).toBeOnTheScreen();
  });

  test("a row shows the unread state, level and acknowledgement state", async () => {
    await renderApp(await createSignedInDevice(publishBulletin), { path: "/safety" });

    expect(await screen.findByRole("button", { name: "Battery fire" })).toHaveTextContent(
      /Unread.*Critical.*To acknowledge/,
    );
  });

  test("a long list mounts only its first rows", async () => {
    const device = await createSignedInDevice((server) => {
      for (let index = 0; index < 40; index += 1) publishBulletin(server);
    });
    await renderApp(device, { path: "/safety" });

    expect((await screen.findAllByText("Battery fire")).length).toBeLessThan(40);
  });

  test("a bulletin is read after it was opened on a phone", async () => {
    await renderApp(await createSignedInDevice(publishBulletin), { path: "/safety" });
    await pressControl("Battery fire");
    await pressControl("Back");

    expect(await screen.findByText("1 bulletin")).toBeOnTheScreen();
  });

  test("a tablet shows the bulletin beside the list", async () => {
    const device = await createSignedInDevice(publishBulletin);
    await renderApp(device, { path: "/safety", windowSize: TABLET_WINDOW });
    await pressControl("Battery fire");

    expect(await screen.findByText("Follow the published procedure.")).toBeOnTheScreen();
    expect(getPathname()).toBe("/safety");
  });
});

describe("the bulletin detail", () => {
  test("a callout carries the word of its level", async () => {
    await renderBulletin({
      blocks: [{ kind: "callout", level: "caution", html: "<p>It can ignite again.</p>" }],
    });

    expect(await screen.findByText("It can ignite again.")).toBeOnTheScreen();
    expect(screen.getByText("Caution")).toBeOnTheScreen();
  });

  test("rich text renders no remote image", async () => {
    const html = '<p>Before</p><img src="https://images.invalid/a.png" alt="Remote image">';
    await renderBulletin({ blocks: [{ kind: "text", html }] });

    await screen.findByText("Before");
    expect(screen.queryByTestId("img", { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test("Acknowledge is disabled until every required item is ticked", async () => {
    await renderBulletin({ checklist: CHECKLIST });
    await pressControl("I know the drill", "checkbox");

    expect(await screen.findByText("Tick 1 more required item to acknowledge")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Acknowledge" })).toBeDisabled();

    await pressControl("I have read the QRH", "checkbox");
    await waitFor(() => expect(screen.getByRole("button", { name: "Acknowledge" })).toBeEnabled());
  });

  test("an acknowledgement shows its receipt with a haptic", async () => {
    await renderBulletin();
    await pressControl("Acknowledge");

    expect(await screen.findByText("It is in your company's record.")).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith("success");
  });

  test("an online acknowledgement that is not delivered yet does not ask for a connection", async () => {
    const { device } = await renderBulletin();
    device.server.fail("POST /acks");
    await pressControl("Acknowledge");

    expect(await screen.findByText("Queued for your company's record.")).toBeOnTheScreen();
  });

  test("an acknowledgement locks the checklist", async () => {
    await renderBulletin({ checklist: [{ text: "I have briefed my crew", required: false }] });
    await pressControl("Acknowledge");

    await screen.findByText(/^Acknowledged /);
    expect(screen.getByRole("checkbox")).toBeDisabled();
  });

  test("a bulletin without requiresAck has no Acknowledge button", async () => {
    const { bulletin } = await renderBulletin({ requiresAck: false });

    await screen.findByText(bulletin.title);
    expect(screen.queryByRole("button", { name: "Acknowledge" })).not.toBeOnTheScreen();
  });

  test("a bulletin that has not synced is pulled and shown", async () => {
    const device = await createSignedInDevice();
    const { id } = device.server.publishBulletin({ title: "Battery fire" });
    await renderApp(device, { path: `/bulletins/${id}` });

    expect(await screen.findByText("Battery fire")).toBeOnTheScreen();
  });

  test("a bulletin that has not synced is not called withdrawn while offline", async () => {
    const device = await createSignedInDevice();
    await device.setOnline(false);
    await renderApp(device, { path: `/bulletins/${device.server.publishBulletin().id}` });

    expect(await screen.findByText("Not on this device yet")).toBeOnTheScreen();
  });

  test("a withdrawal replaces the open bulletin with its reason", async () => {
    const { device, bulletin } = await renderBulletin();
    device.server.withdrawBulletin(bulletin);
    await device.sync();

    expect(await screen.findByText("This bulletin is not available")).toBeOnTheScreen();
  });
});
