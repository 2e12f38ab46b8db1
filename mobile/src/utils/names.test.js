import { getInitials } from "@/utils/names";

test.each([
  [" ana maria  ruiz ", "AR"],
  ["Sukarno", "S"],
  ["𠮷田 太郎", "𠮷太"],
  ["", ""],
])("getInitials of %j is %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
