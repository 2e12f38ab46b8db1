// The part of a service context that an account and the demo have in common: the local store, the
// download worker, and the events that keep screens current.

import { openDatabase } from "@/db/database";
import { ACCOUNT_MIGRATIONS } from "@/db/migrations";
import { createDownloadPolicy } from "@/services/download/downloadPolicy";
import { createDownloadWorker } from "@/services/download/downloadWorker";
import { DOWNLOAD_JOBS } from "@/services/sync/registry";

/**
 * Returns `{ context, downloads }`. The caller adds `account`, `api`, `dispatchMutation`,
 * `requestFlush` and `requestSync` to the context.
 * @param {object} options
 * @param {() => Promise<boolean>} options.canConnect
 * @param {() => Promise<boolean>} options.isWifiRequired
 * @param {import("@/services/download/downloadWorker").DownloadJob[]} [options.finalJobs]
 */
export async function openLocalContext(options) {
  const { adapters, clock, events, storageName, canConnect, isWifiRequired } = options;
  const context = {
    database: await openDatabase(adapters.databases, storageName, ACCOUNT_MIGRATIONS),
    files: adapters.files.open(storageName),
    clock,
    createId: () => adapters.ids.create(),
    openRevisionGetters: new Set(),
    downloadPolicy: createDownloadPolicy({ isWifiRequired }),
    notifyChanged: events.dataChanged.emit,
    reportDownloadProgress: (id, fraction) => events.downloadProgress.emit({ id, fraction }),
    requestDownloads: () => downloads.request(),
    restartDownloads: () => downloads.restart(),
    waitForDownloads: () => downloads.waitUntilIdle(),
  };
  const jobs = [...DOWNLOAD_JOBS, ...(options.finalJobs ?? [])];
  const downloads = createDownloadWorker({ context, jobs, canConnect });
  return { context, downloads };
}
