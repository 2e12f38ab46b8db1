// How the screens meet the operating system: its bars, keyboard, back button and settings.
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { NavigationBar } from "expo-navigation-bar";
import { Appearance, BackHandler } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { startDemo } from "@/store/account.store";
import { updateSettings } from "@/store/settings.store";
import { NARRATIVE } from "@test/integration/support/reports";
import { getPathname, renderApp, setWindowSize } from "@test/renderApp";
import { createDeviceWithDocument, renderReader } from "@test/renderReader";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

import { openNewReport, typeText } from "./reportSupport";
import { pressControl } from "./support";

jest.mock("expo-keep-awake");
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

const LANDSCAPE_WINDOW = { width: 844, height: 390 };

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
  useKeyboardState.mockImplementation((selectValue) => selectValue({ isVisible: false }));
});

async function renderDemo(options) {
  const device = await createTestDevice();
  await device.store.dispatch(startDemo()).unwrap();
  await renderApp(device, options);
}

describe("the reader", () => {
  test("keeps the screen awake", async () => {
    await renderReader(await createDeviceWithDocument());

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test("leaves fullscreen on the back button, and stays open", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderReader(await createDeviceWithDocument());
    await pressControl(/full ?screen/i);
    await screen.findByRole("button", { name: /^Exit full ?screen/i });

    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => void handleBackPress());

    await waitFor(() =>
      expect(screen.queryByLabelText(/^Exit full ?screen/i)).not.toBeOnTheScreen(),
    );
    expect(getPathname()).toMatch(/^\/reader\//);
  });
});

describe("the report form", () => {
  test("confirms a submission by touch", async () => {
    await openNewReport(await createSignedInDevice());
    await typeText("What happened", NARRATIVE);

    await pressControl("Submit");

    await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledWith("success"));
  });

  test("in landscape, moves its actions from the footer to the header", async () => {
    await openNewReport(await createSignedInDevice());

    act(() => setWindowSize(LANDSCAPE_WINDOW));

    await waitFor(() => expect(screen.queryByTestId("form-footer")).not.toBeOnTheScreen());
    expect(screen.getByRole("button", { name: "Submit" })).toBeOnTheScreen();
  });

  test("at 200% text, keeps only the footer's buttons above the keyboard", async () => {
    useKeyboardState.mockImplementation((selectValue) => selectValue({ isVisible: true }));
    await openNewReport(await createSignedInDevice());
    expect(screen.getByTestId("form-footer")).toHaveTextContent(/Write at least 20 characters/);

    act(() => setWindowSize({ width: 390, height: 844, fontScale: 2 }));

    await waitFor(() =>
      expect(screen.getByTestId("form-footer")).toHaveTextContent("Save draftSubmit"),
    );
  });
});

test("high contrast darkens the navigation bar and the system's dialogs", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  const device = await createSignedInDevice();
  await renderApp(device);

  await device.store.dispatch(updateSettings({ isHighContrast: true }));

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith("dark"));
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe("light");
});

test("with reduced motion, screens fade and do not slide", async () => {
  useReducedMotion.mockReturnValue(true);

  await renderApp(await createSignedInDevice(), { path: "/settings" });

  const animations = screen.UNSAFE_root.findAllByType("RNSScreen").map(
    ({ props }) => props.stackAnimation,
  );
  expect(new Set(animations.filter(Boolean))).toEqual(new Set(["fade"]));
});

test("an overlay starts below the demo's banner", async () => {
  await renderDemo({ path: "/reports" });
  fireEvent(screen.getByTestId("demo-banner"), "layout", {
    nativeEvent: { layout: { height: 92 } },
  });

  await pressControl("New report");

  expect(await screen.findByTestId("overlay-content")).toHaveStyle({ marginTop: 92 });
});
