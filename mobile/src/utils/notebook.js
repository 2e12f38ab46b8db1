// Filters the Notebook's entries and arranges them as the rows of one list.
import { tokenizeText } from "@/utils/search/tokenizeText";
import { formatTerms, listSpellings } from "@/utils/search/spellings";

const searchTextByEntry = new WeakMap();

function getSearchText(entry) {
  if (!searchTextByEntry.has(entry)) {
    const text = [entry.label, entry.anchorText, entry.body].filter(Boolean).join("\n");
    searchTextByEntry.set(
      entry,
      ` ${listSpellings(tokenizeText(text)).map(formatTerms).join(" ")}`,
    );
  }
  return searchTextByEntry.get(entry);
}

/** Keeps the entries in which every word of `query` starts a word, and the groups that have any. */
export function filterGroups(groups, { documentId, query }) {
  const spellings = listSpellings(tokenizeText(query));
  const isMatch = (entry) =>
    spellings.some((tokens) =>
      tokens.every(({ term }) => getSearchText(entry).includes(` ${term}`)),
    );
  const chosenGroups = groups.filter(
    (group) => documentId === null || group.documentId === documentId,
  );
  if (spellings[0].length === 0) return chosenGroups;
  return chosenGroups
    .map((group) => ({ ...group, entries: group.entries.filter(isMatch) }))
    .filter((group) => group.entries.length > 0);
}

/** Returns heading and entry rows: all entries that need review first, then each document's. */
export function createNotebookRows(groups) {
  const createRows = (group, needsReview) =>
    group.entries
      .filter((entry) => entry.needsReview === needsReview)
      .map((entry) => ({ type: "entry", key: entry.id, group, entry }));
  const addHeading = (rows, group) =>
    rows.length === 0
      ? []
      : [
          { type: "heading", key: group?.documentId ?? "review", group, count: rows.length },
          ...rows,
        ];
  return [
    ...addHeading(
      groups.flatMap((group) => createRows(group, true)),
      null,
    ),
    ...groups.flatMap((group) => addHeading(createRows(group, false), group)),
  ];
}
