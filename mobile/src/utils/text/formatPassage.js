// Turns page text, which keeps its line breaks and has a space after each Chinese or Japanese
// character, into running text for display or the clipboard.

const LINE_END_HYPHEN = /(\S[-\u2010\u2212])\n/g;
const SPACE_BETWEEN_IDEOGRAPHS =
  /([\u3000-\u30ff\u3400-\u9fff\uff00-\uffef])\s(?=[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef])/g;

export function formatPassage(text) {
  return text
    .replace(LINE_END_HYPHEN, "$1")
    .replace(SPACE_BETWEEN_IDEOGRAPHS, "$1")
    .replace(/\n/g, " ");
}
