// The reader's route. New parameters open the document afresh.
import { useLocalSearchParams } from "expo-router";

import { ReaderScreen } from "@/components/reader/ReaderScreen";

export default function ReaderRoute() {
  const { documentId, revisionId, page, query, annotationId, moveId, changeId } =
    useLocalSearchParams();
  const request = {
    documentId,
    revisionId,
    page: Number(page),
    query,
    annotationId,
    moveId,
    changeId,
  };
  return <ReaderScreen key={JSON.stringify(request)} request={request} />;
}
