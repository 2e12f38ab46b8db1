// The user's reports in three groups: drafts, submitted and closed.
import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { GROUP_BY_STATUS } from "@/components/reports/describeReport";
import { ReportRow } from "@/components/reports/ReportRow";
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { QueryView, SegmentedControl, VirtualCardList } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useRefresh } from "@/hooks/useRefresh";
import { t } from "@/i18n";
import { getDesktopDraftsAddress, useListReportsQuery } from "@/store/reports.store";
import { joinDetails } from "@/utils/format";

export const GROUPS = ["drafts", "submitted", "closed"];

export function ReportList({ group, selectedId, onSelect, onChangeGroup }) {
  const now = useNow();
  const dispatch = useDispatch();
  const [address] = useState(() => dispatch(getDesktopDraftsAddress()));
  const reportsQuery = useListReportsQuery();
  const listGroup = (name) =>
    (reportsQuery.data ?? []).filter(({ status }) => GROUP_BY_STATUS[status] === name);
  const options = GROUPS.map((value) => ({
    value,
    label: joinDetails(t(`reports.groups.${value}`), listGroup(value).length),
  }));

  const renderRow = useCallback(
    (report) => (
      <ReportRow
        report={report}
        now={now}
        isSelected={report.id === selectedId}
        onPress={() => onSelect(report)}
      />
    ),
    [now, selectedId, onSelect],
  );

  const renderEmptyState = () => (
    <EmptyCollection
      icon="create"
      accent="teal"
      title={t(`reports.empty.${group}`)}
      hint={t(`reports.empty.${group}Hint`, { address })}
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
          onChange={onChangeGroup}
        />
      }
      emptyState={<QueryView query={reportsQuery}>{renderEmptyState}</QueryView>}
      {...useRefresh()}
    />
  );
}
