// Bulletins, and the user's read state and checklist ticks in each.

const SELECT_BULLETINS = `
  SELECT bulletins.*, COALESCE(checked_item_ids, '[]') AS checked_item_ids, read_at
  FROM bulletins LEFT JOIN bulletin_progress ON bulletin_id = id`;

function parseBulletin(row) {
  return {
    ...row,
    requiresAck: row.requiresAck === 1,
    blocks: JSON.parse(row.blocks),
    checklist: JSON.parse(row.checklist),
    checkedItemIds: JSON.parse(row.checkedItemIds),
  };
}

export async function replaceBulletins(transaction, bulletins) {
  await transaction.run("DELETE FROM bulletins");
  for (const bulletin of bulletins) {
    await transaction.run(
      `INSERT INTO bulletins (id, level, title, published_at, requires_ack, blocks, checklist)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [
        bulletin.id,
        bulletin.level,
        bulletin.title,
        new Date(bulletin.publishedAt).toISOString(),
        bulletin.requiresAck,
        JSON.stringify(bulletin.blocks),
        JSON.stringify(bulletin.checklist),
      ],
    );
  }
}

/** Returns the bulletins with their progress, newest first. */
export async function listBulletinsWithProgress(database) {
  const rows = await database.getAll(`${SELECT_BULLETINS} ORDER BY published_at DESC`);
  return rows.map(parseBulletin);
}

export async function getBulletinWithProgress(database, bulletinId) {
  const row = await database.getFirst(`${SELECT_BULLETINS} WHERE id = ?`, [bulletinId]);
  return row && parseBulletin(row);
}

export async function saveBulletinProgress(database, { bulletinId, checkedItemIds, readAt }) {
  await database.run(
    "INSERT OR REPLACE INTO bulletin_progress (bulletin_id, checked_item_ids, read_at) VALUES (?, ?, ?)",
    [bulletinId, JSON.stringify(checkedItemIds), readAt],
  );
}

export async function deleteBulletinProgress(database, bulletinId) {
  await database.run("DELETE FROM bulletin_progress WHERE bulletin_id = ?", [bulletinId]);
}
