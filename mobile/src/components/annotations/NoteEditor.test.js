import { renderAsync, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { NoteEditor } from "@/components/annotations/NoteEditor";

test.each([
  ["shows the quote in portrait", { width: 390, height: 844 }, 1],
  ["leaves the quote's space to the field in landscape", { width: 844, height: 390 }, 0],
])("%s", async (_name, windowSize, expectedCount) => {
  Dimensions.set({ window: { ...windowSize, fontScale: 1 } });

  await renderAsync(<NoteEditor quote="Start the APU" />);

  expect(screen.queryAllByText("Start the APU")).toHaveLength(expectedCount);
});
