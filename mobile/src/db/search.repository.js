// The queries of a search: the ranked pages, and the text and section of those that are shown.

// An outline entry is the author's own statement of a heading; a bold line is only an inference.
const OUTLINE_BONUS = 0.5;
// An outline destination is often a little below the top of the heading's text.
const TOP_TOLERANCE = 0.015;

/**
 * Returns `{ revisionId, pages, bestScore }` for each of `revisionIds` that matches
 * `matchExpression`, with the best page first. A page's score is the largest fraction of one of its
 * headings that one of `headingPatterns` covers, so a checklist precedes the pages that mention it.
 */
export async function listRankedPages(database, { revisionIds, matchExpression, headingPatterns }) {
  // CROSS JOIN keeps the FTS5 table as the outer loop, so that the expression is evaluated once.
  // The planner would read each match's row, with its text, instead of the covering index.
  const rows = await database.getAll(
    `WITH patterns AS MATERIALIZED (
       SELECT value AS pattern, 1.0 * length(trim(value)) AS pattern_length FROM json_each(?)
     ), matches AS MATERIALIZED (
       SELECT revision_id, page, COALESCE((
         SELECT max(min(1, pattern_length / title_length) + is_outline_entry * ${OUTLINE_BONUS})
         FROM page_headings CROSS JOIN patterns
         WHERE page_text_id = page_texts.id AND instr(padded_terms, pattern)), 0) AS score
       FROM page_search
       CROSS JOIN page_texts INDEXED BY page_texts_by_id ON page_texts.id = page_search.rowid
       WHERE page_search MATCH ? AND +revision_id IN (SELECT value FROM json_each(?))
     )
     SELECT revision_id, max(score) AS best_score,
       json_group_array(page ORDER BY score DESC, page) AS pages
     FROM matches GROUP BY revision_id`,
    [JSON.stringify(headingPatterns), matchExpression, JSON.stringify(revisionIds)],
  );
  return rows.map((row) => ({ ...row, pages: JSON.parse(row.pages) }));
}

/** Returns the text and printed label of each stored `{ revisionId, page }` of `hits`, in order. */
export async function listHitTexts(database, hits) {
  const rows = await database.getAll(
    `SELECT revision_id, page, label, heading_lines, text
     FROM json_each(?) AS hit
     CROSS JOIN page_texts ON revision_id = value ->> 'revisionId' AND page = value ->> 'page'
     CROSS JOIN pages USING (revision_id, page)
     ORDER BY hit.key`,
    [JSON.stringify(hits)],
  );
  return rows.map((row) => ({ ...row, headingLines: JSON.parse(row.headingLines) }));
}

/**
 * Returns the last outline entry `{ title, page }` at or before each `{ revisionId, page,
 * wordIndex }` of `words`, in order, or null where there is none.
 */
export async function listEnclosingOutlineEntries(database, words) {
  const rows = await database.getAll(
    `SELECT (
       SELECT json_object('title', title, 'page', entry.page) FROM outline_entries AS entry
       WHERE entry.revision_id = page_texts.revision_id AND entry.page <= page_texts.page
         AND (entry.page < page_texts.page
           OR entry.top <= (boxes ->> ((value ->> 'wordIndex') * 4 + 1)) + ${TOP_TOLERANCE})
       ORDER BY entry.page DESC, top DESC, position DESC LIMIT 1) AS entry
     FROM json_each(?) AS word
     LEFT JOIN page_texts ON revision_id = value ->> 'revisionId' AND page = value ->> 'page'
     ORDER BY word.key`,
    [JSON.stringify(words)],
  );
  return rows.map((row) => JSON.parse(row.entry));
}
