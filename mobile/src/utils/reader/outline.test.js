import { findSectionIndex, listAncestorIndexes, listVisibleEntries } from "@/utils/reader/outline";

const OUTLINE = [
  { title: "Limitations", level: 0, page: 2 },
  { title: "Engines", level: 0, page: 5 },
  { title: "Engine Fire", level: 1, page: 5 },
  { title: "On the ground", level: 2, page: 7 },
  { title: "APU Fire", level: 1, page: 9 },
  { title: "Fuel", level: 0, page: 12 },
];

function listVisibleTitles(expandedIndexes) {
  return listVisibleEntries(OUTLINE, new Set(expandedIndexes)).map(({ title }) => title);
}

test.each([
  [1, -1],
  [4, 0],
  [5, 2],
  [99, 5],
])("findSectionIndex maps page %i to entry %i", (page, expectedIndex) => {
  expect(findSectionIndex(OUTLINE, page)).toBe(expectedIndex);
});

test("listAncestorIndexes skips preceding siblings and their children", () => {
  expect(listAncestorIndexes(OUTLINE, 4)).toEqual([1]);
});

test("listVisibleEntries lists the direct children of an expanded entry", () => {
  expect(listVisibleTitles([1])).toEqual([
    "Limitations",
    "Engines",
    "Engine Fire",
    "APU Fire",
    "Fuel",
  ]);
});

test("listVisibleEntries hides an expanded entry inside a collapsed one", () => {
  expect(listVisibleTitles([2])).toEqual(["Limitations", "Engines", "Fuel"]);
});
