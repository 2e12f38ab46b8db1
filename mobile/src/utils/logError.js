// The one destination of errors that no screen can act on, such as a fault in a background job.

import { createEmitter } from "@/utils/emitter";

const loggedErrors = createEmitter();

/** Calls `listener({ operation, error })` for each logged error. Returns the unsubscribe function. */
export const subscribeToErrors = loggedErrors.subscribe;

/** `operation` names what failed, and holds no user text. */
export function logError(operation, error) {
  console.error(`${operation} failed`, error);
  loggedErrors.emit({ operation, error });
}
