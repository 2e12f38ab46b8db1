// Stands in for a course, or its quiz, that a link names and the device lacks.
import { MissingItem } from "@/components/sync/MissingItem";
import { t } from "@/i18n";

export function MissingCourse({ query }) {
  return (
    <MissingItem
      query={query}
      icon="school"
      title={t("training.missing")}
      hint={t("training.missingHint")}
    />
  );
}
