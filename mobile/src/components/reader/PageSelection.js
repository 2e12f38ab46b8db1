// The selected words of a page, with a handle at each end.
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { PageMarks } from "@/components/reader/PageMarks";
import { MIN_TOUCH_SIZE, useTheme } from "@/theme";
import { getRangeBoxes } from "@/utils/text/selection";

const KNOB_SIZE = 14;
const STEM_WIDTH = 2;

/** The start handle extends above its line and the end handle below, so they never overlap. */
function SelectionHandle({ gesture, isStart, box, width, height }) {
  const { colors } = useTheme();
  const [left, top, right, bottom] = box;
  const lineHeight = (bottom - top) * height;
  const targetHeight = Math.max(MIN_TOUCH_SIZE, lineHeight + KNOB_SIZE);
  const frame = {
    left: (isStart ? left : right) * width - MIN_TOUCH_SIZE / 2,
    top: isStart ? bottom * height - targetHeight : top * height,
    height: targetHeight,
    flexDirection: isStart ? "column-reverse" : "column",
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={isStart ? "selection-start" : "selection-end"}
        collapsable={false}
        style={[styles.handle, frame]}
      >
        <View style={{ width: STEM_WIDTH, height: lineHeight, backgroundColor: colors.primary }} />
        <View style={[styles.knob, { backgroundColor: colors.primary }]} />
      </View>
    </GestureDetector>
  );
}

export function PageSelection({ words, range, gestures, ...size }) {
  const { colors } = useTheme();
  return (
    <>
      <PageMarks
        testID="selection"
        boxes={getRangeBoxes(words, range)}
        style={{ backgroundColor: colors.pageSelection }}
      />
      <SelectionHandle
        gesture={gestures.startHandle}
        box={words[range.firstWord].box}
        isStart
        {...size}
      />
      <SelectionHandle gesture={gestures.endHandle} box={words[range.lastWord].box} {...size} />
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: "absolute", width: MIN_TOUCH_SIZE, alignItems: "center" },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, marginVertical: -1, borderRadius: KNOB_SIZE / 2 },
});
