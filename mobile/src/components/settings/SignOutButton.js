// Signs out after a question that says what will be removed or kept.
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { Button, Dialog, StatusCard } from "@/components/ui";
import { t } from "@/i18n";
import { signOut } from "@/store/account.store";
import { selectSyncStatus } from "@/store/sync.store";

export function SignOutButton() {
  const dispatch = useDispatch();
  const { isOnline } = useSelector(selectSyncStatus);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  async function confirmSignOut() {
    closeDialog();
    setIsSigningOut(true);
    await reportFailure(dispatch(signOut()), t("settings.signOutFailed"));
    setIsSigningOut(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t("settings.signOut")}
        isLoading={isSigningOut}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        onClose={closeDialog}
        title={t("settings.signOutQuestion")}
        message={t("settings.signOutRemovesData")}
        actions={[
          { variant: "danger", label: t("settings.signOut"), onPress: confirmSignOut },
          { variant: "secondary", label: t("settings.staySignedIn"), onPress: closeDialog },
        ]}
      >
        {!isOnline && (
          <StatusCard accent="amber" icon="cloud-offline" title={t("settings.signOutOffline")} />
        )}
      </Dialog>
    </>
  );
}
