// Documents and their revisions: the server's metadata, and each revision's download state.

const REVISION_ORDER = "effective_date DESC, published_at DESC";
const HAS_MANIFEST = "EXISTS (SELECT 1 FROM pages WHERE revision_id = revisions.id)";

function parseRevision(row) {
  return { ...row, requiresAck: row.requiresAck === 1, isReadable: row.isReadable === 1 };
}

async function upsertRevision(transaction, documentId, revision) {
  await transaction.run(
    `INSERT INTO revisions (id, document_id, version, effective_date, summary, page_count,
       byte_count, requires_ack, published_at, content_hash)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET is_assigned = 1`,
    [
      revision.id,
      documentId,
      revision.version,
      revision.effectiveDate,
      revision.summary,
      revision.pageCount,
      revision.byteCount,
      revision.requiresAck,
      new Date(revision.publishedAt).toISOString(),
      revision.contentHash,
    ],
  );
}

/** Stores a snapshot of GET /documents. What it omits disappears from every list. */
export async function replaceDocuments(transaction, documents) {
  await transaction.run("UPDATE revisions SET is_assigned = 0");
  for (const document of documents) {
    await transaction.run(
      `INSERT INTO documents (id, title, code, type, current_revision_id) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET title = excluded.title, code = excluded.code,
         type = excluded.type, current_revision_id = excluded.current_revision_id`,
      [document.id, document.title, document.code, document.type, document.currentRevisionId],
    );
    for (const revision of document.revisions) {
      await upsertRevision(transaction, document.id, revision);
    }
  }
}

/** Returns the assigned documents with their revisions, the latest effective date first. */
export function listDocuments(database) {
  return database.transaction(async (transaction) => {
    const documents = await transaction.getAll(
      `SELECT documents.id, title, code, type, is_removed,
         position.page AS last_page, pages.label AS last_page_label, viewed_at AS last_viewed_at
       FROM documents
       LEFT JOIN reading_positions AS position ON position.document_id = documents.id
       LEFT JOIN pages ON pages.revision_id = position.revision_id AND pages.page = position.page
       WHERE documents.id IN (SELECT document_id FROM revisions WHERE is_assigned)
       ORDER BY title COLLATE NOCASE`,
    );
    const revisions = await transaction.getAll(
      `SELECT id, document_id, version, effective_date, summary, page_count, byte_count,
         requires_ack, published_at, content_hash, download_state, download_error,
         required_byte_count, is_readable, opened_at
       FROM revisions WHERE is_assigned ORDER BY ${REVISION_ORDER}`,
    );
    return documents.map((document) => ({
      ...document,
      isRemoved: document.isRemoved === 1,
      revisions: revisions.filter((row) => row.documentId === document.id).map(parseRevision),
    }));
  });
}

/** Returns only what describeDocument needs to choose each document's readable revision. */
export async function listDocumentSummaries(database) {
  const rows = await database.getAll(
    `SELECT documents.id, title, type, json_group_array(
       json_object('id', revisions.id, 'effectiveDate', effective_date, 'isReadable', is_readable)
       ORDER BY ${REVISION_ORDER}) AS revisions
     FROM documents JOIN revisions ON document_id = documents.id WHERE is_assigned
     GROUP BY documents.id ORDER BY title COLLATE NOCASE`,
  );
  return rows.map((row) => ({ ...row, revisions: JSON.parse(row.revisions) }));
}

/** Returns a revision, assigned or not, with its document's title; or null. */
export async function getRevision(database, revisionId) {
  const row = await database.getFirst(
    `SELECT revisions.id, title, version, requires_ack, is_readable, opened_at
     FROM revisions JOIN documents ON documents.id = document_id WHERE revisions.id = ?`,
    [revisionId],
  );
  return row && parseRevision(row);
}

export async function setDocumentRemoved(database, documentId, isRemoved) {
  await database.run("UPDATE documents SET is_removed = ? WHERE id = ?", [isRemoved, documentId]);
}

export async function restoreRemovedDocuments(database) {
  await database.run("UPDATE documents SET is_removed = 0");
}

export async function setDownloadState(database, revisionId, { state, error, requiredByteCount }) {
  await database.run(
    `UPDATE revisions SET download_state = ?, download_error = ?, required_byte_count = ?,
       is_readable = is_readable OR ?
     WHERE id = ?`,
    [state, error, requiredByteCount, state === "ready", revisionId],
  );
}

export async function resetDownloadState(database, revisionId) {
  await database.run(
    `UPDATE revisions SET download_state = 'none', download_error = NULL,
       required_byte_count = NULL, is_readable = 0
     WHERE id = ?`,
    [revisionId],
  );
}

/** Fails every ready revision that shows the image, so that the next download replaces it. */
export async function markImageDamaged(database, sha256) {
  await database.run(
    `UPDATE revisions SET download_state = 'failed', download_error = 'corrupt'
     WHERE download_state = 'ready' AND id IN (SELECT revision_id FROM pages WHERE sha256 = ?)`,
    [sha256],
  );
}

/** Clears the state that a terminated process left behind. */
export async function resetInterruptedDownloads(database) {
  await database.run(
    "UPDATE revisions SET download_state = 'none' WHERE download_state = 'downloading'",
  );
}

export async function markRevisionOpened(database, revisionId, openedAt) {
  await database.run("UPDATE revisions SET opened_at = COALESCE(opened_at, ?) WHERE id = ?", [
    openedAt,
    revisionId,
  ]);
}

export async function listReadableRevisionIds(database) {
  const rows = await database.getAll("SELECT id FROM revisions WHERE is_readable ORDER BY id");
  return rows.map((row) => row.id);
}

/** Returns the ids of the revisions, assigned or not, for which a download has started. */
export async function listStartedRevisionIds(database) {
  const rows = await database.getAll(
    `SELECT id FROM revisions WHERE ${HAS_MANIFEST} OR download_state <> 'none'`,
  );
  return rows.map((row) => row.id);
}

/** Deletes the unassigned rows whose content is gone. */
export async function deleteUnassignedDocuments(database) {
  await database.execute(
    `DELETE FROM revisions WHERE NOT is_assigned AND NOT ${HAS_MANIFEST};
     DELETE FROM documents WHERE id NOT IN (SELECT document_id FROM revisions);`,
  );
}
