// The words, icons and address of a report, shared by the list, Home, the detail and the form.
import { t } from "@/i18n";
import { formatDateTime, formatTime } from "@/utils/format";
import { OPTIONS_BY_FIELD } from "@/utils/reports/content";

export const ICON_BY_TYPE = { safety: "airplane", hazard: "warning", confidential: "lock-closed" };

export const GROUP_BY_STATUS = {
  draft: "drafts",
  queued: "submitted",
  submitted: "submitted",
  under_review: "submitted",
  closed: "closed",
};

export function getTitle({ type }) {
  return t(`reports.types.${type}`);
}

export function getReportHref({ id, status, conflict }) {
  return status === "draft" && !conflict ? `/drafts/${id}` : `/reports/${id}`;
}

export function describeState({ status, timeline, updatedAt, conflict }) {
  if (conflict) return t("reports.updates.conflict");
  if (status === "draft") return t("reports.form.savedAt", { time: formatTime(updatedAt) });
  if (status === "queued") return t("reports.statuses.queued");
  return t("reports.reference", { reference: timeline.reference });
}

/** Returns "" for a field that is not filled in. */
export function formatField(content, field) {
  const value = content[field] ?? "";
  if (value === "") return "";
  if (field === "type") return getTitle(content);
  if (field === "eventAt") return formatDateTime(value);
  if (field === "emergency" || field in OPTIONS_BY_FIELD) return t(`reports.options.${value}`);
  return value;
}

/** Returns `{ label, accent, icon }` for what needs the reporter, or null. */
export function describeAttention({ conflict, refusal, unseenUpdate }) {
  const describe = (kind, accent, icon) => ({ label: t(`reports.updates.${kind}`), accent, icon });
  if (conflict) return describe("conflict", "amber", "git-compare");
  if (refusal) return describe("refusal", "red", "alert-circle");
  if (!unseenUpdate) return null;
  const { kind } = unseenUpdate;
  if (kind === "identity_revealed") return describe(kind, "amber", "eye");
  if (kind === "reply_refused") return describe(kind, "amber", "alert-circle");
  return describe(kind, "teal", kind === "closed" ? "checkmark-done" : "chatbubble");
}
