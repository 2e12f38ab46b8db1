import { createQuiz } from "@test/factories/courses";

import scoreCases from "../../../../backend/training/tests/quiz_score_cases.json";
import { drawQuestions, scoreQuiz, shuffleItems } from "@/utils/training/quiz";

const createRandom = (values) => () => values.shift();

test.each(scoreCases.cases)("scoreQuiz: $name", ({ score, passed, ...attempt }) => {
  expect(scoreQuiz(attempt)).toEqual({ score, passed });
});

test("shuffleItems maps equally likely random values to every permutation once", () => {
  const permutations = [0.1, 0.5, 0.9].flatMap((first) =>
    [0.25, 0.75].map((second) => shuffleItems("abc", createRandom([first, second])).join("")),
  );

  expect(permutations.sort()).toEqual(["abc", "acb", "bac", "bca", "cab", "cba"]);
});

test("drawQuestions returns drawCount distinct questions", () => {
  const questions = drawQuestions(createQuiz({ poolSize: 10, drawCount: 5 }));

  expect(new Set(questions.map(({ id }) => id)).size).toBe(5);
});

test("drawQuestions draws from the whole pool", () => {
  const [question] = drawQuestions(createQuiz({ poolSize: 2, drawCount: 1 }), () => 0);

  expect(question.prompt).toBe("Prompt 2");
});

test("drawQuestions shuffles the display order and keeps correctIndex", () => {
  const [question] = drawQuestions(createQuiz(), () => 0);

  expect(question).toMatchObject({ optionOrder: [1, 2, 0], correctIndex: 1 });
});
