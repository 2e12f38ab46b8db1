// Builds the app's preview, seeds a new database, and serves both until it is stopped.
// Playwright runs this file; run it by hand to keep the servers between test runs.

import { rmSync } from "node:fs";
import http from "node:http";
import path from "node:path";

import serveHandler from "serve-handler";

import { DEV_APP_DIRECTORY } from "../scripts/environment.mjs";
import {
  defineServerProcess,
  requireServerPackages,
  runCommand,
  runManagementCommand,
  superviseProcesses,
} from "../scripts/processes.mjs";
import { saveSeedSnapshot } from "./support/database.mjs";
import {
  E2E_ENVIRONMENT,
  PREVIEW_PORT,
  RUN_DIRECTORY,
  SERVER_PORT,
} from "./support/environment.mjs";

const PREVIEW_DIRECTORY = path.join(RUN_DIRECTORY, "preview");
// A Node client gets ECONNRESET if it reuses a connection just as the server closes it as idle.
const KEEP_ALIVE_SECONDS = 3600;

function buildPreview() {
  return runCommand(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", PREVIEW_DIRECTORY],
    { cwd: DEV_APP_DIRECTORY, env: E2E_ENVIRONMENT },
  );
}

async function prepareDatabase() {
  await runManagementCommand(["prepare_database", "--reset"], E2E_ENVIRONMENT);
  await runManagementCommand(["seed"], E2E_ENVIRONMENT);
  await saveSeedSnapshot();
}

function servePreview(request, response) {
  return serveHandler(request, response, {
    public: PREVIEW_DIRECTORY,
    rewrites: [{ source: "**", destination: "/index.html" }],
  });
}

requireServerPackages();
rmSync(RUN_DIRECTORY, { force: true, recursive: true });
await Promise.all([buildPreview(), prepareDatabase()]);
http
  .createServer({ keepAliveTimeout: KEEP_ALIVE_SECONDS * 1000 }, servePreview)
  .listen(PREVIEW_PORT, "127.0.0.1")
  .unref();
await superviseProcesses(
  [
    defineServerProcess(
      "server",
      `uvicorn config.asgi:application --port ${SERVER_PORT} --log-level warning ` +
        `--timeout-keep-alive ${KEEP_ALIVE_SECONDS}`,
    ),
    defineServerProcess("worker", "celery --quiet -A config worker --concurrency 2"),
  ],
  E2E_ENVIRONMENT,
);
