// Finds where a query occurs on one page, by the same rules as the FTS5 expression.
import { createCandidatePattern, findCandidates } from "@/utils/search/findCandidates";
import { parseQuery } from "@/utils/search/parseQuery";
import { listSpellings } from "@/utils/search/spellings";
import { tokenizeText } from "@/utils/search/tokenizeText";
import { getLineBoxes, getWordsInRange, listPageWords } from "@/utils/text/pageWords";

function isPhraseAt(tokens, firstIndex, { terms, isPrefix }) {
  return terms.every((term, offset) => {
    const candidate = tokens[firstIndex + offset].term;
    return isPrefix && offset === terms.length - 1
      ? candidate.startsWith(term)
      : candidate === term;
  });
}

/** Returns the range of each occurrence of a phrase of `clause` in the range `words` of `text`. */
function findClauseRanges(text, words, clause) {
  const ranges = [];
  for (const tokens of listSpellings(tokenizeText(text.slice(words.start, words.end)))) {
    for (const phrase of clause) {
      const lastOffset = phrase.terms.length - 1;
      for (let index = 0; index + lastOffset < tokens.length; index += 1) {
        if (!isPhraseAt(tokens, index, phrase)) continue;
        const start = words.start + tokens[index].start;
        ranges.push({ start, end: words.start + tokens[index + lastOffset].end });
      }
    }
  }
  return ranges;
}

/** Sorts `ranges` and, of those that overlap, keeps the first and shortest. */
function removeOverlaps(ranges) {
  const distinctRanges = [];
  for (const range of ranges.sort((a, b) => a.start - b.start || a.end - b.end)) {
    const previous = distinctRanges[distinctRanges.length - 1];
    if (previous === undefined || range.start >= previous.end) distinctRanges.push(range);
  }
  return distinctRanges;
}

/** Returns a function that gives the `{ start, end }` offsets of each match in a text, in order. */
export function createMatchFinder({ query, matchMode }) {
  const clauses = parseQuery(query, matchMode);
  const patterns = clauses.map(createCandidatePattern);
  return (text) => {
    const rangesByClause = findCandidates(text, patterns).map((candidates, index) =>
      candidates.flatMap((words) => findClauseRanges(text, words, clauses[index])),
    );
    const isMatch = rangesByClause.every((ranges) => ranges.length > 0);
    return isMatch ? removeOverlaps(rangesByClause.flat()) : [];
  };
}

/**
 * Returns the matches on a page in reading order, each with one box for every line that it covers.
 *
 * @returns {{ start: number, end: number, isHeading: boolean, boxes: number[][] }[]}
 */
export function findPageMatches(pageText, { query, matchMode }) {
  const pageWords = listPageWords(pageText);
  const findMatches = createMatchFinder({ query, matchMode });
  return findMatches(pageText.text).map((range) => {
    const words = getWordsInRange(pageWords, range);
    const isHeading = pageText.headingLines.includes(words[0].lineIndex);
    return { ...range, isHeading, boxes: getLineBoxes(words) };
  });
}
