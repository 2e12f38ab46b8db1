// Runs react-native-webview's own JavaScript, and sends it the events of its native view.
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import nativeModule from "react-native-webview/lib/NativeRNCWebViewModule";

import { DeviceWebPlayer } from "@/adapters/DeviceWebPlayer";

import { readNativeSource } from "./support/librarySource";

jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));

const PLAYER_URL = "https://video.example.com/player/1";

function renderPlayer() {
  const onLoad = jest.fn();
  const onError = jest.fn();
  render(<DeviceWebPlayer url={PLAYER_URL} label="Video" onLoad={onLoad} onError={onError} />);
  return { onLoad, onError, nativeView: screen.getByLabelText("Video") };
}

const createEvent = (nativeEvent) => ({
  nativeEvent,
  persist() {},
  isDefaultPrevented: () => false,
});

test("loads the address with no stored data and no bridge to the app", () => {
  expect(renderPlayer().nativeView.props).toMatchObject({
    newSource: { uri: PLAYER_URL },
    incognito: true,
    messagingEnabled: false,
  });
});

test.each([
  ["https://cdn.example.com/frame", true],
  ["about:blank", true],
  ["http://video.example.com/", false],
  ["file:///data/account.db", false],
  ["crewbinder://settings", false],
])("a navigation to %s is allowed: %s, and opens no other app", (url, isAllowed) => {
  const event = createEvent({ url, lockIdentifier: 7 });

  renderPlayer().nativeView.props.onShouldStartLoadWithRequest(event);

  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("the native loadingFinish event calls onLoad", () => {
  const { nativeView, onLoad } = renderPlayer();

  fireEvent(nativeView, "loadingFinish", createEvent({ url: PLAYER_URL }));

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each(["loadingError", "httpError"])("the native %s event calls onError", (eventName) => {
  const { nativeView, onError } = renderPlayer();

  fireEvent(nativeView, eventName, createEvent({ url: PLAYER_URL }));

  expect(onError).toHaveBeenCalledTimes(1);
});

test("the native view reports an HTTP error of the main frame only", () => {
  const source = readNativeSource("react-native-webview", {
    ios: "apple/RNCWebViewImpl.m",
    android: "android/src/main/java/com/reactnativecommunity/webview/RNCWebViewClient.java",
  });

  expect(source).toMatch(
    /_onHttpError && navigationResponse\.forMainFrame|onReceivedHttpError[^}]*isForMainFrame/,
  );
});
