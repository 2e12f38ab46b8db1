// Runs Sentry's own JavaScript over a recording native module, and reads the bytes that it hands over.
import * as Sentry from "@sentry/react-native";
import { NativeModules } from "react-native";

import { createDeviceCrashReporter } from "@/adapters/deviceCrashReporter";
import { logError } from "@/utils/logError";

import { readNativeSource } from "./support/librarySource";

const dsn = "https://key@sentry.example.com/1";
const NARRATIVE = "I missed a level-off call";
const USER_NAME = "Maya Lindqvist";

jest.mock("@sentry/react-native", () => {
  require("react-native").NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    closeNativeSdk: jest.fn(async () => {}),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({ id: "com.crewbinder.app", version: "1.0.0", build: "1" }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    fetchNativePackageName: () => null,
    fetchNativeDeviceContexts: async () => ({
      user: { id: "installation-id" },
      contexts: { device: { name: "Maya Lindqvist's iPad", model: "iPad14,1" } },
      breadcrumbs: [{ message: "I missed a level-off call" }],
    }),
    disableNativeFramesTracking() {},
    addBreadcrumb() {},
    setUser() {},
    setExtra() {},
  };
  // The import starts an interval, which would outlive the test.
  jest.useFakeTimers();
  const sentry = jest.requireActual("@sentry/react-native");
  jest.useRealTimers();
  return sentry;
});

const nativeModule = NativeModules.RNSentry;
const listEnvelopes = () =>
  nativeModule.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, "base64").toString(),
  );

function createError() {
  const error = new TypeError(`cannot parse "${NARRATIVE}"`, { cause: new Error(USER_NAME) });
  error.config = { data: NARRATIVE };
  error.stack = [
    `TypeError: cannot parse "Landed\n    at Oslo (${NARRATIVE})"`,
    "    at saveDraft (address at index.android.bundle:1:2345)",
  ].join("\n");
  return error;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, "error").mockImplementation(() => {});
  // A development build asks Metro to symbolicate each event.
  jest.replaceProperty(globalThis, "__DEV__", false);
  // Sentry.init after Sentry.close starts two more intervals, which no call stops.
  jest.spyOn(globalThis, "setInterval").mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test("without a DSN Sentry is not initialized", async () => {
  const stop = createDeviceCrashReporter({ dsn: undefined }).start();

  logError("saveDraft", createError());
  await stop();

  expect(nativeModule.initNativeSdk).not.toHaveBeenCalled();
  expect(listEnvelopes()).toEqual([]);
});

test("the sent event has the stack, and no report text or user", async () => {
  const stop = createDeviceCrashReporter({ dsn }).start();
  Sentry.setUser({ username: USER_NAME });
  Sentry.setExtra("draft", NARRATIVE);
  Sentry.addBreadcrumb({ category: "xhr", data: { body: NARRATIVE } });
  Sentry.getIsolationScope().addEventProcessor((event) => ({
    ...event,
    request: { data: NARRATIVE },
  }));

  logError("saveDraft", createError());
  await stop();

  const [envelope] = listEnvelopes();
  expect(envelope).toContain('"function":"saveDraft"');
  expect(envelope).toContain('"operation":"saveDraft"');
  expect(envelope).not.toMatch(/level-off|Oslo|Maya|installation-id/);
});

test("the native SDK sends no event of its own", async () => {
  const stop = createDeviceCrashReporter({ dsn }).start();
  await stop();

  expect(nativeModule.initNativeSdk.mock.calls[0][0]).toMatchObject({
    enableNativeCrashHandling: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
  });
});

test("nothing is sent after the stop", async () => {
  const stop = createDeviceCrashReporter({ dsn }).start();
  await stop();

  logError("saveDraft", createError());
  Sentry.captureException(createError());
  await Sentry.flush();

  expect(listEnvelopes()).toEqual([]);
  expect(nativeModule.closeNativeSdk).toHaveBeenCalled();
});

test("the native module reads enableNativeCrashHandling", () => {
  const source = readNativeSource("@sentry/react-native", {
    ios: "ios/SentrySDKWrapper.m",
    android: "android/src/main/java/io/sentry/react/RNSentryModuleImpl.java",
  });

  expect(source).toContain('"enableNativeCrashHandling"');
});
