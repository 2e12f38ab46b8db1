// The user's safety reports. db/report.repository.js describes the columns.

export default `
CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('draft', 'queued', 'submitted', 'under_review', 'closed')),
  is_deleted INTEGER NOT NULL,
  version INTEGER NOT NULL,
  replacement_count INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  reply_draft TEXT NOT NULL,
  -- JSON.
  content TEXT NOT NULL,
  timeline TEXT NOT NULL,
  photos TEXT NOT NULL,
  messages TEXT NOT NULL,
  seen_update_ids TEXT NOT NULL,
  conflict TEXT NOT NULL
);
`;
