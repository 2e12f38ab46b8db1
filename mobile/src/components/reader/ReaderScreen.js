// The reader: one document, or two side by side on a tablet, each with its own position.
import { Stack, useIsFocused } from "expo-router";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useCallback, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { useHideRail } from "@/components/navigation/RailVisibility";
import { ReaderPane } from "@/components/reader/ReaderPane";
import { SplitViewSheet } from "@/components/reader/SplitViewSheet";
import { usePaneRequest } from "@/components/reader/usePaneRequest";
import { Screen } from "@/components/ui";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useGoBack } from "@/hooks/useGoBack";
import { useTheme } from "@/theme";

// The short side decides, so that a rotation never unmounts a pane, or a panel with a typed note.
const TABLET_SHORT_SIDE = 600;
// From iOS 26, a rightward drag anywhere pops the screen by default, which competes with panning a
// zoomed page. The swipe from the screen's edge still goes back.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function ReaderScreen({ request }) {
  const { colors } = useTheme();
  const goBack = useGoBack();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
  const isFocused = useIsFocused();
  const [isFullscreen, setIsFullscreen] = useState(false);
  const [isChoosingDocument, setIsChoosingDocument] = useState(false);
  const firstPane = usePaneRequest(request);
  const secondPane = usePaneRequest(null);
  const isSplit = isTablet && secondPane.request !== null;

  const exitFullscreen = useCallback(() => setIsFullscreen(false), []);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useHideRail(isFullscreen || isSplit || !isTablet);
  useBackHandler(isFullscreen, exitFullscreen);

  function openSecondDocument(documentId) {
    secondPane.setRequest({ documentId });
    setIsChoosingDocument(false);
  }

  const frame = {
    isTablet,
    isSplit,
    isFullscreen,
    onToggleFullscreen: () => setIsFullscreen(!isFullscreen),
  };
  const onSplit = isTablet && !isSplit ? () => setIsChoosingDocument(true) : undefined;

  return (
    <Screen style={[styles.panes, { backgroundColor: colors.surface }]}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFullscreen && isFocused && <StatusBar hidden />}
      <View testID="first-pane" style={styles.pane}>
        <ReaderPane
          key={firstPane.key}
          request={firstPane.request}
          frame={{ ...frame, paneId: firstPane.id, onBack: goBack, onSplit }}
        />
      </View>
      {isSplit && (
        <View
          testID="second-pane"
          style={[styles.pane, styles.divided, { borderColor: colors.borderStrong }]}
        >
          <ReaderPane
            key={secondPane.key}
            request={secondPane.request}
            frame={{ ...frame, paneId: secondPane.id, onClose: () => secondPane.setRequest(null) }}
          />
        </View>
      )}
      {isChoosingDocument && (
        <SplitViewSheet
          documentId={firstPane.request.documentId}
          onChoose={openSecondDocument}
          onClose={() => setIsChoosingDocument(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: "row" },
  pane: { flex: 1 },
  divided: { borderLeftWidth: 1 },
});
