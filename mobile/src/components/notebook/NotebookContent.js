// The search field, the manual filter and the entries of a Notebook that is not empty.
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { NotebookFilterChips, NotebookFilterList } from "@/components/notebook/NotebookFilter";
import { NotebookList } from "@/components/notebook/NotebookList";
import { EmptyState, ListDetail, SearchField } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";
import { filterGroups } from "@/utils/notebook";

export function NotebookContent({ groups, onEdit, onDelete }) {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const [query, setQuery] = useState("");
  const [chosenId, setChosenId] = useState(null);
  // Deleting a manual's last entry also removes it from the filter.
  const documentId = groups.some((group) => group.documentId === chosenId) ? chosenId : null;
  const filterProps = { groups, documentId, onChange: setChosenId };

  function clearFilters() {
    setQuery("");
    setChosenId(null);
  }

  const searchField = (
    <SearchField
      label={t("annotations.searchNotebook")}
      value={query}
      onChangeText={setQuery}
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}
    />
  );
  const phoneHeader = (
    <View style={styles.header}>
      {searchField}
      <NotebookFilterChips {...filterProps} />
    </View>
  );
  const entries = (
    <NotebookList
      groups={filterGroups(groups, { documentId, query })}
      header={isTablet ? null : phoneHeader}
      emptyState={
        <EmptyState
          icon="search"
          accent="slate"
          title={t("annotations.noMatchTitle")}
          hint={t("annotations.noMatchHint")}
          actionLabel={t("annotations.showAll")}
          onAction={clearFilters}
        />
      }
      onEdit={onEdit}
      onDelete={onDelete}
    />
  );
  const filters = <NotebookFilterList {...filterProps} header={searchField} />;
  return <ListDetail phonePane="detail" list={filters} detail={entries} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  field: { borderWidth: 1 },
});
