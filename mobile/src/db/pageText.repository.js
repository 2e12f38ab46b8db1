// The text of each stored page, and its full-text index.

function parsePageText({ page, text, boxes, headingLines, links }) {
  return {
    page,
    text,
    boxes: JSON.parse(boxes),
    headingLines: JSON.parse(headingLines),
    links: JSON.parse(links),
  };
}

/** Stores one page and its up to three `spellings`. Call it inside a transaction. */
export async function insertPageText(transaction, revisionId, indexedPage) {
  const { page, outlineTerms, headingTerms, headingLines, text, links, boxes } = indexedPage;
  const [firstSpelling, secondSpelling, thirdSpelling] = indexedPage.spellings;
  await transaction.run(
    `INSERT INTO page_texts
       (revision_id, page, outline_terms, heading_terms, heading_lines, edge_lines, text, links, boxes)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      revisionId,
      page,
      outlineTerms,
      headingTerms,
      JSON.stringify(headingLines),
      JSON.stringify(indexedPage.edgeLines),
      text,
      JSON.stringify(links),
      JSON.stringify(boxes),
    ],
  );
  await transaction.run(
    `INSERT INTO page_search (rowid, first_spelling, second_spelling, third_spelling)
     VALUES (last_insert_rowid(), ?, ?, ?)`,
    [firstSpelling, secondSpelling, thirdSpelling],
  );
}

export async function listIndexedPageNumbers(database, revisionId, firstPage, lastPage) {
  const rows = await database.getAll(
    "SELECT page FROM page_texts WHERE revision_id = ? AND page BETWEEN ? AND ?",
    [revisionId, firstPage, lastPage],
  );
  return rows.map((row) => row.page);
}

export async function deletePageTexts(database, revisionId) {
  await database.run("DELETE FROM page_texts WHERE revision_id = ?", [revisionId]);
}

export async function findPageText(database, revisionId, page) {
  const row = await database.getFirst(
    `SELECT page, text, boxes, heading_lines, links FROM page_texts
     WHERE revision_id = ? AND page = ?`,
    [revisionId, page],
  );
  return row && parsePageText(row);
}

/** Returns the text and printed label of each of `pages`, in no particular order. */
export async function listLabelledPageTexts(database, revisionId, pages) {
  const rows = await database.getAll(
    `SELECT page, label, text, boxes, heading_lines, links
     FROM page_texts JOIN pages USING (revision_id, page)
     WHERE revision_id = ? AND page IN (SELECT value FROM json_each(?))`,
    [revisionId, JSON.stringify(pages)],
  );
  return rows.map((row) => ({ ...parsePageText(row), label: row.label }));
}

/**
 * Returns `{ revisionId, pages }` for each of `revisionIds` that matches an FTS5 expression. The
 * pages are one JSON value, because a common word matches thousands of rows.
 */
export async function listMatchingPages(database, revisionIds, matchExpression) {
  // CROSS JOIN keeps the FTS5 table as the outer loop, so that the expression is evaluated once.
  const rows = await database.getAll(
    `SELECT revision_id, json_group_array(
       json_object('page', page, 'outlineTerms', outline_terms, 'headingTerms', heading_terms)) AS pages
     FROM page_search CROSS JOIN page_texts ON page_texts.id = page_search.rowid
     WHERE page_search MATCH ? AND revision_id IN (SELECT value FROM json_each(?))
     GROUP BY revision_id`,
    [matchExpression, JSON.stringify(revisionIds)],
  );
  return rows.map(({ revisionId, pages }) => ({ revisionId, pages: JSON.parse(pages) }));
}

export function listPagesWithoutText(database, revisionId) {
  return database.getAll(
    `SELECT page, label FROM pages
     WHERE revision_id = ? AND NOT has_text AND NOT is_blank ORDER BY page`,
    [revisionId],
  );
}

/** Returns the pages from `firstPage` to `lastPage` without their boxes, which dominate a row. */
export async function listPageLines(database, revisionId, firstPage, lastPage) {
  const rows = await database.getAll(
    `SELECT page, text, heading_lines, edge_lines FROM page_texts
     WHERE revision_id = ? AND page BETWEEN ? AND ? ORDER BY page`,
    [revisionId, firstPage, lastPage],
  );
  return rows.map((row) => ({
    ...row,
    headingLines: JSON.parse(row.headingLines),
    edgeLines: JSON.parse(row.edgeLines),
  }));
}
