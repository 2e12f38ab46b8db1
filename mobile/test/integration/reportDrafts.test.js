import { deleteDraft } from "@/services/reports/drafts.service";
import { listReports } from "@/services/reports/reports.service";
import { createSignedInDevice } from "@test/testDevice";

import { openForm, openSyncedForm } from "./support/reports";

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
});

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
    const form = await openSyncedForm(device);

    await form.save({ narrative: "Second" });
    await device.sync();

    expect(server.listReports()).toMatchObject([{ narrative: "Second", version: 2 }]);
  });

  test("a replay does not hide a desktop save that followed the lost response", async () => {
    server.loseResponse("PUT /reports");
    const form = await openSyncedForm(device);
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
    const form = await openSyncedForm(device);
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
    const form = await openSyncedForm(device);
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

describe("deleteDraft", () => {
  test("deletes a draft whose first save got no response", async () => {
    server.loseResponse("PUT /reports");
    const form = await openSyncedForm(device);

    await device.call(deleteDraft, form.draft);
    await device.sync();

    expect(server.listReports()).toEqual([]);
    expect(await device.call(listReports)).toEqual([]);
  });

  test("restores a draft that the desktop changed meanwhile", async () => {
    const form = await openSyncedForm(device);
    server.saveDesktopDraft({ id: form.id, narrative: "Desktop" });

    await device.call(deleteDraft, form.draft);
    await device.waitForSync();

    expect((await form.getReport()).content.narrative).toBe("Desktop");
  });
});
