// The box that a picture or video fills, and the notice that takes its place when it cannot.
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { radii, spacing, useTheme } from "@/theme";

const MAX_WINDOW_HEIGHT_FRACTION = 0.55;
const WIDESCREEN = { width: 16, height: 9 };

/** Has the proportions of `size`, and narrows where it would be taller than the window allows. */
export function MediaFrame({ size = WIDESCREEN, children }) {
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const aspectRatio = size.width / size.height;
  const frame = {
    aspectRatio,
    maxWidth: windowHeight * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio,
    backgroundColor: colors.readerCanvas,
    borderColor: colors.border,
  };
  return <View style={[styles.frame, frame]}>{children}</View>;
}

export function MediaNotice({ icon, title, children }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surfaceMuted, borderColor: colors.border };
  return (
    <View style={[styles.frame, styles.notice, surface]}>
      <Icon name={icon} size={32} />
      <Text variant="rowTitle" align="center">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    alignSelf: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radii.card,
  },
  notice: {
    minHeight: 200,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
});
