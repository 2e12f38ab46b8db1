// The modal layer of sheets, dialogs and drawers: a scrim that closes it, and room for the keyboard.
//
// An overlay inside another one is a second layer of the same native modal. When two stacked modals
// close together, iOS dismisses only the upper one, and the lower one goes on blocking every touch.
import { createContext, useContext, useLayoutEffect, useState } from "react";
import { Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { CanOpenKeyboardContext } from "@/components/ui/Input";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useTheme } from "@/theme";

// Android gives a modal's window the input focus shortly after `onShow`, and reports no event for it.
export const WINDOW_FOCUS_DELAY_MS = 200;

/** The height at the top of the window that no overlay covers. */
export const OverlayOffsetContext = createContext(0);

/** An element to draw over every overlay, whose native modal covers the rest of the app. */
export const OverlayNoticeContext = createContext(null);

const SetUpperLayerContext = createContext(null);

function Layer({ isCovered = false, onClose, style, children }) {
  const { colors } = useTheme();
  const top = useContext(OverlayOffsetContext);
  const notice = useContext(OverlayNoticeContext);
  return (
    <View
      aria-hidden={isCovered}
      inert={isCovered}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.scrim, { top, backgroundColor: colors.scrim }]} />
      <KeyboardAvoidingView
        testID="overlay-content"
        behavior="padding"
        style={[styles.content, { marginTop: top }, style]}
      >
        {children}
      </KeyboardAvoidingView>
      {notice && !isCovered && <View style={[styles.notice, { top }]}>{notice}</View>}
    </View>
  );
}

function ModalOverlay(layer) {
  const isMotionReduced = useReducedMotion();
  const [upperLayer, setUpperLayer] = useState(null);
  const [isShown, setIsShown] = useState(false);
  const hasWindowFocus = useDebouncedValue(isShown, WINDOW_FOCUS_DELAY_MS);
  return (
    <Modal
      aria-label={(upperLayer ?? layer).label}
      onShow={() => setIsShown(true)}
      onRequestClose={(upperLayer ?? layer).onClose}
      animationType={isMotionReduced ? "none" : "fade"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is outside the app's root view, so gestures need their own root. */}
      <GestureHandlerRootView style={styles.fill}>
        <CanOpenKeyboardContext value={Platform.OS !== "android" || hasWindowFocus}>
          <SetUpperLayerContext value={setUpperLayer}>
            <Layer {...layer} isCovered={upperLayer !== null} />
          </SetUpperLayerContext>
          {upperLayer && <Layer {...upperLayer} />}
        </CanOpenKeyboardContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

// The layer gets its props one commit late, which would move the caret of an input whose `value`
// comes from outside it. Such an input takes `defaultValue`.
function NestedOverlay({ setUpperLayer, layer }) {
  useLayoutEffect(() => {
    setUpperLayer(layer);
    return () => setUpperLayer(null);
  }, [layer, setUpperLayer]);
  return null;
}

/** `label` names the overlay for screen readers. */
export function Overlay({ isVisible, ...layer }) {
  const setUpperLayer = useContext(SetUpperLayerContext);
  if (!isVisible) return null;
  if (setUpperLayer) return <NestedOverlay setUpperLayer={setUpperLayer} layer={layer} />;
  return <ModalOverlay {...layer} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  notice: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  content: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
});
