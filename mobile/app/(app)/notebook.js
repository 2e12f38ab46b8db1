// All highlights and notes across manuals, with those that need review after a revision first.
import { useRouter } from "expo-router";

import { useDeleteWithUndo } from "@/components/annotations/useDeleteWithUndo";
import { useNoteEditing } from "@/components/annotations/useNoteEditing";
import { NotebookContent } from "@/components/notebook/NotebookContent";
import { EmptyState, Header, QueryView, Screen, ScreenContent } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useListNotebookQuery } from "@/store/annotations.store";

export default function NotebookScreen() {
  const router = useRouter();
  const goBack = useGoBack();
  const notebook = useListNotebookQuery();
  const { deleteItem, undoBar } = useDeleteWithUndo();
  const { editNote, noteEditor } = useNoteEditing();

  const renderEmptyState = () => (
    <EmptyState
      icon="create"
      title={t("annotations.emptyTitle")}
      hint={t("annotations.emptyHint")}
      actionLabel={t("annotations.openLibrary")}
      onAction={() => router.dismissTo("/library")}
    />
  );

  return (
    <Screen avoidsKeyboard>
      <Header title={t("annotations.notebook")} onBack={goBack} />
      {undoBar}
      {notebook.data?.length > 0 ? (
        <NotebookContent groups={notebook.data} onEdit={editNote} onDelete={deleteItem} />
      ) : (
        <ScreenContent>
          <QueryView query={notebook}>{renderEmptyState}</QueryView>
        </ScreenContent>
      )}
      {noteEditor}
    </Screen>
  );
}
