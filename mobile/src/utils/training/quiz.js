// Draws and scores a quiz. The server scores each attempt again by the same rule.

/**
 * @typedef {object} DrawnQuestion A question of the pool, with its options in their original order.
 * @property {string} id
 * @property {string} prompt
 * @property {string[]} options
 * @property {number} correctIndex
 * @property {string} explanation
 * @property {number[]} optionOrder The indexes of `options` in display order.
 */

/** Fisher-Yates: every order is equally likely, unlike a sort with a random comparator. */
export function shuffleItems(items, random) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}

/** @returns {DrawnQuestion[]} */
export function drawQuestions({ questionPool, drawCount }, random = Math.random) {
  return shuffleItems(questionPool, random)
    .slice(0, drawCount)
    .map((question) => ({
      ...question,
      optionOrder: shuffleItems([...question.options.keys()], random),
    }));
}

export function countCorrectAnswers({ questions, answers }) {
  return questions.filter((question, index) => answers[index] === question.correctIndex).length;
}

/** Rounds halves up, in integers: in floating point, 23 / 40 * 100 is just below 57.5. */
export function scoreQuiz({ correctCount, drawCount, passMark }) {
  const score = Math.floor((200 * correctCount + drawCount) / (2 * drawCount));
  return { score, passed: score >= passMark };
}
