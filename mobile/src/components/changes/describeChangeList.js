// The words for a change list that has nothing to show.
import { t } from "@/i18n";

export function describeEmptyList({ state }, baseRevision) {
  const key = `changes.empty.${baseRevision ? state : "first"}`;
  return { icon: "git-compare", title: t(`${key}.title`), hint: t(`${key}.hint`) };
}
