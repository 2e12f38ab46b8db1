// Connects offsets in a page's text with its words and their boxes. The text separates words with
// one space and lines with one line feed, and `boxes` holds four numbers for each word.

/** @returns {{ text: string, start: number, end: number, lineIndex: number, box: number[] }[]} */
export function listPageWords({ text, boxes }) {
  if (text === "") return [];
  const words = [];
  let start = 0;
  text.split("\n").forEach((line, lineIndex) => {
    for (const word of line.split(" ")) {
      const end = start + word.length;
      const box = boxes.slice(words.length * 4, words.length * 4 + 4);
      words.push({ text: word, start, end, lineIndex, box });
      start = end + 1;
    }
  });
  return words;
}

/** Returns the `{ start, end }` offsets of each line of `text`. */
export function listLineRanges(text) {
  let end = -1;
  return text.split("\n").map((line) => {
    const start = end + 1;
    end = start + line.length;
    return { start, end };
  });
}

/** Returns the index of the line at `offset`. */
export function getLineIndexAtOffset(text, offset) {
  return text.slice(0, offset).split("\n").length - 1;
}

/** Returns the index of the word at `offset`, without the cost of listing every word of the page. */
export function getWordIndexAtOffset(text, offset) {
  return text.slice(0, offset).split(" ").length - 1 + getLineIndexAtOffset(text, offset);
}

/** Returns the words that overlap the offsets from `start` up to, but excluding, `end`. */
export function getWordsInRange(words, { start, end }) {
  return words.filter((word) => word.end > start && word.start < end);
}

function mergeBoxes(first, second) {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

/** Returns one box for each line that the consecutive `words` occupy. */
export function getLineBoxes(words) {
  const lineBoxes = new Map();
  for (const { lineIndex, box } of words) {
    lineBoxes.set(lineIndex, mergeBoxes(lineBoxes.get(lineIndex) ?? box, box));
  }
  return [...lineBoxes.values()];
}
