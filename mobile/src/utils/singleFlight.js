// Runs a task one at a time. Requests that arrive during a run share one further run, because the
// current one may already be past the work that they announce.

export function createSingleFlight(runTask) {
  let currentRun = null;
  let nextRun = null;

  function startRun() {
    nextRun = null;
    currentRun = runTask().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return {
    /** Resolves when a run that started after this call has finished. */
    request() {
      if (nextRun) return nextRun;
      if (!currentRun) return startRun();
      nextRun = currentRun.then(startRun, startRun);
      return nextRun;
    },

    async waitUntilIdle() {
      while (nextRun ?? currentRun) {
        await (nextRun ?? currentRun);
      }
    },
  };
}
