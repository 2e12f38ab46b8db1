import { getSelectionEdge } from "@/utils/reader/selectionEdge";

const PAGE_SIZE = { width: 800, height: 800 };

function createLine(...boxes) {
  return boxes.map((box) => ({ text: "word", lineIndex: 0, box: box.map((value) => value / 8) }));
}

const HORIZONTAL_LINE = createLine([1, 1, 3, 2], [4, 1, 6, 2]);
const UPWARD_LINE = createLine([1, 4, 2, 6], [1, 1, 2, 3]);

test.each([
  [
    "the start of horizontal text",
    HORIZONTAL_LINE,
    true,
    { x: 100, y: 150, outward: { x: 0, y: -1 } },
  ],
  [
    "the end of horizontal text",
    HORIZONTAL_LINE,
    false,
    { x: 300, y: 150, outward: { x: 0, y: 1 } },
  ],
  ["the start of upward text", UPWARD_LINE, true, { x: 150, y: 600, outward: { x: -1, y: 0 } }],
  [
    "the end of a sole upward word",
    [UPWARD_LINE[0]],
    false,
    { x: 150, y: 400, outward: { x: 1, y: 0 } },
  ],
])("getSelectionEdge finds %s", (_name, words, isStart, expectedEdge) => {
  expect(getSelectionEdge(words, 0, isStart, PAGE_SIZE)).toEqual({ ...expectedEdge, length: 100 });
});
