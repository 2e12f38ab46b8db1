import { randomUUID } from "node:crypto";

import { getCourses, getMediaPartUrl, getProgress, postProgress } from "@/api/training.api";
import { listSlideMedia } from "@/utils/training/courses";
import { calculateSha256 } from "@test/factories/revisionContent";

import { openContractServer, openFileStore } from "./contractServer";

const FINISHED_AT = "2027-01-05T10:00:00Z";

let api;
let course;
let store;

beforeEach(async () => {
  api = await (await openContractServer()).signIn();
  [course] = (await getCourses(api)).items;
  store = openFileStore();
});

function createAttempt(answerCount = course.quiz.drawCount) {
  const answers = course.quiz.questionPool
    .slice(0, answerCount)
    .map(({ id, correctIndex }) => ({ questionId: id, optionIndex: correctIndex }));
  return { id: randomUUID(), editionId: course.editionId, finishedAt: FINISHED_AT, answers };
}

const sendProgress = (fields) =>
  postProgress(api, { courseId: course.id, editionId: course.editionId, ...fields });

test("a course has the fields that the app stores", () => {
  expect(course).toMatchObject({
    title: expect.any(String),
    description: expect.any(String),
    dueDate: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    quiz: { drawCount: expect.any(Number), passMark: expect.any(Number) },
  });
});

test("media lists every file that a slide shows", () => {
  const slideMedia = course.lessons.flatMap(({ slides }) => slides.flatMap(listSlideMedia));

  expect(slideMedia.length).toBeGreaterThan(0);
  expect(course.media).toEqual(expect.arrayContaining(slideMedia));
});

test("a video's parts have their hashes, and join to the video's", async () => {
  const video = course.media.find(({ contentType }) => contentType === "video/mp4");
  const partBytes = [];
  for (const index of video.parts.keys()) {
    await api.download(store, { url: getMediaPartUrl(course.id, video.sha256, index), path: "a" });
    partBytes.push(await store.readBytes("a"));
  }

  expect(partBytes.map((bytes) => calculateSha256(bytes))).toEqual(
    video.parts.map(({ sha256 }) => sha256),
  );
  expect(calculateSha256(Buffer.concat(partBytes))).toBe(video.sha256);
});

test("a part past the end is not_found", async () => {
  const [{ sha256, parts }] = course.media;
  const url = getMediaPartUrl(course.id, sha256, parts.length);

  await expect(api.download(store, { url, path: "a" })).rejects.toMatchObject({
    code: "not_found",
  });
});

test("a replayed attempt is scored and stored once", async () => {
  const attempt = createAttempt();
  await sendProgress({ attempts: [attempt] });

  const { attempts } = await sendProgress({ attempts: [attempt] });

  expect(attempts.filter(({ id }) => id === attempt.id)).toMatchObject([
    { editionId: course.editionId, score: 100, passed: true },
  ]);
});

test("an attempt with too few answers is invalid_attempt", async () => {
  const attempts = [createAttempt(course.quiz.drawCount - 1)];

  await expect(sendProgress({ attempts })).rejects.toMatchObject({ code: "invalid_attempt" });
});

test("every lesson and a pass complete the course at the device's time", async () => {
  const lessons = course.lessons.map(({ id }) => ({ lessonId: id, completedAt: FINISHED_AT }));
  await sendProgress({ lessons, attempts: [createAttempt()] });

  const progress = (await getProgress(api)).items.find(({ courseId }) => courseId === course.id);

  expect(new Date(progress.completedAt)).toEqual(new Date(FINISHED_AT));
  expect(progress.completedLessonIds).toHaveLength(lessons.length);
});

test("progress in an unknown course is not_found", async () => {
  await expect(sendProgress({ courseId: randomUUID() })).rejects.toMatchObject({
    code: "not_found",
  });
});
