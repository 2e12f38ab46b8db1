// A text input with no frame, whose text, caret and keyboard follow the theme.
import { createContext, useContext, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { fonts, typography, useTheme } from "@/theme";

/** False in a window that lacks the input focus, where Android ignores a request for the keyboard. */
export const CanOpenKeyboardContext = createContext(true);

export function Input({ ref, autoFocus = false, style, ...props }) {
  const { colors, isHighContrast } = useTheme();
  const inputRef = useRef(null);
  const canOpenKeyboard = useContext(CanOpenKeyboardContext);
  const [isFocusDeferred] = useState(autoFocus && !canOpenKeyboard);

  useImperativeHandle(ref, () => inputRef.current, []);
  useEffect(() => {
    if (isFocusDeferred && canOpenKeyboard) inputRef.current.focus();
  }, [canOpenKeyboard, isFocusDeferred]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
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
