// The last page viewed in each document.

export function getReadingPosition(database, documentId) {
  return database.getFirst("SELECT * FROM reading_positions WHERE document_id = ?", [documentId]);
}

export async function saveReadingPosition(database, { documentId, revisionId, page, viewedAt }) {
  await database.run(
    `INSERT OR REPLACE INTO reading_positions (document_id, revision_id, page, viewed_at)
     VALUES (?, ?, ?, ?)`,
    [documentId, revisionId, page, viewedAt],
  );
}
