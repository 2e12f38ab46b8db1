// A revision's outline is a flat list of { title, level, page, top } in document order. These
// functions read it as a tree, and identify an entry by its index.

/** Returns the index of the section that `page` belongs to, or -1 before the first section. */
export function findSectionIndex(outline, page) {
  return outline.reduce((bestIndex, entry, index) => {
    const isCloser = bestIndex === -1 || entry.page >= outline[bestIndex].page;
    return entry.page <= page && isCloser ? index : bestIndex;
  }, -1);
}

/** Returns the indexes of the entries that contain the entry at `index`, innermost first. */
export function listAncestorIndexes(outline, index) {
  const ancestorIndexes = [];
  let level = outline[index]?.level;
  for (let candidate = index - 1; candidate >= 0; candidate -= 1) {
    if (outline[candidate].level < level) {
      ancestorIndexes.push(candidate);
      level = outline[candidate].level;
    }
  }
  return ancestorIndexes;
}

/** Returns the entries whose ancestors are all in the set `expandedIndexes`. */
export function listVisibleEntries(outline, expandedIndexes) {
  const entries = [];
  let collapsedLevel = Infinity;
  outline.forEach((entry, index) => {
    if (entry.level > collapsedLevel) return;
    const isExpanded = expandedIndexes.has(index);
    collapsedLevel = isExpanded ? Infinity : entry.level;
    const hasChildren = outline[index + 1]?.level > entry.level;
    entries.push({ ...entry, index, hasChildren, isExpanded });
  });
  return entries;
}
