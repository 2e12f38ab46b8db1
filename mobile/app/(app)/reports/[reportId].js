// One report, with its status and feedback thread.
import { useLocalSearchParams, useRouter } from "expo-router";

import { describeState, getReportHref, getTitle } from "@/components/reports/describeReport";
import { MissingReport } from "@/components/reports/MissingReport";
import { ReportDetail } from "@/components/reports/ReportDetail";
import { Header, Screen } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useGetReportQuery } from "@/store/reports.store";

export default function ReportScreen() {
  const router = useRouter();
  const goBack = useGoBack();
  const { reportId } = useLocalSearchParams();
  const reportQuery = useGetReportQuery(reportId);
  const report = reportQuery.currentData;

  function openNextReport(nextReport) {
    if (!nextReport) goBack();
    else if (nextReport.status === "draft") router.replace(getReportHref(nextReport));
  }

  return (
    <Screen avoidsKeyboard>
      <Header
        title={report ? getTitle(report.content) : t("reports.title")}
        subtitle={report && describeState(report)}
        onBack={goBack}
      />
      {report ? (
        <ReportDetail key={report.id} report={report} onResolve={openNextReport} />
      ) : (
        <MissingReport query={reportQuery} />
      )}
    </Screen>
  );
}
