// Applies the server's snapshot of the user's reports, and announces their updates.

import { getReports } from "@/api/reports.api";
import { deleteStoredReport, listStoredReports, storeReport } from "@/db/report.repository";
import { t } from "@/i18n";
import { queueReply, queueWholeReport, REPORT_SCOPE } from "@/services/reports/reportMutations";
import {
  createStoredReport,
  listMissingReplies,
  mergeServerReport,
} from "@/services/reports/reportRecords";
import { mergeUserRecords } from "@/services/sync/pull.service";
import { acceptsReplies, listReportUpdates } from "@/utils/reports/updates";

function convertServerReport(serverReport) {
  return mergeServerReport(createStoredReport({ id: serverReport.id }), serverReport);
}

/** On a new device a report's history is not news, except for a message that awaits an answer. */
function markHistorySeen(report) {
  const unansweredId = acceptsReplies(report) && report.messages.at(-1)?.id;
  const updateIds = listReportUpdates(report).map(({ id }) => id);
  return { ...report, seenUpdateIds: updateIds.filter((id) => id !== unansweredId) };
}

/** Queues the replies that the server accepted and no longer has, as after a restore. */
async function requeueReplies(context, transaction, report, serverReport = { messages: [] }) {
  for (const reply of listMissingReplies(report, serverReport)) {
    if (reply.state === "sent") await queueReply(context, transaction, report.id, reply);
  }
}

async function applySnapshot(transaction, snapshot, context) {
  const localRecords = await listStoredReports(transaction);
  const reportById = new Map(localRecords.map((report) => [report.id, report]));

  async function requeue(report) {
    await queueWholeReport(context, transaction, report);
    await requeueReplies(context, transaction, report);
  }

  async function save(serverReport) {
    const report = reportById.get(serverReport.id);
    if (!report) {
      const newReport = convertServerReport(serverReport);
      await storeReport(transaction, snapshot.isFirstPull ? markHistorySeen(newReport) : newReport);
    } else if (serverReport.status === "draft" && serverReport.version < report.version) {
      await requeue(report);
    } else {
      await storeReport(transaction, mergeServerReport(report, serverReport));
      await requeueReplies(context, transaction, report, serverReport);
    }
  }

  const remove = ({ id }) => deleteStoredReport(transaction, id);
  await mergeUserRecords(snapshot, { localRecords, save, requeue, remove });
}

/** A lock screen is public, so the text names neither the report nor its type. */
function listNotifications(serverReports) {
  return serverReports.flatMap((serverReport) => {
    const updateCount = listReportUpdates(convertServerReport(serverReport)).length;
    if (updateCount === 0) return [];
    return {
      id: `report-${serverReport.id}-${updateCount}`,
      title: t("reports.notification.title"),
      body: t("reports.notification.body"),
      isUrgent: false,
      target: { type: "report", id: serverReport.id },
    };
  });
}

/** @type {import("@/services/sync/pull.service").Collection} */
export const reportsCollection = {
  name: REPORT_SCOPE.collection,
  tags: REPORT_SCOPE.tags,
  fetchSnapshot: getReports,
  applySnapshot,
  listNotifications,
};
