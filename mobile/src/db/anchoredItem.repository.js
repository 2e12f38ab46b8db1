// Highlights, notes and tabs, and the position of each in every stored revision.

function parseItem(row) {
  if (!row) return null;
  const { sortOrder, anchor, ...fields } = row;
  return { ...fields, order: sortOrder, anchor: JSON.parse(anchor) };
}

export async function saveItem(database, item) {
  await database.run(
    `INSERT INTO anchored_items (id, kind, document_id, revision_id, page, anchor_text, body, label,
       color, sort_order, updated_at, anchor)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET revision_id = excluded.revision_id, page = excluded.page,
       anchor_text = excluded.anchor_text, body = excluded.body, label = excluded.label,
       color = excluded.color, sort_order = excluded.sort_order, updated_at = excluded.updated_at,
       anchor = excluded.anchor`,
    [
      item.id,
      item.kind,
      item.documentId,
      item.revisionId,
      item.page,
      item.anchorText,
      item.body ?? "",
      item.label,
      item.color,
      item.order,
      item.updatedAt,
      JSON.stringify(item.anchor),
    ],
  );
}

export async function deleteItem(database, id) {
  await database.run("DELETE FROM anchored_items WHERE id = ?", [id]);
}

export async function getItem(database, id) {
  return parseItem(await database.getFirst("SELECT * FROM anchored_items WHERE id = ?", [id]));
}

/** Returns `{ id, updatedAt }` of all tabs, or of all highlights and notes. */
export function listItemVersions(database, { isTab }) {
  return database.getAll("SELECT id, updated_at FROM anchored_items WHERE (kind = 'tab') = ?", [
    isTab,
  ]);
}

export async function listDocumentIds(database) {
  const rows = await database.getAll("SELECT DISTINCT document_id FROM anchored_items");
  return rows.map((row) => row.documentId);
}

export async function getNextTabOrder(database, documentId) {
  const row = await database.getFirst(
    "SELECT COALESCE(MAX(sort_order) + 1, 0) AS next_order FROM anchored_items WHERE document_id = ?",
    [documentId],
  );
  return row.nextOrder;
}

export async function listUnpositionedItems(database, { documentId, revisionId, limit }) {
  const rows = await database.getAll(
    `SELECT * FROM anchored_items
     WHERE document_id = ? AND id NOT IN (SELECT item_id FROM item_positions WHERE revision_id = ?)
     LIMIT ?`,
    [documentId, revisionId, limit],
  );
  return rows.map(parseItem);
}

/** Returns a document's items without their anchors. One with no position keeps its own page. */
export async function listPositionedItems(database, { documentId, revisionId }) {
  const rows = await database.getAll(
    `SELECT id, kind, document_id, anchor_text, body, item.label, color, sort_order AS "order",
       COALESCE(position.page, item.page) AS page, pages.label AS page_label, ranges, review
     FROM anchored_items AS item
     LEFT JOIN item_positions AS position ON position.item_id = id AND position.revision_id = ?
     LEFT JOIN pages ON pages.revision_id = position.revision_id AND pages.page = position.page
     WHERE document_id = ?`,
    [revisionId, documentId],
  );
  return rows.map((row) => ({
    ...row,
    ranges: JSON.parse(row.ranges) ?? [],
    review: JSON.parse(row.review),
  }));
}

/**
 * Stores `{ itemId, updatedAt, page, ranges, review }` rows. It skips a row whose item has changed
 * or gone since `updatedAt`, because that position was derived from an outdated anchor.
 */
export async function savePositions(database, revisionId, positions) {
  await database.run(
    `INSERT OR REPLACE INTO item_positions (item_id, revision_id, page, ranges, review)
     SELECT item.id, ?, value ->> 'page', value ->> 'ranges', value ->> 'review'
     FROM json_each(?) CROSS JOIN anchored_items AS item
       ON item.id = value ->> 'itemId' AND item.updated_at = value ->> 'updatedAt'`,
    [revisionId, JSON.stringify(positions)],
  );
}

export async function listPositions(database, itemId) {
  const rows = await database.getAll("SELECT * FROM item_positions WHERE item_id = ?", [itemId]);
  return rows.map((row) => ({
    ...row,
    ranges: JSON.parse(row.ranges),
    review: JSON.parse(row.review),
  }));
}

/** Deletes an item's position in `revisionId`, and those that need review, to derive them again. */
export async function deleteOutdatedPositions(database, itemId, revisionId) {
  await database.run(
    "DELETE FROM item_positions WHERE item_id = ? AND (revision_id = ? OR review IS NOT NULL)",
    [itemId, revisionId],
  );
}

export async function listPageHashes(database, revisionId) {
  const rows = await database.getAll(
    "SELECT sha256 FROM pages WHERE revision_id = ? ORDER BY page",
    [revisionId],
  );
  return rows.map((row) => row.sha256);
}
