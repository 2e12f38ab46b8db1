// The user's acknowledgements, one a revision or bulletin.

export async function saveAcknowledgement(database, acknowledgement) {
  const { targetId, targetType, id, ackedAt, checkedItemIds, syncedAt } = acknowledgement;
  await database.run(
    `INSERT OR REPLACE INTO acknowledgements
       (target_id, target_type, id, acked_at, checked_item_ids, synced_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [targetId, targetType, id, ackedAt, JSON.stringify(checkedItemIds), syncedAt],
  );
}

export async function deleteAcknowledgement(database, targetId) {
  await database.run("DELETE FROM acknowledgements WHERE target_id = ?", [targetId]);
}

/** Each has `syncState`: "synced", "queued", or "failed" if the server refused it. */
export async function listAcknowledgements(database) {
  const rows = await database.getAll(
    `SELECT *, CASE
       WHEN synced_at IS NOT NULL THEN 'synced'
       WHEN EXISTS (SELECT 1 FROM outbox
         WHERE collection = 'acks' AND entity_id = target_id AND state = 'failed') THEN 'failed'
       ELSE 'queued' END AS sync_state
     FROM acknowledgements`,
  );
  return rows.map((row) => ({ ...row, checkedItemIds: JSON.parse(row.checkedItemIds) }));
}

export async function getAcknowledgementsByTarget(database) {
  const acknowledgements = await listAcknowledgements(database);
  return new Map(acknowledgements.map((record) => [record.targetId, record]));
}
