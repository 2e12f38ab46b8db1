import { createPageText, getWordBox } from "@test/factories/pageText";

import { findPageMatches } from "@/utils/search/findPageMatches";
import { MATCH_MODE } from "@/utils/search/parseQuery";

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

  test("marks a match on a heading line", () => {
    const pageText = createPageText("no fire\nFIRE", { headingLines: [1] });

    const matches = findPageMatches(pageText, { query: "fire", matchMode: MATCH_MODE.PHRASE });

    expect(matches.map((match) => match.isHeading)).toEqual([false, true]);
  });
});
