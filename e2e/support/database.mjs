// Direct access to the end-to-end database: queries for assertions, and the snapshot of the seed
// that every test starts from.

import pg from "pg";

import { E2E_ENVIRONMENT } from "./environment.mjs";

export async function queryDatabase(sql, parameters) {
  const client = new pg.Client(E2E_ENVIRONMENT.DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function listTables() {
  return queryDatabase(`
    SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.columns
    WHERE table_schema = 'public' AND is_generated = 'NEVER'
    GROUP BY table_name`);
}

export async function saveSeedSnapshot() {
  const tables = await listTables();
  const statements = tables.map(({ name }) => `CREATE TABLE seed.${name} AS TABLE ${name}`);
  await queryDatabase(["CREATE SCHEMA seed", ...statements].join(";"));
}

/** Takes every lock or none. Waiting while holding some could deadlock with a worker's task. */
function createLockStatement(tables) {
  return `DO $$ BEGIN LOOP
    BEGIN
      LOCK TABLE ${tables.map(({ name }) => name).join(", ")} IN EXCLUSIVE MODE NOWAIT;
      EXIT;
    EXCEPTION WHEN lock_not_available THEN
      PERFORM pg_sleep(0.05);
    END;
  END LOOP; END $$`;
}

/** Restores the rows in one transaction, so the running server keeps its connections. */
export async function restoreSeedSnapshot() {
  const tables = await listTables();
  const statements = [
    createLockStatement(tables),
    // The triggers that keep records append-only would refuse the deletions.
    ...tables.map(({ name }) => `ALTER TABLE ${name} DISABLE TRIGGER USER`),
    ...tables.map(({ name }) => `DELETE FROM ${name}`),
    ...tables.map(
      ({ name, columns }) => `INSERT INTO ${name} (${columns}) SELECT ${columns} FROM seed.${name}`,
    ),
    "SET CONSTRAINTS ALL IMMEDIATE",
    ...tables.map(({ name }) => `ALTER TABLE ${name} ENABLE TRIGGER USER`),
  ];
  await queryDatabase(statements.join(";"));
}
