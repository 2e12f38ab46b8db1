// The three steps of a submitted report, each with its time. Large text lists them downwards.
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card, Icon, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";
import { formatShortDate, formatTime } from "@/utils/format";

const MARKER_SIZE = 24;
const VERTICAL_FONT_SCALE = 1.3;

function Step({ status, time, isPassed, isNextPassed, isFirst, isLast, isVertical }) {
  const { colors, accents } = useTheme();
  const { solid, edge } = accents.teal;
  const layout = isVertical ? verticalStyles : horizontalStyles;
  const align = isVertical ? "left" : "center";
  const step = t(`reports.statuses.${status}`);
  const skippedText = isPassed ? t("reports.detail.stepSkipped") : "";
  const detail = time ? `${formatShortDate(time)} ${formatTime(time)}` : skippedText;
  const getLineStyle = (isHidden, isDone) => [
    layout.line,
    !isHidden && { backgroundColor: isDone ? edge : colors.borderStrong },
  ];
  const marker = time
    ? { backgroundColor: solid, borderColor: solid }
    : { borderColor: colors.borderStrong };
  return (
    <View
      accessible
      aria-label={detail ? `${step}: ${detail}` : t("reports.detail.stepPending", { step })}
      style={layout.step}
    >
      <View style={layout.track}>
        <View style={getLineStyle(isFirst, isPassed)} />
        <View style={[styles.marker, marker]}>
          {time && <Icon name="checkmark" size={15} color="onSolid" />}
        </View>
        <View style={getLineStyle(isLast, isNextPassed)} />
      </View>
      <View style={layout.texts}>
        <Text variant="label" align={align} color={time ? "text" : "textSecondary"}>
          {step}
        </Text>
        {detail ? (
          <Text variant="secondary" align={align} style={layout.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function StatusTimeline({ report: { timeline } }) {
  const isVertical = useWindowDimensions().fontScale >= VERTICAL_FONT_SCALE;
  const steps = [
    { status: "submitted", time: timeline.receivedAt },
    { status: "under_review", time: timeline.reviewStartedAt },
    { status: "closed", time: timeline.closedAt },
  ];
  const isPassed = (index) => steps.slice(index).some(({ time }) => time);
  return (
    <Card style={isVertical ? verticalStyles.card : horizontalStyles.card}>
      {steps.map((step, index) => (
        <Step
          key={step.status}
          {...step}
          isPassed={isPassed(index)}
          isNextPassed={isPassed(index + 1)}
          isFirst={index === 0}
          isLast={index === steps.length - 1}
          isVertical={isVertical}
        />
      ))}
    </Card>
  );
}

const horizontalStyles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, paddingHorizontal: spacing.sm, paddingVertical: 14 },
  step: { flex: 1 },
  track: { flexDirection: "row", alignItems: "center", marginBottom: spacing.xs },
  line: { flex: 1, height: 2 },
  detail: { paddingHorizontal: spacing.xs },
});

const verticalStyles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  step: { flexDirection: "row", gap: spacing.md },
  track: { alignItems: "center" },
  line: { flex: 1, width: 2 },
  texts: { flex: 1, paddingVertical: spacing.xs },
});

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
});
