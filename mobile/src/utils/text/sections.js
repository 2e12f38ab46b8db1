// Names the section of a manual that a position on a page belongs to.
import { getLineIndexAtOffset } from "@/utils/text/pageWords";

// An outline that has no entry for this many pages says less than a heading on the page itself.
const MAX_OUTLINE_PAGE_DISTANCE = 10;

function findHeadingLine({ text, headingLines }, offset) {
  const lineIndex = getLineIndexAtOffset(text, offset);
  const headingIndex = headingLines.findLast((index) => index <= lineIndex);
  return headingIndex === undefined ? null : text.split("\n")[headingIndex];
}

/** `entry` is the last outline entry at or before `offset` of the page, or null. */
export function findSectionTitle(entry, pageText, offset) {
  if (entry && pageText.page - entry.page <= MAX_OUTLINE_PAGE_DISTANCE) return entry.title;
  return findHeadingLine(pageText, offset) ?? entry?.title ?? null;
}
