import { openDatabase } from "@/db/database";
import { createTestAdapters } from "@test/standIns/createTestAdapters";

const CREATE_ENTRIES = "CREATE TABLE entries (entry_name TEXT, is_read INTEGER)";
const INSERT_ENTRY = "INSERT INTO entries (entry_name) VALUES (?)";

let databases;
let database;

beforeEach(async () => {
  ({ databases } = createTestAdapters());
  database = await openDatabase(databases, "test", [CREATE_ENTRIES]);
});

const listNames = async () =>
  (await database.getAll("SELECT * FROM entries")).map((row) => row.entryName);

test("getFirst returns camelCase keys, with booleans and undefined bound as 1 and NULL", async () => {
  await database.run("INSERT INTO entries VALUES (?, ?)", [undefined, true]);

  expect(await database.getFirst("SELECT * FROM entries")).toEqual({ entryName: null, isRead: 1 });
});

test("a rollback does not undo the statement of a concurrent caller", async () => {
  const failing = database.transaction(async (transaction) => {
    await transaction.run(INSERT_ENTRY, ["rolled back"]);
    throw new Error("operation failed");
  });
  const concurrent = database.run(INSERT_ENTRY, ["kept"]);

  await expect(failing).rejects.toThrow("operation failed");
  await concurrent;
  expect(await listNames()).toEqual(["kept"]);
});

test("afterCommit callbacks do not run after a rollback", async () => {
  const callback = jest.fn();

  const failing = database.transaction(async (transaction) => {
    transaction.afterCommit(callback);
    await transaction.run("INSERT INTO missing_table VALUES (1)");
  });

  await expect(failing).rejects.toThrow("missing_table");
  expect(callback).not.toHaveBeenCalled();
});

test("a transaction that fills the disk reports SQLITE_FULL and leaves the database usable", async () => {
  await database.execute("PRAGMA max_page_count = 4");

  const failing = database.transaction((transaction) =>
    transaction.run(INSERT_ENTRY, ["x".repeat(100_000)]),
  );

  await expect(failing).rejects.toThrow("database or disk is full");
  await database.transaction((transaction) => transaction.run(INSERT_ENTRY, ["small"]));
  expect(await listNames()).toEqual(["small"]);
});

describe("migrations", () => {
  const INSERT_MIGRATED = "INSERT INTO entries (entry_name) VALUES ('migrated')";

  beforeEach(() => database.close());

  test("openDatabase applies each new migration once", async () => {
    await (await openDatabase(databases, "test", [CREATE_ENTRIES, INSERT_MIGRATED])).close();
    database = await openDatabase(databases, "test", [CREATE_ENTRIES, INSERT_MIGRATED]);

    expect(await listNames()).toEqual(["migrated"]);
  });

  test("a failed migration changes nothing", async () => {
    const migrations = [CREATE_ENTRIES, `${INSERT_MIGRATED}; NOT SQL`];
    await expect(openDatabase(databases, "test", migrations)).rejects.toThrow("syntax error");

    database = await openDatabase(databases, "test", [CREATE_ENTRIES]);
    expect(await listNames()).toEqual([]);
  });

  test("openDatabase refuses a schema from a later release", async () => {
    await expect(openDatabase(databases, "test", [])).rejects.toThrow("at most 0, got 1");
  });
});
