// A fast-check arbitrary for text that mixes the characters for which the tokenizer has a rule.
import * as fc from "fast-check";

const fragment = fc.constantFrom(
  ...["take", "Off", "a", "1", "000", "é", "e\u0301", "ß", "ﬁ", "火", "ｶﾞ", "゛", "ك", "½", "😀"],
  ...[" ", " ", "\n", "-", "-\n", "\u00ad", "\u2010\n", ".", ",", "'", "’", "_", "(", "•"],
);

export const arbitraryPageText = fc
  .array(fragment, { minLength: 5, maxLength: 30 })
  .map((fragments) => fragments.join(""));
