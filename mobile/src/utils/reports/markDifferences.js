// Marks the words that only one of two versions has. Nothing is elided: the user chooses by it.
import { diffArrays } from "diff";

// Past this many edits the comparison would block the screen, and the whole text is marked.
const MAX_EDIT_LENGTH = 400;

const splitWords = (text) => text.split(/(\s+)/).filter(Boolean);

/** Returns `text` as a list of `{ text, isChanged }`. */
export function markDifferences(text, otherText) {
  const options = { maxEditLength: MAX_EDIT_LENGTH };
  const changes = diffArrays(splitWords(otherText), splitWords(text), options);
  if (!changes) return [{ text, isChanged: true }];
  return changes
    .filter(({ removed }) => !removed)
    .map(({ value, added }) => ({ text: value.join(""), isChanged: added }));
}
