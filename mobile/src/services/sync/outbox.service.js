// Adds writes to the outbox. Feature services call `context.dispatchMutation`, which is
// `enqueueMutation` for an account and `acceptMutationLocally` for the demo.

import { deleteItem, insertItem, listEntityItems } from "@/db/outbox.repository";
import { setProperty } from "@/db/property.repository";

/** @import { Transaction } from "@/db/database" */
/** @import { OutboxItem } from "@/db/outbox.repository" */

/**
 * One kind of write. A hook that takes a transaction commits together with the outbox row.
 * @typedef {object} OutboxKind
 * @property {string} name Stored in the outbox, so it never changes.
 * @property {string} collection With `entityId`, names the record. Items of one record are sent in
 *   order, whatever their kinds, and a pull leaves that record alone.
 * @property {string[]} tags The query tags to invalidate when an item is added or answered.
 * @property {(context: object, item: OutboxItem) => Promise<object>} send Must be safe to replay.
 * @property {(previous: object, next: object) => object | null} [coalesce] Returns one payload that
 *   replaces two, or null to send both. Without it, nothing coalesces.
 * @property {(transaction: Transaction, item: OutboxItem) => Promise<object>} [preparePayload]
 *   Returns the final payload, such as with its `baseVersion`. Runs once, before the first send.
 * @property {(transaction: Transaction, result: {item: OutboxItem, response: object, hasLaterItems: boolean}, context: object) => Promise<void>} [applyResponse]
 *   With `hasLaterItems`, the local record is newer than the response and must keep its content.
 * @property {(transaction: Transaction, result: {item: OutboxItem, error: object, hasLaterItems: boolean}, context: object) => Promise<string>} [applyConflict]
 *   Handles a 409 by `error.code` and `error.body`, and returns a CONFLICT_OUTCOME.
 * @property {(transaction: Transaction, result: {item: OutboxItem, error: object}, context: object) => Promise<void>} [applyRejection]
 * @property {(transaction: Transaction, item: OutboxItem, context: object) => Promise<void>} [applyDiscard]
 *   Reverts the local record when the user discards a refused item.
 * @property {(transaction: Transaction, mutation: Mutation, context: object) => Promise<void>} [acceptLocally]
 *   The demo's substitute for the server's acceptance.
 */

/** @typedef {{kind: OutboxKind, entityId: string, description: OutboxItem["description"], payload: object}} Mutation */

export const CONFLICT_OUTCOME = {
  /** The hook settled the conflict. The item is deleted. */
  RESOLVED: "resolved",
  /** The item blocks its record until the user chooses and `deleteMutations` removes it. */
  NEEDS_CHOICE: "needs_choice",
  /** The item fails like any other refusal. */
  FAILED: "failed",
};

export function getEtagKey(collectionName) {
  return `etag.${collectionName}`;
}

export function notifyAfterCommit(context, transaction, kind) {
  transaction.afterCommit(() => context.notifyChanged([...kind.tags, "Outbox"]));
}

/**
 * Deletes an item and its collection's ETag. Pulls skipped the record while the item existed, so
 * the stored ETag no longer vouches for the local rows.
 */
export async function completeItem(transaction, item) {
  await deleteItem(transaction, item.id);
  await setProperty(transaction, getEtagKey(item.collection), null);
}

/** Returns the payload that replaces `item` and `nextPayload`, or null if both must be sent. */
export function coalescePayloads(kind, item, nextPayload) {
  // The server may hold a frozen payload, unless it refused it.
  const isReplaceable = item.kind === kind.name && (!item.isFrozen || item.state === "failed");
  return (isReplaceable && kind.coalesce?.(item.payload, nextPayload)) || null;
}

/**
 * Adds `mutation` in the transaction of its local write, and requests a flush after the commit.
 * @param {Transaction} transaction
 * @param {Mutation} mutation
 */
export async function enqueueMutation(context, transaction, mutation) {
  const { kind, entityId, description, payload } = mutation;
  const entity = { collection: kind.collection, entityId };
  const lastItem = (await listEntityItems(transaction, entity)).at(-1);
  const coalescedPayload = lastItem && coalescePayloads(kind, lastItem, payload);
  if (coalescedPayload) await deleteItem(transaction, lastItem.id);
  await insertItem(transaction, {
    ...entity,
    id: context.createId(),
    kind: kind.name,
    description,
    payload: coalescedPayload ?? payload,
    createdAt: context.clock.now().toISOString(),
  });
  notifyAfterCommit(context, transaction, kind);
  transaction.afterCommit(context.requestFlush);
}

/** Treats `mutation` as accepted, with no outbox row and no request. */
export async function acceptMutationLocally(context, transaction, mutation) {
  await mutation.kind.acceptLocally?.(transaction, mutation, context);
  notifyAfterCommit(context, transaction, mutation.kind);
}

/** Deletes the record's items for which `isDeleted(item)` holds, such as after a conflict choice. */
export async function deleteMutations(context, transaction, { kind, entityId, isDeleted }) {
  const items = await listEntityItems(transaction, { collection: kind.collection, entityId });
  for (const item of isDeleted ? items.filter(isDeleted) : items) {
    await completeItem(transaction, item);
  }
  notifyAfterCommit(context, transaction, kind);
  transaction.afterCommit(context.requestFlush);
}
