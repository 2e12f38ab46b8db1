// A child process that the soak test kills and restarts.

import { spawn } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { setTimeout as wait } from "node:timers/promises";

import { BACKEND_DIRECTORY } from "../environment.mjs";

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 180_000;

async function isListening(port) {
  const socket = net.connect(port, "127.0.0.1");
  const isConnected = await once(socket, "connect").then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

export class ManagedProcess {
  #child = null;

  /** @param {{commandLine: string, env: object, logDescriptor: number, port?: number}} options */
  constructor(options) {
    this.options = options;
    process.on("exit", () => this.#sendKillSignal());
  }

  get isRunning() {
    return this.#child !== null;
  }

  async start() {
    const { commandLine, env, logDescriptor, port } = this.options;
    const [command, ...commandArguments] = commandLine.split(" ");
    // Its own process group, so that a kill also ends the worker's pool and renderer.
    const child = spawn(command, commandArguments, {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, ...env },
      detached: true,
      stdio: ["ignore", logDescriptor, logDescriptor],
    });
    await once(child, "spawn");
    this.#child = child.once("exit", () => (this.#child = null));
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (port && !(await isListening(port))) {
      if (!this.isRunning || Date.now() > deadline) throw new Error(`${commandLine} did not start`);
      await wait(POLL_INTERVAL_MS);
    }
  }

  async kill() {
    if (!this.isRunning) return;
    const exit = once(this.#child, "exit");
    this.#sendKillSignal();
    await exit;
  }

  #sendKillSignal() {
    if (this.isRunning) process.kill(-this.#child.pid, "SIGKILL");
  }
}
