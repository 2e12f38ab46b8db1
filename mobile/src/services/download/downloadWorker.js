// Runs the download jobs of one account, one pass at a time, so that a removal never races a
// download of the same files. It is separate from sync: a large manual must not delay the outbox.

import { INCOMING_DIRECTORY } from "@/services/download/transfer.service";
import { calculateRetryDelay } from "@/services/sync/retryPolicy";
import { logError } from "@/utils/logError";
import { createSingleFlight } from "@/utils/singleFlight";

/**
 * @typedef {object} DownloadJob
 * @property {(context: object) => Promise<void>} [recover] Runs once, when the account opens.
 * @property {(context: object) => Promise<void>} [removeUnused] Runs on every pass, offline too.
 * @property {(context: object, signal: AbortSignal) => Promise<boolean>} download Records its own
 *   failures, and returns false if anything is still missing.
 */

/** @param {{context: object, jobs: DownloadJob[], canConnect: () => Promise<boolean>}} options */
export function createDownloadWorker({ context, jobs, canConnect }) {
  let passController = new AbortController();
  let isRecovered = false;
  let isStopped = false;
  let retryCount = 0;
  let retryTimer;

  async function runJobs(signal) {
    if (!isRecovered) {
      for (const job of jobs) await job.recover?.(context);
      isRecovered = true;
    }
    await context.files.durable.remove(INCOMING_DIRECTORY);
    for (const job of jobs) await job.removeUnused?.(context);

    let isComplete = true;
    for (const job of jobs) {
      if (await canConnect()) isComplete = (await job.download(context, signal)) && isComplete;
    }
    return isComplete;
  }

  async function runPass() {
    clearTimeout(retryTimer);
    if (isStopped) return;
    passController = new AbortController();
    const { signal } = passController;
    const isComplete = await runJobs(signal).catch((error) => {
      logError("runDownloadJobs", error);
      return false;
    });
    if (signal.aborted) return;
    if (isComplete) {
      retryCount = 0;
    } else {
      retryTimer = setTimeout(retryPass, calculateRetryDelay(retryCount + 1));
    }
  }

  // Only the timer lengthens the delay: one sync can request several passes.
  function retryPass() {
    retryCount += 1;
    passes.request();
  }

  const passes = createSingleFlight(runPass);

  return {
    request: passes.request,
    waitUntilIdle: passes.waitUntilIdle,

    /** Interrupts the current transfer, because what to hold or its order has changed. */
    restart() {
      passController.abort();
      return passes.request();
    },

    async stop() {
      isStopped = true;
      passController.abort();
      clearTimeout(retryTimer);
      await passes.waitUntilIdle();
    },
  };
}
