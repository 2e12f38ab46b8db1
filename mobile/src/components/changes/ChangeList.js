// Every change of a revision by section. It is virtualized, because a rewrite has thousands.
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { ChangeRow } from "@/components/changes/ChangeRow";
import { ChangeSectionRow } from "@/components/changes/ChangeSectionRow";
import { describeEmptyList } from "@/components/changes/describeChangeList";
import { RewrittenNotice } from "@/components/changes/RewrittenNotice";
import { useChangeList } from "@/components/changes/useChangeList";
import { CardList, EmptyState, QueryView, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing } from "@/theme";

function describeMissingPages({ currentRevision }, { version }, canOpen) {
  const key = canOpen ? "changes.opensInCurrent" : "changes.pagesNotStored";
  return t(key, { version, currentVersion: currentRevision.version });
}

/** Without `onOpen` no pages that hold the changes are on the device. */
export function ChangeList({
  document,
  revision,
  selectedId,
  numberOfLines,
  onOpen,
  contentStyle,
}) {
  const { query, baseRevision, findAnnotation } = useChangeList(document, revision.id);
  const [isExpandedById, setIsExpandedById] = useState({});

  function isExpanded({ id, changes }) {
    const hasSelection = changes.some((change) => change.id === selectedId);
    return isExpandedById[id] ?? (hasSelection || !query.currentData.isRewritten);
  }

  function renderRow({ item }) {
    if (item.changes) {
      return (
        <ChangeSectionRow
          section={item}
          isExpanded={isExpanded(item)}
          hasAnnotation={!isExpanded(item) && item.changes.some(findAnnotation)}
          onToggle={() => setIsExpandedById({ ...isExpandedById, [item.id]: !isExpanded(item) })}
        />
      );
    }
    return (
      <CardList style={styles.card}>
        <ChangeRow
          change={item}
          annotation={findAnnotation(item)}
          numberOfLines={numberOfLines}
          isSelected={item.id === selectedId}
          onOpen={onOpen}
        />
      </CardList>
    );
  }

  function renderList(changeList) {
    const { sections, isRewritten, changedPageCount } = changeList;
    if (sections.length === 0 || !baseRevision) {
      return <EmptyState {...describeEmptyList(changeList, baseRevision)} />;
    }
    const header = (
      <View style={styles.header}>
        {isRewritten && <RewrittenNotice />}
        <Text variant="secondary">
          {t("changes.since", { count: changedPageCount, version: baseRevision.version })}
          {!revision.isReadable && `. ${describeMissingPages(document, revision, Boolean(onOpen))}`}
        </Text>
      </View>
    );
    return (
      <FlatList
        data={sections.flatMap((section) => [
          section,
          ...(isExpanded(section) ? section.changes : []),
        ])}
        renderItem={renderRow}
        ListHeaderComponent={header}
        contentContainerStyle={contentStyle}
      />
    );
  }

  return <QueryView query={query}>{renderList}</QueryView>;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.xs },
  card: { marginBottom: spacing.sm },
});
