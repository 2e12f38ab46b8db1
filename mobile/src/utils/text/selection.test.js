import { createPageText, getWordBox } from "@test/factories/pageText";

import { listPageWords } from "@/utils/text/pageWords";
import {
  createRange,
  findWordAtPoint,
  getBoxCenter,
  getRangeBoxes,
  getRangeText,
} from "@/utils/text/selection";

const PAGE_TEXT = createPageText("Reject the take-\noff below V1\n火 災 時");
const WORDS = listPageWords(PAGE_TEXT);

describe("findWordAtPoint", () => {
  test("returns the word under the point", () => {
    expect(findWordAtPoint(WORDS, getBoxCenter(getWordBox(1, 1)))).toBe(4);
  });

  test("returns the last word of a line for a point beyond its end", () => {
    expect(findWordAtPoint(WORDS, { ...getBoxCenter(getWordBox(1, 0)), x: 0.9 })).toBe(5);
  });

  test("stays on the point's line across a dot leader", () => {
    const words = [
      { lineIndex: 0, box: [0.1, 0.1, 0.9, 0.12] },
      { lineIndex: 1, box: [0.1, 0.13, 0.2, 0.15] },
      { lineIndex: 1, box: [0.8, 0.13, 0.9, 0.15] },
    ];

    expect(findWordAtPoint(words, { x: 0.6, y: 0.14 })).toBe(2);
  });

  test("returns null beyond maxDistance", () => {
    expect(findWordAtPoint(WORDS, { x: 0.9, y: 0.9 }, { maxDistance: 0.05 })).toBeNull();
  });

  test("returns the word with the nearer centre where boxes overlap", () => {
    const words = [{ box: [0, 0, 0.2, 0.3] }, { box: [0, 0.2, 0.2, 0.5] }];

    expect(findWordAtPoint(words, { x: 0.1, y: 0.28 })).toBe(1);
  });
});

test("getRangeBoxes returns one box a line for handles in either order", () => {
  expect(getRangeBoxes(WORDS, createRange(3, 2))).toEqual([getWordBox(0, 2), getWordBox(1, 0)]);
});

test("getRangeText joins a line-end hyphen and Japanese characters", () => {
  expect(getRangeText(PAGE_TEXT, WORDS, createRange(2, 8))).toBe("take-off below V1 火災時");
});
