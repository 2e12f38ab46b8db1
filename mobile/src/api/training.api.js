// Courses, their media, and the user's progress in them.

/** @import { ApiClient } from "@/api/client" */
/** @import { components } from "@/api/schema" */

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["Course"][], etag: string} | null>}
 */
export function getCourses(api, etag) {
  return api.getSnapshot("/courses", etag);
}

export function getMediaPartUrl(courseId, sha256, partIndex) {
  return `/courses/${courseId}/media/${sha256}?part=${partIndex}`;
}

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["CourseProgress"][], etag: string} | null>}
 */
export function getProgress(api, etag) {
  return api.getSnapshot("/progress", etag);
}

/**
 * Adds lessons and attempts to the record, and returns all of it.
 * @param {ApiClient} api
 * @param {components["schemas"]["CourseProgressUpdateRequest"]} progress
 * @returns {Promise<components["schemas"]["CourseProgress"]>}
 */
export function postProgress(api, progress) {
  return api.request({
    method: "post",
    url: "/progress",
    data: progress,
    expectedFields: ["courseId", "completedLessonIds", "attempts"],
  });
}
