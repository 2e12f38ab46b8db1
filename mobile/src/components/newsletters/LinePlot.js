// The lines and axes of a chart. The library spaces its own x labels by index, so the date labels
// are drawn here, at the same positions as the points.
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import { SERIES_STYLES } from "@/components/newsletters/seriesStyles";
import { Text } from "@/components/ui";
import { fonts, spacing, useTheme } from "@/theme";
import {
  calculateDateFraction,
  calculateValueTicks,
  formatValue,
  listDateLabels,
  listDates,
} from "@/utils/newsletters/charts";

const PLOT_HEIGHT = 140;
const SIDE_INSET = 20;
const CHARACTER_WIDTH = 7;
const DATE_LABEL_WIDTH = 80;
const MIN_POINT_DISTANCE = 12;

const estimateWidth = (text) => text.length * CHARACTER_WIDTH + spacing.md;

function DateAxis({ dates, left, width }) {
  const labels = listDateLabels(dates, (text) => estimateWidth(text) / width);
  return (
    <View style={styles.dateAxis}>
      {labels.map(({ text, fraction }) => (
        <Text
          key={fraction}
          color="textTertiary"
          align="center"
          allowFontScaling={false}
          style={[styles.dateLabel, { left: left + fraction * width - DATE_LABEL_WIDTH / 2 }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

export function LinePlot({ series, width }) {
  const { colors, accents } = useTheme();
  const dates = listDates(series);
  const ticks = calculateValueTicks(
    series.flatMap(({ points }) => points.map(({ value }) => value)),
  );
  const tickLabels = ticks.map(formatValue);
  const labelWidth = Math.max(...tickLabels.map(estimateWidth));
  const lineWidth = width - labelWidth - 2 * SIDE_INSET;
  const maxPointCount = Math.max(...series.map(({ points }) => points.length));
  const hasNegativeValues = ticks[0] < 0;

  // Points are given in pixels above the lowest tick, so the library sees no negative value.
  const calculateHeight = (value) => ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * PLOT_HEIGHT;
  const dataSet = series.map(({ points }, index) => {
    const { accent, dashes } = SERIES_STYLES[index];
    const color = accents[accent].edge;
    return {
      data: points.map(({ date, value }) => ({
        x: calculateDateFraction(date, dates) * lineWidth,
        value: calculateHeight(value),
      })),
      color,
      strokeDashArray: dashes,
      dataPointsColor: color,
      hideDataPoints: points.length * MIN_POINT_DISTANCE > lineWidth,
      startFillColor: color,
      endFillColor: color,
    };
  });

  return (
    <View style={styles.plot}>
      <LineChart
        dataSet={dataSet}
        width={width - labelWidth}
        height={PLOT_HEIGHT}
        maxValue={PLOT_HEIGHT}
        noOfSections={ticks.length - 1}
        xOffset={0}
        xScale={1}
        // The library sizes its canvas by this spacing and the longest series, and clips the rest.
        spacing={lineWidth / Math.max(maxPointCount - 1, 1)}
        initialSpacing={SIDE_INSET}
        endSpacing={0}
        disableScroll
        // The library runs its animation timers even when nothing is animated.
        animationDuration={0}
        thickness={2}
        dataPointsRadius={3.5}
        areaChart={series.length === 1 && dates.length > 1 && !hasNegativeValues}
        startOpacity={0.16}
        endOpacity={0.04}
        yAxisLabelTexts={tickLabels}
        yAxisLabelWidth={labelWidth}
        yAxisTextStyle={[styles.tickLabel, { color: colors.textTertiary }]}
        yAxisThickness={0}
        xAxisColor={colors.border}
        xAxisLabelsHeight={0}
        rulesType="solid"
        rulesColor={colors.border}
        showReferenceLine1={hasNegativeValues && ticks.at(-1) >= 0}
        referenceLine1Position={calculateHeight(0)}
        referenceLine1Config={{ type: "solid", color: colors.textTertiary, thickness: 1 }}
        referenceLinesOverChartContent={false}
        allowFontScaling={false}
      />
      <DateAxis dates={dates} left={labelWidth + SIDE_INSET} width={lineWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: "none" },
  tickLabel: { fontFamily: fonts.regular, fontSize: 12 },
  dateAxis: { height: 18 },
  dateLabel: { position: "absolute", width: DATE_LABEL_WIDTH, fontSize: 12, lineHeight: 18 },
});
