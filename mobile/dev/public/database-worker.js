// Runs SQLite for browser/browserDatabases.js, on the origin private file system.

// metro.config.js copies the package here.
const SQLITE_MODULE_URL = "/sqlite-wasm/dist/index.mjs";
// The pool preallocates its files. Each database takes one, and one more for its journal.
const POOL_FILE_COUNT = 24;

const databaseByName = new Map();

async function createPool() {
  const { default: initializeSqlite } = await import(SQLITE_MODULE_URL);
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs();
  // `initialCapacity` applies only to an empty pool, and a reload can interrupt its allocation.
  await pool.reserveMinimumCapacity(POOL_FILE_COUNT);
  return pool;
}

// Only one worker can hold the pool. After a reload, this waits for the previous one to end.
const poolPromise = new Promise((resolve) => {
  navigator.locks.request("crewbinder-databases", () => {
    resolve(createPool());
    return new Promise(() => {});
  });
});

function getDatabase(name) {
  if (!databaseByName.has(name)) {
    throw new Error(`Database "${name}" is not open`);
  }
  return databaseByName.get(name);
}

function executeStatement({ name, sql, params }) {
  const bind = params.length > 0 ? params : undefined;
  return getDatabase(name).exec({ sql, bind, rowMode: "object", returnValue: "resultRows" });
}

const methods = {
  open({ name }, pool) {
    databaseByName.set(name, new pool.OpfsSAHPoolDb(`/${name}.db`));
  },
  execute({ name, sql }) {
    getDatabase(name).exec(sql);
  },
  run(args) {
    executeStatement(args);
    return getDatabase(args.name).selectObject(
      "SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId",
    );
  },
  getAll: executeStatement,
  close({ name }) {
    getDatabase(name).close();
    databaseByName.delete(name);
  },
  remove({ name }, pool) {
    pool.unlink(`/${name}.db`);
  },
};

self.onmessage = async ({ data: { method, args }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: methods[method](args, await poolPromise) });
  } catch (error) {
    replyPort.postMessage({ error: error.message });
  }
};
