// `npm run dev`: prepares the database, then runs the server, its workers and the app.

import os from "node:os";

import { DEV_APP_DIRECTORY, DEV_ENVIRONMENT } from "./environment.mjs";
import {
  defineServerProcess,
  requireServerPackages,
  runManagementCommand,
  superviseProcesses,
} from "./processes.mjs";

const SERVER_PORT = 8000;
const METRO_PORT = 8081;

function findNetworkAddress() {
  return Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

function printAddresses() {
  const phoneHost = findNetworkAddress() ?? "localhost";
  console.log(`
Crewbinder is starting. Ctrl-C stops everything.

  App preview   http://localhost:${METRO_PORT}
  Console       http://localhost:${SERVER_PORT}/console/
  Crew drafts   http://localhost:${SERVER_PORT}/drafts/
  On a phone    Open http://${phoneHost}:${METRO_PORT} in the development build.
                It reaches the server at http://${phoneHost}:${SERVER_PORT}
  Test logins   backend/dev/logins.json
`);
}

requireServerPackages();
await runManagementCommand(["prepare_database"], DEV_ENVIRONMENT);
await runManagementCommand(["seed"], DEV_ENVIRONMENT);
printAddresses();
await superviseProcesses(
  [
    defineServerProcess(
      "server",
      `uvicorn config.asgi:application --host 0.0.0.0 --port ${SERVER_PORT} --reload --no-access-log`,
    ),
    defineServerProcess("worker", "celery --quiet -A config worker --concurrency 2"),
    defineServerProcess("beat", "celery --quiet -A config beat --schedule ../var/beat-schedule"),
    {
      name: "app",
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: DEV_APP_DIRECTORY,
    },
  ],
  DEV_ENVIRONMENT,
);
