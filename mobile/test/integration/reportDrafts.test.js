import { acceptServerVersion, keepLocalVersion } from "@/services/reports/conflicts.service";
import { deleteDraft } from "@/services/reports/drafts.service";
import { getReport, listReports } from "@/services/reports/reports.service";
import { acceptMutationLocally } from "@/services/sync/outbox.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { createSignedInDevice } from "@test/testDevice";

import { NARRATIVE, openForm, SUBMITTED_FIELDS } from "./support/reports";

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
});

async function openSyncedForm() {
  const form = await openForm(device);
  await form.save({ narrative: "First" });
  await device.waitForSync();
  return form;
}

describe("saveDraft", () => {
  test("an opened draft is not stored until it is saved", async () => {
    await openForm(device);

    expect(await device.call(listReports)).toEqual([]);
  });

  test("sends invalid content exactly as typed", async () => {
    const content = { narrative: "=1+1 <script>😀 ", dutyHoursText: " 25,55", eventAt: null };
    const form = await openForm(device);

    await form.save(content);
    await device.waitForSync();

    expect(server.getReport(form.id)).toMatchObject({ ...content, status: "draft" });
  });

  test("an offline draft survives a relaunch", async () => {
    await device.setOnline(false);
    const form = await openForm(device);
    await form.save({ narrative: "First" });

    await device.relaunch();

    expect((await openForm(device, form.id)).draft.content.narrative).toBe("First");
  });

  test("a replay after a lost response raises no conflict", async () => {
    server.loseResponse("PUT /reports");
    const form = await openSyncedForm();

    await form.save({ narrative: "Second" });
    await device.sync();

    expect(server.listReports()).toMatchObject([{ narrative: "Second", version: 2 }]);
  });

  test("a replay does not hide a desktop save that followed the lost response", async () => {
    server.loseResponse("PUT /reports");
    const form = await openSyncedForm();
    server.saveDesktopDraft({ id: form.id, narrative: "Desktop" });

    await form.save({ narrative: "Second" });
    await device.sync();

    expect((await form.getReport()).conflict.report.narrative).toBe("Desktop");
  });

  test("an edit made while a save is in flight is sent", async () => {
    const hold = server.holdResponse("PUT /reports");
    const form = await openForm(device);
    await form.save({ narrative: "First" });
    await hold.received;

    await form.save({ narrative: "Second" });
    hold.release();
    await device.sync();

    expect(server.getReport(form.id).narrative).toBe("Second");
  });

  test("an edit made during a pull is kept", async () => {
    const form = await openSyncedForm();
    const hold = server.holdResponse("GET /reports");
    const sync = device.sync();
    await hold.received;

    await form.save({ narrative: "Second" });
    hold.release();
    await sync;

    expect((await form.getReport()).content.narrative).toBe("Second");
    expect(server.getReport(form.id).narrative).toBe("Second");
  });

  test("a correction replaces a refused save that blocks a photo", async () => {
    server.fail("PUT /reports", { status: 413, code: "request_too_large", times: 1 });
    const form = await openSyncedForm();
    await form.addPhoto();

    await form.save({ narrative: "Shorter" });
    await device.waitForSync();

    expect(server.getReport(form.id)).toMatchObject({ narrative: "Shorter", attachments: [{}] });
  });

  test("refuses to change a submitted report", async () => {
    const form = await openForm(device);
    await form.submit();
    await device.sync();

    await expect(form.save({ narrative: "Late" })).rejects.toMatchObject({ code: "not_editable" });
  });
});

