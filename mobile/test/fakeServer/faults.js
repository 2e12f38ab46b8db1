// Ways in which the fake server misbehaves. `matcher` is a string that "METHOD /path?query" starts
// with ("" for every request) or a RegExp. A fault lasts `times` requests, or until clearFaults().
import { setTimeout as wait } from "node:timers/promises";

import { respondWithBytes, respondWithError } from "./responses";

const PORTAL_PAGE = Buffer.from("<!doctype html><title>Hotel Wi-Fi</title><h1>Accept terms</h1>");

export function matchesRequest(matcher, { summary }) {
  return typeof matcher === "string" ? summary.startsWith(matcher) : matcher.test(summary);
}

export function createFaults() {
  let faults = [];

  /** `intercept(handleRequest)` returns the response, or null to drop the connection. */
  function addFault(matcher, { times = Infinity }, intercept) {
    faults.push({ matcher, remainingCount: times, intercept });
  }

  function applyFaults(request, handleRequest) {
    const fault = faults.find(
      ({ matcher, remainingCount }) => remainingCount > 0 && matchesRequest(matcher, request),
    );
    if (!fault) return handleRequest();
    fault.remainingCount -= 1;
    return fault.intercept(handleRequest);
  }

  const controls = {
    /** Answers with an API error, such as `{ status: 409, code: "stale_version" }`. */
    fail(matcher, { status = 500, code = "server_error", times, ...details } = {}) {
      addFault(matcher, { times }, () => respondWithError(status, code, details));
    },

    /** Drops the connection before the request has any effect. */
    dropRequest: (matcher, options = {}) => addFault(matcher, options, () => null),

    /** Commits the request, then drops the connection. */
    loseResponse(matcher, options = { times: 1 }) {
      addFault(matcher, options, async (handleRequest) => {
        await handleRequest();
        return null;
      });
    },

    delay(matcher, { delayMs, ...options }) {
      addFault(matcher, options, async (handleRequest) => {
        await wait(delayMs, undefined, { ref: false });
        return handleRequest();
      });
    },

    /** Commits one request and withholds its response until `release()`. */
    holdResponse(matcher, { dropsConnection = false } = {}) {
      const hold = {};
      const released = new Promise((resolve) => (hold.release = resolve));
      hold.received = new Promise((resolve) => {
        addFault(matcher, { times: 1 }, async (handleRequest) => {
          const response = await handleRequest();
          resolve();
          await released;
          return dropsConnection ? null : response;
        });
      });
      return hold;
    },

    /** Sends half of the body as if it were all. */
    truncateResponse(matcher, options = {}) {
      addFault(matcher, options, async (handleRequest) => {
        const response = await handleRequest();
        return { ...response, body: response.body.subarray(0, response.body.length / 2) };
      });
    },

    actAsCaptivePortal(matcher = "", { status = 200, ...options } = {}) {
      addFault(matcher, options, () => ({ ...respondWithBytes(PORTAL_PAGE, "text/html"), status }));
    },

    clearFaults() {
      faults = [];
    },
  };

  return { applyFaults, controls };
}
