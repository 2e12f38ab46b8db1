// Cuts the text around a match into the parts that a result row shows.
import { formatPassage } from "@/utils/text/formatPassage";

// The match stays on the first of the row's lines on a phone; the row truncates the rest.
const LENGTH_BEFORE = 24;
const LENGTH_AFTER = 180;
const ELLIPSIS = "…";

function findSnippetStart(text, match) {
  if (match.isHeading) {
    const lineStart = text.lastIndexOf("\n", match.start) + 1;
    if (match.start - lineStart <= LENGTH_BEFORE) return { start: lineStart, isCut: false };
  }
  let start = Math.max(0, match.start - LENGTH_BEFORE);
  while (start > 0 && start < match.start && !/\s/.test(text[start - 1])) start += 1;
  return { start, isCut: start > 0 };
}

function findSnippetEnd(text, match) {
  let end = Math.min(text.length, match.end + LENGTH_AFTER);
  while (end < text.length && end > match.end && !/\s/.test(text[end])) end -= 1;
  return end;
}

/**
 * Returns the text around `mainMatch`, with each of `matches` inside it as a part of its own.
 *
 * @returns {{ text: string, isMatch: boolean }[]}
 */
export function createSnippet(text, matches, mainMatch) {
  const { start, isCut } = findSnippetStart(text, mainMatch);
  const end = findSnippetEnd(text, mainMatch);
  const parts = [];
  let offset = start;
  for (const match of matches.filter((range) => range.start >= start && range.end <= end)) {
    parts.push({ text: text.slice(offset, match.start), isMatch: false });
    parts.push({ text: text.slice(match.start, match.end), isMatch: true });
    offset = match.end;
  }
  parts.push({
    text: text.slice(offset, end) + (end < text.length ? ELLIPSIS : ""),
    isMatch: false,
  });
  if (isCut) parts[0].text = ELLIPSIS + parts[0].text;
  return parts
    .map((part) => ({ ...part, text: formatPassage(part.text) }))
    .filter((part) => part.text !== "");
}
