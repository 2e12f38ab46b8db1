// The arithmetic of retries, free of clocks and storage.

export const MIN_RETRY_DELAY_MS = 30_000;
export const MAX_RETRY_DELAY_MS = 3_600_000;

/** From this many failed attempts on, an item shows "Sync error" and is retried hourly. */
export const SYNC_ERROR_ATTEMPT_COUNT = 10;

/** Doubles from 30 s up to 1 h. A longer Retry-After wins, up to the same hour. */
export function calculateRetryDelay(attemptCount, retryAfterSeconds = 0) {
  const backoffMs = MIN_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
  return Math.min(Math.max(backoffMs, retryAfterSeconds * 1000), MAX_RETRY_DELAY_MS);
}
