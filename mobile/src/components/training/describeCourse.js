// The words and colours for a course's due date and progress.
import { t } from "@/i18n";
import { formatDate, joinDetails } from "@/utils/format";
import { countDaysUntilDue, getDueState } from "@/utils/training/courses";

const STYLE_BY_DUE_STATE = {
  completed: { accent: "green", icon: "checkmark" },
  overdue: { accent: "red", icon: "alert-circle-outline" },
  dueSoon: { accent: "amber", icon: "time-outline" },
  due: { accent: "violet", icon: "calendar-outline" },
};

/** Returns the props of a Badge. */
export function describeDueDate(course, now) {
  const dueState = getDueState(course, now);
  const label = t(`training.due.${dueState}`, {
    date: formatDate(course.completedAt ?? course.dueDate),
    count: Math.abs(countDaysUntilDue(course, now)),
  });
  return { label, ...STYLE_BY_DUE_STATE[dueState] };
}

/** "2 of 3 lessons · quiz passed" */
export function describeProgress({ lessons, completedLessonCount, passed }) {
  return joinDetails(
    t("training.lessonProgress", { done: completedLessonCount, count: lessons.length }),
    passed && t("training.quizPassed"),
    !passed && completedLessonCount === lessons.length && t("training.quizRemaining"),
  );
}

export const getCourseHref = (courseId) => `/courses/${courseId}`;
export const getLessonHref = (courseId, lessonId) => `/courses/${courseId}/lessons/${lessonId}`;
export const getQuizHref = (courseId) => `/courses/${courseId}/quiz`;
export const getAttemptHref = (attemptId) => `/attempts/${attemptId}`;
