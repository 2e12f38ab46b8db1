// Renders notices at the top of the window. On a tablet a notice floats between the header's title
// and its actions. In the reader the screen moves down to make room, so that a notice covers neither
// the page nor the title and revision above it.
import { useSegments } from "expo-router";
import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import FlashMessage, { hideMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, IconButton, Text } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { radii, spacing, useTheme } from "@/theme";

const SetNoticeHeightContext = createContext(null);

function useIsReaderOpen() {
  return useSegments().includes("reader");
}

function Notice({ message: { message, accent, iconName } }) {
  const setNoticeHeight = useContext(SetNoticeHeightContext);
  const { tint, edge } = useTheme().accents[accent];
  const insets = useSafeAreaInsets();
  const isReaderOpen = useIsReaderOpen();
  const isFloating = useIsTablet() && !isReaderOpen;
  useEffect(() => () => setNoticeHeight(0), [setNoticeHeight]);

  const frame = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[frame, isFloating ? styles.floatingFrame : { backgroundColor: tint }]}>
      <View
        testID="notice"
        onLayout={(event) => setNoticeHeight(event.nativeEvent.layout.height)}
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

export function NoticeHost({ children }) {
  const [noticeHeight, setNoticeHeight] = useState(0);
  const isReaderOpen = useIsReaderOpen();
  return (
    <SetNoticeHeightContext value={setNoticeHeight}>
      <View testID="screens" style={[styles.fill, { marginTop: isReaderOpen ? noticeHeight : 0 }]}>
        {children}
      </View>
      <FlashMessage position="top" animated={false} MessageComponent={Notice} />
    </SetNoticeHeightContext>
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
  floatingFrame: { alignSelf: "center", marginTop: 7, marginLeft: 140 },
  floating: { maxWidth: 340, borderWidth: 1, borderRadius: radii.card },
  message: { flexGrow: 1, flexShrink: 1 },
});
