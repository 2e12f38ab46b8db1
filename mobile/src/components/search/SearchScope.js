// Chooses between all manuals and one: chips on a phone, and a list of every manual on a tablet.
import { Badge, CardList, Chips, Row } from "@/components/ui";
import { t } from "@/i18n";
import { joinDetails } from "@/utils/format";

export function SearchScopeChips({ search }) {
  const { scope, originTarget, getPageCount, setScopeId } = search;
  const targets = [...new Set([originTarget, scope])].filter(Boolean);
  if (targets.length === 0) return null;

  const createOption = (name, target) => ({
    value: target?.documentId ?? null,
    label: joinDetails(name, getPageCount(target)?.toString()),
  });
  const getName = (target) =>
    target === originTarget ? t("search.thisManual") : target.code || target.title;
  return (
    <Chips
      label={t("search.scope")}
      options={[
        createOption(t("search.allManuals")),
        ...targets.map((target) => createOption(getName(target), target)),
      ]}
      value={scope?.documentId ?? null}
      onChange={setScopeId}
    />
  );
}

export function SearchScopeList({ search }) {
  const { scope, storedTargets, getPageCount, setScopeId } = search;
  return (
    <CardList aria-label={t("search.scope")}>
      {[undefined, ...storedTargets].map((target) => {
        const pageCount = getPageCount(target);
        return (
          <Row
            key={target?.documentId ?? "all"}
            icon={target ? "book" : "library"}
            accent={pageCount === 0 ? "slate" : "blue"}
            title={target?.title ?? t("search.allManuals")}
            isSelected={target === scope}
            trailing={pageCount === undefined ? null : <Badge label={String(pageCount)} />}
            onPress={() => setScopeId(target?.documentId ?? null)}
          />
        );
      })}
    </CardList>
  );
}
