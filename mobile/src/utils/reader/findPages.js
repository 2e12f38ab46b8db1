// Resolves what the user typed in the page field: a printed label, or a position in the file.

function normalizeLabel(label) {
  return label
    .normalize("NFKC")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s/g, "")
    .toLowerCase();
}

/**
 * Returns the pages that `input` can mean, best first. A printed label precedes a position,
 * because a manual's own cross-references cite labels.
 */
export function findPages(pages, input) {
  const label = normalizeLabel(input);
  if (label === "") return [];
  const labelMatches = pages.filter((page) => normalizeLabel(page.label) === label);
  const positionMatch = /^\d+$/.test(label) ? pages[Number(label) - 1] : undefined;
  const isDistinct = positionMatch && !labelMatches.includes(positionMatch);
  return isDistinct ? [...labelMatches, positionMatch] : labelMatches;
}
