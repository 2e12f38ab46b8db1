// One matching page: its section, its printed label, and the text around the match.
import { StyleSheet, View } from "react-native";

import { Badge, Row, Text } from "@/components/ui";
import { t } from "@/i18n";
import { fonts, spacing, useTheme } from "@/theme";
import { joinDetails } from "@/utils/format";

export function SearchResultRow({ result, onPress }) {
  const { colors } = useTheme();
  const pageTitle = t("search.page", { label: result.label });
  const snippetText = result.snippet.map((part) => part.text).join("");
  const matchStyle = [styles.snippet, styles.match, { backgroundColor: colors.textMatch }];
  return (
    <Row
      aria-label={joinDetails(result.section, pageTitle, snippetText)}
      onPress={onPress}
      trailing={null}
    >
      <View style={styles.heading}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.section}>
          {result.section ?? pageTitle}
        </Text>
        <Badge label={result.label} />
      </View>
      <Text variant="secondary" numberOfLines={2} style={styles.snippet}>
        {result.snippet.map((part, index) =>
          part.isMatch ? (
            <Text key={index} accent="blue" style={matchStyle}>
              {part.text}
            </Text>
          ) : (
            part.text
          ),
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm, marginBottom: 2 },
  section: { flex: 1 },
  snippet: { fontSize: 14, lineHeight: 20 },
  match: { fontFamily: fonts.bold },
});
