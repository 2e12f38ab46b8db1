// A highlight, a note or a flagged tab, in the Notebook and in the reader's notes panel.
import { StyleSheet, View } from "react-native";

import { Quote } from "@/components/annotations/Quote";
import { ReviewDetails } from "@/components/annotations/ReviewDetails";
import { Badge, Button, Card, Columns, IconButton, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { useConfirmItemMutation } from "@/store/annotations.store";
import { spacing, useTheme } from "@/theme";
import { joinDetails } from "@/utils/format";

/** `source` names the manual where cards of several are mixed. Each callback receives `item`. */
export function AnnotationCard({ item, source, onOpen, onEdit, onMove, onDelete }) {
  const { accents } = useTheme();
  const [confirmItem, confirmation] = useConfirmItemMutation();
  const { id, kind, review, anchorText } = item;
  const userText = kind === "tab" ? t("annotations.tabLabel", { label: item.label }) : item.body;
  const Content = onOpen ? Touchable : View;
  const quote = anchorText ? <Quote numberOfLines={4}>{anchorText}</Quote> : null;

  return (
    <Card style={[styles.card, review && { borderColor: accents.amber.edge }]}>
      <View style={styles.header}>
        <View style={styles.labels}>
          {review ? (
            <Badge accent="amber" icon="eye-outline" label={t("annotations.needsReview")} />
          ) : (
            <Badge label={t(`annotations.kind.${kind}`)} />
          )}
          <Text variant="secondary">
            {joinDetails(source, t("reader.page.name", { label: item.pageLabel }))}
          </Text>
        </View>
        {kind !== "tab" && (
          <IconButton
            icon="create-outline"
            size={20}
            label={t(item.body ? "annotations.editNote" : "annotations.addNote")}
            onPress={() => onEdit(item)}
          />
        )}
        <IconButton
          icon="trash-outline"
          size={20}
          label={t("common.delete")}
          onPress={() => onDelete(item)}
        />
      </View>
      <Content
        accessibilityHint={onOpen && t("annotations.open", { label: item.pageLabel })}
        onPress={onOpen && (() => onOpen(item))}
        style={styles.content}
      >
        {review ? <ReviewDetails review={review} anchorText={anchorText} /> : quote}
        {userText ? <Text variant="compact">{userText}</Text> : null}
      </Content>
      {review && (
        <View style={styles.actions}>
          {confirmation.isError && (
            <Text role="alert" variant="label" accent="red">
              {t("common.saveFailed")}
            </Text>
          )}
          <Columns minWidth={90}>
            <Button
              isCompact
              variant="secondary"
              label={t("annotations.keep")}
              isLoading={confirmation.isLoading}
              onPress={() => confirmItem({ id, revisionId: review.revisionId })}
            />
            <Button
              isCompact
              variant="secondary"
              label={t("annotations.move")}
              onPress={() => onMove(item)}
            />
          </Columns>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 14, padding: 2 },
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: { minHeight: 44, gap: spacing.sm, paddingHorizontal: 14, paddingBottom: 14 },
  actions: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: 14 },
});
