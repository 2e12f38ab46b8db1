// Derives where highlights, notes, tabs and the last page viewed lie in each stored revision.
import pLimit from "p-limit";

import { listUnpositionedItems, savePositions } from "@/db/anchoredItem.repository";
import { getRevision } from "@/db/document.repository";
import { getReadingPosition, saveReadingPosition } from "@/db/readingPosition.repository";
import { createAnchor, locateAnchor } from "@/services/anchoring/anchor";
import { loadRevisionText } from "@/services/anchoring/revisionText";
import { mapInSlices } from "@/utils/mapInSlices";

const ITEMS_PER_BATCH = 100;

// The reader asks for tabs and annotations at once; the second call then finds nothing to do.
const runExclusively = pLimit(1);

async function isRevisionReadable(database, revisionId) {
  return Boolean((await getRevision(database, revisionId))?.isReadable);
}

async function positionRemainingItems(database, documentId, revisionId) {
  const query = { documentId, revisionId, limit: ITEMS_PER_BATCH };
  let items = await listUnpositionedItems(database, query);
  while (items.length > 0 && (await isRevisionReadable(database, revisionId))) {
    const revisionText = await loadRevisionText(database, revisionId);
    const positions = await mapInSlices(items, async (item) => ({
      ...(await locateAnchor(revisionText, item)),
      itemId: item.id,
      updatedAt: item.updatedAt,
    }));
    await savePositions(database, revisionId, positions);
    items = await listUnpositionedItems(database, query);
  }
}

/**
 * Gives a position in a stored revision to each item of the document that has none. It runs after
 * a download and before every read, so an interruption or a later pull leaves no item out.
 */
export function reanchorItems({ database }, { documentId, revisionId }) {
  return runExclusively(() => positionRemainingItems(database, documentId, revisionId));
}

/** Returns the page of `revision` that shows what the last page viewed showed. */
export async function findLastPage({ database }, revision) {
  const position = await getReadingPosition(database, revision.documentId);
  if (!position) return 1;
  const { revisionId, page } = position;
  if (revisionId === revision.id || !(await isRevisionReadable(database, revisionId))) {
    return Math.min(page, revision.pageCount);
  }
  const oldText = await loadRevisionText(database, revisionId);
  const anchor = await createAnchor(oldText, { page, ranges: [] });
  const newText = await loadRevisionText(database, revision.id);
  return (await locateAnchor(newText, { revisionId, page, anchor })).page;
}

/** Moves each last page viewed out of a revision that is about to be deleted. */
export async function carryReadingPositions(context, documents, retainedRevisionIds) {
  for (const { id, readableRevision } of documents) {
    const position = readableRevision && (await getReadingPosition(context.database, id));
    if (!position || retainedRevisionIds.includes(position.revisionId)) continue;
    const page = await findLastPage(context, readableRevision);
    await saveReadingPosition(context.database, {
      ...position,
      revisionId: readableRevision.id,
      page,
    });
  }
}
