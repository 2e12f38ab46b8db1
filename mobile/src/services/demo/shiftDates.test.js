import { shiftDates } from "@/services/demo/shiftDates";

const TIMES = { recordedAt: "2027-01-01T12:00:00.000Z", now: new Date("2028-03-01T00:30:00Z") };

test("an instant keeps its age", () => {
  expect(shiftDates({ items: [{ publishedAt: "2027-01-01T10:00:00Z" }] }, TIMES)).toEqual({
    items: [{ publishedAt: "2028-02-29T22:30:00.000Z" }],
  });
});

test("a date keeps its offset in UTC days", () => {
  expect(shiftDates({ dueDate: "2027-01-06" }, TIMES)).toEqual({ dueDate: "2028-03-06" });
});

test("a chart point keeps its offset in months", () => {
  expect(shiftDates({ date: "2026-12-01" }, TIMES)).toEqual({ date: "2028-02-01" });
});

test("other values are unchanged", () => {
  const body = { summary: "Since 2027-01-06", version: "22", pageCount: 19, closedAt: null };

  expect(shiftDates(body, TIMES)).toEqual(body);
});
