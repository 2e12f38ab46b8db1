import { randomUUID } from "node:crypto";

import {
  deleteAnnotation,
  deleteTab,
  getAnnotations,
  getTabs,
  postAnnotation,
  postTab,
} from "@/api/annotations.api";
import { createAnchor } from "@/services/anchoring/anchor";
import { createRevisionText } from "@/services/anchoring/revisionText";
import { createPageText } from "@test/factories/pageText";

import { openContractServer } from "./contractServer";

const NOTE = { kind: "note", body: "Original", baseBody: "" };

let server, api, item;

beforeEach(async () => {
  server = await openContractServer();
  api = await server.signIn();
  const page = { ...createPageText("ENGINE\nSet 250 kt\nAPU\nSet 250 kt"), edgeLines: [] };
  const revisionText = await createRevisionText(randomUUID(), [page], ["a".repeat(64)]);
  const ranges = [{ page: 1, firstWord: 2, lastWord: 3 }];
  item = {
    id: randomUUID(),
    documentId: randomUUID(),
    revisionId: revisionText.revisionId,
    page: 1,
    anchorText: "250 kt",
    anchor: await createAnchor(revisionText, { page: 1, ranges }),
  };
});

const createWrite = (fields) => ({ ...item, mutationId: randomUUID(), ...fields });

describe.each([
  ["/annotations", getAnnotations, postAnnotation, deleteAnnotation, NOTE],
  ["/tabs", getTabs, postTab, deleteTab, { label: "Engine Fire", color: "violet", order: 0 }],
])("%s", (_, getItems, postItem, deleteItem, fields) => {
  const findItem = async (client) =>
    (await getItems(client)).items.find(({ id }) => id === item.id);

  test("GET returns the record that POST stored, with the app's whole anchor", async () => {
    const record = await postItem(api, createWrite(fields));

    expect(record).toMatchObject({ ...item, isDeleted: false, updatedAt: expect.any(String) });
    expect(await findItem(api)).toEqual(record);
  });

  test("a replayed POST does not undo a later one", async () => {
    const write = createWrite(fields);
    await postItem(api, write);
    await postItem(api, createWrite({ ...fields, page: 2 }));

    expect((await postItem(api, write)).page).toBe(2);
  });

  test("POST after DELETE returns a tombstone", async () => {
    await deleteItem(api, item.id);

    expect(await postItem(api, createWrite(fields))).toMatchObject({
      id: item.id,
      isDeleted: true,
    });
  });

  test("another user does not receive the record", async () => {
    await postItem(api, createWrite(fields));

    expect(await findItem(await server.signIn("cabin"))).toBeUndefined();
  });

  test("POST refuses text that is too long", async () => {
    const write = createWrite({ ...fields, body: "x".repeat(4001), label: "x".repeat(25) });

    await expect(postItem(api, write)).rejects.toMatchObject({ code: "invalid" });
  });
});

test("POST /annotations keeps both texts of concurrent edits", async () => {
  await postAnnotation(api, createWrite(NOTE));
  await postAnnotation(api, createWrite({ ...NOTE, baseBody: "Original", body: "Phone" }));

  const write = createWrite({ ...NOTE, baseBody: "Original", body: "Tablet" });

  expect((await postAnnotation(api, write)).body).toBe("Phone\n\n---\n\nTablet");
});
