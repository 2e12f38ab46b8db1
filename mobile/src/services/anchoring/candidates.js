// Finds the spans of a revision that an anchor may belong to, and scores each by its context.
import { getWordKey, splitWords } from "@/services/anchoring/words";

/** The number of words that an anchor keeps on each side of its text. */
export const CONTEXT_WORD_COUNT = 48;

const MAX_CANDIDATE_COUNT = 16;
const MAX_SHIFT = 32;
// A context word at this distance from the text weighs half as much as an adjacent one.
const HALF_WEIGHT_DISTANCE = 8;
// A word that is shifted by this many positions earns half of its weight.
const HALF_CREDIT_SHIFT = 4;
const HEADING_WEIGHT = 4;
const SEED_WORD_COUNT = 3;
const MAX_SEED_DISTANCE = 18;
const MAX_SEED_RUN_COUNT = 2;
const MAX_OCCURRENCE_COUNT = 400;

const WEIGHTS = Array.from(
  { length: CONTEXT_WORD_COUNT },
  (_, distance) => 1 / (1 + distance / HALF_WEIGHT_DISTANCE),
);

/** The weight of the nearest 0, 1, 2 and more words together. */
const TOTAL_WEIGHTS = WEIGHTS.reduce((totals, weight) => [...totals, totals.at(-1) + weight], [0]);

/** Converts an anchor's words to the ids of `index`. Both contexts run outwards from the text. */
export function createPattern(index, { text, before, after, heading }) {
  const convertToIds = (passage) => index.vocabulary.getWordIds(splitWords(passage));
  const pattern = {
    text: convertToIds(text),
    before: convertToIds(before).reverse().slice(0, CONTEXT_WORD_COUNT),
    after: convertToIds(after).slice(0, CONTEXT_WORD_COUNT),
    heading,
  };
  const headingWeight = heading ? HEADING_WEIGHT : 0;
  pattern.totalWeight =
    TOTAL_WEIGHTS[pattern.before.length] + TOTAL_WEIGHTS[pattern.after.length] + headingWeight;
  return pattern;
}

function countEqualWords(ids, first, step, context) {
  let count = 0;
  while (count < context.length && ids[first + count * step] === context[count]) count += 1;
  return count;
}

/**
 * Returns the weight of the `context` words found from position `first` on, in direction `step`.
 * Words count in pairs, so that a stray "the" earns nothing, and may be shifted by an edit.
 */
function measureSide(ids, first, step, context) {
  const equalCount = countEqualWords(ids, first, step, context);
  if (equalCount === context.length) return TOTAL_WEIGHTS[equalCount];

  const length = context.length + MAX_SHIFT;
  const window =
    step > 0
      ? ids.subarray(Math.max(0, first), Math.max(0, first + length))
      : ids.slice(Math.max(0, first + 1 - length), Math.max(0, first + 1)).reverse();
  let weight = TOTAL_WEIGHTS[equalCount];
  let shift = 0;
  for (let distance = Math.max(1, equalCount); distance < context.length; distance += 1) {
    const id = context[distance];
    const previousId = context[distance - 1];
    if (window[distance + shift] === id && window[distance + shift - 1] === previousId) {
      weight += WEIGHTS[distance] / (1 + Math.abs(shift) / HALF_CREDIT_SHIFT);
      continue;
    }
    let found = window.indexOf(id, 1);
    while (found > 0 && window[found - 1] !== previousId) found = window.indexOf(id, found + 1);
    if (found > 0) {
      shift = found - distance;
      weight += WEIGHTS[distance] / (1 + Math.abs(shift) / HALF_CREDIT_SHIFT);
    }
  }
  return weight;
}

/** `score` is the matching fraction of the context, and `weight` its size in words. */
function createCandidate(index, pattern, start) {
  const end = start + pattern.text.length;
  const hasSameHeading = (index.getLine(start)?.heading ?? "") === pattern.heading;
  const weight =
    measureSide(index.ids, start - 1, -1, pattern.before) +
    measureSide(index.ids, end, 1, pattern.after) +
    (pattern.heading && hasSameHeading ? HEADING_WEIGHT : 0);
  const score = pattern.totalWeight > 0 ? weight / pattern.totalWeight : 1;
  return { start, end, weight, score };
}

