// Buttons for zoom and sideways panning, and in high contrast for the page dimmer.
import { StyleSheet, View } from "react-native";

import { ReaderBar } from "@/components/reader/ReaderBar";
import { BRIGHTNESS_PERCENTS, usePageBrightness } from "@/components/reader/usePageBrightness";
import { IconButton, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, useTheme } from "@/theme";
import { MAX_ZOOM } from "@/utils/reader/pageLayout";

const ZOOM_PERCENTS = [25, 50, 75, 100, 150, 200, 300, 400, MAX_ZOOM * 100];

function Stepper({ percent, steps, decrease, increase, onChange, children }) {
  const lowerStep = steps.findLast((step) => step < percent);
  const higherStep = steps.find((step) => step > percent);
  return (
    <View style={styles.stepper}>
      <IconButton {...decrease} disabled={!lowerStep} onPress={() => onChange(lowerStep)} />
      {children}
      <IconButton {...increase} disabled={!higherStep} onPress={() => onChange(higherStep)} />
    </View>
  );
}

export function DisplayBar({ zoom, minimumZoom, onZoom, onPan }) {
  const { isHighContrast } = useTheme();
  const [brightnessPercent, setBrightnessPercent] = usePageBrightness();
  const zoomPercent = Math.round(zoom * 100);
  const minimumPercent = Math.round(minimumZoom * 100);
  return (
    <ReaderBar style={styles.bar}>
      <Stepper
        percent={zoomPercent}
        steps={ZOOM_PERCENTS.map((step) => Math.max(step, minimumPercent))}
        decrease={{ icon: "remove-circle-outline", label: t("reader.display.zoomOut") }}
        increase={{ icon: "add-circle-outline", label: t("reader.display.zoomIn") }}
        onChange={(percent) => onZoom(percent / 100)}
      >
        <Touchable
          aria-label={t("reader.display.fitWidth", { percent: zoomPercent })}
          onPress={() => onZoom(1)}
          style={styles.value}
        >
          <Text variant="rowTitle" color="primary" maxFontSizeMultiplier={1.3}>
            {t("reader.display.percent", { percent: zoomPercent })}
          </Text>
        </Touchable>
      </Stepper>
      <View style={styles.stepper}>
        <IconButton
          icon="arrow-back"
          label={t("reader.display.panLeft")}
          disabled={zoomPercent <= 100}
          onPress={() => onPan(-1)}
        />
        <IconButton
          icon="arrow-forward"
          label={t("reader.display.panRight")}
          disabled={zoomPercent <= 100}
          onPress={() => onPan(1)}
        />
      </View>
      {isHighContrast && (
        <Stepper
          percent={brightnessPercent}
          steps={BRIGHTNESS_PERCENTS}
          decrease={{ icon: "sunny-outline", size: 17, label: t("reader.display.dimmer") }}
          increase={{ icon: "sunny", label: t("reader.display.brighter") }}
          onChange={setBrightnessPercent}
        >
          <View style={styles.value}>
            <Text
              variant="rowTitle"
              aria-label={t("reader.display.brightness", { percent: brightnessPercent })}
              maxFontSizeMultiplier={1.3}
            >
              {t("reader.display.percent", { percent: brightnessPercent })}
            </Text>
          </View>
        </Stepper>
      )}
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: "wrap" },
  stepper: { flexDirection: "row", alignItems: "center" },
  value: {
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
