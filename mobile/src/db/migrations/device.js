// The schema of the device's own database: the settings, and which accounts have data here.

const accounts = `
CREATE TABLE accounts (
  -- Names the account's database, file directory and token.
  storage_name TEXT PRIMARY KEY,
  server_url TEXT NOT NULL,
  user_id TEXT NOT NULL,
  -- JSON: { user, organization }.
  profile TEXT NOT NULL,
  is_active INTEGER NOT NULL DEFAULT 0,
  needs_sign_in INTEGER NOT NULL DEFAULT 0,
  delete_after TEXT,
  UNIQUE (server_url, user_id)
);

CREATE TABLE properties (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;

export const DEVICE_MIGRATIONS = [accounts];
