// Text selection on a page image. Points are fractions of the page, and a range is
// `{ firstWord, lastWord }`: inclusive indexes into the result of listPageWords.
import { formatPassage } from "@/utils/text/formatPassage";
import { getLineBoxes } from "@/utils/text/pageWords";

function calculateDistance([left, top, right, bottom], { x, y }, aspectRatio) {
  const horizontalDistance = Math.max(left - x, 0, x - right);
  const verticalDistance = Math.max(top - y, 0, y - bottom) * aspectRatio;
  return Math.hypot(horizontalDistance, verticalDistance);
}

export function getBoxCenter([left, top, right, bottom]) {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function containsPoint([left, top, right, bottom], { x, y }) {
  return x >= left && x <= right && y >= top && y <= bottom;
}

function listEnclosingLines(words, point) {
  const lineIndexes = [...new Set(words.map(({ lineIndex }) => lineIndex))];
  const lineBoxes = getLineBoxes(words);
  return lineIndexes.filter((_, index) => containsPoint(lineBoxes[index], point));
}

/**
 * Returns the index of the word nearest to `point`, or null when none is within `maxDistance`
 * page widths. `aspectRatio` is the page's height divided by its width.
 */
export function findWordAtPoint(words, point, { maxDistance = Infinity, aspectRatio = 1 } = {}) {
  let nearest = { index: null, distance: maxDistance, centerDistance: Infinity };
  // On a dot leader, a word of the next line is often nearer than the words of the point's own.
  const enclosingLines = listEnclosingLines(words, point);
  words.forEach(({ box, lineIndex }, index) => {
    if (enclosingLines.length > 0 && !enclosingLines.includes(lineIndex)) return;
    const distance = calculateDistance(box, point, aspectRatio);
    if (distance > nearest.distance) return;
    // The boxes of tightly set lines overlap, so the nearer centre decides between them.
    const center = getBoxCenter(box);
    const centerDistance = Math.hypot(center.x - point.x, (center.y - point.y) * aspectRatio);
    if (distance < nearest.distance || centerDistance < nearest.centerDistance) {
      nearest = { index, distance, centerDistance };
    }
  });
  return nearest.index;
}

/** Returns the range between two word indexes, given in either order. */
export function createRange(wordIndex, otherWordIndex) {
  return {
    firstWord: Math.min(wordIndex, otherWordIndex),
    lastWord: Math.max(wordIndex, otherWordIndex),
  };
}

/** Returns one box for each line of `range`. */
export function getRangeBoxes(words, { firstWord, lastWord }) {
  return getLineBoxes(words.slice(firstWord, lastWord + 1));
}

/** Returns the text of `range` as running text, for display or the clipboard. */
export function getRangeText(pageText, words, { firstWord, lastWord }) {
  return formatPassage(pageText.text.slice(words[firstWord].start, words[lastWord].end));
}
