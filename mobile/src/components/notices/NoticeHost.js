// Renders notices at the top of the window. On a tablet a notice floats between the header's title
// and its actions. In the reader the screen moves down to make room, so that a notice covers neither
// the page nor the title and revision above it. An error also shows over an open sheet or drawer.
import { useSegments } from "expo-router";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import FlashMessage, { hideMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, IconButton, OverlayNoticeContext, Text } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { radii, spacing, useTheme } from "@/theme";

const HostContext = createContext(null);

function useIsReaderOpen() {
  return useSegments().includes("reader");
}

function Notice({ notice: { message, accent, iconName }, onLayout }) {
  const { tint, edge } = useTheme().accents[accent];
  const insets = useSafeAreaInsets();
  const isReaderOpen = useIsReaderOpen();
  const isFloating = useIsTablet() && !isReaderOpen;

  const frame = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[frame, isFloating ? styles.floatingFrame : { backgroundColor: tint }]}>
      <View
        testID="notice"
        onLayout={onLayout}
        style={[
          styles.notice,
          isFloating ? styles.floating : styles.bar,
          { backgroundColor: tint, borderColor: edge },
        ]}
      >
        <Icon name={iconName} size={22} accent={accent} />
        <Text variant="rowTitle" accent={accent} maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </Text>
        <IconButton icon="close" size={20} label={t("common.dismiss")} onPress={hideMessage} />
      </View>
    </View>
  );
}

/** Reports the notice that FlashMessage shows, and its height, to NoticeHost. */
function FlashNotice({ message: notice }) {
  const { setNotice, setNoticeHeight } = useContext(HostContext);
  useEffect(() => {
    setNotice(notice);
    return () => setNotice(null);
  }, [notice, setNotice]);
  return (
    <Notice
      notice={notice}
      onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
    />
  );
}

export function NoticeHost({ children }) {
  const [notice, setNotice] = useState(null);
  const [noticeHeight, setNoticeHeight] = useState(0);
  const host = useMemo(() => ({ setNotice, setNoticeHeight }), []);
  const marginTop = useIsReaderOpen() && notice ? noticeHeight : 0;
  return (
    <HostContext value={host}>
      <View testID="screens" style={[styles.fill, { marginTop }]}>
        <OverlayNoticeContext value={notice?.accent === "red" ? <Notice notice={notice} /> : null}>
          {children}
        </OverlayNoticeContext>
      </View>
      <FlashMessage position="top" animated={false} MessageComponent={FlashNotice} />
    </HostContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
  },
  bar: { minHeight: 68, paddingRight: spacing.md, borderBottomWidth: 2 },
  // Off centre, to clear the rail and the title on a tablet in portrait.
  floatingFrame: { alignSelf: "center", marginTop: 7, marginLeft: 170 },
  floating: { maxWidth: 340, borderWidth: 1, borderRadius: radii.card },
  message: { flexGrow: 1, flexShrink: 1 },
});
