// Widens ranges of a text to whole words. tokenizeText gives such a range the same tokens as it has
// in the whole text, so the rest of the text need not be tokenized.
import { LINE_BREAK_HYPHENS } from "@/utils/search/tokenizeText";

function isWordSeparator(text, offset) {
  const character = text[offset];
  return character === " " || (character === "\n" && !LINE_BREAK_HYPHENS.has(text[offset - 1]));
}

/** `ranges` are `{ start, end }`, sorted by start. Those that then overlap or adjoin are merged. */
export function widenToWords(text, ranges) {
  const wordRanges = [];
  let previous = null;
  for (let { start, end } of ranges) {
    const previousEnd = previous?.end ?? 0;
    if (end <= previousEnd) continue;
    while (start > previousEnd && !isWordSeparator(text, start - 1)) start -= 1;
    while (end < text.length && !isWordSeparator(text, end)) end += 1;
    if (previous && start <= previousEnd + 1) {
      previous.end = end;
    } else {
      previous = { start, end };
      wordRanges.push(previous);
    }
  }
  return wordRanges;
}
