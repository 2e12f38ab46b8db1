// The adapters of the browser preview. One browser profile is one device.
import { deviceAppState } from "@/adapters/deviceAppState";
import { deviceNetwork } from "@/adapters/deviceNetwork";
import { openEventSocket } from "@/adapters/eventSocket";

import { FakeBackgroundTask } from "../FakeBackgroundTask";
import { FakeCrashReporter } from "../FakeCrashReporter";
import { FakePushService } from "../FakePushService";
import { createBrowserDatabases } from "./browserDatabases";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserDemoContent } from "./browserDemoContent";
import { createBrowserFiles } from "./browserFiles";
import { browserPhotoPicker } from "./browserPhotoPicker";
import { BrowserWebPlayer } from "./BrowserWebPlayer";

const browserSecureStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

export function createBrowserAdapters({ serverUrl }) {
  const connection = { serverUrl, network: deviceNetwork, appState: deviceAppState };
  const push = new FakePushService({
    // An end-to-end test sets these before the page loads.
    ...globalThis.CREWBINDER_PUSH_OPTIONS,
    openSocket: (subscription) => openEventSocket({ ...connection, ...subscription }),
  });
  const backgroundTask = new FakeBackgroundTask();
  // For the end-to-end tests and the browser's console.
  globalThis.crewbinder = { push, backgroundTask };

  return {
    ...connection,
    deviceName: "Browser preview",
    databases: createBrowserDatabases(),
    files: createBrowserFiles(),
    demoContent: browserDemoContent,
    secureStorage: browserSecureStorage,
    push,
    backgroundTask,
    photoPicker: browserPhotoPicker,
    crashReporter: new FakeCrashReporter(),
    views: { DateTimePicker: BrowserDateTimePicker, WebPlayer: BrowserWebPlayer },
    ids: { create: () => crypto.randomUUID() },
  };
}
