// The writes that the server has not accepted yet.

export default `
CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  -- The mutation id, which identifies a replay to the server.
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  collection TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  -- JSON: the i18n key and values with which the list of unsent items names the item.
  description TEXT NOT NULL,
  payload TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'failed', 'conflict')),
  -- 1 from the first send on: the server may hold this payload, so it no longer changes.
  is_frozen INTEGER NOT NULL DEFAULT 0,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at TEXT,
  last_error TEXT,
  created_at TEXT NOT NULL
);
CREATE INDEX outbox_by_entity ON outbox (collection, entity_id, sequence);
`;
