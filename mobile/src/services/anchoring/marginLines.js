// Recognizes running headers and footers, which interrupt a sentence that crosses a page break.
import { listPageWords } from "@/utils/text/pageWords";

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
export function listEdgeLines(pageText) {
  const lines = pageText.text.split("\n");
  return listPageWords(pageText)
    .filter((word, index, words) => word.lineIndex !== words[index - 1]?.lineIndex)
    .filter(({ box }) => box[3] < HEADER_BOTTOM || box[1] > FOOTER_TOP)
    .map(({ box, lineIndex }) => [
      lineIndex,
      `${Math.round(box[3] * VERTICAL_STEP_COUNT)} ${lines[lineIndex].replace(PAGE_NUMBER, "#")}`,
    ]);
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
