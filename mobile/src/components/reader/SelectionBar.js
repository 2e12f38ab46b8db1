// What can be done with the selected text. It stays under the thumb at any zoom and scroll offset.
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { NoteEditor } from "@/components/annotations/NoteEditor";
import { reportFailure } from "@/components/notices/reportFailure";
import { showErrorNotice } from "@/components/notices/showNotice";
import { useAnnotations } from "@/components/reader/AnnotationContext";
import { ReaderBar } from "@/components/reader/ReaderBar";
import { Button, IconButton } from "@/components/ui";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { t } from "@/i18n";
import { useCreateAnnotationMutation } from "@/store/annotations.store";
import { useGetPageTextQuery } from "@/store/search.store";
import { spacing } from "@/theme";
import { listPageWords } from "@/utils/text/pageWords";
import { getRangeText } from "@/utils/text/selection";

// With too little room between actions, an icon would seem to belong to the label before it.
function Action({ icon, ...props }) {
  const isNarrow = useIsNarrow();
  return (
    <Button
      variant="link"
      icon={isNarrow ? undefined : icon}
      maxFontSizeMultiplier={1.3}
      style={styles.action}
      {...props}
    />
  );
}

export function SelectionBar() {
  const { scope, selection, clearSelection } = useAnnotations();
  const { page, range } = selection;
  const { currentData: pageText } = useGetPageTextQuery({ revisionId: scope.revisionId, page });
  const [createAnnotation, { isLoading }] = useCreateAnnotationMutation();
  const [isWritingNote, setIsWritingNote] = useState(false);
  const getText = () => getRangeText(pageText, listPageWords(pageText), range);

  async function highlightSelection() {
    if (await reportFailure(createAnnotation({ ...scope, page, range }))) clearSelection();
  }

  async function copySelection() {
    if (await setStringAsync(getText())) clearSelection();
    else showErrorNotice(t("reader.selection.copyFailed"));
  }

  return (
    <ReaderBar style={styles.bar}>
      <Action
        icon="brush-outline"
        label={t("reader.selection.highlight")}
        disabled={isLoading}
        onPress={highlightSelection}
      />
      <Action
        icon="create-outline"
        label={t("reader.notes.add")}
        onPress={() => setIsWritingNote(true)}
      />
      <Action icon="copy-outline" label={t("reader.selection.copy")} onPress={copySelection} />
      <IconButton icon="close" label={t("reader.selection.clear")} onPress={clearSelection} />
      {isWritingNote && (
        <NoteEditor
          quote={getText()}
          onSave={(body) => createAnnotation({ ...scope, page, range, body }).unwrap()}
          onClose={clearSelection}
        />
      )}
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexWrap: "wrap",
    justifyContent: "center",
    paddingLeft: spacing.sm,
  },
  action: { flexGrow: 1, maxWidth: 220 },
});
