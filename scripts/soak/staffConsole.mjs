// Sends the simulation's console operations to backend/dev/soak_console.py.

import { spawn } from "node:child_process";
import { createInterface } from "node:readline";

import { BACKEND_DIRECTORY } from "../environment.mjs";

const COMMANDS = [
  "createScenario",
  "uploadRevision",
  "waitForTasks",
  "publishBulletin",
  "withdrawBulletin",
  "publishNewsletter",
  "saveDraft",
  "deleteDraft",
  "replyToReport",
  "closeReport",
];

/** The console's process ends with this one, when its stdin closes. */
export function startStaffConsole({ env, logDescriptor }) {
  const child = spawn("poetry", ["run", "python", "manage.py", "serve_soak_console"], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ["pipe", "pipe", logDescriptor],
  });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function sendCommand(command, commandArguments = {}) {
    child.stdin.write(`${JSON.stringify([command, commandArguments])}\n`);
    const { done, value } = await lines.next();
    if (done) throw new Error(`the console exited during ${command}; its log has the cause`);
    return JSON.parse(value);
  }

  return Object.fromEntries(
    COMMANDS.map((command) => [command, (input) => sendCommand(command, input)]),
  );
}
