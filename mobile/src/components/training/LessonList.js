// A course's lessons in order, each with its number or a tick.
import { StyleSheet, View } from "react-native";

import { CardList, IconSquare, Row, Text } from "@/components/ui";
import { t } from "@/i18n";
import { radii, useTheme } from "@/theme";
import { joinDetails } from "@/utils/format";

function describeLesson({ slides, isCompleted, resumeIndex }) {
  const count = slides.length;
  const isStarted = !isCompleted && resumeIndex > 0;
  if (isStarted) return t("training.lesson.position", { number: resumeIndex + 1, count });
  return joinDetails(
    isCompleted && t("training.lesson.done"),
    t("training.lesson.slideCount", { count }),
  );
}

function LessonNumber({ number }) {
  const { tint, border } = useTheme().accents.violet;
  return (
    <View style={[styles.number, { backgroundColor: tint, borderColor: border }]}>
      <Text variant="section" accent="violet" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

export function LessonList({ lessons, selectedId, onSelect }) {
  return (
    <CardList>
      {lessons.map((lesson, index) => (
        <Row
          key={lesson.id}
          title={lesson.title}
          subtitle={describeLesson(lesson)}
          leading={
            lesson.isCompleted ? (
              <IconSquare icon="checkmark" accent="green" />
            ) : (
              <LessonNumber number={index + 1} />
            )
          }
          isSelected={lesson.id === selectedId}
          onPress={() => onSelect(lesson.id)}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
