// Frees a document's storage, after a question: it cannot be downloaded again in flight.
import { reportFailure } from "@/components/notices/reportFailure";
import { ConfirmButton } from "@/components/ui";
import { t } from "@/i18n";
import { useRemoveDocumentMutation } from "@/store/library.store";

/** Other props go to the Button. */
export function RemoveDocumentButton({ document, ...props }) {
  const [removeDocument] = useRemoveDocumentMutation();
  return (
    <ConfirmButton
      icon="trash-outline"
      label={t("library.remove")}
      question={t("library.removeQuestion", { title: document.title })}
      hint={t("library.removeHint")}
      confirmLabel={t("library.removeConfirm")}
      onConfirm={() => reportFailure(removeDocument(document.id))}
      {...props}
    />
  );
}
