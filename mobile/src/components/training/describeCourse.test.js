import { describeProgress } from "@/components/training/describeCourse";

test.each([
  [1, false, "1 of 2 lessons"],
  [1, true, "1 of 2 lessons · quiz passed"],
  [2, false, "2 of 2 lessons · quiz to pass"],
])(
  "describeProgress with %i lessons done and passed %s is %s",
  (completedLessonCount, passed, expectedText) => {
    expect(describeProgress({ lessons: [{}, {}], completedLessonCount, passed })).toBe(
      expectedText,
    );
  },
);
