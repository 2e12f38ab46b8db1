import { listPageFiles } from "@/services/download/revisionStorage.service";
import { downloadFiles, RESERVED_BYTE_COUNT } from "@/services/download/transfer.service";
import {
  getLibraryDocument,
  getPagePath,
  listLibrary,
  removeDocumentFiles,
  requestDocumentDownload,
} from "@/services/library.service";
import { openDocument } from "@/services/reading.service";
import { getPageText } from "@/services/searchIndex.service";
import { signIn } from "@/store/account.store";
import { selectDownloadProgress } from "@/store/downloads.store";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { createTestDevice } from "@test/testDevice";

const PAGE_REQUEST = /\/pages\//;

let device;
let server;
let manual;

beforeEach(async () => {
  device = await createTestDevice();
  server = device.server;
  manual = server.publishDocument({ pages: ["Limits", "Engine fire", "Ditching"] });
});

const getManual = () => device.call(getLibraryDocument, manual.id);
const getFileStore = () => device.getContext().files.durable;
const getPage = (page) => server.getManifest(manual.currentRevisionId).pages[page - 1];
const getPageRequest = (page) => new RegExp(getPage(page).sha256);
const listStoredPaths = async () => (await getFileStore().list()).map(({ path }) => path).sort();
const listPagePaths = (...pages) => pages.map((page) => getPagePath(getPage(page).sha256)).sort();

async function waitForStoredPaths(paths) {
  for (const path of paths) {
    while ((await getFileStore().getSize(path)) === null) await yieldToEventLoop();
  }
}

describe("automatic download", () => {
  test("stores every page after sign-in and marks the document ready", async () => {
    await device.signIn();

    expect((await getManual()).downloadState).toBe("ready");
    expect(await listStoredPaths()).toEqual(listPagePaths(1, 2, 3));
  });

  test("indexes every text range", async () => {
    await device.signIn();

    const pageText = await device.call(getPageText, {
      revisionId: manual.currentRevisionId,
      page: 3,
    });
    expect(pageText.text).toBe("Ditching");
  });

  test("indexes the text while a page is still in transfer", async () => {
    const pageHold = server.holdResponse(getPageRequest(1));
    const lastRangeHold = server.holdResponse(/firstPage=3/);
    await device.store.dispatch(signIn(server.getCredentials()));
    await Promise.all([pageHold.received, lastRangeHold.received]);

    const pageText = await device.call(getPageText, {
      revisionId: manual.currentRevisionId,
      page: 1,
    });

    expect(pageText.text).toBe("Limits");
    pageHold.release();
    lastRangeHold.release();
    await device.waitForSync();
  });

  test("downloads the QRH before a smaller manual", async () => {
    const qrh = server.publishDocument({ title: "QRH", type: "qrh", pages: [..."abcdefgh"] });

    await device.signIn();

    expect(server.listRequests(/\/file$/)[0].path).toContain(qrh.currentRevisionId);
  });

  test("downloads only the changed pages of a new revision", async () => {
    await device.signIn();
    server.publishRevision(manual, { pages: ["Limits", "Engine fire", "Ditching, revised"] });

    await device.sync();

    expect(server.listRequests(PAGE_REQUEST)).toHaveLength(4);
  });

  test("reports progress while it runs, and none afterwards", async () => {
    const fractions = new Set();
    const getProgress = () =>
      selectDownloadProgress(device.store.getState(), manual.currentRevisionId);
    device.store.subscribe(() => fractions.add(getProgress()));

    await device.signIn();

    expect([...fractions]).toEqual(expect.arrayContaining([0, 1]));
    expect(getProgress()).toBeUndefined();
  });

  test("does not offer a revision for reading before its text is indexed", async () => {
    server.fail(/text-index/);

    await device.signIn();

    expect(await device.call(openDocument, { documentId: manual.id })).toBeNull();
  });

  test("continues with the other documents when one is unavailable", async () => {
    const qrh = server.publishDocument({ title: "QRH", type: "qrh" });
    server.fail(`GET /revisions/${qrh.currentRevisionId}`, { status: 404, code: "not_found" });

    await device.signIn();

    expect(await device.call(listLibrary)).toMatchObject([
      { id: manual.id, downloadState: "ready" },
      { id: qrh.id, downloadState: "failed", downloadError: "unavailable" },
    ]);
  });

  test("refuses a manifest of an unknown format version", async () => {
    server.getManifest(manual.currentRevisionId).formatVersion = 2;
    const logSpy = jest.spyOn(console, "error").mockImplementation();

    await device.signIn();

    expect((await getManual()).downloadError).toBe("unavailable");
    logSpy.mockRestore();
  });
});

