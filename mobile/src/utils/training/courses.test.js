import { getDueState } from "@/utils/training/courses";

test.each([
  ["2027-01-12T00:00:00Z", "due"],
  ["2027-01-13T00:00:00Z", "dueSoon"],
  ["2027-01-20T23:59:59Z", "dueSoon"],
  ["2027-01-21T00:00:00Z", "overdue"],
])("getDueState at %s of a course due on 2027-01-20 is %s", (now, expectedState) => {
  expect(getDueState({ dueDate: "2027-01-20" }, new Date(now))).toBe(expectedState);
});

test("getDueState is completed after a late completion", () => {
  const course = { dueDate: "2027-01-20", completedAt: "2027-02-01T10:00:00Z" };

  expect(getDueState(course, new Date("2027-03-01"))).toBe("completed");
});
