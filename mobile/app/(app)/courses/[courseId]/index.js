// One course: its lessons, quiz and attempts.
import { useLocalSearchParams } from "expo-router";

import { CourseDetail } from "@/components/training/CourseDetail";
import { MissingCourse } from "@/components/training/MissingCourse";
import { useCourse } from "@/components/training/useCourse";
import { Header, Screen } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { formatDate } from "@/utils/format";
import { getDueState } from "@/utils/training/courses";

export default function CourseScreen() {
  const { query, course } = useCourse(useLocalSearchParams().courseId);
  const now = useNow();
  // In these states the course's badge counts days instead.
  const isDateHidden = course && ["dueSoon", "overdue"].includes(getDueState(course, now));
  return (
    <Screen>
      <Header
        title={t("training.courseTitle")}
        subtitle={isDateHidden && t("training.due.due", { date: formatDate(course.dueDate) })}
        onBack={useGoBack()}
      />
      {course ? <CourseDetail course={course} /> : <MissingCourse query={query} />}
    </Screen>
  );
}
