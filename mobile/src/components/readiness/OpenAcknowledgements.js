// The revisions and bulletins that await the user's acknowledgement.
import { useRouter } from "expo-router";

import { AttentionList } from "@/components/home/AttentionList";
import { useHomeSummary } from "@/components/home/useHomeSummary";
import { NotLoadedState } from "@/components/sync/EmptyCollection";
import { CardList, ErrorState, Row, SkeletonList } from "@/components/ui";
import { t } from "@/i18n";

export function OpenAcknowledgements() {
  const router = useRouter();
  const { attentionItems, isComplete, isLoading, failedQueries } = useHomeSummary();
  const items = attentionItems.filter((item) => item.needsAcknowledgement);

  if (failedQueries.length > 0) {
    return <ErrorState onRetry={() => failedQueries.forEach((query) => query.refetch())} />;
  }
  if (isLoading) return <SkeletonList rowCount={1} />;
  if (items.length > 0) return <AttentionList items={items} onOpen={router.push} />;
  if (!isComplete) return <NotLoadedState />;
  return (
    <CardList>
      <Row icon="checkmark-done" accent="green" title={t("readiness.noAcknowledgements")} />
    </CardList>
  );
}
