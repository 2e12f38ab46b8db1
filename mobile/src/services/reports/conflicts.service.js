// The user's choice between their text and the server's. Both functions return the report to show
// next as `{ id, status }`, or null if there is none.

import { deleteStoredReport, getStoredReport, storeReport } from "@/db/report.repository";
import { queueContent, queueWholeReport, reportKind } from "@/services/reports/reportMutations";
import {
  createStoredReport,
  getPhotoPath,
  mergeServerReport,
} from "@/services/reports/reportRecords";
import { ServiceError } from "@/services/serviceError";
import { deleteMutations } from "@/services/sync/outbox.service";

const isStillDraft = ({ conflict }) => conflict.code === "version_conflict";

function resolveConflict(context, reportId, applyChoice) {
  return context.database.transaction(async (transaction) => {
    const report = await getStoredReport(transaction, reportId);
    if (!report?.conflict) {
      throw new ServiceError("no_conflict", `report ${reportId} has no conflict to resolve`);
    }
    // Photos have no version, so they are still sent for as long as the report is a draft.
    await deleteMutations(context, transaction, {
      kind: reportKind,
      entityId: reportId,
      isDeleted: (item) => item.kind === reportKind.name || !isStillDraft(report),
    });
    const nextReport = await applyChoice(transaction, report);
    return nextReport && { id: nextReport.id, status: nextReport.status };
  });
}

async function applyServerVersion(transaction, report) {
  if (report.conflict.report.isDeleted) {
    await deleteStoredReport(transaction, report.id);
    return null;
  }
  const mergedReport = mergeServerReport(report, report.conflict.report);
  await storeReport(transaction, mergedReport);
  return mergedReport;
}

/** An attachment key belongs to one report, so each copy gets a new one. */
async function copyPhotos({ files: { durable }, createId }, photos) {
  const copies = [];
  for (const photo of photos) {
    const path = getPhotoPath(photo.key);
    if ((await durable.getSize(path)) === null) continue;
    const key = createId();
    await durable.writeBytes(getPhotoPath(key), await durable.readBytes(path));
    copies.push({ key });
  }
  return copies;
}

/** If the server's report was submitted or deleted, the user's text becomes a new draft. */
export function keepLocalVersion(context, reportId) {
  return resolveConflict(context, reportId, async (transaction, report) => {
    if (isStillDraft(report)) {
      const keptReport = { ...report, version: report.conflict.report.version, conflict: null };
      await storeReport(transaction, keptReport);
      await queueContent(context, transaction, keptReport);
      return keptReport;
    }
    const copy = createStoredReport({
      id: context.createId(),
      content: report.content,
      updatedAt: context.clock.now().toISOString(),
      photos: await copyPhotos(context, report.photos),
    });
    await queueWholeReport(context, transaction, copy);
    await applyServerVersion(transaction, report);
    return copy;
  });
}

export function acceptServerVersion(context, reportId) {
  return resolveConflict(context, reportId, applyServerVersion);
}
