// Merges what each feature adds to Home. A feature's summary is
// { query, tile?: { label, value, icon, accent, href }, attentionItems: [{ href, title, subtitle,
// icon, accent, rank, needsAcknowledgement? }] }.
import { useSelector } from "react-redux";

import { useBulletinSummary } from "@/components/bulletins/useBulletinSummary";
import { useNotebookSummary } from "@/components/notebook/useNotebookSummary";
import { useReportSummary } from "@/components/reports/useReportSummary";
import { useRevisionSummary } from "@/components/revisions/useRevisionSummary";
import { useTrainingSummary } from "@/components/training/useTrainingSummary";
import { selectSyncStatus } from "@/store/sync.store";

export function useHomeSummary() {
  const { lastSyncedAt } = useSelector(selectSyncStatus);
  const summaries = [
    useTrainingSummary(),
    useBulletinSummary(),
    useRevisionSummary(),
    useReportSummary(),
    useNotebookSummary(),
  ];
  const queries = summaries.map((summary) => summary.query);
  return {
    /** Until this is true, an empty list or a count of zero proves nothing. */
    isComplete: Boolean(lastSyncedAt) && queries.every((query) => query.data !== undefined),
    isLoading: queries.some((query) => query.isLoading),
    failedQueries: queries.filter((query) => query.isError),
    tiles: summaries.flatMap((summary) => summary.tile ?? []),
    attentionItems: summaries
      .flatMap((summary) => summary.attentionItems)
      .sort((first, second) => first.rank - second.rank),
  };
}
