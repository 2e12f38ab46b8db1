// Bulletins, and the read state and checklist ticks that the user's devices share.

import { getBulletinProgress, getBulletins, putBulletinProgress } from "@/api/compliance.api";
import { getAcknowledgementsByTarget } from "@/db/acknowledgement.repository";
import {
  deleteBulletinProgress,
  getBulletinWithProgress,
  listBulletinsWithProgress,
  replaceBulletins,
  saveBulletinProgress,
} from "@/db/bulletin.repository";
import { listBulletinNotifications } from "@/services/notifications.service";
import { ServiceError } from "@/services/serviceError";
import { mergeUserRecords } from "@/services/sync/pull.service";

const TAGS = ["Bulletins"];

/** Returns `itemIds` with `addedIds` and without `removedIds`. */
function updateItemIds(itemIds = [], addedIds = [], removedIds = []) {
  return [...new Set([...itemIds, ...addedIds])].filter((id) => !removedIds.includes(id));
}

function mergeChanges(previous, next) {
  const { checkedItemIds, uncheckedItemIds } = next;
  return {
    readAt: next.readAt,
    checkedItemIds: updateItemIds(previous.checkedItemIds, checkedItemIds, uncheckedItemIds),
    uncheckedItemIds: updateItemIds(previous.uncheckedItemIds, uncheckedItemIds, checkedItemIds),
  };
}

/** @type {import("@/services/sync/outbox.service").OutboxKind} */
export const bulletinProgressKind = {
  name: "bulletinProgress",
  collection: "bulletin-progress",
  tags: TAGS,
  send: ({ api }, { id, entityId, payload }) =>
    putBulletinProgress(api, entityId, { ...payload, mutationId: id }),
  coalesce: mergeChanges,
  async applyResponse(transaction, { response, hasLaterItems }) {
    if (!hasLaterItems) await saveBulletinProgress(transaction, response);
  },
  applyDiscard: (transaction, item) => deleteBulletinProgress(transaction, item.entityId),
};

/** Sends only `changes`, so that one device does not undo the ticks of another. */
async function queueProgress(context, transaction, bulletin, changes) {
  await saveBulletinProgress(transaction, {
    ...mergeChanges(bulletin, changes),
    bulletinId: bulletin.id,
  });
  await context.dispatchMutation(transaction, {
    kind: bulletinProgressKind,
    entityId: bulletin.id,
    description: { key: "sync.items.bulletinProgress", values: { title: bulletin.title } },
    payload: changes,
  });
}

/** @type {import("@/services/sync/pull.service").Collection} */
export const bulletinsCollection = {
  name: "bulletins",
  tags: TAGS,
  fetchSnapshot: getBulletins,
  listNotifications: listBulletinNotifications,
  applySnapshot: (transaction, { items }) => replaceBulletins(transaction, items),
};

/** @type {import("@/services/sync/pull.service").Collection} */
export const bulletinProgressCollection = {
  name: "bulletin-progress",
  tags: TAGS,
  fetchSnapshot: getBulletinProgress,
  async applySnapshot(transaction, snapshot, context) {
    const bulletins = await listBulletinsWithProgress(transaction);
    await mergeUserRecords(snapshot, {
      localRecords: bulletins
        .filter((bulletin) => bulletin.readAt)
        .map((bulletin) => ({ ...bulletin, bulletinId: bulletin.id })),
      getId: (record) => record.bulletinId,
      save: (item) => saveBulletinProgress(transaction, item),
      requeue(bulletin) {
        const { checkedItemIds, readAt } = bulletin;
        return queueProgress(context, transaction, bulletin, { checkedItemIds, readAt });
      },
    });
  },
};

export async function listBulletins({ database }) {
  const bulletins = await listBulletinsWithProgress(database);
  const acknowledgementByTargetId = await getAcknowledgementsByTarget(database);
  return bulletins.map((bulletin) => {
    const acknowledgement = acknowledgementByTargetId.get(bulletin.id) ?? null;
    const needsAcknowledgement = bulletin.requiresAck && !acknowledgement;
    return { ...bulletin, acknowledgement, needsAcknowledgement };
  });
}

export function markBulletinRead(context, bulletinId) {
  return context.database.transaction(async (transaction) => {
    const bulletin = await getBulletinWithProgress(transaction, bulletinId);
    if (!bulletin || bulletin.readAt) return;
    const readAt = context.clock.now().toISOString();
    await queueProgress(context, transaction, bulletin, { readAt });
  });
}

export function setChecklistItem(context, { bulletinId, itemId, isChecked }) {
  return context.database.transaction(async (transaction) => {
    const bulletin = await getBulletinWithProgress(transaction, bulletinId);
    if (!bulletin?.checklist.some((item) => item.id === itemId)) {
      throw new ServiceError("not_found", `bulletin ${bulletinId} has no item ${itemId}`);
    }
    await queueProgress(context, transaction, bulletin, {
      [isChecked ? "checkedItemIds" : "uncheckedItemIds"]: [itemId],
      readAt: bulletin.readAt ?? context.clock.now().toISOString(),
    });
  });
}
