// The body of the search screen in each of its states.
import { useRouter } from "expo-router";

import { SearchResultGroup } from "@/components/search/SearchResultGroup";
import { UnsearchedNotice } from "@/components/search/UnsearchedNotice";
import { EmptyState, ErrorState, SkeletonList } from "@/components/ui";
import { t } from "@/i18n";

export function SearchResults({ search }) {
  const router = useRouter();
  const { scope, results, setScopeId } = search;

  if (search.isError) return <ErrorState onRetry={search.retry} />;
  if (search.isLibraryEmpty) {
    return (
      <EmptyState
        icon="cloud-download"
        title={t("search.nothingStoredTitle")}
        hint={t("search.nothingStoredHint")}
        actionLabel={t("search.openLibrary")}
        onAction={() => router.dismissTo("/library")}
      />
    );
  }
  if (!search.query) {
    return <EmptyState icon="search" title={t("search.startTitle")} hint={t("search.startHint")} />;
  }
  if (!results) return <SkeletonList />;

  return (
    <>
      {results.groups.length === 0 && (
        <EmptyState
          icon="search"
          accent="slate"
          title={t("search.noResults", { query: results.query })}
          hint={t("search.noResultsHint")}
          actionLabel={search.getPageCount() > 0 ? t("search.searchLibrary") : undefined}
          onAction={() => setScopeId(null)}
        />
      )}
      {results.groups.map((group) => (
        <SearchResultGroup
          key={group.documentId}
          group={group}
          query={results.query}
          moreLabel={scope ? t("search.showMore") : t("search.showAll", { count: group.pageCount })}
          onMore={scope ? () => search.loadMore() : () => setScopeId(group.documentId)}
        />
      ))}
      <UnsearchedNotice targets={scope ? [scope] : search.targets} />
    </>
  );
}
