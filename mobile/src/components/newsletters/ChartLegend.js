// Names each line of a chart, with its latest value.
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { SERIES_STYLES } from "@/components/newsletters/seriesStyles";
import { Text } from "@/components/ui";
import { spacing, useTheme } from "@/theme";
import { formatDate, joinDetails } from "@/utils/format";
import { formatValue } from "@/utils/newsletters/charts";

const SAMPLE_WIDTH = 24;

export function ChartLegend({ title, series }) {
  const { accents } = useTheme();
  return series.map(({ id, name, points }, index) => {
    const { accent, dashes } = SERIES_STYLES[index];
    const { date, value } = points.at(-1);
    return (
      <View key={id} style={styles.entry}>
        <Svg width={SAMPLE_WIDTH} height={4}>
          <Line
            x2={SAMPLE_WIDTH}
            y1={2}
            y2={2}
            stroke={accents[accent].edge}
            strokeWidth={3}
            strokeDasharray={dashes}
          />
        </Svg>
        <Text variant="secondary" style={styles.name}>
          {joinDetails(name !== title && name, formatDate(date))}
        </Text>
        <Text variant="rowTitle" accent={accent}>
          {formatValue(value)}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  name: { flex: 1 },
});
