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

function formatPlaceholders(rows) {
  return rows.map((row) => `(${row.map(() => "?").join(", ")})`).join(", ");
}

/** Stores at least one page, each with its up to three `spellings`. Call it inside a transaction. */
export async function insertPageTexts(transaction, revisionId, indexedPages) {
  const textRows = indexedPages.map((indexedPage) => [
    revisionId,
    indexedPage.page,
    indexedPage.outlineTerms,
    indexedPage.headingTerms,
    JSON.stringify(indexedPage.headingLines),
    JSON.stringify(indexedPage.edgeLines),
    indexedPage.text,
    JSON.stringify(indexedPage.links),
    JSON.stringify(indexedPage.boxes),
  ]);
  await transaction.run(
    `INSERT INTO page_texts
       (revision_id, page, outline_terms, heading_terms, heading_lines, edge_lines, text, links, boxes)
     VALUES ${formatPlaceholders(textRows)}`,
    textRows.flat(),
  );
  const searchRows = indexedPages.map(({ page, spellings: [first, second, third] }) => [
    page,
    first,
    second,
    third,
  ]);
  await transaction.run(
    `WITH spellings (page, first, second, third) AS (VALUES ${formatPlaceholders(searchRows)})
     INSERT INTO page_search (rowid, first_spelling, second_spelling, third_spelling)
     SELECT id, first, second, third FROM spellings CROSS JOIN page_texts USING (page)
     WHERE revision_id = ?`,
    [...searchRows.flat(), revisionId],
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
