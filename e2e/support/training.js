// Authors and publishes a course through the console's own forms, and reads its record.

import path from "node:path";

import { queryDatabase } from "./database.mjs";
import { chooseRoles, publishFromPreview, saveForm } from "./publications";

const MEDIA_DIRECTORY = path.resolve(__dirname, "../../backend/dev/samples/media");
const SAMPLE_IMAGE = path.join(MEDIA_DIRECTORY, "critical-surfaces.png");
const SAMPLE_VIDEO = path.join(MEDIA_DIRECTORY, "de-icing.mp4");

async function fillQuestion(page, { prompt, options, correctIndex, explanation = "" }) {
  await page.locator("#id_prompt").fill(prompt);
  for (const [index, option] of options.entries()) {
    await page.getByLabel(`Answer ${index + 1}`, { exact: true }).fill(option);
  }
  await page.getByLabel(`Right answer: ${correctIndex + 1}`).check();
  await page.getByLabel("Explanation").fill(explanation);
}

async function fillImage(page, { file = SAMPLE_IMAGE, caption }, prefix = "") {
  await page.locator(`#id_${prefix}file`).setInputFiles(file);
  await page.locator(`#id_${prefix}caption`).fill(caption);
}

async function fillGallery(page, { images }) {
  for (const [index, image] of images.entries()) {
    if (index > 0) await page.getByText("Add another Image").click();
    await fillImage(page, image, `images-${index}-`);
  }
}

async function fillVideo(page, { file = SAMPLE_VIDEO, url, caption = "" }) {
  if (url) await page.getByLabel("Player link").fill(url);
  else await page.locator("#id_file").setInputFiles(file);
  await page.getByLabel("Caption").fill(caption);
}

async function fillText(page, { text }) {
  await page.locator("trix-editor").pressSequentially(text);
}

const SLIDE_FORMS = {
  text: { label: "Text", fill: fillText },
  image: { label: "Image", fill: fillImage },
  gallery: { label: "Gallery", fill: fillGallery },
  video: { label: "Video", fill: fillVideo },
  check: { label: "Knowledge check", fill: fillQuestion },
};

/** Starts and ends on the course's outline. */
async function addLesson(page, { title, slides }) {
  await page.getByRole("link", { name: "Add lesson" }).click();
  await page.getByLabel("Title").fill(title);
  await saveForm(page);
  for (const slide of slides) {
    const { label, fill } = SLIDE_FORMS[slide.kind];
    const slideLinks = page.getByRole("region", { name: title, exact: true }).locator("footer");
    await slideLinks.getByRole("link", { name: label }).click();
    await page.waitForURL(/\/slide\/add\//);
    if (slide.title) await page.locator("#id_title").fill(slide.title);
    await fill(page, slide);
    await saveForm(page);
  }
}

/** Returns the course's id. A slide is `{ kind, title?, ... }`: see the `fill` functions. */
export async function publishCourse(page, course) {
  const { title, dueDate = "2099-01-31", roles = ["Captain"], drawCount, passMark } = course;
  await page.goto("/console/training/course/add/");
  await page.locator("#id_title").fill(title);
  await page.getByLabel("Due date").fill(dueDate);
  await page.getByLabel("Questions in the quiz").fill(String(drawCount));
  await page.getByLabel("Pass mark").fill(String(passMark));
  await chooseRoles(page, roles);
  await saveForm(page);
  for (const lesson of course.lessons) await addLesson(page, lesson);
  for (const question of course.questions) {
    await page.getByRole("link", { name: "Add question" }).click();
    await fillQuestion(page, question);
    await saveForm(page);
  }
  return publishFromPreview(page, title);
}

/** Returns `{ user_id, acked_at (device time), synced_at }`, or undefined while nobody is done. */
export async function findCourseCompletion(courseId) {
  const [completion] = await queryDatabase(
    "SELECT user_id, acked_at, synced_at FROM compliance_acknowledgement WHERE target_id = $1",
    [courseId],
  );
  return completion;
}

export function listQuizAttempts(courseId) {
  return queryDatabase(
    "SELECT score, passed FROM training_quizattempt WHERE course_id = $1 ORDER BY finished_at",
    [courseId],
  );
}
