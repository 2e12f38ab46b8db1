// A screen's title bar. `children` are its trailing actions, or its whole content with no `title`.
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";

const MIN_HEIGHT = 68;

export function Header({ title, subtitle, onBack, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        (onBack || onClose) && styles.withLeadingButton,
        {
          minHeight: MIN_HEIGHT + insets.top,
          paddingTop: spacing.sm + insets.top,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t("common.close")} onPress={onClose} />}
      {title ? (
        <View style={styles.titles}>
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
  withLeadingButton: { paddingLeft: spacing.xs },
  titles: { flex: 1 },
});
