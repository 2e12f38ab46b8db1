// What a reporter does on a device and on the desktop, and what the Safety Department does.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { acceptServerVersion, keepLocalVersion } from "@/services/reports/conflicts.service";
import { deleteDraft, openDraft, saveDraft, submitDraft } from "@/services/reports/drafts.service";
import { addPhoto, removePhoto } from "@/services/reports/photos.service";
import { listReports, sendReply } from "@/services/reports/reports.service";
import { discardOutboxItem, listOutboxItems } from "@/services/sync/outboxItems.service";
import { acceptsReplies } from "@/utils/reports/updates";

import { ONE_PIXEL_JPEG } from "../../factories/photos";
import { fetchReports, getReportModel, verifyReports } from "./reportModel";

// A submission needs a longer narrative than a bare text.
const createNarrative = (createText) => `${createText()}: the holding point sign was unlit.`;

const isDraft = ({ status }) => status === "draft";

async function pickReport({ context, pick }, isEligible) {
  const reports = (await listReports(context)).filter(isEligible);
  return pick(reports.sort((a, b) => a.content.narrative.localeCompare(b.content.narrative)));
}

/** The form stays open across steps, so that pulls change the report under it. */
async function openForm({ context, device }, reportId) {
  device.screens.form = await openDraft(context, { reportId, type: "hazard" });
}

function defineFormAction(weight, act) {
  return {
    weight,
    async run(step) {
      const { screens } = step.device;
      const report = !screens.form && (await pickReport(step, isDraft));
      if (!screens.form) await openForm(step, report?.id ?? randomUUID());
      if (!screens.form) return false;
      return act(step, screens.form, getReportModel(step.model, screens.form.reportId));
    },
  };
}

function defineSave(weight, { isSubmission }) {
  return defineFormAction(weight, async ({ context, device, createText }, form, expected) => {
    const narrative = createNarrative(createText);
    const eventAt = isSubmission ? "2025-01-05T23:40:00.000Z" : form.content.eventAt;
    const draft = { ...form, content: { ...form.content, narrative, eventAt } };
    await (isSubmission ? submitDraft : saveDraft)(context, draft);
    expected.replaceText(form.content.narrative, narrative);
    if (isSubmission) expected.submittedTexts.add(narrative);
    device.screens.form = isSubmission ? null : draft;
  });
}

async function discardDraft(step, form, expected) {
  const report = await pickReport(step, ({ id }) => id === form.reportId);
  await deleteDraft(step.context, form);
  expected.texts.delete(form.content.narrative);
  expected.abandonPhotos(report?.photos ?? []);
  step.device.screens.form = null;
}

async function attachPhoto({ context }, { reportId }, expected) {
  const key = randomUUID();
  await addPhoto({ ...context, createId: () => key }, { reportId, jpegBytes: ONE_PIXEL_JPEG });
  expected.photoStateByKey.set(key, "attached");
}

function defineReportAction(weight, isEligible, act) {
  return {
    weight,
    async run(step) {
      const report = await pickReport(step, isEligible);
      return report ? act(step, report, getReportModel(step.model, report.id)) : false;
    },
  };
}

async function detachPhoto({ context, pick }, report, expected) {
  const { key } = pick(report.photos);
  await removePhoto(context, { reportId: report.id, key });
  expected.photoStateByKey.set(key, "removed");
}

async function replyOnDevice({ context, createText }, report, expected) {
  const body = createText();
  await sendReply(context, { reportId: report.id, body });
  expected.messageBodies.add(body);
}

