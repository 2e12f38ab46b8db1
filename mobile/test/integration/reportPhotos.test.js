import { removePhoto } from "@/services/reports/photos.service";
import { PHOTO_DIRECTORY } from "@/services/reports/reportRecords";
import { getReport, sendReply } from "@/services/reports/reports.service";
import { updateSettings } from "@/store/settings.store";
import { createJpegBytes } from "@test/standIns/FakePhotoPicker";
import { createSignedInDevice } from "@test/testDevice";

import { openForm } from "./support/reports";

const UPLOAD = /^POST .*attachments/;

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
});

async function queueReportWithPhoto() {
  await device.setOnline(false);
  const form = await openForm(device);
  await form.save();
  await form.addPhoto();
  await form.submit();
  return form;
}

const listPhotoFiles = () => device.getContext().files.durable.list(PHOTO_DIRECTORY);

test("a queued photo uploads once after the cache is purged", async () => {
  const form = await queueReportWithPhoto();
  device.adapters.files.purgeCache();

  await device.setOnline(true);

  expect(server.getReport(form.id)).toMatchObject({
    status: "submitted",
    attachments: [{ byteCount: 4 }],
  });
  expect(server.listRequests(UPLOAD)).toHaveLength(1);
});

test("removing a photo leaves the text of a refused submission in the outbox", async () => {
  const form = await openForm(device);
  await form.save();
  await form.addPhoto();
  await device.sync();
  server.fail("PUT /reports", { status: 400, code: "invalid", times: 1 });
  await form.submit();
  await device.sync();
  const [{ key }] = (await form.getReport()).photos;

  await device.call(removePhoto, { reportId: form.id, key });
  await device.sync();

  expect((await form.getReport()).refusal).toBe("Refused with invalid.");
});

test("a replayed upload stores one photo", async () => {
  const form = await queueReportWithPhoto();
  server.loseResponse(UPLOAD);

  await device.setOnline(true);
  await device.sync();

  expect(server.getReport(form.id)).toMatchObject({ status: "submitted", attachments: [{}] });
});

test.each([
  ["a server error", () => server.fail(UPLOAD)],
  ["a refusal", () => server.fail(UPLOAD, { status: 400, code: "unsupported_photo" })],
  ["a captive portal", () => server.actAsCaptivePortal(UPLOAD)],
])("%s on upload leaves the report queued", async (_name, addFault) => {
  const form = await queueReportWithPhoto();
  addFault();

  await device.setOnline(true);

  expect(await form.getReport()).toMatchObject({
    status: "queued",
    photos: [{ hasUploadFailed: true }],
  });
  expect(server.getReport(form.id).status).toBe("draft");
});

test("removePhoto submits the report without an upload that got no response", async () => {
  const form = await queueReportWithPhoto();
  server.loseResponse(UPLOAD);
  await device.setOnline(true);
  const [{ key }] = (await form.getReport()).photos;

  await device.call(removePhoto, { reportId: form.id, key });
  await device.waitForSync();

  expect(server.getReport(form.id)).toMatchObject({ status: "submitted", attachments: [] });
  expect(await listPhotoFiles()).toEqual([]);
});

test("addPhoto refuses a sixth photo", async () => {
  const form = await openForm(device);
  await form.save();
  for (const marker of [1, 2, 3, 4, 5]) await form.addPhoto(createJpegBytes(marker));

  await expect(form.addPhoto()).rejects.toMatchObject({ code: "too_many_photos" });
});

test("a desktop photo is downloaded", async () => {
  const { id } = server.saveDesktopDraft({ narrative: "Desktop" });
  server.addDesktopPhoto(id, createJpegBytes());

  await device.sync();

  expect((await device.call(getReport, id)).photos).toMatchObject([{ uri: expect.any(String) }]);
});

test("a desktop photo is not downloaded on mobile data with Wi-Fi only set", async () => {
  await device.store.dispatch(updateSettings({ isWifiOnly: true }));
  device.adapters.network.setCellular(true);
  const { id } = server.saveDesktopDraft({ narrative: "Desktop" });
  server.addDesktopPhoto(id, createJpegBytes());

  await device.sync();

  expect((await device.call(getReport, id)).photos).toMatchObject([{ uri: null }]);
});

test("a report that the server lost is sent again with its photo and reply", async () => {
  const form = await queueReportWithPhoto();
  await device.setOnline(true);
  await device.call(sendReply, { reportId: form.id, body: "Five hours" });
  await device.waitForSync();
  server.deleteReportRecords();

  await device.sync();
  await device.sync();

  expect(server.getReport(form.id)).toMatchObject({
    status: "submitted",
    attachments: [{}],
    messages: [{ body: "Five hours" }],
  });
});
