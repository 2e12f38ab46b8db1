// The databases adapter on sqlite-wasm, because expo-sqlite's web build has no FTS5. Persistent
// storage is available only in a worker, so each call is a message to public/database-worker.js.

export function createBrowserDatabases() {
  const worker = new Worker("/database-worker.js", { type: "module" });
  let beforeRead;

  function callWorker(method, args) {
    return new Promise((resolve, reject) => {
      const { port1: receivingPort, port2: replyPort } = new MessageChannel();
      receivingPort.onmessage = ({ data: { result, error } }) => {
        receivingPort.close();
        return error ? reject(new Error(error)) : resolve(result);
      };
      worker.postMessage({ method, args }, [replyPort]);
    });
  }

  return {
    async open(name) {
      await callWorker("open", { name });
      return {
        execute: (sql) => callWorker("execute", { name, sql }),
        run: (sql, params = []) => callWorker("run", { name, sql, params }),
        async getAll(sql, params = []) {
          await beforeRead?.();
          return callWorker("getAll", { name, sql, params });
        },
        close: () => callWorker("close", { name }),
      };
    },
    remove: (name) => callWorker("remove", { name }),
    /** `hook` delays each read until it resolves, and fails the read if it rejects. */
    setBeforeRead(hook) {
      beforeRead = hook;
    },
  };
}
