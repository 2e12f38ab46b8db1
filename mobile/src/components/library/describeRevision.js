// The wording of a revision's version, effective date and size.
import { t } from "@/i18n";
import { formatByteCount, formatDate, joinDetails, preventLineBreaks } from "@/utils/format";

/** "Rev 21 · effective 1 Oct 2026", or "Rev 22 · Effective on 15 Jan 2027" for a future one. */
export function describeRevision({ version, effectiveDate, isFuture }) {
  const date = preventLineBreaks(formatDate(effectiveDate));
  return joinDetails(
    t("library.revision", { version }),
    t(isFuture ? "library.effectiveOn" : "library.effective", { date }),
  );
}

export function describeRevisionSize({ pageCount, byteCount }) {
  return joinDetails(t("library.pageCount", { count: pageCount }), formatByteCount(byteCount));
}

export function describeDocument({ type, currentRevision }) {
  return joinDetails(t(`library.types.${type}`), describeRevision(currentRevision));
}
