// One bulletin of the list, with its level, unread state and acknowledgement state.
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AcknowledgementBadge } from "@/components/acknowledgements/AcknowledgementBadge";
import { HAZARD_LEVELS } from "@/components/content/hazardLevels";
import { Badge, BadgeGroup, Row } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, typography, useTheme } from "@/theme";
import { formatTimeAgo, joinDetails } from "@/utils/format";

const DOT_SIZE = 8;

export function BulletinRow({ bulletin, now, isSelected, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const dotTop = spacing.md + (typography.rowTitle.lineHeight * fontScale - DOT_SIZE) / 2;
  const isUnread = !bulletin.readAt;
  return (
    <View>
      <Row
        title={bulletin.title}
        subtitle={joinDetails(
          isUnread && t("bulletins.unread"),
          formatTimeAgo(bulletin.publishedAt, now),
        )}
        isSelected={isSelected}
        onPress={onPress}
        style={styles.row}
      >
        <BadgeGroup>
          <Badge
            label={t(`bulletins.levels.${bulletin.level}`)}
            {...HAZARD_LEVELS[bulletin.level]}
          />
          <AcknowledgementBadge target={bulletin} />
        </BadgeGroup>
      </Row>
      {isUnread && (
        <View style={[styles.unreadDot, { top: dotTop, backgroundColor: colors.primary }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 26 },
  unreadDot: {
    position: "absolute",
    left: 10,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    pointerEvents: "none",
  },
});
