// The quiz that the user has started and not submitted, at most one a course.

/**
 * @typedef {object} QuizSession A copy of all that scoring needs, so a new edition cannot alter it.
 * @property {string} courseId
 * @property {string} editionId
 * @property {string} courseTitle
 * @property {number} passMark
 * @property {import("@/utils/training/quiz").DrawnQuestion[]} questions
 * @property {(number | null)[]} answers For each question, an index into its `options`.
 * @property {number} questionIndex
 */

/** @returns {Promise<QuizSession | null>} */
export async function getQuizSession(database, courseId) {
  const row = await database.getFirst("SELECT * FROM quiz_sessions WHERE course_id = ?", [
    courseId,
  ]);
  return row && { ...row, questions: JSON.parse(row.questions), answers: JSON.parse(row.answers) };
}

export async function insertQuizSession(database, session) {
  await database.run(
    `INSERT INTO quiz_sessions
       (course_id, edition_id, course_title, pass_mark, questions, answers, question_index)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      session.courseId,
      session.editionId,
      session.courseTitle,
      session.passMark,
      JSON.stringify(session.questions),
      JSON.stringify(session.answers),
      session.questionIndex,
    ],
  );
}

export async function updateQuizSession(database, { courseId, answers, questionIndex }) {
  await database.run(
    "UPDATE quiz_sessions SET answers = ?, question_index = ? WHERE course_id = ?",
    [JSON.stringify(answers), questionIndex, courseId],
  );
}

export async function deleteQuizSession(database, courseId) {
  await database.run("DELETE FROM quiz_sessions WHERE course_id = ?", [courseId]);
}
