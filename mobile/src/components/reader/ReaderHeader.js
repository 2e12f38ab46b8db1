// The title, revision and effective date, which stay visible in fullscreen too.
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { describeRevision } from "@/components/library/describeRevision";
import { useReader } from "@/components/reader/ReaderContext";
import { Header, IconButton, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";

// In a narrow pane, the document's code replaces a title that would need a second line.
const MAX_COMPACT_TITLE_LENGTH = 18;

export function ReaderHeader({ frame, isCompact, children }) {
  const { document, revision } = useReader();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAbbreviated = isCompact && document.title.length > MAX_COMPACT_TITLE_LENGTH;
  const title = (isAbbreviated && document.code) || document.title;

  if (!frame.isFullscreen) {
    return (
      <Header
        title={title}
        subtitle={describeRevision(revision)}
        onBack={frame.onBack}
        onClose={frame.onClose}
      >
        {children}
        <IconButton
          icon="expand-outline"
          label={t("reader.enterFullscreen")}
          onPress={frame.onToggleFullscreen}
        />
      </Header>
    );
  }

  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.strip, surface, { paddingTop: spacing.xs + insets.top }]}>
      <View style={styles.titles}>
        <Text role="heading" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.5}>
          {describeRevision(revision)}
        </Text>
      </View>
      {children}
      <IconButton
        icon="contract-outline"
        label={t("reader.exitFullscreen")}
        onPress={frame.onToggleFullscreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
  },
  titles: { flex: 1 },
});
