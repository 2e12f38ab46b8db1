// Names the section of a manual that a position on a page belongs to.

// An outline destination is often a little below the top of the heading's text.
const TOP_TOLERANCE = 0.015;

function isAtOrBefore(entry, page, top) {
  return entry.page < page || (entry.page === page && (entry.top ?? 0) <= top + TOP_TOLERANCE);
}

/** Returns the title of the last outline entry at or before `top` on `page`, or null. */
export function findOutlineTitle(outline, { page, top }) {
  let section = null;
  for (const entry of outline) {
    if (!isAtOrBefore(entry, page, top)) continue;
    if (section === null || isAtOrBefore(section, entry.page, entry.top ?? 0)) section = entry;
  }
  return section?.title ?? null;
}

/** Returns the last heading line of a page that starts at or before `offset`, or null. */
export function findHeadingLine({ text, headingLines }, offset) {
  const lineIndex = text.slice(0, offset).split("\n").length - 1;
  const headingIndex = headingLines.filter((index) => index <= lineIndex).pop();
  return headingIndex === undefined ? null : text.split("\n")[headingIndex];
}
