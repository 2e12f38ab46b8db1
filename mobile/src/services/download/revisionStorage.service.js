// Keeps the stored revisions truthful: finds damaged ones, and deletes those that nothing needs.

import { getPageImageUrl } from "@/api/documents.api";
import {
  deleteUnassignedDocuments,
  listStartedRevisionIds,
  markImageDamaged,
  resetDownloadState,
  resetInterruptedDownloads,
  setDownloadState,
} from "@/db/document.repository";
import {
  deleteManifest,
  getPageImage,
  listPageImages,
  listUnsharedImageHashes,
  resetIndexedTextRanges,
} from "@/db/manifest.repository";
import { carryReadingPositions } from "@/services/annotations/reanchoring.service";
import { findMissingFiles } from "@/services/download/transfer.service";
import { getPagePath, listLibrary } from "@/services/library.service";
import { deleteRevisionIndex } from "@/services/searchIndex.service";
import { listRetainedRevisionIds } from "@/utils/revisions";

function describePageFile(revisionId, image) {
  return {
    ...image,
    url: getPageImageUrl(revisionId, image.sha256),
    path: getPagePath(image.sha256),
  };
}

/** @returns {Promise<import("@/services/download/transfer.service").RemoteFile[]>} */
export async function listPageFiles({ database }, revisionId) {
  const images = await listPageImages(database, revisionId);
  return images.map((image) => describePageFile(revisionId, image));
}

/** The manifest goes last: it is the record from which an interrupted removal resumes. */
async function removeRevisionContent(context, revisionId) {
  const { database, files } = context;
  await resetDownloadState(database, revisionId);
  context.notifyChanged(["Library"]);
  await resetIndexedTextRanges(database, revisionId);
  await deleteRevisionIndex(context, revisionId);
  for (const sha256 of await listUnsharedImageHashes(database, revisionId)) {
    await files.durable.remove(getPagePath(sha256));
  }
  await deleteManifest(database, revisionId);
  context.notifyChanged(["StorageUsage"]);
}

/** Deletes the files and text of revisions that are unassigned, removed or superseded. */
export async function removeUnusedRevisions(context) {
  const documents = await listLibrary(context);
  const openIds = [...context.openRevisionGetters].map((getRevisionId) => getRevisionId());
  const retainedIds = listRetainedRevisionIds(documents, openIds);
  await carryReadingPositions(context, documents, retainedIds);
  for (const revisionId of await listStartedRevisionIds(context.database)) {
    if (!retainedIds.includes(revisionId)) await removeRevisionContent(context, revisionId);
  }
  await deleteUnassignedDocuments(context.database);
}

/**
 * Marks each ready revision that lacks a page as failed, so that the next download repairs it.
 * Sizes are compared; `checkHashes` also reads every file. Returns the ids of damaged revisions.
 */
export async function verifyStoredRevisions(context, { checkHashes = false } = {}) {
  const revisions = (await listLibrary(context)).flatMap((document) => document.revisions);
  const damagedIds = [];
  for (const { id } of revisions.filter(({ downloadState }) => downloadState === "ready")) {
    const pageFiles = await listPageFiles(context, id);
    if ((await findMissingFiles(context, pageFiles, { checkHashes })).length > 0) {
      await setDownloadState(context.database, id, { state: "failed", error: "corrupt" });
      context.notifyChanged(["Library"]);
      damagedIds.push(id);
    }
  }
  return damagedIds;
}

/** Corrects what a terminated process, or anything outside the app, left in storage. */
export async function recoverStoredRevisions(context) {
  await resetInterruptedDownloads(context.database);
  context.notifyChanged(["Library"]);
  await verifyStoredRevisions(context);
}

/** Checks a page that the reader could not decode, and starts the repair if it is damaged. */
export async function reportUnreadablePage(context, { revisionId, page }) {
  const image = await getPageImage(context.database, revisionId, page);
  const pageFiles = image ? [describePageFile(revisionId, image)] : [];
  if ((await findMissingFiles(context, pageFiles, { checkHashes: true })).length > 0) {
    await markImageDamaged(context.database, image.sha256);
    context.notifyChanged(["Library"]);
    context.requestDownloads();
  }
}
