// The ports, database and directories of an end-to-end run. None is shared with `npm run dev`.

import path from "node:path";

import { createIsolatedEnvironment, ROOT_DIRECTORY } from "../../scripts/environment.mjs";

const REDIS_DATABASE_INDEX = 9;

export const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 8100);
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8101);
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, "var", "e2e");

export const E2E_ENVIRONMENT = createIsolatedEnvironment({
  databaseSuffix: "_e2e",
  redisDatabaseIndex: REDIS_DATABASE_INDEX,
  directory: RUN_DIRECTORY,
});
