import * as fc from "fast-check";

import { JOINT, tokenizeText } from "@/utils/search/tokenizeText";

function getTerms(text) {
  return tokenizeText(text).map((token) => token.term);
}

describe("tokenizeText", () => {
  test.each([
    ["letter case", "Engine FIRE", ["engine", "fire"]],
    ["precomposed accents", "DÉCOLLAGE Höhe", ["decollage", "hohe"]],
    ["combining accents", "de\u0301collage", ["decollage"]],
    ["ligatures", "ﬁre ﬂap", ["fire", "flap"]],
    ["letters without a decomposition", "Straße Tromsø", ["strasse", "tromso"]],
    ["full-width forms", "ＶＲ１", ["vr1"]],
    ["Arabic presentation forms and vowels", "ﻛﺘﺎﺏ كِتَاب", ["كتاب", "كتاب"]],
    ["Arabic digits", "٢٥٠", ["250"]],
    ["half-width kana", "ｶﾞｽ", getTerms("ガス")],
  ])("normalizes %s", (_, text, expectedTerms) => {
    expect(getTerms(text)).toEqual(expectedTerms);
  });

  test("keeps a point between digits inside the term", () => {
    expect(getTerms("See 8.3.2. Then 1.5")).toEqual(["see", "8.3.2", "then", "1.5"]);
  });

  test("splits at a dot leader", () => {
    expect(getTerms("LEVER......IDLE")).toEqual(["lever", "idle"]);
  });

  test("makes each Japanese character a token", () => {
    expect(getTerms("APU火災時")).toEqual(["apu", "火", "災", "時"]);
  });

  test("does not merge a superscript into a number", () => {
    expect(getTerms("10²")).toEqual(["10", "2"]);
  });

  test.each([
    ["take-off", JOINT.COMPOUND],
    ["1,000", JOINT.COMPOUND],
    ["in-\nspection", JOINT.LINE_BREAK],
    ["3-12", JOINT.NONE],
    ["1,5", JOINT.NONE],
    ["V1/VR", JOINT.NONE],
  ])("gives the second token of %j the joint %s", (text, expectedJoint) => {
    expect(tokenizeText(text)[1].joint).toBe(expectedJoint);
  });

  test("returns offsets into the original text", () => {
    expect(tokenizeText("(ﬁré) x")[0]).toMatchObject({ term: "fire", start: 1, end: 4 });
  });

  test("returns only terms that FTS5 reads as one token", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => {
        for (const term of getTerms(text)) expect(term).toMatch(/^[a-z0-9.\u0080-\uffff]+$/);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
