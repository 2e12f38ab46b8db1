// The arithmetic of a newsletter's trend charts: grouping, scales, axis labels and table rows.
import { utc } from "@date-fns/utc";
import { differenceInCalendarDays } from "date-fns";

import { formatUtc } from "@/utils/format";

const MAX_SECTION_COUNT = 4;
const STEP_MULTIPLES = [1, 2, 5, 10];

const numberFormat = new Intl.NumberFormat("en", { maximumFractionDigits: 10 });

/** "1,204.5" */
export function formatValue(value) {
  // Adding zero turns -0 into 0.
  return numberFormat.format(value + 0);
}

/** "6.5%" or "12 min" */
export function formatMetric({ value, unit }) {
  return `${formatValue(value)}${unit === "%" ? "" : " "}${unit}`.trim();
}

/** Series with the same `chartTitle` share a chart. Returns [{ title, series }] in their order. */
export function groupSeriesIntoCharts(series) {
  const titles = [...new Set(series.map(({ chartTitle }) => chartTitle))];
  return titles.map((title) => ({
    title,
    series: series.filter(({ chartTitle }) => chartTitle === title),
  }));
}

/** Returns the dates that any series has, ascending. */
export function listDates(series) {
  return [...new Set(series.flatMap(({ points }) => points.map(({ date }) => date)))].sort();
}

/** Returns at least two round, evenly spaced values, ascending, that enclose `values`. */
export function calculateValueTicks(values) {
  const isConstant = values.every((value) => value === values[0]);
  // A constant has no range of its own, so it is drawn against zero.
  const bounds = isConstant ? [0, values[0] || 1] : values;
  const minimum = Math.min(...bounds);
  const maximum = Math.max(...bounds);
  const minimumStep = (maximum - minimum) / MAX_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minimumStep);
  const firstIndex = Math.floor(minimum / step);
  const lastIndex = Math.ceil(maximum / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    // 3 * 0.1 is 0.30000000000000004.
    Number(((firstIndex + index) * step).toPrecision(15)),
  );
}

function countDays(fromDate, toDate) {
  return differenceInCalendarDays(toDate, fromDate, { in: utc });
}

/** Returns where `date` lies between the first and last of `dates`, from 0 to 1. */
export function calculateDateFraction(date, dates) {
  return dates.length === 1 ? 0.5 : countDays(dates[0], date) / countDays(dates[0], dates.at(-1));
}

function chooseDatePattern(dates) {
  if (dates.length === 1) return "d MMM yyyy";
  const isWithinYear = countDays(dates[0], dates.at(-1)) < 365;
  const isMonthly = new Set(dates.map((date) => date.slice(0, 7))).size === dates.length;
  if (isMonthly) return isWithinYear ? "MMM" : "MMM yyyy";
  return isWithinYear ? "d MMM" : "MMM yyyy";
}

/**
 * Returns [{ text, fraction }] for as many dates as fit, counted back from the latest.
 * @param {(text: string) => number} measureFraction The part of the axis that a label needs.
 */
export function listDateLabels(dates, measureFraction) {
  const pattern = chooseDatePattern(dates);
  const labels = [];
  for (const date of [...dates].reverse()) {
    const label = { text: formatUtc(date, pattern), fraction: calculateDateFraction(date, dates) };
    const next = labels[0];
    const isClear = (other) =>
      other.text !== label.text && other.fraction - label.fraction >= measureFraction(label.text);
    if (!next || isClear(next)) labels.unshift(label);
  }
  return labels;
}

/** Returns [{ date, values }], newest first. A series that lacks the date has undefined. */
export function listTableRows(series) {
  const valueMaps = series.map(
    ({ points }) => new Map(points.map(({ date, value }) => [date, value])),
  );
  return listDates(series)
    .reverse()
    .map((date) => ({ date, values: valueMaps.map((valueByDate) => valueByDate.get(date)) }));
}
