// The user's reports in three groups: drafts, submitted and closed.
import { useState } from "react";

import { ReportRow } from "@/components/reports/ReportRow";
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { QueryView, SegmentedControl, VirtualCardList } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useRefresh } from "@/hooks/useRefresh";
import { t } from "@/i18n";
import { useListReportsQuery } from "@/store/reports.store";
import { joinDetails } from "@/utils/format";

const STATUSES_BY_GROUP = {
  drafts: ["draft"],
  submitted: ["queued", "submitted", "under_review"],
  closed: ["closed"],
};

export function ReportList({ selectedId, onSelect, onChangeGroup }) {
  const now = useNow();
  const reportsQuery = useListReportsQuery();
  const [group, setGroup] = useState("drafts");
  const listGroup = (name) =>
    (reportsQuery.data ?? []).filter(({ status }) => STATUSES_BY_GROUP[name].includes(status));
  const options = Object.keys(STATUSES_BY_GROUP).map((value) => ({
    value,
    label: joinDetails(t(`reports.groups.${value}`), listGroup(value).length),
  }));

  function changeGroup(name) {
    setGroup(name);
    onChangeGroup();
  }

  const renderRow = (report) => (
    <ReportRow
      report={report}
      now={now}
      isSelected={report.id === selectedId}
      onPress={() => onSelect(report)}
    />
  );

  const renderEmptyState = () => (
    <EmptyCollection
      icon="create"
      accent="teal"
      title={t(`reports.empty.${group}`)}
      hint={t(`reports.empty.${group}Hint`)}
      actionLabel={null}
    />
  );

  return (
    <VirtualCardList
      items={listGroup(group)}
      renderRow={renderRow}
      header={
        <SegmentedControl
          label={t("reports.title")}
          options={options}
          value={group}
          onChange={changeGroup}
        />
      }
      emptyState={<QueryView query={reportsQuery}>{renderEmptyState}</QueryView>}
      {...useRefresh()}
    />
  );
}
