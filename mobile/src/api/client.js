// The HTTP client of one account. Every failure leaves it as a classified ApiError.

import { create as createAxios, isCancel } from "axios";

import { createResponseError, createTransportError, ERROR_CATEGORY } from "@/api/apiError";
import { FILE_ERROR } from "@/utils/fileErrors";

const REQUEST_TIMEOUT_MS = 20_000;

const TRANSPORT_FILE_ERRORS = [FILE_ERROR.TIMEOUT, FILE_ERROR.UNREACHABLE, FILE_ERROR.ABORTED];

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

function getTransportCode(error) {
  if (isCancel(error)) return "aborted";
  return error.code === "ETIMEDOUT" ? "timeout" : "unreachable";
}

function isSuccessStatus(status) {
  return status >= 200 && status < 300;
}

/** A captive portal answers 200 too, so a success must also have the endpoint's fields. */
function hasExpectedBody({ status, data }, expectedFields) {
  if (expectedFields.length === 0) return status === 204;
  return isSuccessStatus(status) && expectedFields.every((field) => data?.[field] !== undefined);
}

/** Returns undefined for text that is not JSON, such as a proxy's error page. */
function parseJsonBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {() => Promise<string | null>} [options.getToken]
 * @param {AbortSignal} [options.signal] Aborts every request when the session closes.
 * @param {(error: import("@/api/apiError").ApiError) => void} [options.onAccessError]
 */
export function createApiClient({
  serverUrl,
  getToken = async () => null,
  signal,
  onAccessError,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const baseURL = `${serverUrl}/api/v1`;
  const http = createAxios({
    baseURL,
    timeout: timeoutMs,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  async function getAuthorizationHeaders() {
    const token = await getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  function throwResponseError(response) {
    const error = createResponseError(response);
    if (error.category === ERROR_CATEGORY.ACCESS) onAccessError?.(error);
    throw error;
  }

  async function sendRequest(config) {
    const headers = { ...config.headers, ...(await getAuthorizationHeaders()) };
    try {
      return await http.request({ signal, ...config, headers });
    } catch (error) {
      throw createTransportError(getTransportCode(error), error);
    }
  }

  async function transferFile(transfer, { url, ...options }) {
    const headers = await getAuthorizationHeaders();
    try {
      return await transfer({ signal, ...options, url: baseURL + url, headers });
    } catch (error) {
      throw TRANSPORT_FILE_ERRORS.includes(error.code)
        ? createTransportError(error.code, error)
        : error;
    }
  }

  return {
    getToken,

    /**
     * Sends an axios request and returns its JSON body. `expectedFields` names fields that the
     * body must have; an empty list expects 204.
     */
    async request({ expectedFields, ...config }) {
      const response = await sendRequest(config);
      if (!hasExpectedBody(response, expectedFields)) throwResponseError(response);
      return response.data;
    },

    /** Returns a collection's `{ items, etag }`, or null if it still has the ETag `etag`. */
    async getSnapshot(url, etag) {
      const response = await sendRequest({ url, headers: etag ? { "If-None-Match": etag } : {} });
      if (etag && response.status === 304) return null;
      if (response.status !== 200 || !Array.isArray(response.data?.items)) {
        throwResponseError(response);
      }
      return { items: response.data.items, etag: response.headers.etag ?? null };
    },

    /** Writes the body of GET `url` to `path` in `fileStore`. */
    async download(fileStore, options) {
      const response = await transferFile(fileStore.download, options);
      if (!isSuccessStatus(response.status)) {
        throwResponseError({ ...response, data: parseJsonBody(response.errorText) });
      }
    },

    /** Posts `path` in `fileStore` as the multipart field "file", and returns the JSON body. */
    async upload(fileStore, { expectedFields, ...options }) {
      const { body, ...metadata } = await transferFile(fileStore.upload, options);
      const response = { ...metadata, data: parseJsonBody(body) };
      if (!hasExpectedBody(response, expectedFields)) throwResponseError(response);
      return response.data;
    },
  };
}
