// Runs expo-secure-store's own JavaScript over a recording native module.
import nativeModule from "expo-secure-store/build/ExpoSecureStore";

import { deviceSecureStorage } from "@/adapters/deviceSecureStorage";

import { readNativeSource } from "./support/librarySource";

jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
}));

test("set stores a value that is readable while the device is locked", async () => {
  await deviceSecureStorage.set("token", "secret");

  expect(nativeModule.setValueWithKeyAsync).toHaveBeenCalledWith("secret", "token", {
    keychainAccessible: nativeModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("get rejects when the keychain is unreadable", async () => {
  nativeModule.getValueWithKeyAsync.mockRejectedValue(new Error("User interaction is not allowed"));

  await expect(deviceSecureStorage.get("token")).rejects.toThrow("not allowed");
});

test("remove deletes the key", async () => {
  await deviceSecureStorage.remove("token");

  expect(nativeModule.deleteValueWithKeyAsync).toHaveBeenCalledWith("token", expect.anything());
});

test.each(["getValueWithKeyAsync", "setValueWithKeyAsync", "deleteValueWithKeyAsync"])(
  "the native module defines %s",
  (name) => {
    const source = readNativeSource("expo-secure-store", {
      ios: "ios/SecureStoreModule.swift",
      android: "android/src/main/java/expo/modules/securestore/SecureStoreModule.kt",
    });

    expect(source).toContain(`AsyncFunction("${name}")`);
  },
);
