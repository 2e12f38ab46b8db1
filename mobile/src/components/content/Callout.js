// A hazard callout: caution, warning or critical.
import { StyleSheet, View } from "react-native";

import { HAZARD_LEVELS } from "@/components/content/hazardLevels";
import { RichText } from "@/components/content/RichText";
import { Icon, Text, TintedCard } from "@/components/ui";
import { t } from "@/i18n";
import { fonts, spacing, useTheme } from "@/theme";

export function Callout({ level, html }) {
  const { accent, icon, isSolid } = HAZARD_LEVELS[level];
  const { solid } = useTheme().accents[accent];
  const solidSurface = { backgroundColor: solid, borderColor: solid, borderLeftColor: solid };
  const foreground = isSolid ? { color: "onSolid" } : { accent };
  return (
    <TintedCard accent={accent} style={[styles.callout, isSolid && solidSurface]}>
      <View style={styles.heading}>
        <Icon name={icon} size={16} maxFontSizeMultiplier={1.7} {...foreground} />
        <Text variant="label" style={styles.level} {...foreground}>
          {t(`bulletins.levels.${level}`)}
        </Text>
      </View>
      <RichText html={html} color={isSolid ? "onSolid" : "text"} />
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  callout: { gap: spacing.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
  level: { fontFamily: fonts.bold, letterSpacing: 0.5, textTransform: "uppercase" },
});
