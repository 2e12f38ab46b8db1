// Sends the outbox's due items, one at a time, and applies each result.

import { ApiError, ERROR_CATEGORY } from "@/api/apiError";
import {
  deleteItem,
  getItem,
  getNextDueItem,
  listEntityItems,
  updateItem,
} from "@/db/outbox.repository";
import {
  coalescePayloads,
  completeItem,
  CONFLICT_OUTCOME,
  notifyAfterCommit,
} from "@/services/sync/outbox.service";
import { getOutboxKind } from "@/services/sync/registry";
import { calculateRetryDelay, MAX_RETRY_DELAY_MS } from "@/services/sync/retryPolicy";
import { logError } from "@/utils/logError";

// Each of these failures can take a whole timeout. One large upload must not block the others,
// but after a few in a row the connection itself is down.
const MAX_CONSECUTIVE_CONNECTION_FAILURES = 3;

function addMilliseconds(instant, milliseconds) {
  return new Date(instant.getTime() + milliseconds).toISOString();
}

function describeError(error) {
  const code = error instanceof ApiError ? error.code : "internal_error";
  return { code, message: error.message, fields: error.body?.fields };
}

function findNextDueItem({ database, clock }, afterSequence) {
  const now = clock.now();
  return getNextDueItem(database, {
    afterSequence,
    now: now.toISOString(),
    latestValidTime: addMilliseconds(now, MAX_RETRY_DELAY_MS),
  });
}

/** Fixes the payload before its first send. Returns null if an edit has just replaced the item. */
function freezeItem({ database }, kind, itemId) {
  return database.transaction(async (transaction) => {
    const item = await getItem(transaction, itemId);
    if (!item || item.isFrozen) return item;
    const payload = (await kind.preparePayload?.(transaction, item)) ?? item.payload;
    const frozenItem = { ...item, payload, isFrozen: true };
    await updateItem(transaction, frozenItem);
    return frozenItem;
  });
}

/** Runs `applyResult` in a transaction, unless the item was deleted while it was in flight. */
function commitResult(context, kind, item, applyResult) {
  return context.database.transaction(async (transaction) => {
    const [storedItem, ...laterItems] = await listEntityItems(transaction, item);
    if (storedItem?.id !== item.id) return;
    await applyResult(transaction, laterItems, storedItem);
    notifyAfterCommit(context, transaction, kind);
  });
}

function recordAcceptance(context, kind, item, response) {
  return commitResult(context, kind, item, async (transaction, laterItems) => {
    await completeItem(transaction, item);
    const result = { item, response, hasLaterItems: laterItems.length > 0 };
    await kind.applyResponse?.(transaction, result, context);
  });
}

async function markFailed(context, transaction, { kind, item, error, nextItem }) {
  const failedItem = { ...item, state: "failed", lastError: describeError(error) };
  // An edit made while the item was in flight may already be its correction.
  const payload =
    nextItem?.kind === kind.name && coalescePayloads(kind, failedItem, nextItem.payload);
  if (payload) {
    await deleteItem(transaction, item.id);
    await updateItem(transaction, { ...nextItem, payload });
  } else {
    await updateItem(transaction, failedItem);
    await kind.applyRejection?.(transaction, { item, error }, context);
  }
}

function recordRefusal(context, kind, item, error) {
  return commitResult(context, kind, item, async (transaction, laterItems) => {
    const result = { item, error, hasLaterItems: laterItems.length > 0 };
    const outcome =
      error.category === ERROR_CATEGORY.CONFLICT &&
      (await kind.applyConflict?.(transaction, result, context));
    if (outcome === CONFLICT_OUTCOME.RESOLVED) {
      await completeItem(transaction, item);
    } else if (outcome === CONFLICT_OUTCOME.NEEDS_CHOICE) {
      await updateItem(transaction, {
        ...item,
        state: "conflict",
        lastError: describeError(error),
      });
    } else {
      await markFailed(context, transaction, { kind, item, error, nextItem: laterItems[0] });
    }
  });
}

function recordFailedAttempt(context, kind, item, error) {
  const attemptCount = item.attemptCount + 1;
  const retryDelayMs = calculateRetryDelay(attemptCount, error.retryAfterSeconds);
  return commitResult(context, kind, item, (transaction, _laterItems, storedItem) =>
    updateItem(transaction, {
      ...storedItem,
      attemptCount,
      nextAttemptAt: addMilliseconds(context.clock.now(), retryDelayMs),
      lastError: describeError(error),
    }),
  );
}

/** Sends the item and records the server's decision. Throws if there was none. */
async function sendItem(context, kind, itemId) {
  const item = await freezeItem(context, kind, itemId);
  if (!item) return;
  let response;
  try {
    response = await kind.send(context, item);
  } catch (error) {
    if (![ERROR_CATEGORY.CONFLICT, ERROR_CATEGORY.REJECTED].includes(error.category)) throw error;
    await recordRefusal(context, kind, item, error);
    return;
  }
  await recordAcceptance(context, kind, item, response);
}

/**
 * Sends each due item at most once. `canConnect` is false while the device is offline, the outbox
 * is paused or the session is closing; then no attempt is counted.
 * @param {() => Promise<boolean>} canConnect
 */
export async function flushOutbox(context, canConnect) {
  let lastSequence = 0;
  let connectionFailureCount = 0;
  while (connectionFailureCount < MAX_CONSECUTIVE_CONNECTION_FAILURES && (await canConnect())) {
    const item = await findNextDueItem(context, lastSequence);
    if (!item) return;
    lastSequence = item.sequence;
    const kind = getOutboxKind(item.kind);
    try {
      await sendItem(context, kind, item.id);
      connectionFailureCount = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) logError(`send ${kind.name}`, error);
      if (!(await canConnect())) return;
      await recordFailedAttempt(context, kind, item, error);
      const isConnectionFailure = error.category === ERROR_CATEGORY.CONNECTION;
      connectionFailureCount = isConnectionFailure ? connectionFailureCount + 1 : 0;
    }
  }
}