describe("submitDraft", () => {
  test("a queued save and submission end submitted under one id", async () => {
    await device.setOnline(false);
    const form = await openForm(device);
    await form.save({ narrative: "First" });
    await form.submit();
    expect((await form.getReport()).status).toBe("queued");

    await device.setOnline(true);

    expect(server.listReports()).toMatchObject([{ id: form.id, status: "submitted" }]);
    expect(await form.getReport()).toMatchObject({
      status: "submitted",
      timeline: { reference: "7K2M-Q9" },
    });
  });

  test("a replayed submission is accepted once", async () => {
    server.loseResponse("PUT /reports");
    const form = await openForm(device);

    await form.submit();
    await device.waitForSync();
    await device.sync();

    expect(server.getReport(form.id).version).toBe(1);
    expect(await form.getReport()).toMatchObject({ status: "submitted", conflict: null });
  });

  test("a device clock that is an hour fast is accepted", async () => {
    device.clock.advance(3_600_000);
    const form = await openForm(device);

    await form.submit();
    await device.waitForSync();

    expect(server.getReport(form.id).status).toBe("submitted");
  });

  test("refuses invalid content", async () => {
    const form = await openForm(device);

    await expect(form.submit({ dutyHoursText: "25" })).rejects.toMatchObject({ code: "invalid" });
  });

  test("a refused submission returns to a draft with its text", async () => {
    server.fail("PUT /reports", { status: 400, code: "invalid" });
    const form = await openForm(device);

    await form.submit();
    await device.sync();

    expect(await form.getReport()).toMatchObject({
      status: "draft",
      refusal: "Refused with invalid.",
      content: { narrative: NARRATIVE },
    });
  });

  test("a refused submission names the field to correct", async () => {
    const fields = { narrative: ["Write at least 50 characters"] };
    server.fail("PUT /reports", { status: 400, code: "invalid", fields });
    const form = await openForm(device);

    await form.submit();
    await device.sync();

    expect((await form.getReport()).refusal).toBe("What happened: Write at least 50 characters");
  });

  test("without an outbox the report is submitted locally", async () => {
    const context = device.getContext();
    context.dispatchMutation = (...args) => acceptMutationLocally(context, ...args);
    const form = await openForm(device);

    await form.submit();

    expect((await form.getReport()).status).toBe("submitted");
    expect(await device.call(listOutboxItems)).toEqual([]);
  });
});

describe("deleteDraft", () => {
  test("deletes a draft whose first save got no response", async () => {
    server.loseResponse("PUT /reports");
    const form = await openSyncedForm();

    await device.call(deleteDraft, form.draft);
    await device.sync();

    expect(server.listReports()).toEqual([]);
    expect(await device.call(listReports)).toEqual([]);
  });

  test("restores a draft that the desktop changed meanwhile", async () => {
    const form = await openSyncedForm();
    server.saveDesktopDraft({ id: form.id, narrative: "Desktop" });

    await device.call(deleteDraft, form.draft);
    await device.waitForSync();

    expect((await form.getReport()).content.narrative).toBe("Desktop");
  });
});

describe("a draft that changes on the server under an open form", () => {
  async function saveAfterPull(changeOnServer) {
    const form = await openSyncedForm();
    await form.addPhoto();
    await device.waitForSync();
    changeOnServer(form.id);
    await device.sync();
    await form.save({ narrative: "Mine" });
    await device.sync();
    return form;
  }

  const saveOnDesktop = (id) => server.saveDesktopDraft({ id, narrative: "Desktop" });
  const submitOnDesktop = (id) => server.saveDesktopDraft({ id, ...SUBMITTED_FIELDS });
  const deleteOnDesktop = (id) => server.deleteDesktopDraft(id);

  test.each([
    ["version_conflict", saveOnDesktop],
    ["report_submitted", submitOnDesktop],
    ["report_deleted", deleteOnDesktop],
  ])("raises %s and keeps the local text", async (code, changeOnServer) => {
    const form = await saveAfterPull(changeOnServer);

    expect(await form.getReport()).toMatchObject({
      conflict: { code },
      content: { narrative: "Mine" },
    });
  });

  test("keepLocalVersion sends text that was typed after the conflict", async () => {
    const form = await saveAfterPull(saveOnDesktop);
    await form.save({ narrative: "Mine, continued" });

    await device.call(keepLocalVersion, form.id);
    await device.waitForSync();

    expect(server.getReport(form.id)).toMatchObject({ narrative: "Mine, continued", version: 3 });
  });

  test("keepLocalVersion completes a queued submission", async () => {
    const form = await saveAfterPull(saveOnDesktop);
    await form.submit();

    await device.call(keepLocalVersion, form.id);
    await device.waitForSync();

    expect(server.getReport(form.id)).toMatchObject({ narrative: NARRATIVE, status: "submitted" });
  });

  test("keepLocalVersion copies the text and photos of a submitted report to a new draft", async () => {
    const form = await saveAfterPull(submitOnDesktop);

    const copy = await device.call(keepLocalVersion, form.id);
    await device.waitForSync();

    expect(server.getReport(copy.id)).toMatchObject({ narrative: "Mine", attachments: [{}] });
    expect(await form.getReport()).toMatchObject({
      status: "submitted",
      content: { narrative: NARRATIVE },
    });
  });

  test("acceptServerVersion replaces the text and empties the outbox", async () => {
    const form = await saveAfterPull(saveOnDesktop);

    await device.call(acceptServerVersion, form.id);

    expect((await form.getReport()).content.narrative).toBe("Desktop");
    expect(await device.call(listOutboxItems)).toEqual([]);
  });

  test("acceptServerVersion removes a deleted draft", async () => {
    const form = await saveAfterPull(deleteOnDesktop);

    await device.call(acceptServerVersion, form.id);

    expect(await device.call(getReport, form.id)).toBeNull();
  });
});
