// Finds where a selection begins or ends, for text that runs in any of the four directions.
import { getBoxCenter } from "@/utils/text/selection";

/** Returns the unit vector along which the line of `word` is read. */
function getReadingDirection(words, word, { width, height }) {
  const line = words.filter(({ lineIndex }) => lineIndex === word.lineIndex);
  if (line.length === 1) {
    const [left, top, right, bottom] = word.box;
    const isVertical = word.text.length > 2 && (bottom - top) * height > (right - left) * width;
    return isVertical ? { x: 0, y: -1 } : { x: 1, y: 0 };
  }
  const first = getBoxCenter(line[0].box);
  const last = getBoxCenter(line.at(-1).box);
  const x = (last.x - first.x) * width;
  const y = (last.y - first.y) * height;
  return Math.abs(x) >= Math.abs(y) ? { x: x < 0 ? -1 : 1, y: 0 } : { x: 0, y: y < 0 ? -1 : 1 };
}

/**
 * Returns the leading or trailing edge of a word, in points on a page of `pageSize`: its midpoint,
 * its length, and the unit vector `outward`, which points above the text at a start and below it
 * at an end.
 */
export function getSelectionEdge(words, wordIndex, isStart, pageSize) {
  const word = words[wordIndex];
  const direction = getReadingDirection(words, word, pageSize);
  const [left, top, right, bottom] = word.box;
  const wordWidth = (right - left) * pageSize.width;
  const wordHeight = (bottom - top) * pageSize.height;
  const center = getBoxCenter(word.box);
  const sign = isStart ? -1 : 1;
  return {
    x: center.x * pageSize.width + (sign * direction.x * wordWidth) / 2,
    y: center.y * pageSize.height + (sign * direction.y * wordHeight) / 2,
    length: direction.x === 0 ? wordWidth : wordHeight,
    outward: direction.x === 0 ? { x: -sign * direction.y, y: 0 } : { x: 0, y: sign * direction.x },
  };
}
