// Detects that a number changed in the line or sentence around text that is itself unchanged.
import { listQuantities } from "@/services/anchoring/quantities";
import { labelWords } from "@/services/anchoring/sentences";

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
