// JSON values by key. The device's database and each account's have this table.

export async function getProperty(database, key) {
  const row = await database.getFirst("SELECT value FROM properties WHERE key = ?", [key]);
  return row && JSON.parse(row.value);
}

export async function setProperty(database, key, value) {
  await database.run("INSERT OR REPLACE INTO properties (key, value) VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
}
