// An anchor describes a selection or a page well enough to find it in any other revision, on a
// device that may never have held the one in which it was made.
import { hasPageValueChanged, listPageValues } from "@/services/anchoring/numberCheck";
import { getSurroundingText } from "@/services/anchoring/sentences";
import {
  createTextAnchor,
  findContextPage,
  findPageAnchorSpan,
  locateTextAnchor,
} from "@/services/anchoring/textAnchor";
import { REVIEW_REASON } from "@/utils/annotationRules";

/** @import { RevisionText } from "@/services/anchoring/revisionText" */
/** @import { components } from "@/api/schema" */
/** @typedef {components["schemas"]["Anchor"]} Anchor */

/**
 * Where an item lies in one revision.
 * @typedef {object} Position
 * @property {number} page
 * @property {Anchor["ranges"]} ranges The words to mark. Empty for a page, or for lost text.
 * @property {{reason: string, oldText: string | null, newText: string | null} | null} review
 */

function createRangePassage(index, ranges, isInMargin) {
  const first = index.findPosition(ranges[0].page, ranges[0].firstWord);
  const last = index.findPosition(ranges.at(-1).page, ranges.at(-1).lastWord);
  if (!first || !last) return null;
  const span = { start: first.position, end: last.position + 1 };
  return { ...createTextAnchor(index, span), isInMargin, skippedPartCount: first.partIndex };
}

function createPagePassage(index, page) {
  const span = findPageAnchorSpan(index, page);
  return span && { ...createTextAnchor(index, span), isInMargin: false, skippedPartCount: 0 };
}

/**
 * Returns the anchor of the words in `ranges`, or of the whole `page` when there are none.
 * @param {RevisionText} revisionText
 * @returns {Promise<Anchor>}
 */
export async function createAnchor(revisionText, { page, ranges }) {
  const { pageHashes, bodyIndex, buildNearbyIndex } = revisionText;
  const imageSha256 = pageHashes[page - 1];
  if (imageSha256 === undefined) {
    throw new RangeError(`page must be between 1 and ${pageHashes.length}, got ${page}`);
  }
  if (ranges.length === 0) {
    return { ranges, imageSha256, passage: createPagePassage(bodyIndex, page) };
  }
  const passage =
    createRangePassage(bodyIndex, ranges, false) ??
    createRangePassage(await buildNearbyIndex(page), ranges, true);
  if (!passage) throw new RangeError(`ranges must name words, got ${JSON.stringify(ranges)}`);
  return { ranges, imageSha256, passage };
}

/** Adds the page's values to the anchor of a whole `page`, so that a change of one needs review. */
export function addPageValues({ bodyIndex }, page, anchor) {
  if (anchor.ranges.length > 0 || !anchor.passage) return anchor;
  return { ...anchor, pageValues: listPageValues(bodyIndex, findPageAnchorSpan(bodyIndex, page)) };
}

function createReview(reason) {
  return { reason, oldText: null, newText: null };
}

function createLostPosition({ pageHashes }, page, reason) {
  return { page: Math.min(page, pageHashes.length), ranges: [], review: createReview(reason) };
}

/** A page without text can only be recognized by its image. */
function locateImage(revisionText, page, imageSha256) {
  const { pageHashes } = revisionText;
  if (pageHashes[page - 1] === imageSha256) return { page, ranges: [], review: null };
  const pageIndex = pageHashes.indexOf(imageSha256);
  const isUnique = pageIndex >= 0 && pageIndex === pageHashes.lastIndexOf(imageSha256);
  return isUnique
    ? { page: pageIndex + 1, ranges: [], review: null }
    : createLostPosition(revisionText, page, REVIEW_REASON.PAGE_CHANGED);
}

/** Margin text recurs on every page, so the body text around it decides which pages to search. */
function findMarginIndex({ bodyIndex, buildNearbyIndex }, passage) {
  const page = findContextPage(bodyIndex, passage);
  return page && buildNearbyIndex(page);
}

function describeChange(reason, oldPassage, newPassage) {
  const includesLines = getSurroundingText(oldPassage) === getSurroundingText(newPassage);
  return {
    reason,
    oldText: getSurroundingText(oldPassage, { includesLines }),
    newText: getSurroundingText(newPassage, { includesLines }),
  };
}

function checkPageValues(index, span, { pageValues }) {
  const hasChanged = pageValues && hasPageValueChanged(index, span, pageValues);
  return hasChanged ? createReview(REVIEW_REASON.PAGE_VALUE_CHANGED) : null;
}

/**
 * Returns the position, in `revisionText`, of an anchor that was made on `page` of `revisionId`.
 * @param {RevisionText} revisionText
 * @returns {Promise<Position>}
 */
export async function locateAnchor(revisionText, { revisionId, page, anchor }) {
  if (revisionId === revisionText.revisionId) return { page, ranges: anchor.ranges, review: null };
  if (!anchor.passage) return locateImage(revisionText, page, anchor.imageSha256);

  const { isInMargin, skippedPartCount } = anchor.passage;
  const index = isInMargin
    ? await findMarginIndex(revisionText, anchor.passage)
    : revisionText.bodyIndex;
  if (!index) return createLostPosition(revisionText, page, REVIEW_REASON.AMBIGUOUS);
  const { span, passage, reviewReason } = locateTextAnchor(index, anchor.passage);
  if (!span) return createLostPosition(revisionText, page, reviewReason);

  const ranges = index.listRanges(span, skippedPartCount);
  return {
    page: ranges[0].page,
    ranges: anchor.ranges.length > 0 ? ranges : [],
    review: reviewReason
      ? describeChange(reviewReason, anchor.passage, passage)
      : checkPageValues(index, span, anchor),
  };
}
