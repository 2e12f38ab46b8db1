// Deletes a draft after a confirmation.
import { ConfirmButton, IconButton } from "@/components/ui";
import { t } from "@/i18n";

export function DeleteDraftButton({ onDelete }) {
  return (
    <ConfirmButton
      ButtonComponent={IconButton}
      icon="trash-outline"
      size={22}
      label={t("reports.form.deleteDraft")}
      question={t("reports.form.deleteQuestion")}
      hint={t("reports.form.deleteHint")}
      confirmLabel={t("common.delete")}
      onConfirm={onDelete}
    />
  );
}
