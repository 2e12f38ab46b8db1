// What the reporter wrote, as an excerpt that expands to every field.
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatField } from "@/components/reports/describeReport";
import { PhotoGrid } from "@/components/reports/PhotoGrid";
import { Badge, BadgeGroup, Button, Card, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/format";
import { parseDutyHours } from "@/utils/reports/validation";

const EXCERPT_LINE_COUNT = 3;
const DETAIL_FIELDS = ["tripNumber", "weatherCategory", "flightRole", "crewRole"];

function FieldList({ content }) {
  return (
    <View style={styles.fields}>
      {DETAIL_FIELDS.filter((field) => content[field]).map((field) => (
        <View key={field} accessible style={styles.field}>
          <Text variant="secondary">{t(`reports.fields.${field}`)}</Text>
          <Text variant="rowTitle">{formatField(content, field)}</Text>
        </View>
      ))}
    </View>
  );
}

export function ReportCard({ report: { status, content, photos } }) {
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  const isDraft = status === "draft";
  const isExpanded = isDraft || isToggledOpen;
  const { hours } = parseDutyHours(content.dutyHoursText);
  return (
    <Card>
      {content.emergency && (
        <BadgeGroup>
          <Badge label={t("reports.emergency")} accent="red" icon="alert-circle" />
        </BadgeGroup>
      )}
      <Text variant="secondary">
        {joinDetails(
          formatField(content, "eventAt"),
          content.location,
          hours !== null && t("reports.dutyHoursValue", { count: hours }),
        )}
      </Text>
      <Text
        selectable={isExpanded}
        color={content.narrative ? "text" : "textTertiary"}
        numberOfLines={isExpanded ? undefined : EXCERPT_LINE_COUNT}
      >
        {content.narrative || t("reports.noNarrative")}
      </Text>
      {isExpanded && <FieldList content={content} />}
      <PhotoGrid photos={photos} />
      {!isDraft && (
        <Button
          variant="link"
          aria-expanded={isExpanded}
          label={t(isExpanded ? "reports.detail.showLess" : "reports.detail.showAll")}
          onPress={() => setIsToggledOpen(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    marginVertical: spacing.xs,
  },
  field: { minWidth: 150, maxWidth: "100%", paddingRight: spacing.md },
  toggle: { alignSelf: "flex-start", marginTop: -spacing.sm, marginBottom: -spacing.md },
});
