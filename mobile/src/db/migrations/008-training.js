// Courses and newsletters, and what the user did in them. The user's rows reference nothing,
// because they outlive a withdrawal or an unassignment.

export default `
CREATE TABLE courses (
  id TEXT PRIMARY KEY,
  edition_id TEXT NOT NULL,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  due_date TEXT NOT NULL,
  lessons TEXT NOT NULL,
  quiz TEXT NOT NULL,
  media TEXT NOT NULL,
  download_state TEXT NOT NULL DEFAULT 'none',
  download_error TEXT,
  required_byte_count INTEGER
);

CREATE TABLE lesson_completions (
  course_id TEXT NOT NULL,
  lesson_id TEXT NOT NULL,
  completed_at TEXT NOT NULL,
  PRIMARY KEY (course_id, lesson_id)
);

CREATE TABLE course_completions (
  course_id TEXT PRIMARY KEY,
  completed_at TEXT NOT NULL
);

CREATE TABLE lesson_positions (
  course_id TEXT NOT NULL,
  lesson_id TEXT NOT NULL,
  slide_id TEXT NOT NULL,
  viewed_at TEXT NOT NULL,
  PRIMARY KEY (course_id, lesson_id)
);

CREATE TABLE quiz_sessions (
  course_id TEXT PRIMARY KEY,
  edition_id TEXT NOT NULL,
  course_title TEXT NOT NULL,
  pass_mark INTEGER NOT NULL,
  questions TEXT NOT NULL,
  answers TEXT NOT NULL,
  question_index INTEGER NOT NULL
);

CREATE TABLE quiz_attempts (
  id TEXT PRIMARY KEY,
  course_id TEXT NOT NULL,
  edition_id TEXT NOT NULL,
  finished_at TEXT NOT NULL,
  score INTEGER NOT NULL,
  passed INTEGER NOT NULL,
  -- The session as it was submitted. NULL for an attempt made on another device.
  review TEXT
);

CREATE TABLE newsletters (
  id TEXT PRIMARY KEY,
  published_at TEXT NOT NULL,
  content TEXT NOT NULL
);

CREATE TABLE newsletter_reads (
  newsletter_id TEXT PRIMARY KEY,
  read_at TEXT NOT NULL
);
`;
