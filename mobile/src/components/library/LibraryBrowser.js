// The documents with their detail. On a phone a tap opens the reader; on a tablet it selects.
import { useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { DocumentDetail } from "@/components/library/DocumentDetail";
import { DocumentList } from "@/components/library/DocumentList";
import { BottomSheet, ListDetail, ScreenContent } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";

export function LibraryBrowser({ documents }) {
  const router = useRouter();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenDocument = documents.find((document) => document.id === selectedId);
  const selectedDocument = chosenDocument ?? documents[0];

  const openSheet = useCallback((document) => {
    setSelectedId(document.id);
    setIsSheetOpen(true);
  }, []);

  const navigate = useCallback(
    (href) => {
      setIsSheetOpen(false);
      router.push(href);
    },
    [router],
  );

  const pressDocument = useCallback(
    (document) => {
      if (isTablet) setSelectedId(document.id);
      else if (document.readableRevision) navigate(`/reader/${document.id}`);
      else openSheet(document);
    },
    [isTablet, navigate, openSheet],
  );

  return (
    <>
      <ListDetail
        list={
          <DocumentList
            documents={documents}
            selectedId={isTablet ? selectedDocument.id : null}
            onPressDocument={pressDocument}
            onOpenOptions={isTablet ? undefined : openSheet}
          />
        }
        detail={
          <ScreenContent key={selectedDocument.id}>
            <DocumentDetail document={selectedDocument} isTitleShown onNavigate={navigate} />
          </ScreenContent>
        }
      />
      <BottomSheet
        isVisible={isSheetOpen && !isTablet && Boolean(chosenDocument)}
        onClose={() => setIsSheetOpen(false)}
        title={selectedDocument.title}
      >
        <DocumentDetail document={selectedDocument} onNavigate={navigate} />
      </BottomSheet>
    </>
  );
}
