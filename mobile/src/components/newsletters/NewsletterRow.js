// One newsletter of the list, with its unread state.
import { Badge, BadgeGroup, Row } from "@/components/ui";
import { t } from "@/i18n";
import { formatTimeAgo, joinDetails } from "@/utils/format";

export function NewsletterRow({ newsletter, now, isSelected, onPress }) {
  const { title, subtitle, publishedAt, readAt } = newsletter;
  return (
    <Row
      icon="newspaper"
      accent="indigo"
      title={title}
      subtitle={joinDetails(subtitle, formatTimeAgo(publishedAt, now))}
      isSelected={isSelected}
      onPress={onPress}
    >
      {!readAt && (
        <BadgeGroup>
          <Badge accent="indigo" label={t("bulletins.unread")} />
        </BadgeGroup>
      )}
    </Row>
  );
}
