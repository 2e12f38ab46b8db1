// Starts, saves and submits a course's quiz.

import { getStoredCourse } from "@/db/course.repository";
import { getAttempt, saveAttempt } from "@/db/courseProgress.repository";
import {
  deleteQuizSession,
  getQuizSession,
  insertQuizSession,
  updateQuizSession,
} from "@/db/quizSession.repository";
import { ServiceError } from "@/services/serviceError";
import {
  completeCourseIfFinished,
  queueAttempt,
  TRAINING_TAGS,
} from "@/services/training/progressSync.service";
import { countCorrectAnswers, drawQuestions, scoreQuiz } from "@/utils/training/quiz";

/** Returns the unfinished session or else draws one. Returns null if the course is not assigned. */
export function openQuiz(context, courseId) {
  return context.database.transaction(async (transaction) => {
    const openSession = await getQuizSession(transaction, courseId);
    const course = await getStoredCourse(transaction, courseId);
    if (openSession || !course) return openSession;

    const questions = drawQuestions(course.quiz);
    const session = {
      courseId,
      editionId: course.editionId,
      courseTitle: course.title,
      passMark: course.quiz.passMark,
      questions,
      answers: questions.map(() => null),
      questionIndex: 0,
    };
    await insertQuizSession(transaction, session);
    transaction.afterCommit(() => context.notifyChanged(TRAINING_TAGS));
    return session;
  });
}

export function saveQuizAnswers({ database }, { courseId, answers, questionIndex }) {
  return updateQuizSession(database, { courseId, answers, questionIndex });
}

/** Scores `answers` against the open session, ends it, and returns the attempt. */
export function submitQuiz(context, { courseId, answers }) {
  return context.database.transaction(async (transaction) => {
    const session = await getQuizSession(transaction, courseId);
    if (!session) throw new ServiceError("not_found", `course ${courseId} has no open quiz`);

    const { editionId, courseTitle, passMark, questions } = session;
    const correctCount = countCorrectAnswers({ questions, answers });
    const attempt = {
      id: context.createId(),
      courseId,
      editionId,
      finishedAt: context.clock.now().toISOString(),
      review: { courseTitle, passMark, questions, answers },
      ...scoreQuiz({ correctCount, drawCount: questions.length, passMark }),
    };
    await saveAttempt(transaction, attempt);
    await deleteQuizSession(transaction, courseId);

    // The course may have been withdrawn during the quiz. The attempt still counts.
    const course = await getStoredCourse(transaction, courseId);
    if (course) await completeCourseIfFinished(context, transaction, course);
    await queueAttempt(context, transaction, attempt, course?.editionId ?? editionId);
    return attempt;
  });
}

export function getQuizAttempt({ database }, attemptId) {
  return getAttempt(database, attemptId);
}
