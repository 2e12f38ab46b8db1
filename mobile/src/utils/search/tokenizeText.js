// Splits text into normalized tokens. The index, the query and the match boxes all use it, so they
// cannot disagree. ASCII runs take one regular expression step and other characters are folded once
// and cached, because String.prototype.normalize is slow on Hermes.

/** How a token is attached to the previous one. */
export const JOINT = {
  NONE: "none",
  /** "take-off", "pilot's", "1,000": one word to some readers and two to others. */
  COMPOUND: "compound",
  /** A hyphen at the end of a line, or a soft hyphen. */
  LINE_BREAK: "lineBreak",
};

/** The characters that join the last word of a line to the first of the next. */
export const LINE_BREAK_HYPHENS = new Set("-\u2010\u2011\u2012\u2013\u2212\u00ad");

const PIECE = /[A-Za-z0-9]+|[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff]/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const COMBINING_MARK = /\p{M}/u;
const SYMBOL_OR_SUPERSCRIPT = /[\p{S}\p{No}]/u;
// Thai, Lao, Myanmar, Khmer, kana and Han, which are written without spaces.
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]/u;
// Accents, Hebrew points, Arabic vowels and tatweel, joiners, direction marks, variation selectors.
const IGNORED_CHARACTER =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0640|\u0670|[\u200c-\u200f]|[\ufe00-\ufe0f]/;
const COMPOUND_SEPARATOR = /^[-'\u2010-\u2013\u2019\u2212]$/;
const LINE_BREAK_SEPARATORS = new Set([
  ...Array.from(LINE_BREAK_HYPHENS, (hyphen) => `${hyphen}\n`),
  "\u00ad",
]);
const DIGIT_GROUP = /^\d{3}$/;

// Letters that have no Unicode decomposition but are typed as their plain form.
const PLAIN_LETTERS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
  ى: "ي",
  ی: "ي",
  ک: "ك",
};
const ARABIC_DIGITS = "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹";

const KIND = { LETTER: 0, MARK: 1, UNSPACED: 2, SYMBOL: 3, SEPARATOR: 4 };
const foldedCharacters = new Map();

function classifyCharacter(character) {
  if (IGNORED_CHARACTER.test(character)) return { kind: KIND.MARK, text: "" };
  if (COMBINING_MARK.test(character)) return { kind: KIND.MARK, text: character };
  if (!LETTER_OR_DIGIT.test(character)) return { kind: KIND.SEPARATOR, text: "" };
  if (UNSPACED_SCRIPT.test(character)) return { kind: KIND.UNSPACED, text: character };
  const digitIndex = ARABIC_DIGITS.indexOf(character);
  const text = digitIndex >= 0 ? String(digitIndex % 10) : (PLAIN_LETTERS[character] ?? character);
  return { kind: KIND.LETTER, text };
}

/** Returns the classified characters that `character` decomposes to. */
function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const parts = Array.from(character.normalize("NFKD").toLowerCase(), classifyCharacter);
    // "2½" and "10²" must not become "21" and "102".
    if (parts[0].kind === KIND.LETTER && SYMBOL_OR_SUPERSCRIPT.test(character)) {
      parts[0].kind = KIND.SYMBOL;
    }
    foldedCharacters.set(character, parts);
  }
  return foldedCharacters.get(character);
}

/** Returns `characters` as a term has them, without marks, and with a space where a token ends. */
export function foldCharacters(characters) {
  let foldedText = "";
  for (const character of characters) {
    for (const { kind, text } of foldCharacter(character)) {
      if (kind === KIND.SEPARATOR || kind === KIND.SYMBOL) foldedText += " ";
      if (kind !== KIND.MARK) foldedText += text;
    }
  }
  return foldedText;
}

function isDigit(character) {
  return character >= "0" && character <= "9";
}

function isBetweenDigits(previousTerm, term) {
  return isDigit(term[0]) && isDigit(previousTerm[previousTerm.length - 1]);
}

function getJoint(previousTerm, separator, term) {
  if (separator === " ") return JOINT.NONE;
  if (isBetweenDigits(previousTerm, term)) {
    return separator === "," && DIGIT_GROUP.test(term) ? JOINT.COMPOUND : JOINT.NONE;
  }
  if (LINE_BREAK_SEPARATORS.has(separator)) return JOINT.LINE_BREAK;
  return separator === "" || COMPOUND_SEPARATOR.test(separator) ? JOINT.COMPOUND : JOINT.NONE;
}

/**
 * Returns the tokens of `text`. A term is lower case, without accents, and holds only letters,
 * digits and points between digits ("8.3.2"). `start` and `end` are offsets into `text`.
 *
 * @returns {{ term: string, start: number, end: number, joint: string, isUnspaced: boolean }[]}
 */
export function tokenizeText(text) {
  const tokens = [];
  let token = null;
  let isTokenOpen = false;

  function appendPiece(kind, term, start, end) {
    const isAdjacent = isTokenOpen && token.end >= start;
    if (kind === KIND.SEPARATOR) {
      isTokenOpen = false;
    } else if (kind === KIND.MARK) {
      if (isAdjacent) extendToken(term, end);
    } else if (kind === KIND.LETTER && isAdjacent && !token.isUnspaced) {
      extendToken(term, end);
    } else {
      startToken(term, start, end, kind === KIND.UNSPACED);
    }
  }

  function extendToken(term, end) {
    token.term += term;
    token.end = end;
  }

  function startToken(term, start, end, isUnspaced) {
    let joint = JOINT.NONE;
    isTokenOpen = true;
    if (token !== null && !isUnspaced && !token.isUnspaced) {
      const separator = text.slice(token.end, start);
      if (separator === "." && isBetweenDigits(token.term, term)) {
        extendToken(`.${term}`, end);
        return;
      }
      joint = getJoint(token.term, separator, term);
    }
    token = { term, start, end, joint, isUnspaced };
    tokens.push(token);
  }

  PIECE.lastIndex = 0;
  for (let match = PIECE.exec(text); match !== null; match = PIECE.exec(text)) {
    const piece = match[0];
    if (piece.charCodeAt(0) < 0x80) {
      appendPiece(KIND.LETTER, piece.toLowerCase(), match.index, PIECE.lastIndex);
    } else {
      for (const part of foldCharacter(piece)) {
        appendPiece(part.kind, part.text, match.index, PIECE.lastIndex);
      }
    }
  }
  return tokens;
}
