// The accounts that have data on this device, in the device's database.

function parseAccount(row) {
  return row && { ...row, profile: JSON.parse(row.profile), needsSignIn: row.needsSignIn === 1 };
}

export async function getActiveAccount(database, serverUrl) {
  return parseAccount(
    await database.getFirst("SELECT * FROM accounts WHERE is_active AND server_url = ?", [
      serverUrl,
    ]),
  );
}

/** Returns the user's account. It gets `storageName` only if the device has none for the user. */
export async function ensureAccount(database, { storageName, serverUrl, profile }) {
  await database.run(
    `INSERT INTO accounts (storage_name, server_url, user_id, profile) VALUES (?, ?, ?, ?)
     ON CONFLICT (server_url, user_id) DO UPDATE SET profile = excluded.profile`,
    [storageName, serverUrl, profile.user.id, JSON.stringify(profile)],
  );
  return parseAccount(
    await database.getFirst("SELECT * FROM accounts WHERE server_url = ? AND user_id = ?", [
      serverUrl,
      profile.user.id,
    ]),
  );
}

export async function activateAccount(database, storageName) {
  await database.run(
    "UPDATE accounts SET is_active = 1, needs_sign_in = 0, delete_after = NULL WHERE storage_name = ?",
    [storageName],
  );
}

/** `deleteAfter` is an ISO time, or null to keep the data until the user signs in again. */
export async function deactivateAccount(database, storageName, deleteAfter) {
  await database.run("UPDATE accounts SET is_active = 0, delete_after = ? WHERE storage_name = ?", [
    deleteAfter,
    storageName,
  ]);
}

export async function updateProfile(database, storageName, profile) {
  await database.run("UPDATE accounts SET profile = ? WHERE storage_name = ?", [
    JSON.stringify(profile),
    storageName,
  ]);
}

export async function markNeedsSignIn(database, storageName) {
  await database.run("UPDATE accounts SET needs_sign_in = 1 WHERE storage_name = ?", [storageName]);
}

export async function listExpiredStorageNames(database, now) {
  const rows = await database.getAll("SELECT storage_name FROM accounts WHERE delete_after <= ?", [
    now,
  ]);
  return rows.map((row) => row.storageName);
}

export async function deleteAccount(database, storageName) {
  await database.run("DELETE FROM accounts WHERE storage_name = ?", [storageName]);
}
