// The last page read and the QRH, each one tap away.
import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { QrhButton } from "@/components/home/QrhButton";
import { CardList, Row, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";
import { spacing, useTheme } from "@/theme";

function findLastRead(documents) {
  return documents
    .filter((document) => document.readableRevision && document.lastViewedAt)
    .sort((first, second) => new Date(second.lastViewedAt) - new Date(first.lastViewedAt))[0];
}

export function ReadingShortcuts({ isPinned = false }) {
  const { colors } = useTheme();
  const router = useRouter();
  const { data: documents = [] } = useGetLibraryQuery();
  const lastRead = findLastRead(documents);
  const handbooks = documents.filter((document) => document.type === "qrh");
  if (!lastRead && handbooks.length === 0) return null;

  return (
    <View style={[styles.shortcuts, isPinned && [styles.pinned, { borderColor: colors.border }]]}>
      {lastRead && (
        <CardList style={styles.fill}>
          <Row onPress={() => router.push(`/reader/${lastRead.id}`)} style={styles.row}>
            <Text variant="secondary" maxFontSizeMultiplier={1.3}>
              {t("home.continueReading")}
            </Text>
            <Text variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {t("home.readingPosition", {
                code: lastRead.code || lastRead.title,
                page: lastRead.lastPageLabel,
              })}
            </Text>
          </Row>
        </CardList>
      )}
      {handbooks.length > 0 && <QrhButton handbooks={handbooks} style={!lastRead && styles.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", gap: spacing.md },
  pinned: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderTopWidth: 1 },
  fill: { flex: 1 },
  row: { paddingVertical: 10 },
});
