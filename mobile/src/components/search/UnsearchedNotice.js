// Names what a search cannot see, so that "no results" is never read as "not in the manuals".
import { CardList, Icon, Row, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import { useListUnsearchablePagesQuery } from "@/store/search.store";

const MAX_NAMED_RUN_COUNT = 6;

function countPages(runs) {
  return runs.reduce((count, { first, last }) => count + last.page - first.page + 1, 0);
}

function formatRun({ first, last }) {
  if (first.page === last.page) return first.label;
  return t("search.pageRun", { first: first.label, last: last.label });
}

function describeRuns(runs) {
  const namedPages = runs.slice(0, MAX_NAMED_RUN_COUNT).map(formatRun).join(", ");
  const otherCount = countPages(runs.slice(MAX_NAMED_RUN_COUNT));
  const pages =
    otherCount > 0 ? t("search.morePages", { pages: namedPages, count: otherCount }) : namedPages;
  return t("search.pagesWithoutText", { pages, count: countPages(runs) });
}

export function UnsearchedNotice({ targets }) {
  const revisionIds = targets.map((target) => target.revisionId).filter(Boolean);
  const { currentData: runsByRevisionId } = useListUnsearchablePagesQuery({ revisionIds });
  const affectedTargets = targets.filter(
    ({ revisionId }) => !revisionId || runsByRevisionId?.[revisionId].length > 0,
  );
  if (affectedTargets.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("search.notSearched")} />
      <CardList>
        {affectedTargets.map(({ documentId, revisionId, title }) => (
          <Row
            key={documentId}
            leading={<Icon name={revisionId ? "image-outline" : "cloud-offline-outline"} />}
            title={title}
            subtitle={
              revisionId ? describeRuns(runsByRevisionId[revisionId]) : t("search.notDownloaded")
            }
          />
        ))}
      </CardList>
    </>
  );
}
