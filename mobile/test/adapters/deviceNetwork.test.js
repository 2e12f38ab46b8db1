// Runs expo-network's own JavaScript over a native module that the tests drive.
import nativeModule from "expo-network/build/ExpoNetwork";

import { deviceNetwork } from "@/adapters/deviceNetwork";

import { readNativeSource } from "./support/librarySource";

jest.mock("expo-network/build/ExpoNetwork", () =>
  Object.assign(new globalThis.expo.EventEmitter(), { getNetworkStateAsync: jest.fn() }),
);

const EVENT_NAME = "onNetworkStateChanged";

test("isOnline is true on a network without internet access", async () => {
  nativeModule.getNetworkStateAsync.mockResolvedValue({
    isConnected: true,
    isInternetReachable: false,
  });

  expect(await deviceNetwork.isOnline()).toBe(true);
});

test("subscribe drops repeated states", () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);

  for (const isConnected of [false, true, true, false]) {
    nativeModule.emit(EVENT_NAME, { isConnected });
  }

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});

test("subscribeToCellular reports a change of type while the device stays connected", () => {
  const listener = jest.fn();
  deviceNetwork.subscribeToCellular(listener);

  for (const type of ["WIFI", "CELLULAR", "CELLULAR", "WIFI"]) {
    nativeModule.emit(EVENT_NAME, { isConnected: true, type });
  }

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});

test("an unsubscribed listener is not called", () => {
  const listener = jest.fn();
  const unsubscribe = deviceNetwork.subscribe(listener);

  unsubscribe();
  nativeModule.emit(EVENT_NAME, { isConnected: true });

  expect(listener).not.toHaveBeenCalled();
});

test("the native module sends isConnected and type in the event that the tests emit", () => {
  const source = readNativeSource("expo-network", {
    ios: "ios/NetworkModule.swift",
    android: "android/src/main/java/expo/modules/network/NetworkModule.kt",
  });

  expect(source).toContain(`"${EVENT_NAME}"`);
  expect(source).toContain('"isConnected"');
  expect(source).toContain('"type"');
});
