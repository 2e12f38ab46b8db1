// Opens a stored revision for the reader, and remembers the last page viewed.

import { markRevisionOpened } from "@/db/document.repository";
import { getOutline, listPages } from "@/db/manifest.repository";
import { saveReadingPosition } from "@/db/readingPosition.repository";
import { findLastPage } from "@/services/annotations/reanchoring.service";
import { getLibraryDocument } from "@/services/library.service";

/** Opens `revisionId`, or else the document's readable revision. Null if that is not stored. */
export async function openDocument(context, { documentId, revisionId }) {
  const { database, clock } = context;
  const document = await getLibraryDocument(context, documentId);
  const revision = revisionId
    ? document?.revisions.find(({ id }) => id === revisionId)
    : document?.readableRevision;
  if (!revision?.isReadable) return null;

  const outline = await getOutline(database, revision.id);
  const pages = await listPages(database, revision.id);
  const lastPage = await findLastPage(context, revision);
  if (!revision.openedAt) {
    await markRevisionOpened(database, revision.id, clock.now().toISOString());
    context.notifyChanged(["Library"]);
  }
  return {
    document,
    revision,
    outline,
    pages,
    lastPage,
  };
}

/**
 * Keeps the files of the revision that a reader shows, even after a newer one supersedes it.
 * `getRevisionId` returns undefined while the reader shows none. Returns the release function.
 */
export function retainOpenRevision({ openRevisionGetters, requestDownloads }, getRevisionId) {
  openRevisionGetters.add(getRevisionId);
  return () => {
    openRevisionGetters.delete(getRevisionId);
    requestDownloads();
  };
}

export async function saveLastPage(context, { documentId, revisionId, page }) {
  const viewedAt = context.clock.now().toISOString();
  await saveReadingPosition(context.database, { documentId, revisionId, page, viewedAt });
  context.notifyChanged(["ReadingPosition"]);
}
