// Returns a function that gives "9 pages changed" for a revision id, or null if it has no list.
import { t } from "@/i18n";
import { useGetChangedPageCountsQuery } from "@/store/changes.store";

export function useChangeSummaries() {
  const { data: countByRevisionId = {} } = useGetChangedPageCountsQuery();
  return (revisionId) =>
    revisionId in countByRevisionId
      ? t("changes.pagesChanged", { count: countByRevisionId[revisionId] })
      : null;
}
