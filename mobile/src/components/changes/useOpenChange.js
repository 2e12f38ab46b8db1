// Returns the function that opens a change in the reader, or undefined if the pages are not stored.
import { useRouter } from "expo-router";

export function useOpenChange(revision) {
  const router = useRouter();
  if (!revision.isReadable) return undefined;
  return ({ id, spans }) =>
    router.push({
      pathname: "/reader/[documentId]",
      params: {
        documentId: revision.documentId,
        revisionId: revision.id,
        page: spans[0].page,
        changeId: id,
      },
    });
}
