// Acknowledgements, read states and checklist ticks. The first two only grow. A tick ends as one of
// the devices last left it.
import assert from "node:assert/strict";

import { listAcknowledgements } from "@/db/acknowledgement.repository";
import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { listBulletins, markBulletinRead, setChecklistItem } from "@/services/bulletins.service";
import { listLibrary } from "@/services/library.service";
import { listNewsletters, markNewsletterRead } from "@/services/newsletters.service";
import { openDocument } from "@/services/reading.service";

import { assertDevicesAgree, assertSameMembers, fetchItems } from "../assertions";

/** The write resolves without effect if a pull has just removed the publication. */
function defineRead(list, markRead) {
  return {
    weight: 2,
    async run({ context, model, pick }) {
      const publication = pick((await list(context)).filter(({ readAt }) => !readAt));
      if (!publication) return false;
      await markRead(context, publication.id);
      model.readIds.add(publication.id);
    },
  };
}

async function acknowledge({ context, model }, targetType, targetId) {
  await acknowledgeTarget(context, { targetType, targetId });
  model.acknowledgedIds.add(targetId);
}

async function acknowledgeBulletin(step) {
  const bulletins = await listBulletins(step.context);
  const bulletin = step.pick(bulletins.filter((item) => item.needsAcknowledgement));
  return bulletin ? acknowledge(step, "bulletin", bulletin.id) : false;
}

async function acknowledgeRevision(step) {
  const [document] = await listLibrary(step.context);
  const opened = document && (await openDocument(step.context, { documentId: document.id }));
  return opened ? acknowledge(step, "revision", opened.revision.id) : false;
}

async function toggleChecklistItem({ context, device, model, pick }) {
  const bulletins = await listBulletins(context);
  const entry = pick(bulletins.flatMap((item) => item.checklist.map(({ id }) => [item, id])));
  if (!entry) return false;
  const [bulletin, itemId] = entry;
  const isChecked = !bulletin.checkedItemIds.includes(itemId);
  await setChecklistItem(context, { bulletinId: bulletin.id, itemId, isChecked });
  model.readIds.add(bulletin.id);
  model.ticksByItemId.set(itemId, { ...model.ticksByItemId.get(itemId), [device.name]: isChecked });
}

async function withdrawBulletin({ api, staffConsole, pick }) {
  const bulletin = pick(await fetchItems(api, "bulletins"));
  return bulletin ? staffConsole.withdrawBulletin({ bulletinId: bulletin.id }) : false;
}

async function verifyAcknowledgements({ model, api, contexts }) {
  const records = await fetchItems(api, "acks");
  const targetIds = records.map(({ targetId }) => targetId);
  assertSameMembers(targetIds, model.acknowledgedIds, "acknowledgements on the server");
  const readDevice = async ({ database }) =>
    (await listAcknowledgements(database)).map(({ id, syncState }) => [id, syncState]);
  const expected = records.map(({ id }) => [id, "synced"]);
  await assertDevicesAgree(contexts, readDevice, expected, "acknowledgements");
}

async function verifyBulletins({ model, api, contexts }) {
  const progressRecords = await fetchItems(api, "bulletin-progress");
  const bulletins = (await fetchItems(api, "bulletins")).map((bulletin) => ({
    ...bulletin,
    checkedItemIds: [],
    ...progressRecords.find(({ bulletinId }) => bulletinId === bulletin.id),
  }));
  for (const { id, readAt, checklist, checkedItemIds } of bulletins) {
    assert.equal(Boolean(readAt), model.readIds.has(id), `read state of bulletin ${id}`);
    for (const item of checklist) {
      const ticks = Object.values(model.ticksByItemId.get(item.id) ?? { initial: false });
      assert(ticks.includes(checkedItemIds.includes(item.id)), `tick of item ${item.id} is lost`);
    }
  }
  const describeBulletin = (item) => [
    item.id,
    Boolean(item.readAt),
    [...item.checkedItemIds].sort(),
  ];
  const readDevice = async (context) => (await listBulletins(context)).map(describeBulletin);
  await assertDevicesAgree(contexts, readDevice, bulletins.map(describeBulletin), "bulletins");
}

async function verifyNewsletters({ model, api, contexts }) {
  const readIds = (await fetchItems(api, "newsletter-reads")).map((read) => read.newsletterId);
  const newsletterIds = (await fetchItems(api, "newsletters")).map(({ id }) => id);
  const expectedIds = newsletterIds.filter((id) => model.readIds.has(id));
  assertSameMembers(readIds, expectedIds, "read newsletters on the server");
  const readDevice = async (context) =>
    (await listNewsletters(context)).filter(({ readAt }) => readAt).map(({ id }) => id);
  await assertDevicesAgree(contexts, readDevice, readIds, "read newsletters");
}

/** @type {import("../simulation").Feature} */
export const publicationsFeature = {
  createModel: () => ({ acknowledgedIds: new Set(), readIds: new Set(), ticksByItemId: new Map() }),
  async verify(state) {
    await verifyAcknowledgements(state);
    await verifyBulletins(state);
    await verifyNewsletters(state);
  },
  operations: {
    readBulletin: defineRead(listBulletins, markBulletinRead),
    readNewsletter: defineRead(listNewsletters, markNewsletterRead),
    toggleChecklistItem: { weight: 6, run: toggleChecklistItem },
    acknowledgeBulletin: { weight: 3, run: acknowledgeBulletin },
    acknowledgeRevision: { weight: 1, run: acknowledgeRevision },
    publishBulletin: { weight: 2, run: ({ staffConsole }) => staffConsole.publishBulletin() },
    withdrawBulletin: { weight: 1, run: withdrawBulletin },
    publishNewsletter: { weight: 1, run: ({ staffConsole }) => staffConsole.publishNewsletter() },
  },
};
