// The outbox as the user sees it, and what they can do about an item.

import { getItem, listItems, updateItem } from "@/db/outbox.repository";
import { completeItem, notifyAfterCommit } from "@/services/sync/outbox.service";
import { getOutboxKind } from "@/services/sync/registry";
import { SYNC_ERROR_ATTEMPT_COUNT } from "@/services/sync/retryPolicy";

/** @returns {"queued" | "retrying" | "error" | "failed" | "conflict"} */
function getDisplayState({ state, attemptCount }) {
  if (state !== "queued" || attemptCount === 0) return state;
  return attemptCount >= SYNC_ERROR_ATTEMPT_COUNT ? "error" : "retrying";
}

export async function listOutboxItems({ database }) {
  const items = await listItems(database);
  return items.map((item) => ({ ...item, state: getDisplayState(item) }));
}

/** Makes the item due now, with its attempts reset. A conflict waits for its choice instead. */
export function retryOutboxItem(context, itemId) {
  return context.database.transaction(async (transaction) => {
    const item = await getItem(transaction, itemId);
    if (!item || item.state === "conflict") return;
    const reset = { state: "queued", attemptCount: 0, nextAttemptAt: null, lastError: null };
    await updateItem(transaction, { ...item, ...reset });
    notifyAfterCommit(context, transaction, getOutboxKind(item.kind));
    transaction.afterCommit(context.requestFlush);
  });
}

/** Deletes an item that the server refused. Any other item may still arrive, so it stays. */
export function discardOutboxItem(context, itemId) {
  return context.database.transaction(async (transaction) => {
    const item = await getItem(transaction, itemId);
    if (item?.state !== "failed") return;
    const kind = getOutboxKind(item.kind);
    await completeItem(transaction, item);
    await kind.applyDiscard?.(transaction, item, context);
    notifyAfterCommit(context, transaction, kind);
    transaction.afterCommit(() => context.requestSync({ collections: [kind.collection] }));
  });
}
