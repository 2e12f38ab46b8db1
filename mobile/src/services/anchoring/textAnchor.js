// Creates an anchor from a span of one revision, and locates it in another. docs/text-matching.md
// explains the rules.
import {
  CONTEXT_WORD_COUNT,
  createPattern,
  findContextCandidates,
  findTextCandidates,
  listDifferences,
} from "@/services/anchoring/candidates";
import { findEditedSpan } from "@/services/anchoring/findEditedSpan";
import { hasNumberChanged } from "@/services/anchoring/numberCheck";
import { splitWords } from "@/services/anchoring/words";
import { REVIEW_REASON } from "@/utils/annotationRules";

// A match must close this fraction of the gap between its best rival and a perfect score.
const MIN_LEAD = 0.2;
// A rival with this context weight is a near copy, such as the same step of another checklist.
const NEAR_COPY_WEIGHT = 6;
// Fewer matching words than this, in the text and its context together, may be a coincidence.
const MIN_EVIDENCE_WORD_COUNT = 8;
const MIN_CONTEXT_SCORE = 0.3;
const UNCHANGED_SCORE = 0.95;
const PAGE_ANCHOR_WORD_COUNT = 8;
const SECTION_NUMBER = /^[\d.]+$/;

function getPassage(index, { start, end }) {
  const before = index.getText({ start: start - CONTEXT_WORD_COUNT, end: start });
  const after = index.getText({ start: end, end: end + CONTEXT_WORD_COUNT });
  return {
    before: before + index.getSeparator(start),
    text: index.getText({ start, end }),
    after: index.getSeparator(end) + after,
    isHeading: index.getLine(start).isHeading,
  };
}

/**
 * Returns the anchor of a span: its passage, its heading, and a description of its rivals, the
 * other occurrences of its text. `rivalScore` is their best score, and `rivalDifferences` are the
 * words that tell the near copies apart, so that none is mistaken for the span once that is gone.
 */
export function createTextAnchor(index, span) {
  const anchor = { ...getPassage(index, span), heading: index.getLine(span.start).heading };
  const pattern = createPattern(index, anchor);
  const rivals = findTextCandidates(index, pattern).filter(({ start }) => start !== span.start);
  const differences = rivals
    .filter(({ weight }) => weight >= NEAR_COPY_WEIGHT)
    .flatMap((rival) => listDifferences(index, pattern, rival));
  return {
    ...anchor,
    rivalScore: rivals[0]?.score ?? null,
    rivalDifferences: [...new Set(differences)],
  };
}

/** Returns the span that stands for a page: its first heading or first line. Null if it has none. */
export function findPageAnchorSpan(index, page) {
  const pageSpan = index.getPageSpan(page);
  if (pageSpan.start === pageSpan.end) return null;
  const lines = index.lines.slice(
    index.lineIndexes[pageSpan.start],
    index.lineIndexes[pageSpan.end - 1] + 1,
  );
  const line = lines.find((candidate) => candidate.isHeading) ?? lines[0];
  const end = line.start + splitWords(line.text).length;
  let { start } = line;
  if (end - start > 1 && SECTION_NUMBER.test(index.getWord(start))) start += 1;
  return { start, end: Math.min(end, start + PAGE_ANCHOR_WORD_COUNT) };
}

function isAheadOf(candidate, rivalScore) {
  return rivalScore === null || candidate.score > rivalScore + MIN_LEAD * (1 - rivalScore);
}

/** Returns the page that an anchor's context alone points to, or null if it points to none or several. */
export function findContextPage(index, anchor) {
  const [best, ...others] = findContextCandidates(index, createPattern(index, anchor));
  if (!best) return null;
  const runnerUp = others.find(
    ({ start }) => Math.abs(start - best.start) > 2 * CONTEXT_WORD_COUNT,
  );
  const position = Math.max(0, Math.min(best.start, index.wordCount - 1));
  return isAheadOf(best, runnerUp?.score ?? null) ? index.getLine(position).page : null;
}

/** Returns the page of `text`, or null if it is absent, or `heading` does not single it out. */
export function findPassagePage(index, { text, heading }) {
  const pattern = createPattern(index, { text, heading, before: "", after: "" });
  if (pattern.text.length === 0) return null;
  const [best, runnerUp] = findTextCandidates(index, pattern);
  return best && isAheadOf(best, runnerUp?.score ?? null) ? index.getLine(best.start).page : null;
}

function isDistinct(index, anchor, pattern, candidate, runnerUp) {
  return (
    isAheadOf(candidate, anchor.rivalScore) &&
    isAheadOf(candidate, runnerUp?.score ?? null) &&
    !listDifferences(index, pattern, candidate).some((difference) =>
      anchor.rivalDifferences.includes(difference),
    )
  );
}

function hasEvidence(pattern, { weight, score }) {
  return score >= MIN_CONTEXT_SCORE || pattern.text.length + weight >= MIN_EVIDENCE_WORD_COUNT;
}

function checkMatch(index, anchor, pattern, { start, end }) {
  const span = { start, end };
  const passage = getPassage(index, span);
  const isSameText =
    end - start === pattern.text.length &&
    pattern.text.every((id, offset) => id === index.ids[start + offset]);
  if (!isSameText) return { span, passage, reviewReason: REVIEW_REASON.TEXT_CHANGED };
  const reviewReason = hasNumberChanged(anchor, passage) ? REVIEW_REASON.NUMBER_CHANGED : null;
  return { span, passage, reviewReason };
}

/** Returns the position that fits the context better than `bestMatch` does, or null. */
function findEditedCandidate(index, anchor, pattern, bestMatch) {
  if (bestMatch?.score >= UNCHANGED_SCORE && isAheadOf(bestMatch, anchor.rivalScore)) return null;
  const [candidate] = findContextCandidates(index, pattern);
  const isPlausible =
    candidate?.score >= MIN_CONTEXT_SCORE &&
    isDistinct(index, anchor, pattern, candidate, bestMatch);
  return isPlausible ? candidate : null;
}

/**
 * Locates an anchor. `reviewReason` is null only when the same text is found in the same context.
 * `span` and `passage` are null when no position is trustworthy.
 */
export function locateTextAnchor(index, anchor) {
  const pattern = createPattern(index, anchor);
  const [bestMatch, runnerUp] = findTextCandidates(index, pattern);
  const createLoss = (reviewReason) => ({ span: null, passage: null, reviewReason });

  const editedCandidate = findEditedCandidate(index, anchor, pattern, bestMatch);
  if (editedCandidate) {
    const span = findEditedSpan(index, pattern, editedCandidate);
    return span ? checkMatch(index, anchor, pattern, span) : createLoss(REVIEW_REASON.NOT_FOUND);
  }
  if (!bestMatch || !hasEvidence(pattern, bestMatch)) return createLoss(REVIEW_REASON.NOT_FOUND);
  if (!isDistinct(index, anchor, pattern, bestMatch, runnerUp)) {
    return createLoss(REVIEW_REASON.AMBIGUOUS);
  }
  return checkMatch(index, anchor, pattern, bestMatch);
}
