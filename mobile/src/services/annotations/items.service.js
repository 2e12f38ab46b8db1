// What highlights, notes and tabs have in common: an anchor, a review, and deletion with undo.
import {
  filterUnpositionedLocations,
  getItem,
  listPositionedItems,
  listPositions,
  savePositions,
} from "@/db/anchoredItem.repository";
import { getRevision } from "@/db/document.repository";
import { addPageValues, createAnchor } from "@/services/anchoring/anchor";
import { loadRevisionText } from "@/services/anchoring/revisionText";
import { queueDeletion, queueItem } from "@/services/annotations/itemSync.service";
import { reanchorItems } from "@/services/annotations/reanchoring.service";
import { ServiceError } from "@/services/serviceError";
import { MAX_ANCHOR_TEXT_LENGTH } from "@/utils/annotationRules";
import { formatPassage } from "@/utils/text/formatPassage";

export async function requireItem(database, id) {
  const item = await getItem(database, id);
  if (!item) throw new ServiceError("not_found", `item ${id} does not exist`);
  return item;
}

/** Derives the missing positions in each `{ documentId, revisionId }` of `locations`. */
export async function positionItems(context, locations) {
  for (const location of await filterUnpositionedLocations(context.database, locations)) {
    await reanchorItems(context, location);
  }
}

/** Returns the items of each `{ documentId, revisionId }` of `locations`, as listItems does. */
export async function listItemsByLocation(context, locations) {
  await positionItems(context, locations);
  return listPositionedItems(context.database, locations);
}

/** Returns a document's items at their positions in `revisionId`, which may be null. */
export async function listItems(context, { documentId, revisionId }) {
  const [items] = await listItemsByLocation(context, [{ documentId, revisionId }]);
  return items;
}

/** Only a selection is quoted to the user, so a note that moves to a page keeps its old quote. */
function getAnchorText(item, { ranges, passage }) {
  if (item.kind !== "tab" && ranges.length === 0) return item.anchorText ?? "";
  const characters = Array.from(formatPassage(passage?.text ?? ""));
  if (characters.length <= MAX_ANCHOR_TEXT_LENGTH) return characters.join("");
  return `${characters.slice(0, MAX_ANCHOR_TEXT_LENGTH - 1).join("")}…`;
}

/**
 * Anchors the item that `readItem(transaction)` returns at `target`, and stores and queues it. Its
 * positions in other revisions stay as they are.
 */
export async function saveAnchoredItem(context, target, readItem) {
  const { revisionId, page, ranges } = target;
  const revisionText = await loadRevisionText(context.database, revisionId);
  const textAnchor = await createAnchor(revisionText, target);
  return context.database.transaction(async (transaction) => {
    const storedItem = await readItem(transaction);
    // A tab only marks a position, but a note may repeat any limit of its page.
    const anchor =
      storedItem.kind === "tab" ? textAnchor : addPageValues(revisionText, page, textAnchor);
    const anchorText = getAnchorText(storedItem, anchor);
    const item = { ...storedItem, revisionId, page, anchor, anchorText };
    const { id, updatedAt } = await queueItem(context, transaction, item, item.body);
    await savePositions(transaction, revisionId, [{ itemId: id, updatedAt, page, ranges }]);
    return { id };
  });
}

export function createTarget({ revisionId, page, range }) {
  const ranges = range ? [{ page, firstWord: range.firstWord, lastWord: range.lastWord }] : [];
  return { revisionId, page, ranges };
}

/** Anchors an item to `range` of `page`, or to the page itself. */
export function moveItem(context, { id, ...location }) {
  return saveAnchoredItem(context, createTarget(location), (transaction) =>
    requireItem(transaction, id),
  );
}

/** Accepts the position that a flagged item has in `revisionId`. */
export async function confirmItem(context, { id, revisionId }) {
  const positions = await listPositions(context.database, id);
  const position = positions.find((candidate) => candidate.revisionId === revisionId);
  if (!position) throw new ServiceError("not_found", `item ${id} is not in revision ${revisionId}`);
  return saveAnchoredItem(context, position, (transaction) => requireItem(transaction, id));
}

/** Returns what restoreItem needs to undo the deletion. */
export function removeItem(context, id) {
  return context.database.transaction(async (transaction) => {
    const item = await requireItem(transaction, id);
    const positions = await listPositions(transaction, id);
    await queueDeletion(context, transaction, item);
    return { item, positions };
  });
}

/** A tombstone is final on every device, so the item comes back under a new id. */
export function restoreItem(context, { item, positions }) {
  return context.database.transaction(async (transaction) => {
    const copy = { ...item, id: context.createId() };
    const { id, updatedAt } = await queueItem(context, transaction, copy);
    for (const position of positions) {
      if (!(await getRevision(transaction, position.revisionId))) continue;
      await savePositions(transaction, position.revisionId, [
        { ...position, itemId: id, updatedAt },
      ]);
    }
    return { id };
  });
}
