// Downloads lesson media and keeps its stored state truthful. A file arrives in parts that are
// verified one by one, so a long video resumes and is never held in memory.

import { getMediaPartUrl } from "@/api/training.api";
import { getStoredCourse, listStoredCourses, setCourseDownloadState } from "@/db/course.repository";
import { removeUnusedFiles } from "@/services/download/removeUnusedFiles";
import { isConnectionLost, runTrackedDownload } from "@/services/download/trackedDownload.service";
import {
  downloadFiles,
  findMissingFiles,
  sumByteCounts,
} from "@/services/download/transfer.service";
import { TRAINING_TAGS } from "@/services/training/progressSync.service";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

const MEDIA_DIRECTORY = "media";

// iOS chooses the decoder of a local video by its extension.
const EXTENSION_BY_CONTENT_TYPE = { "image/png": "png", "image/jpeg": "jpg", "video/mp4": "mp4" };

/** Media is stored by hash, so courses and editions share their identical files. */
export function getMediaPath({ sha256, contentType }) {
  return `${MEDIA_DIRECTORY}/${sha256}.${EXTENSION_BY_CONTENT_TYPE[contentType]}`;
}

function listMediaFiles(course) {
  return course.media.map((media) => ({ ...media, path: getMediaPath(media) }));
}

/** @returns {import("@/services/download/transfer.service").RemoteFile[]} */
function listPartFiles(course, media) {
  return media.parts.map((part, index) => ({
    ...part,
    url: getMediaPartUrl(course.id, media.sha256, index),
    path: `${MEDIA_DIRECTORY}/${media.sha256}.${index}.part`,
  }));
}

async function updateDownloadState(context, course, download) {
  await setCourseDownloadState(context.database, course, download);
  context.notifyChanged([...TRAINING_TAGS, "CourseMedia"]);
}

async function joinParts({ files: { durable } }, course, file) {
  const partPaths = listPartFiles(course, file).map(({ path }) => path);
  await durable.concatenate(partPaths, file.path);
  for (const path of partPaths) await durable.remove(path);
}

async function downloadMissingMedia(context, course, { signal, onProgress }) {
  const missingFiles = await findMissingFiles(context, listMediaFiles(course));
  const totalByteCount = sumByteCounts(course.media);
  const storedByteCount = totalByteCount - sumByteCounts(missingFiles);
  if (missingFiles.length === 0) return;

  const partFiles = missingFiles.flatMap((file) => listPartFiles(course, file));
  await downloadFiles(context, partFiles, {
    signal,
    // While a file is joined, it is on the disk twice.
    extraByteCount: Math.max(...missingFiles.map(({ byteCount }) => byteCount)),
    onProgress: (byteCount) => onProgress((storedByteCount + byteCount) / totalByteCount),
  });
  for (const file of missingFiles) await joinParts(context, course, file);
}

/** @type {import("@/services/download/downloadWorker").DownloadJob["download"]} */
export async function downloadCourseMedia(context, signal) {
  const courses = await listStoredCourses(context.database);
  let isComplete = true;
  for (const course of courses.filter(({ downloadState }) => downloadState !== "ready")) {
    if (signal.aborted) return false;
    if (course.media.length > 0 && !(await context.downloadPolicy.isPermitted(course.id))) continue;
    const error = await runTrackedDownload(context, {
      id: course.id,
      byteCount: sumByteCounts(course.media),
      signal,
      updateState: (download) => updateDownloadState(context, course, download),
      download: (onProgress) => downloadMissingMedia(context, course, { signal, onProgress }),
    });
    if (isConnectionLost(error)) return false;
    if (error) isComplete = false;
  }
  return isComplete;
}

/** Deletes the files that no assigned course shows, and the parts that no download needs. */
export async function removeUnusedMedia({ database, files }) {
  const courses = await listStoredCourses(database);
  const partFiles = courses
    .filter(({ downloadState }) => downloadState !== "ready")
    .flatMap((course) => course.media.flatMap((media) => listPartFiles(course, media)));
  const usedFiles = [...courses.flatMap(listMediaFiles), ...partFiles];
  await removeUnusedFiles(files.durable, MEDIA_DIRECTORY, usedFiles);
}

/** Hashes a part at a time, because a whole video does not fit in memory. */
async function hasDamagedPart({ files: { durable } }, file) {
  let offset = 0;
  for (const { sha256, byteCount } of file.parts) {
    if ((await durable.getSha256(file.path, { offset, byteCount })) !== sha256) return true;
    offset += byteCount;
    await yieldToEventLoop();
  }
  return false;
}

/**
 * Marks each ready course that lacks a file as failed, so that the next download repairs it.
 * Sizes are compared; `checkHashes` also reads each file, and deletes a damaged one.
 */
export async function verifyStoredMedia(context, { checkHashes = false } = {}) {
  const courses = await listStoredCourses(context.database);
  for (const course of courses.filter(({ downloadState }) => downloadState === "ready")) {
    const files = listMediaFiles(course);
    for (const file of checkHashes ? files : []) {
      const hasExpectedSize = (await context.files.durable.getSize(file.path)) === file.byteCount;
      if (hasExpectedSize && (await hasDamagedPart(context, file))) {
        await context.files.durable.remove(file.path);
      }
    }
    if ((await findMissingFiles(context, files)).length > 0) {
      await updateDownloadState(context, course, { state: "failed", error: "corrupt" });
    }
  }
}

/** Checks the stored files after a slide could not show one, and starts their repair. */
export async function repairCourseMedia(context) {
  await verifyStoredMedia(context, { checkHashes: true });
  context.requestDownloads();
}

/** Starts or retries the download on any connection, and returns without waiting for it. */
export async function requestCourseDownload(context, courseId) {
  context.downloadPolicy.permit([courseId]);
  await verifyStoredMedia(context);
  context.requestDownloads();
}

/** Returns the URI of each of the course's files that is on the device, by hash. */
export async function getMediaUris({ database, files }, courseId) {
  const course = await getStoredCourse(database, courseId);
  const uriBySha256 = {};
  for (const { sha256, path, byteCount } of course ? listMediaFiles(course) : []) {
    if ((await files.durable.getSize(path)) === byteCount) {
      uriBySha256[sha256] = files.durable.getUri(path);
    }
  }
  return uriBySha256;
}
