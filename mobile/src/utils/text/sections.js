// Names the section of a manual that a position on a page belongs to.

// An outline destination is often a little below the top of the heading's text.
const TOP_TOLERANCE = 0.015;
// An outline that has no entry for this many pages says less than a heading on the page itself.
const MAX_OUTLINE_PAGE_DISTANCE = 10;

function isAtOrBefore(entry, page, top) {
  return entry.page < page || (entry.page === page && (entry.top ?? 0) <= top + TOP_TOLERANCE);
}

function findOutlineEntry(outline, { page, top }) {
  let section = null;
  for (const entry of outline) {
    if (!isAtOrBefore(entry, page, top)) continue;
    if (section === null || isAtOrBefore(section, entry.page, entry.top ?? 0)) section = entry;
  }
  return section;
}

function findHeadingLine({ text, headingLines }, offset) {
  const lineIndex = text.slice(0, offset).split("\n").length - 1;
  const headingIndex = headingLines.filter((index) => index <= lineIndex).pop();
  return headingIndex === undefined ? null : text.split("\n")[headingIndex];
}

/** Returns the title of the section that holds the text at `offset` and `top` of a page, or null. */
export function findSectionTitle(outline, pageText, { offset, top }) {
  const entry = findOutlineEntry(outline, { page: pageText.page, top });
  if (entry && pageText.page - entry.page <= MAX_OUTLINE_PAGE_DISTANCE) return entry.title;
  return findHeadingLine(pageText, offset) ?? entry?.title ?? null;
}
