import { randomUUID } from "node:crypto";

import {
  getAcknowledgements,
  getBulletinProgress,
  getBulletins,
  postAcknowledgement,
  putBulletinProgress,
} from "@/api/compliance.api";
import { getDocuments } from "@/api/documents.api";

import { openContractServer } from "./contractServer";

const STRING = expect.any(String);
const DEVICE_TIME = "2026-03-01T18:05:00.123Z";

let server, api, bulletins, bulletin, itemIds;

beforeEach(async () => {
  server = await openContractServer();
  api = await server.signIn();
  bulletins = (await getBulletins(api)).items;
  bulletin = bulletins.find(({ checklist }) => checklist.length > 0);
  itemIds = bulletin.checklist.map(({ id }) => id);
});

function putProgress(changes) {
  return putBulletinProgress(api, bulletin.id, { mutationId: randomUUID(), ...changes });
}

function acknowledge(fields, client = api) {
  const defaults = { id: randomUUID(), targetType: "bulletin", ackedAt: DEVICE_TIME };
  return postAcknowledgement(client, { ...defaults, checkedItemIds: [], ...fields });
}

test("GET /bulletins lists blocks and checklist items", () => {
  expect(bulletin).toMatchObject({
    level: STRING,
    title: STRING,
    publishedAt: STRING,
    requiresAck: true,
  });
  expect(bulletin.blocks[0]).toMatchObject({ id: STRING, kind: STRING, html: STRING });
  expect(bulletin.checklist[0]).toEqual({ id: STRING, text: STRING, required: true });
});

test.each([getBulletins, getBulletinProgress, getAcknowledgements])(
  "%p answers 304 to its ETag",
  async (getSnapshot) => {
    const { etag } = await getSnapshot(api);

    expect(await getSnapshot(api, etag)).toBeNull();
  },
);

describe("PUT /bulletins/:id/progress", () => {
  // Ticks accumulate, and the real server keeps those of the previous test.
  beforeEach(() => putProgress({ uncheckedItemIds: itemIds }));

  test("stores the ticks, without unknown ids", async () => {
    await putProgress({ checkedItemIds: [itemIds[0], randomUUID()] });

    const { items } = await getBulletinProgress(api);
    expect(items).toMatchObject([{ bulletinId: bulletin.id, checkedItemIds: [itemIds[0]] }]);
  });

  test("keeps the stored ticks when checkedItemIds is absent", async () => {
    await putProgress({ checkedItemIds: [itemIds[1]] });

    const progress = await putProgress({ readAt: DEVICE_TIME });

    expect(progress.checkedItemIds).toEqual([itemIds[1]]);
  });

  test("ignores a replay that arrives after a later change", async () => {
    const changes = { mutationId: randomUUID(), checkedItemIds: itemIds };
    await putProgress(changes);
    await putProgress({ uncheckedItemIds: [itemIds[0]] });

    expect((await putProgress(changes)).checkedItemIds).toEqual(itemIds.slice(1));
  });

  test("keeps the earliest readAt", async () => {
    await putProgress({ readAt: DEVICE_TIME });

    const progress = await putProgress({
      readAt: "2026-04-01T00:00:00Z",
    });

    expect(new Date(progress.readAt)).toEqual(new Date(DEVICE_TIME));
  });
});

describe("POST /acks", () => {
  test("stores the device time of a revision's acknowledgement", async () => {
    const revisions = (await getDocuments(api)).items.flatMap((document) => document.revisions);
    const revision = revisions.find(({ requiresAck }) => requiresAck);

    const record = await acknowledge({ targetType: "revision", targetId: revision.id });

    expect(record).toMatchObject({ contentHash: revision.contentHash, syncedAt: STRING });
    expect(new Date(record.ackedAt)).toEqual(new Date(DEVICE_TIME));
  });

  test("returns the first record for a duplicate, and stores no second one", async () => {
    const fields = { targetId: bulletin.id, checkedItemIds: itemIds };
    const first = await acknowledge(fields);

    const duplicate = await acknowledge({ ...fields, ackedAt: "2026-04-01T00:00:00Z" });

    const { items } = await getAcknowledgements(api);
    expect(duplicate).toEqual(first);
    expect(items.filter(({ targetId }) => targetId === bulletin.id)).toEqual([first]);
  });

  test("refuses an incomplete checklist", async () => {
    const fields = { targetId: bulletin.id, checkedItemIds: [itemIds[0]] };

    await expect(acknowledge(fields, await server.signIn("cabin"))).rejects.toMatchObject({
      status: 400,
      code: "checklist_incomplete",
    });
  });

  test("refuses a target that requires no acknowledgement", async () => {
    const targetId = bulletins.find(({ requiresAck }) => !requiresAck).id;

    await expect(acknowledge({ targetId })).rejects.toMatchObject({
      status: 400,
      code: "acknowledgement_not_required",
    });
  });

  test("answers 404 for an unknown target", async () => {
    await expect(acknowledge({ targetId: randomUUID() })).rejects.toMatchObject({ status: 404 });
  });
});
