// Each question of an attempt, with the user's answer, the right one, and why.
import { StyleSheet, View } from "react-native";

import { Card, Icon, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";

function AnswerLine({ labelKey, text, isCorrect }) {
  const accent = isCorrect ? "green" : "red";
  return (
    <View accessible style={styles.answer}>
      <Icon name={isCorrect ? "checkmark-circle" : "close-circle"} size={22} accent={accent} />
      <View style={styles.answerTexts}>
        <Text variant="compact">{text}</Text>
        <Text variant="label" accent={accent}>
          {t(`training.check.${labelKey}`)}
        </Text>
      </View>
    </View>
  );
}

export function AnswerReview({ review: { questions, answers } }) {
  const { colors } = useTheme();
  return questions.map(({ id, prompt, options, correctIndex, explanation }, index) => {
    const isCorrect = answers[index] === correctIndex;
    return (
      <Card key={id}>
        <Text variant="secondary">
          {t("training.result.questionNumber", { number: index + 1 })}
        </Text>
        <Text role="heading" variant="section">
          {prompt}
        </Text>
        {!isCorrect && <AnswerLine labelKey="yourAnswer" text={options[answers[index]]} />}
        <AnswerLine
          labelKey={isCorrect ? "yourCorrectAnswer" : "correctAnswer"}
          text={options[correctIndex]}
          isCorrect
        />
        {explanation ? (
          <Text
            variant="compact"
            color="textSecondary"
            style={[styles.explanation, { borderColor: colors.border }]}
          >
            {explanation}
          </Text>
        ) : null}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  answer: { flexDirection: "row", gap: spacing.sm },
  answerTexts: { flex: 1 },
  explanation: { paddingTop: spacing.sm, borderTopWidth: 1 },
});
