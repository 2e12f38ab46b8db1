import { findChangePage, getChangedPageCounts, getChangeList } from "@/services/changes.service";
import { getLibraryDocument, removeDocumentFiles } from "@/services/library.service";
import { createChange, createSection } from "@test/factories/changes";
import { createSignedInDevice } from "@test/testDevice";

let device, server, document, first, second;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
  document = server.publishDocument();
  [first] = document.revisions;
  second = server.publishRevision(document, { effectiveDate: "2026-03-01" });
});

function publishList(revision, baseRevision, title = "Crosswind") {
  server.publishChangeList(revision, baseRevision, { sections: [createSection(title)] });
}

async function readTitles(revision) {
  return (await device.call(getChangeList, revision.id)).sections.map(({ title }) => title);
}

const listStoredFiles = () => device.getContext().files.durable.list("changes");

test("the list of a skipped revision is readable offline", async () => {
  publishList(second, first);
  server.publishRevision(document, { effectiveDate: "2026-04-01" });
  await device.sync();

  await device.setOnline(false);

  expect(await readTitles(second)).toEqual(["Crosswind"]);
});

test("a list that the server finishes after the revision arrives with the next sync", async () => {
  await device.sync();
  publishList(second, first);

  await device.sync();

  expect(await readTitles(second)).toEqual(["Crosswind"]);
});

test("a list against a revision that is no longer the previous one is not shown", async () => {
  publishList(second, first);
  await device.sync();
  server.publishRevision(document, { effectiveDate: "2026-02-01" });

  await device.sync();

  expect(await device.call(getChangeList, second.id)).toMatchObject({ state: "notCompared" });
  expect(await device.call(getChangedPageCounts)).toEqual({});
});

test("a list that was computed again replaces the stored one", async () => {
  publishList(second, first);
  await device.sync();
  publishList(second, first, "Tailwind");

  await device.sync();

  expect(await readTitles(second)).toEqual(["Tailwind"]);
  expect(await listStoredFiles()).toHaveLength(1);
});

test("a failed list download does not keep the revision from the device", async () => {
  publishList(second, first);
  server.fail(`GET /revisions/${second.id}/changes`, { status: 500 });

  await device.sync();

  expect((await device.call(getLibraryDocument, document.id)).downloadState).toBe("ready");
  expect(await device.call(getChangeList, second.id)).toMatchObject({ state: "notDownloaded" });
});

test("a damaged list is downloaded again", async () => {
  publishList(second, first);
  await device.sync();
  const [{ path, byteCount }] = await listStoredFiles();
  await device.getContext().files.durable.writeBytes(path, new Uint8Array(byteCount));

  await device.call(getChangeList, second.id);
  await device.waitForSync();

  expect(await readTitles(second)).toEqual(["Crosswind"]);
});

test("removing a document deletes its lists", async () => {
  publishList(second, first);
  await device.sync();

  await device.call(removeDocumentFiles, document.id);
  await device.waitForSync();

  expect(await listStoredFiles()).toEqual([]);
});

describe("findChangePage", () => {
  const PASSAGE = "Maximum crosswind 15 kt";
  const change = { ...createChange(), title: "Crosswind" };
  const outline = [{ title: "Crosswind", level: 0, page: 2, top: 0 }];

  test.each([
    ["follows a passage that moved", { pages: ["Cover", "Fuel", PASSAGE], outline }, 3],
    ["returns the section of an edited passage", { pages: ["Cover", "Limit 12 kt"], outline }, 2],
    ["returns null without the passage or its section", { pages: ["Cover", "Fuel"] }, null],
  ])("%s", async (_name, content, expectedPage) => {
    const latest = server.publishRevision(document, { effectiveDate: "2026-04-01", ...content });
    await device.sync();

    expect(await device.call(findChangePage, { revisionId: latest.id, change })).toBe(expectedPage);
  });
});