/** Keeps the starts with the longest unchanged context, because scoring thousands is too slow. */
function shortlistStarts(index, { text, before, after, heading }, starts) {
  if (starts.length <= MAX_CANDIDATE_COUNT) return starts;
  const startsByCount = [];
  const { ids } = index;
  for (const start of starts) {
    const count =
      countEqualWords(ids, start - 1, -1, before) +
      countEqualWords(ids, start + text.length, 1, after) +
      (index.getLine(start)?.heading === heading ? HEADING_WEIGHT : 0);
    (startsByCount[count] ??= []).push(start);
  }
  return startsByCount.reverse().flat().slice(0, MAX_CANDIDATE_COUNT);
}

function rankCandidates(index, pattern, starts) {
  return shortlistStarts(index, pattern, starts)
    .map((start) => createCandidate(index, pattern, start))
    .sort((a, b) => b.score - a.score);
}

/** Finds text such as "of the" only where the words on at least one side of it are unchanged. */
function findCommonText(index, { text, before, after }) {
  const previousIds = before.slice(0, SEED_WORD_COUNT).reverse();
  const nextIds = after.slice(0, SEED_WORD_COUNT);
  const previousStarts = index.findOccurrences([...previousIds, ...text]);
  const starts = index.findOccurrences([...text, ...nextIds]);
  return [...new Set([...previousStarts.map((start) => start + previousIds.length), ...starts])];
}

/** Returns the occurrences of the pattern's text, best context first. */
export function findTextCandidates(index, pattern) {
  const starts = index.findOccurrences(pattern.text, MAX_OCCURRENCE_COUNT);
  return rankCandidates(index, pattern, starts ?? findCommonText(index, pattern));
}

/**
 * Returns `{ position, distance }` for the occurrences of the nearest runs of `context` that the
 * revision still has. `distance` is the number of context words between the text and the run.
 */
function findSeeds(index, context, isReversed) {
  const seeds = [];
  let runCount = 0;
  const maxDistance = Math.min(MAX_SEED_DISTANCE, context.length - SEED_WORD_COUNT);
  for (
    let distance = 0;
    distance <= maxDistance && runCount < MAX_SEED_RUN_COUNT;
    distance += SEED_WORD_COUNT
  ) {
    const run = context.slice(distance, distance + SEED_WORD_COUNT);
    const positions =
      index.findOccurrences(isReversed ? run.reverse() : run, MAX_OCCURRENCE_COUNT) ?? [];
    seeds.push(...positions.map((position) => ({ position, distance })));
    // Only a unique run points to one position, so only such runs end the search.
    if (positions.length === 1) runCount += 1;
  }
  return seeds;
}

/** Returns where the pattern's context suggests that its text was, whatever is there now. */
export function findContextCandidates(index, pattern) {
  const starts = new Set([
    ...findSeeds(index, pattern.before, true).map(
      ({ position, distance }) => position + SEED_WORD_COUNT + distance,
    ),
    ...findSeeds(index, pattern.after, false).map(
      ({ position, distance }) => position - distance - pattern.text.length,
    ),
  ]);
  return rankCandidates(index, pattern, [...starts]);
}

/** Names where a candidate's context first differs on each side, and its heading if that does. */
export function listDifferences(index, pattern, { start, end }) {
  const { ids } = index;
  const heading = index.getLine(start)?.heading ?? "";
  const beforeCount = countEqualWords(ids, start - 1, -1, pattern.before);
  const afterCount = countEqualWords(ids, end, 1, pattern.after);
  const getKeyAt = (position) => getWordKey(index.getWord(position));
  // Shared text usually starts after a title, so any other word at that distance is another title.
  const beforeKey = getKeyAt(start - 1 - beforeCount);
  const isTitle = beforeCount > 0 && !/\d/.test(beforeKey);
  return [
    heading !== pattern.heading && `heading ${heading}`,
    beforeCount < pattern.before.length && `before ${beforeCount} ${isTitle ? "" : beforeKey}`,
    afterCount < pattern.after.length && `after ${afterCount} ${getKeyAt(end + afterCount)}`,
  ].filter(Boolean);
}
