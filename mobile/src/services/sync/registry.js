// Everything that the sync engine sends, pulls and downloads. A feature adds its entries here.

import {
  acknowledgementKind,
  acknowledgementsCollection,
} from "@/services/acknowledgements.service";
import {
  annotationKind,
  annotationsCollection,
  tabKind,
  tabsCollection,
} from "@/services/annotations/itemSync.service";
import {
  bulletinProgressCollection,
  bulletinProgressKind,
  bulletinsCollection,
} from "@/services/bulletins.service";
import {
  changeListsCollection,
  currentChangeListsJob,
  earlierChangeListsJob,
} from "@/services/changes.service";
import { downloadRequiredRevisions } from "@/services/download/revisionDownload.service";
import {
  recoverStoredRevisions,
  removeUnusedRevisions,
} from "@/services/download/revisionStorage.service";
import { documentsCollection } from "@/services/library.service";
import {
  newsletterReadKind,
  newsletterReadsCollection,
  newslettersCollection,
} from "@/services/newsletters.service";
import { photoDownloadJob } from "@/services/reports/photos.service";
import { REPORT_KINDS } from "@/services/reports/reportMutations";
import { reportsCollection } from "@/services/reports/reportsCollection";
import { coursesCollection } from "@/services/training/courses.service";
import {
  downloadCourseMedia,
  removeUnusedMedia,
  verifyStoredMedia,
} from "@/services/training/media.service";
import { progressCollection, progressKind } from "@/services/training/progressSync.service";

/** @type {import("@/services/sync/outbox.service").OutboxKind[]} */
export const OUTBOX_KINDS = [
  acknowledgementKind,
  bulletinProgressKind,
  annotationKind,
  tabKind,
  ...REPORT_KINDS,
  progressKind,
  newsletterReadKind,
];

/**
 * In pull order. Acknowledgements come first, so a new device never asks for one twice.
 * Change lists precede documents, whose pull starts the downloads.
 * @type {import("@/services/sync/pull.service").Collection[]}
 */
export const COLLECTIONS = [
  acknowledgementsCollection,
  changeListsCollection,
  documentsCollection,
  bulletinsCollection,
  bulletinProgressCollection,
  annotationsCollection,
  tabsCollection,
  reportsCollection,
  coursesCollection,
  progressCollection,
  newslettersCollection,
  newsletterReadsCollection,
];

/**
 * In download order.
 * @type {import("@/services/download/downloadWorker").DownloadJob[]}
 */
export const DOWNLOAD_JOBS = [
  currentChangeListsJob,
  {
    recover: recoverStoredRevisions,
    removeUnused: removeUnusedRevisions,
    download: downloadRequiredRevisions,
  },
  earlierChangeListsJob,
  photoDownloadJob,
  { recover: verifyStoredMedia, removeUnused: removeUnusedMedia, download: downloadCourseMedia },
];

export function getOutboxKind(name) {
  const kind = OUTBOX_KINDS.find((candidate) => candidate.name === name);
  if (!kind) throw new Error(`outbox kind "${name}" is not in OUTBOX_KINDS`);
  return kind;
}
