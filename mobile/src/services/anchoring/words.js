// The unit of comparison for anchors. Unlike search, it keeps signs, decimal points and symbols,
// because "-10" and "10" are different limits.

const DASHES = /[\u00ad\u2010-\u2015\u2212]/g;
const BULLETS = /[\u25a0-\u25ff\uf000-\uf0ff]/g;
const SINGLE_QUOTES = /[\u2018\u2019\u201a\u2032]/g;
const DOUBLE_QUOTES = /[\u201c-\u201e\u2033]/g;
const HYPHEN_BETWEEN_LETTERS = /([A-Za-z\u00c0-\u1fff])-\s?(?=[A-Za-z\u00c0-\u1fff])/g;
const TRAILING_HYPHEN = /[A-Za-z\u00c0-\u1fff][-\u00ad\u2010\u2011\u2212]$/;
const LEADING_LETTER = /^[A-Za-z\u00c0-\u1fff]/;
const OUTER_PUNCTUATION = /^[([{"']+|[)\]}"'.,;:!?]+$/g;

/** Returns `word` without letter case, outer punctuation, hyphenation and glyph variants. */
export function getWordKey(word) {
  const normalizedWord = word
    .replace(DASHES, "-")
    .replace(BULLETS, "•")
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(HYPHEN_BETWEEN_LETTERS, "$1")
    .toLowerCase();
  return normalizedWord.replace(OUTER_PUNCTUATION, "") || normalizedWord;
}

export function hasTrailingHyphen(word) {
  return TRAILING_HYPHEN.test(word);
}

export function canContinueWord(word) {
  return LEADING_LETTER.test(word);
}

/** Splits `text` at spaces and line feeds, and keeps the parts of a hyphenated word together. */
export function splitWords(text) {
  const words = [];
  for (const part of text.split(/[ \n]/)) {
    const isContinuation =
      words.length > 0 && hasTrailingHyphen(words[words.length - 1]) && canContinueWord(part);
    if (isContinuation) words[words.length - 1] += ` ${part}`;
    else if (part !== "") words.push(part);
  }
  return words;
}
