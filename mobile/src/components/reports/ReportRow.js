// One report of the list: its type, the start of its narrative, and its state.
import { describeAttention, getTitle, ICON_BY_TYPE } from "@/components/reports/describeReport";
import { Badge, BadgeGroup, Row, Text } from "@/components/ui";
import { t } from "@/i18n";
import { formatDate, formatTimeAgo, joinDetails, preventLineBreaks } from "@/utils/format";

const STATUS_STYLES = {
  queued: { accent: "slate", icon: "cloud-upload-outline" },
  submitted: { accent: "teal", icon: "checkmark" },
  under_review: { accent: "blue", icon: "search" },
  closed: { accent: "green", icon: "checkmark-done" },
};

export function ReportRow({ report, now, isSelected, onPress }) {
  const { status, content, timeline, updatedAt } = report;
  const attention = describeAttention(report);
  const isDraft = status === "draft";
  const details = isDraft
    ? t("reports.edited", { time: formatTimeAgo(updatedAt, now) })
    : joinDetails(formatDate(content.eventAt), preventLineBreaks(timeline.reference));
  return (
    <Row
      title={getTitle(content)}
      subtitle={details}
      icon={ICON_BY_TYPE[content.type]}
      accent="teal"
      isSelected={isSelected}
      onPress={onPress}
    >
      <Text variant="compact" color={content.narrative ? "text" : "textTertiary"} numberOfLines={2}>
        {content.narrative || t("reports.noNarrative")}
      </Text>
      {(!isDraft || content.emergency || attention) && (
        <BadgeGroup>
          {!isDraft && <Badge label={t(`reports.statuses.${status}`)} {...STATUS_STYLES[status]} />}
          {content.emergency && (
            <Badge label={t("reports.emergency")} accent="red" icon="alert-circle" />
          )}
          {attention && <Badge isSolid {...attention} />}
        </BadgeGroup>
      )}
    </Row>
  );
}
