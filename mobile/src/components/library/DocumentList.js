// The library's search entry, type filter and documents.
import { useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { DocumentRow } from "@/components/library/DocumentRow";
import { Chips, SearchButton, VirtualCardList } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";
import { t } from "@/i18n";

const ALL_TYPES = "all";
const DOCUMENT_TYPES = ["manual", "sop", "qrh"];

export function DocumentList({ documents, selectedId, onPressDocument, onOpenOptions }) {
  const router = useRouter();
  const [chosenType, setChosenType] = useState(ALL_TYPES);
  const types = DOCUMENT_TYPES.filter((type) => documents.some((item) => item.type === type));
  // A sync can remove the last document of the chosen type.
  const activeType = types.includes(chosenType) ? chosenType : ALL_TYPES;
  const visibleDocuments = documents.filter(({ type }) => [ALL_TYPES, type].includes(activeType));

  const header = (
    <>
      <SearchButton label={t("library.search")} onPress={() => router.push("/search")} />
      {types.length > 1 && (
        <Chips
          label={t("library.filterLabel")}
          options={[ALL_TYPES, ...types].map((value) => ({
            value,
            label: t(`library.filters.${value}`),
          }))}
          value={activeType}
          onChange={setChosenType}
        />
      )}
    </>
  );

  const renderRow = useCallback(
    (document) => (
      <DocumentRow
        document={document}
        isSelected={document.id === selectedId}
        onPress={() => onPressDocument(document)}
        onOpenOptions={onOpenOptions && (() => onOpenOptions(document))}
      />
    ),
    [selectedId, onPressDocument, onOpenOptions],
  );

  return (
    <VirtualCardList
      testID="library-list"
      items={visibleDocuments}
      renderRow={renderRow}
      header={header}
      {...useRefresh()}
    />
  );
}
