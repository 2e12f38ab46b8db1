// Builds stored reports, from nothing or from the server's version.

import { extractContent } from "@/utils/reports/content";

/** @import { StoredReport } from "@/db/report.repository" */

const EMPTY_TIMELINE = {
  reference: "",
  outcome: "",
  submittedAt: null,
  receivedAt: null,
  reviewStartedAt: null,
  closedAt: null,
  identityReveals: [],
};

export const PHOTO_DIRECTORY = "report-photos";

export function getPhotoPath(key) {
  return `${PHOTO_DIRECTORY}/${key}.jpg`;
}

/** @returns {StoredReport} */
export function createStoredReport(fields) {
  return {
    status: "draft",
    isDeleted: false,
    version: 0,
    replacementCount: 0,
    replyDraft: "",
    timeline: EMPTY_TIMELINE,
    photos: [],
    messages: [],
    seenUpdateIds: [],
    conflict: null,
    ...fields,
  };
}

function listMissingItems(localItems, serverItems, idField) {
  const serverIds = new Set(serverItems.map((item) => item[idField]));
  return localItems.filter((item) => !serverIds.has(item[idField]));
}

/** Returns the user's own messages that `serverReport` lacks. */
export function listMissingReplies(report, serverReport) {
  const replies = report.messages.filter(({ author }) => author === "reporter");
  return listMissingItems(replies, serverReport.messages, "id");
}

function mergePhotos(report, { status, attachments }) {
  const unsentPhotos = report.photos.filter((photo) => !photo.isUploaded);
  return [
    ...attachments.map(({ key, sha256 }) => ({ key, sha256, isUploaded: true })),
    ...(status === "draft" ? listMissingItems(unsentPhotos, attachments, "key") : []),
  ];
}

/**
 * Returns `report` brought up to `serverReport`, with its unsent photos and replies.
 * @param {StoredReport} report
 * @returns {StoredReport}
 */
export function mergeServerReport(report, serverReport) {
  const isReplaced = report.version !== serverReport.version;
  const timelineEntries = Object.keys(EMPTY_TIMELINE).map((field) => [field, serverReport[field]]);
  return {
    ...report,
    status: serverReport.status,
    isDeleted: false,
    conflict: null,
    version: serverReport.version,
    replacementCount: report.replacementCount + Number(isReplaced),
    updatedAt: isReplaced ? new Date(serverReport.updatedAt).toISOString() : report.updatedAt,
    content: isReplaced ? extractContent(serverReport) : report.content,
    timeline: Object.fromEntries(timelineEntries),
    photos: mergePhotos(report, serverReport),
    messages: [
      ...serverReport.messages.map((message) => ({ ...message, state: "sent" })),
      ...listMissingReplies(report, serverReport),
    ],
  };
}
