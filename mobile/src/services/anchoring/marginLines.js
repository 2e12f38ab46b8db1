// Recognizes running headers and footers, which interrupt a sentence that crosses a page break.

const HEADER_BOTTOM = 0.12;
const FOOTER_TOP = 0.85;
const VERTICAL_STEP_COUNT = 100;
const PAGE_NUMBER = /\d+|\b[ivxlc]+\b/gi;
const NEIGHBOUR_DISTANCE = 4;
const MIN_REPEAT_COUNT = 2;

/**
 * Returns `[lineIndex, signature]` for each line near the top or bottom edge of a page. Lines at
 * the same height that differ only in their numbers have the same signature.
 */
export function listEdgeLines({ text, boxes }) {
  if (text === "") return [];
  const edgeLines = [];
  let firstWordIndex = 0;
  text.split("\n").forEach((line, lineIndex) => {
    const top = boxes[firstWordIndex * 4 + 1];
    const bottom = boxes[firstWordIndex * 4 + 3];
    if (bottom < HEADER_BOTTOM || top > FOOTER_TOP) {
      const step = Math.round(bottom * VERTICAL_STEP_COUNT);
      edgeLines.push([lineIndex, `${step} ${line.replace(PAGE_NUMBER, "#")}`]);
    }
    firstWordIndex += line.split(" ").length;
  });
  return edgeLines;
}

/** Returns the indexes of the edge lines of `pages[pageIndex]` that its neighbours repeat. */
export function findMarginLines(pages, pageIndex) {
  const page = pages[pageIndex];
  const neighbours = pages
    .slice(Math.max(0, pageIndex - NEIGHBOUR_DISTANCE), pageIndex + NEIGHBOUR_DISTANCE + 1)
    .filter((neighbour) => neighbour !== page);
  const signatures = neighbours.flatMap(({ edgeLines }) => edgeLines.map((line) => line[1]));
  const minRepeatCount = Math.max(1, Math.min(MIN_REPEAT_COUNT, neighbours.length));
  return page.edgeLines
    .filter((line) => signatures.filter((other) => other === line[1]).length >= minRepeatCount)
    .map(([lineIndex]) => lineIndex);
}
