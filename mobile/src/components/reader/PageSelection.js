// The selected words of a page, with a handle at each end.
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { PageMarks } from "@/components/reader/PageMarks";
import { MIN_TOUCH_SIZE, useTheme } from "@/theme";
import { getSelectionEdge } from "@/utils/reader/selectionEdge";
import { getRangeBoxes } from "@/utils/text/selection";

const KNOB_SIZE = 14;
const STEM_WIDTH = 2;

/** Returns a touch target that starts at the edge's inner end and extends past its outer end. */
function getHandleFrame({ x, y, length, outward }) {
  const targetLength = Math.max(MIN_TOUCH_SIZE, length + KNOB_SIZE);
  const offset = (targetLength - length) / 2;
  const isRow = outward.y === 0;
  const [width, height] = isRow ? [targetLength, MIN_TOUCH_SIZE] : [MIN_TOUCH_SIZE, targetLength];
  const axis = isRow ? "row" : "column";
  return {
    left: x + outward.x * offset - width / 2,
    top: y + outward.y * offset - height / 2,
    width,
    height,
    flexDirection: outward.x + outward.y > 0 ? axis : `${axis}-reverse`,
  };
}

function SelectionHandle({ gesture, edge, testID }) {
  const fill = { backgroundColor: useTheme().colors.primary };
  return (
    <GestureDetector gesture={gesture}>
      <View testID={testID} collapsable={false} style={[styles.handle, getHandleFrame(edge)]}>
        <View style={[styles.stem, fill, { flexBasis: edge.length }]} />
        <View style={[styles.knob, fill]} />
      </View>
    </GestureDetector>
  );
}

export function PageSelection({ words, range, gestures, width, height }) {
  const { colors } = useTheme();
  return (
    <>
      <PageMarks
        testID="selection"
        boxes={getRangeBoxes(words, range)}
        style={{ backgroundColor: colors.pageSelection }}
      />
      <SelectionHandle
        testID="selection-start"
        gesture={gestures.startHandle}
        edge={getSelectionEdge(words, range.firstWord, true, { width, height })}
      />
      <SelectionHandle
        testID="selection-end"
        gesture={gestures.endHandle}
        edge={getSelectionEdge(words, range.lastWord, false, { width, height })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: "absolute", alignItems: "center" },
  stem: { minWidth: STEM_WIDTH, minHeight: STEM_WIDTH },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, margin: -1, borderRadius: KNOB_SIZE / 2 },
});
