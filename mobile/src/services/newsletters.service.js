// Newsletters, and the read state that the user's devices share.

import { getNewsletterReads, getNewsletters, putNewsletterRead } from "@/api/newsletters.api";
import {
  deleteNewsletterRead,
  getStoredNewsletter,
  listStoredNewsletters,
  replaceNewsletters,
  saveNewsletterRead,
} from "@/db/newsletter.repository";
import { mergeUserRecords } from "@/services/sync/pull.service";

const TAGS = ["Newsletters"];

/** @type {import("@/services/sync/outbox.service").OutboxKind} */
export const newsletterReadKind = {
  name: "newsletterRead",
  collection: "newsletter-reads",
  tags: TAGS,
  send: ({ api }, item) => putNewsletterRead(api, item.entityId, item.payload),
  applyDiscard: (transaction, item) => deleteNewsletterRead(transaction, item.entityId),
};

function queueRead(context, transaction, { id, title, readAt }) {
  return context.dispatchMutation(transaction, {
    kind: newsletterReadKind,
    entityId: id,
    description: { key: "newsletters.outboxItem", values: { title } },
    payload: { readAt },
  });
}

/** @type {import("@/services/sync/pull.service").Collection} */
export const newslettersCollection = {
  name: "newsletters",
  tags: TAGS,
  fetchSnapshot: getNewsletters,
  applySnapshot: (transaction, { items }) => replaceNewsletters(transaction, items),
};

/** @type {import("@/services/sync/pull.service").Collection} */
export const newsletterReadsCollection = {
  name: "newsletter-reads",
  tags: TAGS,
  fetchSnapshot: getNewsletterReads,
  async applySnapshot(transaction, snapshot, context) {
    const newsletters = await listStoredNewsletters(transaction);
    await mergeUserRecords(snapshot, {
      localRecords: newsletters
        .filter((newsletter) => newsletter.readAt)
        .map((newsletter) => ({ ...newsletter, newsletterId: newsletter.id })),
      getId: (record) => record.newsletterId,
      save: (item) => saveNewsletterRead(transaction, item),
      requeue: (newsletter) => queueRead(context, transaction, newsletter),
    });
  },
};

export function listNewsletters({ database }) {
  return listStoredNewsletters(database);
}

export function markNewsletterRead(context, newsletterId) {
  return context.database.transaction(async (transaction) => {
    const newsletter = await getStoredNewsletter(transaction, newsletterId);
    if (!newsletter || newsletter.readAt) return;
    const readAt = context.clock.now().toISOString();
    await saveNewsletterRead(transaction, { newsletterId, readAt });
    await queueRead(context, transaction, { ...newsletter, readAt });
  });
}
