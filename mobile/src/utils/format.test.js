import { runInThisContext } from "node:vm";

import {
  formatByteCount,
  formatDate,
  formatDateTime,
  formatLocalTime,
  formatTimeAgo,
  preventLineBreaks,
} from "@/utils/format";

// Jest gives each test file a copy of `process`. Only the real one changes the time zone.
const realEnvironment = runInThisContext("process.env");
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

describe.each([
  ["Pacific/Pago_Pago", "07:05"],
  ["Pacific/Kiritimati", "08:05"],
])("in the time zone %s", (timeZone, expectedLocalTime) => {
  beforeAll(() => {
    realEnvironment.TZ = timeZone;
  });
  afterAll(() => {
    realEnvironment.TZ = originalTimeZone;
  });

  test("formatDate keeps the day of a date-only value", () => {
    expect(formatDate("2027-01-01")).toBe("1 Jan 2027");
  });

  test("formatDateTime shows UTC", () => {
    expect(formatDateTime("2027-01-10T18:05:00Z")).toBe("10 Jan 2027, 18:05Z");
  });

  test("formatLocalTime shows the device's time", () => {
    expect(formatLocalTime("2027-01-10T18:05:00Z")).toBe(expectedLocalTime);
  });
});

test.each([
  ["2027-01-10T12:30:00Z", "just now"],
  ["2027-01-10T11:59:00Z", "1 minute ago"],
  ["2027-01-10T09:01:00Z", "2 hours ago"],
  ["2027-01-04T12:00:00Z", "6 days ago"],
  ["2027-01-03T12:00:00Z", "3 Jan 2027"],
])("formatTimeAgo shows %s at 12:00Z on 10 January as %s", (instant, expected) => {
  expect(formatTimeAgo(instant, "2027-01-10T12:00:00Z")).toBe(expected);
});

test.each([
  [0, "0 MB"],
  [1, "0.1 MB"],
  [1_400_000, "1.4 MB"],
  [41_000_001, "42 MB"],
  [1_150_000_000, "1.2 GB"],
])("formatByteCount rounds %d up to %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test("preventLineBreaks replaces a hyphen with a non-breaking one", () => {
  expect(preventLineBreaks("7K2M-Q9")).toBe("7K2M\u2011Q9");
});
