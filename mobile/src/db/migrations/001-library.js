// The assigned documents, and what the device holds of each revision.

export default `
CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  code TEXT NOT NULL,
  type TEXT NOT NULL,
  current_revision_id TEXT,
  -- The user removed the files, so automatic downloads skip the document.
  is_removed INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE revisions (
  id TEXT PRIMARY KEY,
  document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  version TEXT NOT NULL,
  effective_date TEXT NOT NULL,
  summary TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  byte_count INTEGER NOT NULL,
  requires_ack INTEGER NOT NULL,
  published_at TEXT NOT NULL,
  content_hash TEXT NOT NULL,
  -- 0 once a snapshot omits the revision. The row stays until its files and index are deleted.
  is_assigned INTEGER NOT NULL DEFAULT 1,
  download_state TEXT NOT NULL DEFAULT 'none'
    CHECK (download_state IN ('none', 'downloading', 'ready', 'failed')),
  download_error TEXT,
  required_byte_count INTEGER,
  -- 1 from the first complete download on, so one damaged page does not lock the others.
  is_readable INTEGER NOT NULL DEFAULT 0,
  -- JSON. NULL until the manifest is stored.
  outline TEXT,
  opened_at TEXT
);
CREATE INDEX revisions_by_document ON revisions (document_id);

CREATE TABLE pages (
  revision_id TEXT NOT NULL REFERENCES revisions (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  label TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  byte_count INTEGER NOT NULL,
  high_contrast_palette TEXT,
  has_text INTEGER NOT NULL,
  is_blank INTEGER NOT NULL,
  PRIMARY KEY (revision_id, page)
);
CREATE INDEX pages_by_sha256 ON pages (sha256);

CREATE TABLE text_ranges (
  revision_id TEXT NOT NULL REFERENCES revisions (id) ON DELETE CASCADE,
  first_page INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  byte_count INTEGER NOT NULL,
  is_indexed INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (revision_id, first_page)
);

CREATE TABLE reading_positions (
  document_id TEXT PRIMARY KEY,
  revision_id TEXT NOT NULL,
  page INTEGER NOT NULL,
  viewed_at TEXT NOT NULL
);

-- JSON values by key, such as each collection's ETag.
CREATE TABLE properties (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
