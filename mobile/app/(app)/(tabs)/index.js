// Home: whether the manuals are ready, and what needs the user's attention.
import { useRouter } from "expo-router";

import { AttentionSection } from "@/components/home/AttentionSection";
import { CountTiles } from "@/components/home/CountTiles";
import { HomeHeader } from "@/components/home/HomeHeader";
import { ManualsSection } from "@/components/home/ManualsSection";
import { ReadingShortcuts } from "@/components/home/ReadingShortcuts";
import { useHomeSummary } from "@/components/home/useHomeSummary";
import { NotificationsBanner } from "@/components/notifications/NotificationsBanner";
import { ReadinessCard } from "@/components/readiness/ReadinessCard";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Screen, ScreenContent, TABLET_CONTENT_WIDTH, TabletColumns } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { useRefresh } from "@/hooks/useRefresh";

export default function HomeScreen() {
  const router = useRouter();
  const summary = useHomeSummary();
  const refreshProps = useRefresh();
  const isTablet = useIsTablet();
  return (
    <Screen>
      <HomeHeader />
      <SyncBanner />
      <NotificationsBanner />
      <ScreenContent maxWidth={TABLET_CONTENT_WIDTH} {...refreshProps}>
        <TabletColumns>
          <>
            <ReadinessCard onPress={() => router.push("/readiness")} />
            <CountTiles summary={summary} />
            <AttentionSection summary={summary} />
          </>
          {isTablet && (
            <>
              <ReadingShortcuts />
              <ManualsSection />
            </>
          )}
        </TabletColumns>
      </ScreenContent>
      {/* Outside the scroll view, so a long list never pushes the QRH off the screen. */}
      {!isTablet && <ReadingShortcuts isPinned />}
    </Screen>
  );
}
