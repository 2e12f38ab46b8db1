// Downloads and reads the change lists. A list outlives its revision's pages, so that a crew member
// who skipped revisions can read the changes of each offline.

import { ApiError } from "@/api/apiError";
import { getChangeLists, getChangeListUrl } from "@/api/changes.api";
import { getOutline } from "@/db/manifest.repository";
import { getProperty, setProperty } from "@/db/property.repository";
import { loadRevisionText } from "@/services/anchoring/revisionText";
import { findPassagePage } from "@/services/anchoring/textAnchor";
import { removeUnusedFiles } from "@/services/download/removeUnusedFiles";
import { isConnectionLost } from "@/services/download/trackedDownload.service";
import {
  DownloadError,
  downloadFiles,
  findMissingFiles,
} from "@/services/download/transfer.service";
import { listLibrary } from "@/services/library.service";

const ENTRIES_KEY = "changeLists";
const DIRECTORY = "changes";
// The server replaces the middle of a long passage with this.
const OMISSION_MARK = "[…]";

/** @type {import("@/services/sync/pull.service").Collection} */
export const changeListsCollection = {
  name: "change-lists",
  tags: ["Changes"],
  fetchSnapshot: getChangeLists,
  async applySnapshot(transaction, { items }, context) {
    await setProperty(transaction, ENTRIES_KEY, items);
    transaction.afterCommit(context.requestDownloads);
  },
};

/**
 * Returns each revision whose list compares it with the revision that the library shows before it.
 * After a withdrawal, the list against the withdrawn revision is therefore never shown.
 */
async function listComparedRevisions(context) {
  const entries = (await getProperty(context.database, ENTRIES_KEY)) ?? [];
  const entryByRevisionId = new Map(entries.map((entry) => [entry.revisionId, entry]));
  return (await listLibrary(context)).flatMap((document) =>
    document.revisions.flatMap((revision, index) => {
      const entry = entryByRevisionId.get(revision.id);
      if (!entry || entry.baseRevisionId !== document.revisions[index + 1]?.id) return [];
      const { sha256, byteCount, changedPageCount } = entry;
      const path = `${DIRECTORY}/${sha256}.json`;
      const file = { url: getChangeListUrl(revision.id), path, sha256, byteCount };
      return [{ revision, isRemoved: document.isRemoved, changedPageCount, file }];
    }),
  );
}

async function listRequiredLists(context) {
  return (await listComparedRevisions(context)).filter(({ isRemoved }) => !isRemoved);
}

async function removeUnusedLists(context) {
  const usedFiles = (await listRequiredLists(context)).map(({ file }) => file);
  await removeUnusedFiles(context.files.durable, DIRECTORY, usedFiles);
}

async function downloadLists(context, signal, isSelected) {
  let isComplete = true;
  for (const { revision, file } of await listRequiredLists(context)) {
    if (signal.aborted) return false;
    if (!isSelected(revision) || !(await context.downloadPolicy.isPermitted(revision.id))) continue;
    if ((await findMissingFiles(context, [file])).length === 0) continue;
    try {
      await downloadFiles(context, [file], { signal });
      context.notifyChanged(["Changes"]);
    } catch (error) {
      if (signal.aborted || isConnectionLost(error)) return false;
      if (!(error instanceof ApiError || error instanceof DownloadError)) throw error;
      // The screens say that the list is not on the device, and the next pass tries again.
      isComplete = false;
    }
  }
  return isComplete;
}

/** @returns {import("@/services/download/downloadWorker").DownloadJob} */
function createDownloadJob(isSelected) {
  return {
    removeUnused: removeUnusedLists,
    download: (context, signal) => downloadLists(context, signal, isSelected),
  };
}

/** Runs before the page images, so that a revision that is ready has its list. */
export const currentChangeListsJob = createDownloadJob(({ isSuperseded }) => !isSuperseded);

/** Runs after the page images, so that a long history does not delay the QRH. */
export const earlierChangeListsJob = createDownloadJob(({ isSuperseded }) => isSuperseded);

export async function getChangedPageCounts(context) {
  const lists = await listComparedRevisions(context);
  return Object.fromEntries(lists.map((list) => [list.revision.id, list.changedPageCount]));
}

/**
 * Returns `{ state: "ready", changedPageCount, isRewritten, sections }` with an id on each section
 * and change, or the state "notCompared" or "notDownloaded" with no sections.
 */
export async function getChangeList(context, revisionId) {
  const { durable } = context.files;
  const lists = await listComparedRevisions(context);
  const file = lists.find(({ revision }) => revision.id === revisionId)?.file;
  if (!file) return { state: "notCompared", sections: [] };
  if ((await durable.getSize(file.path)) === null) return { state: "notDownloaded", sections: [] };
  if ((await findMissingFiles(context, [file], { checkHashes: true })).length > 0) {
    context.requestDownloads();
    return { state: "notDownloaded", sections: [] };
  }
  const changeList = JSON.parse(await durable.readText(file.path));
  const sections = changeList.sections.map(({ title, changes }, sectionIndex) => ({
    id: String(sectionIndex),
    title,
    changes: changes.map((change, index) => ({ ...change, id: `${sectionIndex}-${index}`, title })),
  }));
  return { ...changeList, state: "ready", sections };
}

/**
 * Returns the page of the stored revision `revisionId` that holds the passage of an earlier
 * revision's `change`, or else the first page of its section. Returns null if it has neither.
 */
export async function findChangePage({ database }, { revisionId, change: { title, segments } }) {
  const [text] = segments
    .filter(({ kind }) => kind !== "removed")
    .map((segment) => segment.text)
    .join("")
    .split(OMISSION_MARK);
  const { bodyIndex } = await loadRevisionText(database, revisionId);
  const sections = (await getOutline(database, revisionId)).filter((item) => item.title === title);
  const sectionPage = sections.length === 1 ? sections[0].page : null;
  return findPassagePage(bodyIndex, { text, heading: title ?? "" }) ?? sectionPage;
}
