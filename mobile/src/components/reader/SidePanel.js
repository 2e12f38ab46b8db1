// A panel beside the pages: a sidebar where there is room, and otherwise a drawer over them.
import { StyleSheet, View } from "react-native";
import Animated, { SlideInLeft, SlideInRight } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui";
import { Overlay } from "@/components/ui/Overlay";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";

const SLIDE_DURATION_MS = 200;

export function SidePanel({ side, isDocked, header, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLeft = side === "left";
  const surface = [
    { backgroundColor: isLeft ? colors.surface : colors.background, borderColor: colors.border },
    isLeft ? styles.left : styles.right,
  ];
  const content = (
    <>
      <View style={styles.header}>
        <View style={styles.fill}>{header}</View>
        {!isDocked && <IconButton icon="close" label={t("common.close")} onPress={onClose} />}
      </View>
      <View style={styles.fill}>{children}</View>
    </>
  );
  if (isDocked) return <View style={[styles.sidebar, surface]}>{content}</View>;

  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: isLeft ? insets.left : 0,
    paddingRight: isLeft ? 0 : insets.right,
  };
  return (
    <Overlay
      isVisible
      label={t(isLeft ? "reader.panels" : "reader.notes.title")}
      onClose={onClose}
      style={{ alignItems: isLeft ? "flex-start" : "flex-end" }}
    >
      <Animated.View
        entering={(isLeft ? SlideInLeft : SlideInRight).duration(SLIDE_DURATION_MS)}
        style={[styles.drawer, surface, safeArea]}
      >
        {content}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 276 },
  drawer: { flex: 1, width: "86%", maxWidth: 380 },
  left: { borderRightWidth: 1 },
  right: { borderLeftWidth: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.md },
  fill: { flex: 1 },
});
