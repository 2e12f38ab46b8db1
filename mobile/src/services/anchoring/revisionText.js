// Loads the words of a stored revision for anchoring. The last revision used stays in memory,
// because a user who makes one highlight usually makes another.
import { listPageHashes } from "@/db/anchoredItem.repository";
import { listPageLines } from "@/db/pageText.repository";
import { findMarginLines } from "@/services/anchoring/marginLines";
import { mapInSlices } from "@/utils/mapInSlices";
import { WordIndex } from "@/services/anchoring/WordIndex";
import { ServiceError } from "@/services/serviceError";

const PAGES_PER_QUERY = 50;
const NEARBY_PAGE_COUNT = 3;

const lastTextByDatabase = new WeakMap();

async function buildWordIndex(pages, includesMargins) {
  const index = new WordIndex();
  await mapInSlices(pages, (page, pageIndex) =>
    index.addPage(page, includesMargins ? [] : findMarginLines(pages, pageIndex)),
  );
  await mapInSlices(pages, ({ page }) => index.linkOccurrences(index.getPageSpan(page)));
  return index;
}

async function readPages(database, revisionId, pageCount) {
  const pages = [];
  for (let firstPage = 1; firstPage <= pageCount; firstPage += PAGES_PER_QUERY) {
    const lastPage = firstPage + PAGES_PER_QUERY - 1;
    pages.push(...(await listPageLines(database, revisionId, firstPage, lastPage)));
  }
  if (pageCount === 0 || pages.length < pageCount) {
    throw new ServiceError("not_stored", `the text of revision ${revisionId} is not stored`);
  }
  return pages;
}

/**
 * @typedef {object} RevisionText
 * @property {string} revisionId
 * @property {string[]} pageHashes The SHA-256 of each page's image, in page order.
 * @property {WordIndex} bodyIndex The words without running headers and footers.
 * @property {(page: number) => Promise<WordIndex>} buildNearbyIndex All words of the pages around
 *   `page`, for a selection that starts or ends in a running header or footer.
 */

/** @returns {Promise<RevisionText>} */
export async function createRevisionText(revisionId, pages, pageHashes) {
  return {
    revisionId,
    pageHashes,
    bodyIndex: await buildWordIndex(pages, false),
    buildNearbyIndex: (page) =>
      buildWordIndex(
        pages.filter((other) => Math.abs(other.page - page) <= NEARBY_PAGE_COUNT),
        true,
      ),
  };
}

export async function loadRevisionText(database, revisionId) {
  const lastText = lastTextByDatabase.get(database);
  if (lastText?.revisionId === revisionId) return lastText;
  lastTextByDatabase.delete(database);

  const pageHashes = await listPageHashes(database, revisionId);
  const pages = await readPages(database, revisionId, pageHashes.length);
  const revisionText = await createRevisionText(revisionId, pages, pageHashes);
  lastTextByDatabase.set(database, revisionText);
  return revisionText;
}
