// Releases what a test opened, in reverse order, so that no socket or timer outlives it.

const teardownCallbacks = [];

export function addTeardown(callback) {
  teardownCallbacks.push(callback);
}

afterEach(async () => {
  while (teardownCallbacks.length > 0) {
    await teardownCallbacks.pop()();
  }
});
