// Divides a long computation into slices, so that touches and rendering run between them.
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

const SLICE_DURATION_MS = 12;

/** Calls and awaits `process(item, index)` for each of `items`, and returns the results. */
export async function mapInSlices(items, process) {
  const results = [];
  let sliceStart = performance.now();
  for (const [index, item] of items.entries()) {
    if (performance.now() - sliceStart >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
    results.push(await process(item, index));
  }
  return results;
}
