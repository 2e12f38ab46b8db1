import { compareTexts } from "@/utils/text/compareTexts";

test("compareTexts marks the replaced word on each side", () => {
  const { oldParts, newParts } = compareTexts("Maximum 250 kt", "Maximum 230 kt");

  expect([oldParts[1], newParts[1]]).toEqual([
    { text: "250", isChanged: true },
    { text: "230", isChanged: true },
  ]);
});

test("compareTexts elides the start of a long unchanged run", () => {
  const start = "a b c d e f g h i j k l m";

  expect(compareTexts(`${start} 1`, `${start} 2`).newParts[0].text).toBe("… h i j k l m");
});
