// Holds a navigation away from an editor until its text is saved, and asks if the save fails.
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import { Dialog } from "@/components/ui";
import { t } from "@/i18n";

export function LeaveGuard({ autosave }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const closeDialog = () => setBlockedAction(null);

  usePreventRemove(autosave.hasUnsavedChanges, async ({ data: { action } }) => {
    if (await autosave.saveChanges()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function leaveAnyway() {
    closeDialog();
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      onClose={closeDialog}
      title={t("reports.form.leaveQuestion")}
      message={t("reports.form.leaveHint")}
      actions={[
        { label: t("reports.form.stay"), onPress: closeDialog },
        { variant: "danger", label: t("reports.form.leave"), onPress: leaveAnyway },
      ]}
    />
  );
}
