// Sends and pulls course progress. Progress only grows, so both sides merge by union. A course's
// lessons are one outbox record and each attempt is its own, so a refused attempt blocks nothing.

import { getProgress, postProgress } from "@/api/training.api";
import { listStoredCourses } from "@/db/course.repository";
import {
  deleteAttempt,
  deleteCourseCompletion,
  deleteLessonCompletion,
  getCourseProgress,
  insertLessonCompletion,
  saveAttempt,
  saveCourseCompletion,
} from "@/db/courseProgress.repository";
import { meetsCompletionRule } from "@/utils/training/courses";

export const TRAINING_TAGS = ["Training"];

/** Adds what the server knows. Its scores and completion time replace the device's. */
async function mergeProgress(transaction, progress, { clock }) {
  const { courseId, completedAt } = progress;
  // The server does not send the time of each lesson.
  const receivedAt = clock.now().toISOString();
  for (const lessonId of progress.completedLessonIds) {
    await insertLessonCompletion(transaction, { courseId, lessonId, completedAt: receivedAt });
  }
  for (const attempt of progress.attempts) await saveAttempt(transaction, { ...attempt, courseId });
  if (completedAt) await saveCourseCompletion(transaction, { courseId, completedAt });
}

/** @type {import("@/services/sync/outbox.service").OutboxKind} */
export const progressKind = {
  name: "progress",
  collection: "progress",
  tags: TRAINING_TAGS,
  send: ({ api }, item) => postProgress(api, item.payload),
  coalesce: (previous, next) =>
    previous.editionId === next.editionId
      ? { ...next, lessons: [...previous.lessons, ...next.lessons] }
      : null,
  applyResponse: (transaction, { response }, context) =>
    mergeProgress(transaction, response, context),
  async applyDiscard(transaction, { payload: { courseId, lessons, attempts } }) {
    for (const { lessonId } of lessons) {
      await deleteLessonCompletion(transaction, { courseId, lessonId });
    }
    for (const { id } of attempts) await deleteAttempt(transaction, id);
    // The pull that follows a discard restores a completion that the server holds.
    await deleteCourseCompletion(transaction, courseId);
  },
};

export function queueLessons(context, transaction, course, lessons) {
  return context.dispatchMutation(transaction, {
    kind: progressKind,
    entityId: course.id,
    description: { key: "training.outboxItems.lessons", values: { title: course.title } },
    payload: { courseId: course.id, editionId: course.editionId, lessons, attempts: [] },
  });
}

/** `heldEditionId` is the edition on the device, which can be newer than the attempt's. */
export function queueAttempt(context, transaction, attempt, heldEditionId) {
  const { id, courseId, editionId, finishedAt, score, review } = attempt;
  const answers = review.questions.map((question, index) => ({
    questionId: question.id,
    optionIndex: review.answers[index],
  }));
  return context.dispatchMutation(transaction, {
    kind: progressKind,
    entityId: id,
    description: { key: "training.outboxItems.quiz", values: { title: review.courseTitle, score } },
    payload: {
      courseId,
      editionId: heldEditionId,
      lessons: [],
      attempts: [{ id, editionId, finishedAt, answers }],
    },
  });
}

/** Records the completion when the rule is first met, and returns whether it did. */
export async function completeCourseIfFinished({ clock }, transaction, course) {
  const progress = await getCourseProgress(transaction, course.id);
  if (progress.completedAt || !meetsCompletionRule(course, progress)) return false;
  const completedAt = clock.now().toISOString();
  await saveCourseCompletion(transaction, { courseId: course.id, completedAt });
  return true;
}

/** Queues what the device has sent and the server lacks, as after a restore from backup. */
async function requeueLostProgress(context, transaction, course, { items, pendingIds }) {
  const serverProgress = items.find(({ courseId }) => courseId === course.id);
  const { completedLessonIds = [], attempts: serverAttempts = [] } = serverProgress ?? {};
  const { lessons, attempts } = await getCourseProgress(transaction, course.id);

  const lostLessons = lessons
    .filter(({ lessonId }) => course.lessons.some(({ id }) => id === lessonId))
    .filter(({ lessonId }) => !completedLessonIds.includes(lessonId));
  if (lostLessons.length > 0 && !pendingIds.has(course.id)) {
    await queueLessons(context, transaction, course, lostLessons);
  }
  for (const attempt of attempts.filter(({ id, review }) => review && !pendingIds.has(id))) {
    if (!serverAttempts.some(({ id }) => id === attempt.id)) {
      await queueAttempt(context, transaction, attempt, course.editionId);
    }
  }
}

/** @type {import("@/services/sync/pull.service").Collection} */
export const progressCollection = {
  name: "progress",
  tags: TRAINING_TAGS,
  fetchSnapshot: getProgress,
  async applySnapshot(transaction, snapshot, context) {
    for (const progress of snapshot.items) await mergeProgress(transaction, progress, context);
    for (const course of await listStoredCourses(transaction)) {
      await requeueLostProgress(context, transaction, course, snapshot);
    }
  },
};
