// Tinted boxes over a page image, for search matches, highlights and the selection.
import { StyleSheet, View } from "react-native";

/** Positions a view on a box, which is [left, top, right, bottom] in fractions of the page. */
export function getBoxStyle([left, top, right, bottom]) {
  return {
    position: "absolute",
    left: `${left * 100}%`,
    top: `${top * 100}%`,
    width: `${(right - left) * 100}%`,
    height: `${(bottom - top) * 100}%`,
  };
}

/** An outline, because Android draws no `boxShadow` before version 9. */
export function getOutlineStyle(color) {
  return { outlineColor: color, outlineStyle: "solid", outlineWidth: 2 };
}

export function PageMarks({ boxes, style, testID }) {
  return boxes.map((box, index) => (
    <View key={index} testID={testID} style={[getBoxStyle(box), styles.mark, style]} />
  ));
}

const styles = StyleSheet.create({
  mark: { borderRadius: 2, pointerEvents: "none" },
});
