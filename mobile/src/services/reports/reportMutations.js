// The outbox kinds of a report. They share the report's id, so they are sent in the order in which
// they were made: the draft, its photos, the submission, then replies.

import {
  deleteAttachment,
  deleteReport,
  postAttachment,
  postMessage,
  putReport,
} from "@/api/reports.api";
import {
  deleteStoredReport,
  getStoredReport,
  storeReport,
  updateStoredReport,
} from "@/db/report.repository";
import { getPhotoPath, mergeServerReport } from "@/services/reports/reportRecords";
import { CONFLICT_OUTCOME } from "@/services/sync/outbox.service";

/** @import { OutboxKind } from "@/services/sync/outbox.service" */

export const REPORT_SCOPE = { collection: "reports", tags: ["Reports"] };

async function addBaseVersion(transaction, { entityId, payload }) {
  const { version } = await getStoredReport(transaction, entityId);
  return { ...payload, baseVersion: version };
}

async function recordConflict(transaction, { item, error }) {
  const report = await getStoredReport(transaction, item.entityId);
  // The deletion that follows meets the same conflict, and settles it.
  if (report.isDeleted) return CONFLICT_OUTCOME.RESOLVED;
  const conflict = { code: error.code, report: error.body.report };
  await storeReport(transaction, { ...report, conflict });
  return CONFLICT_OUTCOME.NEEDS_CHOICE;
}

/** @type {OutboxKind} */
export const reportKind = {
  ...REPORT_SCOPE,
  name: "report",
  coalesce: (_previous, next) => next,
  preparePayload: addBaseVersion,
  send: ({ api }, { id, entityId, payload }) =>
    putReport(api, entityId, { ...payload, mutationId: id }),
  // A replay returns the current report, which the desktop may have changed since. The next save
  // must conflict with that change, so its base is `savedVersion` and not `version`.
  applyResponse: (transaction, { item, response }) =>
    updateStoredReport(transaction, item.entityId, (report) =>
      item.payload.submittedAt
        ? mergeServerReport({ ...report, version: response.savedVersion }, response)
        : { version: response.savedVersion },
    ),
  applyConflict: recordConflict,
  applyRejection: (transaction, { item }) =>
    updateStoredReport(transaction, item.entityId, ({ status }) => ({
      status: item.payload.submittedAt ? "draft" : status,
    })),
  async acceptLocally(transaction, { entityId, payload: { submittedAt } }) {
    if (!submittedAt) return;
    const reference = `${entityId.slice(0, 4)}-${entityId.slice(4, 6)}`.toUpperCase();
    await updateStoredReport(transaction, entityId, ({ timeline }) => ({
      status: "submitted",
      timeline: { ...timeline, reference, receivedAt: submittedAt },
    }));
  },
};

/** @type {OutboxKind} */
export const reportDeletionKind = {
  ...REPORT_SCOPE,
  name: "reportDeletion",
  preparePayload: addBaseVersion,
  send: ({ api }, { entityId, payload }) => deleteReport(api, entityId, payload.baseVersion),
  applyResponse: (transaction, { item }) => deleteStoredReport(transaction, item.entityId),
  // The draft holds text that the user had not seen when they deleted it, so it comes back.
  async applyConflict(transaction, { item, error }) {
    await updateStoredReport(transaction, item.entityId, (report) =>
      mergeServerReport({ ...report, photos: [] }, error.body.report),
    );
    return CONFLICT_OUTCOME.RESOLVED;
  },
  applyDiscard: (transaction, item) => deleteStoredReport(transaction, item.entityId),
  acceptLocally: (transaction, { entityId }) => deleteStoredReport(transaction, entityId),
};

function markPhotoUploaded(transaction, { entityId, payload }) {
  return updateStoredReport(transaction, entityId, ({ photos }) => ({
    photos: photos.map((photo) =>
      photo.key === payload.key ? { ...photo, isUploaded: true } : photo,
    ),
  }));
}

