import { AppState } from "react-native";

import { deviceAppState } from "@/adapters/deviceAppState";

import { readNativeSource } from "./support/librarySource";

test("onForeground fires only when the app becomes active", () => {
  const listener = jest.fn();
  deviceAppState.onForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ["inactive", "background", "active"].forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the native module names the foreground state "active"', () => {
  const source = readNativeSource("react-native", {
    ios: "React/CoreModules/RCTAppState.mm",
    android: "ReactAndroid/src/main/java/com/facebook/react/modules/appstate/AppStateModule.kt",
  });

  expect(source).toContain('"active"');
});
