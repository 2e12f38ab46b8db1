// The user's reports, grouped into drafts, submitted and closed.
import { useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { NewReportButton } from "@/components/reports/NewReportButton";
import { GROUPS, ReportList } from "@/components/reports/ReportList";
import { ReportPane } from "@/components/reports/ReportPane";
import { getReportHref, GROUP_BY_STATUS } from "@/components/reports/describeReport";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Header, ListDetail, Screen } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { useListReportsQuery } from "@/store/reports.store";

function findDefaultGroup(reports) {
  const groups = reports.map(({ status }) => GROUP_BY_STATUS[status]);
  return groups.includes("submitted") && !groups.includes("drafts") ? "submitted" : "drafts";
}

export default function ReportsScreen() {
  const router = useRouter();
  const isTablet = useIsTablet();
  const { data: reports = [] } = useListReportsQuery();
  // A route parameter, so that Home's tile opens the group that has updates.
  const params = useLocalSearchParams();
  const group = GROUPS.includes(params.group) ? params.group : findDefaultGroup(reports);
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
    <Screen avoidsKeyboard>
      <Header title={t("reports.title")}>
        <SyncBadge />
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
        detail={reports.length > 0 && <ReportPane reportId={selectedId} onSelect={openReport} />}
      />
    </Screen>
  );
}
