// What the account stores on the device, and the requests that complete or verify all of it.

import { restoreRemovedDocuments } from "@/db/document.repository";
import { listDocumentImages } from "@/db/manifest.repository";
import { getProperty } from "@/db/property.repository";
import { verifyStoredRevisions } from "@/services/download/revisionStorage.service";
import { sumByteCounts } from "@/services/download/transfer.service";
import { getPagePath, listLibrary } from "@/services/library.service";
import { LAST_SYNCED_AT_KEY } from "@/services/sync/syncWorker";
import { listCourses } from "@/services/training/courses.service";
import { verifyStoredMedia } from "@/services/training/media.service";
import { isRevisionStored } from "@/utils/readiness";

/**
 * Returns the bytes of each document's stored page images, those of the account's other files
 * (lesson media and photos), and the device's free bytes.
 */
export async function getStorageUsage({ database, files }) {
  const storedFiles = await files.durable.list();
  const byteCountByPath = new Map(storedFiles.map(({ path, byteCount }) => [path, byteCount]));
  const pagePaths = new Set();
  const byteCountByDocumentId = {};
  for (const { documentId, sha256 } of await listDocumentImages(database)) {
    const path = getPagePath(sha256);
    pagePaths.add(path);
    byteCountByDocumentId[documentId] ??= 0;
    byteCountByDocumentId[documentId] += byteCountByPath.get(path) ?? 0;
  }
  return {
    byteCountByDocumentId,
    otherByteCount: sumByteCounts(storedFiles.filter(({ path }) => !pagePaths.has(path))),
    totalByteCount: sumByteCounts(storedFiles),
    freeByteCount: await files.getFreeBytes(),
  };
}

async function listRevisionDownloads(context) {
  return (await listLibrary(context)).flatMap((document) =>
    document.revisions
      .filter((revision) => !revision.isSuperseded)
      .map((revision) => ({
        id: revision.id,
        byteCount: revision.byteCount,
        isStored: isRevisionStored(document, revision),
      })),
  );
}

/** Returns `{ id, byteCount, isStored }` for everything that "Download all" covers. */
export async function listAssignedDownloads(context) {
  const courseDownloads = (await listCourses(context)).map(({ id, byteCount, downloadState }) => ({
    id,
    byteCount,
    isStored: byteCount === 0 || downloadState === "ready",
  }));
  return [...(await listRevisionDownloads(context)), ...courseDownloads];
}

async function downloadOnRequest(context, downloads) {
  await restoreRemovedDocuments(context.database);
  context.notifyChanged(["Library"]);
  context.downloadPolicy.permit(downloads.map(({ id }) => id));
  await context.restartDownloads();
  // A sync can abort that pass and start another.
  await context.waitForDownloads();
}

/** Downloads everything assigned, removed manuals too, on any connection. */
export async function downloadAllContent(context) {
  await downloadOnRequest(context, await listAssignedDownloads(context));
}

/** Compares the size of every stored page, and starts the repair of those that differ. */
export async function verifyFileSizes(context) {
  const damagedIds = await verifyStoredRevisions(context);
  if (damagedIds.length > 0) context.requestDownloads();
}

/**
 * Syncs, hashes the stored files and downloads what is missing. Offline, only the hashing runs.
 * @returns {Promise<{hasSynced: boolean, isComplete: boolean}>}
 */
export async function runReadinessCheck(context) {
  const startedAt = context.clock.now().toISOString();
  await context.requestSync({ clearDelays: true });
  await verifyStoredRevisions(context, { checkHashes: true });
  await verifyStoredMedia(context, { checkHashes: true });
  await downloadOnRequest(context, await listRevisionDownloads(context));
  const lastSyncedAt = await getProperty(context.database, LAST_SYNCED_AT_KEY);
  return {
    // An earlier sync lies in the future after the clock was set back.
    hasSynced: startedAt <= lastSyncedAt && lastSyncedAt <= context.clock.now().toISOString(),
    isComplete: (await listRevisionDownloads(context)).every(({ isStored }) => isStored),
  };
}
