// The form in which a page's text and headings are indexed.
import { formatTerms, listSpellings } from "@/utils/search/spellings";
import { JOINT, tokenizeText } from "@/utils/search/tokenizeText";
import { widenToWords } from "@/utils/search/wordRanges";

// FTS5's ascii tokenizer agrees with tokenizeText on every word that has none of these.
const SPECIAL_CHARACTERS = /[-'\u0080-\uffff]+|\d[.,]\d/g;

/** The index keeps a point inside a token, for "8.3.2", so the other points become spaces. */
function createPlainRun(text) {
  return { term: text.replaceAll(".", " "), joint: JOINT.NONE };
}

/** Returns each spelling of `text` for FTS5, which tokenizes the plain words much faster itself. */
export function listIndexSpellings(text) {
  const specialRanges = Array.from(text.matchAll(SPECIAL_CHARACTERS), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const runs = [];
  let offset = 0;
  for (const { start, end } of widenToWords(text, specialRanges)) {
    runs.push([createPlainRun(text.slice(offset, start))], tokenizeText(text.slice(start, end)));
    offset = end;
  }
  runs.push([createPlainRun(text.slice(offset))]);
  return listSpellings(runs.flat()).map(formatTerms);
}

/** Returns one line of terms for each spelling of each of `titles`. */
export function normalizeHeadings(titles) {
  return titles.flatMap((title) => listSpellings(tokenizeText(title)).map(formatTerms)).join("\n");
}
