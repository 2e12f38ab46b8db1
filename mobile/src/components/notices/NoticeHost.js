// Renders notices at the top of the window. In the reader the screen moves down to make room, so
// that a notice covers neither the page nor the title and revision above it.
import { useSegments } from "expo-router";
import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import FlashMessage, { hideMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, IconButton, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";

const SetNoticeHeightContext = createContext(null);

function Notice({ message: { message, accent, iconName } }) {
  const setNoticeHeight = useContext(SetNoticeHeightContext);
  const { tint, edge } = useTheme().accents[accent];
  const insets = useSafeAreaInsets();
  useEffect(() => () => setNoticeHeight(0), [setNoticeHeight]);

  const frame = {
    backgroundColor: tint,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={frame}>
      <View
        testID="notice"
        onLayout={(event) => setNoticeHeight(event.nativeEvent.layout.height)}
        style={[styles.notice, { borderColor: edge }]}
      >
        <Icon name={iconName} size={22} accent={accent} />
        <Text variant="rowTitle" accent={accent} style={styles.fill}>
          {message}
        </Text>
        <IconButton icon="close" size={20} label={t("common.dismiss")} onPress={hideMessage} />
      </View>
    </View>
  );
}

export function NoticeHost({ children }) {
  const [noticeHeight, setNoticeHeight] = useState(0);
  const isReaderOpen = useSegments().includes("reader");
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
    minHeight: 68,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderBottomWidth: 2,
  },
});
