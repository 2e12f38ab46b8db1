// The current change, with buttons that step to the next and the previous one.
import { StepBar } from "@/components/reader/StepBar";
import { t } from "@/i18n";

export function ChangeStepBar({ changes }) {
  const { current, index, count } = changes;
  return (
    <StepBar
      title={current.title ?? t("changes.page", { label: current.label })}
      subtitle={t("changes.position", { number: index + 1, total: count })}
      labels={t("changes.steps")}
      onStep={changes.stepChange}
      onClose={changes.clearChange}
    />
  );
}
