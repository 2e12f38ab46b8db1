// The assigned courses by due date.
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { CourseBrowser } from "@/components/training/CourseBrowser";
import { Header, QueryView, Screen, ScreenContent } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useRefresh } from "@/hooks/useRefresh";
import { t } from "@/i18n";
import { useListCoursesQuery } from "@/store/training.store";
import { joinDetails } from "@/utils/format";
import { getDueState } from "@/utils/training/courses";

function describeCourses(courses, now) {
  const dueStates = courses.map((course) => getDueState(course, now));
  const openCount = dueStates.filter((state) => state !== "completed").length;
  const overdueCount = dueStates.filter((state) => state === "overdue").length;
  const completedCount = courses.length - openCount;
  return joinDetails(
    openCount > 0 && t("training.dueCount", { count: openCount }),
    overdueCount > 0 && t("training.overdueCount", { count: overdueCount }),
    completedCount > 0 && t("training.completedCount", { count: completedCount }),
  );
}

export default function TrainingScreen() {
  const now = useNow();
  const refreshProps = useRefresh();
  const coursesQuery = useListCoursesQuery();
  const courses = coursesQuery.data ?? [];
  return (
    <Screen>
      <Header title={t("training.title")} subtitle={describeCourses(courses, now)}>
        <SyncBadge />
      </Header>
      <SyncBanner />
      {courses.length > 0 ? (
        <CourseBrowser courses={courses} />
      ) : (
        <ScreenContent {...refreshProps}>
          <QueryView query={coursesQuery}>
            {() => (
              <EmptyCollection
                icon="school"
                accent="violet"
                title={t("training.empty")}
                hint={t("training.emptyHint")}
              />
            )}
          </QueryView>
        </ScreenContent>
      )}
    </Screen>
  );
}
