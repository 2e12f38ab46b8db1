// A titled panel at the bottom of a phone, and in the centre of a tablet.
import { ScrollView, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { Text } from "@/components/ui/Text";
import { useWindowInsets } from "@/components/ui/WithoutInsets";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { radii, spacing, useTheme } from "@/theme";

/** With `isScrollable={false}` the sheet is tall, and its children bring their own list. */
export function BottomSheet({ isVisible, onClose, title, isScrollable = true, children }) {
  const { colors } = useTheme();
  const insets = useWindowInsets();
  const isTablet = useIsTablet();
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={onClose}
      style={isTablet ? styles.centered : styles.bottomAligned}
    >
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, borderColor: colors.border },
          isTablet ? styles.floating : safeArea,
          !isScrollable && styles.tall,
        ]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: "center" },
  bottomAligned: { justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxHeight: "85%",
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: "hidden",
  },
  floating: { maxWidth: 520, borderWidth: 1, borderRadius: radii.sheet },
  tall: { height: "85%" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
