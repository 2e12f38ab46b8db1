// The user's bulletins, newest first.
import { BulletinRow } from "@/components/bulletins/BulletinRow";
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { CardList, QueryView } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { useListBulletinsQuery } from "@/store/bulletins.store";

export function BulletinList({ selectedId, onSelect }) {
  const now = useNow();
  return (
    <QueryView query={useListBulletinsQuery()}>
      {(bulletins) =>
        bulletins.length === 0 ? (
          <EmptyCollection
            icon="megaphone"
            accent="sky"
            title={t("bulletins.empty")}
            hint={t("bulletins.emptyHint")}
          />
        ) : (
          <CardList>
            {bulletins.map((bulletin) => (
              <BulletinRow
                key={bulletin.id}
                bulletin={bulletin}
                now={now}
                isSelected={bulletin.id === selectedId}
                onPress={() => onSelect(bulletin.id)}
              />
            ))}
          </CardList>
        )
      }
    </QueryView>
  );
}
