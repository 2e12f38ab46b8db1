import { findPages } from "@/utils/reader/findPages";

const PAGES = ["Cover", "iii", "iv", "1", "2", "3\u201312", "7"].map((label, index) => ({
  page: index + 1,
  label,
}));

test.each([
  ["a chapter label", "3-12", [6]],
  ["a label with spaces", " 3 - 12 ", [6]],
  ["a Roman numeral in another letter case", "IV", [3]],
  ["a position that is no label", "5", [5]],
  ["a label before the equal position", "2", [5, 2]],
  ["a page whose label equals its position once", "7", [7]],
  ["no page for a position past the end", "8", []],
  ["no page for position zero", "0", []],
  ["no page for an empty input", "  ", []],
])("findPages returns %s", (_name, input, expectedPages) => {
  expect(findPages(PAGES, input).map(({ page }) => page)).toEqual(expectedPages);
});
