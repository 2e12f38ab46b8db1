// The three steps of a submitted report, each with its time.
import { StyleSheet, View } from "react-native";

import { Card, Icon, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";
import { formatShortDate, formatTime } from "@/utils/format";

const MARKER_SIZE = 24;

function Step({ status, time, isPassed, isNextPassed, isFirst, isLast }) {
  const { colors, accents } = useTheme();
  const { solid, edge } = accents.teal;
  const step = t(`reports.statuses.${status}`);
  const skippedText = isPassed ? t("reports.detail.stepSkipped") : "";
  const detail = time ? `${formatShortDate(time)} ${formatTime(time)}` : skippedText;
  const getLineStyle = (isHidden, isDone) => [
    styles.line,
    !isHidden && { backgroundColor: isDone ? edge : colors.borderStrong },
  ];
  const marker = time
    ? { backgroundColor: solid, borderColor: solid }
    : { borderColor: colors.borderStrong };
  return (
    <View
      accessible
      aria-label={detail ? `${step}: ${detail}` : t("reports.detail.stepPending", { step })}
      style={styles.step}
    >
      <View style={styles.track}>
        <View style={getLineStyle(isFirst, isPassed)} />
        <View style={[styles.marker, marker]}>
          {time && <Icon name="checkmark" size={15} color="onSolid" />}
        </View>
        <View style={getLineStyle(isLast, isNextPassed)} />
      </View>
      <Text variant="label" align="center" color={time ? "text" : "textSecondary"}>
        {step}
      </Text>
      <Text variant="secondary" align="center">
        {detail}
      </Text>
    </View>
  );
}

export function StatusTimeline({ report: { timeline } }) {
  const steps = [
    { status: "submitted", time: timeline.receivedAt },
    { status: "under_review", time: timeline.reviewStartedAt },
    { status: "closed", time: timeline.closedAt },
  ];
  const isPassed = (index) => steps.slice(index).some(({ time }) => time);
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <Step
          key={step.status}
          {...step}
          isPassed={isPassed(index)}
          isNextPassed={isPassed(index + 1)}
          isFirst={index === 0}
          isLast={index === steps.length - 1}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, paddingHorizontal: spacing.sm, paddingVertical: 14 },
  step: { flex: 1 },
  track: { flexDirection: "row", alignItems: "center", marginBottom: spacing.xs },
  line: { flex: 1, height: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
});
