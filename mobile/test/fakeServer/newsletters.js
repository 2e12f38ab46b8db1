// The fake server's newsletters, and which of them each user has read.
import { randomUUID } from "node:crypto";

import { respondWithError, respondWithJson, respondWithSnapshot } from "./responses";

const addIds = (items, defaults) =>
  items.map((item) => ({ id: randomUUID(), ...defaults, ...item }));

export function installNewsletters(server) {
  const newsletterById = new Map();
  const withdrawnIds = new Set();
  const readByKey = new Map();

  const listNewsletters = () =>
    [...newsletterById.values()].filter(({ id }) => !withdrawnIds.has(id)).reverse();
  const listNewsletterReads = (user = server.user) =>
    [...newsletterById.keys()].flatMap((id) => readByKey.get(`${user.id}/${id}`) ?? []);

  /** Returns the newsletter. With the `id` of a published one, it is a correction. */
  function publishNewsletter({ articles, metrics = [], series = [], ...fields } = {}) {
    const defaultArticle = { heading: "From the Director", body: "<p>Thank you.</p>" };
    const newsletter = {
      id: randomUUID(),
      title: "Safety Matters",
      subtitle: "January 2027",
      publishedAt: new Date(Date.UTC(2026, 0, 1, 0, newsletterById.size)).toISOString(),
      articles: addIds(articles ?? [defaultArticle]),
      metrics: addIds(metrics, { unit: "" }),
      series: addIds(series, { chartTitle: "Reports" }),
      featuredBulletinIds: [],
      ...fields,
    };
    newsletterById.set(newsletter.id, newsletter);
    return newsletter;
  }

  function handlePutRead({ params: { newsletterId }, body, user }) {
    if (!newsletterById.has(newsletterId)) return respondWithError(404, "not_found");
    const key = `${user.id}/${newsletterId}`;
    const [readAt] = [readByKey.get(key)?.readAt, body.readAt].filter(Boolean).sort();
    readByKey.set(key, { newsletterId, readAt });
    return respondWithJson(readByKey.get(key));
  }

  server.addRoute("GET /newsletters", (request) => respondWithSnapshot(request, listNewsletters()));
  server.addRoute("GET /newsletter-reads", (request) =>
    respondWithSnapshot(request, listNewsletterReads(request.user)),
  );
  server.addRoute("PUT /newsletters/:newsletterId/read", handlePutRead);

  return {
    listNewsletters,
    listNewsletterReads,
    publishNewsletter,
    withdrawNewsletter: (newsletter) => withdrawnIds.add(newsletter.id),
    deleteNewsletterReads: () => readByKey.clear(),
  };
}
