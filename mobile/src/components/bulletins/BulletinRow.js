// One bulletin of the list, with its level, unread state and acknowledgement state.
import { StyleSheet, View } from "react-native";

import { AcknowledgementBadge } from "@/components/acknowledgements/AcknowledgementBadge";
import { HAZARD_LEVELS } from "@/components/content/hazardLevels";
import { Badge, BadgeGroup, Row } from "@/components/ui";
import { t } from "@/i18n";
import { useTheme } from "@/theme";
import { formatTimeAgo, joinDetails } from "@/utils/format";

export function BulletinRow({ bulletin, now, isSelected, onPress }) {
  const { colors } = useTheme();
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
      {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 26 },
  unreadDot: {
    position: "absolute",
    top: 18,
    left: 10,
    width: 8,
    height: 8,
    borderRadius: 4,
    pointerEvents: "none",
  },
});
