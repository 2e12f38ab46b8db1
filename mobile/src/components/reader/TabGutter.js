// The binder tabs. They have a column of their own beside the page list, so no zoom or pan can
// bring a page under them.
import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useAnnotations } from "@/components/reader/AnnotationContext";
import { useReader } from "@/components/reader/ReaderContext";
import { Icon, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";

const TAB_WIDTH = 29;
const CURRENT_TAB_WIDTH = 37;
const MAX_LABEL_WIDTH = 240;

export function describeTab({ label, pageLabel, needsReview }) {
  return t(needsReview ? "reader.tabs.flaggedName" : "reader.tabs.name", { label, pageLabel });
}

function BinderTab({ tab, isCurrent, onPress, onLayout }) {
  const { accents } = useTheme();
  // A rotation does not affect layout, so the tab takes its height from the label's width.
  const [labelWidth, setLabelWidth] = useState(0);
  const shape = {
    width: isCurrent ? CURRENT_TAB_WIDTH : TAB_WIDTH,
    height: Math.max(labelWidth + 2 * spacing.md, MIN_TOUCH_SIZE),
    backgroundColor: accents[tab.color].solid,
  };
  return (
    <Touchable
      aria-label={describeTab(tab)}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.tab, shape]}>
        <View style={styles.rotated}>
          <View
            style={styles.label}
            onLayout={({ nativeEvent }) => setLabelWidth(nativeEvent.layout.width)}
          >
            {tab.needsReview && <Icon name="alert-circle" size={14} color="onSolid" />}
            <Text variant="label" color="onSolid" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {tab.label}
            </Text>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

/** Scrolls the gutter by the least distance that shows the current tab whole. */
function useRevealedTab(currentTabId) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const animated = !useReducedMotion();
  const [gutterHeight, setGutterHeight] = useState(0);
  const [frameById, setFrameById] = useState({});
  const { y, height } = frameById[currentTabId] ?? {};

  useEffect(() => {
    if (y === undefined || gutterHeight === 0) return;
    const offset = Math.min(y, Math.max(offsetRef.current, y + height - gutterHeight));
    if (offset !== offsetRef.current) scrollRef.current.scrollTo({ y: offset, animated });
  }, [animated, gutterHeight, height, y]);

  return {
    scrollProps: {
      ref: scrollRef,
      onLayout: ({ nativeEvent }) => setGutterHeight(nativeEvent.layout.height),
      onScroll({ nativeEvent }) {
        offsetRef.current = nativeEvent.contentOffset.y;
      },
      scrollEventThrottle: 16,
    },
    setTabFrame: (id, frame) => setFrameById((previous) => ({ ...previous, [id]: frame })),
  };
}

export function TabGutter({ currentPage }) {
  const { showLocation } = useReader();
  const { tabs } = useAnnotations();
  const currentTab = tabs.find((tab) => tab.page === currentPage);
  const { scrollProps, setTabFrame } = useRevealedTab(currentTab?.id);
  if (tabs.length === 0) return <View style={styles.margin} />;
  return (
    <ScrollView
      {...scrollProps}
      testID="tab-gutter"
      showsVerticalScrollIndicator={false}
      style={styles.gutter}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => (
        <BinderTab
          key={tab.id}
          tab={tab}
          isCurrent={tab.page === currentPage}
          onPress={() => showLocation({ page: tab.page })}
          onLayout={({ nativeEvent }) => setTabFrame(tab.id, nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  margin: { width: spacing.sm },
  gutter: { flexGrow: 0, flexShrink: 0, width: MIN_TOUCH_SIZE },
  tabs: { paddingVertical: spacing.lg },
  target: { paddingVertical: 2 },
  tab: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderTopRightRadius: radii.input,
    borderBottomRightRadius: radii.input,
  },
  rotated: { width: MAX_LABEL_WIDTH, alignItems: "center", transform: [{ rotate: "90deg" }] },
  label: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: MAX_LABEL_WIDTH },
});
