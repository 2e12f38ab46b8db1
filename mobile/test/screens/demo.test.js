import { screen, waitFor } from "@testing-library/react-native";

import { startDemo } from "@/store/account.store";
import { getPathname, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { createTestDevice } from "@test/testDevice";

import { pressControl, waitForTextRemoval } from "./support";

async function renderDemo(options) {
  const device = await createTestDevice();
  await device.store.dispatch(startDemo()).unwrap();
  await renderApp(device, options);
}

afterEach(() => jest.restoreAllMocks());

test("Try demo opens a ready Home under the banner, offline", async () => {
  const device = await createTestDevice();
  await device.setOnline(false);
  await renderApp(device);

  await pressControl("Try demo");

  expect(await screen.findByText("Manuals ready offline")).toBeOnTheScreen();
  expect(screen.getByText("Demo")).toBeOnTheScreen();
});

test("a demo that cannot open says so", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const device = await createTestDevice();
  device.adapters.demoContent = { readRecording: () => Promise.reject(new Error("unreadable")) };
  await renderApp(device);

  await pressControl("Try demo");

  expect(await screen.findByText(/^The demo could not be opened/)).toBeOnTheScreen();
});

test("the banner's exit asks first, then returns to sign-in", async () => {
  await renderDemo({ path: "/library" });

  await pressControl("Exit demo");
  await pressControl("Exit and erase");

  await waitFor(() => expect(getPathname()).toBe("/sign-in"));
  await waitForTextRemoval("Demo");
});

test("Settings offers the exit in place of sign-out", async () => {
  await renderDemo({ path: "/settings", windowSize: TABLET_WINDOW });

  expect(await screen.findAllByRole("button", { name: "Exit demo" })).toHaveLength(2);
  expect(screen.queryByRole("button", { name: "Sign out" })).not.toBeOnTheScreen();
});