describe("interrupted download", () => {
  test.each([
    ["dropRequest", "network"],
    ["truncateResponse", "corrupt"],
    ["actAsCaptivePortal", "corrupt"],
  ])("%s on a page fails with %s and stores no bad file", async (fault, downloadError) => {
    server[fault](getPageRequest(2));

    await device.signIn();

    expect(await getManual()).toMatchObject({ downloadState: "failed", downloadError });
    expect(await listStoredPaths()).toEqual(listPagePaths(1, 3));
  });

  test("downloadFiles repeats a dropped request while other files arrive", async () => {
    await device.signIn();
    const pageFiles = await device.call(listPageFiles, manual.currentRevisionId);
    await getFileStore().remove("pages");
    server.dropRequest(getPageRequest(2), { times: 1 });

    await device.call(downloadFiles, pageFiles);

    expect(await listStoredPaths()).toEqual(listPagePaths(1, 2, 3));
  });

  test("resumes without downloading a stored page again", async () => {
    server.dropRequest(getPageRequest(2));
    await device.signIn();
    server.clearFaults();

    await device.sync();

    expect((await getManual()).downloadState).toBe("ready");
    expect(server.listRequests(getPageRequest(1))).toHaveLength(1);
  });

  test("resumes after the process ends during a transfer", async () => {
    const hold = server.holdResponse(/firstPage=3/);
    await device.store.dispatch(signIn(server.getCredentials()));
    await hold.received;
    await waitForStoredPaths(listPagePaths(1, 2, 3));

    await device.relaunch();

    expect((await getManual()).downloadState).toBe("ready");
    expect(server.listRequests(PAGE_REQUEST)).toHaveLength(3);
    expect(server.listRequests(/firstPage=1/)).toHaveLength(1);
  });

  test("deletes the partial file that a terminated process left", async () => {
    await device.signIn();
    await getFileStore().writeBytes("incoming/page.1.partial", Buffer.from("half"));

    await device.relaunch();

    expect(await listStoredPaths()).toEqual(listPagePaths(1, 2, 3));
  });

  test("resumes on reconnect", async () => {
    server.dropRequest(PAGE_REQUEST);
    await device.signIn();
    await device.setOnline(false);
    server.clearFaults();

    await device.setOnline(true);

    expect((await getManual()).downloadState).toBe("ready");
  });
});

describe("full storage", () => {
  let oldRevisionId;

  beforeEach(async () => {
    await device.signIn();
    oldRevisionId = manual.currentRevisionId;
    device.adapters.files.setCapacity(RESERVED_BYTE_COUNT);
    server.publishRevision(manual, { pages: ["New limits"] });
    await device.sync();
  });

  test("fails the download and keeps the old revision readable", async () => {
    expect(await getManual()).toMatchObject({
      downloadState: "failed",
      downloadError: "storage_full",
      readableRevision: { id: oldRevisionId, isSuperseded: true },
    });
  });

  test("succeeds once exactly requiredByteCount bytes are freed", async () => {
    const { requiredByteCount } = await getManual();

    device.adapters.files.setCapacity(RESERVED_BYTE_COUNT + requiredByteCount - 1);
    await device.sync();
    expect((await getManual()).downloadState).toBe("failed");

    device.adapters.files.setCapacity(RESERVED_BYTE_COUNT + requiredByteCount);
    await device.sync();
    expect((await getManual()).downloadState).toBe("ready");
  });

  test("reports a disk that fills after the space check", async () => {
    device.adapters.files.setCapacity(RESERVED_BYTE_COUNT * 2);
    const hold = server.holdResponse(PAGE_REQUEST);
    const syncing = device.sync();
    await hold.received;

    device.adapters.files.setCapacity(0);
    hold.release();
    await syncing;

    expect((await getManual()).downloadError).toBe("storage_full");
    expect((await getManual()).requiredByteCount).toBeGreaterThan(RESERVED_BYTE_COUNT);
  });
});

describe("removal by the user", () => {
  beforeEach(async () => {
    await device.signIn();
    await device.call(removeDocumentFiles, manual.id);
    await device.waitForSync();
  });

  test("deletes the files, and a new revision does not bring them back", async () => {
    server.publishRevision(manual);

    await device.sync();

    expect(await getManual()).toMatchObject({ isRemoved: true, readableRevision: null });
    expect(await listStoredPaths()).toEqual([]);
  });

  test("requestDocumentDownload restores the pages and the text", async () => {
    await device.call(requestDocumentDownload, manual.id);
    await device.waitForSync();

    const pageText = await device.call(getPageText, {
      revisionId: manual.currentRevisionId,
      page: 1,
    });
    expect(pageText.text).toBe("Limits");
    expect(await listStoredPaths()).toEqual(listPagePaths(1, 2, 3));
  });
});
