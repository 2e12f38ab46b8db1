// Sign-in, sign-out, the account's profile and this device's status.

/** @import { ApiClient } from "@/api/client" */
/** @import { components } from "@/api/schema" */

// Sign-out is local either way, so the user does not wait for the full request timeout.
const LOGOUT_TIMEOUT_MS = 4_000;

/**
 * @param {ApiClient} api
 * @param {components["schemas"]["CredentialsRequest"]} credentials
 * @returns {Promise<components["schemas"]["Session"]>}
 */
export function postLogin(api, credentials) {
  return api.request({
    method: "post",
    url: "/auth/login",
    data: credentials,
    expectedFields: ["token", "user", "organization"],
  });
}

/** @param {ApiClient} api */
export function postLogout(api) {
  return api.request({
    method: "post",
    url: "/auth/logout",
    timeout: LOGOUT_TIMEOUT_MS,
    expectedFields: [],
  });
}

/**
 * Omits the ids of the assigned content, because the collections carry them.
 * @param {ApiClient} api
 * @returns {Promise<components["schemas"]["Account"]>}
 */
export function getAssignments(api) {
  return api.request({
    url: "/assignments",
    params: { omitIds: true },
    expectedFields: ["user", "organization"],
  });
}

/**
 * @param {ApiClient} api
 * @param {components["schemas"]["DeviceStatusRequest"]} status
 */
export function putDeviceStatus(api, status) {
  return api.request({ method: "put", url: "/device-status", data: status, expectedFields: [] });
}
