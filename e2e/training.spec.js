import { expect, test } from "./support/fixtures";
import { signInAndDownload } from "./support/signIn";
import { getElementPoint, pinchAround } from "./support/touch";
import { findCourseCompletion, listQuizAttempts, publishCourse } from "./support/training";

// Each test first fills in a dozen forms of the console.
test.slow();

const TITLE = "Volcanic ash";
const OPTIONS = ["Incorrect A", "Correct answer", "Incorrect B"];

const createQuestion = (prompt) => ({ prompt, options: OPTIONS, correctIndex: 1 });
const createQuestions = (length) =>
  Array.from({ length }, (_, index) => createQuestion(`Prompt ${index + 1}`));

const clickButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

async function openDownloadedCourse(page) {
  await page.getByRole("tab", { name: "Training" }).click();
  await page.getByRole("button", { name: new RegExp(`^${TITLE}.*On device`) }).click();
}

async function answerQuestions(page, options) {
  for (const [index, name] of options.entries()) {
    await page.getByRole("radio", { name }).click();
    await clickButton(page, index === options.length - 1 ? "Submit answers" : "Next");
  }
}

test("4 of 5 from a pool of 10 scores 80, passes and completes the course", async ({
  consolePage,
  device: { page },
}) => {
  const courseId = await publishCourse(consolePage, {
    title: TITLE,
    drawCount: 5,
    passMark: 80,
    lessons: [{ title: "Avoidance", slides: [{ kind: "text", text: "Turn back." }] }],
    questions: createQuestions(10),
  });
  await signInAndDownload(page);
  await openDownloadedCourse(page);
  await clickButton(page, "Start lesson 1");
  await clickButton(page, "Finish lesson");

  await clickButton(page, "Start quiz");
  await answerQuestions(page, ["Incorrect A", ...Array(4).fill("Correct answer")]);

  await expect(page.getByText("80%", { exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Passed", exact: true })).toBeVisible();
  await clickButton(page, "Done");
  await expect(page.getByText(/^Course completed/)).toBeVisible();
  await expect.poll(() => listQuizAttempts(courseId)).toEqual([{ score: 80, passed: true }]);
});

test("a course from the console is completed offline and recorded after a reconnect", async ({
  consolePage,
  device,
}) => {
  const { page } = device;
  const slides = [
    { kind: "text", text: "Ash melts in the engine." },
    { kind: "image", caption: "Ash cloud" },
    { kind: "gallery", images: [{ caption: "Windscreen" }, { caption: "Turbine blade" }] },
    { kind: "video", caption: "Escape manoeuvre" },
    { kind: "check", ...createQuestion("Which way do you turn?") },
  ];
  const courseId = await publishCourse(consolePage, {
    title: TITLE,
    drawCount: 2,
    passMark: 100,
    lessons: [{ title: "Avoidance", slides }],
    questions: createQuestions(2),
  });
  await signInAndDownload(page);
  await openDownloadedCourse(page);
  await device.goOffline();

  await test.step("text and image", async () => {
    await clickButton(page, "Start lesson 1");
    await expect(page.getByText("Ash melts in the engine.")).toBeVisible();
    await clickButton(page, "Next");
    const image = page.getByRole("button", { name: "Enlarge: Ash cloud" }).locator("img");
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
    await clickButton(page, "Next");
  });

  await test.step("a pinch zooms the gallery", async () => {
    await clickButton(page, "Enlarge: Windscreen");
    await clickButton(page, "Next picture");
    const image = page.getByRole("img", { name: "Turbine blade" });
    const center = await getElementPoint(image);
    const { width } = await image.boundingBox();
    await pinchAround(page, center, 80, 240);
    await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
    await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
    await clickButton(page, "Next");
  });

  await test.step("the video plays", async () => {
    const video = page.locator("video");
    await expect.poll(() => video.evaluate((element) => element.readyState)).toBeGreaterThan(0);
    await video.evaluate((element) => element.play());
    await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(1);
    await clickButton(page, "Next");
  });

  await test.step("the check and the quiz", async () => {
    await page.getByRole("radio", { name: "Correct answer" }).click();
    await clickButton(page, "Finish lesson");
    await clickButton(page, "Start quiz");
    await answerQuestions(page, ["Correct answer", "Correct answer"]);
    await clickButton(page, "Done");
    await expect(page.getByText("Queued. Sends when you are online.")).toBeVisible();
  });

  expect(await findCourseCompletion(courseId)).toBeUndefined();
  const reconnectedAt = new Date();
  await device.goOnline();

  await expect(page.getByText("It is in your company's record.")).toBeVisible();
  const completion = await findCourseCompletion(courseId);
  expect(completion.acked_at.getTime()).toBeLessThan(reconnectedAt.getTime());
});
