// Newsletters, and when the user first opened each.

const SELECT_NEWSLETTERS = `SELECT content, read_at FROM newsletters
  LEFT JOIN newsletter_reads ON newsletter_id = id`;

function parseNewsletter({ content, readAt }) {
  return { ...JSON.parse(content), readAt };
}

export async function replaceNewsletters(database, newsletters) {
  await database.run("DELETE FROM newsletters");
  for (const newsletter of newsletters) {
    await database.run("INSERT INTO newsletters (id, published_at, content) VALUES (?, ?, ?)", [
      newsletter.id,
      new Date(newsletter.publishedAt).toISOString(),
      JSON.stringify(newsletter),
    ]);
  }
}

/** Returns the newsletters with `readAt`, newest first. */
export async function listStoredNewsletters(database) {
  const rows = await database.getAll(`${SELECT_NEWSLETTERS} ORDER BY published_at DESC`);
  return rows.map(parseNewsletter);
}

export async function getStoredNewsletter(database, newsletterId) {
  const row = await database.getFirst(`${SELECT_NEWSLETTERS} WHERE id = ?`, [newsletterId]);
  return row && parseNewsletter(row);
}

export async function saveNewsletterRead(database, { newsletterId, readAt }) {
  await database.run(
    "INSERT OR REPLACE INTO newsletter_reads (newsletter_id, read_at) VALUES (?, ?)",
    [newsletterId, readAt],
  );
}

export async function deleteNewsletterRead(database, newsletterId) {
  await database.run("DELETE FROM newsletter_reads WHERE newsletter_id = ?", [newsletterId]);
}
