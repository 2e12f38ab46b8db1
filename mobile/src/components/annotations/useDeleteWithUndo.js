// Deletes a highlight, note or tab at once, and offers to bring it back.
import { useCallback, useEffect, useState } from "react";

import { Banner } from "@/components/ui";
import { t } from "@/i18n";
import { useRemoveItemMutation, useRestoreItemMutation } from "@/store/annotations.store";

const UNDO_TIMEOUT_MS = 15_000;

/** Render `undoBar` where a full-width banner fits. It is null while there is nothing to say. */
export function useDeleteWithUndo() {
  const [removeItem] = useRemoveItemMutation();
  const [restoreItem] = useRestoreItemMutation();
  const [notice, setNotice] = useState(null);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => setNotice(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  const deleteItem = useCallback(
    async (item) => {
      const { data: deletion, error } = await removeItem(item.id);
      // A second tap finds the item gone, and must not replace the first tap's offer to undo.
      if (error?.code === "not_found") return;
      const key = error ? "annotations.deleteFailed" : `annotations.deleted.${item.kind}`;
      setNotice({ message: t(key), deletion, isError: Boolean(error) });
    },
    [removeItem],
  );

  async function undoDeletion() {
    setNotice(null);
    const { error } = await restoreItem(notice.deletion);
    if (error) setNotice({ ...notice, message: t("common.saveFailed"), isError: true });
  }

  const undoBar = notice && (
    <Banner
      accent={notice.isError ? "red" : "slate"}
      icon={notice.isError ? "alert-circle" : "trash-outline"}
      message={notice.message}
      actionLabel={notice.deletion && t("annotations.undo")}
      onAction={undoDeletion}
    />
  );
  return { deleteItem, undoBar };
}
