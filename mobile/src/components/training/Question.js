// A prompt and its options. Once revealed, it is locked and marks the right and the chosen option.
import * as Haptics from "expo-haptics";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { radii, spacing, useTheme } from "@/theme";

const SELECTED = { accent: "violet", icon: "radio-button-on" };
const UNMARKED = { icon: "ellipse-outline" };
const CORRECT = { accent: "green", icon: "checkmark-circle" };
const INCORRECT = { accent: "red", icon: "close-circle" };

function getMark({ isChosen, isCorrect, isRevealed }) {
  if (!isRevealed) return isChosen ? SELECTED : UNMARKED;
  if (isCorrect) return { ...CORRECT, noteKey: isChosen ? "yourCorrectAnswer" : "correctAnswer" };
  return isChosen ? { ...INCORRECT, noteKey: "yourAnswer" } : UNMARKED;
}

function Option({ text, onPress, ...state }) {
  const { colors, accents } = useTheme();
  const { accent, icon, noteKey } = getMark(state);
  const surface = accent
    ? { backgroundColor: accents[accent].tint, borderColor: accents[accent].edge }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={state.isChosen}
      disabled={state.isRevealed}
      onPress={onPress}
      style={[styles.option, surface]}
    >
      <Icon name={icon} size={24} color="textTertiary" accent={accent} />
      <View style={styles.texts}>
        <Text>{text}</Text>
        {noteKey && (
          <Text variant="label" accent={accent}>
            {t(`training.check.${noteKey}`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** `answer` and the argument of `onAnswer` index `question.options`, whatever their display order. */
export function Question({ question, answer, isRevealed = false, onAnswer }) {
  const { prompt, options, correctIndex, optionOrder = [...options.keys()] } = question;

  function chooseOption(optionIndex) {
    Haptics.selectionAsync();
    onAnswer(optionIndex);
  }

  return (
    <>
      <Text role="heading" aria-live="polite" variant="title" style={styles.prompt}>
        {prompt}
      </Text>
      <View role="radiogroup" aria-label={prompt} style={styles.options}>
        {optionOrder.map((optionIndex) => (
          <Option
            key={optionIndex}
            text={options[optionIndex]}
            isChosen={optionIndex === answer}
            isCorrect={optionIndex === correctIndex}
            isRevealed={isRevealed}
            onPress={() => chooseOption(optionIndex)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.sm },
  options: { gap: spacing.md },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
