// Stores the text of a downloaded revision and adds it to the full-text index.
import { listOutlineTitles } from "@/db/manifest.repository";
import {
  deletePageTexts,
  findPageText,
  insertPageTexts,
  listIndexedPageNumbers,
} from "@/db/pageText.repository";
import { listEdgeLines } from "@/services/anchoring/marginLines";
import { mapInSlices } from "@/utils/mapInSlices";
import { listIndexSpellings, normalizeHeadings } from "@/utils/search/indexText";

// Screens share the database queue, so a transaction must stay short.
const PAGES_PER_TRANSACTION = 25;

function createIndexedPage(pageText, outline) {
  const lines = pageText.text.split("\n");
  const outlineEntries = outline.filter((entry) => entry.page === pageText.page);
  return {
    ...pageText,
    outlineTerms: normalizeHeadings(outlineEntries.map((entry) => entry.title)),
    headingTerms: normalizeHeadings(pageText.headingLines.map((lineIndex) => lines[lineIndex])),
    edgeLines: listEdgeLines(pageText),
    spellings: listIndexSpellings(pageText.text),
  };
}

async function indexPages(database, revisionId, pages) {
  const firstPage = pages[0].page;
  const lastPage = pages.at(-1).page;
  const outline = await listOutlineTitles(database, revisionId, firstPage, lastPage);
  const indexedPages = await mapInSlices(pages, (pageText) => createIndexedPage(pageText, outline));
  await database.transaction(async (transaction) => {
    const storedPages = await listIndexedPageNumbers(transaction, revisionId, firstPage, lastPage);
    const newPages = indexedPages.filter(({ page }) => !storedPages.includes(page));
    if (newPages.length > 0) await insertPageTexts(transaction, revisionId, newPages);
  });
}

/**
 * Indexes the `pages` of one text range, after the revision's outline is stored. A revision is
 * immutable, so a resumed download skips the pages that are already indexed.
 */
export async function indexTextRange({ database }, { revisionId, pages }) {
  for (let index = 0; index < pages.length; index += PAGES_PER_TRANSACTION) {
    await indexPages(database, revisionId, pages.slice(index, index + PAGES_PER_TRANSACTION));
  }
}

export function deleteRevisionIndex({ database }, revisionId) {
  return deletePageTexts(database, revisionId);
}

/** Returns `{ page, text, boxes, headingLines, links }`, or null when the page is not stored. */
export function getPageText({ database }, { revisionId, page }) {
  return findPageText(database, revisionId, page);
}
