import { useRouter } from "expo-router";
import { useState } from "react";

import { NewReportButton } from "@/components/reports/NewReportButton";
import { ReportList } from "@/components/reports/ReportList";
import { ReportPane } from "@/components/reports/ReportPane";
import { getReportHref } from "@/components/reports/describeReport";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Header, ListDetail, Screen } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";

export default function ReportsScreen() {
  const router = useRouter();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState(null);
  const openReport = (report) =>
    isTablet ? setSelectedId(report?.id) : router.push(getReportHref(report));
  return (
    <Screen avoidsKeyboard={isTablet}>
      <Header title={t("reports.title")}>
        <NewReportButton />
      </Header>
      <SyncBanner />
      <ListDetail
        list={
          <ReportList
            selectedId={isTablet ? selectedId : null}
            onSelect={openReport}
            onChangeGroup={() => setSelectedId(null)}
          />
        }
        detail={<ReportPane reportId={selectedId} onSelect={openReport} />}
      />
    </Screen>
  );
}
