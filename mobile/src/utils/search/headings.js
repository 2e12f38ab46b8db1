// Ranks a page by its headings, so that a checklist comes before the pages that mention it.
import { formatTerms, listSpellings } from "@/utils/search/spellings";
import { tokenizeText } from "@/utils/search/tokenizeText";

const SECTION_NUMBER = /^(?:[\d.]+ )+/;
// An outline entry is the author's own statement of a heading; a bold line is only an inference.
const OUTLINE_BONUS = 0.5;

/** Returns the normalized spellings of `titles`, in the form that a heading scorer reads. */
export function normalizeHeadings(titles) {
  return titles.flatMap((title) => listSpellings(tokenizeText(title)).map(formatTerms)).join("\n");
}

/** Returns the largest fraction of any heading that one of `phrases` covers. */
function calculateBestCoverage(normalizedHeadings, phrases) {
  let bestCoverage = 0;
  for (const { text, paddedText } of phrases) {
    if (!normalizedHeadings.includes(text)) continue;
    for (const heading of normalizedHeadings.split("\n")) {
      if (!` ${heading} `.includes(paddedText)) continue;
      const coverage = text.length / heading.replace(SECTION_NUMBER, "").length;
      bestCoverage = Math.max(bestCoverage, Math.min(1, coverage));
    }
  }
  return bestCoverage;
}

/**
 * Returns a function that scores a page: 0 when none of its headings holds one of `queryPhrases`,
 * and more for a closer match.
 */
export function createHeadingScorer(queryPhrases) {
  const phrases = queryPhrases.map(({ terms, isPrefix }) => {
    const text = terms.join(" ");
    return { text, paddedText: isPrefix ? ` ${text}` : ` ${text} ` };
  });
  return ({ outlineTerms, headingTerms }) => {
    const outlineCoverage = calculateBestCoverage(outlineTerms, phrases);
    const outlineScore = outlineCoverage > 0 ? outlineCoverage + OUTLINE_BONUS : 0;
    return Math.max(outlineScore, calculateBestCoverage(headingTerms, phrases));
  };
}
