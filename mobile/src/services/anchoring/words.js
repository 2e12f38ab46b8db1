// The unit of comparison for anchors. Unlike search, it keeps signs, decimal points and symbols,
// because "-10" and "10" are different limits.

const DASHES = /[\u00ad\u2010-\u2015\u2212]/g;
const BULLETS = /[\u25a0-\u25ff\uf000-\uf0ff]/g;
const SINGLE_QUOTES = /[\u2018\u2019\u201a\u2032]/g;
const DOUBLE_QUOTES = /[\u201c-\u201e\u2033]/g;
const LETTER = "[A-Za-z\\u00c0-\\u1fff]";
const HYPHEN = "[-\\u00ad\\u2010\\u2011\\u2212]";
const HYPHEN_BETWEEN_LETTERS = new RegExp(`(${LETTER})-\\s?(?=${LETTER})`, "g");
const TRAILING_HYPHEN = new RegExp(`${LETTER}${HYPHEN}$`);
const LEADING_LETTER = new RegExp(`^${LETTER}`);
const SEPARATOR = /[ \n]/;
const DIVISION = new RegExp(`${HYPHEN}[ \\n]`);
const WORD = /[^ \n]+/g;
const POSSIBLY_DIVIDED_WORD = new RegExp(`(?:${LETTER}${HYPHEN}[ \\n](?=${LETTER})|[^ \\n])+`, "g");
const PLAIN_WORD = /^[A-Za-z0-9]+$/;
const OUTER_PUNCTUATION = /^[([{"']+|[)\]}"'.,;:!?]+$/g;

/** Returns `word` without letter case, outer punctuation, hyphenation and glyph variants. */
export function getWordKey(word) {
  if (PLAIN_WORD.test(word)) return word.toLowerCase();
  const normalizedWord = word
    .replace(DASHES, "-")
    .replace(BULLETS, "•")
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(HYPHEN_BETWEEN_LETTERS, "$1")
    .toLowerCase();
  return normalizedWord.replace(OUTER_PUNCTUATION, "") || normalizedWord;
}

export function hasTrailingHyphen(text) {
  return TRAILING_HYPHEN.test(text.slice(-2));
}

export function canContinueWord(text) {
  return LEADING_LETTER.test(text);
}

export function hasDividedWord(text) {
  return DIVISION.test(text);
}

export function countParts(word) {
  return word.split(SEPARATOR).length;
}

/** Splits `text` at spaces and line feeds, and keeps the parts of a hyphenated word together. */
export function splitWords(text) {
  return text.match(hasDividedWord(text) ? POSSIBLY_DIVIDED_WORD : WORD) ?? [];
}
