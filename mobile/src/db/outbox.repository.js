// The outbox: writes that the server has not accepted yet, in the order in which they were made.

/**
 * @typedef {object} OutboxItem
 * @property {number} sequence
 * @property {string} id The mutation id. It is the same for every attempt of one payload.
 * @property {string} kind
 * @property {string} collection
 * @property {string} entityId
 * @property {{key: string, values?: object, excerpt?: string}} description An i18n key, its values,
 *   and text by which the user recognizes the item.
 * @property {object} payload
 * @property {"queued" | "failed" | "conflict"} state
 * @property {boolean} isFrozen
 * @property {number} attemptCount
 * @property {string | null} nextAttemptAt
 * @property {{code: string, message: string, fields?: object} | null} lastError
 * @property {string} createdAt
 */

// True for the oldest item of an entity, the only one that may be sent.
const IS_FIRST_OF_ENTITY = `NOT EXISTS (
  SELECT 1 FROM outbox AS earlier
  WHERE earlier.collection = outbox.collection AND earlier.entity_id = outbox.entity_id
    AND earlier.sequence < outbox.sequence)`;

function parseItem(row) {
  return (
    row && {
      ...row,
      description: JSON.parse(row.description),
      payload: JSON.parse(row.payload),
      isFrozen: row.isFrozen === 1,
      lastError: JSON.parse(row.lastError),
    }
  );
}

export async function insertItem(database, item) {
  await database.run(
    `INSERT INTO outbox (id, kind, collection, entity_id, description, payload, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      item.id,
      item.kind,
      item.collection,
      item.entityId,
      JSON.stringify(item.description),
      JSON.stringify(item.payload),
      item.createdAt,
    ],
  );
}

export async function updateItem(database, item) {
  await database.run(
    `UPDATE outbox SET payload = ?, state = ?, is_frozen = ?, attempt_count = ?,
       next_attempt_at = ?, last_error = ?
     WHERE id = ?`,
    [
      JSON.stringify(item.payload),
      item.state,
      item.isFrozen,
      item.attemptCount,
      item.nextAttemptAt,
      JSON.stringify(item.lastError),
      item.id,
    ],
  );
}

export async function deleteItem(database, id) {
  await database.run("DELETE FROM outbox WHERE id = ?", [id]);
}

export async function getItem(database, id) {
  return parseItem(await database.getFirst("SELECT * FROM outbox WHERE id = ?", [id]));
}

export async function listItems(database) {
  return (await database.getAll("SELECT * FROM outbox ORDER BY sequence")).map(parseItem);
}

export async function listEntityItems(database, { collection, entityId }) {
  const rows = await database.getAll(
    "SELECT * FROM outbox WHERE collection = ? AND entity_id = ? ORDER BY sequence",
    [collection, entityId],
  );
  return rows.map(parseItem);
}

export async function listPendingEntityIds(database, collection) {
  const rows = await database.getAll("SELECT entity_id FROM outbox WHERE collection = ?", [
    collection,
  ]);
  return new Set(rows.map((row) => row.entityId));
}

export async function countItems(database) {
  return (await database.getFirst("SELECT COUNT(*) AS item_count FROM outbox")).itemCount;
}

/**
 * Returns the oldest sendable item after `afterSequence` whose delay has passed. A time after
 * `latestValidTime` counts as passed: the clock was set back since it was stored.
 */
export async function getNextDueItem(database, { afterSequence, now, latestValidTime }) {
  return parseItem(
    await database.getFirst(
      `SELECT * FROM outbox
       WHERE sequence > ? AND state = 'queued' AND ${IS_FIRST_OF_ENTITY}
         AND (next_attempt_at IS NULL OR next_attempt_at <= ? OR next_attempt_at > ?)
       ORDER BY sequence LIMIT 1`,
      [afterSequence, now, latestValidTime],
    ),
  );
}

/** Returns the earliest time at which an item may be sent, or null if none may. */
export async function getEarliestAttemptTime(database, now) {
  const row = await database.getFirst(
    `SELECT MIN(COALESCE(next_attempt_at, ?)) AS attempt_time FROM outbox
     WHERE state = 'queued' AND ${IS_FIRST_OF_ENTITY}`,
    [now],
  );
  return row.attemptTime;
}

export async function clearRetryDelays(database) {
  await database.run("UPDATE outbox SET next_attempt_at = NULL WHERE next_attempt_at IS NOT NULL");
}
