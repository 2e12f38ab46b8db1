import {
  countEntriesToReview,
  listAnnotations,
  listNotebook,
  updateNote,
} from "@/services/annotations/annotations.service";
import {
  confirmItem,
  moveItem,
  removeItem,
  restoreItem,
} from "@/services/annotations/items.service";
import { reorderTabs, updateTab } from "@/services/annotations/tabs.service";
import { getLibraryDocument } from "@/services/library.service";
import { openDocument, saveLastPage } from "@/services/reading.service";
import { createAnnotatedManual, findPhraseRange } from "@test/factories/annotations";

const COVER = "Operations Manual of Larkspur Air for all crew members.";
const LIMITS =
  "Crosswind limits\nMaximum crosswind on compacted snow is 20 kt.\nGusts are included.";
const NEW_LIMITS = LIMITS.replace("20 kt", "15 kt");
const APPROACH = "Visual approach\nA visual approach at night is permitted over flat terrain.";
const INSERTED = "Lithium batteries\nSpare cells travel in the cabin only.";
const PAGES = [COVER, LIMITS, APPROACH];
const FUTURE = { effectiveDate: "2999-01-01" };

describe("creation", () => {
  test("marks a whole selection that is longer than its anchorText", async () => {
    const text = Array.from({ length: 80 }, (_, index) => `word${index}`).join(" ");
    const manual = await createAnnotatedManual([text]);
    await manual.annotate(1, text);

    await manual.revise([COVER, text]);

    const [annotation] = await manual.listAnnotations();
    expect(annotation.anchorText).toHaveLength(200);
    expect(annotation.ranges).toEqual([{ page: 2, firstWord: 0, lastWord: 79 }]);
  });

  test.each([
    ["an empty page note", (manual) => manual.annotate(1, null, " ")],
    ["a note over 4,000 characters", (manual) => manual.annotate(1, null, "x".repeat(4001))],
    ["a tab label over 24 characters", (manual) => manual.addTab(1, "x".repeat(25))],
  ])("refuses %s", async (_, create) => {
    await expect(create(await createAnnotatedManual(PAGES))).rejects.toMatchObject({
      code: "invalid",
    });
  });
});

