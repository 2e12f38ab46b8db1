// The real server on a newly seeded database of its own, with its clock stopped at RECORDED_AT.

import { spawn } from "node:child_process";
import { createInterface } from "node:readline";

import { BACKEND_DIRECTORY, createIsolatedEnvironment } from "../environment.mjs";
import { runManagementCommand } from "../processes.mjs";

/** Any instant would do: the app shifts the recording to the present. */
export const RECORDED_AT = "2027-01-15T12:00:00.000Z";

const REDIS_DATABASE_INDEX = 10;

/** Resolves to `{ url, stop }` once the database is seeded and the server listens. */
export async function startSourceServer(directory) {
  const env = createIsolatedEnvironment({
    databaseSuffix: "_demo_source",
    redisDatabaseIndex: REDIS_DATABASE_INDEX,
    directory,
  });
  await runManagementCommand(["prepare_database", "--reset"], env);

  const command = ["serve_demo_source", `--now=${RECORDED_AT}`];
  const child = spawn("poetry", ["run", "python", "manage.py", ...command], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  for await (const line of createInterface({ input: child.stdout })) {
    if (line.startsWith("http://")) return { url: line, stop: () => child.kill() };
  }
  throw new Error("serve_demo_source exited before it printed its address");
}
