// The app's session manager and services on real SQLite, in a process that can be killed between
// any two storage calls, with a disk that can fill and a clock that can jump.
import { SignInError } from "@/services/session/login.service";
import { getSessionManager } from "@/services/session/sessionManager";
import { FILE_ERROR } from "@/utils/fileErrors";

import { createTestAdapters } from "../standIns/createTestAdapters";
import { startFaultProxy } from "./faultProxy";

class InjectedError extends Error {}

export function isInjectedError(error) {
  return error instanceof InjectedError || error.code === FILE_ERROR.STORAGE_FULL;
}

/** Resolves to undefined if `promise` rejects because of an injected fault. */
function tolerateFaults(promise) {
  return promise.catch((error) => {
    if (!isInjectedError(error) && !(error instanceof SignInError)) throw error;
  });
}

export class SimulatedDevice {
  clockOffsetMs = 0;
  /** The state of open screens. It ends with the process or the session. */
  screens = {};

  #isDiskFull = false;
  #process;

  static async create(name, serverUrl) {
    const device = new SimulatedDevice();
    device.name = name;
    device.proxy = await startFaultProxy(serverUrl);
    device.adapters = createTestAdapters({ serverUrl: device.proxy.url });
    await device.#launch();
    return device;
  }

  get context() {
    return this.#process.manager.getContext();
  }

  get isKilled() {
    return this.#process.remainingCallCount < 0;
  }

  /** Kills the process after `callCount` more storage calls. Infinity cancels that. */
  scheduleKill(callCount) {
    if (!this.isKilled) this.#process.remainingCallCount = callCount;
  }

  setDiskFull(isDiskFull) {
    this.#isDiskFull = isDiskFull;
    this.adapters.files.setCapacity(isDiskFull ? 0 : null);
  }

  async relaunch() {
    await this.#terminate();
    await this.#launch();
  }

  /** Signs out of any other account, and in to `account`. Returns whether that succeeded. */
  async openAccount(account) {
    const isOpen = () => this.context?.account.user.id === account.userId && !this.isKilled;
    if (isOpen()) return true;
    this.screens = {};
    const { manager } = this.#process;
    await tolerateFaults(manager.signOut().then(() => manager.signIn(account.credentials)));
    await this.waitUntilIdle();
    return isOpen();
  }

  waitUntilIdle() {
    return this.#process.manager.waitUntilIdle();
  }

  async close() {
    await this.#terminate();
    this.proxy.close();
  }

  async #terminate() {
    this.#process.remainingCallCount = -1;
    await this.#process.manager.close();
  }

  async #launch() {
    const appProcess = { remainingCallCount: Infinity };
    appProcess.manager = getSessionManager(this.#createProcessAdapters(appProcess));
    this.#process = appProcess;
    this.screens = {};
    await tolerateFaults(appProcess.manager.restore());
  }

  #createProcessAdapters(appProcess) {
    const { databases, files, network, secureStorage } = this.adapters;
    const guardCall =
      (call, { isWrite = false } = {}) =>
      async (...args) => {
        appProcess.remainingCallCount -= 1;
        if (appProcess.remainingCallCount < 0) throw new InjectedError("the process was killed");
        if (isWrite && this.#isDiskFull) throw new InjectedError("database or disk is full");
        return call(...args);
      };

    async function openDatabase(name) {
      const connection = await databases.open(name);
      return {
        ...connection,
        execute: guardCall(connection.execute),
        run: guardCall(connection.run, { isWrite: true }),
        getAll: guardCall(connection.getAll),
      };
    }

    return {
      ...this.adapters,
      clock: { now: () => new Date(Date.now() + this.clockOffsetMs) },
      databases: { open: guardCall(openDatabase), remove: guardCall(databases.remove) },
      files: { ...files, remove: guardCall(files.remove) },
      secureStorage: {
        get: secureStorage.get,
        set: guardCall(secureStorage.set),
        remove: guardCall(secureStorage.remove),
      },
      network: {
        ...network,
        isOnline: async () => appProcess.remainingCallCount >= 0 && network.isOnline(),
      },
    };
  }
}
