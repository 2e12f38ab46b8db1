// Guides the user in giving an annotation or tab a new position in the open revision.
import { StyleSheet, View } from "react-native";

import { reportFailure } from "@/components/notices/reportFailure";
import { useAnnotations } from "@/components/reader/AnnotationContext";
import { ReaderBar } from "@/components/reader/ReaderBar";
import { Button, IconButton, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useMoveItemMutation } from "@/store/annotations.store";
import { spacing } from "@/theme";

export function MoveBar({ item, currentPage }) {
  const { scope, selection, clearSelection, setMoveId } = useAnnotations();
  const [moveItem, { isLoading }] = useMoveItemMutation();
  const range = item.kind === "tab" ? undefined : selection?.range;
  const page = range ? selection.page : currentPage;

  function endMove() {
    clearSelection();
    setMoveId(undefined);
  }

  async function moveHere() {
    const result = moveItem({ id: item.id, revisionId: scope.revisionId, page, range });
    if (await reportFailure(result)) endMove();
  }

  return (
    <ReaderBar style={styles.bar}>
      <IconButton icon="close" label={t("reader.move.cancel")} onPress={endMove} />
      <View style={styles.texts}>
        <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {t(`reader.move.${item.kind}`)}
        </Text>
        <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {item.label || item.body || item.anchorText}
        </Text>
      </View>
      <Button
        isCompact
        maxFontSizeMultiplier={1.3}
        label={t("reader.move.confirm")}
        disabled={item.kind === "highlight" && !range}
        isLoading={isLoading}
        onPress={moveHere}
      />
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingRight: spacing.sm },
  texts: { flex: 1 },
});
