import * as fc from "fast-check";

import { listIndexSpellings } from "@/utils/search/indexText";
import { listSpellings } from "@/utils/search/spellings";
import { tokenizeText } from "@/utils/search/tokenizeText";
import { arbitraryPageText } from "@test/factories/arbitraryPageText";

/** Splits as FTS5's ascii tokenizer does, with the point as a token character. */
function splitTerms(spelling) {
  const terms = spelling.match(/[A-Za-z0-9.\u0080-\uffff]+/g) ?? [];
  return terms.map((term) => term.replace(/[A-Z]/g, (letter) => letter.toLowerCase()));
}

test("listIndexSpellings gives FTS5 the terms of tokenizeText", () => {
  fc.assert(
    fc.property(arbitraryPageText, (text) => {
      const expectedTerms = listSpellings(tokenizeText(text)).map((tokens) =>
        tokens.map((token) => token.term),
      );

      expect(listIndexSpellings(text).map(splitTerms)).toEqual(expectedTerms);
    }),
    { seed: 1, numRuns: 500 },
  );
});
