// The databases adapter on expo-sqlite. Each database has a directory of its own, because
// deleteDatabaseAsync leaves the write-ahead log, and the rows in it, on the device.
import { Directory, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

const OPEN_OPTIONS = {
  // Finalizing FTS5's internal statements before the close crashes the app (expo/expo#38168).
  finalizeUnusedStatementsBeforeClosing: false,
  // A cached connection would outlive the removal of its file.
  useNewConnection: true,
};

const getDirectory = (name) => new Directory(Paths.document, "databases", name);

export const deviceDatabases = {
  async open(name) {
    const directory = getDirectory(name);
    directory.create({ intermediates: true, idempotent: true });
    const database = await openDatabaseAsync("main.db", OPEN_OPTIONS, directory.uri);
    return {
      execute: (sqlScript) => database.execAsync(sqlScript),
      async run(sql, params = []) {
        const { changes, lastInsertRowId } = await database.runAsync(sql, params);
        return { changes, lastInsertRowId };
      },
      getAll: (sql, params = []) => database.getAllAsync(sql, params),
      close: () => database.closeAsync(),
    };
  },

  async remove(name) {
    const directory = getDirectory(name);
    if (directory.exists) {
      directory.delete();
    }
  },
};
