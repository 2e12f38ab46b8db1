// Drives the report services as the form does.
import { randomUUID } from "node:crypto";

import { openDraft, saveDraft, submitDraft } from "@/services/reports/drafts.service";
import { addPhoto } from "@/services/reports/photos.service";
import { getReport } from "@/services/reports/reports.service";
import { createJpegBytes } from "@test/standIns/FakePhotoPicker";

export const NARRATIVE = "The holding point sign at N4 was unlit.";

export const SUBMITTED_FIELDS = {
  narrative: NARRATIVE,
  eventAt: "2026-01-05T23:40:00.000Z",
  submittedAt: "2026-01-06T07:14:00.000Z",
};

/** Opens a form on the report `id`, or on a new hazard report. */
export async function openForm(device, id = randomUUID()) {
  const draft = await device.call(openDraft, { reportId: id, type: "hazard" });
  const applyChanges = (changes) => ({ ...draft, content: { ...draft.content, ...changes } });
  return {
    id,
    draft,
    save: (changes) => device.call(saveDraft, applyChanges(changes)),
    submit: (changes) =>
      device.call(submitDraft, applyChanges({ narrative: NARRATIVE, ...changes })),
    addPhoto: (jpegBytes = createJpegBytes()) => device.call(addPhoto, { reportId: id, jpegBytes }),
    getReport: () => device.call(getReport, id),
  };
}

/** Opens a form on a new draft whose first save, with the narrative "First", has been sent. */
export async function openSyncedForm(device) {
  const form = await openForm(device);
  await form.save({ narrative: "First" });
  await device.waitForSync();
  return form;
}
