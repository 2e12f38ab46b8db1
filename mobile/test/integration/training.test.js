import { discardOutboxItem, listOutboxItems } from "@/services/sync/outboxItems.service";
import {
  completeLesson,
  listCourses,
  saveSlidePosition,
} from "@/services/training/courses.service";
import { openQuiz, saveQuizAnswers, submitQuiz } from "@/services/training/quiz.service";
import { createLesson, createQuiz, createSlide } from "@test/factories/courses";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

async function createTrainee(courseFields) {
  const device = await createSignedInDevice((server) => server.publishCourse(courseFields));
  return { device, server: device.server, course: device.server.listCourses()[0] };
}

const getCourse = async (device) => (await device.call(listCourses))[0];

async function completeLessons(device, course, lessons = course.lessons) {
  for (const { id } of lessons) {
    await device.call(completeLesson, { courseId: course.id, lessonId: id });
  }
  await device.waitForSync();
}

async function submitAnswers(device, { courseId, questions }, correctCount) {
  const answers = questions.map(
    ({ correctIndex }, index) => correctIndex + (index < correctCount ? 0 : 1),
  );
  const attempt = await device.call(submitQuiz, { courseId, answers });
  await device.waitForSync();
  return attempt;
}

async function takeQuiz(device, course, correctCount) {
  return submitAnswers(device, await device.call(openQuiz, course.id), correctCount);
}

describe("the quiz", () => {
  test.each([
    [4, { score: 80, passed: true }],
    [3, { score: 60, passed: false }],
  ])("%i of 5 at pass mark 80 gives %j on both sides", async (correctCount, expected) => {
    const { device, server, course } = await createTrainee();

    expect(await takeQuiz(device, course, correctCount)).toMatchObject(expected);
    expect(server.listProgress()[0].attempts).toMatchObject([expected]);
  });

  test("an interrupted session resumes with its questions, answers and index", async () => {
    const { device, course } = await createTrainee();
    const session = await device.call(openQuiz, course.id);
    const progress = { answers: [2, 0, null, null, null], questionIndex: 2 };
    await device.call(saveQuizAnswers, { courseId: course.id, ...progress });

    await device.relaunch();

    expect(await device.call(openQuiz, course.id)).toEqual({ ...session, ...progress });
  });

  test("a retry draws again", async () => {
    const { device, course } = await createTrainee({ quiz: createQuiz({ poolSize: 100 }) });
    const { review } = await takeQuiz(device, course, 0);

    const session = await device.call(openQuiz, course.id);

    expect(session.questions).not.toEqual(review.questions);
  });

  test("a later failure keeps the pass", async () => {
    const { device, course } = await createTrainee();
    await takeQuiz(device, course, 5);

    await takeQuiz(device, course, 1);

    expect(await getCourse(device)).toMatchObject({ passed: true, lastScore: 20, bestScore: 100 });
  });

  test("a session is submitted once", async () => {
    const { device, course } = await createTrainee();
    const session = await device.call(openQuiz, course.id);
    await submitAnswers(device, session, 5);

    await expect(submitAnswers(device, session, 5)).rejects.toMatchObject({ code: "not_found" });
  });

  test.each([
    ["a new edition", (server, course) => server.publishCourse({ id: course.id })],
    ["a withdrawal", (server, course) => server.withdrawCourse(course)],
  ])("a session that is open during %s is scored against its own edition", async (_, change) => {
    const { device, server, course } = await createTrainee();
    const session = await device.call(openQuiz, course.id);
    change(server, course);
    await device.sync();

    await submitAnswers(device, session, 4);

    expect(server.listProgress()[0].attempts).toMatchObject([
      { editionId: course.editionId, score: 80 },
    ]);
  });
});

