// A revision's manifest: its outline, its pages and its text ranges.

/** Inserts through `json_each`, because one statement a page crosses the native bridge 5,000 times. */
export async function saveManifest(database, revisionId, { outline, pages, textRanges }) {
  await database.transaction(async (transaction) => {
    await deleteManifest(transaction, revisionId);
    await transaction.run(
      `INSERT INTO pages (revision_id, page, label, width, height, sha256, byte_count,
         high_contrast_palette, has_text, is_blank)
       SELECT ?, value ->> 'page', value ->> 'label', value ->> 'width', value ->> 'height',
         value ->> 'sha256', value ->> 'byteCount', value ->> 'highContrastPalette',
         value ->> 'hasText', value ->> 'isBlank'
       FROM json_each(?)`,
      [revisionId, JSON.stringify(pages)],
    );
    await transaction.run(
      `INSERT INTO text_ranges (revision_id, first_page, sha256, byte_count)
       SELECT ?, value ->> 'firstPage', value ->> 'sha256', value ->> 'byteCount' FROM json_each(?)`,
      [revisionId, JSON.stringify(textRanges)],
    );
    await transaction.run(
      `INSERT INTO outline_entries (revision_id, page, top, position, level, title)
       SELECT ?, value ->> 'page', COALESCE(value ->> 'top', 0), key, value ->> 'level',
         value ->> 'title'
       FROM json_each(?)`,
      [revisionId, JSON.stringify(outline)],
    );
  });
}

export async function deleteManifest(database, revisionId) {
  await database.transaction(async (transaction) => {
    await transaction.run("DELETE FROM pages WHERE revision_id = ?", [revisionId]);
    await transaction.run("DELETE FROM text_ranges WHERE revision_id = ?", [revisionId]);
    await transaction.run("DELETE FROM outline_entries WHERE revision_id = ?", [revisionId]);
  });
}

export async function isManifestStored(database, revisionId) {
  return (await getPageImage(database, revisionId, 1)) !== null;
}

/** Returns the outline's entries in document order. */
export async function getOutline(database, revisionId) {
  const row = await database.getFirst(
    `SELECT json_group_array(
       json_object('title', title, 'level', level, 'page', page, 'top', top) ORDER BY position
     ) AS outline FROM outline_entries WHERE revision_id = ?`,
    [revisionId],
  );
  return JSON.parse(row.outline);
}

export function listOutlineTitles(database, revisionId, firstPage, lastPage) {
  return database.getAll(
    "SELECT page, title FROM outline_entries WHERE revision_id = ? AND page BETWEEN ? AND ?",
    [revisionId, firstPage, lastPage],
  );
}

/** Reads one JSON value, because converting thousands of rows delays opening a long manual. */
export async function listPages(database, revisionId) {
  const row = await database.getFirst(
    `SELECT json_group_array(json_object('page', page, 'label', label, 'width', width,
       'height', height, 'sha256', sha256, 'hasText', json(iif(has_text, 'true', 'false')))) AS pages
     FROM (SELECT page, label, width, height, sha256, has_text
           FROM pages WHERE revision_id = ? ORDER BY page)`,
    [revisionId],
  );
  return JSON.parse(row.pages);
}

/** Returns each distinct image of the revision once, in page order. */
export function listPageImages(database, revisionId) {
  return database.getAll(
    `SELECT sha256, byte_count FROM pages WHERE revision_id = ?
     GROUP BY sha256 ORDER BY MIN(page)`,
    [revisionId],
  );
}

/** Returns each image once for each document, however many of its revisions show it. */
export function listDocumentImages(database) {
  return database.getAll(
    "SELECT DISTINCT document_id, sha256 FROM pages JOIN revisions ON revisions.id = revision_id",
  );
}

export function getPageImage(database, revisionId, page) {
  return database.getFirst(
    "SELECT sha256, byte_count FROM pages WHERE revision_id = ? AND page = ?",
    [revisionId, page],
  );
}

/** Returns the hashes of the images that no other stored revision uses. */
export async function listUnsharedImageHashes(database, revisionId) {
  const rows = await database.getAll(
    `SELECT sha256 FROM pages WHERE revision_id = ?
     EXCEPT SELECT sha256 FROM pages WHERE revision_id <> ?`,
    [revisionId, revisionId],
  );
  return rows.map((row) => row.sha256);
}

export function listUnindexedTextRanges(database, revisionId) {
  return database.getAll(
    `SELECT first_page, sha256, byte_count FROM text_ranges
     WHERE revision_id = ? AND NOT is_indexed ORDER BY first_page`,
    [revisionId],
  );
}

export async function markTextRangeIndexed(database, revisionId, firstPage) {
  await database.run(
    "UPDATE text_ranges SET is_indexed = 1 WHERE revision_id = ? AND first_page = ?",
    [revisionId, firstPage],
  );
}

export async function resetIndexedTextRanges(database, revisionId) {
  await database.run("UPDATE text_ranges SET is_indexed = 0 WHERE revision_id = ?", [revisionId]);
}

export async function getHighContrastPalette(database, revisionId, page) {
  const row = await database.getFirst(
    "SELECT high_contrast_palette FROM pages WHERE revision_id = ? AND page = ?",
    [revisionId, page],
  );
  return row.highContrastPalette;
}
