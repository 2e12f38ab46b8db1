// Finds the spans of a revision that an anchor may belong to, and scores each by its context.
import { getWordKey, splitWords } from "./words";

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
const MAX_SEED_OCCURRENCE_COUNT = 2000;

const WEIGHTS = Array.from(
  { length: CONTEXT_WORD_COUNT },
  (_, distance) => 1 / (1 + distance / HALF_WEIGHT_DISTANCE),
);

/** Converts an anchor's words to the ids of `index`. Both contexts run outwards from the text. */
export function createPattern(index, { text, before, after, heading }) {
  const convertToIds = (passage) => splitWords(passage).map((word) => index.getWordId(word));
  const pattern = {
    text: convertToIds(text),
    before: convertToIds(before).reverse().slice(0, CONTEXT_WORD_COUNT),
    after: convertToIds(after).slice(0, CONTEXT_WORD_COUNT),
    heading,
  };
  const sumWeights = (ids) => ids.reduce((sum, _, distance) => sum + WEIGHTS[distance], 0);
  const headingWeight = heading ? HEADING_WEIGHT : 0;
  pattern.totalWeight = sumWeights(pattern.before) + sumWeights(pattern.after) + headingWeight;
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
  const window = [];
  for (let distance = 0; distance < context.length + MAX_SHIFT; distance += 1) {
    window.push(ids[first + distance * step]);
  }
  let weight = window[0] === context[0] && context.length > 0 ? WEIGHTS[0] : 0;
  let shift = 0;
  for (let distance = 1; distance < context.length; distance += 1) {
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
  const hasSameHeading = (index.lines[start]?.heading ?? "") === pattern.heading;
  const weight =
    measureSide(index.ids, start - 1, -1, pattern.before) +
    measureSide(index.ids, end, 1, pattern.after) +
    (pattern.heading && hasSameHeading ? HEADING_WEIGHT : 0);
  const score = pattern.totalWeight > 0 ? weight / pattern.totalWeight : 1;
  return { start, end, weight, score };
}

/** Keeps the starts with the longest unchanged context, because scoring thousands is too slow. */
function shortlistStarts({ ids, lines }, { text, before, after, heading }, starts) {
  if (starts.length <= MAX_CANDIDATE_COUNT) return starts;
  const startsByCount = [];
  for (let index = 0; index < starts.length; index += 1) {
    const start = starts[index];
    const count =
      countEqualWords(ids, start - 1, -1, before) +
      countEqualWords(ids, start + text.length, 1, after) +
      (lines[start]?.heading === heading ? HEADING_WEIGHT : 0);
    (startsByCount[count] ??= []).push(start);
  }
  return startsByCount.reverse().flat().slice(0, MAX_CANDIDATE_COUNT);
}

function rankCandidates(index, pattern, starts) {
  return shortlistStarts(index, pattern, starts)
    .map((start) => createCandidate(index, pattern, start))
    .sort((a, b) => b.score - a.score);
}

/** Returns the occurrences of the pattern's text, best context first. */
export function findTextCandidates(index, pattern) {
  return rankCandidates(index, pattern, index.findOccurrences(pattern.text));
}

/** Returns where the pattern's context suggests that its text was, whatever is there now. */
export function findContextCandidates(index, pattern) {
  const starts = new Set();
  const findSeed = (ids) =>
    ids.length === SEED_WORD_COUNT ? index.findOccurrences(ids, MAX_SEED_OCCURRENCE_COUNT) : [];
  for (let distance = 0; distance <= MAX_SEED_DISTANCE; distance += SEED_WORD_COUNT) {
    const seedEnd = distance + SEED_WORD_COUNT;
    for (const position of findSeed(pattern.before.slice(distance, seedEnd).reverse())) {
      starts.add(position + seedEnd);
    }
    for (const position of findSeed(pattern.after.slice(distance, seedEnd))) {
      starts.add(position - distance - pattern.text.length);
    }
  }
  return rankCandidates(index, pattern, [...starts]);
}

/** Names the nearest word on each side, and the heading, in which a candidate's context differs. */
export function listDifferences(index, pattern, { start, end }) {
  const differences = [];
  const heading = index.lines[start]?.heading ?? "";
  if (heading !== pattern.heading) differences.push(`heading ${heading}`);
  for (const [side, first, step] of [
    ["before", start - 1, -1],
    ["after", end, 1],
  ]) {
    const distance = countEqualWords(index.ids, first, step, pattern[side]);
    const word = index.texts[first + distance * step];
    if (distance < pattern[side].length && word !== undefined) {
      differences.push(`${side} ${distance} ${getWordKey(word)}`);
    }
  }
  return differences;
}
