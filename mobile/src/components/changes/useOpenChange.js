// Returns the function that opens a change in the reader, or undefined if no pages are stored. The
// pages of a superseded revision are deleted, so its changes open in the revision in force.
import { useRouter } from "expo-router";

import { showErrorNotice, showNotice } from "@/components/notices/showNotice";
import { t } from "@/i18n";
import { useFindChangePageMutation } from "@/store/changes.store";

export function useOpenChange({ id: documentId, currentRevision }, revision) {
  const router = useRouter();
  const [findChangePage] = useFindChangePageMutation();
  const openReader = (params) =>
    router.push({ pathname: "/reader/[documentId]", params: { documentId, ...params } });

  function openInRevision({ id, spans }) {
    openReader({ revisionId: revision.id, page: spans[0].page, changeId: id });
  }

  async function openInCurrentRevision(change) {
    const { id: revisionId, version } = currentRevision;
    const { data: page, error } = await findChangePage({ revisionId, change });
    if (error) showErrorNotice(t("common.loadFailed"));
    else if (page) openReader({ revisionId, page });
    else showNotice(t("changes.notInCurrent", { version }), { accent: "slate", icon: "search" });
  }

  if (revision.isReadable) return openInRevision;
  return revision.isSuperseded && currentRevision.isReadable ? openInCurrentRevision : undefined;
}
