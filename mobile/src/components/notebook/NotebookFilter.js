// Chooses one manual or all: a row of chips on a phone, and a list with counts on a tablet.
import { FlatList, StyleSheet } from "react-native";

import { Badge, Chip, Row, VirtualCardList } from "@/components/ui";
import { t } from "@/i18n";
import { spacing } from "@/theme";

const CHIP_WINDOW_SIZE = 5;

export function getGroupTitle(group) {
  return group.title ?? t("annotations.unassigned");
}

export function NotebookFilterChips({ groups, documentId, onChange }) {
  if (groups.length < 2) return null;
  const options = [
    { value: null, label: t("annotations.all") },
    ...groups.map((group) => ({
      value: group.documentId,
      label: group.code || getGroupTitle(group),
    })),
  ];
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t("annotations.filter")}
      data={options}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item }) => (
        <Chip option={item} isSelected={item.value === documentId} onChange={onChange} />
      )}
      windowSize={CHIP_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chips}
      contentContainerStyle={styles.chipContent}
    />
  );
}

export function NotebookFilterList({ groups, documentId, header, onChange }) {
  const allManuals = {
    documentId: null,
    title: t("annotations.allManuals"),
    entries: groups.flatMap((group) => group.entries),
  };

  function renderRow(group) {
    const reviewCount = group.entries.filter((entry) => entry.needsReview).length;
    const reviewLabel = t("annotations.reviewCount", { count: reviewCount });
    return (
      <Row
        icon={group === allManuals ? "library" : "book"}
        accent={group.title ? "blue" : "slate"}
        title={getGroupTitle(group)}
        subtitle={t("annotations.entryCount", { count: group.entries.length })}
        trailing={reviewCount > 0 ? <Badge accent="amber" label={reviewLabel} /> : null}
        isSelected={group.documentId === documentId}
        onPress={() => onChange(group.documentId)}
      />
    );
  }

  return (
    <VirtualCardList
      items={[allManuals, ...groups]}
      keyExtractor={(group) => String(group.documentId)}
      renderRow={renderRow}
      header={header}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chipContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
