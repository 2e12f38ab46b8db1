// The user's safety reports. A report is read and written whole, inside a transaction.

/**
 * @typedef {object} StoredReport
 * @property {string} id
 * @property {"draft" | "queued" | "submitted" | "under_review" | "closed"} status
 * @property {boolean} isDeleted True until the server has confirmed the deletion.
 * @property {number} version The server version on which `content` is based; 0 before the first save.
 * @property {number} replacementCount How often a version written elsewhere replaced `content`.
 * @property {string} updatedAt
 * @property {string} replyDraft
 * @property {object} content As in utils/reports/content.js.
 * @property {{reference: string, outcome: string, submittedAt: ?string, receivedAt: ?string, reviewStartedAt: ?string, closedAt: ?string, identityReveals: object[]}} timeline
 * @property {{key: string, isUploaded: boolean, sha256?: string}[]} photos
 * @property {{id: string, author: string, body: string, sentAt: string, state: "queued" | "sent" | "refused"}[]} messages
 * @property {string[]} seenUpdateIds
 * @property {{code: string, report: object} | null} conflict The 409 that awaits the user's choice.
 */

const JSON_FIELDS = ["content", "timeline", "photos", "messages", "seenUpdateIds", "conflict"];

function parseReport(row) {
  const entries = JSON_FIELDS.map((field) => [field, JSON.parse(row[field])]);
  return { ...row, ...Object.fromEntries(entries), isDeleted: row.isDeleted === 1 };
}

/** @returns {Promise<StoredReport | null>} */
export async function getStoredReport(database, id) {
  const row = await database.getFirst("SELECT * FROM reports WHERE id = ?", [id]);
  return row && parseReport(row);
}

/** @returns {Promise<StoredReport[]>} The most recently changed first. */
export async function listStoredReports(database) {
  return (await database.getAll("SELECT * FROM reports ORDER BY updated_at DESC")).map(parseReport);
}

/** @param {StoredReport} report */
export async function storeReport(database, report) {
  await database.run(
    `INSERT OR REPLACE INTO reports (id, status, is_deleted, version, replacement_count, updated_at,
       reply_draft, content, timeline, photos, messages, seen_update_ids, conflict)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      report.id,
      report.status,
      report.isDeleted,
      report.version,
      report.replacementCount,
      report.updatedAt,
      report.replyDraft,
      ...JSON_FIELDS.map((field) => JSON.stringify(report[field])),
    ],
  );
}

/** Applies the fields that `getChanges(report)` returns. Does nothing if the report is missing. */
export async function updateStoredReport(transaction, id, getChanges) {
  const report = await getStoredReport(transaction, id);
  if (report) await storeReport(transaction, { ...report, ...getChanges(report) });
}

export async function deleteStoredReport(database, id) {
  await database.run("DELETE FROM reports WHERE id = ?", [id]);
}
