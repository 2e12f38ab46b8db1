import { useLocalSearchParams } from "expo-router";

import { CourseDetail } from "@/components/training/CourseDetail";
import { MissingCourse } from "@/components/training/MissingCourse";
import { useCourse } from "@/components/training/useCourse";
import { Header, Screen } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { formatDate } from "@/utils/format";

export default function CourseScreen() {
  const { query, course } = useCourse(useLocalSearchParams().courseId);
  return (
    <Screen>
      <Header
        title={t("training.courseTitle")}
        subtitle={course && t("training.due.due", { date: formatDate(course.dueDate) })}
        onBack={useGoBack()}
      />
      {course ? <CourseDetail course={course} /> : <MissingCourse query={query} />}
    </Screen>
  );
}
