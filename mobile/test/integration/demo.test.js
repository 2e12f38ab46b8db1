import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { countItems } from "@/db/outbox.repository";
import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { listNotebook } from "@/services/annotations/annotations.service";
import { listBulletins, markBulletinRead } from "@/services/bulletins.service";
import { listLibrary, removeDocumentFiles } from "@/services/library.service";
import { listNewsletters } from "@/services/newsletters.service";
import { openDocument } from "@/services/reading.service";
import { listReports } from "@/services/reports/reports.service";
import { searchLibrary } from "@/services/search.service";
import { getSessionManager } from "@/services/session/sessionManager";
import { listAssignedDownloads, runReadinessCheck } from "@/services/storage.service";
import { listCourses } from "@/services/training/courses.service";
import { exitDemo, selectAccount, startDemo } from "@/store/account.store";
import { getDemoDirectory } from "@test/standIns/nodeDemoContent";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

const MAX_DEMO_BYTE_COUNT = 12_000_000;

const leaveDemo = (device) => device.store.dispatch(exitDemo()).unwrap();

async function enterDemo(device) {
  await device.store.dispatch(startDemo()).unwrap();
  await device.waitForSync();
}

async function createDemoDevice() {
  const device = await createTestDevice();
  await enterDemo(device);
  return device;
}

async function findFutureRevision(device) {
  return (await device.call(listLibrary)).find((document) => document.upcomingRevision)
    .upcomingRevision;
}

async function acknowledgeFutureRevision(device) {
  const { id, documentId } = await findFutureRevision(device);
  await device.call(openDocument, { documentId, revisionId: id });
  await device.call(acknowledgeTarget, { targetType: "revision", targetId: id });
}

async function expectNoDemoStorage({ adapters }) {
  expect(adapters.databases.exists("demo")).toBe(false);
  expect(await adapters.files.open("demo").durable.list()).toEqual([]);
}

afterEach(() => jest.restoreAllMocks());

test("the bundled content is at most 12 MB", () => {
  const byteCount = readdirSync(getDemoDirectory(), { recursive: true })
    .map((name) => statSync(join(getDemoDirectory(), name)).size)
    .reduce((total, size) => total + size);

  expect(byteCount).toBeLessThanOrEqual(MAX_DEMO_BYTE_COUNT);
});

test("the demo holds a sample of every feature, offline on a first launch", async () => {
  const device = await createTestDevice();
  await device.setOnline(false);

  await enterDemo(device);

  const listValues = async (service, key) => (await device.call(service)).map((item) => item[key]);
  const notebookEntries = (await listValues(listNotebook, "entries")).flat();
  expect(await listValues(listAssignedDownloads, "isStored")).not.toContain(false);
  expect(await listValues(listLibrary, "code")).toEqual(["QRH", "SOP", "OM-A"]);
  expect(await findFutureRevision(device)).toMatchObject({ needsAcknowledgement: true });
  expect(notebookEntries.filter((entry) => entry.needsReview)).toMatchObject([{ kind: "note" }]);
  expect(await listValues(listBulletins, "level")).toEqual(["critical", "warning", "caution"]);
  expect((await listValues(listReports, "status")).sort()).toEqual([
    "closed",
    "draft",
    "submitted",
    "under_review",
  ]);
  expect(await device.call(listNewsletters)).toHaveLength(1);
  expect(await device.call(listCourses)).toHaveLength(2);
  expect(JSON.stringify(await device.call(searchLibrary, { query: "engine fire" }))).toContain(
    "QRH",
  );
});

test("dates follow the device's clock", async () => {
  const device = await createTestDevice();
  device.clock.setTime("2031-02-26T23:00:00Z");

  await enterDemo(device);

  expect(await findFutureRevision(device)).toMatchObject({ effectiveDate: "2031-03-03" });
});

test("a write is accepted with no outbox item, request or crash reporting", async () => {
  const device = await createDemoDevice();

  await acknowledgeFutureRevision(device);
  await device.sync();
  await getSessionManager(device.adapters).runBackgroundSync();

  expect((await findFutureRevision(device)).acknowledgement.syncState).toBe("synced");
  expect(await countItems(device.getContext().database)).toBe(0);
  expect(device.server.listRequests("")).toEqual([]);
  expect(device.adapters.crashReporter.isRunning).toBe(false);
});

test("the readiness check restores a removed manual from the bundle", async () => {
  const device = await createDemoDevice();
  await device.call(removeDocumentFiles, (await device.call(listLibrary))[0].id);
  await device.waitForSync();

  expect(await device.call(runReadinessCheck)).toEqual({ hasSynced: true, isComplete: true });
});

test("exitDemo deletes the demo's database and files", async () => {
  const device = await createDemoDevice();

  await leaveDemo(device);

  await expectNoDemoStorage(device);
  expect(selectAccount(device.store.getState())).toMatchObject({
    status: "signedOut",
    isDemo: false,
  });
});

test("an exit while the files are being copied leaves none of them", async () => {
  const device = await createTestDevice();
  await device.store.dispatch(startDemo()).unwrap();

  await leaveDemo(device);

  await expectNoDemoStorage(device);
});

test("the launch after a termination deletes the demo's database and files", async () => {
  const device = await createDemoDevice();

  await device.relaunch();

  await expectNoDemoStorage(device);
  expect(selectAccount(device.store.getState()).status).toBe("signedOut");
});

test("a start that fails leaves the device signed out, with no demo storage", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const device = await createTestDevice();
  const recording = await device.adapters.demoContent.readRecording();
  device.adapters.demoContent = { readRecording: async () => ({ ...recording, bodyByUrl: {} }) };

  await expect(enterDemo(device)).rejects.toMatchObject({
    message: expect.stringContaining("build:demo"),
  });

  await expectNoDemoStorage(device);
  expect(selectAccount(device.store.getState()).status).toBe("signedOut");
});

test("an account starts with none of the demo's content", async () => {
  const device = await createDemoDevice();
  await leaveDemo(device);

  await device.signIn();

  expect(await device.call(listLibrary)).toEqual([]);
  expect(await device.call(listReports)).toEqual([]);
});

test("a signed-out account's queued items outlast the demo", async () => {
  const device = await createSignedInDevice((server) => server.publishBulletin());
  await device.setOnline(false);
  await device.call(markBulletinRead, device.server.listBulletins()[0].id);
  await device.signOut();
  await device.setOnline(true);

  await enterDemo(device);
  await leaveDemo(device);
  expect(device.server.listBulletinProgress()).toHaveLength(0);
  await device.signIn();

  expect(device.server.listBulletinProgress()).toHaveLength(1);
});
