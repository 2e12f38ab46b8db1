import { useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { NewReportButton } from "@/components/reports/NewReportButton";
import { GROUPS, ReportList } from "@/components/reports/ReportList";
import { ReportPane } from "@/components/reports/ReportPane";
import { getReportHref } from "@/components/reports/describeReport";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Header, ListDetail, Screen } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";

export default function ReportsScreen() {
  const router = useRouter();
  const isTablet = useIsTablet();
  // A route parameter, so that Home's tile opens the group that has updates.
  const params = useLocalSearchParams();
  const group = GROUPS.includes(params.group) ? params.group : "drafts";
  const [selectedId, setSelectedId] = useState(null);
  const openReport = useCallback(
    (report) => (isTablet ? setSelectedId(report?.id) : router.push(getReportHref(report))),
    [isTablet, router],
  );
  function changeGroup(name) {
    setSelectedId(null);
    router.setParams({ group: name });
  }

  return (
    <Screen avoidsKeyboard={isTablet}>
      <Header title={t("reports.title")}>
        <NewReportButton />
      </Header>
      <SyncBanner />
      <ListDetail
        list={
          <ReportList
            group={group}
            selectedId={isTablet ? selectedId : null}
            onSelect={openReport}
            onChangeGroup={changeGroup}
          />
        }
        detail={<ReportPane reportId={selectedId} onSelect={openReport} />}
      />
    </Screen>
  );
}
