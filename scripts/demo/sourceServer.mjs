// The real server on a newly seeded database of its own, with its clock stopped at RECORDED_AT.

import { spawn } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { setTimeout as wait } from "node:timers/promises";

import { BACKEND_DIRECTORY, createIsolatedEnvironment } from "../environment.mjs";
import { runManagementCommand } from "../processes.mjs";

/** Any instant would do: the app shifts the recording to the present. */
export const RECORDED_AT = "2027-01-15T12:00:00.000Z";

const REDIS_DATABASE_INDEX = 10;
const POLL_INTERVAL_MS = 500;

async function findFreePort() {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

function isResponding(url) {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

/** Resolves to `{ url, stop }` once the database is seeded and the server answers. */
export async function startSourceServer(directory) {
  const env = createIsolatedEnvironment({
    databaseSuffix: "_demo_source",
    redisDatabaseIndex: REDIS_DATABASE_INDEX,
    directory,
  });
  await runManagementCommand(["prepare_database", "--reset"], env);

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const command = ["serve_demo_source", `--port=${port}`, `--now=${RECORDED_AT}`];
  const child = spawn("poetry", ["run", "python", "manage.py", ...command], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  while (!(await isResponding(`${url}/api/v1/assignments`))) {
    if (child.exitCode !== null) throw new Error(`serve_demo_source exited with ${child.exitCode}`);
    await wait(POLL_INTERVAL_MS);
  }
  return { url, stop: () => child.kill() };
}
