// Sends and pulls highlights, notes and tabs. The server settles concurrent writes, so a device
// only has to adopt each answer.
import {
  deleteAnnotation,
  deleteTab,
  getAnnotations,
  getTabs,
  postAnnotation,
  postTab,
} from "@/api/annotations.api";
import {
  deleteItem,
  deleteOutdatedPositions,
  getItem,
  listItemVersions,
  saveItem,
} from "@/db/anchoredItem.repository";
import { mergeUserRecords } from "@/services/sync/pull.service";

const TAGS = ["Annotations"];

function describeAnchor({ revisionId, page, anchor }) {
  const ranges = anchor.ranges.flatMap((range) => [range.page, range.firstWord, range.lastWord]);
  return [revisionId, page, ...ranges].join();
}

/** A tab has no `kind` on the server. */
async function applyServerRecord(transaction, record) {
  if (record.isDeleted) return deleteItem(transaction, record.id);
  const localItem = await getItem(transaction, record.id);
  if (localItem && describeAnchor(localItem) !== describeAnchor(record)) {
    await deleteOutdatedPositions(transaction, record.id, record.revisionId);
  }
  return saveItem(transaction, { kind: "tab", ...record });
}

/** @returns {import("@/services/sync/outbox.service").OutboxKind} */
function createOutboxKind({ name, collection, post, remove }) {
  return {
    name,
    collection,
    tags: TAGS,
    send: ({ api }, { id, entityId, payload }) =>
      payload.isDeleted ? remove(api, entityId) : post(api, { ...payload, mutationId: id }),
    // Several unsent edits are one edit of the body that the first of them started from.
    coalesce: (previous, next) => ({ ...next, baseBody: previous.baseBody }),
    async applyResponse(transaction, { item, response, hasLaterItems }) {
      if (!hasLaterItems && !item.payload.isDeleted) await applyServerRecord(transaction, response);
    },
    // The next pull restores the server's version, if it has one.
    applyDiscard: (transaction, item) => deleteItem(transaction, item.entityId),
  };
}

export const annotationKind = createOutboxKind({
  name: "annotation",
  collection: "annotations",
  post: postAnnotation,
  remove: deleteAnnotation,
});

export const tabKind = createOutboxKind({
  name: "tab",
  collection: "tabs",
  post: postTab,
  remove: deleteTab,
});

function dispatchItemMutation(context, transaction, item, payload) {
  const change = payload.isDeleted ? "deleted" : "saved";
  return context.dispatchMutation(transaction, {
    kind: item.kind === "tab" ? tabKind : annotationKind,
    entityId: item.id,
    description: {
      key: `annotations.outbox.${change}.${item.kind}`,
      values: { label: item.label },
      excerpt: item.kind === "tab" ? undefined : item.body || item.anchorText,
    },
    payload,
  });
}

/** Stores `item` and queues it. `baseBody` is the body that the user saw before this change. */
export async function queueItem(context, transaction, item, baseBody = "") {
  const { id, kind, documentId, revisionId, page, anchorText, anchor } = item;
  const { body, label, color, order } = item;
  const fields = kind === "tab" ? { label, color, order } : { kind, body, baseBody };
  const payload = { id, documentId, revisionId, page, anchorText, anchor, ...fields };
  const savedItem = { ...item, updatedAt: context.clock.now().toISOString() };
  await saveItem(transaction, savedItem);
  await dispatchItemMutation(context, transaction, item, payload);
  return savedItem;
}

export async function queueDeletion(context, transaction, item) {
  await deleteItem(transaction, item.id);
  await dispatchItemMutation(context, transaction, item, { isDeleted: true });
}

/** @returns {import("@/services/sync/pull.service").Collection} */
function createCollection({ name, fetchSnapshot, isTab }) {
  return {
    name,
    tags: TAGS,
    fetchSnapshot,
    async applySnapshot(transaction, snapshot, context) {
      const localRecords = await listItemVersions(transaction, { isTab });
      // Every write causes a pull, which must not rewrite thousands of unchanged rows.
      const updatedAtById = new Map(localRecords.map(({ id, updatedAt }) => [id, updatedAt]));
      await mergeUserRecords(snapshot, {
        localRecords,
        async save(record) {
          if (updatedAtById.get(record.id) === record.updatedAt) return;
          await applyServerRecord(transaction, record);
        },
        async remove({ id }) {
          if (updatedAtById.has(id)) await deleteItem(transaction, id);
        },
        requeue: async ({ id }) => queueItem(context, transaction, await getItem(transaction, id)),
      });
    },
  };
}

export const annotationsCollection = createCollection({
  name: "annotations",
  fetchSnapshot: getAnnotations,
  isTab: false,
});

export const tabsCollection = createCollection({
  name: "tabs",
  fetchSnapshot: getTabs,
  isTab: true,
});
