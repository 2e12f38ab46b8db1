// The one destination of errors that no screen can act on, such as a fault in a background job.

/** `operation` names what failed, and holds no user text. */
export function logError(operation, error) {
  console.error(`${operation} failed`, error);
}
