// The readiness of the library at the current minute, with the query that it was assessed from.
import { useSelector } from "react-redux";

import { useNow } from "@/hooks/useNow";
import { useGetLibraryQuery } from "@/store/library.store";
import { selectSyncStatus } from "@/store/sync.store";
import { assessReadiness } from "@/utils/readiness";

export function useReadiness() {
  const now = useNow();
  const query = useGetLibraryQuery();
  const { lastSyncedAt } = useSelector(selectSyncStatus);
  const documents = query.data ?? [];
  return { ...assessReadiness({ documents, lastSyncedAt, now }), query, lastSyncedAt, now };
}
