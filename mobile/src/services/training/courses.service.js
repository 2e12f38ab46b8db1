// The assigned courses as screens see them, and the user's way through their lessons.

import { getCourses } from "@/api/training.api";
import { getStoredCourse, listStoredCourses, replaceCourses } from "@/db/course.repository";
import {
  deleteLessonPosition,
  getCourseProgress,
  insertLessonCompletion,
  saveLessonPosition,
} from "@/db/courseProgress.repository";
import { listItems } from "@/db/outbox.repository";
import { getQuizSession } from "@/db/quizSession.repository";
import { sumByteCounts } from "@/services/download/transfer.service";
import { ServiceError } from "@/services/serviceError";
import {
  completeCourseIfFinished,
  progressKind,
  queueLessons,
  TRAINING_TAGS,
} from "@/services/training/progressSync.service";
import { describeCourse } from "@/utils/training/courses";

/** @type {import("@/services/sync/pull.service").Collection} */
export const coursesCollection = {
  name: "courses",
  tags: [...TRAINING_TAGS, "CourseMedia"],
  fetchSnapshot: getCourses,
  async applySnapshot(transaction, { items }, context) {
    await replaceCourses(transaction, items);
    // An edition that drops the last unfinished lesson completes the course. The server applies
    // the rule when it receives progress, so it gets an empty update.
    for (const course of items) {
      if (await completeCourseIfFinished(context, transaction, course)) {
        await queueLessons(context, transaction, course, []);
      }
    }
  },
};

/** @returns {"synced" | "queued" | "failed"} */
function getSyncState(outboxItems, courseId) {
  const items = outboxItems.filter(
    ({ kind, payload }) => kind === progressKind.name && payload.courseId === courseId,
  );
  if (items.length === 0) return "synced";
  return items.some(({ state }) => state === "failed") ? "failed" : "queued";
}

/** Returns the courses by due date. One transaction, so no completion looks sent before it is. */
export function listCourses({ database }) {
  return database.transaction(async (transaction) => {
    const outboxItems = await listItems(transaction);
    const courses = [];
    for (const course of await listStoredCourses(transaction)) {
      courses.push({
        ...describeCourse(course, await getCourseProgress(transaction, course.id)),
        byteCount: sumByteCounts(course.media),
        hasOpenQuiz: (await getQuizSession(transaction, course.id)) !== null,
        syncState: getSyncState(outboxItems, course.id),
      });
    }
    return courses;
  });
}

export async function saveSlidePosition({ database, clock, notifyChanged }, position) {
  await saveLessonPosition(database, { ...position, viewedAt: clock.now().toISOString() });
  notifyChanged(TRAINING_TAGS);
}

export async function completeLesson(context, { courseId, lessonId }) {
  await context.database.transaction(async (transaction) => {
    const course = await getStoredCourse(transaction, courseId);
    if (!course?.lessons.some(({ id }) => id === lessonId)) {
      throw new ServiceError("not_found", `course ${courseId} has no lesson ${lessonId}`);
    }
    await deleteLessonPosition(transaction, { courseId, lessonId });
    const lesson = { lessonId, completedAt: context.clock.now().toISOString() };
    if (await insertLessonCompletion(transaction, { courseId, ...lesson })) {
      await completeCourseIfFinished(context, transaction, course);
      await queueLessons(context, transaction, course, [lesson]);
    }
  });
  context.notifyChanged(TRAINING_TAGS);
}
