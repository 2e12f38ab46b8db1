// Runs the download of one revision or course, and records its state and progress for the screens.

import { ApiError, ERROR_CATEGORY } from "@/api/apiError";
import { describeDownloadFailure } from "@/services/download/transfer.service";
import { logError } from "@/utils/logError";

/**
 * Returns null when the content is ready, or else the error that stopped it.
 * @param {object} options
 * @param {string} options.id The key of its progress in the store.
 * @param {number} options.byteCount
 * @param {AbortSignal} options.signal
 * @param {(download: {state: string, error?: string, requiredByteCount?: number}) => Promise<void>} options.updateState
 * @param {(onProgress: (fraction: number) => void) => Promise<void>} options.download
 */
export async function runTrackedDownload(context, options) {
  const { id, byteCount, signal, updateState, download } = options;
  let storedFraction = 0;
  const onProgress = (fraction) => {
    storedFraction = fraction;
    context.reportDownloadProgress(id, fraction);
  };
  try {
    await updateState({ state: "downloading" });
    await download(onProgress);
    await updateState({ state: "ready" });
    return null;
  } catch (error) {
    if (signal.aborted) {
      await updateState({ state: "none" });
      return error;
    }
    const remainingByteCount = Math.ceil(byteCount * (1 - storedFraction));
    const failure = await describeDownloadFailure(context, error, remainingByteCount);
    if (failure.error === "unavailable" && !(error instanceof ApiError)) {
      logError("runTrackedDownload", error);
    }
    await updateState({ state: "failed", ...failure });
    return error;
  } finally {
    context.reportDownloadProgress(id, null);
  }
}

/** Whether the downloads after this one would fail the same way, each after its own timeout. */
export function isConnectionLost(error) {
  return [ERROR_CATEGORY.CONNECTION, ERROR_CATEGORY.ACCESS].includes(error?.category);
}
