// Runs expo-sqlite's own JavaScript over a recording native module.
import { Directory, File, Paths } from "expo-file-system";

import { deviceDatabases } from "@/adapters/deviceDatabases";

import { readNativeSource } from "./support/librarySource";

const mockOpenDatabase = jest.fn();
const mockRunStatement = jest.fn();

jest.mock("../../../node_modules/expo-sqlite/build/ExpoSQLite", () => ({
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase: class {
    constructor(path, options) {
      mockOpenDatabase(path, options);
    }
    async initAsync() {}
    async prepareAsync() {}
  },
  NativeStatement: class {
    runAsync = async (database, params) => mockRunStatement(params);
    getColumnNamesAsync = async () => ["id", "title"];
    getAllAsync = async () => [[2, "SOP"]];
    async finalizeAsync() {}
  },
}));

beforeEach(() => {
  mockRunStatement.mockReturnValue({ changes: 1, lastInsertRowId: 7, firstRowValues: [1, "QRH"] });
});

test("open uses a private connection that does not finalize FTS5 statements", async () => {
  await deviceDatabases.open("account");

  expect(mockOpenDatabase).toHaveBeenLastCalledWith(
    `${Paths.document.uri}databases/account/main.db`,
    { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true },
  );
});

test("run binds positional parameters", async () => {
  const connection = await deviceDatabases.open("account");

  await connection.run("INSERT INTO documents VALUES (?, ?)", ["QRH", null]);

  expect(mockRunStatement).toHaveBeenLastCalledWith({ 0: "QRH", 1: null });
});

test("run returns the change count and row id", async () => {
  const connection = await deviceDatabases.open("account");

  const result = await connection.run("INSERT INTO documents DEFAULT VALUES");

  expect(result).toEqual({ changes: 1, lastInsertRowId: 7 });
});

test("getAll returns every row as an object", async () => {
  const connection = await deviceDatabases.open("account");

  expect(await connection.getAll("SELECT id, title FROM documents")).toEqual([
    { id: 1, title: "QRH" },
    { id: 2, title: "SOP" },
  ]);
});

test("remove deletes the write-ahead log with the database", async () => {
  const writeAheadLog = new File(Paths.document, "databases", "removed", "main.db-wal");
  writeAheadLog.create({ intermediates: true });

  await deviceDatabases.remove("removed");

  expect(writeAheadLog.exists).toBe(false);
});

test("remove accepts a missing database", async () => {
  await deviceDatabases.remove("missing");

  expect(new Directory(Paths.document, "databases", "missing").exists).toBe(false);
});

describe("the native module", () => {
  const source = readNativeSource("expo-sqlite", {
    ios: "ios/SQLiteModule.swift",
    android: "android/src/main/java/expo/modules/sqlite/SQLiteModule.kt",
  });

  test("reads both open options", () => {
    expect(source).toContain("openOptions.finalizeUnusedStatementsBeforeClosing");
    expect(source).toContain("options.useNewConnection");
  });

  test("accepts a file URI", () => {
    expect(source).toMatch(/URL\(string: path\)|databasePath\.toUri\(\)\.path/);
  });
});

test("the native build enables FTS5 by default", () => {
  const source = readNativeSource("expo-sqlite", {
    ios: "ios/ExpoSQLite.podspec",
    android: "android/build.gradle",
  });

  expect(source).toMatch(
    /(unless .*enableFTS'\] ===? 'false'|if .*enableFTS'\) != 'false').*\n.*SQLITE_ENABLE_FTS5=1/,
  );
});
