// Detects that a number changed around text that is itself unchanged: in its line or sentence, or
// for a note on a whole page, anywhere on that page.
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

/** Returns the keys of the quantities on each side of `span` within `bounds`, nearest first. */
function listValues(index, span, bounds) {
  const lines = index.lines.slice(
    index.lineIndexes[bounds.start],
    index.lineIndexes[bounds.end - 1] + 1,
  );
  const [before, after] = listSides({
    before:
      index.getText({ start: bounds.start, end: span.start }) + index.getSeparator(span.start),
    text: index.getText(span),
    after: index.getSeparator(span.end) + index.getText({ start: span.end, end: bounds.end }),
    headings: lines.filter((line) => line.isHeading).map((line) => line.text),
  }).map((side) => side.all.map(({ key }) => key));
  return { before, after };
}

/** Returns the values of the page that holds `span`, as `{ before, after }`. */
export function listPageValues(index, span) {
  return listValues(index, span, index.getPageSpan(index.getLine(span.start).page));
}

/** Reflow moves text across page breaks, so `pageValues` are also looked for on adjacent pages. */
export function hasPageValueChanged(index, span, pageValues) {
  const { page } = index.getLine(span.start);
  const newValues = listValues(index, span, {
    start: index.getPageSpan(Math.max(1, page - 1)).start,
    end: index.getPageSpan(page + 1).end,
  });
  return ["before", "after"].some((side) =>
    pageValues[side].some((key, keyIndex) => key !== newValues[side][keyIndex]),
  );
}
