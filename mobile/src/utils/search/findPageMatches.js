// Finds where a query occurs on one page, by the same rules as the FTS5 expression.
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

function findPhraseRanges(tokens, phrase) {
  const ranges = [];
  const lastOffset = phrase.terms.length - 1;
  const firstCharacter = phrase.terms[0][0];
  for (let index = 0; index + lastOffset < tokens.length; index += 1) {
    // The first character rejects most tokens without a function call.
    if (tokens[index].term[0] === firstCharacter && isPhraseAt(tokens, index, phrase)) {
      ranges.push({ start: tokens[index].start, end: tokens[index + lastOffset].end });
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

/** Returns the `{ start, end }` offsets of each match in `text`, in order. */
export function findTextMatches(text, { query, matchMode }) {
  const spellings = listSpellings(tokenizeText(text));
  const rangesByClause = parseQuery(query, matchMode).map((clause) =>
    clause.flatMap((phrase) => spellings.flatMap((tokens) => findPhraseRanges(tokens, phrase))),
  );
  const isMatch = rangesByClause.every((ranges) => ranges.length > 0);
  return isMatch ? removeOverlaps(rangesByClause.flat()) : [];
}

/**
 * Returns the matches on a page in reading order, each with one box for every line that it covers.
 *
 * @returns {{ start: number, end: number, isHeading: boolean, boxes: number[][] }[]}
 */
export function findPageMatches(pageText, { query, matchMode }) {
  const pageWords = listPageWords(pageText);
  return findTextMatches(pageText.text, { query, matchMode }).map((range) => {
    const words = getWordsInRange(pageWords, range);
    const isHeading = pageText.headingLines.includes(words[0].lineIndex);
    return { ...range, isHeading, boxes: getLineBoxes(words) };
  });
}
