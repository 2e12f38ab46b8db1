// The course list, with the selected course beside it on a tablet.
import { useRouter } from "expo-router";
import { useState } from "react";

import { CourseDetail } from "@/components/training/CourseDetail";
import { CourseList } from "@/components/training/CourseList";
import { getCourseHref } from "@/components/training/describeCourse";
import { ListDetail, ScreenContent } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { useRefresh } from "@/hooks/useRefresh";

const findFirstCourse = (courses) => courses.find((course) => !course.completedAt) ?? courses[0];

/** `courses` is not empty. */
export function CourseBrowser({ courses }) {
  const router = useRouter();
  const isTablet = useIsTablet();
  const refreshProps = useRefresh();
  // Held in state, so that the course stays selected when it is completed.
  const [selectedId, setSelectedId] = useState(() => findFirstCourse(courses).id);
  const selectedCourse = courses.find(({ id }) => id === selectedId) ?? findFirstCourse(courses);
  return (
    <ListDetail
      list={
        <ScreenContent {...refreshProps}>
          <CourseList
            courses={courses}
            selectedId={isTablet ? selectedCourse.id : null}
            onSelect={isTablet ? setSelectedId : (id) => router.push(getCourseHref(id))}
          />
        </ScreenContent>
      }
      detail={<CourseDetail key={selectedCourse.id} course={selectedCourse} />}
    />
  );
}