describe("re-anchoring", () => {
  test("moves a highlight, a page note and a tab past an inserted page", async () => {
    const manual = await createAnnotatedManual(PAGES);
    await manual.annotate(2, "compacted snow");
    await manual.annotate(2, null, "Winter");
    await manual.addTab(2);

    await manual.revise([COVER, INSERTED, LIMITS, APPROACH]);

    const items = [...(await manual.listAnnotations()), ...(await manual.listTabs())];
    expect(items).toMatchObject(Array(3).fill({ page: 3, needsReview: false }));
  });

  test("carries the last page viewed before the old revision is deleted", async () => {
    const { device, document, firstTarget, revise } = await createAnnotatedManual(PAGES);
    await device.call(saveLastPage, { ...firstTarget, page: 3 });

    await revise([COVER, INSERTED, LIMITS, APPROACH]);

    expect((await device.call(getLibraryDocument, document.id)).lastPage).toBe(4);
  });

  test("opens a future revision at the content last viewed", async () => {
    const { device, firstTarget, revise } = await createAnnotatedManual(PAGES);
    await device.call(saveLastPage, { ...firstTarget, page: 3 });

    const revisionId = await revise([INSERTED, ...PAGES], FUTURE);

    expect((await device.call(openDocument, { ...firstTarget, revisionId })).lastPage).toBe(4);
  });

  test("anchors or flags every item on a device that skipped two revisions", async () => {
    const manual = await createAnnotatedManual([...PAGES, ""]);
    await manual.annotate(2, "Gusts are included.");
    await manual.annotate(3, "at night");
    await manual.addTab(4);
    await manual.revise([INSERTED, ...PAGES]);
    await manual.revise([INSERTED, COVER, NEW_LIMITS]);

    const newDevice = await manual.addDevice();

    expect(await manual.listAnnotations(newDevice)).toMatchObject([
      { anchorText: "at night", needsReview: true },
      { anchorText: "Gusts are included.", needsReview: false, page: 3 },
    ]);
    expect(await manual.listTabs(newDevice)).toMatchObject([{ needsReview: true }]);
  });

  test("confirmItem clears the flag on another device too", async () => {
    const manual = await createAnnotatedManual(PAGES);
    const id = await manual.annotate(2, "is 20 kt.");
    const revisionId = await manual.revise([COVER, NEW_LIMITS]);
    const otherDevice = await manual.addDevice();

    await manual.device.call(confirmItem, { id, revisionId });
    await manual.device.sync();
    await otherDevice.sync();

    expect(await manual.listAnnotations(otherDevice)).toMatchObject([
      { anchorText: "is 15 kt.", needsReview: false },
    ]);
  });

  test("confirmItem leaves the position in the other stored revision", async () => {
    const { device, firstTarget, annotate, revise } = await createAnnotatedManual(PAGES);
    const id = await annotate(2, "is 20 kt.");
    const revisionId = await revise([INSERTED, COVER, NEW_LIMITS], FUTURE);

    await device.call(confirmItem, { id, revisionId });
    await device.sync();

    expect(await device.call(listAnnotations, firstTarget)).toMatchObject([
      { page: 2, needsReview: false },
    ]);
  });

  test("moveItem anchors a flagged item to a new selection", async () => {
    const manual = await createAnnotatedManual(PAGES);
    const id = await manual.annotate(3, "at night", "Brief it");
    const revisionId = await manual.revise([COVER, INSERTED]);

    const range = findPhraseRange(INSERTED, "Spare cells");
    await manual.device.call(moveItem, { id, revisionId, page: 2, range });

    expect(await manual.listAnnotations()).toMatchObject([
      { anchorText: "Spare cells", body: "Brief it", page: 2, needsReview: false },
    ]);
  });

  test("a page note is flagged on every device when a limit on its page changes", async () => {
    const manual = await createAnnotatedManual(PAGES);
    await manual.annotate(2, null, "20 kt on snow");

    await manual.revise([COVER, NEW_LIMITS]);

    expect(await manual.listAnnotations(await manual.addDevice())).toMatchObject([
      { page: 2, review: { reason: "pageValueChanged" } },
    ]);
  });

  test("a tab is not flagged when a limit on its page changes", async () => {
    const manual = await createAnnotatedManual(PAGES);
    await manual.addTab(2);

    await manual.revise([COVER, NEW_LIMITS]);

    expect(await manual.listTabs()).toMatchObject([{ page: 2, needsReview: false }]);
  });

  test("countEntriesToReview counts only the entry that a future revision changes", async () => {
    const { device, annotate, revise } = await createAnnotatedManual(PAGES);
    await annotate(1, "Larkspur Air");
    await annotate(2, "compacted snow");

    await revise([COVER, NEW_LIMITS], FUTURE);

    expect(await device.call(countEntriesToReview)).toBe(1);
  });

  test("listNotebook flags an entry that a future revision changes", async () => {
    const { device, annotate, revise } = await createAnnotatedManual(PAGES);
    await annotate(2, "compacted snow");

    const revisionId = await revise([COVER, NEW_LIMITS], FUTURE);

    const [{ entries }] = await device.call(listNotebook);
    expect(entries).toMatchObject([{ review: { reason: "numberChanged", revisionId } }]);
  });
});

