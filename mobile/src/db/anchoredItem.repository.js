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

/** Returns those `{ documentId, revisionId }` of `locations` in which an item has no position. */
export async function filterUnpositionedLocations(database, locations) {
  const rows = await database.getAll(
    `SELECT key FROM json_each(?) WHERE value ->> 'revisionId' IS NOT NULL AND EXISTS (
       SELECT 1 FROM anchored_items AS item WHERE document_id = value ->> 'documentId'
         AND NOT EXISTS (SELECT 1 FROM item_positions
           WHERE revision_id = value ->> 'revisionId' AND item_id = item.id))`,
    [JSON.stringify(locations)],
  );
  return rows.map((row) => locations[row.key]);
}

/**
 * Returns, for each `{ documentId, revisionId }` of `locations`, the document's items without their
 * anchors. One with no position keeps its own page. Each list is one JSON value in its final form,
 * because the Notebook reads thousands of items.
 */
export async function listPositionedItems(database, locations) {
  const rows = await database.getAll(
    `SELECT (
       SELECT json_group_array(json_object('id', item.id, 'kind', kind,
         'documentId', item.document_id, 'revisionId', location.value ->> 'revisionId',
         'anchorText', anchor_text, 'body', body, 'label', item.label, 'color', color,
         'order', sort_order, 'page', COALESCE(position.page, item.page),
         'pageLabel', COALESCE(pages.label, CAST(COALESCE(position.page, item.page) AS TEXT)),
         'ranges', json(COALESCE(ranges, '[]')),
         'needsReview', json(iif(review IS NULL, 'false', 'true')),
         'review', json_set(review, '$.revisionId', revisions.id, '$.version', version,
           '$.page', position.page)))
       FROM anchored_items AS item
       LEFT JOIN item_positions AS position
         ON position.item_id = item.id AND position.revision_id = location.value ->> 'revisionId'
       LEFT JOIN revisions ON revisions.id = position.revision_id
       LEFT JOIN pages ON pages.revision_id = position.revision_id AND pages.page = position.page
       WHERE item.document_id = location.value ->> 'documentId') AS items
     FROM json_each(?) AS location ORDER BY location.key`,
    [JSON.stringify(locations)],
  );
  return rows.map((row) => JSON.parse(row.items));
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

/** Counts the items that need review in at least one of `revisionIds`. */
export async function countFlaggedItems(database, revisionIds) {
  const row = await database.getFirst(
    `SELECT COUNT(DISTINCT item_id) AS item_count FROM item_positions
     WHERE review IS NOT NULL AND revision_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(revisionIds)],
  );
  return row.itemCount;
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
