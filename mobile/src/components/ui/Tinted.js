// Surfaces in an accent's tint with one strong edge: the plain card, a status card and a count tile.
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Announcement, needsAnnouncement } from "@/components/ui/Announcement";
import { Icon } from "@/components/ui/Icon";
import { IconSquare } from "@/components/ui/IconSquare";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";
import { fonts, radii, spacing, useTheme } from "@/theme";
import { joinDetails } from "@/utils/format";

const EDGE_WIDTH = 3;
// From this text size a tile takes a whole row, where one line is enough.
const SINGLE_LINE_FONT_SCALE = 1.35;

export function TintedCard({ accent = "blue", edge = "left", onPress, style, ...props }) {
  const colors = useTheme().accents[accent];
  const Container = onPress ? Touchable : View;
  const surface = { backgroundColor: colors.tint, borderColor: colors.border };
  const strongEdge =
    edge === "top"
      ? { borderTopWidth: EDGE_WIDTH, borderTopColor: colors.edge }
      : { borderLeftWidth: EDGE_WIDTH, borderLeftColor: colors.edge };
  return (
    <Container onPress={onPress} style={[styles.card, surface, strongEdge, style]} {...props} />
  );
}

export function StatusCard({
  title,
  subtitle,
  icon,
  accent = "blue",
  maxFontSizeMultiplier,
  children,
  ...props
}) {
  return (
    <TintedCard accent={accent} {...props}>
      <View style={styles.row}>
        <IconSquare icon={icon} accent={accent} />
        <View style={styles.texts}>
          <Text
            variant="rowTitle"
            accent={accent}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.title}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" accent={accent} maxFontSizeMultiplier={maxFontSizeMultiplier}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {props.onPress && <Icon name="chevron-forward" size={18} />}
      </View>
      {children}
      {needsAnnouncement(props) && <Announcement message={joinDetails(title, subtitle)} />}
    </TintedCard>
  );
}

/** A `value` of null is not known yet. */
export function Tile({ label, value, icon, accent = "blue", onPress }) {
  const { fontScale } = useWindowDimensions();
  const isSingleLine = Boolean(icon) && fontScale >= SINGLE_LINE_FONT_SCALE;
  const labelText = (
    <Text variant="label" color="textSecondary" style={isSingleLine && styles.texts}>
      {label}
    </Text>
  );
  return (
    <TintedCard
      accessible
      aria-label={`${label}: ${value ?? t("common.loading")}`}
      accent={accent}
      edge="top"
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.tileFigure}>
        {icon && <IconSquare icon={icon} accent={accent} />}
        {isSingleLine && labelText}
        {value === null ? (
          <Skeleton width={24} height={22} />
        ) : (
          <Text variant="figure" accent={accent}>
            {value}
          </Text>
        )}
      </View>
      {!isSingleLine && labelText}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  title: { fontFamily: fonts.bold },
  tile: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md, paddingVertical: 10 },
  tileFigure: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
});
