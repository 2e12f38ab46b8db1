// Lists the manual's tabs: add one at the current page, drag to reorder, tap to jump, or edit.
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { reportFailure } from "@/components/notices/reportFailure";
import { useAnnotations } from "@/components/reader/AnnotationContext";
import { ReaderAnnotationCard } from "@/components/reader/ReaderAnnotationCard";
import { useReader } from "@/components/reader/ReaderContext";
import { TabEditor } from "@/components/reader/TabEditor";
import { TabRow } from "@/components/reader/TabRow";
import { Button, EmptyState, QueryView } from "@/components/ui";
import { t } from "@/i18n";
import { useReorderTabsMutation } from "@/store/annotations.store";
import { spacing } from "@/theme";

export function TabManager({ panels, currentPage, onNavigate, onLeave }) {
  const { pages } = useReader();
  const { tabs, tabsQuery } = useAnnotations();
  const [reorderTabs] = useReorderTabsMutation();
  const { editedTab, setEditedTab } = panels;
  const scrollRef = useAnimatedRef();

  function saveOrder(orderedTabs) {
    reportFailure(reorderTabs({ ids: orderedTabs.map(({ id }) => id) }));
  }

  function renderTabs() {
    if (tabs.length === 0) {
      return (
        <EmptyState
          icon="bookmarks"
          title={t("reader.tabs.emptyTitle")}
          hint={t("reader.tabs.emptyHint")}
        />
      );
    }
    return (
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        <Sortable.Grid
          data={tabs}
          columns={1}
          rowGap={spacing.xs}
          customHandle
          dragActivationDelay={0}
          // A drag activates a frame after the touch, and by default 5 pt of movement cancels it.
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          overDrag="vertical"
          scrollableRef={scrollRef}
          onDragEnd={({ data }) => saveOrder(data)}
          renderItem={({ item: tab }) => (
            <TabRow
              tab={tab}
              isCurrent={tab.page === currentPage}
              onOpen={() => onNavigate({ page: tab.page })}
              onEdit={() => setEditedTab(tab)}
            />
          )}
        />
        {tabs
          .filter(({ needsReview }) => needsReview)
          .map((tab) => (
            <ReaderAnnotationCard key={tab.id} item={tab} onLeave={onLeave} />
          ))}
      </Animated.ScrollView>
    );
  }

  return (
    <>
      <View style={styles.fill}>
        <QueryView query={tabsQuery}>{renderTabs}</QueryView>
      </View>
      <Button
        icon="add"
        label={t("reader.tabs.add", { label: pages[currentPage - 1].label })}
        onPress={() => setEditedTab({ page: currentPage })}
        style={styles.add}
      />
      {editedTab && (
        <TabEditor tab={editedTab} onReorder={saveOrder} onClose={() => setEditedTab(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: spacing.md, gap: spacing.md },
  add: { padding: spacing.md },
});
