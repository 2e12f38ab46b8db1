// Wraps a store mutation or thunk so that its failure is shown and never lost.
import { showErrorNotice } from "@/components/notices/showNotice";
import { t } from "@/i18n";

/** Resolves to true if `pendingAction` succeeded. Otherwise shows `errorMessage`. */
export async function reportFailure(pendingAction, errorMessage = t("common.saveFailed")) {
  const result = await pendingAction;
  if (result.error) showErrorNotice(errorMessage);
  return !result.error;
}
