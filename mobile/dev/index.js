// The development entry point. A phone gets the device adapters, and the browser gets stand-ins.
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createAppRoot } from "@/createAppRoot";
import { createAppStore } from "@/store/createAppStore";

const DEV_SERVER_PORT = 8000;

// The end-to-end tests set the global, so that one export of the preview serves any port.
function getServerUrl(metroHostname) {
  return (
    globalThis.CREWBINDER_SERVER_URL ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    `http://${metroHostname}:${DEV_SERVER_PORT}`
  );
}

// Each root loads its adapters only when it runs: native modules throw in a browser on import.
function createPreviewRoot() {
  const { createActivityProbe } = require("./browser/createActivityProbe");
  const { createBrowserAdapters } = require("./browser/createBrowserAdapters");
  const { createPreviewControls } = require("./browser/createPreviewControls");
  const adapters = createBrowserAdapters({ serverUrl: getServerUrl(window.location.hostname) });
  const store = createAppStore(adapters);
  globalThis.crewbinder.controls = createPreviewControls(adapters, store);
  globalThis.crewbinder.activity = createActivityProbe(adapters, store);
  return createAppRoot(adapters, store);
}

function createDeviceRoot() {
  const { createDeviceAdapters } = require("@/adapters/createDeviceAdapters");
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return createAppRoot(createDeviceAdapters({ serverUrl: getServerUrl(hostname) }));
}

registerRootComponent(Platform.OS === "web" ? createPreviewRoot() : createDeviceRoot());
