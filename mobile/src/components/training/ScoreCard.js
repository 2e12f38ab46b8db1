// An attempt's score as a ring, its outcome, and what the user does next.
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Card, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";
import { joinDetails } from "@/utils/format";
import { countCorrectAnswers } from "@/utils/training/quiz";

const RING_SIZE = 128;
const RING_WIDTH = 10;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING_WIDTH, fill: "none" };

function ScoreRing({ score, accent }) {
  const { colors, accents } = useTheme();
  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
        <Circle {...CIRCLE} stroke={colors.border} />
        <Circle
          {...CIRCLE}
          stroke={accents[accent].edge}
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant="display" accent={accent} allowFontScaling={false}>
        {t("training.result.score", { score })}
      </Text>
    </View>
  );
}

function describeNextStep(attempt, course) {
  if (!attempt.passed) {
    return t(course.passed ? "training.result.earlierPass" : "training.result.retryHint");
  }
  const count = course.lessons.length - course.completedLessonCount;
  return !course.completedAt && count > 0 ? t("training.result.lessonsLeft", { count }) : null;
}

/** `course` is undefined if it is no longer assigned. */
export function ScoreCard({ attempt, course }) {
  const { score, passed, review } = attempt;
  const nextStep = course && describeNextStep(attempt, course);
  return (
    <Card style={styles.card}>
      <ScoreRing score={score} accent={passed ? "green" : "red"} />
      <Text role="heading" variant="figure" style={styles.outcome}>
        {t(passed ? "training.result.passed" : "training.result.failed")}
      </Text>
      <Text variant="compact" color="textSecondary" align="center">
        {joinDetails(
          t("training.result.summary", {
            correctCount: countCorrectAnswers(review),
            count: review.questions.length,
          }),
          t("training.quiz.passMark", { passMark: review.passMark }),
        )}
      </Text>
      {nextStep && (
        <Text variant="compact" align="center">
          {nextStep}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  outcome: { marginTop: spacing.sm },
});
