// Measures the space for the page list, and dims the pages in high contrast.
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { PageList } from "@/components/reader/PageList";
import { useReader } from "@/components/reader/ReaderContext";
import { usePageBrightness } from "@/components/reader/usePageBrightness";
import { useTheme } from "@/theme";
import { createPageLayout } from "@/utils/reader/pageLayout";

// White paper at this brightness leaves a dark-adapted eye undisturbed, and colours recognizable.
const ORIGINAL_COLORS_BRIGHTNESS = 0.6;

export function PageViewport({ hasOriginalColors, ...listProps }) {
  const { pages } = useReader();
  const { colors, isHighContrast } = useTheme();
  const [brightnessPercent] = usePageBrightness();
  const [viewport, setViewport] = useState(null);
  const layout = useMemo(() => createPageLayout(pages), [pages]);
  const brightness =
    (brightnessPercent / 100) * (hasOriginalColors ? ORIGINAL_COLORS_BRIGHTNESS : 1);

  function measureViewport({ nativeEvent }) {
    const size = { width: nativeEvent.layout.width, height: nativeEvent.layout.height };
    // A screen that another one covers can be laid out with no size.
    if (size.width === 0 || size.height === 0) return;
    setViewport((previous) => (shallowEqual(previous, size) ? previous : size));
  }

  return (
    <View testID="page-viewport" style={styles.viewport} onLayout={measureViewport}>
      {viewport && <PageList layout={layout} viewport={viewport} {...listProps} />}
      {isHighContrast && (
        <View
          testID="page-dimmer"
          style={[styles.dimmer, { backgroundColor: colors.readerCanvas, opacity: 1 - brightness }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  dimmer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
