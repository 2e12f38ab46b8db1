// The brand gradient with its range rings, and the mark and name that go on it.
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { BrandMark } from "@/components/account/BrandMark";
import { Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";

const RING_RADII = [80, 150, 220, 290, 360, 430];

/** Fills its parent. */
export function BrandBackdrop({ ringScale = 1 }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.brandGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      {RING_RADII.map((radius) => radius * ringScale).map((radius) => (
        <View
          key={radius}
          style={[
            styles.ring,
            { top: 60 - radius, right: 20 - radius, width: 2 * radius, height: 2 * radius },
            { borderRadius: radius, borderColor: colors.brandLine },
          ]}
        />
      ))}
    </LinearGradient>
  );
}

/** A compact title has the name beside the mark, and no tagline. */
export function BrandTitle({ isCompact }) {
  const { colors, accents } = useTheme();
  return (
    <View style={isCompact ? styles.compactTitle : styles.title}>
      <View
        style={[
          styles.mark,
          !isCompact && styles.spacedMark,
          { backgroundColor: colors.brandMark },
        ]}
      >
        <BrandMark size={44} color={accents.blue.text} />
      </View>
      <Text role="heading" variant="display" color="onSolid" maxFontSizeMultiplier={1.2}>
        {t("common.appName")}
      </Text>
      {!isCompact && <Text color="onSolid">{t("account.tagline")}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: "hidden" },
  ring: { position: "absolute", borderWidth: 1 },
  title: { gap: spacing.xs },
  compactTitle: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  spacedMark: { marginBottom: spacing.md },
  mark: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
  },
});
