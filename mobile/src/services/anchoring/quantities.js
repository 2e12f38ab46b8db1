// Tells the words that state a value from the numbers that only point to other text.
import { getWordKey } from "@/services/anchoring/words";

const matchAny = (alternatives) => new RegExp(`^(?:${alternatives.join("|")})$`);

// "250", "-10", "5km/h", "FL350", "M0.78" and "VREF+5", but not a footnote mark or an e-mail address.
const NUMBER = /^(?:[^a-z]*|(?:fl|[a-z])[-.]?|[a-z]+[-+±=<>≤≥])\d[^@]*$/;
// A sign, a unit or a spelled-out number changes a limit as much as a digit does.
const SIGN = /^(?:[-+±<>≤≥]|minus)$/;
const UNIT = matchAny([
  "%|°[cf]?|degrees?|percent",
  "kts?|knots?|kias|kcas|ktas|mph|km/h|fpm|rpm",
  "ft|feet|km|nm|sm|m|cm|mm|miles?|meters?|metres?|inch(?:es)?",
  "kg|lbs?|pounds?|tonnes?|g|gal|gallons?|liters?|litres?",
  "psi|hpa|mb|inhg|v|volts?|amps?|wh|[km]?hz",
  "(?:second|minute|hour|day|week|month|year)s?|sec|min|hrs?",
]);
const NUMBER_WORD = matchAny([
  "zero|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve",
  "(?:thir|four|fif|six|seven|eigh|nine)teen",
  "(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:one|two|three|four|five|six|seven|eight|nine)?",
  "hundred|thousand",
]);
const CATEGORY_WORD = /^(?:cat|category|class)$/;
const ROMAN_NUMBER = /^[iv]+[abc]?$/;

// The number in "see Figure 3.2" changes whenever a manual is renumbered, and states no value.
const REFERENCE_WORD =
  /^(?:§+|(?:fig|figure|table|section|para|paragraph|chapter|page|appendix|annex)s?)$/;
const REFERENCE_CONNECTOR = /^(?::|and)$/;
const LIST_ITEM = /^(?:[\d:.,-]+|and|or|to)$/;
const PARAGRAPH_NUMBER = /^(?:\d{1,2}|[a-z])(?:\.\d{1,2}){2,}$/;
// An advisory circular, an airworthiness directive, a service bulletin or a public law.
const DOCUMENT_WORD = /^(?:ac|ad|sb|pl|law)$/;
const DOCUMENT_NUMBER = /^\d+(?:-\d+)+[a-z]?$/;

/** Returns the index after a list that only a parenthesis ends, as in "(fig. 3, 4 to 6)", or null. */
function findParenthesizedListEnd(words, start) {
  for (let index = start; LIST_ITEM.test(words[index]?.key ?? ""); index += 1) {
    if (words[index].word.includes(")")) return index + 1;
  }
  return null;
}

/** Any other reference is one number, or a list such as "4.1 : 6 and 8". */
function findReferenceEnd(words, start) {
  const isConnector = (index) => REFERENCE_CONNECTOR.test(words[index]?.word ?? "");
  let end = start + 1;
  while (isConnector(end - 1) || isConnector(end)) end += 1;
  return findParenthesizedListEnd(words, start) ?? end;
}

function isNumberAt(words, index) {
  const key = words[index]?.key ?? "";
  const isCategory = CATEGORY_WORD.test(words[index - 1]?.key ?? "") && ROMAN_NUMBER.test(key);
  return NUMBER.test(key) || NUMBER_WORD.test(key) || isCategory;
}

function isIdentifierAt(words, index) {
  const { key, isLabel } = words[index];
  const isDocumentNumber =
    DOCUMENT_WORD.test(words[index - 1]?.key ?? "") && DOCUMENT_NUMBER.test(key);
  return isLabel || isDocumentNumber || PARAGRAPH_NUMBER.test(key);
}

/** Returns the words of `labelWords` that state a value, each with its normalized `key`. */
export function listQuantities(labelledWords) {
  const words = labelledWords.map((word) => ({ ...word, key: getWordKey(word.word) }));
  const isNumber = words.map((_, index) => isNumberAt(words, index));
  let referenceEnd = 0;
  return words.filter(({ key }, index) => {
    if (REFERENCE_WORD.test(key)) referenceEnd = findReferenceEnd(words, index + 1);
    if (!isNumber[index]) {
      const isAttached =
        (isNumber[index + 1] && SIGN.test(key)) || (isNumber[index - 1] && UNIT.test(key));
      return isAttached && index >= referenceEnd;
    }
    // A number with a unit is a value, whatever precedes it.
    const hasUnit = !words[index].isLabel && UNIT.test(words[index + 1]?.key ?? "");
    return hasUnit || (index >= referenceEnd && !isIdentifierAt(words, index));
  });
}
