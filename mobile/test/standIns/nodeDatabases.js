// The databases adapter on node-sqlite3-wasm: real SQLite with FTS5, one file a database.
import { existsSync, rmSync } from "node:fs";
import { join } from "node:path";

import sqlite from "node-sqlite3-wasm";

export function createNodeDatabases(directory) {
  const databaseByName = new Map();
  const resolvePath = (name) => join(directory, `${name}.db`);

  function closeDatabase(name) {
    if (databaseByName.get(name)?.isOpen) {
      databaseByName.get(name).close();
    }
  }

  return {
    /** Opening a name again models a relaunch: the earlier connection and its transaction end. */
    async open(name) {
      closeDatabase(name);
      const database = new sqlite.Database(resolvePath(name));
      databaseByName.set(name, database);
      // This build locks by creating and removing a directory, which it otherwise does for each
      // statement. It also supports WAL, the phone's journal mode, only under an exclusive lock.
      database.exec("PRAGMA locking_mode = EXCLUSIVE");
      // No test cuts the power, and fsync would dominate the run time.
      database.exec("PRAGMA synchronous = OFF");
      return {
        execute: async (sqlScript) => database.exec(sqlScript),
        async run(sql, params = []) {
          const { changes, lastInsertRowid } = database.run(sql, params);
          return { changes, lastInsertRowId: lastInsertRowid };
        },
        getAll: async (sql, params = []) => database.all(sql, params),
        close: async () => database.close(),
      };
    },
    async remove(name) {
      if (databaseByName.get(name)?.isOpen) {
        throw new Error(`Database "${name}" must be closed before it is removed`);
      }
      rmSync(resolvePath(name), { force: true });
    },
    exists: (name) => existsSync(resolvePath(name)),
  };
}
