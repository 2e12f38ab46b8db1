// The frame of a screen. Header and Footer take the top and bottom safe areas.
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme";

export function Screen({ avoidsKeyboard = false, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  if (!avoidsKeyboard) return <View style={[styles.screen, frame, style]}>{children}</View>;

  // The keyboard covers the bottom safe area, which the content has already reserved.
  // `automaticOffset` measures what lies above the screen, such as the demo's banner.
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, frame, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
