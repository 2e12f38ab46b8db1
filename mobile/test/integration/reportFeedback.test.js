import {
  discardReply,
  getReport,
  markUpdatesSeen,
  saveReplyDraft,
  sendReply,
} from "@/services/reports/reports.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

import { SUBMITTED_FIELDS } from "./support/reports";

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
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
