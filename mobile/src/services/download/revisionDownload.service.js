// Downloads the revisions that the device must hold: the manifest, then page images and text.
// Each step records what it finished, so an interrupted download resumes.

import { getManifest, getTextRangeUrl } from "@/api/documents.api";
import { setDownloadState } from "@/db/document.repository";
import {
  isManifestStored,
  listUnindexedTextRanges,
  markTextRangeIndexed,
  saveManifest,
} from "@/db/manifest.repository";
import { reanchorItems } from "@/services/annotations/reanchoring.service";
import { listPageFiles, removeUnusedRevisions } from "@/services/download/revisionStorage.service";
import { isConnectionLost, runTrackedDownload } from "@/services/download/trackedDownload.service";
import {
  checkFreeSpace,
  DownloadError,
  downloadFile,
  findMissingFiles,
  INCOMING_DIRECTORY,
  sumByteCounts,
  transferFiles,
} from "@/services/download/transfer.service";
import { listLibrary } from "@/services/library.service";
import { indexTextRange } from "@/services/searchIndex.service";
import { listRequiredRevisions } from "@/utils/revisions";

const MANIFEST_FORMAT_VERSION = 1;

// The stored text and its full-text index take about this multiple of the downloaded text.
const INDEX_SIZE_FACTOR = 2;

async function updateDownloadState(context, revisionId, download) {
  await setDownloadState(context.database, revisionId, download);
  context.notifyChanged(["Library"]);
}

async function ensureManifest({ database, api }, revisionId) {
  if (await isManifestStored(database, revisionId)) return;
  const manifest = await getManifest(api, revisionId);
  if (manifest.formatVersion !== MANIFEST_FORMAT_VERSION) {
    const message = `formatVersion must be ${MANIFEST_FORMAT_VERSION}, got ${manifest.formatVersion}`;
    throw new DownloadError("unavailable", message);
  }
  await saveManifest(database, revisionId, manifest);
}

async function downloadTextRange(context, revisionId, textRange, signal) {
  const { durable } = context.files;
  const path = `${INCOMING_DIRECTORY}/${textRange.sha256}.json`;
  const url = getTextRangeUrl(revisionId, textRange.firstPage);
  await downloadFile(context, { ...textRange, url, path }, { signal });
  const { pages } = JSON.parse(await durable.readText(path));
  await durable.remove(path);
  await indexTextRange(context, { revisionId, pages });
  await markTextRangeIndexed(context.database, revisionId, textRange.firstPage);
}

async function downloadTextRanges(context, revisionId, textRanges, { signal, onByteCountChange }) {
  for (const textRange of textRanges) {
    await downloadTextRange(context, revisionId, textRange, signal);
    onByteCountChange(textRange.byteCount);
  }
}

async function downloadContent(context, revisionId, { signal, onProgress }) {
  await ensureManifest(context, revisionId);
  const pageFiles = await listPageFiles(context, revisionId);
  const missingPageFiles = await findMissingFiles(context, pageFiles);
  const textRanges = await listUnindexedTextRanges(context.database, revisionId);
  const textByteCount = sumByteCounts(textRanges);
  const imageByteCount = sumByteCounts(missingPageFiles);
  await checkFreeSpace(context, imageByteCount + textByteCount * INDEX_SIZE_FACTOR);

  const totalByteCount = sumByteCounts(pageFiles) + textByteCount;
  let remainingByteCount = imageByteCount + textByteCount;
  function onByteCountChange(difference) {
    remainingByteCount -= difference;
    onProgress(1 - remainingByteCount / totalByteCount);
  }
  onByteCountChange(0);

  // Indexing runs while images arrive. Both must end before a failure lets another pass start.
  const results = await Promise.allSettled([
    transferFiles(context, missingPageFiles, { signal, onByteCountChange }),
    downloadTextRanges(context, revisionId, textRanges, { signal, onByteCountChange }),
  ]);
  const failure = results.find(({ status }) => status === "rejected");
  if (failure) throw failure.reason;
}

/** @type {import("@/services/download/downloadWorker").DownloadJob["download"]} */
export async function downloadRequiredRevisions(context, signal) {
  const revisions = listRequiredRevisions(await listLibrary(context));
  let isComplete = true;
  for (const revision of revisions.filter(({ downloadState }) => downloadState !== "ready")) {
    if (signal.aborted) return false;
    if (!(await context.downloadPolicy.isPermitted(revision.id))) continue;
    const error = await runTrackedDownload(context, {
      id: revision.id,
      byteCount: revision.byteCount,
      signal,
      updateState: (download) => updateDownloadState(context, revision.id, download),
      download: (onProgress) => downloadContent(context, revision.id, { signal, onProgress }),
    });
    if (isConnectionLost(error)) return false;
    if (error) {
      isComplete = false;
    } else {
      // The revision that this one supersedes frees space for the next download.
      await removeUnusedRevisions(context);
      await reanchorItems(context, { documentId: revision.documentId, revisionId: revision.id });
    }
  }
  return isComplete;
}
