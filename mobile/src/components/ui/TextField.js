// A labelled text input. Other props, `ref` included, go to the TextInput.
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/ui/Field";
import { Input } from "@/components/ui/Input";
import { radii, spacing, useTheme } from "@/theme";

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors, accents } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.borderStrong;
  const borderColor = error ? accents.red.edge : validBorderColor;
  const ring = (isFocused || Boolean(error)) && { boxShadow: `0 0 0 1px ${borderColor}` };

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }, ring]}>
        <Input
          aria-label={label}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 48,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  input: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: "top" },
});
