import { calculateRetryDelay } from "@/services/sync/retryPolicy";

test("calculateRetryDelay doubles from 30 seconds", () => {
  expect([1, 2, 3].map((count) => calculateRetryDelay(count))).toEqual([30_000, 60_000, 120_000]);
});

test.each([8, 10, 5000])("calculateRetryDelay caps attempt %i at one hour", (attemptCount) => {
  expect(calculateRetryDelay(attemptCount)).toBe(3_600_000);
});

test.each([
  [5, 30_000],
  [600, 600_000],
  [86_400, 3_600_000],
])("calculateRetryDelay with Retry-After %i s returns %i ms", (retryAfterSeconds, expectedMs) => {
  expect(calculateRetryDelay(1, retryAfterSeconds)).toBe(expectedMs);
});
