import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { getLibraryDocument, getPagePath, listLibrary } from "@/services/library.service";
import { openDocument, retainOpenRevision, saveLastPage } from "@/services/reading.service";
import { getPageText } from "@/services/searchIndex.service";
import { readingApi } from "@/store/reading.store";
import { createTestDevice } from "@test/testDevice";

const BEFORE_EFFECTIVE_DATE = "2026-06-30T22:00:00Z";
const AFTER_EFFECTIVE_DATE = "2026-07-01T06:00:00Z";

let device, server, manual, oldRevision, newRevision;

beforeEach(async () => {
  device = await createTestDevice();
  server = device.server;
  device.clock.setTime(BEFORE_EFFECTIVE_DATE);
  manual = server.publishDocument({ pages: ["Shared", { text: "Old limit", label: "1-2" }] });
  [oldRevision] = manual.revisions;
  newRevision = server.publishRevision(manual, {
    pages: ["Shared", "New limit"],
    effectiveDate: "2026-07-01",
    requiresAck: true,
  });
  await device.signIn();
});

const open = (revisionId) => device.call(openDocument, { documentId: manual.id, revisionId });
const getManual = () => device.call(getLibraryDocument, manual.id);
const acknowledge = () =>
  device.call(acknowledgeTarget, { targetType: "revision", targetId: newRevision.id });

async function listStoredPaths() {
  return (await device.getContext().files.durable.list()).map(({ path }) => path).sort();
}

describe("a future revision", () => {
  test("does not displace the one in force", async () => {
    expect((await open()).revision.id).toBe(oldRevision.id);
  });

  test("opens by its id, marked as future", async () => {
    expect((await open(newRevision.id)).revision.isFuture).toBe(true);
  });

  test("opens by default after its effective date, offline", async () => {
    await device.setOnline(false);

    device.clock.setTime(AFTER_EFFECTIVE_DATE);

    expect((await open()).revision).toMatchObject({ id: newRevision.id, isInForce: true });
  });
});

describe("a superseded revision", () => {
  test("loses its own pages and text, and leaves the shared page", async () => {
    device.clock.setTime(AFTER_EFFECTIVE_DATE);

    await device.sync();

    const expectedPaths = server
      .getManifest(newRevision.id)
      .pages.map((page) => getPagePath(page.sha256));
    expect(await listStoredPaths()).toEqual(expectedPaths.sort());
    expect(await device.call(getPageText, { revisionId: oldRevision.id, page: 1 })).toBeNull();
  });

  test("stays in an open reader, with its files", async () => {
    const { initiate, select } = readingApi.endpoints.openDocument;
    await device.store.dispatch(initiate({ documentId: manual.id }));

    device.clock.setTime(AFTER_EFFECTIVE_DATE);
    device.adapters.appState.enterForeground();
    await device.waitForSync();

    const { data } = select({ documentId: manual.id })(device.store.getState());
    expect(data.revision.id).toBe(oldRevision.id);
    expect(await listStoredPaths()).toHaveLength(3);
  });

  test("is removed when the reader releases it", async () => {
    const release = device.call(retainOpenRevision, () => oldRevision.id);
    device.clock.setTime(AFTER_EFFECTIVE_DATE);
    await device.sync();

    release();
    await device.waitForSync();

    expect(await listStoredPaths()).toHaveLength(2);
  });
});

describe("the last page viewed", () => {
  beforeEach(() =>
    device.call(saveLastPage, { documentId: manual.id, revisionId: oldRevision.id, page: 2 }),
  );

  test("survives a relaunch", async () => {
    await device.relaunch();

    expect((await open()).lastPage).toBe(2);
  });

  test("is listed with its printed label", async () => {
    expect(await getManual()).toMatchObject({ lastPage: 2, lastPageLabel: "1-2" });
  });

  test("is limited to the page count of a shorter revision", async () => {
    server.publishRevision(manual, { pages: ["Only page"], effectiveDate: "2026-06-01" });

    await device.sync();

    expect((await open()).lastPage).toBe(1);
  });
});

describe("acknowledgeTarget for a revision", () => {
  test("is refused until that revision has been opened", async () => {
    await open();

    await expect(acknowledge()).rejects.toMatchObject({ code: "revision_not_opened" });
  });

  test("shows as queued offline", async () => {
    await device.setOnline(false);
    await open(newRevision.id);

    await acknowledge();

    expect((await getManual()).upcomingRevision).toMatchObject({
      needsAcknowledgement: false,
      acknowledgement: { syncState: "queued" },
    });
  });

  test("sends the time of the acknowledgement, not that of the reconnect", async () => {
    await device.setOnline(false);
    await open(newRevision.id);
    await acknowledge();

    device.clock.setTime(AFTER_EFFECTIVE_DATE);
    await device.setOnline(true);

    expect(server.listAcknowledgements()[0].ackedAt).toMatch(/^2026-06-30T22:0/);
  });
});

describe("an unassigned document", () => {
  test("leaves the library with its files and text", async () => {
    server.unassignDocument(manual);

    await device.sync();

    expect(await device.call(listLibrary)).toEqual([]);
    expect(await listStoredPaths()).toEqual([]);
    expect(await device.call(getPageText, { revisionId: newRevision.id, page: 1 })).toBeNull();
  });

  test("keeps its queued acknowledgement, which is sent later", async () => {
    server.fail("POST /acks");
    await open(newRevision.id);
    await acknowledge();
    server.unassignDocument(manual);
    await device.sync();

    server.clearFaults();
    await device.sync();

    expect(server.listAcknowledgements()).toMatchObject([{ targetId: newRevision.id }]);
  });
});
