// Runs the server's and the app's commands for the development and test scripts.

import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import net from "node:net";

import concurrently from "concurrently";

import { BACKEND_DIRECTORY } from "./environment.mjs";

/** Runs `command` to its end. On failure, exits this process with the same status. */
export async function runCommand(command, commandArguments, { cwd, env }) {
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}

export function runManagementCommand(commandArguments, env) {
  return runCommand("poetry", ["run", "python", "manage.py", ...commandArguments], {
    cwd: BACKEND_DIRECTORY,
    env,
  });
}

export function requireServerPackages() {
  const { status } = spawnSync("poetry", ["run", "python", "-c", "import django"], {
    cwd: BACKEND_DIRECTORY,
  });
  if (status === 0) return;
  console.error("Poetry or the server's packages are missing. Run: poetry -C backend install");
  process.exit(1);
}

export async function findFreePort() {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

export function defineServerProcess(name, command) {
  return { name, command: `poetry run ${command}`, cwd: BACKEND_DIRECTORY };
}

/** Runs `definitions` side by side until one exits or this process is interrupted. */
export async function superviseProcesses(definitions, env) {
  const { result } = concurrently(
    definitions.map((definition) => ({ ...definition, env })),
    { killOthersOn: ["success", "failure"], padPrefix: true, prefixColors: ["auto"] },
  );
  // A rejection lists the exit events, which concurrently has already printed.
  process.exitCode = await result.then(
    () => 0,
    () => 1,
  );
}
