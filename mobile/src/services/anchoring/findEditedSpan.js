// Finds the words that replaced an anchor's text, to show them beside the old ones.
import { diffArrays } from "diff";

const ALIGNED_WORD_COUNT = 12;
const SLACK_WORD_COUNT = 12;
const MAX_EDIT_LENGTH = 64;
const MIN_RUN_LENGTH = 2;

/** Returns, for each of `oldIds`, its index in `newIds` if it lies in an unchanged run. */
function alignWords(oldIds, newIds) {
  const newIndexes = [];
  let oldIndex = 0;
  let newIndex = 0;
  const changes = diffArrays(oldIds, newIds, { maxEditLength: MAX_EDIT_LENGTH }) ?? [];
  for (const { added, removed, count } of changes) {
    if (!added && !removed && count >= MIN_RUN_LENGTH) {
      for (let offset = 0; offset < count; offset += 1) {
        newIndexes[oldIndex + offset] = newIndex + offset;
      }
    }
    if (!added) oldIndex += count;
    if (!removed) newIndex += count;
  }
  return newIndexes;
}

/** Returns the span near `candidate` that corresponds to the pattern's text, or null if none does. */
export function findEditedSpan(index, pattern, candidate) {
  const before = pattern.before.slice(0, ALIGNED_WORD_COUNT).reverse();
  const after = pattern.after.slice(0, ALIGNED_WORD_COUNT);
  const margin = ALIGNED_WORD_COUNT + SLACK_WORD_COUNT;
  const windowStart = Math.max(0, candidate.start - margin);
  const window = Array.from(
    index.ids.subarray(windowStart, Math.min(index.wordCount, candidate.end + margin)),
  );
  const newIndexes = alignWords([...before, ...pattern.text, ...after], window);

  const textEnd = before.length + pattern.text.length;
  const keptIndexes = newIndexes.slice(before.length, textEnd).filter(Number.isInteger);
  // An unchanged neighbour bounds the replacement; without one, the words that were kept do.
  const previousIndex = newIndexes[before.length - 1];
  const start = previousIndex === undefined ? keptIndexes[0] : previousIndex + 1;
  const end = newIndexes[textEnd] ?? keptIndexes[keptIndexes.length - 1] + 1;
  // A far longer span is new material that shares a word or two with the text by chance.
  const isPlausible = start < end && end - start <= pattern.text.length + SLACK_WORD_COUNT;
  return isPlausible ? { start: windowStart + start, end: windowStart + end } : null;
}
