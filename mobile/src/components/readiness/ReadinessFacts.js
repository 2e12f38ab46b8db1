// Whose device this is and how recent its knowledge is, as an inspector needs it.
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { Card, Text } from "@/components/ui";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";
import { spacing } from "@/theme";
import { formatDateTime, joinDetails } from "@/utils/format";

function Fact({ label, value }) {
  const isNarrow = useIsNarrow();
  return (
    <View accessible style={!isNarrow && styles.fact}>
      <Text variant="secondary">{label}</Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

export function ReadinessFacts({ readiness: { lastSyncedAt, isStale, now } }) {
  const { user, organization } = useSelector(selectAccount);
  return (
    <Card style={styles.card}>
      <Fact label={t("readiness.crewMember")} value={joinDetails(user.name, organization.name)} />
      <Fact label={t("readiness.shownAt")} value={formatDateTime(now)} />
      <Fact
        label={t("readiness.lastContact")}
        value={lastSyncedAt ? formatDateTime(lastSyncedAt) : t("readiness.noContact")}
      />
      {isStale && (
        <Text variant="secondary" accent="amber">
          {t("readiness.staleHint")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
