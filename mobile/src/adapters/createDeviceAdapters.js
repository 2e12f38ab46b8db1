// Everything that the app needs from a phone or tablet. docs/devices.md describes each adapter.
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { Platform } from "react-native";

import { deviceAppState } from "@/adapters/deviceAppState";
import { deviceBackgroundTask } from "@/adapters/deviceBackgroundTask";
import { createDeviceCrashReporter } from "@/adapters/deviceCrashReporter";
import { deviceDatabases } from "@/adapters/deviceDatabases";
import { DeviceDateTimePicker } from "@/adapters/DeviceDateTimePicker";
import { deviceDemoContent } from "@/adapters/deviceDemoContent";
import { deviceFiles } from "@/adapters/deviceFiles";
import { deviceNetwork } from "@/adapters/deviceNetwork";
import { devicePhotoPicker } from "@/adapters/devicePhotoPicker";
import { createDevicePushService } from "@/adapters/devicePushService";
import { deviceSecureStorage } from "@/adapters/deviceSecureStorage";
import { DeviceWebPlayer } from "@/adapters/DeviceWebPlayer";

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
