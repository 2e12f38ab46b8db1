import { acceptMutationLocally, deleteMutations } from "@/services/sync/outbox.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { createSignedInDevice } from "@test/testDevice";

import {
  deleteMemo,
  installMemos,
  listMemos,
  MAX_MEMO_LENGTH,
  memoKind,
  saveMemo,
} from "./support/memos";

const PUT_MEMO = "PUT /memos";
const INVALID_TEXT = "x".repeat(MAX_MEMO_LENGTH + 1);

let device;
let server;
let serverMemos;

beforeEach(async () => {
  device = await createSignedInDevice((fakeServer) => (serverMemos = installMemos(fakeServer)));
  server = device.server;
});

afterEach(() => jest.restoreAllMocks());

const startSave = (text, id = "a") => device.call(saveMemo, { id, text });
const listOutbox = () => device.call(listOutboxItems);
const listLocalTexts = async () => (await device.call(listMemos)).map(({ text }) => text);
const listSentBodies = () => server.listRequests(PUT_MEMO).map(({ body }) => body);
const editOnServer = (fields) => serverMemos.set("a", { id: "a", version: 9, ...fields });

async function save(text, id) {
  await startSave(text, id);
  await device.waitForSync();
}

describe("coalescing", () => {
  test("unsent edits of one record become one request", async () => {
    await device.setOnline(false);
    await save("first");
    await save("second");

    await device.setOnline(true);

    expect(listSentBodies()).toMatchObject([{ text: "second" }]);
  });

  test("a record created, edited and deleted offline reaches the server only as a tombstone", async () => {
    await device.setOnline(false);
    await save("first");
    await save("second");
    await device.call(deleteMemo, "a");

    await device.setOnline(true);

    expect(listSentBodies()).toEqual([{ isDeleted: true, mutationId: expect.any(String) }]);
  });

  test("a deletion after a create whose response was lost deletes the server's record", async () => {
    server.loseResponse(PUT_MEMO);
    await save("first");
    await device.call(deleteMemo, "a");

    await device.sync();

    expect(serverMemos.get("a").isDeleted).toBe(true);
    expect(await listLocalTexts()).toEqual([]);
  });

  test("a payload is replayed unchanged after its first send, and a later edit follows it", async () => {
    server.loseResponse(PUT_MEMO);
    await save("first");
    await save("second");

    await device.sync();

    const [original, replay, edit] = listSentBodies();
    expect(replay).toEqual(original);
    expect(edit).toMatchObject({ text: "second", baseVersion: 1 });
    expect(await listOutbox()).toEqual([]);
  });
});

describe("concurrent edits", () => {
  test("an edit during its save is sent with the version of that save's response", async () => {
    const hold = server.holdResponse(PUT_MEMO);
    await startSave("first");
    await hold.received;

    await startSave("second");
    hold.release();
    await device.waitForSync();

    expect(serverMemos.get("a")).toMatchObject({ text: "second", version: 2 });
  });

  test("an edit during a pull is not overwritten by the older snapshot", async () => {
    await save("first");
    const hold = server.holdResponse("GET /memos");
    const syncing = device.sync();
    await hold.received;

    await startSave("second");
    hold.release();
    await syncing;

    expect(await listLocalTexts()).toEqual(["second"]);
    expect(serverMemos.get("a").text).toBe("second");
  });
});

describe("failures", () => {
  test("an item in backoff blocks later items of its record only", async () => {
    server.fail(`${PUT_MEMO}/a`);
    await save("first");

    await save("second");
    await save("other", "b");

    expect(listSentBodies().map(({ text }) => text)).toEqual(["first", "other"]);
  });

  test("a refused edit keeps its text through a pull", async () => {
    await save("first");
    await save(INVALID_TEXT);

    await device.sync();

    expect(await listLocalTexts()).toEqual([INVALID_TEXT]);
  });

  test("an edit made while a refused item was in flight replaces it", async () => {
    const hold = server.holdResponse(PUT_MEMO);
    await startSave(INVALID_TEXT);
    await hold.received;

    await startSave("corrected");
    hold.release();
    await device.waitForSync();

    expect(serverMemos.get("a").text).toBe("corrected");
    expect(await listOutbox()).toEqual([]);
  });

  test.each(["preparePayload", "send", "applyResponse"])(
    "a fault in %s keeps its item and does not stop the others",
    async (hookName) => {
      jest.spyOn(console, "error").mockImplementation();
      jest.spyOn(memoKind, hookName).mockRejectedValueOnce(new TypeError("hook failed"));
      await device.setOnline(false);
      await save("first");
      await save("other", "b");

      await device.setOnline(true);

      expect(await listOutbox()).toMatchObject([{ entityId: "a", state: "retrying" }]);
    },
  );
});

describe("409", () => {
  beforeEach(() => save("first"));

  test("NEEDS_CHOICE holds the item and keeps the local text through a pull", async () => {
    editOnServer({ text: "console" });
    await save("mine");

    await device.sync();

    expect(await listOutbox()).toMatchObject([{ state: "conflict" }]);
    expect(await listLocalTexts()).toEqual(["mine"]);
  });

  test("after deleteMutations a pull applies the snapshot that it had skipped", async () => {
    editOnServer({ text: "console" });
    await save("mine");
    await device.sync();

    const context = device.getContext();
    await context.database.transaction((transaction) =>
      deleteMutations(context, transaction, { kind: memoKind, entityId: "a" }),
    );
    await device.sync();

    expect(await listLocalTexts()).toEqual(["console"]);
  });

  test("RESOLVED completes the item", async () => {
    editOnServer({ isDeleted: true });

    await save("stale edit");

    expect(await listOutbox()).toEqual([]);
    expect(await listLocalTexts()).toEqual([]);
  });

  test("FAILED marks the item failed with the code", async () => {
    server.fail(PUT_MEMO, { status: 409, code: "closed" });

    await save("late edit");

    expect(await listOutbox()).toMatchObject([{ state: "failed", lastError: { code: "closed" } }]);
  });
});

describe("mergeUserRecords", () => {
  beforeEach(() => save("first"));

  test("a tombstone removes the local record", async () => {
    editOnServer({ isDeleted: true });

    await device.sync();

    expect(await listLocalTexts()).toEqual([]);
  });

  test("a record that the server lacks is kept and sent again", async () => {
    serverMemos.clear();

    await device.sync();

    expect(await listLocalTexts()).toEqual(["first"]);
    expect(serverMemos.get("a").text).toBe("first");
  });
});

test("a context with acceptMutationLocally writes no outbox row and needs no API client", async () => {
  const context = { ...device.getContext(), api: null };
  context.dispatchMutation = (transaction, mutation) =>
    acceptMutationLocally(context, transaction, mutation);

  await saveMemo(context, { id: "a", text: "local" });

  expect(await listLocalTexts()).toEqual(["local"]);
  expect(await listOutbox()).toEqual([]);
});
