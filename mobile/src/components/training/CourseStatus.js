// A course's due date, download state and sync state, and the progress of an unfinished one.
import { StyleSheet } from "react-native";

import { SYNC_STATE_STYLES } from "@/components/acknowledgements/AcknowledgementBadge";
import { TransferStatus } from "@/components/sync/TransferStatus";
import { describeDueDate } from "@/components/training/describeCourse";
import { Badge, BadgeGroup, ProgressBar } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { spacing } from "@/theme";

export function CourseBadges({ course }) {
  const now = useNow();
  const { syncState } = course;
  return (
    <BadgeGroup>
      <Badge {...describeDueDate(course, now)} />
      {syncState !== "synced" && (
        <Badge label={t(`training.syncBadges.${syncState}`)} {...SYNC_STATE_STYLES[syncState]} />
      )}
      <TransferStatus content={course} title={course.title} />
    </BadgeGroup>
  );
}

export function CourseProgressBar({ course }) {
  // An empty bar would look like a divider.
  if (course.completedAt || course.completedFraction === 0) return null;
  return (
    <ProgressBar
      accent="violet"
      fraction={course.completedFraction}
      label={t("training.progress", { title: course.title })}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: spacing.xs },
});
