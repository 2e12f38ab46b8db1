// Bulletins, the user's progress in them, and acknowledgements.

/** @import { ApiClient } from "@/api/client" */
/** @import { components } from "@/api/schema" */

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["Bulletin"][], etag: string} | null>}
 */
export function getBulletins(api, etag) {
  return api.getSnapshot("/bulletins", etag);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["BulletinProgress"][], etag: string} | null>}
 */
export function getBulletinProgress(api, etag) {
  return api.getSnapshot("/bulletin-progress", etag);
}

/**
 * @param {ApiClient} api
 * @param {components["schemas"]["ProgressUpdateRequest"]} progress
 * @returns {Promise<components["schemas"]["BulletinProgress"]>}
 */
export function putBulletinProgress(api, bulletinId, progress) {
  return api.request({
    method: "put",
    url: `/bulletins/${bulletinId}/progress`,
    data: progress,
    expectedFields: ["bulletinId", "checkedItemIds"],
  });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["Acknowledgement"][], etag: string} | null>}
 */
export function getAcknowledgements(api, etag) {
  return api.getSnapshot("/acks", etag);
}

/**
 * Returns the first record for the user and target, which may come from another device.
 * @param {ApiClient} api
 * @param {components["schemas"]["AcknowledgementRequest"]} acknowledgement
 * @returns {Promise<components["schemas"]["Acknowledgement"]>}
 */
export function postAcknowledgement(api, acknowledgement) {
  return api.request({
    method: "post",
    url: "/acks",
    data: acknowledgement,
    expectedFields: ["id", "targetId", "syncedAt"],
  });
}
