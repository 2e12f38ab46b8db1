import {
  reportUnreadablePage,
  verifyStoredRevisions,
} from "@/services/download/revisionStorage.service";
import { getLibraryDocument, getPagePath, listLibrary } from "@/services/library.service";
import { openDocument } from "@/services/reading.service";
import { createSignedInDevice } from "@test/testDevice";

let device;
let manual;

beforeEach(async () => {
  device = await createSignedInDevice((server) => {
    manual = server.publishDocument({ pages: ["Limits", "Engine fire", "Ditching"] });
    server.publishDocument({ title: "QRH", type: "qrh" });
  });
  await device.setOnline(false);
});

const getManual = () => device.call(getLibraryDocument, manual.id);
const getFileStore = () => device.getContext().files.durable;
const getPage = (page) => device.server.getManifest(manual.currentRevisionId).pages[page - 1];
const getPath = (page) => getPagePath(getPage(page).sha256);
const overwritePage = (page) =>
  getFileStore().writeBytes(getPath(page), Buffer.alloc(getPage(page).byteCount));

test("a missing page fails only its own document at the next launch", async () => {
  await getFileStore().remove(getPath(2));

  await device.relaunch();

  expect(await device.call(listLibrary)).toMatchObject([
    { id: manual.id, downloadState: "failed", downloadError: "corrupt" },
    { title: "QRH", downloadState: "ready" },
  ]);
});

test("a document with a missing page still opens", async () => {
  await getFileStore().remove(getPath(2));

  await device.relaunch();

  expect((await device.call(openDocument, { documentId: manual.id })).pages).toHaveLength(3);
});

test("a corrupt page that the reader reports is replaced on reconnect", async () => {
  await overwritePage(2);
  await device.call(reportUnreadablePage, { revisionId: manual.currentRevisionId, page: 2 });
  expect((await getManual()).downloadState).toBe("failed");

  await device.setOnline(true);

  expect((await getManual()).downloadState).toBe("ready");
  expect(await getFileStore().getSha256(getPath(2))).toBe(getPage(2).sha256);
});

test("reportUnreadablePage leaves an intact page alone", async () => {
  await device.call(reportUnreadablePage, { revisionId: manual.currentRevisionId, page: 2 });

  expect((await getManual()).downloadState).toBe("ready");
});

test("verifyStoredRevisions with checkHashes finds a corrupt page of the right size", async () => {
  await overwritePage(2);

  const damagedIds = await device.call(verifyStoredRevisions, { checkHashes: true });

  expect(damagedIds).toEqual([manual.currentRevisionId]);
});

test("pages resolve to the new container after its path changes", async () => {
  const path = getPath(1);
  const previousUri = getFileStore().getUri(path);
  device.adapters.files.moveContainer();

  await device.relaunch();

  expect((await getManual()).downloadState).toBe("ready");
  expect(getFileStore().getUri(path)).not.toBe(previousUri);
  expect(await getFileStore().getSha256(path)).toBe(getPage(1).sha256);
});
