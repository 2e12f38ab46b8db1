// The one problem with an open draft that needs its author.
import { Banner } from "@/components/ui";
import { t } from "@/i18n";

export function FormBanner({ editor: { report, autosave, save } }) {
  if (autosave.hasFailed) {
    return (
      <Banner
        accent="red"
        icon="alert-circle"
        message={t("reports.form.saveFailed")}
        actionLabel={t("common.retry")}
        onAction={save}
      />
    );
  }
  if (report?.conflict) {
    return (
      <Banner
        accent="amber"
        icon="git-compare"
        message={t("reports.conflict.banner")}
        actionLabel={t("reports.conflict.compare")}
        onAction={save}
      />
    );
  }
  if (!report?.refusal) return null;
  return (
    <Banner
      accent="red"
      icon="alert-circle"
      message={t("reports.form.refused", { reason: report.refusal })}
    />
  );
}
