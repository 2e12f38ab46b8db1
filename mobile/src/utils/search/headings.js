// Ranks a page by its headings, so that a checklist comes before the pages that mention it.
import { formatTerms, listSpellings } from "./spellings";
import { tokenizeText } from "./tokenizeText";

const SECTION_NUMBER = /^(?:[\d.]+ )+/;
// An outline entry is the author's own statement of a heading; a bold line is only an inference.
const OUTLINE_BONUS = 0.5;

/** Returns the normalized spellings of `titles`, in the form that scoreHeadings reads. */
export function normalizeHeadings(titles) {
  return titles.flatMap((title) => listSpellings(tokenizeText(title)).map(formatTerms)).join("\n");
}

function calculateCoverage(heading, { terms, isPrefix }) {
  const phrase = terms.join(" ");
  if (!` ${heading} `.includes(isPrefix ? ` ${phrase}` : ` ${phrase} `)) return 0;
  return Math.min(1, phrase.length / heading.replace(SECTION_NUMBER, "").length);
}

/** Returns the largest fraction of any heading that one of `phrases` covers. */
function calculateBestCoverage(normalizedHeadings, phrases) {
  let bestCoverage = 0;
  for (const phrase of phrases) {
    if (!normalizedHeadings.includes(phrase.terms[0])) continue;
    for (const heading of normalizedHeadings.split("\n")) {
      bestCoverage = Math.max(bestCoverage, calculateCoverage(heading, phrase));
    }
  }
  return bestCoverage;
}

/** Returns 0 when no heading of the page holds one of `phrases`, and more for a closer match. */
export function scoreHeadings({ outlineTerms, headingTerms }, phrases) {
  const outlineCoverage = calculateBestCoverage(outlineTerms, phrases);
  const outlineScore = outlineCoverage > 0 ? outlineCoverage + OUTLINE_BONUS : 0;
  return Math.max(outlineScore, calculateBestCoverage(headingTerms, phrases));
}
