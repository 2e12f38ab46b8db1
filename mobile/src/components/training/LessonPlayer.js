// The slide player, with the course's lessons beside it on a tablet.
import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { showNotice } from "@/components/notices/showNotice";
import { describeProgress } from "@/components/training/describeCourse";
import { LessonList } from "@/components/training/LessonList";
import { QuizCard } from "@/components/training/QuizCard";
import { SlidePlayer } from "@/components/training/SlidePlayer";
import { Header, ScreenContent } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { useTheme } from "@/theme";

export function LessonPlayer({ course, lesson }) {
  const { colors } = useTheme();
  const router = useRouter();
  const goBack = useGoBack();
  const isTablet = useIsTablet();
  const openLesson = (lessonId) => router.setParams({ lessonId });

  function leaveLesson() {
    const lessonIndex = course.lessons.indexOf(lesson);
    const nextLesson = course.lessons.slice(lessonIndex + 1).find((item) => !item.isCompleted);
    if (nextLesson) {
      showNotice(t("training.lesson.finished", { number: lessonIndex + 1 }));
      openLesson(nextLesson.id);
    } else {
      goBack();
    }
  }

  return (
    <View style={styles.panes}>
      {isTablet && (
        <View style={[styles.lessonPane, { borderColor: colors.border }]}>
          <Header title={course.title} subtitle={describeProgress(course)} onBack={goBack} />
          <ScreenContent>
            <LessonList lessons={course.lessons} selectedId={lesson.id} onSelect={openLesson} />
            <QuizCard course={course} />
          </ScreenContent>
        </View>
      )}
      <View style={styles.playerPane}>
        <SlidePlayer
          key={lesson.id}
          course={course}
          lesson={lesson}
          onFinished={leaveLesson}
          onClose={isTablet ? undefined : goBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  lessonPane: { width: "32%", minWidth: 280, maxWidth: 360, borderRightWidth: 1 },
  playerPane: { flex: 1 },
});