describe("completion", () => {
  const passQuiz = (device, course) => takeQuiz(device, course, 5);

  test.each([
    ["lessons, then quiz", completeLessons, passQuiz],
    ["quiz, then lessons", passQuiz, completeLessons],
  ])("needs both halves, offline too: %s", async (_, firstStep, secondStep) => {
    const { device, course } = await createTrainee();
    await device.setOnline(false);

    await firstStep(device, course);
    expect((await getCourse(device)).completedAt).toBeNull();
    await secondStep(device, course);

    expect(await getCourse(device)).toMatchObject({
      completedAt: expect.any(String),
      syncState: "queued",
    });
  });

  test("the server records the device time after a reconnect", async () => {
    const { device, server, course } = await createTrainee();
    await device.setOnline(false);
    await completeLessons(device, course);
    const { finishedAt } = await passQuiz(device, course);
    device.clock.advance(3_600_000);

    await device.setOnline(true);

    expect(server.listProgress()[0].completedAt).toBe(finishedAt);
    expect(await getCourse(device)).toMatchObject({ completedAt: finishedAt, syncState: "synced" });
  });

  test("a lesson added later does not undo it", async () => {
    const { device, server, course } = await createTrainee();
    await completeLessons(device, course);
    await passQuiz(device, course);

    server.publishCourse({ ...course, lessons: [...course.lessons, createLesson("New")] });
    await device.sync();

    expect((await getCourse(device)).completedAt).not.toBeNull();
  });

  test("an edition without the last unfinished lesson completes the course", async () => {
    const { device, server, course } = await createTrainee();
    const lessons = course.lessons.slice(0, 1);
    await completeLessons(device, course, lessons);
    await passQuiz(device, course);

    server.publishCourse({ ...course, lessons });
    await device.sync();

    expect(server.listProgress()[0].completedAt).not.toBeNull();
  });
});

describe("sync", () => {
  test("lessons finished offline coalesce into one item", async () => {
    const { device, course } = await createTrainee();
    await device.setOnline(false);

    await completeLessons(device, course);

    expect(await device.call(listOutboxItems)).toHaveLength(1);
  });

  test("lessons of two devices merge by union", async () => {
    const { device, server, course } = await createTrainee();
    const tablet = await createTestDevice({ server });
    await tablet.signIn();
    await device.setOnline(false);
    await completeLessons(device, course, [course.lessons[0]]);
    await completeLessons(tablet, course, [course.lessons[1]]);

    await device.setOnline(true);

    expect((await getCourse(device)).completedLessonCount).toBe(2);
  });

  test("a replay after a lost response stores one attempt", async () => {
    const { device, server, course } = await createTrainee();
    server.loseResponse("POST /progress");
    await takeQuiz(device, course, 5);

    await device.sync();

    expect(server.listRequests("POST /progress")).toHaveLength(2);
    expect((await getCourse(device)).attempts).toHaveLength(1);
  });

  test("progress that the server lost is sent again", async () => {
    const { device, server, course } = await createTrainee();
    await completeLessons(device, course);
    await takeQuiz(device, course, 5);
    server.deleteProgress();

    await device.sync();

    expect(server.listProgress()[0].completedAt).not.toBeNull();
  });

  test("a refused attempt does not block the next one", async () => {
    const { device, server, course } = await createTrainee();
    server.fail("POST /progress", { status: 400, code: "invalid_attempt", times: 1 });
    await takeQuiz(device, course, 0);

    await takeQuiz(device, course, 5);

    expect(server.listProgress()[0].passed).toBe(true);
  });

  test("discarding a refused attempt reverts the pass and the completion", async () => {
    const { device, server, course } = await createTrainee();
    await completeLessons(device, course);
    server.fail("POST /progress", { status: 400, code: "invalid_attempt" });
    await takeQuiz(device, course, 5);

    await device.call(discardOutboxItem, (await device.call(listOutboxItems))[0].id);

    expect(await getCourse(device)).toMatchObject({ passed: false, completedAt: null });
  });
});

describe("the slide position", () => {
  const createSlides = () => [createSlide("text"), createSlide("text")];

  async function viewLastSlide() {
    const lessons = [createLesson("First"), createLesson("Second", createSlides())];
    const trainee = await createTrainee({ lessons });
    const { id: lessonId, slides } = lessons[1];
    const position = { courseId: trainee.course.id, lessonId, slideId: slides[1].id };
    await trainee.device.call(saveSlidePosition, position);
    return trainee;
  }

  test("selects the next lesson and its slide after a relaunch", async () => {
    const { device, course } = await viewLastSlide();

    await device.relaunch();

    expect(await getCourse(device)).toMatchObject({
      nextLessonId: course.lessons[1].id,
      lessons: [{ resumeIndex: 0 }, { resumeIndex: 1 }],
    });
  });

  test("falls back to the first slide when an edition removes its slide", async () => {
    const { device, server, course } = await viewLastSlide();

    server.publishCourse({
      ...course,
      lessons: [{ ...course.lessons[1], slides: createSlides() }],
    });
    await device.sync();

    expect((await getCourse(device)).lessons[0].resumeIndex).toBe(0);
  });
});
