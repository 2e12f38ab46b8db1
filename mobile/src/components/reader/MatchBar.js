// The active search query, with buttons that step through its matches.
import { StyleSheet, View } from "react-native";

import { ReaderBar } from "@/components/reader/ReaderBar";
import { IconButton, Text } from "@/components/ui";
import { t } from "@/i18n";
import { joinDetails } from "@/utils/format";

function describePosition({ resultIndex, resultCount, matchIndex, matchCount }) {
  if (resultCount === 0) return t("reader.matches.none");
  return joinDetails(
    t("reader.matches.result", { number: resultIndex + 1, total: resultCount }),
    matchCount > 1 && t("reader.matches.onPage", { number: matchIndex + 1, total: matchCount }),
  );
}

export function MatchBar({ search }) {
  const hasNoMatch = search.resultCount === 0;
  return (
    <ReaderBar>
      <IconButton icon="close" label={t("reader.matches.close")} onPress={search.clearQuery} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {search.query}
        </Text>
        <Text variant="secondary" aria-live="polite" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {describePosition(search)}
        </Text>
      </View>
      <IconButton
        icon="chevron-up"
        label={t("reader.matches.previous")}
        disabled={hasNoMatch}
        onPress={() => search.stepMatch(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t("reader.matches.next")}
        disabled={hasNoMatch}
        onPress={() => search.stepMatch(1)}
      />
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
