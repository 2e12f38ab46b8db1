// Home's counts. Acknowledgements span features and have no tab, so their tile opens its one item,
// or a sheet of them.
import { useRouter } from "expo-router";
import { useState } from "react";

import { AttentionList } from "@/components/home/AttentionList";
import { BottomSheet, Columns, Tile } from "@/components/ui";
import { t } from "@/i18n";

export function CountTiles({ summary: { tiles, attentionItems } }) {
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingItems = attentionItems.filter((item) => item.needsAcknowledgement);

  function openItem(href) {
    setIsSheetOpen(false);
    router.push(href);
  }

  function openPendingItems() {
    if (pendingItems.length === 1) openItem(pendingItems[0].href);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Columns>
        <Tile
          label={t("acknowledgements.pending")}
          value={pendingItems.length}
          icon="checkmark-circle"
          onPress={pendingItems.length > 0 ? openPendingItems : undefined}
        />
        {tiles.map(({ href, ...tile }) => (
          <Tile key={href} {...tile} onPress={() => router.navigate(href)} />
        ))}
      </Columns>
      <BottomSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("acknowledgements.pending")}
      >
        <AttentionList items={pendingItems} onOpen={openItem} />
      </BottomSheet>
    </>
  );
}
