// Frees a document's storage, after a question: it cannot be downloaded again in flight.
import { useState } from "react";

import { reportFailure } from "@/components/notices/reportFailure";
import { Button, Dialog, IconButton } from "@/components/ui";
import { t } from "@/i18n";
import { useRemoveDocumentMutation } from "@/store/library.store";

export function RemoveDocumentButton({ document, isIconOnly = false }) {
  const [removeDocument] = useRemoveDocumentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openDialog = () => setIsConfirming(true);
  const closeDialog = () => setIsConfirming(false);

  function confirmRemoval() {
    closeDialog();
    reportFailure(removeDocument(document.id));
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="trash-outline"
          size={20}
          label={t("library.removeDocument", { title: document.title })}
          onPress={openDialog}
        />
      ) : (
        <Button
          variant="link"
          icon="trash-outline"
          label={t("library.remove")}
          onPress={openDialog}
        />
      )}
      <Dialog
        isVisible={isConfirming}
        onClose={closeDialog}
        title={t("library.removeQuestion", { title: document.title })}
        message={t("library.removeHint")}
        actions={[
          { variant: "danger", label: t("library.removeConfirm"), onPress: confirmRemoval },
          { variant: "secondary", label: t("common.cancel"), onPress: closeDialog },
        ]}
      />
    </>
  );
}
