// Signs out after a question that says what will be removed or kept.
import { useState } from "react";
import { useDispatch } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { Button, Dialog, StatusCard } from "@/components/ui";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";
import { signOut } from "@/store/account.store";
import { useCountUnsentItemsQuery } from "@/store/outbox.store";
import { useListCoursesQuery } from "@/store/training.store";

export function SignOutButton() {
  const dispatch = useDispatch();
  const { isOnline } = useSyncSummary();
  const { data: unsentCount } = useCountUnsentItemsQuery();
  const { data: courses = [] } = useListCoursesQuery();
  // Unsent items keep all of the account's data on the device, an open quiz included.
  const discardedQuizCourses = unsentCount === 0 ? courses.filter((item) => item.hasOpenQuiz) : [];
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
        message={unsentCount === 0 && t("settings.signOutRemovesData")}
        actions={[
          { variant: "danger", label: t("settings.signOut"), onPress: confirmSignOut },
          { variant: "secondary", label: t("settings.staySignedIn"), onPress: closeDialog },
        ]}
      >
        {unsentCount > 0 && (
          <StatusCard
            accent="amber"
            icon="cloud-upload"
            title={t("settings.signOutUnsent", { count: unsentCount })}
            subtitle={t("settings.signOutUnsentHint")}
          />
        )}
        {discardedQuizCourses.length > 0 && (
          <StatusCard
            accent="amber"
            icon="school"
            title={t("settings.signOutOpenQuiz", { count: discardedQuizCourses.length })}
            subtitle={discardedQuizCourses.map(({ title }) => title).join(", ")}
          />
        )}
        {!isOnline && (
          <StatusCard accent="amber" icon="cloud-offline" title={t("settings.signOutOffline")} />
        )}
      </Dialog>
    </>
  );
}
