// Items that need the user, each of which opens its own screen. The list lies inside another scroll
// view, so it grows on request and not by virtualization.
import { useState } from "react";

import { CardList, Row } from "@/components/ui";
import { t } from "@/i18n";

const INITIAL_ITEM_COUNT = 10;

export function AttentionList({ items, onOpen }) {
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  const hiddenCount = items.length - shownCount;
  return (
    <CardList>
      {items.slice(0, shownCount).map(({ href, title, subtitle, icon, accent }) => (
        <Row
          key={href}
          title={title}
          subtitle={subtitle}
          icon={icon}
          accent={accent}
          onPress={() => onOpen(href)}
        />
      ))}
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
