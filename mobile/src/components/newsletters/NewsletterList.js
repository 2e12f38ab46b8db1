// The user's newsletters, newest first.
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { Badge, BadgeGroup, CardList, QueryView, Row } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { useListNewslettersQuery } from "@/store/newsletters.store";
import { formatTimeAgo, joinDetails } from "@/utils/format";

export function NewsletterList({ selectedId, onSelect }) {
  const now = useNow();
  const renderRow = ({ id, title, subtitle, publishedAt, readAt }) => (
    <Row
      key={id}
      icon="newspaper"
      accent="indigo"
      title={title}
      subtitle={joinDetails(subtitle, formatTimeAgo(publishedAt, now))}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    >
      {!readAt && (
        <BadgeGroup>
          <Badge accent="indigo" label={t("bulletins.unread")} />
        </BadgeGroup>
      )}
    </Row>
  );
  return (
    <QueryView query={useListNewslettersQuery()}>
      {(newsletters) =>
        newsletters.length > 0 ? (
          <CardList>{newsletters.map(renderRow)}</CardList>
        ) : (
          <EmptyCollection
            icon="newspaper"
            accent="indigo"
            title={t("newsletters.empty")}
            hint={t("newsletters.emptyHint")}
          />
        )
      }
    </QueryView>
  );
}
