import * as fc from "fast-check";

import { markDifferences } from "@/utils/reports/markDifferences";

test("markDifferences marks only the words that the other text lacks", () => {
  expect(markDifferences("Stopped at N4 today", "Stopped at N5 today")).toEqual([
    { text: "Stopped at ", isChanged: false },
    { text: "N4", isChanged: true },
    { text: " today", isChanged: false },
  ]);
});

test("markDifferences returns every character of the text", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom("a", "b", " ", "\n", "😀"),
    size: "medium",
  });
  const property = fc.property(textArbitrary, textArbitrary, (text, otherText) => {
    const parts = markDifferences(text, otherText);
    expect(parts.map((part) => part.text).join("")).toBe(text);
  });

  fc.assert(property, { seed: 1 });
});
