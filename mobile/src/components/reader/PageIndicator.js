// The current page's printed label and position. It opens the page field.
import { useState } from "react";
import { StyleSheet } from "react-native";

import { JumpSheet } from "@/components/reader/JumpSheet";
import { useReader } from "@/components/reader/ReaderContext";
import { Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";
import { joinDetails } from "@/utils/format";

export function PageIndicator({ page, isLabelOnly = false }) {
  const { pages } = useReader();
  const { colors } = useTheme();
  const [isJumping, setIsJumping] = useState(false);
  const { label } = pages[page - 1];
  const values = { label, page, pageCount: pages.length };
  const position = t("reader.page.position", values);
  const text = label === String(page) ? position : joinDetails(label, position);

  return (
    <>
      <Touchable
        aria-label={t("reader.jump.open", values)}
        onPress={() => setIsJumping(true)}
        style={[styles.indicator, { backgroundColor: colors.surfaceMuted }]}
      >
        <Text
          variant="compact"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          <Text variant="rowTitle">{label}</Text>
          {!isLabelOnly && text.slice(label.length)}
        </Text>
      </Touchable>
      {isJumping && <JumpSheet currentPage={page} onClose={() => setIsJumping(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 220,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
});
