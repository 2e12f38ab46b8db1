import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { completeLesson } from "@/services/training/courses.service";
import { openQuiz } from "@/services/training/quiz.service";
import { createLesson, createQuiz } from "@test/factories/courses";
import { renderApp } from "@test/renderApp";

import { pressControl, waitForTextRemoval } from "./support";
import { createTrainee } from "./trainingSupport";

afterEach(() => jest.restoreAllMocks());

async function startQuiz() {
  const { device, course } = await createTrainee({
    lessons: [createLesson("Contamination")],
    quiz: createQuiz({ drawCount: 2, passMark: 100 }),
  });
  await device.call(completeLesson, { courseId: course.id, lessonId: course.lessons[0].id });
  await renderApp(device, { path: `/courses/${course.id}` });
  await pressControl("Start quiz");
  await screen.findByText("Question 1 of 2 · pass mark 100%");
  return device;
}

async function answerQuestions(firstOption, secondOption) {
  await pressControl(firstOption, "radio");
  await pressControl("Next");
  await waitForTextRemoval(/Question 1 of 2/);
  await pressControl(secondOption, "radio");
}

test("Next is disabled until an option is chosen", async () => {
  await startQuiz();

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("an offline pass completes the course and says that it is queued", async () => {
  await (await startQuiz()).setOnline(false);
  await answerQuestions("Correct answer", "Correct answer");

  await pressControl("Submit answers");

  expect(await screen.findByRole("heading", { name: "Passed" })).toBeOnTheScreen();
  expect(await screen.findByText("Queued. Sends when you are online.")).toBeOnTheScreen();
});

test("a failure shows the score and the incorrect answer", async () => {
  await startQuiz();
  await answerQuestions("Correct answer", "Incorrect B");

  await pressControl("Submit answers");

  expect(await screen.findByText("50%")).toBeOnTheScreen();
  expect(screen.getByText("Incorrect B")).toBeOnTheScreen();
});

test("Try again starts with no answer chosen", async () => {
  await startQuiz();
  await answerQuestions("Incorrect A", "Incorrect A");
  await pressControl("Submit answers");
  await screen.findByText("Not passed");

  await pressControl("Try again");

  expect(await screen.findByText(/Question 1 of 2/)).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { checked: true })).not.toBeOnTheScreen();
});

test("after a confirmed exit it resumes at the same question and answer", async () => {
  await startQuiz();
  await answerQuestions("Correct answer", "Incorrect B");
  await pressControl("Close");
  await pressControl("Leave");

  await pressControl("Resume quiz");

  expect(await screen.findByText(/Question 2 of 2/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Incorrect B" })).toBeChecked();
});

test("the back button asks before leaving", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await startQuiz();
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(await screen.findByText("Leave the quiz?")).toBeOnTheScreen();
});

test("the sign-out warning names an unfinished quiz", async () => {
  const { device, course } = await createTrainee();
  await device.call(openQuiz, course.id);
  await renderApp(device, { path: "/settings" });

  await pressControl("Sign out");

  expect(await screen.findByText(/an unfinished quiz will be erased/)).toBeOnTheScreen();
});
