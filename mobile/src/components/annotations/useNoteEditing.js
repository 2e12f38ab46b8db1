// Edits the note of an existing annotation. The typed text lives as long as the caller does.
import { useState } from "react";

import { NoteEditor } from "@/components/annotations/NoteEditor";
import { useUpdateNoteMutation } from "@/store/annotations.store";

export function useNoteEditing() {
  const [item, setItem] = useState(null);
  const [updateNote] = useUpdateNoteMutation();
  const noteEditor = item && (
    <NoteEditor
      quote={item.anchorText}
      initialBody={item.body}
      onSave={(body, baseBody) => updateNote({ id: item.id, body, baseBody }).unwrap()}
      onClose={() => setItem(null)}
    />
  );
  return { editedItem: item, editNote: setItem, noteEditor };
}
