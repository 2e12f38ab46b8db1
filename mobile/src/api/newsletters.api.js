// Newsletters, and which of them the user has read.

/** @import { ApiClient } from "@/api/client" */
/** @import { components } from "@/api/schema" */

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["Newsletter"][], etag: string} | null>}
 */
export function getNewsletters(api, etag) {
  return api.getSnapshot("/newsletters", etag);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<{items: components["schemas"]["NewsletterRead"][], etag: string} | null>}
 */
export function getNewsletterReads(api, etag) {
  return api.getSnapshot("/newsletter-reads", etag);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components["schemas"]["NewsletterRead"]>}
 */
export function putNewsletterRead(api, newsletterId, { readAt }) {
  return api.request({
    method: "put",
    url: `/newsletters/${newsletterId}/read`,
    data: { readAt },
    expectedFields: ["newsletterId", "readAt"],
  });
}
