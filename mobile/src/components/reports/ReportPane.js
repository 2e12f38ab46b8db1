// The detail beside the report list of a tablet. Nothing is selected at first, because showing a
// report marks its updates as seen.
import { ReportDetail } from "@/components/reports/ReportDetail";
import { EmptyState } from "@/components/ui";
import { t } from "@/i18n";
import { useListReportsQuery } from "@/store/reports.store";

export function ReportPane({ reportId, onSelect }) {
  const { data: reports = [] } = useListReportsQuery();
  const report = reports.find(({ id }) => id === reportId);
  if (report)
    return <ReportDetail key={report.id} report={report} onResolve={onSelect} isTitleShown />;
  return (
    <EmptyState
      icon="chatbubbles"
      accent="teal"
      title={t("reports.select")}
      hint={t("reports.selectHint")}
    />
  );
}
