// Full-text search in one revision or across the library. A revision is searched for the query as
// a phrase and, when it has no such page, for pages that hold all of the words.
import { getOutline } from "@/db/manifest.repository";
import {
  listLabelledPageTexts,
  listMatchingPages,
  listPagesWithoutText,
} from "@/db/pageText.repository";
import { listLibrary } from "@/services/library.service";
import { createSnippet } from "@/utils/search/createSnippet";
import { findTextMatches } from "@/utils/search/findPageMatches";
import { createHeadingScorer } from "@/utils/search/headings";
import { buildMatchExpression, MATCH_MODE, parseQuery } from "@/utils/search/parseQuery";
import { getWordBoxAtOffset, listLineRanges } from "@/utils/text/pageWords";
import { findSectionTitle } from "@/utils/text/sections";

export const LIBRARY_RESULTS_PER_DOCUMENT = 3;
export const RESULT_BATCH_SIZE = 20;

/** Returns `{ matchMode, hits }` for each of `revisionIds`. */
async function findHits(database, revisionIds, query) {
  const results = revisionIds.map(() => ({ matchMode: MATCH_MODE.PHRASE, hits: [] }));
  for (const matchMode of [MATCH_MODE.PHRASE, MATCH_MODE.ALL_WORDS]) {
    const clauses = parseQuery(query, matchMode);
    const minimumClauseCount = matchMode === MATCH_MODE.PHRASE ? 1 : 2;
    const pendingIds = revisionIds.filter((_, index) => results[index].hits.length === 0);
    if (clauses.length < minimumClauseCount || pendingIds.length === 0) break;

    const scoreHeadings = createHeadingScorer(clauses.flat());
    const rows = await listMatchingPages(database, pendingIds, buildMatchExpression(clauses));
    for (const { revisionId, pages } of rows) {
      const hits = pages.map((row) => ({ page: row.page, score: scoreHeadings(row) }));
      results[revisionIds.indexOf(revisionId)] = { matchMode, hits };
    }
  }
  return results;
}

function rankHits(hits) {
  return [...hits].sort((a, b) => b.score - a.score || a.page - b.page);
}

/** Returns the first match that starts in a heading, or else the first match. */
function findMainMatch({ text, headingLines }, matches) {
  const headings = listLineRanges(text).filter((_, lineIndex) => headingLines.includes(lineIndex));
  const headingMatch = matches.find((match) =>
    headings.some(({ start, end }) => match.start >= start && match.start < end),
  );
  return headingMatch ? { ...headingMatch, isHeading: true } : matches[0];
}

function createResult(pageText, outline, search) {
  const { page, label, text } = pageText;
  const matches = findTextMatches(text, search);
  const mainMatch = findMainMatch(pageText, matches);
  const [, top] = getWordBoxAtOffset(pageText, mainMatch.start);
  return {
    page,
    label,
    section: findSectionTitle(outline, pageText, { offset: mainMatch.start, top }),
    snippet: createSnippet(text, matches, mainMatch),
  };
}

async function loadResults(database, revisionId, hits, search) {
  if (hits.length === 0) return [];
  const pages = hits.map((hit) => hit.page);
  const outline = await getOutline(database, revisionId);
  const pageTexts = await listLabelledPageTexts(database, revisionId, pages);
  return pageTexts
    .sort((a, b) => pages.indexOf(a.page) - pages.indexOf(b.page))
    .map((pageText) => createResult(pageText, outline, search));
}

/** Returns the matching page numbers of a revision in ascending order, for stepping through them. */
export async function findMatchingPages({ database }, { revisionId, query }) {
  const [{ matchMode, hits }] = await findHits(database, [revisionId], query);
  return { matchMode, pages: hits.map((hit) => hit.page).sort((a, b) => a - b) };
}

/** Returns one batch of a revision's results, best first, starting at `offset`. */
export async function searchRevision({ database }, { revisionId, query, offset = 0 }) {
  const [{ matchMode, hits }] = await findHits(database, [revisionId], query);
  const batch = rankHits(hits).slice(offset, offset + RESULT_BATCH_SIZE);
  const results = await loadResults(database, revisionId, batch, { query, matchMode });
  const nextOffset = offset + RESULT_BATCH_SIZE < hits.length ? offset + RESULT_BATCH_SIZE : null;
  return { query, revisionId, matchMode, pageCount: hits.length, results, nextOffset };
}

function compareGroups(a, b) {
  const isPhrase = (group) => Number(group.matchMode === MATCH_MODE.PHRASE);
  const isQrh = (group) => Number(group.type === "qrh");
  return (
    isPhrase(b) - isPhrase(a) ||
    b.score - a.score ||
    isQrh(b) - isQrh(a) ||
    b.pageCount - a.pageCount
  );
}

/** Returns a group with the best results of each readable document that matches, best first. */
export async function searchLibrary(context, { query }) {
  const documents = (await listLibrary(context)).filter((document) => document.readableRevision);
  const revisionIds = documents.map((document) => document.readableRevision.id);
  const hitsByDocument = await findHits(context.database, revisionIds, query);

  const groups = [];
  for (const [index, { matchMode, hits }] of hitsByDocument.entries()) {
    if (hits.length === 0) continue;
    const { id: documentId, title, type } = documents[index];
    const revisionId = revisionIds[index];
    const bestHits = rankHits(hits).slice(0, LIBRARY_RESULTS_PER_DOCUMENT);
    groups.push({
      documentId,
      revisionId,
      title,
      type,
      matchMode,
      score: bestHits[0].score,
      pageCount: hits.length,
      results: await loadResults(context.database, revisionId, bestHits, { query, matchMode }),
    });
  }
  return { query, groups: groups.sort(compareGroups) };
}

/** Returns the runs of consecutive pages that have no text, for each of `revisionIds`. */
export async function listUnsearchablePages({ database }, { revisionIds }) {
  const runsByRevisionId = {};
  for (const revisionId of revisionIds) {
    const runs = [];
    for (const page of await listPagesWithoutText(database, revisionId)) {
      const run = runs[runs.length - 1];
      if (run?.last.page === page.page - 1) run.last = page;
      else runs.push({ first: page, last: page });
    }
    runsByRevisionId[revisionId] = runs;
  }
  return runsByRevisionId;
}
