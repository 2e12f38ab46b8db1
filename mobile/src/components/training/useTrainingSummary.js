// What training adds to Home.
import { ATTENTION_RANKS } from "@/components/home/attentionRanks";
import {
  describeDueDate,
  describeProgress,
  getCourseHref,
} from "@/components/training/describeCourse";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { useListCoursesQuery } from "@/store/training.store";
import { joinDetails } from "@/utils/format";
import { countDaysUntilDue } from "@/utils/training/courses";

// A course that is assigned months ahead is counted, but needs no attention yet.
const ATTENTION_DAY_COUNT = 30;

function createAttentionItem(course, now) {
  const isOverdue = countDaysUntilDue(course, now) < 0;
  return {
    href: getCourseHref(course.id),
    title: course.title,
    subtitle: joinDetails(describeDueDate(course, now).label, describeProgress(course)),
    icon: "school",
    accent: isOverdue ? "red" : "violet",
    rank: isOverdue ? ATTENTION_RANKS.normal : ATTENTION_RANKS.low,
  };
}

export function useTrainingSummary() {
  const now = useNow();
  const query = useListCoursesQuery();
  const openCourses = (query.data ?? []).filter((course) => !course.completedAt);
  return {
    query,
    tile: {
      label: t("training.dueTile"),
      value: openCourses.length,
      icon: "school",
      accent: "violet",
      href: "/training",
    },
    attentionItems: openCourses
      .filter((course) => countDaysUntilDue(course, now) <= ATTENTION_DAY_COUNT)
      .map((course) => createAttentionItem(course, now)),
  };
}
