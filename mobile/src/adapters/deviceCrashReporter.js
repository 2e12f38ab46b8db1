// The crashReporter adapter on Sentry. An event is rebuilt from a list of allowed fields, because
// an error message, a breadcrumb or a request can hold report text or a name.
import * as Sentry from "@sentry/react-native";

import { subscribeToErrors } from "@/utils/logError";

const EVENT_FIELDS = [
  "event_id",
  "timestamp",
  "level",
  "platform",
  "release",
  "dist",
  "environment",
  "sdk",
  "debug_meta",
];
const FRAME_FIELDS = ["filename", "abs_path", "function", "lineno", "colno", "in_app", "platform"];

function pickFields(source = {}, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** A stack starts with the error's message, and a line of that can be parsed as a frame. */
function isBundleFrame(frame) {
  return /\.(js|bundle|jsbundle)$/.test(frame.filename) && frame.lineno !== undefined;
}

function scrubException({ type, mechanism, stacktrace }) {
  const frames = stacktrace?.frames?.filter(isBundleFrame) ?? [];
  return {
    type,
    mechanism: mechanism && pickFields(mechanism, ["type", "handled"]),
    stacktrace: { frames: frames.map((frame) => pickFields(frame, FRAME_FIELDS)) },
  };
}

function scrubEvent(event) {
  if (!event.exception?.values) return null;
  return {
    ...pickFields(event, EVENT_FIELDS),
    exception: { values: event.exception.values.map(scrubException) },
    tags: pickFields(event.tags, ["operation"]),
    contexts: {
      os: pickFields(event.contexts?.os, ["name", "version"]),
      device: pickFields(event.contexts?.device, ["model"]),
    },
  };
}

const SENTRY_OPTIONS = {
  beforeSend: scrubEvent,
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  // The native SDKs send these without calling beforeSend, each with an installation id. They stay
  // enabled only to store events while the device is offline.
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
};

/** Without a `dsn`, Sentry is never initialized. */
export function createDeviceCrashReporter({ dsn }) {
  return {
    /** Reports uncaught errors and those passed to logError. Returns the async stop function. */
    start() {
      if (!dsn) return async () => {};
      Sentry.init({ ...SENTRY_OPTIONS, dsn });
      const unsubscribe = subscribeToErrors(({ operation, error }) =>
        Sentry.captureException(error, { tags: { operation } }),
      );
      return async () => {
        unsubscribe();
        await Sentry.close();
      };
    },
  };
}
