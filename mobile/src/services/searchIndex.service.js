// Stores the text of a downloaded revision and adds it to the full-text index.
import { getOutline } from "@/db/manifest.repository";
import {
  deletePageTexts,
  findPageText,
  insertPageText,
  listIndexedPageNumbers,
} from "@/db/pageText.repository";
import { listEdgeLines } from "@/services/anchoring/marginLines";
import { normalizeHeadings } from "@/utils/search/headings";
import { formatTerms, listSpellings } from "@/utils/search/spellings";
import { tokenizeText } from "@/utils/search/tokenizeText";

// Screens share the database queue, so a transaction must stay short.
const PAGES_PER_TRANSACTION = 10;

function createIndexedPage(pageText, outline) {
  const lines = pageText.text.split("\n");
  const outlineEntries = outline.filter((entry) => entry.page === pageText.page);
  return {
    ...pageText,
    outlineTerms: normalizeHeadings(outlineEntries.map((entry) => entry.title)),
    headingTerms: normalizeHeadings(pageText.headingLines.map((lineIndex) => lines[lineIndex])),
    edgeLines: listEdgeLines(pageText),
    spellings: listSpellings(tokenizeText(pageText.text)).map(formatTerms),
  };
}

async function indexPages(transaction, revisionId, pages, outline) {
  const indexedPageNumbers = await listIndexedPageNumbers(
    transaction,
    revisionId,
    pages[0].page,
    pages[pages.length - 1].page,
  );
  for (const pageText of pages.filter(({ page }) => !indexedPageNumbers.includes(page))) {
    await insertPageText(transaction, revisionId, createIndexedPage(pageText, outline));
  }
}

/**
 * Indexes the `pages` of one text range, after the revision's outline is stored. A revision is
 * immutable, so a resumed download skips the pages that are already indexed.
 */
export async function indexTextRange({ database }, { revisionId, pages }) {
  const pageNumbers = new Set(pages.map(({ page }) => page));
  const outline = (await getOutline(database, revisionId)).filter(({ page }) =>
    pageNumbers.has(page),
  );
  for (let index = 0; index < pages.length; index += PAGES_PER_TRANSACTION) {
    const batch = pages.slice(index, index + PAGES_PER_TRANSACTION);
    await database.transaction((transaction) =>
      indexPages(transaction, revisionId, batch, outline),
    );
  }
}

export function deleteRevisionIndex({ database }, revisionId) {
  return deletePageTexts(database, revisionId);
}

/** Returns `{ page, text, boxes, headingLines, links }`, or null when the page is not stored. */
export function getPageText({ database }, { revisionId, page }) {
  return findPageText(database, revisionId, page);
}
