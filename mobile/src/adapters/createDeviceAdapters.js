// Everything that the app needs from a phone or tablet. docs/devices.md describes each adapter.
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { Platform } from "react-native";

import { deviceAppState } from "./deviceAppState";
import { deviceDatabases } from "./deviceDatabases";
import { deviceFiles } from "./deviceFiles";
import { deviceNetwork } from "./deviceNetwork";
import { deviceSecureStorage } from "./deviceSecureStorage";

export function createDeviceAdapters({ serverUrl }) {
  return {
    serverUrl,
    deviceName: modelName ?? Platform.OS,
    databases: deviceDatabases,
    files: deviceFiles,
    secureStorage: deviceSecureStorage,
    network: deviceNetwork,
    appState: deviceAppState,
    ids: { create: randomUUID },
  };
}
