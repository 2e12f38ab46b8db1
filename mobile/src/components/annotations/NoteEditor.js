// A sheet in which a note is written or changed. Mount it to open it.
import { useState } from "react";

import { Quote } from "@/components/annotations/Quote";
import { BottomSheet, Button, Columns, Text, TextField } from "@/components/ui";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { t } from "@/i18n";
import { validateNoteBody } from "@/utils/annotationRules";

/** `onSave(body, baseBody)` returns a promise, and `onClose` follows when that resolves. */
export function NoteEditor({ quote, initialBody = "", onSave, onClose }) {
  const isShortWindow = useIsShortWindow();
  const [baseBody] = useState(initialBody);
  const [body, setBody] = useState(initialBody);
  const [error, setError] = useState();
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleChange(text) {
    setBody(text);
    setError(validateNoteBody(text, { isRequired: false }));
    setIsConfirmingDiscard(false);
  }

  async function handleSave() {
    const message = validateNoteBody(body, { isRequired: !quote });
    setError(message);
    if (message) return;
    setIsSaving(true);
    try {
      await onSave(body, baseBody);
      onClose();
    } catch (saveError) {
      setError(t(saveError.code === "not_found" ? "annotations.noteGone" : "common.saveFailed"));
      setIsSaving(false);
    }
  }

  function handleClose() {
    if (body === baseBody) onClose();
    else setIsConfirmingDiscard(true);
  }

  // The question is inline, because this sheet can already be the upper layer of an overlay.
  return (
    <BottomSheet
      isVisible
      title={t(baseBody ? "annotations.editNote" : "annotations.addNote")}
      onClose={handleClose}
    >
      {quote && !isShortWindow ? <Quote numberOfLines={2}>{quote}</Quote> : null}
      <TextField
        autoFocus
        multiline
        label={t("annotations.noteLabel")}
        placeholder={t("annotations.notePlaceholder")}
        defaultValue={baseBody}
        onChangeText={handleChange}
        error={error}
      />
      {isConfirmingDiscard ? (
        <>
          <Text role="alert" variant="rowTitle">
            {t("annotations.discardQuestion")}
          </Text>
          <Columns>
            <Button
              variant="secondary"
              label={t("annotations.keepEditing")}
              onPress={() => setIsConfirmingDiscard(false)}
            />
            <Button variant="danger" label={t("annotations.discard")} onPress={onClose} />
          </Columns>
        </>
      ) : (
        <Button label={t("common.save")} isLoading={isSaving} onPress={handleSave} />
      )}
    </BottomSheet>
  );
}
