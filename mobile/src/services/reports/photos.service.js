// A report's photos. Their files are in durable storage, because the system may purge its cache
// before a queued photo is uploaded.

import { ApiError, isRetryable } from "@/api/apiError";
import { getAttachmentUrl } from "@/api/reports.api";
import { getStoredReport, listStoredReports, storeReport } from "@/db/report.repository";
import { removeUnusedFiles } from "@/services/download/removeUnusedFiles";
import { DownloadError, downloadFile } from "@/services/download/transfer.service";
import {
  deleteStoredPhoto,
  photoKind,
  photoRemovalKind,
  queueContent,
  queueMutation,
  queuePhoto,
  REPORT_SCOPE,
} from "@/services/reports/reportMutations";
import { getPhotoPath, PHOTO_DIRECTORY } from "@/services/reports/reportRecords";
import { ServiceError } from "@/services/serviceError";
import { deleteMutations } from "@/services/sync/outbox.service";
import { FileError } from "@/utils/fileErrors";
import { logError } from "@/utils/logError";
import { MAX_PHOTO_COUNT } from "@/utils/reports/content";

async function getDraftWithPhotoCapacity(database, reportId) {
  const report = await getStoredReport(database, reportId);
  if (report?.status !== "draft" || report.isDeleted) {
    throw new ServiceError("not_editable", `report ${reportId} must be a draft to take a photo`);
  }
  if (report.photos.length >= MAX_PHOTO_COUNT) {
    throw new ServiceError("too_many_photos", `a report has at most ${MAX_PHOTO_COUNT} photos`);
  }
  return report;
}

/** The file is written inside the transaction, so that removeUnusedPhotos cannot run in between. */
export function addPhoto(context, { reportId, jpegBytes }) {
  return context.database.transaction(async (transaction) => {
    const report = await getDraftWithPhotoCapacity(transaction, reportId);
    const key = context.createId();
    await context.files.durable.writeBytes(getPhotoPath(key), jpegBytes);
    const photos = [...report.photos, { key, isUploaded: false }];
    await storeReport(transaction, { ...report, photos });
    await queuePhoto(context, transaction, reportId, key);
  });
}

/** @param {{reportId: string, source: "camera" | "library", photoPicker: object}} options */
export async function pickPhotos(context, { reportId, source, photoPicker }) {
  const report = await getDraftWithPhotoCapacity(context.database, reportId);
  const selectionLimit = MAX_PHOTO_COUNT - report.photos.length;
  const { isDenied, assets } = await photoPicker.pick({ source, selectionLimit });
  if (isDenied) throw new ServiceError("permission_denied", `access to the ${source} was denied`);
  for (const asset of assets) {
    await addPhoto(context, { reportId, jpegBytes: await photoPicker.convertToJpeg(asset) });
  }
}

/** Removes a draft's photo, or a photo that a queued report is still waiting to upload. */
export function removePhoto(context, { reportId, key }) {
  return context.database.transaction(async (transaction) => {
    const report = await getStoredReport(transaction, reportId);
    const photo = report?.photos.find((candidate) => candidate.key === key);
    if (!photo || (report.status !== "draft" && photo.isUploaded)) {
      throw new ServiceError("not_editable", `photo ${key} can no longer be removed`);
    }
    await deleteStoredPhoto(transaction, reportId, key);
    const isQueued = report.status === "queued";
    // An upload with no response may have arrived, so its removal must precede the submission.
    await deleteMutations(context, transaction, {
      kind: photoKind,
      entityId: reportId,
      isDeleted: ({ payload }) => payload.key === key || (isQueued && Boolean(payload.submittedAt)),
    });
    const removal = { kind: photoRemovalKind, reportId, payload: { key } };
    await queueMutation(context, transaction, removal);
    if (isQueued) await queueContent(context, transaction, report);
    transaction.afterCommit(context.requestDownloads);
  });
}

async function listPhotos(database) {
  const reports = await listStoredReports(database);
  return reports.flatMap(({ id, photos }) =>
    photos.map(({ key, sha256 }) => ({
      key,
      url: getAttachmentUrl(id, key),
      path: getPhotoPath(key),
      sha256,
    })),
  );
}

function removeUnusedPhotos({ database, files }) {
  return database.transaction(async (transaction) => {
    await removeUnusedFiles(files.durable, PHOTO_DIRECTORY, await listPhotos(transaction));
  });
}

/** Fetches the photos that were added on the desktop or on another device. */
async function downloadMissingPhotos(context, signal) {
  let isComplete = true;
  for (const photo of await listPhotos(context.database)) {
    if (!photo.sha256 || (await context.files.durable.getSize(photo.path)) !== null) continue;
    if (!(await context.downloadPolicy.isPermitted(photo.key))) continue;
    try {
      await downloadFile(context, photo, { signal });
      context.notifyChanged(REPORT_SCOPE.tags);
    } catch (error) {
      if (signal.aborted || isRetryable(error)) return false;
      const isExpected = [ApiError, DownloadError, FileError].some((type) => error instanceof type);
      if (!isExpected) logError("downloadMissingPhotos", error);
      isComplete = false;
    }
  }
  return isComplete;
}

/** Starts the download on any connection, and returns without waiting for it. */
export function requestPhotoDownload(context, key) {
  context.downloadPolicy.permit([key]);
  context.requestDownloads();
}

/** @type {import("@/services/download/downloadWorker").DownloadJob} */
export const photoDownloadJob = {
  removeUnused: removeUnusedPhotos,
  download: downloadMissingPhotos,
};
