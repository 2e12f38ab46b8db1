// The development entry point. A phone gets the device adapters, and the browser gets stand-ins.
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createAppRoot } from "@/createAppRoot";

const DEV_SERVER_PORT = 8000;

// The end-to-end tests set the global, so that one export of the preview serves any port.
function getServerUrl(metroHostname) {
  return (
    globalThis.CREWBINDER_SERVER_URL ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    `http://${metroHostname}:${DEV_SERVER_PORT}`
  );
}

// Each branch is loaded only when it runs, because native modules throw in a browser on import.
function createAdapters() {
  if (Platform.OS === "web") {
    const { createBrowserAdapters } = require("./browser/createBrowserAdapters");
    return createBrowserAdapters({ serverUrl: getServerUrl(window.location.hostname) });
  }
  const { createDeviceAdapters } = require("@/adapters/createDeviceAdapters");
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return createDeviceAdapters({ serverUrl: getServerUrl(hostname) });
}

registerRootComponent(createAppRoot(createAdapters()));
