// "Needs your attention". It says that nothing does only when every feature has loaded.
import { useRouter } from "expo-router";

import { AttentionList } from "@/components/home/AttentionList";
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { ErrorState, SectionHeader, SkeletonList } from "@/components/ui";
import { t } from "@/i18n";

export function AttentionSection({ summary: { attentionItems, isLoading, failedQueries } }) {
  const router = useRouter();
  const hasFailed = failedQueries.length > 0;
  const isEmpty = attentionItems.length === 0 && !hasFailed;
  return (
    <>
      <SectionHeader title={t("home.attention")} />
      {attentionItems.length > 0 && <AttentionList items={attentionItems} onOpen={router.push} />}
      {hasFailed && (
        <ErrorState onRetry={() => failedQueries.forEach((query) => query.refetch())} />
      )}
      {isEmpty && isLoading && <SkeletonList rowCount={3} />}
      {isEmpty && !isLoading && (
        <EmptyCollection
          icon="checkmark-done"
          accent="green"
          title={t("home.upToDate")}
          hint={t("home.upToDateHint")}
        />
      )}
    </>
  );
}
