// The user's courses: the unfinished ones by due date, then the completed ones.
import { StyleSheet } from "react-native";

import { CourseBadges, CourseProgressBar } from "@/components/training/CourseStatus";
import { describeProgress } from "@/components/training/describeCourse";
import { CardList, Row, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";

function CourseSection({ title, courses, selectedId, onSelect }) {
  if (courses.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <CardList>
        {courses.map((course) => (
          <Row
            key={course.id}
            icon={course.completedAt ? "ribbon" : "school"}
            accent={course.completedAt ? "green" : "violet"}
            title={course.title}
            subtitle={describeProgress(course)}
            trailing={null}
            isSelected={course.id === selectedId}
            onPress={() => onSelect(course.id)}
            style={styles.row}
          >
            <CourseProgressBar course={course} />
            <CourseBadges course={course} />
          </Row>
        ))}
      </CardList>
    </>
  );
}

export function CourseList({ courses, ...selectionProps }) {
  return (
    <>
      <CourseSection
        title={t("training.sections.open")}
        courses={courses.filter((course) => !course.completedAt)}
        {...selectionProps}
      />
      <CourseSection
        title={t("training.sections.completed")}
        courses={courses.filter((course) => course.completedAt)}
        {...selectionProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
});
