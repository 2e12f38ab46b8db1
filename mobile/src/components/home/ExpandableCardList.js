// A list inside Home's scroll view, where it cannot be virtualized, so it grows on request.
import { useState } from "react";

import { CardList, Row } from "@/components/ui";
import { t } from "@/i18n";

const INITIAL_ITEM_COUNT = 10;

/** `renderRow` returns an element with a key. */
export function ExpandableCardList({ items, renderRow }) {
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  const hiddenCount = items.length - shownCount;
  return (
    <CardList>
      {items.slice(0, shownCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Row
          title={t("home.showMore")}
          subtitle={t("home.hiddenCount", { count: hiddenCount })}
          icon="chevron-down"
          accent="slate"
          trailing={null}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
    </CardList>
  );
}
