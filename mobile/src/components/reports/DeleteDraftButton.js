// Deletes a draft after a confirmation.
import { useState } from "react";

import { Dialog, IconButton } from "@/components/ui";
import { t } from "@/i18n";

export function DeleteDraftButton({ onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function confirmDeletion() {
    closeDialog();
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        size={22}
        label={t("reports.form.deleteDraft")}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        onClose={closeDialog}
        title={t("reports.form.deleteQuestion")}
        message={t("reports.form.deleteHint")}
        actions={[
          { variant: "danger", label: t("common.delete"), onPress: confirmDeletion },
          { variant: "secondary", label: t("common.cancel"), onPress: closeDialog },
        ]}
      />
    </>
  );
}
