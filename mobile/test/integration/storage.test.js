import {
  getPagePath,
  listLibrary,
  removeDocumentFiles,
  requestDocumentDownload,
} from "@/services/library.service";
import { openDocument } from "@/services/reading.service";
import { downloadAllContent, getStorageUsage, runReadinessCheck } from "@/services/storage.service";
import { updateWifiOnly } from "@/store/settings.store";
import { createSignedInDevice } from "@test/testDevice";

async function getDownloadStates(device) {
  await device.waitForSync();
  return (await device.call(listLibrary)).map(({ downloadState }) => downloadState);
}

async function getFirstDocumentId(device) {
  return (await device.call(listLibrary))[0].id;
}

/** Changes one byte of the first page, which leaves its size as it is. */
async function corruptFirstPage(device) {
  const documentId = await getFirstDocumentId(device);
  const { pages } = await device.call(openDocument, { documentId });
  const { durable } = device.getContext().files;
  const bytes = await durable.readBytes(getPagePath(pages[0].sha256));
  bytes[0] ^= 1;
  await durable.writeBytes(getPagePath(pages[0].sha256), bytes);
  return pages[0];
}

describe("with Wi-Fi only, on mobile data", () => {
  async function createCellularDevice() {
    const device = await createSignedInDevice();
    await device.store.dispatch(updateWifiOnly(true)).unwrap();
    device.adapters.network.setCellular(true);
    device.server.publishDocument({ title: "A", pages: ["First"] });
    device.server.publishDocument({ title: "B", pages: ["Second"] });
    await device.sync();
    return device;
  }

  test("new documents are listed and not downloaded", async () => {
    expect(await getDownloadStates(await createCellularDevice())).toEqual(["none", "none"]);
  });

  test("downloads start when the device joins Wi-Fi", async () => {
    const device = await createCellularDevice();

    device.adapters.network.setCellular(false);

    expect(await getDownloadStates(device)).toEqual(["ready", "ready"]);
  });

  test("downloads start when the setting is turned off", async () => {
    const device = await createCellularDevice();

    await device.store.dispatch(updateWifiOnly(false));

    expect(await getDownloadStates(device)).toEqual(["ready", "ready"]);
  });

  test("requestDocumentDownload downloads only that document", async () => {
    const device = await createCellularDevice();

    await device.call(requestDocumentDownload, await getFirstDocumentId(device));

    expect(await getDownloadStates(device)).toEqual(["ready", "none"]);
  });

  test("downloadAllContent does not permit a document that is published later", async () => {
    const device = await createCellularDevice();
    await device.call(downloadAllContent);

    device.server.publishDocument({ title: "C", pages: ["Third"] });
    await device.sync();

    expect(await getDownloadStates(device)).toEqual(["ready", "ready", "none"]);
  });
});

test("getStorageUsage counts a page that two revisions share once", async () => {
  const device = await createSignedInDevice((server) => {
    const document = server.publishDocument({ pages: ["Shared"] });
    server.publishRevision(document, { pages: ["Shared", "New"], effectiveDate: "2999-01-01" });
  });

  const { byteCountByDocumentId, totalByteCount } = await device.call(getStorageUsage);

  expect(totalByteCount).toBeGreaterThan(0);
  expect(Object.values(byteCountByDocumentId)).toEqual([totalByteCount]);
});

describe("runReadinessCheck", () => {
  async function createDevice() {
    const device = await createSignedInDevice((server) => server.publishDocument());
    // A sync in the same millisecond would count as the check's own.
    device.clock.advance(60_000);
    return device;
  }

  test("replaces a page whose hash differs", async () => {
    const device = await createDevice();
    const { sha256 } = await corruptFirstPage(device);

    expect(await device.call(runReadinessCheck)).toEqual({ hasSynced: true, isComplete: true });
    expect(await device.getContext().files.durable.getSha256(getPagePath(sha256))).toBe(sha256);
  });

  test("finds a damaged page offline", async () => {
    const device = await createDevice();
    await device.setOnline(false);
    await corruptFirstPage(device);

    expect(await device.call(runReadinessCheck)).toEqual({ hasSynced: false, isComplete: false });
  });

  test("does not report a sync that the server failed", async () => {
    const device = await createDevice();
    device.server.fail(/\/documents/);

    expect(await device.call(runReadinessCheck)).toEqual({ hasSynced: false, isComplete: true });
  });

  test("does not report a sync offline after the clock was set back", async () => {
    const device = await createDevice();
    await device.setOnline(false);
    device.clock.advance(-3_600_000);

    expect(await device.call(runReadinessCheck)).toEqual({ hasSynced: false, isComplete: true });
  });

  test("downloads a removed document and a newly published one", async () => {
    const device = await createDevice();
    await device.call(removeDocumentFiles, await getFirstDocumentId(device));
    device.server.publishDocument({ pages: ["New"] });

    await device.call(runReadinessCheck);

    expect(await getDownloadStates(device)).toEqual(["ready", "ready"]);
  });
});
