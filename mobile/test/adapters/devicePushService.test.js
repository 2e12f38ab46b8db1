// Runs expo-notifications' own JavaScript over recording native modules.
import channelManager from "expo-notifications/build/NotificationChannelManager";
import permissionsModule from "expo-notifications/build/NotificationPermissionsModule";
import scheduler from "expo-notifications/build/NotificationScheduler";
import emitterModule from "expo-notifications/build/NotificationsEmitterModule";
import handlerModule from "expo-notifications/build/NotificationsHandlerModule";
import { Platform } from "react-native";

import { createDevicePushService } from "@/adapters/devicePushService";
import { createTestAdapters } from "@test/standIns/createTestAdapters";

import { readNativeSource } from "./support/librarySource";

jest.mock("expo-notifications/build/DevicePushTokenAutoRegistration.fx", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationsHandlerModule", () =>
  Object.assign(new globalThis.expo.EventEmitter(), {
    __expo_module_name__: "ExpoNotificationsHandlerModule",
    handleNotificationAsync: jest.fn(),
  }),
);
jest.mock("expo-notifications/build/NotificationsEmitterModule", () => {
  const module = new globalThis.expo.EventEmitter();
  let lastResponse = null;
  return Object.assign(module, {
    __expo_module_name__: "ExpoNotificationsEmitter",
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    // What both native modules do on a tap.
    receiveResponse(response) {
      lastResponse = response;
      module.emit("onDidReceiveNotificationResponse", response);
    },
  });
});

const target = { type: "bulletin", id: "bulletin-1" };
// Android serializes a notification's data; iOS passes it as an object.
const content = Platform.select({
  ios: { data: target },
  android: { dataString: JSON.stringify(target) },
});
const notification = { request: { content } };

let adapters;
let push;

beforeEach(() => {
  jest.clearAllMocks();
  // On iOS the library logs that it ignores channels.
  jest.spyOn(console, "debug").mockImplementation(() => {});
  emitterModule.clearLastNotificationResponse();
  adapters = createTestAdapters();
  push = createDevicePushService(adapters);
});

test("register requests permission", async () => {
  await push.register();

  expect(permissionsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("register creates the channels on Android only", async () => {
  await push.register();

  const channelIds = channelManager.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ ios: [], android: ["urgent", "routine"] }));
});

test("register returns the same installation id after a relaunch", async () => {
  const pushToken = await push.register();

  expect(pushToken).toMatch(/^[0-9a-f-]{36}$/);
  expect(await createDevicePushService(adapters).register()).toBe(pushToken);
});

test.each([true, false])("hasPermission reports granted: %s", async (granted) => {
  permissionsModule.getPermissionsAsync.mockResolvedValue({ granted });

  expect(await push.hasPermission()).toBe(granted);
});

test("present shows an urgent notification at once, on the urgent channel", async () => {
  await push.present({ id: "key", title: "Title", body: "Body", isUrgent: true, target });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    "key",
    { title: "Title", body: "Body", data: target, sound: true },
    Platform.select({ ios: null, android: { type: "channel", channelId: "urgent" } }),
  );
});

test("a notification shows a banner while the app is in the foreground", async () => {
  handlerModule.emit("onHandleNotification", { id: "key", notification });
  await new Promise(setImmediate);

  expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    "key",
    expect.objectContaining({ shouldShowBanner: true }),
  );
});

test("onOpen delivers the target of a tap", () => {
  const listener = jest.fn();
  const unsubscribe = push.onOpen(listener);

  emitterModule.receiveResponse({ notification });
  unsubscribe();

  expect(listener.mock.calls).toEqual([[target]]);
});

test("onOpen delivers the tap that launched the app to the first listener only", () => {
  const listeners = [jest.fn(), jest.fn()];
  emitterModule.receiveResponse({ notification });

  for (const listener of listeners) {
    const unsubscribe = push.onOpen(listener);
    unsubscribe();
  }

  expect(listeners.map((listener) => listener.mock.calls)).toEqual([[[target]], []]);
});

test("the native module keeps the last tap until it is cleared", () => {
  const source = readNativeSource("expo-notifications", {
    ios: "ios/ExpoNotifications/Notifications/Emitter/EmitterModule.swift",
    android:
      "android/src/main/java/expo/modules/notifications/notifications/emitting/NotificationsEmitter.kt",
  });

  expect(source).toMatch(/last\w+ = \w+\n\s+(self\.)?sendEvent\(/);
  expect(source).toContain(' Function("clearLastNotificationResponse")');
});
