// One chart of a newsletter, which switches between its lines and a table of the same values.
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChartLegend } from "@/components/newsletters/ChartLegend";
import { ChartTable } from "@/components/newsletters/ChartTable";
import { LinePlot } from "@/components/newsletters/LinePlot";
import { Button, Card, Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing } from "@/theme";
import { formatDate } from "@/utils/format";
import { formatValue } from "@/utils/newsletters/charts";

function describeSeries({ name, points }) {
  return t(`newsletters.chart.${points.length === 1 ? "pointSummary" : "seriesSummary"}`, {
    name,
    firstValue: formatValue(points[0].value),
    firstDate: formatDate(points[0].date),
    lastValue: formatValue(points.at(-1).value),
    lastDate: formatDate(points.at(-1).date),
  });
}

export function TrendChart({ title, series }) {
  const [isTable, setIsTable] = useState(false);
  const [width, setWidth] = useState(0);
  const toggleKey = `newsletters.chart.${isTable ? "showChart" : "showTable"}`;
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        <Button
          variant="link"
          label={t(toggleKey)}
          aria-label={t(`${toggleKey}Label`, { title })}
          onPress={() => setIsTable(!isTable)}
          style={styles.toggle}
        />
      </View>
      <View testID="chart-body" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {isTable ? (
          <ChartTable title={title} series={series} width={width} />
        ) : (
          <View
            accessible
            role="img"
            aria-label={series.map(describeSeries).join(" ")}
            style={styles.figure}
          >
            {/* The library keeps computed paths in state, so new sizes or values remount it. */}
            {width > 0 && (
              <LinePlot key={JSON.stringify([width, series])} series={series} width={width} />
            )}
            <ChartLegend title={title} series={series} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  toggle: { marginVertical: -spacing.md },
  figure: { gap: spacing.sm },
});
