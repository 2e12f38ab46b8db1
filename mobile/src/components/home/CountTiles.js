// Home's counts. Acknowledgements span features and have no tab, so their tile opens its one item,
// or a sheet of them.
import { useRouter } from "expo-router";
import { useState } from "react";

import { AttentionList } from "@/components/home/AttentionList";
import { BottomSheet, Columns, Tile } from "@/components/ui";
import { t } from "@/i18n";

export function CountTiles({ summary: { tiles, attentionItems, isComplete, failedQueries } }) {
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingItems = attentionItems.filter((item) => item.needsAcknowledgement);
  const unknownCount = failedQueries.length > 0 ? t("home.unknownCount") : null;
  const getKnownCount = (count) => (count > 0 || isComplete ? count : unknownCount);

  function openItem(href) {
    setIsSheetOpen(false);
    router.push(href);
  }

  function openPendingItems() {
    if (pendingItems.length === 1) openItem(pendingItems[0].href);
    else setIsSheetOpen(true);
  }

  const pendingTile = (
    <Tile
      key="acknowledgements"
      label={t("acknowledgements.pending")}
      value={getKnownCount(pendingItems.length)}
      icon="checkmark-circle"
      onPress={pendingItems.length > 0 ? openPendingItems : undefined}
    />
  );
  const [firstTile, ...otherTiles] = tiles.map(({ href, value, ...tile }) => (
    <Tile key={href} {...tile} value={getKnownCount(value)} onPress={() => router.navigate(href)} />
  ));

  // Two rows, because one would wrap to three tiles and one on a tablet.
  return (
    <>
      <Columns>{[pendingTile, firstTile]}</Columns>
      <Columns>{otherTiles}</Columns>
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
