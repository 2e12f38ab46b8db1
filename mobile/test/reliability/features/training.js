// Completed lessons and quiz attempts, which merge by union.
import { completeLesson, listCourses } from "@/services/training/courses.service";
import { openQuiz, submitQuiz } from "@/services/training/quiz.service";

import { assertDevicesAgree, assertSameMembers, fetchItems } from "../assertions";

const describeAttempt = ({ id, score }) => `${id} ${score}`;

async function finishLesson({ context, model, pick }) {
  const [course] = await listCourses(context);
  if (!course) return false;
  const lessonId = pick(course.lessons).id;
  await completeLesson(context, { courseId: course.id, lessonId });
  model.progress.add(lessonId);
}

async function takeQuiz({ context, model, choice }) {
  const [course] = await listCourses(context);
  if (!course) return false;
  const { questions } = await openQuiz(context, course.id);
  const answers = questions.map((_question, index) => (choice >> index) % 2);
  model.progress.add(describeAttempt(await submitQuiz(context, { courseId: course.id, answers })));
}

async function readDevice(context) {
  return (await listCourses(context)).flatMap(({ lessons, attempts }) => [
    ...lessons.filter(({ isCompleted }) => isCompleted).map(({ id }) => id),
    ...attempts.map(describeAttempt),
  ]);
}

/** @type {import("../simulation").Feature} */
export const trainingFeature = {
  createModel: () => ({ progress: new Set() }),
  async verify({ model, api, contexts }) {
    const progress = (await fetchItems(api, "progress")).flatMap((record) => [
      ...record.completedLessonIds,
      ...record.attempts.map(describeAttempt),
    ]);
    assertSameMembers(progress, model.progress, "lessons and attempts on the server");
    await assertDevicesAgree(contexts, readDevice, progress, "lessons and attempts");
  },
  operations: {
    finishLesson: { weight: 3, run: finishLesson },
    takeQuiz: { weight: 2, run: takeQuiz },
  },
};
