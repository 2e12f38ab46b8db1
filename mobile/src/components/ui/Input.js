// A text input with no frame, whose text, caret and keyboard follow the theme.
import { StyleSheet, TextInput } from "react-native";

import { fonts, typography, useTheme } from "@/theme";

export function Input({ style, ...props }) {
  const { colors, isHighContrast } = useTheme();
  return (
    <TextInput
      keyboardAppearance={isHighContrast ? "dark" : "light"}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
