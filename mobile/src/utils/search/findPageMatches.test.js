import * as fc from "fast-check";

import { createMatchFinder, findPageMatches } from "@/utils/search/findPageMatches";
import { MATCH_MODE } from "@/utils/search/parseQuery";
import { formatTerms } from "@/utils/search/spellings";
import { tokenizeText } from "@/utils/search/tokenizeText";
import { arbitraryPageText } from "@test/factories/arbitraryPageText";
import { createPageText, getWordBox } from "@test/factories/pageText";

function findBoxes(text, query, matchMode = MATCH_MODE.PHRASE) {
  return findPageMatches(createPageText(text), { query, matchMode }).map((match) => match.boxes);
}

describe("findPageMatches", () => {
  test.each([
    ["a ligature", "check the ﬂaps", "flaps"],
    ["an accent", "avant le décollage", "decollage"],
    ["another letter case", "thrust lever IDLE", "idle"],
    ["a hyphen", "before the take-off", "takeoff"],
  ])("returns the box of a word with %s", (_, text, query) => {
    expect(findBoxes(text, query)).toEqual([[getWordBox(0, 2)]]);
  });

  test("returns a box on each line for a word with a line-end hyphen", () => {
    expect(findBoxes("exterior in-\nspection done", "inspection")).toEqual([
      [getWordBox(0, 1), getWordBox(1, 0)],
    ]);
  });

  test("merges the boxes of a phrase on one line", () => {
    const [left, top] = getWordBox(0, 1);
    const [, , right, bottom] = getWordBox(0, 2);

    expect(findBoxes("an engine fire warning", "engine fire")).toEqual([
      [[left, top, right, bottom]],
    ]);
  });

  test("returns one match where several spellings match the same word", () => {
    expect(findBoxes("take-off", "take-off")).toHaveLength(1);
  });

  test("returns each word in all-words mode", () => {
    expect(findBoxes("snow limits crosswind", "crosswind snow", MATCH_MODE.ALL_WORDS)).toEqual([
      [getWordBox(0, 0)],
      [getWordBox(0, 2)],
    ]);
  });

  test("finds a word after characters that fold to another length", () => {
    expect(findBoxes("Straße ﷺ de\u0301collage idle", "idle")).toEqual([[getWordBox(0, 3)]]);
  });

  test("finds a phrase that starts inside a near match", () => {
    const findMatches = createMatchFinder({ query: "ab ab", matchMode: MATCH_MODE.PHRASE });

    expect(findMatches("a b ab ab")).toEqual([{ start: 4, end: 9 }]);
  });

  test("finds any two consecutive tokens of any text", () => {
    fc.assert(
      fc.property(arbitraryPageText, fc.nat(), (text, seed) => {
        const tokens = tokenizeText(text);
        fc.pre(tokens.length >= 2);
        const index = seed % (tokens.length - 1);
        const query = formatTerms(tokens.slice(index, index + 2));

        const matches = createMatchFinder({ query, matchMode: MATCH_MODE.PHRASE })(text);

        expect(matches).not.toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test("marks a match on a heading line", () => {
    const pageText = createPageText("no fire\nFIRE", { headingLines: [1] });

    const matches = findPageMatches(pageText, { query: "fire", matchMode: MATCH_MODE.PHRASE });

    expect(matches.map((match) => match.isHeading)).toEqual([false, true]);
  });
});
