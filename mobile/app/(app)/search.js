// Search as you type, across the library or in the manual named by `documentId`.
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { SearchResults } from "@/components/search/SearchResults";
import { SearchScopeChips, SearchScopeList } from "@/components/search/SearchScope";
import { useSearch } from "@/components/search/useSearch";
import { Button, Header, ListDetail, Screen, ScreenContent, SearchField } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { spacing } from "@/theme";
import { MAX_QUERY_LENGTH } from "@/utils/search/parseQuery";

export default function SearchScreen() {
  const { documentId, revisionId } = useLocalSearchParams();
  const isTablet = useIsTablet();
  const goBack = useGoBack();
  const [text, setText] = useState("");
  const search = useSearch(text, { documentId, revisionId });
  const { scope } = search;

  // The key returns the list to its top, where the best result is, for each new search.
  const results = (
    <ScreenContent key={`${scope?.documentId} ${search.query}`} keyboardDismissMode="on-drag">
      {!isTablet && <SearchScopeChips search={search} />}
      <SearchResults search={search} />
    </ScreenContent>
  );
  const scopeList = (
    <ScreenContent>
      <SearchScopeList search={search} />
    </ScreenContent>
  );

  return (
    <Screen avoidsKeyboard>
      <Header>
        <SearchField
          autoFocus
          label={
            scope ? t("search.searchDocument", { title: scope.title }) : t("search.searchLibrary")
          }
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={1.5}
          style={styles.field}
        />
        <Button
          variant="link"
          label={t("common.cancel")}
          maxFontSizeMultiplier={1.3}
          onPress={goBack}
          style={styles.cancel}
        />
      </Header>
      <ListDetail phonePane="detail" list={scopeList} detail={results} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cancel: { marginRight: spacing.xs },
  field: { flex: 1, marginRight: spacing.sm },
});
