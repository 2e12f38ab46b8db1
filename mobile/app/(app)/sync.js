// The unsent items, each with its state and reason.
import { useRouter } from "expo-router";

import { OutboxRow } from "@/components/sync/OutboxRow";
import { SYNC_STYLES } from "@/components/sync/SyncBadge";
import {
  Button,
  EmptyState,
  Footer,
  Header,
  QueryView,
  Screen,
  SectionHeader,
  StatusCard,
  VirtualCardList,
} from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useRefresh } from "@/hooks/useRefresh";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";
import { useListOutboxQuery } from "@/store/outbox.store";
import { formatDateTime } from "@/utils/format";

function renderEmptyState() {
  return (
    <EmptyState
      icon="checkmark-done"
      accent="slate"
      title={t("sync.nothingUnsent")}
      hint={t("sync.nothingUnsentHint")}
    />
  );
}

export default function SyncScreen() {
  const router = useRouter();
  const summary = useSyncSummary();
  const { isRefreshing, onRefresh } = useRefresh();
  const { state, isOnline, needsSignIn, lastSyncedAt, errorCount, unsentCount } = summary;
  const outboxQuery = useListOutboxQuery();
  const items = outboxQuery.currentData ?? [];
  const header = (
    <>
      <StatusCard
        title={t(`sync.summaries.${state}`, { count: errorCount || unsentCount })}
        subtitle={lastSyncedAt && t("sync.lastSynced", { time: formatDateTime(lastSyncedAt) })}
        {...SYNC_STYLES[state]}
      />
      {items.length > 0 && <SectionHeader title={t("sync.unsent")} />}
    </>
  );
  return (
    <Screen>
      <Header title={t("sync.title")} onBack={useGoBack()} />
      <VirtualCardList
        items={items}
        renderRow={(item) => <OutboxRow item={item} syncSummary={summary} />}
        header={header}
        emptyState={<QueryView query={outboxQuery}>{renderEmptyState}</QueryView>}
      />
      <Footer>
        <Button
          label={t(needsSignIn ? "account.reasons.expired.title" : "sync.syncNow")}
          isLoading={isRefreshing}
          disabledReason={isOnline ? undefined : t("sync.offlineHint")}
          onPress={needsSignIn ? () => router.push("/sign-in") : onRefresh}
        />
      </Footer>
    </Screen>
  );
}
