// Reports as screens show them, their read state, and replies.

import { listItems } from "@/db/outbox.repository";
import {
  getStoredReport,
  listStoredReports,
  storeReport,
  updateStoredReport,
} from "@/db/report.repository";
import { t } from "@/i18n";
import {
  photoKind,
  queueReply,
  replyKind,
  REPORT_SCOPE,
  reportKind,
} from "@/services/reports/reportMutations";
import { getPhotoPath } from "@/services/reports/reportRecords";
import { ServiceError } from "@/services/serviceError";
import { deleteMutations } from "@/services/sync/outbox.service";
import { CONTENT_FIELDS, removeUnstorableCodePoints } from "@/utils/reports/content";
import { acceptsReplies, listReportUpdates } from "@/utils/reports/updates";
import { validateReply } from "@/utils/reports/validation";

async function describePhoto({ durable }, { key }, failedItem) {
  const path = getPhotoPath(key);
  return {
    key,
    uri: (await durable.getSize(path)) === null ? null : durable.getUri(path),
    hasUploadFailed: failedItem?.kind === photoKind.name && failedItem.payload.key === key,
  };
}

/** The message of an invalid submission does not say what to correct. Those of its fields do. */
function describeRefusal({ message, fields = {} }) {
  const fieldMessages = CONTENT_FIELDS.filter((field) => fields[field]).map(
    (field) => `${t(`reports.fields.${field}`)}: ${fields[field].join(" ")}`,
  );
  return fieldMessages.join("\n") || message;
}

/**
 * Adds to a stored report: `unseenUpdate`, the most important one or null; `refusal`, the server's
 * reason for refusing its last save or null; and for each photo `uri` and `hasUploadFailed`.
 */
async function describeReport({ files }, report, outboxItems) {
  const failedItem = outboxItems.find(
    (item) => item.entityId === report.id && item.lastError && item.state !== "conflict",
  );
  const isRefused = failedItem?.kind === reportKind.name && failedItem.state === "failed";
  const unseenUpdates = listReportUpdates(report).filter(
    ({ id }) => !report.seenUpdateIds.includes(id),
  );
  return {
    ...report,
    unseenUpdate: unseenUpdates.at(-1) ?? null,
    refusal: isRefused ? describeRefusal(failedItem.lastError) : null,
    photos: await Promise.all(
      report.photos.map((photo) => describePhoto(files, photo, failedItem)),
    ),
  };
}

export async function listReports(context) {
  const reports = (await listStoredReports(context.database)).filter(({ isDeleted }) => !isDeleted);
  const outboxItems = await listItems(context.database);
  return Promise.all(reports.map((report) => describeReport(context, report, outboxItems)));
}

export async function getReport(context, reportId) {
  const report = await getStoredReport(context.database, reportId);
  if (!report || report.isDeleted) return null;
  return describeReport(context, report, await listItems(context.database));
}

async function updateLocalState({ database, notifyChanged }, reportId, getChanges) {
  await database.transaction((transaction) =>
    updateStoredReport(transaction, reportId, getChanges),
  );
  notifyChanged(REPORT_SCOPE.tags);
}

export function markUpdatesSeen(context, reportId) {
  return updateLocalState(context, reportId, (report) => ({
    seenUpdateIds: listReportUpdates(report).map(({ id }) => id),
  }));
}

export async function getReplyDraft({ database }, { reportId }) {
  return (await getStoredReport(database, reportId))?.replyDraft ?? "";
}

/** An unsent reply stays on this device. */
export function saveReplyDraft(context, { reportId, body }) {
  const replyDraft = removeUnstorableCodePoints(body);
  return updateLocalState(context, reportId, () => ({ replyDraft }));
}

export function sendReply(context, { reportId, body: typedBody }) {
  return context.database.transaction(async (transaction) => {
    const report = await getStoredReport(transaction, reportId);
    if (!report || !acceptsReplies(report)) {
      throw new ServiceError("report_closed", `report ${reportId} accepts no replies`);
    }
    const body = removeUnstorableCodePoints(typedBody).trim();
    const errorCode = validateReply(body);
    if (errorCode) throw new ServiceError(errorCode, `body is invalid: ${errorCode}`);

    const sentAt = context.clock.now().toISOString();
    const reply = { id: context.createId(), author: "reporter", body, sentAt, state: "queued" };
    const messages = [...report.messages, reply];
    await storeReport(transaction, { ...report, messages, replyDraft: "" });
    await queueReply(context, transaction, reportId, reply);
  });
}

/** Deletes the refused reply `messageId`, or without one the report's reply draft. */
export function discardReply(context, { reportId, messageId }) {
  if (!messageId) return saveReplyDraft(context, { reportId, body: "" });
  return context.database.transaction(async (transaction) => {
    await updateStoredReport(transaction, reportId, ({ messages }) => ({
      messages: messages.filter(({ id }) => id !== messageId),
    }));
    await deleteMutations(context, transaction, {
      kind: replyKind,
      entityId: reportId,
      isDeleted: ({ payload }) => payload.id === messageId,
    });
  });
}

/** Counts the replies that neither the server nor the outbox holds: drafts, and refused ones. */
export async function countUnqueuedReplies({ database }) {
  const reports = await listStoredReports(database);
  const queuedIds = new Set((await listItems(database)).map(({ payload }) => payload.id));
  const refusedReplies = reports
    .flatMap(({ messages }) => messages)
    .filter(({ id, state }) => state === "refused" && !queuedIds.has(id));
  return refusedReplies.length + reports.filter(({ replyDraft }) => replyDraft.trim()).length;
}
