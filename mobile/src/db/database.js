// One queue and the transactions over one SQLite connection. Statements of concurrent callers
// would otherwise run inside each other's transactions.

import pLimit from "p-limit";

/**
 * @typedef {object} Database
 * @property {(script: string) => Promise<void>} execute
 * @property {(sql: string, params?: unknown[]) => Promise<{changes: number}>} run
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} getAll Keys are camelCase.
 * @property {(sql: string, params?: unknown[]) => Promise<object | null>} getFirst
 * @property {<T>(operation: (transaction: Transaction) => Promise<T>) => Promise<T>} transaction
 *   `operation` must use only `transaction`: a call on the database waits for the commit.
 */

/** @typedef {Database & {afterCommit: (callback: () => void) => void}} Transaction */

function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z0-9])/g, (_match, character) => character.toUpperCase());
}

// Index loops, because an interpreter pays for each callback and iterator, once for every value.
function convertRows(rows) {
  const columns = Object.keys(rows[0] ?? {});
  const keys = columns.map(convertToCamelCase);
  return rows.map((row) => {
    const convertedRow = {};
    for (let index = 0; index < keys.length; index += 1) {
      convertedRow[keys[index]] = row[columns[index]];
    }
    return convertedRow;
  });
}

function convertParams(params = []) {
  return params.map((value) => (typeof value === "boolean" ? Number(value) : (value ?? null)));
}

function createStatements(connection, schedule) {
  const getAll = async (sql, params) =>
    convertRows(await schedule(() => connection.getAll(sql, convertParams(params))));
  return {
    execute: (script) => schedule(() => connection.execute(script)),
    run: (sql, params) => schedule(() => connection.run(sql, convertParams(params))),
    getAll,
    getFirst: async (sql, params) => (await getAll(sql, params))[0] ?? null,
  };
}

async function rollBack(connection) {
  // SQLite rolls back by itself on SQLITE_FULL, and a bare ROLLBACK then fails and hides the cause.
  // SAVEPOINT opens a transaction only if none is open, so this ROLLBACK always has one to end.
  await connection.execute("SAVEPOINT before_rollback; ROLLBACK");
}

async function runTransaction(connection, operation) {
  const commitCallbacks = [];
  const transaction = {
    ...createStatements(connection, (runStatement) => runStatement()),
    transaction: (nestedOperation) => nestedOperation(transaction),
    afterCommit: (callback) => commitCallbacks.push(callback),
  };
  let result;
  await connection.execute("BEGIN IMMEDIATE");
  try {
    result = await operation(transaction);
    await connection.execute("COMMIT");
  } catch (error) {
    await rollBack(connection);
    throw error;
  }
  commitCallbacks.forEach((callback) => callback());
  return result;
}

/** Applies the scripts after the schema's version, each with its number in one transaction. */
async function applyMigrations(database, migrations) {
  const { userVersion } = await database.getFirst("PRAGMA user_version");
  if (userVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${userVersion}`);
  }
  for (let version = userVersion + 1; version <= migrations.length; version += 1) {
    await database.transaction(async (transaction) => {
      await transaction.execute(migrations[version - 1]);
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}

/**
 * Opens the database `name` of the `databases` adapter and migrates it.
 * @param {string[]} migrations SQL scripts, oldest first.
 * @returns {Promise<Database & {close: () => Promise<void>}>}
 */
export async function openDatabase(databases, name, migrations) {
  const connection = await databases.open(name);
  const enqueue = pLimit(1);
  const database = {
    ...createStatements(connection, enqueue),
    transaction: (operation) => enqueue(() => runTransaction(connection, operation)),
    close: () => enqueue(() => connection.close()),
  };
  try {
    await database.execute("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
    await applyMigrations(database, migrations);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
