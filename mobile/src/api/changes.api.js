// What changed in each revision since the one before it.

/** @import { ApiClient } from "@/api/client" */
/** @import { components } from "@/api/schema" */

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["ChangeList"][], etag: string} | null>}
 */
export function getChangeLists(api, etag) {
  return api.getSnapshot("/change-lists", etag);
}

export function getChangeListUrl(revisionId) {
  return `/revisions/${revisionId}/changes`;
}
