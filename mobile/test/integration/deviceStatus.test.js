import { removeDocumentFiles } from "@/services/library.service";
import { createTestDevice } from "@test/testDevice";

const STATUS_REQUEST = "PUT /device-status";

let device, server, manual;

beforeEach(async () => {
  device = await createTestDevice();
  server = device.server;
  device.clock.setTime("2026-06-30T12:00:00Z");
  manual = server.publishDocument({ pages: ["Engine fire"] });
});

const getReportedIds = () => server.listDevices()[0].revisionIds;
const countRequests = () => server.listRequests(STATUS_REQUEST).length;

test("a device reports the revision that it downloaded", async () => {
  await device.signIn();

  expect(getReportedIds()).toEqual([manual.revisions[0].id]);
});

test("a revision whose download failed is not reported", async () => {
  server.fail(/\/pages\//);

  await device.signIn();

  expect(getReportedIds()).toEqual([]);
});

test("a removed manual is no longer reported", async () => {
  await device.signIn();

  await device.call(removeDocumentFiles, manual.id);
  await device.waitForSync();

  expect(getReportedIds()).toEqual([]);
});

test("an unchanged status is not sent again on the same day", async () => {
  await device.signIn();
  const requestCount = countRequests();

  await device.sync();

  expect(countRequests()).toBe(requestCount);
});

test("the first sync of a day sends the status", async () => {
  await device.signIn();
  const requestCount = countRequests();

  device.clock.setTime("2026-07-01T00:10:00Z");
  await device.sync();

  expect(countRequests()).toBe(requestCount + 1);
});

test("a failed status is sent with the next sync", async () => {
  server.fail(STATUS_REQUEST);
  await device.signIn();

  server.clearFaults();
  await device.sync();

  expect(getReportedIds()).toEqual([manual.revisions[0].id]);
});
