// The user's reports in three groups: drafts, submitted and closed.
import { useState } from "react";

import { ReportRow } from "@/components/reports/ReportRow";
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { CardList, QueryView, ScreenContent, SegmentedControl } from "@/components/ui";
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

  function renderGroup() {
    const reports = listGroup(group);
    if (reports.length === 0) {
      return (
        <EmptyCollection
          icon="create"
          accent="teal"
          title={t(`reports.empty.${group}`)}
          hint={t(`reports.empty.${group}Hint`)}
          actionLabel={null}
        />
      );
    }
    return (
      <CardList>
        {reports.map((report) => (
          <ReportRow
            key={report.id}
            report={report}
            now={now}
            isSelected={report.id === selectedId}
            onPress={() => onSelect(report)}
          />
        ))}
      </CardList>
    );
  }

  return (
    <ScreenContent {...useRefresh()}>
      <SegmentedControl
        label={t("reports.title")}
        options={options}
        value={group}
        onChange={changeGroup}
      />
      <QueryView query={reportsQuery}>{renderGroup}</QueryView>
    </ScreenContent>
  );
}
