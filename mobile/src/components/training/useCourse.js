// One course of the list query. `course` is undefined while it loads, and if it is not assigned.
import { useListCoursesQuery } from "@/store/training.store";

export function useCourse(courseId) {
  const query = useListCoursesQuery();
  return { query, course: query.data?.find(({ id }) => id === courseId) };
}
