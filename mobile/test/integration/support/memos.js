// A versioned, deletable record type that exists only in tests. It uses every hook of an outbox
// kind, so the engine is tested apart from any one feature.
import { CONFLICT_OUTCOME } from "@/services/sync/outbox.service";
import { mergeUserRecords } from "@/services/sync/pull.service";
import { COLLECTIONS, OUTBOX_KINDS } from "@/services/sync/registry";
import { respondWithError, respondWithJson, respondWithSnapshot } from "@test/fakeServer/responses";

const CREATE_TABLE =
  "CREATE TABLE IF NOT EXISTS memos (id TEXT PRIMARY KEY, text TEXT, version INTEGER DEFAULT 0)";

export const MAX_MEMO_LENGTH = 20;

export const memoKind = {
  name: "memo",
  collection: "memos",
  tags: [],
  coalesce: (_previous, next) => next,
  async preparePayload(transaction, { entityId, payload }) {
    const memo = await transaction.getFirst("SELECT * FROM memos WHERE id = ?", [entityId]);
    return { ...payload, baseVersion: memo?.version };
  },
  send: ({ api }, { id, entityId, payload }) =>
    api.request({
      method: "put",
      url: `/memos/${entityId}`,
      data: { ...payload, mutationId: id },
      expectedFields: ["version"],
    }),
  applyResponse: (transaction, { response }) =>
    transaction.run("UPDATE memos SET version = ? WHERE id = ?", [response.version, response.id]),
  async applyConflict(transaction, { item, error }) {
    if (error.code === "stale_version") return CONFLICT_OUTCOME.NEEDS_CHOICE;
    if (error.code !== "deleted") return CONFLICT_OUTCOME.FAILED;
    await transaction.run("DELETE FROM memos WHERE id = ?", [item.entityId]);
    return CONFLICT_OUTCOME.RESOLVED;
  },
};

function dispatchMemo(context, transaction, entityId, payload) {
  const mutation = { kind: memoKind, entityId, description: { key: "memo" }, payload };
  return context.dispatchMutation(transaction, mutation);
}

export async function listMemos({ database }) {
  await database.execute(CREATE_TABLE);
  return database.getAll("SELECT * FROM memos");
}

export function saveMemo(context, { id, text }) {
  return context.database.transaction(async (transaction) => {
    await transaction.run(
      "INSERT INTO memos (id, text) VALUES (?, ?) ON CONFLICT DO UPDATE SET text = excluded.text",
      [id, text],
    );
    await dispatchMemo(context, transaction, id, { text });
  });
}

export function deleteMemo(context, id) {
  return context.database.transaction(async (transaction) => {
    await transaction.run("DELETE FROM memos WHERE id = ?", [id]);
    await dispatchMemo(context, transaction, id, { isDeleted: true });
  });
}

OUTBOX_KINDS.push(memoKind);
COLLECTIONS.push({
  name: "memos",
  tags: [],
  fetchSnapshot: (api, etag) => api.getSnapshot("/memos", etag),
  applySnapshot: async (transaction, snapshot, context) =>
    mergeUserRecords(snapshot, {
      localRecords: await listMemos({ database: transaction }),
      save: ({ id, text, version }) =>
        transaction.run("INSERT OR REPLACE INTO memos VALUES (?, ?, ?)", [id, text, version]),
      remove: ({ id }) => transaction.run("DELETE FROM memos WHERE id = ?", [id]),
      requeue: ({ id, text }) => dispatchMemo(context, transaction, id, { text }),
    }),
});

/** Adds the routes to the fake server, and returns its memos by id. */
export function installMemos(server) {
  const memoById = new Map();
  server.addRoute("GET /memos", (request) => respondWithSnapshot(request, [...memoById.values()]));
  server.addRoute("PUT /memos/:id", ({ params: { id }, body: { baseVersion, ...fields } }) => {
    const stored = memoById.get(id);
    if (stored?.mutationId === fields.mutationId) return respondWithJson(stored);
    if (stored?.isDeleted) return respondWithError(409, "deleted");
    if (fields.text?.length > MAX_MEMO_LENGTH) return respondWithError(400, "invalid");
    if (stored && !fields.isDeleted && stored.version !== baseVersion) {
      return respondWithError(409, "stale_version");
    }
    memoById.set(id, { id, ...fields, version: (stored?.version ?? 0) + 1 });
    return respondWithJson(memoById.get(id));
  });
  return memoById;
}
