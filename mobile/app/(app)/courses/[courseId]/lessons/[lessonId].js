// One lesson in the slide player.
import { useLocalSearchParams } from "expo-router";

import { MissingItem } from "@/components/sync/MissingItem";
import { LessonPlayer } from "@/components/training/LessonPlayer";
import { useCourse } from "@/components/training/useCourse";
import { Header, Screen } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";

export default function LessonScreen() {
  const { courseId, lessonId } = useLocalSearchParams();
  const goBack = useGoBack();
  const { query, course } = useCourse(courseId);
  const lesson = course?.lessons.find(({ id }) => id === lessonId);
  return (
    <Screen>
      {lesson ? (
        <LessonPlayer course={course} lesson={lesson} />
      ) : (
        <>
          <Header title={course?.title ?? t("training.courseTitle")} onBack={goBack} />
          <MissingItem
            query={query}
            icon="school"
            title={t("training.lesson.missing")}
            hint={t("training.lesson.missingHint")}
          />
        </>
      )}
    </Screen>
  );
}
