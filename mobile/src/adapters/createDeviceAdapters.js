// Everything that the app needs from a phone or tablet. docs/devices.md describes each adapter.
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { Platform } from "react-native";

import { deviceAppState } from "./deviceAppState";
import { deviceBackgroundTask } from "./deviceBackgroundTask";
import { createDeviceCrashReporter } from "./deviceCrashReporter";
import { deviceDatabases } from "./deviceDatabases";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";
import { deviceDemoContent } from "./deviceDemoContent";
import { deviceFiles } from "./deviceFiles";
import { deviceNetwork } from "./deviceNetwork";
import { devicePhotoPicker } from "./devicePhotoPicker";
import { createDevicePushService } from "./devicePushService";
import { deviceSecureStorage } from "./deviceSecureStorage";
import { DeviceWebPlayer } from "./DeviceWebPlayer";

export function createDeviceAdapters({ serverUrl, sentryDsn }) {
  const adapters = {
    serverUrl,
    deviceName: modelName ?? Platform.OS,
    databases: deviceDatabases,
    files: deviceFiles,
    demoContent: deviceDemoContent,
    secureStorage: deviceSecureStorage,
    network: deviceNetwork,
    appState: deviceAppState,
    ids: { create: randomUUID },
    backgroundTask: deviceBackgroundTask,
    photoPicker: devicePhotoPicker,
    crashReporter: createDeviceCrashReporter({ dsn: sentryDsn }),
    views: { DateTimePicker: DeviceDateTimePicker, WebPlayer: DeviceWebPlayer },
  };
  return { ...adapters, push: createDevicePushService(adapters) };
}
