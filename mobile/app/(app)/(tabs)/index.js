import { StyleSheet, View } from "react-native";

import { AttentionSection } from "@/components/home/AttentionSection";
import { CountTiles } from "@/components/home/CountTiles";
import { HomeHeader } from "@/components/home/HomeHeader";
import { ManualsCard } from "@/components/home/ManualsCard";
import { ManualsSection } from "@/components/home/ManualsSection";
import { ReadingShortcuts } from "@/components/home/ReadingShortcuts";
import { useHomeSummary } from "@/components/home/useHomeSummary";
import { NotificationsBanner } from "@/components/notifications/NotificationsBanner";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Screen, ScreenContent } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { useRefresh } from "@/hooks/useRefresh";
import { spacing } from "@/theme";

const TABLET_CONTENT_WIDTH = 1200;

export default function HomeScreen() {
  const summary = useHomeSummary();
  const refreshProps = useRefresh();
  const isTablet = useIsTablet();
  return (
    <Screen>
      <HomeHeader />
      <SyncBanner />
      <NotificationsBanner />
      {isTablet ? (
        <ScreenContent
          maxWidth={TABLET_CONTENT_WIDTH}
          contentStyle={styles.columns}
          {...refreshProps}
        >
          <View style={styles.column}>
            <CountTiles summary={summary} />
            <AttentionSection summary={summary} />
          </View>
          <View style={styles.column}>
            <ReadingShortcuts />
            <ManualsCard />
            <ManualsSection />
          </View>
        </ScreenContent>
      ) : (
        <>
          <ScreenContent {...refreshProps}>
            <ManualsCard />
            <CountTiles summary={summary} />
            <AttentionSection summary={summary} />
          </ScreenContent>
          {/* Outside the scroll view, so a long list never pushes the QRH off the screen. */}
          <ReadingShortcuts isPinned />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-start", gap: spacing.lg },
  column: { flex: 1, gap: spacing.md },
});
