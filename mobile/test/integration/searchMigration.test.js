import { openDatabase } from "@/db/database";
import { getOutline } from "@/db/manifest.repository";
import { ACCOUNT_MIGRATIONS } from "@/db/migrations";
import searchRanking from "@/db/migrations/009-search-ranking";
import { listRankedPages } from "@/db/search.repository";
import { createNodeDatabases } from "@test/standIns/nodeDatabases";
import { createTemporaryDirectory } from "@test/standIns/temporaryDirectories";

const OUTLINE = [
  { title: "Fire", level: 0, page: 2, top: 0.5 },
  { title: "Preface", level: 1, page: 1, top: 0 },
];

/** Stores a two-page revision in the schema before the migration, and then migrates it. */
async function migrateStoredRevision() {
  const databases = createNodeDatabases(createTemporaryDirectory());
  const earlierMigrations = ACCOUNT_MIGRATIONS.slice(0, ACCOUNT_MIGRATIONS.indexOf(searchRanking));
  const database = await openDatabase(databases, "account", earlierMigrations);
  await database.execute(`
    INSERT INTO documents (id, title, code, type) VALUES ('document', '', '', 'manual');
    INSERT INTO revisions (id, document_id, version, effective_date, summary, page_count,
      byte_count, requires_ack, published_at, content_hash, outline)
    VALUES ('revision', 'document', '', '', '', 2, 0, 0, '', '', '${JSON.stringify(OUTLINE)}');
    INSERT INTO page_texts VALUES
      (1, 'revision', 1, 'preface', '', '[]', '[]', 'fire', '[]', '[]'),
      (2, 'revision', 2, 'fire', 'smoke' || char(10) || 'fire', '[]', '[]', 'fire', '[]', '[]');
    INSERT INTO page_search (rowid, first_spelling) VALUES (1, 'fire'), (2, 'fire');`);
  return openDatabase(databases, "account", ACCOUNT_MIGRATIONS);
}

describe("the search ranking migration", () => {
  test("keeps a stored outline in document order", async () => {
    expect(await getOutline(await migrateStoredRevision(), "revision")).toEqual(OUTLINE);
  });

  test("ranks the pages that were indexed before it by their headings", async () => {
    const rankings = await listRankedPages(await migrateStoredRevision(), {
      revisionIds: ["revision"],
      matchExpression: "fire",
      headingPatterns: [" fire "],
    });

    expect(rankings).toEqual([{ revisionId: "revision", pages: [2, 1], bestScore: 1.5 }]);
  });
});
