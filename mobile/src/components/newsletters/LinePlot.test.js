import { renderAsync, screen } from "@testing-library/react-native";

import { LinePlot } from "@/components/newsletters/LinePlot";

// Empty, or a move and then only commands and numbers.
const VALID_PATH = /^\s*(M[-\d.,e\sMLHVCQZ]*)?$/i;

function createSeries(values) {
  return { points: values.map((value, index) => ({ date: `2026-0${index + 1}-01`, value })) };
}

// A browser skips an invalid path, but react-native-svg throws on Android.
test.each([
  ["a single point", [[4]]],
  ["a constant zero", [[0, 0, 0]]],
  ["series of different lengths", [[-3, 2, 8], [5]]],
])("%s gives valid SVG paths", async (_name, valueLists) => {
  await renderAsync(<LinePlot series={valueLists.map(createSeries)} width={320} />);

  const paths = screen.UNSAFE_root.findAllByType("RNSVGPath").map(({ props }) => props.d);

  expect(paths).not.toHaveLength(0);
  expect(paths.filter((path) => !VALID_PATH.test(path))).toEqual([]);
});
