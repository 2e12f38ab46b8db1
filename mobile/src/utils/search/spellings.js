// A hyphen may or may not divide a word ("take-off", "in-\nspection"), so a text has up to three
// spellings. Each is indexed, and a phrase matches when it occurs in any one of them.
import { JOINT } from "@/utils/search/tokenizeText";

function joinTokens(tokens, joints) {
  const joinedTokens = [];
  for (const token of tokens) {
    if (token.joint !== JOINT.NONE && joints.includes(token.joint)) {
      const previous = joinedTokens.pop();
      joinedTokens.push({ ...previous, term: previous.term + token.term, end: token.end });
    } else {
      joinedTokens.push(token);
    }
  }
  return joinedTokens;
}

/** Returns the distinct spellings of `tokens`: divided, with line breaks joined, and all joined. */
export function listSpellings(tokens) {
  const spellings = [tokens];
  if (tokens.some((token) => token.joint === JOINT.LINE_BREAK)) {
    spellings.push(joinTokens(tokens, [JOINT.LINE_BREAK]));
  }
  if (tokens.some((token) => token.joint === JOINT.COMPOUND)) {
    spellings.push(joinTokens(tokens, [JOINT.LINE_BREAK, JOINT.COMPOUND]));
  }
  return spellings;
}

export function formatTerms(tokens) {
  return tokens.map((token) => token.term).join(" ");
}
