// The open revision's changes, in the left panel.
import { StyleSheet } from "react-native";

import { ChangeList } from "@/components/changes/ChangeList";
import { useReader } from "@/components/reader/ReaderContext";
import { spacing } from "@/theme";

const PASSAGE_LINE_COUNT = 6;

export function ChangesPanel({ changes, onLeave }) {
  const { document, revision } = useReader();

  function openChange(change) {
    changes.showChange(change);
    onLeave();
  }

  return (
    <ChangeList
      document={document}
      revision={revision}
      selectedId={changes.current?.id}
      numberOfLines={PASSAGE_LINE_COUNT}
      onOpen={openChange}
      contentStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
