// Acknowledgements of revisions and bulletins: one a target, with the device's time.

import { getAcknowledgements, postAcknowledgement } from "@/api/compliance.api";
import {
  deleteAcknowledgement,
  getAcknowledgementsByTarget,
  listAcknowledgements,
  saveAcknowledgement,
} from "@/db/acknowledgement.repository";
import { getBulletinWithProgress } from "@/db/bulletin.repository";
import { getRevision } from "@/db/document.repository";
import { ServiceError } from "@/services/serviceError";
import { mergeUserRecords } from "@/services/sync/pull.service";

const TAGS = ["Library", "Bulletins"];

/** @type {import("@/services/sync/outbox.service").OutboxKind} */
export const acknowledgementKind = {
  name: "ack",
  collection: "acks",
  tags: TAGS,
  send: ({ api }, item) => postAcknowledgement(api, item.payload),
  // A second one exists only when the user acknowledges again after a refusal.
  coalesce: (_previous, next) => next,
  applyResponse: (transaction, { response }) => saveAcknowledgement(transaction, response),
  applyDiscard: (transaction, item) => deleteAcknowledgement(transaction, item.entityId),
  acceptLocally: (transaction, { payload }) =>
    saveAcknowledgement(transaction, { ...payload, syncedAt: payload.ackedAt }),
};

function getTarget(database, { targetType, targetId }) {
  return targetType === "revision"
    ? getRevision(database, targetId)
    : getBulletinWithProgress(database, targetId);
}

function describeTarget(targetType, target) {
  if (!target) return { key: "sync.items.acknowledgement" };
  return targetType === "revision"
    ? { key: "sync.items.revisionAck", values: { title: target.title, version: target.version } }
    : { key: "sync.items.bulletinAck", values: { title: target.title } };
}

async function queueAcknowledgement(context, transaction, acknowledgement) {
  const { id, targetType, targetId, ackedAt, checkedItemIds } = acknowledgement;
  const payload = { id, targetType, targetId, ackedAt, checkedItemIds };
  await saveAcknowledgement(transaction, payload);
  await context.dispatchMutation(transaction, {
    kind: acknowledgementKind,
    entityId: targetId,
    description: describeTarget(targetType, await getTarget(transaction, payload)),
    payload,
  });
}

/** @type {import("@/services/sync/pull.service").Collection} */
export const acknowledgementsCollection = {
  name: "acks",
  tags: TAGS,
  fetchSnapshot: getAcknowledgements,
  async applySnapshot(transaction, snapshot, context) {
    await mergeUserRecords(snapshot, {
      localRecords: await listAcknowledgements(transaction),
      getId: (record) => record.targetId,
      save: (item) => saveAcknowledgement(transaction, item),
      requeue: (record) => queueAcknowledgement(context, transaction, record),
    });
  },
};

function checkAcknowledgeable(target, { targetType, targetId }) {
  const name = `${targetType} ${targetId}`;
  if (!target) throw new ServiceError("not_found", `${name} is not on this device`);
  if (!target.requiresAck) {
    throw new ServiceError("acknowledgement_not_required", `${name} has requiresAck false`);
  }
  if (targetType === "revision" && !target.openedAt) {
    throw new ServiceError("revision_not_opened", `${name} has not been opened`);
  }
  const isUnticked = (item) => item.required && !target.checkedItemIds.includes(item.id);
  if (targetType === "bulletin" && target.checklist.some(isUnticked)) {
    throw new ServiceError("checklist_incomplete", `${name} has a required item unticked`);
  }
}

/**
 * Records the acknowledgement and queues it. A repeat changes nothing, unless the first was refused.
 * @param {{targetType: "revision" | "bulletin", targetId: string}} reference
 */
export function acknowledgeTarget(context, { targetType, targetId }) {
  return context.database.transaction(async (transaction) => {
    const existing = (await getAcknowledgementsByTarget(transaction)).get(targetId);
    if (existing && existing.syncState !== "failed") return;
    const target = await getTarget(transaction, { targetType, targetId });
    checkAcknowledgeable(target, { targetType, targetId });
    await queueAcknowledgement(context, transaction, {
      id: context.createId(),
      targetType,
      targetId,
      ackedAt: context.clock.now().toISOString(),
      checkedItemIds: target.checkedItemIds ?? [],
    });
  });
}
