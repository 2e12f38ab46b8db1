// Notes and tabs. The model holds each item's current texts: those that no writer has seen and
// replaced. A note keeps them all, a tab keeps one, and a deletion is final.
import assert from "node:assert/strict";

import { createAnnotation, updateNote } from "@/services/annotations/annotations.service";
import { listItems, moveItem, removeItem } from "@/services/annotations/items.service";
import { createTab, updateTab } from "@/services/annotations/tabs.service";
import { listLibrary } from "@/services/library.service";

import { assertDevicesAgree, assertSameMembers, fetchItems } from "../assertions";

const getText = (item) => item.label ?? item.body;
const splitTexts = (item) => getText(item).match(/text-\d+/g);
const describeItem = (item) => [item.id, getText(item)];

async function findLocation(context) {
  const [document] = await listLibrary(context);
  const revisionId = document?.readableRevision?.id;
  return revisionId && { documentId: document.id, revisionId, page: 1 };
}

async function listDeviceItems(context) {
  const location = await findLocation(context);
  const items = location ? await listItems(context, location) : [];
  return items.sort((a, b) => getText(a).localeCompare(getText(b)));
}

function defineCreation(create) {
  return {
    weight: 2,
    async run({ context, model, createText }) {
      const location = await findLocation(context);
      if (!location) return false;
      const text = createText();
      const { id } = await create(context, location, text);
      model.textsByItemId.set(id, new Set([text]));
    },
  };
}

function defineChange(weight, kind, change) {
  return {
    weight,
    async run(step) {
      const items = await listDeviceItems(step.context);
      const item = step.pick(items.filter((candidate) => candidate.kind === kind));
      return item ? change(step, item) : false;
    },
  };
}

function defineEdit(weight, kind, update) {
  return defineChange(weight, kind, async ({ context, model, createText }, item) => {
    const text = createText();
    await update(context, item, text);
    const texts = model.textsByItemId.get(item.id)?.add(text);
    splitTexts(item).forEach((seenText) => texts?.delete(seenText));
  });
}

async function deleteItem({ context, model }, { id }) {
  await removeItem(context, id);
  model.textsByItemId.delete(id);
}

async function verify({ model, api, contexts }) {
  const records = [...(await fetchItems(api, "annotations")), ...(await fetchItems(api, "tabs"))];
  const items = records.filter(({ isDeleted }) => !isDeleted);
  const itemIds = items.map(({ id }) => id);
  assertSameMembers(itemIds, model.textsByItemId.keys(), "notes and tabs on the server");
  for (const item of items) {
    const texts = model.textsByItemId.get(item.id);
    if (item.kind === "note") {
      const storedTexts = splitTexts(item).filter((text) => texts.has(text));
      assertSameMembers(storedTexts, texts, `texts of note "${item.body}"`);
    } else {
      assert(texts.has(item.label), `label must be one of ${[...texts]}, got ${item.label}`);
    }
  }
  const readDevice = async (context) => (await listDeviceItems(context)).map(describeItem);
  await assertDevicesAgree(contexts, readDevice, items.map(describeItem), "notes and tabs");
}

/** @type {import("../simulation").Feature} */
export const annotationsFeature = {
  createModel: () => ({ textsByItemId: new Map() }),
  verify,
  operations: {
    createNote: defineCreation((context, location, body) =>
      createAnnotation(context, { ...location, body }),
    ),
    editNote: defineEdit(10, "note", (context, { id, body: baseBody }, body) =>
      updateNote(context, { id, body, baseBody }),
    ),
    moveNote: defineChange(2, "note", ({ context }, { id, revisionId }) =>
      moveItem(context, { id, revisionId, page: 1 }),
    ),
    deleteNote: defineChange(1, "note", deleteItem),
    createTab: defineCreation((context, location, label) =>
      createTab(context, { ...location, label, color: "blue" }),
    ),
    renameTab: defineEdit(5, "tab", (context, { id }, label) => updateTab(context, { id, label })),
    deleteTab: defineChange(1, "tab", deleteItem),
  },
};
