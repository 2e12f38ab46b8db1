import { acceptServerVersion, keepLocalVersion } from "@/services/reports/conflicts.service";
import { getReport } from "@/services/reports/reports.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { createSignedInDevice } from "@test/testDevice";

import { NARRATIVE, openSyncedForm, SUBMITTED_FIELDS } from "./support/reports";

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
});

describe("a draft that changes on the server under an open form", () => {
  async function saveAfterPull(changeOnServer) {
    const form = await openSyncedForm(device);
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
