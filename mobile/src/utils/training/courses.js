// The rules that turn a course and the user's progress into what the screens show.
import { utc } from "@date-fns/utc";
import { differenceInCalendarDays } from "date-fns";

const DUE_SOON_DAY_COUNT = 7;

/** Whether every lesson is done and the quiz is passed, in either order. */
export function meetsCompletionRule(course, progress) {
  const completedIds = progress.lessons.map(({ lessonId }) => lessonId);
  return (
    progress.attempts.some((attempt) => attempt.passed) &&
    course.lessons.every((lesson) => completedIds.includes(lesson.id))
  );
}

function describeLesson(lesson, progress) {
  const position = progress.positions.find(({ lessonId }) => lessonId === lesson.id);
  const slideIndex = lesson.slides.findIndex(({ id }) => id === position?.slideId);
  return {
    ...lesson,
    isCompleted: progress.lessons.some(({ lessonId }) => lessonId === lesson.id),
    // A new edition may have removed the slide.
    resumeIndex: Math.max(slideIndex, 0),
  };
}

/** The unfinished lesson that was viewed last, or else the first unfinished one. */
function findNextLessonId(lessons, positions) {
  const unfinishedIds = lessons.filter((lesson) => !lesson.isCompleted).map(({ id }) => id);
  const position = positions.find(({ lessonId }) => unfinishedIds.includes(lessonId));
  return position?.lessonId ?? unfinishedIds[0] ?? null;
}

export function describeCourse(course, progress) {
  const lessons = course.lessons.map((lesson) => describeLesson(lesson, progress));
  const completedLessonCount = lessons.filter((lesson) => lesson.isCompleted).length;
  const passed = progress.attempts.some((attempt) => attempt.passed);
  const scores = progress.attempts.map((attempt) => attempt.score);
  return {
    ...course,
    lessons,
    completedLessonCount,
    nextLessonId: findNextLessonId(lessons, progress.positions),
    attempts: progress.attempts,
    passed,
    lastScore: scores.at(-1) ?? null,
    bestScore: scores.length > 0 ? Math.max(...scores) : null,
    completedAt: progress.completedAt,
    // The quiz counts as one more lesson.
    completedFraction: (completedLessonCount + Number(passed)) / (lessons.length + 1),
  };
}

/** Negative once the due date has ended in UTC. */
export function countDaysUntilDue({ dueDate }, now) {
  return differenceInCalendarDays(dueDate, now, { in: utc });
}

/** @returns {"completed" | "overdue" | "dueSoon" | "due"} */
export function getDueState(course, now) {
  if (course.completedAt) return "completed";
  const dayCount = countDaysUntilDue(course, now);
  if (dayCount < 0) return "overdue";
  return dayCount <= DUE_SOON_DAY_COUNT ? "dueSoon" : "due";
}

/** Returns the stored files that a slide shows. */
export function listSlideMedia({ kind, content }) {
  const entries = kind === "gallery" ? content.images : [content];
  return entries.flatMap(({ media }) => media ?? []);
}

export function isLinkedVideo({ kind, content }) {
  return kind === "video" && !content.media;
}
