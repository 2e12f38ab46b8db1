// Training: the courses, each kind of slide, the quiz and its result.

import { signInToApp } from "../support/signIn";
import { captureDetail, openTab } from "./support/lists";
import {
  captureQueryStates,
  createQueryStatesStep,
  openRoute,
  signInAndDownload,
  tapButton,
  waitForText,
} from "./support/preview";
import { LONG_TEXT, LONG_TITLE, rewriteSnapshot } from "./support/snapshots";

const COURSE = { row: /^Lithium battery fires/, text: "The fire drill" };
const QUESTION_COUNT = 4;

function chooseOption(page, options) {
  return page.getByRole("radio", options).first().tap();
}

/** `getAnswer(prompt)` gives the text to choose. By default it is the first option. */
async function submitQuiz(page, getAnswer = () => undefined) {
  for (let number = 1; number <= QUESTION_COUNT; number += 1) {
    await waitForText(page, `Question ${number} of ${QUESTION_COUNT}`);
    const prompt = await page.getByRole("radiogroup").getAttribute("aria-label");
    await chooseOption(page, { name: getAnswer(prompt) });
    await tapButton(page, number === QUESTION_COUNT ? "Submit answers" : "Next");
  }
  await waitForText(page, "Your answers");
}

export async function tour(context) {
  const { page, capture } = context;
  await openTab(page, "Training");
  await captureDetail(context, "course", COURSE);
  await tapButton(page, /The fire drill/);
  await page.getByRole("button", { name: /^Enlarge: / }).waitFor({ timeout: 90_000 });
  await capture("slide-gallery");
  await tapButton(page, /^Enlarge: /);
  await waitForText(page, /^Picture 1 of/);
  await capture("image-viewer");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).tap();
  await tapButton(page, "Close");
  await tapButton(page, /^Final quiz/);
  await chooseOption(page);
  await capture("quiz");
  await submitQuiz(page);
  await capture("result");
}

function rewriteCourses(page, transformCourse) {
  return rewriteSnapshot(page, "courses", (courses) => courses.map(transformCourse));
}

function mapSlides(course, transformSlide) {
  const lessons = course.lessons.map((lesson) => ({
    ...lesson,
    slides: lesson.slides.map(transformSlide),
  }));
  return { ...course, lessons };
}

function linkVideo(slide) {
  if (slide.kind !== "video") return slide;
  return { ...slide, content: { ...slide.content, media: null, url: "about:blank" } };
}

/** The video's file passes its hash check, and cannot be decoded as a picture. */
function replacePicturesWithVideo(course) {
  const slides = course.lessons.flatMap((lesson) => lesson.slides);
  const media = slides.find((slide) => slide.kind === "video")?.content.media;
  return mapSlides(course, (slide) => {
    if (slide.kind !== "gallery" || !media) return slide;
    const images = slide.content.images.map((image) => ({ ...image, media }));
    return { ...slide, content: { ...slide.content, images } };
  });
}

function lengthenCourse(course) {
  const questionPool = course.quiz.questionPool.map((question) => ({
    ...question,
    prompt: LONG_TEXT,
    options: question.options.with(0, LONG_TITLE),
  }));
  return {
    ...course,
    quiz: { ...course.quiz, questionPool },
    title: `${course.title}: ${LONG_TITLE}`,
    dueDate: "2020-01-01",
    lessons: course.lessons.map((lesson) => ({
      ...lesson,
      title: `${lesson.title}: ${LONG_TITLE}`,
    })),
  };
}