export function deleteStoredPhoto(transaction, reportId, key) {
  return updateStoredReport(transaction, reportId, ({ photos }) => ({
    photos: photos.filter((photo) => photo.key !== key),
  }));
}

/** @type {OutboxKind} */
export const photoKind = {
  ...REPORT_SCOPE,
  name: "reportPhoto",
  send: ({ api, files }, { entityId, payload: { key } }) =>
    postAttachment(api, entityId, { key, fileStore: files.durable, path: getPhotoPath(key) }),
  applyResponse: (transaction, { item }) => markPhotoUploaded(transaction, item),
  applyConflict: recordConflict,
  applyDiscard: (transaction, item) =>
    deleteStoredPhoto(transaction, item.entityId, item.payload.key),
  acceptLocally: markPhotoUploaded,
};

/** @type {OutboxKind} */
export const photoRemovalKind = {
  ...REPORT_SCOPE,
  name: "reportPhotoRemoval",
  send: ({ api }, { entityId, payload }) => deleteAttachment(api, entityId, payload.key),
  // The report was submitted meanwhile. The next pull shows the photos that it was submitted with.
  applyConflict: async () => CONFLICT_OUTCOME.RESOLVED,
};

function setReplyState(transaction, { entityId, payload }, state) {
  return updateStoredReport(transaction, entityId, ({ messages }) => ({
    messages: messages.map((message) =>
      message.id === payload.id ? { ...message, state } : message,
    ),
  }));
}

/** @type {OutboxKind} */
export const replyKind = {
  ...REPORT_SCOPE,
  name: "reportReply",
  send: ({ api }, { entityId, payload }) => postMessage(api, entityId, payload),
  applyResponse: (transaction, { item }) => setReplyState(transaction, item, "sent"),
  async applyConflict(transaction, { item, error }) {
    if (error.code !== "report_closed") return CONFLICT_OUTCOME.FAILED;
    await setReplyState(transaction, item, "refused");
    await updateStoredReport(transaction, item.entityId, (report) =>
      mergeServerReport(report, error.body.report),
    );
    return CONFLICT_OUTCOME.RESOLVED;
  },
  applyRejection: (transaction, { item }) => setReplyState(transaction, item, "refused"),
  acceptLocally: (transaction, mutation) => setReplyState(transaction, mutation, "sent"),
};

export const REPORT_KINDS = [
  reportKind,
  reportDeletionKind,
  photoKind,
  photoRemovalKind,
  replyKind,
];

export function queueMutation(context, transaction, { kind, reportId, payload = {} }) {
  const key = `reports.outbox.${payload.submittedAt ? "submission" : kind.name}`;
  const mutation = { kind, entityId: reportId, description: { key }, payload };
  return context.dispatchMutation(transaction, mutation);
}

/** Queues the content of `report`, as a submission if its status is "queued". */
export function queueContent(context, transaction, { id, status, content, timeline }) {
  const payload = { ...content, submittedAt: status === "queued" ? timeline.submittedAt : null };
  return queueMutation(context, transaction, { kind: reportKind, reportId: id, payload });
}

export function queuePhoto(context, transaction, reportId, key) {
  return queueMutation(context, transaction, { kind: photoKind, reportId, payload: { key } });
}

export function queueReply(context, transaction, reportId, { id, body, sentAt }) {
  const payload = { id, body, sentAt };
  return queueMutation(context, transaction, { kind: replyKind, reportId, payload });
}

/** Stores and queues all of a report that the server does not have. */
export async function queueWholeReport(context, transaction, report) {
  const status = report.status === "draft" ? "draft" : "queued";
  const photos = report.photos.map((photo) => ({ ...photo, isUploaded: false }));
  await storeReport(transaction, { ...report, status, photos });
  await queueContent(context, transaction, { ...report, status: "draft" });
  for (const { key } of photos) await queuePhoto(context, transaction, report.id, key);
  if (status === "queued") await queueContent(context, transaction, { ...report, status });
}
