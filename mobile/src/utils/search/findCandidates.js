// Finds the few words of a page that can hold a match: those in which the letters and digits of a
// clause follow each other, whatever separates them. Only these words are then tokenized.
import { foldCharacters } from "@/utils/search/tokenizeText";
import { widenToWords } from "@/utils/search/wordRanges";

// The underscore is folded to a space, because \b takes it for a letter.
const FOLDED_RUN = /[_\u0080-\uffff]+/g;
const POINT_OR_MARK = /[.\p{M}]/gu;
const ASCII_CHARACTER = /[a-z0-9]/;
const SEPARATORS = "[^a-z0-9\\u0080-\\uffff]*";

/** The phrases of `clause` differ only in where they divide the same characters. */
export function createCandidatePattern([{ terms, isPrefix }]) {
  const characters = Array.from(terms.join("").replace(POINT_OR_MARK, ""));
  const prefix = ASCII_CHARACTER.test(characters[0]) ? "\\b" : "";
  const suffix = ASCII_CHARACTER.test(characters.at(-1)) && !isPrefix ? "\\b" : "";
  return new RegExp(prefix + characters.join(SEPARATORS) + suffix, "g");
}

/** Returns the folded text, and the offsets of each run whose length the folding changed. */
function foldText(text) {
  const resizedRuns = [];
  let shift = 0;
  const foldedText = text.replace(FOLDED_RUN, (run, start) => {
    const foldedRun = foldCharacters(run);
    if (foldedRun.length !== run.length) {
      const foldedStart = start + shift;
      shift += foldedRun.length - run.length;
      resizedRuns.push({ start, foldedStart, shift });
    }
    return foldedRun;
  });
  return { foldedText: foldedText.toLowerCase(), resizedRuns };
}

/** An offset inside a resized run maps to some offset inside that run, and so to the same word. */
function unfoldOffset(resizedRuns, foldedOffset) {
  const run = resizedRuns.findLast(({ foldedStart }) => foldedStart <= foldedOffset);
  return run ? Math.max(run.start, foldedOffset - run.shift) : foldedOffset;
}

/** Returns, for each of `patterns`, the ranges of whole words that include all of its matches. */
export function findCandidates(text, patterns) {
  const { foldedText, resizedRuns } = foldText(text);
  return patterns.map((pattern) => {
    const ranges = [];
    for (let match = pattern.exec(foldedText); match; match = pattern.exec(foldedText)) {
      ranges.push({
        start: unfoldOffset(resizedRuns, match.index),
        end: unfoldOffset(resizedRuns, pattern.lastIndex - 1) + 1,
      });
      // A match may start inside a candidate that is none.
      pattern.lastIndex = match.index + 1;
    }
    return widenToWords(text, ranges);
  });
}
