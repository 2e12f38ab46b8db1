// The modal layer of BottomSheet and Dialog: a scrim that closes it, and room for the keyboard.
import { Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/theme";

export function Overlay({ isVisible, onClose, style, children }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType={isMotionReduced ? "none" : "fade"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is outside the app's root view, so gestures need their own root. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.content, style]}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { alignItems: "center", pointerEvents: "box-none" },
});
