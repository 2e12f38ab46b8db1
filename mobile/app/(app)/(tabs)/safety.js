import { useRouter } from "expo-router";
import { useState } from "react";

import { BulletinList } from "@/components/bulletins/BulletinList";
import { BulletinPane } from "@/components/bulletins/BulletinPane";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Header, ListDetail, Screen, ScreenContent } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { useRefresh } from "@/hooks/useRefresh";
import { t } from "@/i18n";
import { useListBulletinsQuery } from "@/store/bulletins.store";
import { joinDetails } from "@/utils/format";

function describeBulletins(bulletins) {
  const unreadCount = bulletins.filter((bulletin) => !bulletin.readAt).length;
  return joinDetails(
    bulletins.length > 0 && t("bulletins.count", { count: bulletins.length }),
    unreadCount > 0 && t("bulletins.unreadCount", { count: unreadCount }),
  );
}

export default function SafetyScreen() {
  const router = useRouter();
  const isTablet = useIsTablet();
  const refreshProps = useRefresh();
  const { data: bulletins = [] } = useListBulletinsQuery();
  const [selectedId, setSelectedId] = useState(null);
  const openBulletin = isTablet ? setSelectedId : (id) => router.push(`/bulletins/${id}`);
  return (
    <Screen>
      <Header title={t("bulletins.safety")} subtitle={describeBulletins(bulletins)}>
        <SyncBadge />
      </Header>
      <SyncBanner />
      <ListDetail
        list={
          <ScreenContent {...refreshProps}>
            <BulletinList selectedId={isTablet ? selectedId : null} onSelect={openBulletin} />
          </ScreenContent>
        }
        detail={bulletins.length > 0 && <BulletinPane bulletinId={selectedId} />}
      />
    </Screen>
  );
}
