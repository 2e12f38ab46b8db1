// Writing, submitting and deleting a draft.

import { startOfMinute } from "date-fns";

import { listEntityItems } from "@/db/outbox.repository";
import { getStoredReport, storeReport } from "@/db/report.repository";
import {
  photoRemovalKind,
  queueContent,
  queueMutation,
  queueWholeReport,
  REPORT_SCOPE,
  reportDeletionKind,
  reportKind,
} from "@/services/reports/reportMutations";
import { createStoredReport } from "@/services/reports/reportRecords";
import { ServiceError } from "@/services/serviceError";
import { deleteMutations } from "@/services/sync/outbox.service";
import {
  EMPTY_CONTENT,
  extractContent,
  listChangedFields,
  REPORT_TYPES,
} from "@/utils/reports/content";
import { validateReport } from "@/utils/reports/validation";

/**
 * What a form holds. `base` stays as `openDraft` returned it for as long as the form is open.
 * @typedef {{reportId: string, base: {version: number, replacementCount: number}, content: object}} Draft
 */

export function createReportId(context) {
  return context.createId();
}

/**
 * Returns the stored draft, or a blank one of `type`, which is stored only when it is first saved.
 * Returns null for a report that cannot be edited.
 * @returns {Promise<Draft | null>}
 */
export async function openDraft({ database, clock, account }, { reportId, type }) {
  const report = await getStoredReport(database, reportId);
  const isEditable = report
    ? report.status === "draft" && !report.isDeleted
    : REPORT_TYPES.includes(type);
  if (!isEditable) return null;
  const eventAt = startOfMinute(clock.now()).toISOString();
  const blankContent = { ...EMPTY_CONTENT, type, eventAt, crewRole: account.user.crewRole };
  const { version, replacementCount, content } =
    report ?? createStoredReport({ content: blankContent });
  return { reportId, base: { version, replacementCount }, content };
}

/**
 * If a pull replaced or deleted the report under the open form, the result is based on the version
 * that the form loaded, so the server answers its save with a conflict.
 */
function rebaseReport(report, { reportId, base }) {
  if (!report) return createStoredReport({ id: reportId, ...base });
  if (report.replacementCount !== base.replacementCount) {
    return { ...report, status: "draft", version: base.version };
  }
  if (report.status !== "draft" || report.isDeleted) {
    throw new ServiceError("not_editable", `report ${reportId} must be a draft to be changed`);
  }
  return report;
}

async function storeAndQueue(context, transaction, changedReport) {
  const report = { ...changedReport, updatedAt: context.clock.now().toISOString() };
  const entity = { collection: REPORT_SCOPE.collection, entityId: report.id };
  const [firstItem] = await listEntityItems(transaction, entity);
  await storeReport(transaction, report);
  if (firstItem?.kind === reportKind.name && firstItem.state === "failed") {
    // A refused save blocks every later item. This save is its correction, so it goes first.
    const isDeleted = (item) => item.kind !== photoRemovalKind.name;
    await deleteMutations(context, transaction, { ...entity, kind: reportKind, isDeleted });
    await queueWholeReport(context, transaction, report);
  } else {
    await queueContent(context, transaction, report);
  }
}

/**
 * Stores any content, valid or not.
 * @param {Draft} draft
 */
export function saveDraft(context, draft) {
  return context.database.transaction(async (transaction) => {
    const storedReport = await getStoredReport(transaction, draft.reportId);
    const content = extractContent(draft.content);
    if (storedReport && listChangedFields(storedReport.content, content).length === 0) return;
    await storeAndQueue(context, transaction, { ...rebaseReport(storedReport, draft), content });
  });
}

/** @param {Draft} draft */
export async function submitDraft(context, draft) {
  const now = context.clock.now();
  const content = extractContent(draft.content);
  const errors = validateReport(content, now);
  if (Object.keys(errors).length > 0) {
    throw new ServiceError("invalid", `content has invalid fields: ${JSON.stringify(errors)}`);
  }
  await context.database.transaction(async (transaction) => {
    const report = rebaseReport(await getStoredReport(transaction, draft.reportId), draft);
    const timeline = { ...report.timeline, submittedAt: now.toISOString() };
    await storeAndQueue(context, transaction, { ...report, content, timeline, status: "queued" });
  });
}

/** The server may have applied such a save, and only its response tells the version to delete. */
function isUnansweredSave(item) {
  return item.kind === reportKind.name && item.isFrozen && item.state === "queued";
}

/** @param {Omit<Draft, "content">} draft */
export function deleteDraft(context, draft) {
  const { reportId } = draft;
  return context.database.transaction(async (transaction) => {
    const report = await getStoredReport(transaction, reportId);
    if (!report) return;
    await storeReport(transaction, { ...rebaseReport(report, draft), isDeleted: true });
    await deleteMutations(context, transaction, {
      kind: reportKind,
      entityId: reportId,
      isDeleted: (item) => !isUnansweredSave(item),
    });
    await queueMutation(context, transaction, { kind: reportDeletionKind, reportId });
  });
}
