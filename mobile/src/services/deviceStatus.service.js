// Tells the server that this device synced, and which revisions it holds, for the console.

import { putDeviceStatus } from "@/api/account.api";
import { ApiError } from "@/api/apiError";
import { listReadableRevisionIds } from "@/db/document.repository";
import { getUtcDate } from "@/utils/revisions";

/**
 * Returns the job that ends each download pass, and so each sync. The server keeps only the date,
 * so the job sends once a day and whenever the revisions change.
 * @returns {import("@/services/download/downloadWorker").DownloadJob}
 */
export function createDeviceStatusJob() {
  let sentStatusKey = null;

  async function sendDeviceStatus({ api, clock, database }) {
    const revisionIds = await listReadableRevisionIds(database);
    const statusKey = [getUtcDate(clock.now()), ...revisionIds].join();
    if (statusKey === sentStatusKey) return true;
    // The server may store a status whose response is lost.
    sentStatusKey = null;
    try {
      await putDeviceStatus(api, { revisionIds });
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
    sentStatusKey = statusKey;
    return true;
  }

  return { download: sendDeviceStatus };
}