describe("sync", () => {
  async function createSharedNote() {
    const manual = await createAnnotatedManual(PAGES);
    const id = await manual.annotate(2, "compacted snow", "Original");
    const otherDevice = await manual.addDevice();
    await otherDevice.setOnline(false);
    return { ...manual, id, otherDevice };
  }

  const listBodies = (items) => items.map((item) => item.body);

  test("an edit from a stale device does not restore a deleted note", async () => {
    const { device, otherDevice, id, listAnnotations: listOn } = await createSharedNote();
    await device.call(removeItem, id);
    await device.waitForSync();

    await otherDevice.call(updateNote, { id, body: "Stale" });
    await otherDevice.setOnline(true);

    expect([await listOn(otherDevice), device.server.listAnnotations()]).toEqual([[], []]);
  });

  test("concurrent edits of a note keep both texts", async () => {
    const { device, otherDevice, id, listAnnotations: listOn } = await createSharedNote();
    await device.call(updateNote, { id, body: "From the phone" });
    await device.waitForSync();

    await otherDevice.call(updateNote, { id, body: "From the" });
    await otherDevice.call(updateNote, { id, body: "From the tablet" });
    await otherDevice.setOnline(true);

    expect(listBodies(await listOn(otherDevice))).toEqual([
      "From the phone\n\n---\n\nFrom the tablet",
    ]);
  });

  test.each([
    ["its save is in flight", "POST /annotations"],
    ["a pull is running", "GET /annotations"],
  ])("an edit made while %s survives and is sent", async (_, request) => {
    const { device, id, listAnnotations: listOn } = await createSharedNote();
    const hold = device.server.holdResponse(request);
    await device.call(updateNote, { id, body: "First" });
    const sync = device.sync();
    await hold.received;

    await device.call(updateNote, { id, body: "Second" });
    hold.release();
    await sync;

    expect(listBodies([...(await listOn()), ...device.server.listAnnotations()])).toEqual([
      "Second",
      "Second",
    ]);
  });

  test("a note created, edited and deleted offline never reaches the server", async () => {
    const { device, annotate } = await createAnnotatedManual(PAGES);
    await device.setOnline(false);
    const id = await annotate(1, null, "Draft");
    await device.call(updateNote, { id, body: "Edited" });
    await device.call(removeItem, id);

    await device.setOnline(true);

    expect(device.server.listRequests("POST /annotations")).toEqual([]);
  });

  test("a note deleted after a lost response does not remain on the server", async () => {
    const { device, annotate } = await createAnnotatedManual(PAGES);
    device.server.loseResponse("POST /annotations");
    const id = await annotate(1, null, "Draft");
    await device.waitForSync();
    await device.setOnline(false);

    await device.call(removeItem, id);
    await device.setOnline(true);

    expect(device.server.listAnnotations()).toEqual([]);
  });

  test("restoreItem undoes a deletion that the server has accepted", async () => {
    const { device, id, listAnnotations: listOn } = await createSharedNote();
    const deletion = await device.call(removeItem, id);
    await device.sync();

    await device.call(restoreItem, deletion);
    await device.sync();

    expect(listBodies([...(await listOn()), ...device.server.listAnnotations()])).toEqual([
      "Original",
      "Original",
    ]);
  });

  test("a note that the server lost is sent again", async () => {
    const { device } = await createSharedNote();
    await device.sync();
    device.server.deleteAnnotationRecords();

    await device.sync();

    expect(listBodies(device.server.listAnnotations())).toEqual(["Original"]);
  });

  test("another device receives the order and labels of tabs", async () => {
    const manual = await createAnnotatedManual(PAGES);
    const ids = [await manual.addTab(2, "Limits"), await manual.addTab(3, "Approach")];
    await manual.device.call(reorderTabs, { ids: [ids[1], ids[0]] });
    await manual.device.call(updateTab, { id: ids[0], label: "Wind" });

    const tabs = await manual.listTabs(await manual.addDevice());

    expect(tabs.map((tab) => tab.label)).toEqual(["Approach", "Wind"]);
  });

  test("the notes of an unassigned document stay after its files go", async () => {
    const { device, document } = await createSharedNote();
    device.server.unassignDocument(document);

    await device.sync();

    expect(await device.getContext().files.durable.list("pages")).toEqual([]);
    expect(await device.call(listNotebook)).toMatchObject([
      { title: null, entries: [{ body: "Original", page: 2, revisionId: null }] },
    ]);
  });
});
