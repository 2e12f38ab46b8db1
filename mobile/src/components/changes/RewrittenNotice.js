// Says that a revision's changes are too many to stand in for reading it.
import { StatusCard } from "@/components/ui";
import { t } from "@/i18n";

export function RewrittenNotice({ onPress }) {
  return (
    <StatusCard
      icon="documents"
      title={t("changes.rewritten")}
      subtitle={t("changes.rewrittenHint")}
      onPress={onPress}
    />
  );
}