async function resolveConflict({ context, device, model, choice }, report) {
  const expected = getReportModel(model, report.id);
  const [localText, serverText] = [report.content.narrative, report.conflict.report.narrative];
  const isStillDraft = report.conflict.code === "version_conflict";
  const keepsLocalVersion = choice % 2 === 0;
  const createdIds = [];
  function createId() {
    const id = randomUUID();
    createdIds.push(id);
    return id;
  }
  const resolve = keepsLocalVersion ? keepLocalVersion : acceptServerVersion;
  await resolve({ ...context, createId }, report.id);

  device.screens.form = null;
  expected.texts.delete(keepsLocalVersion && isStillDraft ? serverText : localText);
  if (isStillDraft) return;
  expected.abandonPhotos(report.photos.filter(({ isUploaded }) => !isUploaded));
  if (!keepsLocalVersion) return;
  const [copyId, ...photoKeys] = createdIds;
  const copy = getReportModel(model, copyId);
  copy.texts.add(localText);
  photoKeys.forEach((key) => copy.photoStateByKey.set(key, "attached"));
}

/** Notes the refusals that the device shows. No other failure has a cause in the simulation. */
export async function reviewRefusals({ context, model }) {
  for (const { id, messages } of await listReports(context)) {
    const refusedReplies = messages.filter(({ state }) => state === "refused");
    refusedReplies.forEach(({ body }) => getReportModel(model, id).refusedBodies.add(body));
  }
  for (const item of (await listOutboxItems(context)).filter(({ state }) => state === "failed")) {
    assert.equal(item.lastError.code, "too_many_photos", `refused: ${JSON.stringify(item)}`);
    await discardOutboxItem(context, item.id);
    getReportModel(model, item.entityId).abandonPhotos([item.payload]);
  }
}

/** `act` returns false if the server refused, because a device's write arrived first. */
function defineConsoleAction(weight, isEligible, act) {
  return {
    weight,
    async run(step) {
      const report = step.pick((await fetchReports(step.api)).filter(isEligible));
      if (!report) return false;
      const target = { reportId: report.id, baseVersion: report.version };
      return act(step, target, { report, expected: getReportModel(step.model, report.id) });
    },
  };
}

async function saveOnDesktop({ staffConsole, createText }, target, { report, expected }) {
  const narrative = createNarrative(createText);
  if (!(await staffConsole.saveDraft({ ...target, narrative }))) return false;
  expected.replaceText(report.narrative, narrative);
}

async function deleteOnDesktop({ staffConsole }, target, { report, expected }) {
  if (!(await staffConsole.deleteDraft(target))) return false;
  expected.texts.delete(report.narrative);
}

async function replyInConsole({ staffConsole, createText }, { reportId }, { expected }) {
  const body = createText();
  await staffConsole.replyToReport({ reportId, body });
  expected.messageBodies.add(body);
}

/** @type {import("../simulation").Feature} */
export const reportsFeature = {
  createModel: () => ({ reportById: new Map() }),
  verify: verifyReports,
  async settle(step) {
    await reviewRefusals(step);
    for (const report of await listReports(step.context)) {
      if (report.conflict) await resolveConflict(step, report);
    }
  },
  operations: {
    startReport: { weight: 1, run: (step) => openForm(step, randomUUID()) },
    openDraft: defineReportAction(3, isDraft, (step, { id }) => openForm(step, id)),
    saveDraft: defineSave(14, { isSubmission: false }),
    submitDraft: defineSave(3, { isSubmission: true }),
    deleteDraft: defineFormAction(2, discardDraft),
    attachPhoto: defineFormAction(6, attachPhoto),
    detachPhoto: defineReportAction(2, ({ photos }) => photos.length > 0, detachPhoto),
    resolveConflict: defineReportAction(5, ({ conflict }) => conflict, resolveConflict),
    replyOnDevice: defineReportAction(4, acceptsReplies, replyOnDevice),
    saveOnDesktop: defineConsoleAction(3, isDraft, saveOnDesktop),
    deleteOnDesktop: defineConsoleAction(1, isDraft, deleteOnDesktop),
    replyInConsole: defineConsoleAction(1, acceptsReplies, replyInConsole),
    closeReport: defineConsoleAction(1, acceptsReplies, ({ staffConsole }, { reportId }) =>
      staffConsole.closeReport({ reportId }),
    ),
  },
};
