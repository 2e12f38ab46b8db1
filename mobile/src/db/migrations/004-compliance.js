// Bulletins, the user's progress in each, and acknowledgements. The user's rows reference nothing,
// because they outlive a withdrawal or an unassignment.

export default `
CREATE TABLE bulletins (
  id TEXT PRIMARY KEY,
  level TEXT NOT NULL,
  title TEXT NOT NULL,
  published_at TEXT NOT NULL,
  requires_ack INTEGER NOT NULL,
  blocks TEXT NOT NULL,
  checklist TEXT NOT NULL
);

CREATE TABLE bulletin_progress (
  bulletin_id TEXT PRIMARY KEY,
  checked_item_ids TEXT NOT NULL,
  read_at TEXT
);

CREATE TABLE acknowledgements (
  target_id TEXT PRIMARY KEY,
  target_type TEXT NOT NULL,
  id TEXT NOT NULL,
  acked_at TEXT NOT NULL,
  checked_item_ids TEXT NOT NULL,
  -- The server's receipt time. NULL while the acknowledgement is in the outbox.
  synced_at TEXT
);
`;
