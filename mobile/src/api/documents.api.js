// Documents, and the manifest, text and page images of a revision.

/** @import { ApiClient } from "@/api/client" */
/** @import { components } from "@/api/schema" */

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["Document"][], etag: string} | null>}
 */
export function getDocuments(api, etag) {
  return api.getSnapshot("/documents", etag);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<{formatVersion: number, outline: object[], pages: object[], textRanges: object[]}>}
 */
export function getManifest(api, revisionId) {
  return api.request({ url: `/revisions/${revisionId}/file`, expectedFields: ["formatVersion"] });
}

export function getTextRangeUrl(revisionId, firstPage) {
  return `/revisions/${revisionId}/text-index?firstPage=${firstPage}`;
}

export function getPageImageUrl(revisionId, sha256) {
  return `/revisions/${revisionId}/pages/${sha256}`;
}
