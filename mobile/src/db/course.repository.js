// The assigned courses, each in its latest edition, with the download state of its media.

function parseCourse(row) {
  return {
    ...row,
    lessons: JSON.parse(row.lessons),
    quiz: JSON.parse(row.quiz),
    media: JSON.parse(row.media),
  };
}

/** A course keeps its download state unless its media changed. */
export async function replaceCourses(database, courses) {
  await database.run("DELETE FROM courses WHERE id NOT IN (SELECT value FROM json_each(?))", [
    JSON.stringify(courses.map((course) => course.id)),
  ]);
  for (const course of courses) {
    await database.run(
      `INSERT INTO courses (id, edition_id, title, description, due_date, lessons, quiz, media)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         edition_id = excluded.edition_id, title = excluded.title,
         description = excluded.description, due_date = excluded.due_date,
         lessons = excluded.lessons, quiz = excluded.quiz, media = excluded.media,
         download_state = IIF(media = excluded.media, download_state, 'none')`,
      [
        course.id,
        course.editionId,
        course.title,
        course.description,
        course.dueDate,
        JSON.stringify(course.lessons),
        JSON.stringify(course.quiz),
        JSON.stringify(course.media),
      ],
    );
  }
}

/** Returns the courses by due date. */
export async function listStoredCourses(database) {
  return (await database.getAll("SELECT * FROM courses ORDER BY due_date, title")).map(parseCourse);
}

export async function getStoredCourse(database, courseId) {
  const row = await database.getFirst("SELECT * FROM courses WHERE id = ?", [courseId]);
  return row && parseCourse(row);
}

/** Changes nothing if a pull has replaced the course's media since `course` was read. */
export async function setCourseDownloadState(database, course, download) {
  await database.run(
    `UPDATE courses SET download_state = ?, download_error = ?, required_byte_count = ?
     WHERE id = ? AND media = ?`,
    [
      download.state,
      download.error,
      download.requiredByteCount,
      course.id,
      JSON.stringify(course.media),
    ],
  );
}
