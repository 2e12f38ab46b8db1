// Classifies a failed request. The category alone decides what the sync engine does next.

export const ERROR_CATEGORY = {
  /** No answer from the API: a timeout, an unreachable host, or a captive portal's page. */
  CONNECTION: "connection",
  /** 408, 429 or 5xx. */
  TEMPORARY: "temporary",
  /** 401, or 403 with a code that ends the session. */
  ACCESS: "access",
  /** 409. */
  CONFLICT: "conflict",
  /** Any other 4xx. */
  REJECTED: "rejected",
  /** The caller aborted the request. */
  ABORTED: "aborted",
};

const SESSION_ENDING_CODES = ["disabled", "device_revoked"];

export class ApiError extends Error {
  /** @param {{category: string, code: string, message: string, status?: number, body?: object, retryAfterSeconds?: number, cause?: Error}} details */
  constructor({ category, code, message, status, body, retryAfterSeconds, cause }) {
    super(message, { cause });
    this.name = "ApiError";
    this.category = category;
    this.code = code;
    this.status = status;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Reads a Retry-After header, which holds seconds or an HTTP date. */
function parseRetryAfter(headers) {
  const value = headers["retry-after"];
  const seconds = /^\d+$/.test(value)
    ? Number(value)
    : (Date.parse(value) - (Date.parse(headers.date) || Date.now())) / 1000;
  return seconds >= 0 ? seconds : undefined;
}

function classifyStatus(status, code) {
  if (status === 408 || status === 429 || status >= 500) return ERROR_CATEGORY.TEMPORARY;
  // A proxy or a captive portal also answers 401 or 404, but not in the API's error shape.
  if (code === undefined || status < 400) return ERROR_CATEGORY.CONNECTION;
  if (status === 401) return ERROR_CATEGORY.ACCESS;
  if (status === 403 && SESSION_ENDING_CODES.includes(code)) return ERROR_CATEGORY.ACCESS;
  return status === 409 ? ERROR_CATEGORY.CONFLICT : ERROR_CATEGORY.REJECTED;
}

/** Returns the error for a response that is not the expected success. */
export function createResponseError({ status, headers, data }) {
  const isApiBody = typeof data?.code === "string" && typeof data.message === "string";
  const body = isApiBody ? data : undefined;
  const category = classifyStatus(status, body?.code);
  const fallbackCode = category === ERROR_CATEGORY.TEMPORARY ? "server_error" : "invalid_response";
  return new ApiError({
    category,
    code: body?.code ?? fallbackCode,
    message: body?.message ?? `expected an API response, got status ${status} with another body`,
    status,
    body,
    retryAfterSeconds: parseRetryAfter(headers),
  });
}

/** @param {"timeout" | "unreachable" | "aborted"} code */
export function createTransportError(code, cause) {
  return new ApiError({
    category: code === "aborted" ? ERROR_CATEGORY.ABORTED : ERROR_CATEGORY.CONNECTION,
    code,
    message: `request failed with code ${code}: ${cause.message}`,
    cause,
  });
}

/** True if the same request may succeed later. */
export function isRetryable(error) {
  return [ERROR_CATEGORY.CONNECTION, ERROR_CATEGORY.TEMPORARY].includes(error.category);
}
