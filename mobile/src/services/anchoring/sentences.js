// Divides a `{ before, text, after }` passage into lines and sentences.
import { formatPassage } from "@/utils/text/formatPassage";

const HEADING_NUMBER = /^\d+(?:\.\d+)+\.? /;
const LIST_NUMBER = /^\(?\d{1,2}[.)] [A-Z]/;
const SENTENCE_END = /[.!?。]["'”’)\]]*$/;
const ABBREVIATION = /^\(?(?:[a-z]\.){2,}$|^\(?(?:approx|max|min|no|fig|para|ref)\.$/i;
const STARTS_IN_LOWER_CASE = /^\(?[a-zß-ÿ]/;
const STARTS_WITH_CAPITALIZED_WORD = /^[A-Z][a-z]/;
const ENDS_IN_LOWER_CASE = /(?:^| )[a-zß-ÿ]+$/;
const ENDS_MID_SENTENCE = /[,:-]$/;
const LIST_ITEM = /^(?:\d+(?:\.\d+)*[.)]? [A-Z][a-z]|\d+(?:\.\d+)*[.)] |\(?[a-z]\) |[•▪●◦*] )/;
const MIN_WRAPPED_LINE_WORD_COUNT = 7;

/** A checklist line has no full stop, so a line break ends a sentence unless the text wraps. */
function isWrapped(line, nextLine) {
  if (LIST_ITEM.test(nextLine)) return false;
  return (
    STARTS_IN_LOWER_CASE.test(nextLine) ||
    (ENDS_IN_LOWER_CASE.test(line) && !STARTS_WITH_CAPITALIZED_WORD.test(nextLine)) ||
    ENDS_MID_SENTENCE.test(line) ||
    ABBREVIATION.test(line.slice(line.lastIndexOf(" ") + 1)) ||
    line.split(" ").length >= MIN_WRAPPED_LINE_WORD_COUNT
  );
}

function isSentenceEnd(word) {
  return SENTENCE_END.test(word) && !ABBREVIATION.test(word);
}

/**
 * Returns each word of a passage with its offset and the indexes of its line and sentence.
 * `isLabel` marks the number of a heading or list item, and `isInText` the anchored words.
 * `headings` are the texts of other lines that are known to be headings.
 */
export function labelWords({ before, text, after, isHeading, headings = [] }) {
  const textLineIndex = before.split("\n").length - 1;
  const words = [];
  let offset = 0;
  let sentenceIndex = 0;
  (before + text + after).split("\n").forEach((line, lineIndex, lines) => {
    if (lineIndex > 0 && !isWrapped(lines[lineIndex - 1], line)) sentenceIndex += 1;
    const isHeadingLine = (isHeading && lineIndex === textLineIndex) || headings.includes(line);
    const isNumbered =
      (isHeadingLine && HEADING_NUMBER.test(line)) ||
      (LIST_NUMBER.test(line) && !ENDS_IN_LOWER_CASE.test(lines[lineIndex - 1] ?? ""));
    const lineOffset = offset;
    for (const word of line.split(" ")) {
      const isLabel = isNumbered && offset === lineOffset;
      const isInText = offset >= before.length && offset < before.length + text.length;
      words.push({ word, offset, lineIndex, sentenceIndex, isLabel, isInText });
      if (isSentenceEnd(word)) sentenceIndex += 1;
      offset += word.length + 1;
    }
  });
  return words;
}

/** Returns the sentences that the passage's text touches and, if `includesLines`, its whole lines. */
export function getSurroundingText(passage, { includesLines = false } = {}) {
  const words = labelWords(passage);
  const textWords = words.filter((word) => word.isInText);
  const isBetween = (word, key) =>
    word[key] >= textWords[0][key] && word[key] <= textWords.at(-1)[key];
  const surroundingWords = words.filter(
    (word) => isBetween(word, "sentenceIndex") || (includesLines && isBetween(word, "lineIndex")),
  );
  const lastWord = surroundingWords.at(-1);
  const fullText = passage.before + passage.text + passage.after;
  return formatPassage(
    fullText.slice(surroundingWords[0].offset, lastWord.offset + lastWord.word.length),
  );
}
