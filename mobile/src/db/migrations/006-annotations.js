// Highlights, notes and tabs outlive their document's assignment, so they do not reference it.
// Their positions are derived on the device, and are never sent.

export default `
CREATE TABLE anchored_items (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('highlight', 'note', 'tab')),
  document_id TEXT NOT NULL,
  -- The revision and page on which the anchor was made.
  revision_id TEXT NOT NULL,
  page INTEGER NOT NULL,
  anchor_text TEXT NOT NULL,
  body TEXT NOT NULL,
  -- Only a tab has a label, a color and a sort order.
  label TEXT,
  color TEXT,
  sort_order INTEGER,
  updated_at TEXT NOT NULL,
  anchor TEXT NOT NULL
);
CREATE INDEX anchored_items_by_document ON anchored_items (document_id);

CREATE TABLE item_positions (
  item_id TEXT NOT NULL REFERENCES anchored_items (id) ON DELETE CASCADE,
  revision_id TEXT NOT NULL REFERENCES revisions (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  ranges TEXT NOT NULL,
  -- NULL unless the item needs review in this revision.
  review TEXT,
  PRIMARY KEY (revision_id, item_id)
);
CREATE INDEX item_positions_by_item ON item_positions (item_id);
`;
