// The user's safety reports, with their photos and replies.

/** @import { ApiClient } from "@/api/client" */
/** @import { components } from "@/api/schema" */

export function getAttachmentUrl(reportId, key) {
  return `/reports/${reportId}/attachments/${key}`;
}

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["Report"][], etag: string} | null>}
 */
export function getReports(api, etag) {
  return api.getSnapshot("/reports", etag);
}

/**
 * Saves a draft, and submits it if `submittedAt` is set.
 * @param {ApiClient} api
 * @param {components["schemas"]["ReportSaveRequest"]} report
 * @returns {Promise<components["schemas"]["SavedReport"]>}
 */
export function putReport(api, id, report) {
  const expectedFields = ["id", "savedVersion"];
  return api.request({ method: "put", url: `/reports/${id}`, data: report, expectedFields });
}

/** @param {ApiClient} api */
export function deleteReport(api, id, baseVersion) {
  const params = { baseVersion };
  return api.request({ method: "delete", url: `/reports/${id}`, params, expectedFields: [] });
}

/** @param {ApiClient} api */
export function postAttachment(api, reportId, { key, fileStore, path }) {
  return api.upload(fileStore, {
    url: `/reports/${reportId}/attachments`,
    path,
    mimeType: "image/jpeg",
    parameters: { key },
    expectedFields: ["key"],
  });
}

/** @param {ApiClient} api */
export function deleteAttachment(api, reportId, key) {
  const url = getAttachmentUrl(reportId, key);
  return api.request({ method: "delete", url, expectedFields: [] });
}

/**
 * @param {ApiClient} api
 * @param {components["schemas"]["ReportMessageRequest"]} message
 * @returns {Promise<components["schemas"]["ReportMessage"]>}
 */
export function postMessage(api, reportId, message) {
  const url = `/reports/${reportId}/messages`;
  return api.request({ method: "post", url, data: message, expectedFields: ["id", "receivedAt"] });
}
