// The results of one manual, with an optional last row that leads to more of them.
import { useLocalSearchParams, useRouter } from "expo-router";
import { Keyboard } from "react-native";

import { openInPane } from "@/components/reader/usePaneRequest";
import { SearchResultRow } from "@/components/search/SearchResultRow";
import { Button, CardList, SectionHeader, Text } from "@/components/ui";
import { t } from "@/i18n";
import { MATCH_MODE } from "@/utils/search/parseQuery";

export function SearchResultGroup({ group, query, moreLabel, onMore }) {
  const router = useRouter();
  // Set when the search started in one side of a split view.
  const { paneId } = useLocalSearchParams();
  const { documentId, revisionId, title, pageCount, matchMode, results } = group;

  function openPage(page) {
    Keyboard.dismiss();
    const request = { documentId, revisionId, page, query };
    if (paneId) {
      openInPane(paneId, request);
      router.back();
    } else {
      router.push({ pathname: "/reader/[documentId]", params: request });
    }
  }

  return (
    <>
      <SectionHeader title={title} detail={t("search.pageCount", { count: pageCount })} />
      {matchMode === MATCH_MODE.ALL_WORDS && (
        <Text variant="secondary">{t("search.allWords")}</Text>
      )}
      <CardList>
        {results.map((result) => (
          <SearchResultRow
            key={result.page}
            result={result}
            onPress={() => openPage(result.page)}
          />
        ))}
        {results.length < pageCount && <Button variant="link" label={moreLabel} onPress={onMore} />}
      </CardList>
    </>
  );
}
