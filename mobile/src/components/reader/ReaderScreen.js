// The reader: one document, or two side by side on a tablet, each with its own position.
import { useIsFocused } from "expo-router";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useCallback, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { useHideRail } from "@/components/navigation/RailVisibility";
import { ReaderPane } from "@/components/reader/ReaderPane";
import { SplitViewSheet } from "@/components/reader/SplitViewSheet";
import { Screen } from "@/components/ui";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useGoBack } from "@/hooks/useGoBack";
import { useTheme } from "@/theme";

// The short side decides, so that a rotation never unmounts a pane, or a panel with a typed note.
const TABLET_SHORT_SIDE = 600;

export function ReaderScreen({ request }) {
  const { colors } = useTheme();
  const goBack = useGoBack();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
  const isFocused = useIsFocused();
  const [isFullscreen, setIsFullscreen] = useState(false);
  const [isChoosingDocument, setIsChoosingDocument] = useState(false);
  const [secondRequest, setSecondRequest] = useState(null);
  const isSplit = isTablet && secondRequest !== null;

  const exitFullscreen = useCallback(() => setIsFullscreen(false), []);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useHideRail(isFullscreen || isSplit || !isTablet);
  useBackHandler(isFullscreen, exitFullscreen);

  function openSecondDocument(documentId) {
    setSecondRequest({ documentId });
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
      {isFullscreen && isFocused && <StatusBar hidden />}
      <View testID="first-pane" style={styles.pane}>
        <ReaderPane request={request} frame={{ ...frame, onBack: goBack, onSplit }} />
      </View>
      {isSplit && (
        <View
          testID="second-pane"
          style={[styles.pane, styles.divided, { borderColor: colors.borderStrong }]}
        >
          <ReaderPane
            request={secondRequest}
            frame={{ ...frame, onClose: () => setSecondRequest(null) }}
          />
        </View>
      )}
      {isChoosingDocument && (
        <SplitViewSheet
          documentId={request.documentId}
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
