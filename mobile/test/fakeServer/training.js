// The fake server's courses with their editions and media, and each user's progress in them.
import { randomUUID } from "node:crypto";

import { listSlideMedia } from "@/utils/training/courses";
import { scoreQuiz } from "@/utils/training/quiz";

import { createLesson, createQuiz, getMediaParts } from "../factories/courses";
import {
  respondWithBytes,
  respondWithError,
  respondWithJson,
  respondWithSnapshot,
} from "./responses";

/** Returns null unless the answers are `drawCount` distinct questions of the pool. */
function scoreAttempt({ answers }, { questionPool, drawCount, passMark }) {
  const findAnswer = (question) => answers.find(({ questionId }) => questionId === question.id);
  const questions = questionPool.filter(findAnswer);
  if (answers.length !== drawCount || questions.length !== drawCount) return null;
  const correctCount = questions.filter(
    (question) => findAnswer(question).optionIndex === question.correctIndex,
  ).length;
  return scoreQuiz({ correctCount, drawCount, passMark });
}

function findCompletionTime({ lessonTimes, attempts }, edition) {
  const times = [
    attempts.find((attempt) => attempt.passed)?.finishedAt,
    ...edition.lessons.map(({ id }) => lessonTimes.get(id)),
  ];
  return times.every(Boolean) ? times.sort().at(-1) : null;
}

function describeProgress({ courseId, lessonTimes, attempts, completedAt }) {
  const scores = attempts.map((attempt) => attempt.score);
  return {
    courseId,
    completedLessonIds: [...lessonTimes.keys()],
    lastScore: scores.at(-1) ?? null,
    bestScore: scores.length > 0 ? Math.max(...scores) : null,
    passed: attempts.some((attempt) => attempt.passed),
    completedAt,
    attempts,
  };
}

export function installTraining(server) {
  const editions = [];
  const courseById = new Map();
  let records = [];

  const findEdition = (editionId) => editions.find((edition) => edition.editionId === editionId);
  const listCourses = () => [...courseById.values()];
  const listProgress = (user = server.user) =>
    records.filter(({ userId }) => userId === user.id).map(describeProgress);

  /** Returns the course. With the `id` of a published one, it is that course's next edition. */
  function publishCourse(fields = {}) {
    const course = {
      id: randomUUID(),
      title: "Winter operations",
      description: "Ground icing and holdover times.",
      dueDate: "2099-01-31",
      publishedAt: "2026-01-01T00:00:00.000Z",
      lessons: [createLesson("Contamination"), createLesson("Holdover time")],
      quiz: createQuiz(),
      ...fields,
      editionId: randomUUID(),
    };
    course.media = course.lessons.flatMap(({ slides }) => slides.flatMap(listSlideMedia));
    editions.push(course);
    courseById.set(course.id, course);
    return course;
  }

  function getOrCreateRecord(userId, courseId) {
    const stored = records.find((item) => item.userId === userId && item.courseId === courseId);
    if (stored) return stored;
    records.push({ userId, courseId, lessonTimes: new Map(), attempts: [], completedAt: null });
    return records.at(-1);
  }

  function handlePostProgress({ body, user }) {
    const { courseId, lessons = [], attempts = [] } = body;
    const edition = findEdition(body.editionId);
    if (edition?.id !== courseId) return respondWithError(404, "not_found");
    const results = attempts.map((item) => scoreAttempt(item, findEdition(item.editionId).quiz));
    if (results.includes(null)) return respondWithError(400, "invalid_attempt");

    const record = getOrCreateRecord(user.id, courseId);
    for (const { lessonId, completedAt } of lessons) {
      if (!record.lessonTimes.has(lessonId)) record.lessonTimes.set(lessonId, completedAt);
    }
    for (const [index, { id, editionId, finishedAt }] of attempts.entries()) {
      if (!record.attempts.some((attempt) => attempt.id === id)) {
        record.attempts.push({ id, editionId, finishedAt, ...results[index] });
      }
    }
    record.completedAt ??=
      findCompletionTime(record, edition) ??
      findCompletionTime(record, courseById.get(courseId) ?? edition);
    return respondWithJson(describeProgress(record));
  }

  function handleGetMedia({ params: { courseId, sha256 }, query }) {
    const media = courseById.get(courseId)?.media.find((item) => item.sha256 === sha256);
    const bytes = media && getMediaParts(sha256)[query.part];
    return bytes ? respondWithBytes(bytes, media.contentType) : respondWithError(404, "not_found");
  }

  server.addRoute("GET /courses", (request) => respondWithSnapshot(request, listCourses()));
  server.addRoute("GET /courses/:courseId/media/:sha256", handleGetMedia);
  server.addRoute("GET /progress", (request) =>
    respondWithSnapshot(request, listProgress(request.user)),
  );
  server.addRoute("POST /progress", handlePostProgress);

  return {
    listCourses,
    listProgress,
    publishCourse,
    withdrawCourse: (course) => courseById.delete(course.id),
    deleteProgress() {
      records = [];
    },
  };
}
