// Orders a change list, and relates it to the revision history and to the user's annotations.

// A flagged annotation can lie beside the change that flagged it, in the same sentence.
const FLAGGED_WORD_MARGIN = 12;
const MIN_QUOTE_LENGTH = 16;
const MIN_NEW_PASSAGE_LENGTH = 160;
const PUNCTUATION_PATTERN = /^[\s.,:;!?]*$/;

/** Returns the revision that `revisionId` is compared with, or null for the first one. */
export function findBaseRevision({ revisions }, revisionId) {
  const index = revisions.findIndex(({ id }) => id === revisionId);
  return index === -1 ? null : (revisions[index + 1] ?? null);
}

/** Returns the revisions between `revisionId` and the last earlier one that the user has read. */
export function listSkippedRevisions({ revisions }, revisionId) {
  const earlierRevisions = revisions.slice(revisions.findIndex(({ id }) => id === revisionId) + 1);
  const readIndex = earlierRevisions.findIndex((item) => item.openedAt || item.acknowledgement);
  return earlierRevisions.slice(0, Math.max(readIndex, 0));
}

export function listChanges(changeList) {
  return changeList.sections.flatMap(({ changes }) => changes);
}

export function listChangesInPageOrder(changeList) {
  return listChanges(changeList).sort(
    ({ spans: [a] }, { spans: [b] }) => a.page - b.page || a.top - b.top,
  );
}

/** Whether a text change adds a long passage, and neither removes nor keeps a word. */
export function isNewPassage({ segments }) {
  const [segment, ...otherSegments] = segments.filter(
    ({ text }) => !PUNCTUATION_PATTERN.test(text),
  );
  return (
    otherSegments.length === 0 &&
    segment?.kind === "added" &&
    segment.text.length >= MIN_NEW_PASSAGE_LENGTH
  );
}

/** Splits a new passage into the section title that it starts with, or "", and the rest. */
export function splitHeading({ title, segments }) {
  const passage = segments.map(({ text }) => text).join("");
  const heading = title && passage.startsWith(`${title} `) ? title : "";
  return { heading, body: passage.slice(heading.length) };
}

function overlapsSpans({ ranges, needsReview }, spans) {
  const margin = needsReview ? FLAGGED_WORD_MARGIN : 0;
  return ranges.some((range) =>
    spans.some(
      (span) =>
        span.page === range.page &&
        span.firstWord <= range.lastWord + margin &&
        range.firstWord - margin <= span.lastWord,
    ),
  );
}

function isQuotedByChange({ anchorText }, { segments }) {
  if (anchorText.length < MIN_QUOTE_LENGTH) return false;
  return ["added", "removed"].some((omittedKind) =>
    segments
      .filter(({ kind }) => kind !== omittedKind)
      .map(({ text }) => text)
      .join("")
      .replace(/ +/g, " ")
      .includes(anchorText),
  );
}

/**
 * Returns the annotation that lies on a change, a note before a highlight. `annotations` are at
 * their positions in the revision and `baseAnnotations` in the one before. Where a revision was
 * never on the device, the annotation's text decides.
 */
export function findAnnotationOnChange(change, { annotations, baseAnnotations }) {
  if (change.kind !== "text") return undefined;
  const matches = [
    ...annotations.filter((item) =>
      item.ranges.length > 0 ? overlapsSpans(item, change.spans) : isQuotedByChange(item, change),
    ),
    ...baseAnnotations.filter((item) => overlapsSpans(item, change.oldSpans)),
  ];
  return matches.find(({ kind }) => kind === "note") ?? matches[0];
}
