import { useRouter } from "expo-router";

import { OutboxRow } from "@/components/sync/OutboxRow";
import { SYNC_STYLES } from "@/components/sync/SyncBadge";
import {
  Button,
  CardList,
  EmptyState,
  Footer,
  Header,
  QueryView,
  Screen,
  ScreenContent,
  SectionHeader,
  StatusCard,
} from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useRefresh } from "@/hooks/useRefresh";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";
import { useListOutboxQuery } from "@/store/outbox.store";
import { formatDateTime } from "@/utils/format";

function OutboxList({ items, syncSummary }) {
  if (items.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        accent="slate"
        title={t("sync.nothingUnsent")}
        hint={t("sync.nothingUnsentHint")}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t("sync.unsent")} />
      <CardList>
        {items.map((item) => (
          <OutboxRow key={item.id} item={item} syncSummary={syncSummary} />
        ))}
      </CardList>
    </>
  );
}

export default function SyncScreen() {
  const router = useRouter();
  const summary = useSyncSummary();
  const { isRefreshing, onRefresh } = useRefresh();
  const { state, isOnline, needsSignIn, lastSyncedAt, errorCount, unsentCount } = summary;
  return (
    <Screen>
      <Header title={t("sync.title")} onBack={useGoBack()} />
      <ScreenContent>
        <StatusCard
          title={t(`sync.summaries.${state}`, { count: errorCount || unsentCount })}
          subtitle={lastSyncedAt && t("sync.lastSynced", { time: formatDateTime(lastSyncedAt) })}
          {...SYNC_STYLES[state]}
        />
        <QueryView query={useListOutboxQuery()}>
          {(items) => <OutboxList items={items} syncSummary={summary} />}
        </QueryView>
      </ScreenContent>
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
