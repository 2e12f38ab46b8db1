// Detects that a number changed in the line or sentence around text that is itself unchanged.
import { labelWords } from "./sentences";
import { getWordKey } from "./words";

// "250", "-10", "5km/h", "FL350" and "M0.78", but not a footnote mark or an e-mail address.
const NUMBER = /^(?:[^a-z]*|(?:fl|[a-z])[-.]?)\d[^@]*$/;
// A sign, a unit or a spelled-out number changes a limit as much as a digit does.
const SIGN = /^(?:[-+±<>≤≥]|minus)$/;
const UNIT = /^(?:%|°[cf]?|kts?|knots|kias|ft|feet|km|nm|m|kg|lbs?|psi|seconds?|minutes?|hours?)$/;
const NUMBER_WORD = /^(?:zero|two|three|four|five|six|seven|eight|nine|ten)$/;
// The number in "see Figure 3.2" changes whenever a manual is renumbered, and states no value.
const REFERENCE_WORD =
  /^(?:§+|(?:fig|figure|table|section|para|paragraph|chapter|page|appendix)s?)$/;
const REFERENCE_CONNECTOR = /^(?::|and)$/;
const PARAGRAPH_NUMBER = /^(?:\d{1,2}|[a-z])(?:\.\d{1,2}){2,}$/;

/** A reference is one number, or a list such as "4.1 : 6 and 8". */
function continuesReference(words, index) {
  const nextWord = words[index + 1]?.word ?? "";
  const { word } = words[index];
  return REFERENCE_CONNECTOR.test(word) || REFERENCE_CONNECTOR.test(nextWord);
}

/** Returns the words that state a value, each with its normalized `key`. */
function listQuantities(words) {
  const keys = words.map(({ word }) => getWordKey(word));
  const isNumber = keys.map((key) => NUMBER.test(key) || NUMBER_WORD.test(key));
  const quantities = [];
  let isInReference = false;
  keys.forEach((key, index) => {
    const isQuantity =
      isNumber[index] ||
      (isNumber[index + 1] && SIGN.test(key)) ||
      (isNumber[index - 1] && UNIT.test(key));
    if (isQuantity && !isInReference && !words[index].isLabel && !PARAGRAPH_NUMBER.test(key))
      quantities.push({ ...words[index], key });
    isInReference = REFERENCE_WORD.test(key) || (isInReference && continuesReference(words, index));
  });
  return quantities;
}

/** Returns the quantities on each side of the text, nearest first: `all`, and the `related` ones. */
function listSides(passage) {
  const { before, text } = passage;
  const words = labelWords(passage);
  const quantities = listQuantities(words);
  const textEnd = before.length + text.length;
  const textWords = words.filter((word) => word.isInText);
  const createSide = (all, edge) => ({
    all,
    related: all.filter(
      (word) => word.lineIndex === edge.lineIndex || word.sentenceIndex === edge.sentenceIndex,
    ),
  });
  return [
    createSide(quantities.filter(({ offset }) => offset < before.length).reverse(), textWords[0]),
    createSide(
      quantities.filter(({ offset }) => offset >= textEnd),
      textWords[textWords.length - 1],
    ),
  ];
}

function isPrefix(quantities, otherQuantities) {
  return quantities.every(({ key }, index) => key === otherQuantities[index]?.key);
}

/**
 * Compares two `{ before, text, after }` passages. Reflow moves words between lines, so the related
 * quantities of each passage are looked for in the whole context of the other.
 */
export function hasNumberChanged(oldPassage, newPassage) {
  const joinLines = ({ before, after }) => `${before}|${after}`.replaceAll("\n", " ");
  if (joinLines(oldPassage) === joinLines(newPassage)) return false;
  const newSides = listSides(newPassage);
  return listSides(oldPassage).some(
    (oldSide, index) =>
      !isPrefix(oldSide.related, newSides[index].all) ||
      !isPrefix(newSides[index].related, oldSide.all),
  );
}
