// The real server, a worker and a Redis of their own, on loopback and on a new database.

import { mkdirSync, openSync, rmSync } from "node:fs";
import path from "node:path";

import { createIsolatedEnvironment } from "../environment.mjs";
import { findFreePort, requireServerPackages, runManagementCommand } from "../processes.mjs";
import { ManagedProcess } from "./ManagedProcess.mjs";
import { startStaffConsole } from "./staffConsole.mjs";

/** Returns `{ serverUrl, env, processes, staffConsole }`. All of them end with this process. */
export async function startServers({ databaseSuffix, directory }) {
  requireServerPackages();
  rmSync(directory, { force: true, recursive: true });
  mkdirSync(directory, { recursive: true });
  const [serverPort, redisPort] = [await findFreePort(), await findFreePort()];
  const env = {
    ...createIsolatedEnvironment({ databaseSuffix, redisDatabaseIndex: 0, directory }),
    REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
    DJANGO_SETTINGS_MODULE: "dev.soak_settings",
  };
  const createOptions = (name) => ({
    env,
    logDescriptor: openSync(path.join(directory, `${name}.log`), "a"),
  });
  const createProcess = (name, commandLine, port) =>
    new ManagedProcess({ ...createOptions(name), commandLine, port });
  const processes = {
    // The empty last argument turns snapshots off, so a kill loses the whole task queue.
    redis: createProcess(
      "redis",
      `redis-server --bind 127.0.0.1 --port ${redisPort} --save `,
      redisPort,
    ),
    server: createProcess(
      "server",
      // The model's checks do not retry, so the server must not close a socket that they reuse.
      `poetry run uvicorn config.asgi:application --port ${serverPort} --timeout-keep-alive 3600`,
      serverPort,
    ),
    worker: createProcess("worker", "poetry run celery -A config worker --concurrency 1"),
  };

  // Without a handler, an interrupt skips the "exit" event that kills the children.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(1));
  await processes.redis.start();
  await runManagementCommand(["prepare_database", "--reset"], env);
  const staffConsole = startStaffConsole(createOptions("console"));
  await Promise.all([processes.worker.start(), processes.server.start()]);
  return { serverUrl: `http://127.0.0.1:${serverPort}`, env, processes, staffConsole };
}
