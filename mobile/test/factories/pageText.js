// Builds page text as the server renders it, with the words laid out on a regular grid.

const COLUMN_WIDTH = 1 / 32;
const LINE_HEIGHT = 1 / 64;

export function getWordBox(lineIndex, columnIndex) {
  const left = (columnIndex + 1) * COLUMN_WIDTH;
  const top = (lineIndex + 10) * LINE_HEIGHT;
  return [left, top, left + COLUMN_WIDTH * 0.75, top + LINE_HEIGHT * 0.75];
}

export function createPageText(text, overrides = {}) {
  const lines = text === "" ? [] : text.split("\n");
  const boxes = lines.flatMap((line, lineIndex) =>
    line.split(" ").flatMap((_, columnIndex) => getWordBox(lineIndex, columnIndex)),
  );
  return { page: 1, text, boxes, headingLines: [], links: [], ...overrides };
}
