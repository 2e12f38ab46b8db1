// How much of a long FlatList is mounted, and in what steps.
import { useWindowDimensions } from "react-native";

// Rows are about 100 points high, and the header and the tab bar take a part of the window.
const WINDOW_HEIGHT_PER_ROW = 120;
// FlatList's defaults are 21 viewport heights, in batches of 10 rows that each block touches.
const WINDOW_SIZE = 7;
const BATCH_ROW_COUNT = 5;

/** Returns FlatList props whose first render is one screenful of rows. */
export function useListWindow() {
  const { height } = useWindowDimensions();
  return {
    initialNumToRender: Math.round(height / WINDOW_HEIGHT_PER_ROW),
    maxToRenderPerBatch: BATCH_ROW_COUNT,
    windowSize: WINDOW_SIZE,
  };
}
