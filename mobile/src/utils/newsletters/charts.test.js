import * as fc from "fast-check";

import {
  calculateDateFraction,
  calculateValueTicks,
  formatMetric,
  groupSeriesIntoCharts,
  listDateLabels,
  listTableRows,
} from "@/utils/newsletters/charts";

test.each([
  [
    [16, 26.4],
    [15, 20, 25, 30],
  ],
  [
    [-12, 7],
    [-15, -10, -5, 0, 5, 10],
  ],
  [
    [-9, -3],
    [-10, -8, -6, -4, -2],
  ],
  [
    [0.1, 0.4],
    [0.1, 0.2, 0.3, 0.4],
  ],
  [[7], [0, 2, 4, 6, 8]],
  [
    [-4, -4],
    [-4, -3, -2, -1, 0],
  ],
  [[0], [0, 0.5, 1]],
])("calculateValueTicks of %j is %j", (values, expectedTicks) => {
  expect(calculateValueTicks(values)).toEqual(expectedTicks);
});

test("calculateValueTicks encloses any values in 2 to 6 ticks", () => {
  const valueArbitrary = fc.integer({ min: -1e9, max: 1e9 }).map((value) => value / 1000);
  const property = fc.property(fc.array(valueArbitrary, { minLength: 1 }), (values) => {
    const ticks = calculateValueTicks(values);
    expect([2, 3, 4, 5, 6]).toContain(ticks.length);
    expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
  });

  fc.assert(property, { seed: 1 });
});

test("calculateDateFraction is proportional to time, not to the index", () => {
  const dates = ["2027-01-01", "2027-01-02", "2027-01-11"];

  expect(calculateDateFraction("2027-01-02", dates)).toBe(0.1);
});

test.each([
  [
    ["2026-11-01", "2026-12-01"],
    ["Nov", "Dec"],
  ],
  [
    ["2026-12-07", "2026-12-14"],
    ["7 Dec", "14 Dec"],
  ],
  [
    ["2025-12-01", "2026-12-01"],
    ["Dec 2025", "Dec 2026"],
  ],
  [["2026-12-07"], ["7 Dec 2026"]],
])("listDateLabels names %j as %j", (dates, expectedTexts) => {
  expect(listDateLabels(dates, () => 0.2).map(({ text }) => text)).toEqual(expectedTexts);
});

test("listDateLabels omits labels that would overlap, and keeps the latest", () => {
  const dates = [1, 2, 3, 4, 5, 6].map((day) => `2027-01-0${day}`);

  const texts = listDateLabels(dates, () => 0.3).map(({ text }) => text);

  expect(texts).toEqual(["2 Jan", "4 Jan", "6 Jan"]);
});

test("groupSeriesIntoCharts groups by chartTitle", () => {
  const [first, second, third] = ["A", "B", "A"].map((chartTitle, id) => ({ id, chartTitle }));

  expect(groupSeriesIntoCharts([first, second, third])).toEqual([
    { title: "A", series: [first, third] },
    { title: "B", series: [second] },
  ]);
});

test("listTableRows leaves a gap where a series lacks a date", () => {
  const series = [
    { points: [{ date: "2027-01-01", value: 0 }] },
    { points: [{ date: "2027-01-02", value: -2 }] },
  ];

  expect(listTableRows(series)).toEqual([
    { date: "2027-01-02", values: [undefined, -2] },
    { date: "2027-01-01", values: [0, undefined] },
  ]);
});

test.each([
  [1204.5, "", "1,204.5"],
  [-3, "%", "-3%"],
  [12, "min", "12 min"],
])("formatMetric of %d with unit %j is %s", (value, unit, expectedText) => {
  expect(formatMetric({ value, unit })).toBe(expectedText);
});
