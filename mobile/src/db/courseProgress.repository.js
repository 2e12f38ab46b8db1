// What the user has done in each course: finished lessons, quiz attempts, the completion, and the
// last slide of each unfinished lesson.

function parseAttempt(row) {
  return { ...row, passed: row.passed === 1, review: JSON.parse(row.review) };
}

/** Attempts are oldest first, and positions newest first. */
export async function getCourseProgress(database, courseId) {
  const lessons = await database.getAll(
    "SELECT lesson_id, completed_at FROM lesson_completions WHERE course_id = ?",
    [courseId],
  );
  const attempts = await database.getAll(
    "SELECT * FROM quiz_attempts WHERE course_id = ? ORDER BY finished_at, rowid",
    [courseId],
  );
  const positions = await database.getAll(
    `SELECT lesson_id, slide_id FROM lesson_positions WHERE course_id = ?
     ORDER BY viewed_at DESC, rowid DESC`,
    [courseId],
  );
  const completion = await database.getFirst(
    "SELECT completed_at FROM course_completions WHERE course_id = ?",
    [courseId],
  );
  return {
    lessons,
    attempts: attempts.map(parseAttempt),
    positions,
    completedAt: completion?.completedAt ?? null,
  };
}

/** Keeps the first completion of a lesson. Returns whether this one was the first. */
export async function insertLessonCompletion(database, { courseId, lessonId, completedAt }) {
  const { changes } = await database.run(
    "INSERT OR IGNORE INTO lesson_completions (course_id, lesson_id, completed_at) VALUES (?, ?, ?)",
    [courseId, lessonId, completedAt],
  );
  return changes > 0;
}

export async function deleteLessonCompletion(database, { courseId, lessonId }) {
  await database.run("DELETE FROM lesson_completions WHERE course_id = ? AND lesson_id = ?", [
    courseId,
    lessonId,
  ]);
}

/** A stored attempt takes the new score, and keeps its review. */
export async function saveAttempt(database, attempt) {
  await database.run(
    `INSERT INTO quiz_attempts (id, course_id, edition_id, finished_at, score, passed, review)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET score = excluded.score, passed = excluded.passed`,
    [
      attempt.id,
      attempt.courseId,
      attempt.editionId,
      new Date(attempt.finishedAt).toISOString(),
      attempt.score,
      attempt.passed,
      attempt.review ? JSON.stringify(attempt.review) : null,
    ],
  );
}

export async function getAttempt(database, attemptId) {
  const row = await database.getFirst("SELECT * FROM quiz_attempts WHERE id = ?", [attemptId]);
  return row && parseAttempt(row);
}

export async function deleteAttempt(database, attemptId) {
  await database.run("DELETE FROM quiz_attempts WHERE id = ?", [attemptId]);
}

export async function saveCourseCompletion(database, { courseId, completedAt }) {
  await database.run(
    "INSERT OR REPLACE INTO course_completions (course_id, completed_at) VALUES (?, ?)",
    [courseId, completedAt],
  );
}

export async function deleteCourseCompletion(database, courseId) {
  await database.run("DELETE FROM course_completions WHERE course_id = ?", [courseId]);
}

export async function saveLessonPosition(database, { courseId, lessonId, slideId, viewedAt }) {
  await database.run(
    `INSERT OR REPLACE INTO lesson_positions (course_id, lesson_id, slide_id, viewed_at)
     VALUES (?, ?, ?, ?)`,
    [courseId, lessonId, slideId, viewedAt],
  );
}

export async function deleteLessonPosition(database, { courseId, lessonId }) {
  await database.run("DELETE FROM lesson_positions WHERE course_id = ? AND lesson_id = ?", [
    courseId,
    lessonId,
  ]);
}
