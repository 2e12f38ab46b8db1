import { HomeHeader } from "@/components/home/HomeHeader";
import { ManualsCard } from "@/components/home/ManualsCard";
import { ReadingShortcuts } from "@/components/home/ReadingShortcuts";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Screen, ScreenContent } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";

export default function HomeScreen() {
  return (
    <Screen>
      <HomeHeader />
      <SyncBanner />
      <ScreenContent {...useRefresh()}>
        <ManualsCard />
        <ReadingShortcuts />
      </ScreenContent>
    </Screen>
  );
}
