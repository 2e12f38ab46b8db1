// A chart's values as rows, newest first. Where its series do not fit side by side, each gets its
// own table.
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui";
import { t } from "@/i18n";
import { spacing, useTheme } from "@/theme";
import { formatDate } from "@/utils/format";
import { formatValue, listTableRows } from "@/utils/newsletters/charts";

const MIN_COLUMN_WIDTH = 98;

function TableRow({ cells, label, isHeader = false }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="row"
      aria-label={label}
      style={[styles.row, !isHeader && { borderTopWidth: 1, borderColor: colors.border }]}
    >
      {cells.map((text, index) => (
        <Text
          key={index}
          role={isHeader ? "columnheader" : "cell"}
          variant={isHeader ? "label" : "compact"}
          color={isHeader || index === 0 ? "textSecondary" : "text"}
          align={index === 0 ? "left" : "right"}
          style={[styles.cell, index === 0 && cells.length === 2 && styles.wideCell]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const formatCell = (value, emptyKey) =>
  value === undefined ? t(`newsletters.chart.${emptyKey}`) : formatValue(value);

function SeriesTable({ title, series }) {
  const names = series.map(({ name }) => name);
  // A phone's screen reader has no table navigation, so each row names its columns.
  const describeValues = (values) =>
    values.map((value, index) => `${names[index]} ${formatCell(value, "noValueLabel")}`).join(", ");
  return (
    <View role="table" aria-label={title} style={styles.table}>
      <TableRow isHeader cells={[t("newsletters.chart.date"), ...names]} />
      {listTableRows(series).map(({ date, values }) => (
        <TableRow
          key={date}
          label={`${formatDate(date)}: ${describeValues(values)}`}
          cells={[formatDate(date), ...values.map((value) => formatCell(value, "noValue"))]}
        />
      ))}
    </View>
  );
}

export function ChartTable({ title, series, width }) {
  const { fontScale } = useWindowDimensions();
  const isWideEnough = width >= (series.length + 1) * MIN_COLUMN_WIDTH * fontScale;
  if (isWideEnough) return <SeriesTable title={title} series={series} />;
  return series.map((item) => <SeriesTable key={item.id} title={item.name} series={[item]} />);
}

const styles = StyleSheet.create({
  table: { marginTop: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs, paddingVertical: 7 },
  wideCell: { flex: 1.2 },
  cell: { flex: 1, fontVariant: ["tabular-nums"] },
});
