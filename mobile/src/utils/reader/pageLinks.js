// Prepares a page's internal links for touch and for screen readers.
import { listPageWords } from "@/utils/text/pageWords";
import { containsPoint, getBoxCenter } from "@/utils/text/selection";

/** Grows `box` towards `minimumHeight`, by at most half the gap to a box above or below it. */
function expandBox(box, otherBoxes, minimumHeight) {
  const [left, top, right, bottom] = box;
  const margin = Math.max(minimumHeight - (bottom - top), 0) / 2;
  const column = otherBoxes.filter((other) => other[0] < right && other[2] > left);
  const limitMargin = (gaps) => Math.min(margin, ...gaps.map((gap) => Math.max(gap, 0) / 2));
  const gapsAbove = column.filter((other) => other[1] < top).map((other) => top - other[3]);
  const gapsBelow = column.filter((other) => other[3] > bottom).map((other) => other[1] - bottom);
  return [left, top - limitMargin(gapsAbove), right, bottom + limitMargin(gapsBelow)];
}

/** Returns each link with its printed `text`, and a `touchBox` that covers no other link. */
export function listPageLinks(pageText, minimumHeight) {
  if (pageText.links.length === 0) return [];
  const words = listPageWords(pageText);
  const boxes = pageText.links.map(({ box }) => box);
  return pageText.links.map((link) => ({
    ...link,
    touchBox: expandBox(link.box, boxes, minimumHeight),
    text: words
      .filter((word) => containsPoint(link.box, getBoxCenter(word.box)))
      .map((word) => word.text)
      .join(" "),
  }));
}
