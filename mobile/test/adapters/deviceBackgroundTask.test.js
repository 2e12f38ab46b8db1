// Runs the JavaScript of expo-background-task and expo-task-manager over recording native modules.
import { BackgroundTaskResult } from "expo-background-task";
import backgroundTaskModule from "expo-background-task/build/ExpoBackgroundTaskModule";
import taskManagerModule from "expo-task-manager/build/ExpoTaskManager";

import { deviceBackgroundTask } from "@/adapters/deviceBackgroundTask";

import { readNativeSource } from "./support/librarySource";

// The preset reports that it runs in Expo Go, which has no background tasks.
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-background-task/build/ExpoBackgroundTaskModule", () => ({
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager/build/ExpoTaskManager", () =>
  Object.assign(new globalThis.expo.EventEmitter(), {
    __expo_module_name__: "ExpoTaskManager",
    EVENT_NAME: "TaskManager.executeTask",
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: jest.fn(),
  }),
);

async function startSystemRun() {
  const executionInfo = { eventId: "event-1", taskName: "crewbinder-sync" };
  taskManagerModule.emit(taskManagerModule.EVENT_NAME, { executionInfo });
  await new Promise(setImmediate);
}

beforeEach(() => jest.clearAllMocks());

test("register schedules the task every 15 minutes or more", async () => {
  await deviceBackgroundTask.register(jest.fn());

  expect(backgroundTaskModule.registerTaskAsync).toHaveBeenCalledWith("crewbinder-sync", {
    minimumInterval: 15,
  });
});

test("register defines the task before its promise resolves", async () => {
  const runTask = jest.fn();

  deviceBackgroundTask.register(runTask);
  await startSystemRun();

  expect(runTask).toHaveBeenCalledTimes(1);
});

test("the system is not told of completion while the task runs", async () => {
  await deviceBackgroundTask.register(() => new Promise(() => {}));

  await startSystemRun();

  expect(taskManagerModule.notifyTaskFinishedAsync).not.toHaveBeenCalled();
});

test("a finished task reports success", async () => {
  await deviceBackgroundTask.register(async () => {});

  await startSystemRun();

  expect(taskManagerModule.notifyTaskFinishedAsync).toHaveBeenCalledWith("crewbinder-sync", {
    eventId: "event-1",
    result: BackgroundTaskResult.Success,
  });
});

test("the native module reads minimumInterval as minutes", () => {
  const source = readNativeSource("expo-background-task", {
    ios: "ios/BackgroundTaskConsumer.swift",
    android: "android/src/main/java/expo/modules/backgroundtask/BackgroundTaskConsumer.kt",
  });

  expect(source).toMatch(/minutes[^]{0,120}"minimumInterval"/i);
});
