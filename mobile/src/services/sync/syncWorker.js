// Runs the sync of one account: flush, then pull. One run at a time, so an item is sent once however
// many triggers fire, and no snapshot predates a write that left the outbox meanwhile.

import { getAssignments } from "@/api/account.api";
import { ApiError, ERROR_CATEGORY } from "@/api/apiError";
import { clearRetryDelays, getEarliestAttemptTime } from "@/db/outbox.repository";
import { setProperty } from "@/db/property.repository";
import { presentPendingNotifications, sendPushToken } from "@/services/notifications.service";
import { flushOutbox } from "@/services/sync/flush.service";
import { pullCollection } from "@/services/sync/pull.service";
import { COLLECTIONS } from "@/services/sync/registry";
import {
  calculateRetryDelay,
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
} from "@/services/sync/retryPolicy";
import { logError } from "@/utils/logError";
import { createSingleFlight } from "@/utils/singleFlight";

export const LAST_SYNCED_AT_KEY = "lastSyncedAt";

export const PUSH_TOKEN_STEP = "push-token";
const PROFILE_PULL = "assignments";

/**
 * @param {object} options
 * @param {() => Promise<boolean>} options.canConnect
 * @param {() => Promise<void>} options.onBlocked Runs in place of a sync that `canConnect` refused.
 * @param {(status: object) => void} options.onStatus Receives the fields that changed.
 * @param {(profile: {user: object, organization: object}) => Promise<void>} options.onProfile
 */
export function createSyncWorker({ context, canConnect, onBlocked, onStatus, onProfile }) {
  const pulls = [
    { name: PROFILE_PULL, run: async () => onProfile(await getAssignments(context.api)) },
    ...COLLECTIONS.map((collection) => ({
      name: collection.name,
      run: () => pullCollection(context, collection),
    })),
    { name: PUSH_TOKEN_STEP, run: () => sendPushToken(context) },
  ];
  const requestedPullNames = new Set();
  const failedPullNames = new Set();
  let shouldClearDelays = false;
  let isServerUnreachable = false;
  let pullFailureCount = 0;
  let pullRetryAfterSeconds;
  let isStopped = false;
  let flushTimer;
  let pullTimer;

  /** The system reports no reconnect when a captive portal opens, or Wi-Fi gives way to mobile data. */
  function flushAfterRecovery() {
    if (!isServerUnreachable) return;
    isServerUnreachable = false;
    shouldClearDelays = true;
    runs.request();
  }

  async function runPulls(duePulls) {
    duePulls.forEach(({ name }) => failedPullNames.add(name));
    for (const pull of duePulls) {
      if (!(await canConnect())) return;
      try {
        await pull.run();
        failedPullNames.delete(pull.name);
      } catch (error) {
        if (!(error instanceof ApiError)) logError(`pull ${pull.name}`, error);
        pullRetryAfterSeconds = error.retryAfterSeconds;
        isServerUnreachable ||= error.category === ERROR_CATEGORY.CONNECTION;
        // Every later request would wait for the same timeout, or meet the same rate limit.
        if (error.category === ERROR_CATEGORY.CONNECTION || error.status === 429) return;
      }
    }
  }

  async function pullRequested() {
    const duePulls = pulls.filter(
      ({ name }) => requestedPullNames.has(name) || failedPullNames.has(name),
    );
    requestedPullNames.clear();
    clearTimeout(pullTimer);
    await runPulls(duePulls);
    await presentPendingNotifications(context);
    context.requestDownloads();

    if (failedPullNames.size > 0) {
      if (!(await canConnect())) return;
      pullFailureCount += 1;
      const retryDelayMs = calculateRetryDelay(pullFailureCount, pullRetryAfterSeconds);
      pullTimer = setTimeout(requestSync, retryDelayMs);
      onStatus({ hasPullError: true });
      return;
    }
    pullFailureCount = 0;
    flushAfterRecovery();
    onStatus({ hasPullError: false });
    if (duePulls.length === pulls.length) {
      const lastSyncedAt = context.clock.now().toISOString();
      await setProperty(context.database, LAST_SYNCED_AT_KEY, lastSyncedAt);
      onStatus({ lastSyncedAt });
    }
  }

  async function scheduleFlush() {
    const now = context.clock.now();
    const attemptTime = await getEarliestAttemptTime(context.database, now.toISOString());
    clearTimeout(flushTimer);
    if (attemptTime) {
      const delayMs = Math.min(new Date(attemptTime) - now, MAX_RETRY_DELAY_MS);
      flushTimer = setTimeout(runs.request, Math.max(delayMs, MIN_RETRY_DELAY_MS));
    }
  }

  async function runSync() {
    if (isStopped) return;
    try {
      if (!(await canConnect())) return await onBlocked();
      onStatus({ isSyncing: true });
      if (shouldClearDelays) {
        shouldClearDelays = false;
        await clearRetryDelays(context.database);
      }
      await flushOutbox(context, canConnect);
      if (requestedPullNames.size > 0) await pullRequested();
      await scheduleFlush();
    } catch (error) {
      logError("runSync", error);
      onStatus({ hasPullError: true });
    } finally {
      onStatus({ isSyncing: false });
    }
  }

  const runs = createSingleFlight(runSync);

  /**
   * Flushes, then pulls `collections` or else everything. Never rejects: failures go to the status.
   * @param {{collections?: string[], clearDelays?: boolean}} options
   */
  function requestSync({ collections, clearDelays = false } = {}) {
    (collections ?? pulls.map(({ name }) => name)).forEach((name) => requestedPullNames.add(name));
    shouldClearDelays ||= clearDelays;
    return runs.request();
  }

  return {
    requestSync,
    requestFlush: runs.request,
    waitUntilIdle: runs.waitUntilIdle,
    async stop() {
      isStopped = true;
      await runs.waitUntilIdle();
      clearTimeout(flushTimer);
      clearTimeout(pullTimer);
    },
  };
}
