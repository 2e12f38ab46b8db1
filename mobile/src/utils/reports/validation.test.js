import { t } from "@/i18n";
import { removeUnstorableCodePoints } from "@/utils/reports/content";
import { parseDutyHours, validateReply, validateReport } from "@/utils/reports/validation";

import cases from "../../../../backend/reports/tests/validation_cases.json";

const expandValue = (value) => (value?.count ? value.repeat.repeat(value.count) : value);

test.each(cases.dutyHoursCases)(
  "parseDutyHours parses $text",
  ({ text, expectedHours, expectedError }) => {
    expect(parseDutyHours(text)).toEqual({ hours: expectedHours, error: expectedError });
  },
);

test.each(cases.submissionCases)("validateReport: $name", ({ content, expectedErrors }) => {
  const entries = Object.entries(content).map(([field, value]) => [field, expandValue(value)]);
  const report = { ...cases.validContent, ...Object.fromEntries(entries) };

  expect(validateReport(report, new Date(cases.submittedAt))).toEqual(expectedErrors);
});

test.each(Object.entries(cases.messages))("%s has the server's message", (code, message) => {
  expect(t(`reports.errors.${code}`)).toBe(message);
});

test.each([
  ["whitespace", " \n", "reply_required"],
  ["4,000 emoji", "😀".repeat(4000), null],
  ["4,001 letters", "a".repeat(4001), "reply_too_long"],
])("validateReply checks %s", (_name, body, expectedError) => {
  expect(validateReply(body)).toBe(expectedError);
});

test("removeUnstorableCodePoints keeps surrogate pairs", () => {
  expect(removeUnstorableCodePoints("a\0😀\ud83d b\ude00")).toBe("a😀 b");
});
