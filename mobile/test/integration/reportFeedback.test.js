import { removePhoto } from "@/services/reports/photos.service";
import { PHOTO_DIRECTORY } from "@/services/reports/reportRecords";
import {
  discardReply,
  getReport,
  markUpdatesSeen,
  saveReplyDraft,
  sendReply,
} from "@/services/reports/reports.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { logError } from "@/utils/logError";
import { createJpegBytes } from "@test/standIns/FakePhotoPicker";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

import { openForm, SUBMITTED_FIELDS } from "./support/reports";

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

describe("photos", () => {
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
});

describe("a submitted report", () => {
  let reportId;
  const getLocalReport = () => device.call(getReport, reportId);

  beforeEach(async () => {
    reportId = server.saveDesktopDraft({ ...SUBMITTED_FIELDS, type: "confidential" }).id;
    await device.sync();
  });

  test("an offline reply arrives once after a lost response", async () => {
    await device.setOnline(false);
    await device.call(sendReply, { reportId, body: "Five hours" });
    server.loseResponse(/messages$/);

    await device.setOnline(true);
    await device.sync();

    expect(server.getReport(reportId).messages).toMatchObject([{ body: "Five hours" }]);
    expect((await getLocalReport()).messages).toMatchObject([{ state: "sent" }]);
  });

  test("a reply to a report that closed meanwhile keeps its text", async () => {
    await device.setOnline(false);
    await device.call(sendReply, { reportId, body: "Five hours" });
    server.closeReport(reportId, "Roster changed");

    await device.setOnline(true);

    expect(await getLocalReport()).toMatchObject({
      status: "closed",
      unseenUpdate: { kind: "reply_refused" },
      messages: [{ body: "Five hours", state: "refused" }],
    });
    expect(await device.call(listOutboxItems)).toEqual([]);
  });

  test("signing out keeps a reply that is typed and not sent", async () => {
    await device.call(saveReplyDraft, { reportId, body: "About five" });

    await device.signOut();
    await device.signIn();

    expect((await getLocalReport()).replyDraft).toBe("About five");
  });

  test("signing out keeps a reply that the closure refused", async () => {
    server.closeReport(reportId, "Roster changed");
    await device.call(sendReply, { reportId, body: "Five hours" });
    await device.sync();

    await device.signOut();
    await device.signIn();

    expect((await getLocalReport()).messages).toMatchObject([{ body: "Five hours" }]);
  });

  test("discarding a refused reply sends the one behind it", async () => {
    server.fail(/messages$/, { status: 400, code: "invalid", times: 1 });
    await device.call(sendReply, { reportId, body: "Refused" });
    await device.call(sendReply, { reportId, body: "Five hours" });
    await device.sync();
    const [{ id: messageId }] = (await getLocalReport()).messages;

    await device.call(discardReply, { reportId, messageId });
    await device.sync();

    expect((await getLocalReport()).messages).toMatchObject([
      { body: "Five hours", state: "sent" },
    ]);
  });

  test("sendReply refuses a closed report", async () => {
    server.closeReport(reportId, "Roster changed");
    await device.sync();

    const reply = device.call(sendReply, { reportId, body: "Late" });

    await expect(reply).rejects.toMatchObject({ code: "report_closed" });
  });

  test("updates raise one notification with no report text or type", async () => {
    server.startReview(reportId);
    server.replyToReport(reportId, "How much rest did you have?");

    await device.sync();
    await device.sync();

    expect(device.adapters.push.notifications).toEqual([
      {
        id: `report-${reportId}-2`,
        title: "Report update",
        body: "The Safety Department has updated one of your reports.",
        isUrgent: false,
        target: { type: "report", id: reportId },
      },
    ]);
  });

  test("a seen update stays seen after the next pull", async () => {
    server.startReview(reportId);
    await device.sync();

    await device.call(markUpdatesSeen, reportId);
    server.saveDesktopDraft({ narrative: "Changes the snapshot" });
    await device.sync();

    expect((await getLocalReport()).unseenUpdate).toBeNull();
  });

  test("a new device shows only an unanswered message as an update", async () => {
    const closedId = server.saveDesktopDraft(SUBMITTED_FIELDS).id;
    server.closeReport(closedId, "Fixed");
    server.replyToReport(reportId, "How much rest did you have?");
    const newDevice = await createTestDevice({ server });

    await newDevice.signIn();

    expect((await newDevice.call(getReport, reportId)).unseenUpdate.kind).toBe("message");
    expect((await newDevice.call(getReport, closedId)).unseenUpdate).toBeNull();
  });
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

test("crash reporting runs only while an account is signed in", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});

  logError("signedIn", new Error());
  await device.signOut();
  logError("signedOut", new Error());

  expect(device.adapters.crashReporter.reports).toMatchObject([{ operation: "signedIn" }]);
});
