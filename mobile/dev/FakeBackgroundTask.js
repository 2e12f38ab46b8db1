// A backgroundTask adapter that runs its task only on request.

export class FakeBackgroundTask {
  #runTask = null;

  async register(runTask) {
    this.#runTask = runTask;
  }

  /** Simulates one run by the system. */
  run() {
    return this.#runTask();
  }
}
