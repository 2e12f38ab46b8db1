// Lets touches and rendering run between the slices of a long task. Awaiting a settled promise
// does not: it stays in the microtask queue.

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
