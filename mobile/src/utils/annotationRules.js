// The limits and vocabulary of highlights, notes and tabs, shared by forms and services.
import { t } from "@/i18n";
import { countCodePoints } from "@/utils/text/countCodePoints";

export const MAX_ANCHOR_TEXT_LENGTH = 200;
const MAX_NOTE_LENGTH = 4000;
export const MAX_TAB_LABEL_LENGTH = 24;

/** Theme accents. Red and amber are reserved for warnings and cautions. */
export const TAB_COLORS = ["blue", "violet", "teal", "green", "sky", "indigo", "slate"];

export const REVIEW_REASON = {
  TEXT_CHANGED: "textChanged",
  NUMBER_CHANGED: "numberChanged",
  PAGE_VALUE_CHANGED: "pageValueChanged",
  NOT_FOUND: "notFound",
  AMBIGUOUS: "ambiguous",
  PAGE_CHANGED: "pageChanged",
};

/** Returns a message for the user, or undefined when `label` is valid. */
export function validateTabLabel(label) {
  const length = countCodePoints(label.trim());
  if (length === 0) return t("annotations.labelRequired");
  if (length > MAX_TAB_LABEL_LENGTH) {
    return t("annotations.labelTooLong", { limit: MAX_TAB_LABEL_LENGTH });
  }
  return undefined;
}

/** Returns a message for the user, or undefined when `body` is valid. */
export function validateNoteBody(body, { isRequired }) {
  if (isRequired && body.trim() === "") return t("annotations.noteRequired");
  const count = countCodePoints(body.trim()) - MAX_NOTE_LENGTH;
  return count > 0 ? t("annotations.noteTooLong", { count }) : undefined;
}
