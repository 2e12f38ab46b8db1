// A button for a destructive action, which asks first. Other props go to `ButtonComponent`.
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { t } from "@/i18n";

function LinkButton(props) {
  return <Button variant="link" {...props} />;
}

export function ConfirmButton({
  question,
  hint,
  confirmLabel,
  onConfirm,
  ButtonComponent = LinkButton,
  ...props
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function confirmAction() {
    closeDialog();
    onConfirm();
  }

  return (
    <>
      <ButtonComponent onPress={() => setIsConfirming(true)} {...props} />
      <Dialog
        isVisible={isConfirming}
        onClose={closeDialog}
        title={question}
        message={hint}
        actions={[
          { variant: "danger", label: confirmLabel, onPress: confirmAction },
          { variant: "secondary", label: t("common.cancel"), onPress: closeDialog },
        ]}
      />
    </>
  );
}
