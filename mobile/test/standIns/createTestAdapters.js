// One simulated device. Passing the same adapters to a new store models a relaunch.
import { randomUUID } from "node:crypto";

import { createEmitter } from "@/utils/emitter";

import { FakeBackgroundTask } from "../../dev/FakeBackgroundTask";
import { FakeCrashReporter } from "../../dev/FakeCrashReporter";
import { FakePushService } from "../../dev/FakePushService";
import { FakePhotoPicker } from "./FakePhotoPicker";
import { createNodeDatabases } from "./nodeDatabases";
import { nodeDemoContent } from "./nodeDemoContent";
import { createNodeFiles } from "./nodeFiles";
import { createTemporaryDirectory } from "./temporaryDirectories";

function createMemorySecureStorage() {
  const valueByKey = new Map();
  return {
    get: async (key) => valueByKey.get(key) ?? null,
    set: async (key, value) => void valueByKey.set(key, value),
    remove: async (key) => void valueByKey.delete(key),
  };
}

function createFakeNetwork() {
  const changes = createEmitter();
  const cellularChanges = createEmitter();
  let isOnline = true;
  let isCellular = false;
  return {
    isOnline: async () => isOnline,
    subscribe: changes.subscribe,
    isCellular: async () => isCellular,
    subscribeToCellular: cellularChanges.subscribe,
    setCellular(value) {
      isCellular = value;
      cellularChanges.emit(value);
    },
    setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        changes.emit(value);
      }
    },
  };
}

function createFakeAppState() {
  const foregroundEvents = createEmitter();
  return { onForeground: foregroundEvents.subscribe, enterForeground: foregroundEvents.emit };
}

export function createTestAdapters({ serverUrl, fetch } = {}) {
  const directory = createTemporaryDirectory();
  return {
    serverUrl,
    deviceName: "Test device",
    databases: createNodeDatabases(directory),
    files: createNodeFiles(directory, { fetch }),
    demoContent: nodeDemoContent,
    secureStorage: createMemorySecureStorage(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    ids: { create: randomUUID },
    photoPicker: new FakePhotoPicker(),
    crashReporter: new FakeCrashReporter(),
    // A string renders as a host element, whose props a screen test reads and calls.
    views: { DateTimePicker: "DateTimePicker", WebPlayer: "WebPlayer" },
    push: new FakePushService(),
    backgroundTask: new FakeBackgroundTask(),
  };
}
