// The adapters of the browser preview. One browser profile is one device.
import { deviceAppState } from "@/adapters/deviceAppState";
import { deviceNetwork } from "@/adapters/deviceNetwork";

import { createBrowserDatabases } from "./browserDatabases";
import { createBrowserFiles } from "./browserFiles";

const browserSecureStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

export function createBrowserAdapters({ serverUrl }) {
  return {
    serverUrl,
    deviceName: "Browser preview",
    databases: createBrowserDatabases(),
    files: createBrowserFiles(),
    secureStorage: browserSecureStorage,
    network: deviceNetwork,
    appState: deviceAppState,
    ids: { create: () => crypto.randomUUID() },
  };
}
