import { getDocuments, getManifest, getPageImageUrl, getTextRangeUrl } from "@/api/documents.api";
import { listLibrary } from "@/services/library.service";
import { createTestDevice } from "@test/testDevice";

import { openContractServer, openFileStore } from "./contractServer";

const STRING = expect.any(String);
const NUMBER = expect.any(Number);
const NOT_FOUND = { status: 404, code: "not_found" };

let server, api, snapshot, qrh;

beforeEach(async () => {
  server = await openContractServer();
  api = await server.signIn();
  snapshot = await getDocuments(api);
  qrh = snapshot.items.find(({ type }) => type === "qrh");
});

test("GET /documents lists each document with its revisions", () => {
  expect(qrh).toMatchObject({ id: STRING, title: STRING, code: STRING });
  expect(qrh.revisions[0]).toEqual({
    id: qrh.currentRevisionId,
    documentId: qrh.id,
    version: STRING,
    effectiveDate: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    summary: STRING,
    pageCount: NUMBER,
    byteCount: NUMBER,
    requiresAck: false,
    publishedAt: STRING,
    contentHash: STRING,
  });
});

test("GET /documents lists a future revision first, without making it current", () => {
  const manual = snapshot.items.find(({ revisions }) => revisions.length === 2);

  expect(manual.currentRevisionId).toBe(manual.revisions[1].id);
});

test("GET /documents answers 304 to its ETag", async () => {
  expect(await getDocuments(api, snapshot.etag)).toBeNull();
});

test("GET /revisions/:id/file returns the manifest", async () => {
  const manifest = await getManifest(api, qrh.currentRevisionId);

  expect(manifest).toMatchObject({ formatVersion: 1, outline: expect.any(Array) });
  expect(manifest.textRanges.at(-1).lastPage).toBe(qrh.revisions[0].pageCount);
  expect(manifest.pages[0]).toEqual({
    page: 1,
    label: STRING,
    width: NUMBER,
    height: NUMBER,
    sha256: STRING,
    byteCount: NUMBER,
    highContrastPalette: STRING,
    hasText: true,
    isBlank: false,
  });
});

test("a revision outside the user's audience answers 404", async () => {
  const cabinApi = await server.signIn("cabin");

  await expect(getManifest(cabinApi, qrh.currentRevisionId)).rejects.toMatchObject(NOT_FOUND);
});

test.each([
  ["page image", (revisionId) => getPageImageUrl(revisionId, "0".repeat(64))],
  ["text range", (revisionId) => getTextRangeUrl(revisionId, 999)],
])("an unknown %s answers 404", async (_part, getUrl) => {
  const download = api.download(openFileStore(), { url: getUrl(qrh.currentRevisionId), path: "a" });

  await expect(download).rejects.toMatchObject(NOT_FOUND);
});

test("the app downloads, verifies and indexes every revision", async () => {
  const device = await createTestDevice({ server });

  await device.signIn("captain");

  const revisions = (await device.call(listLibrary)).flatMap((document) => document.revisions);
  expect(new Set(revisions.map(({ downloadState }) => downloadState))).toEqual(new Set(["ready"]));
});
