// Turns what the user typed into phrases of normalized terms. No character of the input is an
// operator: only terms from tokenizeText reach FTS5, each inside a quoted string.
import { listSpellings } from "@/utils/search/spellings";
import { JOINT, tokenizeText } from "@/utils/search/tokenizeText";

export const MAX_QUERY_LENGTH = 200;
export const MATCH_MODE = { PHRASE: "phrase", ALL_WORDS: "allWords" };

const COMPOUND_PART = /^[a-z]{3,}$/;

function createPhrase(tokens, isPrefix) {
  return { terms: tokens.map((token) => token.term), isPrefix };
}

/** Returns the alternative phrases for `tokens`. A prefix phrase accepts a longer last term. */
function createAlternatives(tokens, isPrefix) {
  return listSpellings(tokens).map((spelling) => createPhrase(spelling, isPrefix));
}

/** Groups the tokens that the user typed without a space between them. */
function splitWords(query, tokens) {
  const words = [];
  tokens.forEach((token, index) => {
    const isNewWord = index === 0 || /\s/.test(query.slice(tokens[index - 1].end, token.start));
    if (isNewWord) words.push([{ ...token, joint: JOINT.NONE }]);
    else words[words.length - 1].push(token);
  });
  return words;
}

function createPhraseClause(tokens, isPrefix) {
  const alternatives = createAlternatives(tokens, isPrefix);
  const { terms } = alternatives[0];
  // "take off" also finds "takeoff".
  if (
    terms.length === 2 &&
    alternatives.length === 1 &&
    terms.every((t) => COMPOUND_PART.test(t))
  ) {
    alternatives.push({ terms: [terms.join("")], isPrefix });
  }
  return alternatives;
}

/**
 * Returns the clauses that a page must all match; a clause is a list of alternative phrases.
 * The list is empty when `query` has no letter or digit.
 *
 * @returns {{ terms: string[], isPrefix: boolean }[][]}
 */
export function parseQuery(query, matchMode) {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  const tokens = tokenizeText(text);
  if (tokens.length === 0) return [];

  // The last word may be unfinished, but one letter alone would match every page.
  const lastToken = tokens[tokens.length - 1];
  const isPrefix = !lastToken.isUnspaced && (tokens.length > 1 || lastToken.term.length > 1);
  if (matchMode === MATCH_MODE.PHRASE) return [createPhraseClause(tokens, isPrefix)];

  const words = splitWords(text, tokens);
  return words.map((word, index) =>
    createAlternatives(word, isPrefix && index === words.length - 1),
  );
}

function formatPhrase({ terms, isPrefix }) {
  return `"${terms.join(" ")}"${isPrefix ? "*" : ""}`;
}

/** Returns the FTS5 MATCH expression for a non-empty list of clauses. */
export function buildMatchExpression(clauses) {
  return clauses.map((clause) => `(${clause.map(formatPhrase).join(" OR ")})`).join(" AND ");
}

/** Returns each phrase as it occurs in a heading's terms, which have a space at both ends. */
export function listHeadingPatterns(clauses) {
  return clauses.flat().map(({ terms, isPrefix }) => ` ${terms.join(" ")}${isPrefix ? "" : " "}`);
}
