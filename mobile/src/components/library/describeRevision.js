// The wording of a revision's version and effective date.
import { t } from "@/i18n";
import { formatDate, joinDetails } from "@/utils/format";

/** "Rev 21 · effective 1 Oct 2026", or "Rev 22 · Effective on 15 Jan 2027" for a future one. */
export function describeRevision({ version, effectiveDate, isFuture }) {
  return joinDetails(
    t("library.revision", { version }),
    t(isFuture ? "library.effectiveOn" : "library.effective", { date: formatDate(effectiveDate) }),
  );
}

export function describeDocument({ type, currentRevision }) {
  return joinDetails(t(`library.types.${type}`), describeRevision(currentRevision));
}
