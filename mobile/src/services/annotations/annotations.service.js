// Highlights and notes, in one document and across the library.
import { countFlaggedItems, listDocumentIds } from "@/db/anchoredItem.repository";
import {
  createTarget,
  listItems,
  listItemsByLocation,
  positionItems,
  requireItem,
  saveAnchoredItem,
} from "@/services/annotations/items.service";
import { queueItem } from "@/services/annotations/itemSync.service";
import { listLibrary } from "@/services/library.service";
import { ServiceError } from "@/services/serviceError";
import { validateNoteBody } from "@/utils/annotationRules";

function checkBody(body, isRequired) {
  const message = validateNoteBody(body, { isRequired });
  if (message) throw new ServiceError("invalid", message);
}

const getFirstWord = (item) => item.ranges[0]?.firstWord ?? -1;

function compareItems(a, b) {
  return b.needsReview - a.needsReview || a.page - b.page || getFirstWord(a) - getFirstWord(b);
}

/** Returns the highlights and notes of a revision: those that need review, then in page order. */
export async function listAnnotations(context, { documentId, revisionId }) {
  const items = await listItems(context, { documentId, revisionId });
  return items.filter((item) => item.kind !== "tab").sort(compareItems);
}

/** Creates a highlight on `range`, a note on it if there is a `body`, or a note on the page. */
export async function createAnnotation(context, { documentId, body = "", ...location }) {
  checkBody(body, !location.range);
  const kind = body.trim() ? "note" : "highlight";
  const item = { id: context.createId(), kind, documentId, body: body.trim() };
  return saveAnchoredItem(context, createTarget(location), () => item);
}

/** `baseBody` is the text that the editor opened with, in case a pull has changed it since. */
export function updateNote(context, { id, body, baseBody }) {
  return context.database.transaction(async (transaction) => {
    const item = await requireItem(transaction, id);
    checkBody(body, item.anchorText === "");
    await queueItem(context, transaction, { ...item, body: body.trim() }, baseBody ?? item.body);
  });
}

/** An item that is in order today may need review in the revision that is about to take effect. */
function createEntries(items, upcomingItems = []) {
  const upcomingReviewById = new Map(upcomingItems.map((item) => [item.id, item.review]));
  return items
    .map((item) => {
      const upcomingReview = !item.needsReview && upcomingReviewById.get(item.id);
      return upcomingReview ? { ...item, review: upcomingReview, needsReview: true } : item;
    })
    .filter((item) => item.kind !== "tab" || item.needsReview)
    .sort(compareItems);
}

/** Returns each document's items in the revision that `getRevision(document)` returns, by its id. */
async function getItemsByDocumentId(context, documents, getRevision) {
  const itemLists = await listItemsByLocation(
    context,
    documents.map((document) => ({
      documentId: document.id,
      revisionId: getRevision(document)?.id,
    })),
  );
  return new Map(documents.map(({ id }, index) => [id, itemLists[index]]));
}

/**
 * Returns `{ documentId, title, code, entries }` for each document with a highlight, a note or a
 * tab that needs review. `title` is null for a document that is no longer assigned.
 */
export async function listNotebook(context) {
  const library = await listLibrary(context);
  const annotatedIds = await listDocumentIds(context.database);
  const unassignedIds = annotatedIds.filter(
    (id) => !library.some((document) => document.id === id),
  );
  const documents = [
    ...library.filter(({ id }) => annotatedIds.includes(id)),
    ...unassignedIds.map((id) => ({ id, title: null })),
  ];
  const itemsById = await getItemsByDocumentId(
    context,
    documents,
    (document) => document.readableRevision,
  );
  const upcomingItemsById = await getItemsByDocumentId(
    context,
    documents.filter((document) => document.upcomingRevision),
    (document) => document.upcomingRevision,
  );
  return documents
    .map(({ id, title, code }) => {
      const entries = createEntries(itemsById.get(id), upcomingItemsById.get(id));
      return { documentId: id, title, code, entries };
    })
    .filter((group) => group.entries.length > 0);
}

/** Counts the entries that listNotebook marks as needing review, without reading the others. */
export async function countEntriesToReview(context) {
  const locations = (await listLibrary(context)).flatMap((document) =>
    [document.readableRevision, document.upcomingRevision]
      .filter(Boolean)
      .map((revision) => ({ documentId: document.id, revisionId: revision.id })),
  );
  await positionItems(context, locations);
  const revisionIds = locations.map(({ revisionId }) => revisionId);
  return countFlaggedItems(context.database, revisionIds);
}
