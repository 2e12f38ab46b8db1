// Resumable, verified file downloads, for page images, text and lesson media alike. A file reaches
// its path only after its hash matches, so a file that exists is a file that is done.

import { ERROR_CATEGORY, isRetryable } from "@/api/apiError";
import { FILE_ERROR } from "@/utils/fileErrors";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

/** @typedef {{url: string, path: string, sha256: string, byteCount: number}} RemoteFile */

export const INCOMING_DIRECTORY = "incoming";

/** Downloads leave this much free, so that a note or a report can still be saved. */
export const RESERVED_BYTE_COUNT = 20_000_000;

export const CONCURRENT_DOWNLOAD_COUNT = 4;
const FILE_CHECKS_PER_SLICE = 100;

/** A failure of the content or the disk. `code` is "storage_full", "corrupt" or "unavailable". */
export class DownloadError extends Error {
  constructor(code, message, { requiredByteCount, cause } = {}) {
    super(message, { cause });
    this.name = "DownloadError";
    this.code = code;
    this.requiredByteCount = requiredByteCount;
  }
}

export function sumByteCounts(files) {
  return files.reduce((total, file) => total + file.byteCount, 0);
}

async function isFileIntact(fileStore, file, { byteCount, checkHashes }) {
  if (byteCount !== file.byteCount) return false;
  return !checkHashes || (await fileStore.getSha256(file.path)) === file.sha256;
}

/**
 * Returns the files that are absent or have the wrong size or, with `checkHashes`, the wrong hash.
 * It deletes the damaged ones, so that the next download replaces them.
 */
export async function findMissingFiles({ files }, expectedFiles, { checkHashes = false } = {}) {
  const missingFiles = [];
  for (const [index, file] of expectedFiles.entries()) {
    const byteCount = await files.durable.getSize(file.path);
    if (!(await isFileIntact(files.durable, file, { byteCount, checkHashes }))) {
      if (byteCount !== null) await files.durable.remove(file.path);
      missingFiles.push(file);
    }
    if ((index + 1) % FILE_CHECKS_PER_SLICE === 0) await yieldToEventLoop();
  }
  return missingFiles;
}

async function calculateShortfall({ files }, byteCount) {
  return byteCount + RESERVED_BYTE_COUNT - (await files.getFreeBytes());
}

/** Throws "storage_full" with the bytes to free, unless `byteCount` more bytes fit. */
export async function checkFreeSpace(context, byteCount) {
  const requiredByteCount = await calculateShortfall(context, byteCount);
  if (byteCount > 0 && requiredByteCount > 0) {
    const message = `storing ${byteCount} bytes needs ${requiredByteCount} more free bytes`;
    throw new DownloadError("storage_full", message, { requiredByteCount });
  }
}

/** Downloads one file and moves it to its path if its hash matches. */
export async function downloadFile(context, file, { signal, onProgress } = {}) {
  const { durable } = context.files;
  const temporaryPath = `${INCOMING_DIRECTORY}/${context.createId()}`;
  await context.api.download(durable, { url: file.url, path: temporaryPath, signal, onProgress });
  const sha256 = await durable.getSha256(temporaryPath);
  if (sha256 !== file.sha256) {
    await durable.remove(temporaryPath);
    throw new DownloadError(
      "corrupt",
      `${file.url} must have SHA-256 ${file.sha256}, got ${sha256}`,
    );
  }
  await durable.move(temporaryPath, file.path);
}

/** After a failure it starts no more files, and waits for those in flight. */
async function downloadUntilFailure(context, files, { signal, onByteCountChange }) {
  const remainingFiles = new Set(files);
  let firstError = null;

  async function downloadAndRecord(file) {
    let receivedByteCount = 0;
    const onProgress = (byteCount) => {
      onByteCountChange(byteCount - receivedByteCount);
      receivedByteCount = byteCount;
    };
    try {
      await downloadFile(context, file, { signal, onProgress });
      remainingFiles.delete(file);
    } catch (error) {
      firstError ??= error;
      onProgress(0);
    }
  }

  // Queueing a promise for each of thousands of files at once would block the JavaScript thread.
  let nextIndex = 0;
  async function runWorker() {
    while (!firstError && nextIndex < files.length) await downloadAndRecord(files[nextIndex++]);
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  return { error: firstError, remainingFiles: [...remainingFiles] };
}

/**
 * Downloads `files`, a few at a time. A connection that drops some requests is used for as long as
 * files still arrive; any other failure is thrown.
 * @param {RemoteFile[]} files
 * @param {{signal?: AbortSignal, onByteCountChange: (difference: number) => void}} options
 */
export async function transferFiles(context, files, options) {
  let missingFiles = files;
  while (missingFiles.length > 0) {
    const result = await downloadUntilFailure(context, missingFiles, options);
    const hasProgressed = result.remainingFiles.length < missingFiles.length;
    const canContinue = hasProgressed && result.error?.category === ERROR_CATEGORY.CONNECTION;
    if (result.error && !canContinue) throw result.error;
    missingFiles = result.remainingFiles;
  }
}

/**
 * Downloads the files that are not stored yet, if they fit.
 * @param {RemoteFile[]} files Each with its own path.
 * @param {{signal?: AbortSignal, onProgress?: (storedByteCount: number) => void, extraByteCount?: number}} options
 *   `extraByteCount` is space that the caller needs besides the files.
 */
export async function downloadFiles(context, files, options = {}) {
  const { signal, onProgress, extraByteCount = 0 } = options;
  const missingFiles = await findMissingFiles(context, files);
  await checkFreeSpace(context, sumByteCounts(missingFiles) + extraByteCount);

  let storedByteCount = sumByteCounts(files) - sumByteCounts(missingFiles);
  function onByteCountChange(difference) {
    storedByteCount += difference;
    onProgress?.(storedByteCount);
  }
  onProgress?.(storedByteCount);
  await transferFiles(context, missingFiles, { signal, onByteCountChange });
}

function isStorageFull(error) {
  // SQLite's drivers report SQLITE_FULL only in their message.
  return error.code === FILE_ERROR.STORAGE_FULL || /database or disk is full/.test(error.message);
}

/**
 * Returns what a screen says about a failed download: `{ error, requiredByteCount }`, where `error`
 * is "storage_full", "network", "corrupt" or "unavailable".
 */
export async function describeDownloadFailure(context, error, remainingByteCount) {
  if (error instanceof DownloadError) {
    return { error: error.code, requiredByteCount: error.requiredByteCount };
  }
  if (isStorageFull(error)) {
    const shortfall = await calculateShortfall(context, remainingByteCount);
    return { error: "storage_full", requiredByteCount: Math.max(shortfall, RESERVED_BYTE_COUNT) };
  }
  return { error: isRetryable(error) ? "network" : "unavailable" };
}
