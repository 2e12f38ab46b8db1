// Pulls one snapshot a collection and applies it, with its ETag, in one transaction.

import { insertNotifications } from "@/db/notification.repository";
import { listPendingEntityIds } from "@/db/outbox.repository";
import { getProperty, setProperty } from "@/db/property.repository";
import { getEtagKey } from "@/services/sync/outbox.service";

/**
 * @typedef {object} Snapshot
 * @property {object[]} items
 * @property {Set<string>} pendingIds Records with unsent writes, which the pull must not change.
 * @property {boolean} isFirstPull True for the backlog that an account finds on this device.
 */

/**
 * @typedef {object} Collection
 * @property {string} name As in the server's change messages and in `OutboxKind.collection`.
 * @property {string[]} tags The query tags to invalidate when the snapshot changed.
 * @property {(api: object, etag: string | null) => Promise<{items: object[], etag: string} | null>} fetchSnapshot
 * @property {(transaction: import("@/db/database").Transaction, snapshot: Snapshot, context: object) => Promise<void>} applySnapshot
 * @property {(items: object[], now: Date) => import("@/services/notifications.service").Notification[]} [listNotifications]
 *   Describes every item. Those that this device has not seen before are raised.
 */

/** @param {Collection} collection */
export async function pullCollection(context, collection) {
  const etagKey = getEtagKey(collection.name);
  const pulledKey = `isPulled.${collection.name}`;
  const etag = await getProperty(context.database, etagKey);
  const response = await collection.fetchSnapshot(context.api, etag);
  if (!response) return;

  await context.database.transaction(async (transaction) => {
    // Read inside the transaction, so that an edit made during the request counts as pending.
    const pendingIds = await listPendingEntityIds(transaction, collection.name);
    const isFirstPull = !(await getProperty(transaction, pulledKey));
    const snapshot = { items: response.items, pendingIds, isFirstPull };
    await collection.applySnapshot(transaction, snapshot, context);
    if (collection.listNotifications) {
      const notifications = collection.listNotifications(response.items, context.clock.now());
      await insertNotifications(transaction, notifications, { isBacklog: isFirstPull });
    }
    await setProperty(transaction, etagKey, response.etag);
    await setProperty(transaction, pulledKey, true);
  });
  context.notifyChanged(collection.tags);
}

/**
 * Applies a snapshot of records that the user wrote. Only a tombstone (`isDeleted`) removes one.
 * A local record that the server lacks, as after a restore from backup, is queued again.
 * @param {Snapshot} snapshot
 * @param {object} handlers
 * @param {object[]} handlers.localRecords
 * @param {(item: object) => Promise<void>} handlers.save
 * @param {(record: object) => Promise<void>} handlers.requeue
 * @param {(item: object) => Promise<void>} [handlers.remove]
 * @param {(record: object) => string} [handlers.getId] The record's `entityId` in the outbox.
 */
export async function mergeUserRecords({ items, pendingIds }, handlers) {
  const { localRecords, save, remove, requeue, getId = (record) => record.id } = handlers;
  const isSettled = (record) => !pendingIds.has(getId(record));
  for (const item of items.filter(isSettled)) {
    await (item.isDeleted ? remove(item) : save(item));
  }
  const serverIds = new Set(items.map(getId));
  for (const record of localRecords.filter(isSettled)) {
    if (!serverIds.has(getId(record))) await requeue(record);
  }
}
