// Stands in for a report that is still loading, or that the device does not have.
import { MissingItem } from "@/components/sync/MissingItem";
import { ScreenContent, SkeletonList } from "@/components/ui";
import { t } from "@/i18n";

export function MissingReport({ query }) {
  if (query.isLoading) {
    return (
      <ScreenContent>
        <SkeletonList rowCount={3} />
      </ScreenContent>
    );
  }
  return (
    <MissingItem
      query={query}
      icon="create"
      title={t("reports.missing")}
      hint={t("reports.missingHint")}
    />
  );
}
