// The user's bulletins or newsletters, newest first. One list serves both sections, so that the
// control in its header keeps a screen reader's focus when the section changes.
import { useCallback } from "react";

import { BulletinRow } from "@/components/bulletins/BulletinRow";
import { NewsletterRow } from "@/components/newsletters/NewsletterRow";
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { QueryView, VirtualCardList } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useRefresh } from "@/hooks/useRefresh";
import { t } from "@/i18n";

const APPEARANCE_BY_SECTION = {
  bulletins: { icon: "megaphone", accent: "sky" },
  newsletters: { icon: "newspaper", accent: "indigo" },
};

export function SafetyList({ section, query, header, selectedId, onSelect }) {
  const now = useNow();

  const renderRow = useCallback(
    (item) => {
      const props = { now, isSelected: item.id === selectedId, onPress: () => onSelect(item.id) };
      return section === "bulletins" ? (
        <BulletinRow bulletin={item} {...props} />
      ) : (
        <NewsletterRow newsletter={item} {...props} />
      );
    },
    [section, now, selectedId, onSelect],
  );

  const renderEmptyState = () => (
    <EmptyCollection
      {...APPEARANCE_BY_SECTION[section]}
      title={t(`${section}.empty`)}
      hint={t(`${section}.emptyHint`)}
    />
  );

  return (
    <VirtualCardList
      items={query.currentData ?? []}
      renderRow={renderRow}
      header={header}
      emptyState={<QueryView query={query}>{renderEmptyState}</QueryView>}
      {...useRefresh()}
    />
  );
}
