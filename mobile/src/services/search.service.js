// Full-text search in one revision or across the library. A revision is searched for the query as
// a phrase and, when it has no such page, for pages that hold all of the words.
import { listDocumentSummaries } from "@/db/document.repository";
import { listPagesWithoutText } from "@/db/pageText.repository";
import { listEnclosingOutlineEntries, listHitTexts, listRankedPages } from "@/db/search.repository";
import { describeDocument } from "@/utils/revisions";
import { createSnippet } from "@/utils/search/createSnippet";
import { createMatchFinder } from "@/utils/search/findPageMatches";
import {
  buildMatchExpression,
  listHeadingPatterns,
  MATCH_MODE,
  parseQuery,
} from "@/utils/search/parseQuery";
import { getWordIndexAtOffset, listLineRanges } from "@/utils/text/pageWords";
import { findSectionTitle } from "@/utils/text/sections";

const LIBRARY_RESULTS_PER_DOCUMENT = 3;
export const RESULT_BATCH_SIZE = 20;

/** Returns `{ revisionId, matchMode, pages, bestScore }` for each of `revisionIds` that matches. */
async function rankPages(database, revisionIds, query) {
  const rankings = [];
  for (const matchMode of [MATCH_MODE.PHRASE, MATCH_MODE.ALL_WORDS]) {
    const clauses = parseQuery(query, matchMode);
    const minimumClauseCount = matchMode === MATCH_MODE.PHRASE ? 1 : 2;
    const pendingIds = revisionIds.filter((id) => !rankings.some((row) => row.revisionId === id));
    if (clauses.length < minimumClauseCount || pendingIds.length === 0) break;

    const rows = await listRankedPages(database, {
      revisionIds: pendingIds,
      matchExpression: buildMatchExpression(clauses),
      headingPatterns: listHeadingPatterns(clauses),
    });
    rankings.push(...rows.map((row) => ({ ...row, matchMode })));
  }
  return rankings;
}

async function rankRevisionPages(database, revisionId, query) {
  const [ranking] = await rankPages(database, [revisionId], query);
  return ranking ?? { revisionId, matchMode: MATCH_MODE.PHRASE, pages: [] };
}

/** Returns the first match that starts in a heading, or else the first match. */
function findMainMatch({ text, headingLines }, matches) {
  const lineRanges = listLineRanges(text);
  const headings = headingLines.map((lineIndex) => lineRanges[lineIndex]);
  const headingMatch = matches.find((match) =>
    headings.some(({ start, end }) => match.start >= start && match.start < end),
  );
  return headingMatch ? { ...headingMatch, isHeading: true } : matches[0];
}

/** Returns, for each of `rankings`, the results of its pages from index `start` up to `end`. */
async function loadResults(database, rankings, { query, start, end }) {
  const hits = rankings.flatMap(({ revisionId, pages }) =>
    pages.slice(start, end).map((page) => ({ revisionId, page })),
  );
  if (hits.length === 0) return rankings.map(() => []);

  const finderByMode = {};
  const matchedPages = (await listHitTexts(database, hits)).map((pageText) => {
    const { matchMode } = rankings.find(({ revisionId }) => revisionId === pageText.revisionId);
    finderByMode[matchMode] ??= createMatchFinder({ query, matchMode });
    const matches = finderByMode[matchMode](pageText.text);
    return { pageText, matches, mainMatch: findMainMatch(pageText, matches) };
  });
  const outlineEntries = await listEnclosingOutlineEntries(
    database,
    matchedPages.map(({ pageText: { revisionId, page, text }, mainMatch }) => ({
      revisionId,
      page,
      wordIndex: getWordIndexAtOffset(text, mainMatch.start),
    })),
  );

  const resultsByRevisionId = new Map(rankings.map(({ revisionId }) => [revisionId, []]));
  matchedPages.forEach(({ pageText, matches, mainMatch }, index) => {
    resultsByRevisionId.get(pageText.revisionId).push({
      page: pageText.page,
      label: pageText.label,
      section: findSectionTitle(outlineEntries[index], pageText, mainMatch.start),
      snippet: createSnippet(pageText.text, matches, mainMatch),
    });
  });
  return [...resultsByRevisionId.values()];
}

/** Returns the matching page numbers of a revision in ascending order, for stepping through them. */
export async function findMatchingPages({ database }, { revisionId, query }) {
  const { matchMode, pages } = await rankRevisionPages(database, revisionId, query);
  return { matchMode, pages: pages.sort((a, b) => a - b) };
}

/** Returns one batch of a revision's results, best first, starting at `offset`. */
export async function searchRevision({ database }, { revisionId, query, offset = 0 }) {
  const ranking = await rankRevisionPages(database, revisionId, query);
  const end = offset + RESULT_BATCH_SIZE;
  const [results] = await loadResults(database, [ranking], { query, start: offset, end });
  const pageCount = ranking.pages.length;
  const nextOffset = end < pageCount ? end : null;
  return { query, revisionId, matchMode: ranking.matchMode, pageCount, results, nextOffset };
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
export async function searchLibrary({ database, clock }, { query }) {
  const now = clock.now();
  const documents = (await listDocumentSummaries(database))
    .map((document) => describeDocument(document, now))
    .filter((document) => document.readableRevision);
  const revisionIds = documents.map((document) => document.readableRevision.id);
  const rankings = await rankPages(database, revisionIds, query);
  const range = { start: 0, end: LIBRARY_RESULTS_PER_DOCUMENT };
  const resultLists = await loadResults(database, rankings, { query, ...range });

  const groups = documents.flatMap(({ id: documentId, title, type, readableRevision }) => {
    const index = rankings.findIndex(({ revisionId }) => revisionId === readableRevision.id);
    if (index === -1) return [];
    const { revisionId, matchMode, bestScore: score, pages } = rankings[index];
    const results = resultLists[index];
    const pageCount = pages.length;
    return { documentId, revisionId, title, type, matchMode, score, pageCount, results };
  });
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
