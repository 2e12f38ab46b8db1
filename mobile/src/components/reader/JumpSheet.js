// The page field, which takes a printed label or a position. Pages that the input can mean are
// listed, because "12" may be both and a label may repeat.
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useReader } from "@/components/reader/ReaderContext";
import { BottomSheet, Button, CardList, IconButton, Row, TextField } from "@/components/ui";
import { t } from "@/i18n";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/format";
import { findPages } from "@/utils/reader/findPages";
import { findSectionIndex } from "@/utils/reader/outline";

const MAX_LISTED_PAGES = 12;

export function JumpSheet({ currentPage, onClose }) {
  const { pages, outline, showLocation } = useReader();
  const [input, setInput] = useState("");
  const [error, setError] = useState(null);
  const pageCount = pages.length;
  const candidates = findPages(pages, input);
  const labelledPages = [pages[currentPage - 1], ...pages].filter(
    ({ label }) => !/^\d+$/.test(label),
  );
  // "3-2" explains a printed label better than the "i" of a cover.
  const example = labelledPages.find(({ label }) => /\d/.test(label)) ?? labelledPages[0];

  function openPage(page) {
    showLocation({ page });
    onClose();
  }

  function submitInput() {
    if (candidates.length > 0) openPage(candidates[0].page);
    else setError(t("reader.jump.notFound", { count: pageCount }));
  }

  function changeInput(text) {
    setInput(text);
    setError(null);
  }

  return (
    <BottomSheet isVisible title={t("reader.jump.title")} onClose={onClose}>
      <TextField
        label={t("reader.jump.field")}
        hint={t(example ? "reader.jump.hintWithLabel" : "reader.jump.hint", {
          pageCount,
          label: example?.label,
        })}
        error={error}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={submitInput}
        keyboardType={example ? "numbers-and-punctuation" : "number-pad"}
        returnKeyType="go"
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {candidates.length > 0 && (
        <CardList>
          {candidates.slice(0, MAX_LISTED_PAGES).map(({ page, label }) => (
            <Row
              key={page}
              title={t("reader.page.name", { label })}
              subtitle={joinDetails(
                t("reader.page.position", { page, pageCount }),
                outline[findSectionIndex(outline, page)]?.title,
              )}
              onPress={() => openPage(page)}
            />
          ))}
        </CardList>
      )}
      <View style={styles.actions}>
        <IconButton
          icon="arrow-up"
          label={t("reader.jump.previous")}
          disabled={currentPage === 1}
          onPress={() => openPage(currentPage - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("reader.jump.next")}
          disabled={currentPage === pageCount}
          onPress={() => openPage(currentPage + 1)}
        />
        <Button label={t("reader.jump.go")} onPress={submitInput} style={styles.submit} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  submit: { flex: 1 },
});
