// Every notification that an account has been due on this device, so that none is raised twice.

/** Ignores an id that is already stored. A backlog row is stored without content to present. */
export async function insertNotifications(database, notifications, { isBacklog }) {
  const rows = notifications.map((notification) => ({
    id: notification.id,
    content: isBacklog ? null : JSON.stringify(notification),
  }));
  await database.run(
    `INSERT OR IGNORE INTO notifications (id, pending_content)
     SELECT value ->> 'id', value ->> 'content' FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function listPendingNotifications(database) {
  const rows = await database.getAll(
    "SELECT pending_content FROM notifications WHERE pending_content IS NOT NULL ORDER BY rowid",
  );
  return rows.map((row) => JSON.parse(row.pendingContent));
}

export async function markNotificationPresented(database, id) {
  await database.run("UPDATE notifications SET pending_content = NULL WHERE id = ?", [id]);
}
