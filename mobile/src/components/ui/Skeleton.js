// Placeholders in the shape of content that is loading. They are static: local reads are brief.
import { StyleSheet, View } from "react-native";

import { CardList } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { t } from "@/i18n";
import { radii, spacing, useTheme } from "@/theme";

export function Skeleton({ width = "100%", height = 12, style }) {
  const { colors } = useTheme();
  return <View style={[styles.block, { width, height, backgroundColor: colors.border }, style]} />;
}

export function SkeletonList({ rowCount = 4 }) {
  return (
    <CardList accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} leading={<Skeleton width={36} height={36} />}>
          <Skeleton width="70%" height={14} />
          <Skeleton width="45%" style={styles.secondLine} />
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.badge },
  secondLine: { marginTop: spacing.sm },
});
