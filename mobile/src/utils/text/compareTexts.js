// Compares two passages word by word, for showing them side by side.
import { diffArrays } from "diff";

const KEPT_WORD_COUNT = 6;
const MAX_EDIT_LENGTH = 200;

function shortenRun(words, isFirst, isLast) {
  const head = isFirst ? [] : words.slice(0, KEPT_WORD_COUNT);
  const tail = isLast ? [] : words.slice(-KEPT_WORD_COUNT);
  return words.length > 2 * KEPT_WORD_COUNT ? [...head, "…", ...tail] : words;
}

/** Returns `{ oldParts, newParts }`, each a list of `{ text, isChanged }` with long runs elided. */
export function compareTexts(oldText, newText) {
  const [oldWords, newWords] = [oldText.split(" "), newText.split(" ")];
  const changes = diffArrays(oldWords, newWords, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { value: oldWords, removed: true },
    { value: newWords, added: true },
  ];
  const parts = changes.map(({ value, added, removed }, index) => {
    const isChanged = Boolean(added || removed);
    const isLast = index > 0 && index === changes.length - 1;
    const words = isChanged ? value : shortenRun(value, index === 0, isLast);
    return { added, removed, part: { text: words.join(" "), isChanged } };
  });
  return {
    oldParts: parts.filter(({ added }) => !added).map(({ part }) => part),
    newParts: parts.filter(({ removed }) => !removed).map(({ part }) => part),
  };
}