export const states = {
  queries: createQueryStatesStep(tour, ["course", "slide-gallery", "quiz", "result"]),

  async full({ page, capture }) {
    const answerByPrompt = {};
    await rewriteCourses(page, (course) => {
      for (const { prompt, options, correctIndex } of course.quiz.questionPool) {
        answerByPrompt[prompt] = options[correctIndex];
      }
      return course;
    });
    await signInAndDownload(page);
    await openTab(page, "Training");
    await page.getByRole("button", { name: /^Lithium battery fires.*On device/ }).waitFor();
    await capture("courses");
    await tapButton(page, /^Lithium battery fires.*On device/);
    await tapButton(page, "Start lesson 1");
    for (const sceneName of ["slide-text", "slide-image"]) {
      await capture(sceneName);
      await tapButton(page, "Next");
    }
    await capture("slide-check");
    await chooseOption(page);
    await capture("slide-check-answered");
    await tapButton(page, "Finish lesson");
    await waitForText(page, "Lesson 2 of 2");
    await tapButton(page, "Dismiss");
    await tapButton(page, "Next");
    await capture("slide-video");
    await tapButton(page, "Next");
    await chooseOption(page);
    await tapButton(page, "Finish lesson");
    await tapButton(page, "Start quiz");
    await submitQuiz(page, (prompt) => answerByPrompt[prompt]);
    await capture("result-passed");
    await tapButton(page, "Done");
    await capture("course-completed");
    await openRoute(page, "/training");
    await capture("courses-completed");
  },

  async offline({ page, device, capture }) {
    await rewriteCourses(page, (course) => mapSlides(course, linkVideo));
    await page.route("**/courses/*/media/**", (route) => route.abort());
    await signInToApp(page);
    await waitForText(page, "Synced");
    await device.goOffline();
    await openTab(page, "Training");
    await capture("courses-offline");
    await tapButton(page, COURSE.row);
    await tapButton(page, /The fire drill/);
    await capture("slide-gallery-missing");
    await tapButton(page, "Next");
    await capture("slide-video-offline");
    await tapButton(page, "Next");
    await chooseOption(page);
    await capture("slide-last-offline");
  },

  async damaged({ page, capture }) {
    await rewriteCourses(page, replacePicturesWithVideo);
    await signInAndDownload(page);
    await openTab(page, "Training");
    await tapButton(page, /^Lithium battery fires.*On device/);
    await tapButton(page, /The fire drill/);
    await waitForText(page, "This could not be shown");
    await capture("slide-gallery-damaged");
  },

  async crash({ page, capture }) {
    await rewriteCourses(page, (course) =>
      mapSlides(course, (slide) => ({ ...slide, kind: "unknown" })),
    );
    await signInToApp(page);
    await openTab(page, "Training");
    await tapButton(page, COURSE.row);
    await tapButton(page, "Start lesson 1");
    await waitForText(page, "Something went wrong");
    await capture("crash");
  },

  async empty({ page, capture }) {
    await rewriteSnapshot(page, "courses", () => []);
    await signInToApp(page);
    await openTab(page, "Training");
    await waitForText(page, "No training assigned");
    await capture("courses-empty");
    await captureQueryStates({ page, capture }, "courses");
    await openRoute(page, "/courses/withdrawn");
    await waitForText(page, "This course is not available");
    await capture("course-missing");
    await openRoute(page, "/courses/withdrawn/lessons/withdrawn");
    await waitForText(page, "This lesson is not available");
    await capture("lesson-missing");
    await openRoute(page, "/attempts/unknown");
    await waitForText(page, "These answers are not on this device");
    await capture("result-missing");
  },

  async long(context) {
    const { page, capture } = context;
    await rewriteCourses(page, lengthenCourse);
    await signInToApp(page);
    await openTab(page, "Training");
    await captureDetail(context, "course-long", COURSE);
    await tapButton(page, "Start lesson 1");
    await capture("slide-long");
    await tapButton(page, "Close");
    await tapButton(page, /^Final quiz/);
    await waitForText(page, "Question 1 of");
    await capture("quiz-long");
    await tapButton(page, "Close");
    await capture("quiz-leave-dialog");
    await tapButton(page, "Keep going");
    await submitQuiz(page);
    await capture("result-long");
  },
};
