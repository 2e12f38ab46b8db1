// The binder tabs of a document.
import { getItem, getNextTabOrder } from "@/db/anchoredItem.repository";
import {
  createTarget,
  listItems,
  requireItem,
  saveAnchoredItem,
} from "@/services/annotations/items.service";
import { queueItem } from "@/services/annotations/itemSync.service";
import { ServiceError } from "@/services/serviceError";
import { TAB_COLORS, validateTabLabel } from "@/utils/annotationRules";

function parseAppearance({ label, color }) {
  const message = validateTabLabel(label);
  if (message) throw new ServiceError("invalid", message);
  if (!TAB_COLORS.includes(color)) {
    throw new RangeError(`color must be one of ${TAB_COLORS.join(", ")}, got ${color}`);
  }
  return { label: label.trim(), color };
}

/** Tabs added on two devices can share an `order`; the id then sorts them alike on both. */
export async function listTabs(context, { documentId, revisionId }) {
  const items = await listItems(context, { documentId, revisionId });
  return items
    .filter((item) => item.kind === "tab")
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

export async function createTab(context, { documentId, revisionId, page, ...appearance }) {
  const tab = { ...parseAppearance(appearance), id: context.createId(), kind: "tab", documentId };
  return saveAnchoredItem(context, createTarget({ revisionId, page }), async (transaction) => ({
    ...tab,
    order: await getNextTabOrder(transaction, documentId),
  }));
}

export function updateTab(context, { id, ...changes }) {
  return context.database.transaction(async (transaction) => {
    const tab = await requireItem(transaction, id);
    await queueItem(context, transaction, { ...tab, ...parseAppearance({ ...tab, ...changes }) });
  });
}

/** Puts tabs in the order of `ids`. A tab that a pull deleted during the drag is skipped. */
export function reorderTabs(context, { ids }) {
  return context.database.transaction(async (transaction) => {
    for (const [order, id] of ids.entries()) {
      const tab = await getItem(transaction, id);
      if (tab && tab.order !== order) await queueItem(context, transaction, { ...tab, order });
    }
  });
}
