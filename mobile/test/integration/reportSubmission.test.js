import { acceptMutationLocally } from "@/services/sync/outbox.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { createSignedInDevice } from "@test/testDevice";

import { NARRATIVE, openForm } from "./support/reports";

let device, server;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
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
