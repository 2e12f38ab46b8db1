// The user's highlights, notes and binder tabs.

/** @import { ApiClient } from "@/api/client" */
/** @import { components } from "@/api/schema" */

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["Annotation"][], etag: string} | null>}
 */
export function getAnnotations(api, etag) {
  return api.getSnapshot("/annotations", etag);
}

/**
 * Returns the stored annotation, which may be a tombstone or hold a merged body.
 * @param {ApiClient} api
 * @param {components["schemas"]["AnnotationUpdateRequest"]} annotation
 * @returns {Promise<components["schemas"]["Annotation"]>}
 */
export function postAnnotation(api, annotation) {
  const expectedFields = ["id", "isDeleted"];
  return api.request({ method: "post", url: "/annotations", data: annotation, expectedFields });
}

/** @param {ApiClient} api */
export function deleteAnnotation(api, id) {
  return api.request({ method: "delete", url: `/annotations/${id}`, expectedFields: [] });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["Tab"][], etag: string} | null>}
 */
export function getTabs(api, etag) {
  return api.getSnapshot("/tabs", etag);
}

/**
 * @param {ApiClient} api
 * @param {components["schemas"]["TabUpdateRequest"]} tab
 * @returns {Promise<components["schemas"]["Tab"]>}
 */
export function postTab(api, tab) {
  const expectedFields = ["id", "isDeleted"];
  return api.request({ method: "post", url: "/tabs", data: tab, expectedFields });
}

/** @param {ApiClient} api */
export function deleteTab(api, id) {
  return api.request({ method: "delete", url: `/tabs/${id}`, expectedFields: [] });
}
