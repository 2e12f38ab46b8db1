// One page: its image, its text for screen readers, and what lies on top of it.
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { PageChanges } from "@/components/reader/PageChanges";
import { PageImage } from "@/components/reader/PageImage";
import { PageMatches } from "@/components/reader/PageMatches";
import { PageOverlay } from "@/components/reader/PageOverlay";
import { useReader } from "@/components/reader/ReaderContext";
import { useGetPageTextQuery } from "@/store/search.store";
import { useTheme } from "@/theme";

export const Page = memo(function Page({
  page,
  width,
  hasOriginalColors,
  query,
  matchMode,
  activeMatchIndex,
  currentChange,
}) {
  const { revision, pages } = useReader();
  const { colors, isHighContrast } = useTheme();
  const { data: pageText } = useGetPageTextQuery({ revisionId: revision.id, page });
  const pageInfo = pages[page - 1];
  const height = (width * pageInfo.height) / pageInfo.width;
  const edgeColor = isHighContrast ? colors.border : colors.borderStrong;

  return (
    <View testID={`page-${page}`} style={[styles.page, { backgroundColor: colors.page }]}>
      <PageImage
        pageInfo={pageInfo}
        text={pageText?.text}
        isHighContrast={isHighContrast && !hasOriginalColors}
      >
        <PageChanges page={page} currentChange={currentChange} />
        {pageText && query ? (
          <PageMatches
            pageText={pageText}
            query={query}
            matchMode={matchMode}
            activeIndex={activeMatchIndex}
          />
        ) : null}
        {pageText && <PageOverlay pageText={pageText} width={width} height={height} />}
      </PageImage>
      <View style={[styles.edge, { borderColor: edgeColor }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1 },
  edge: {
    position: "absolute",
    inset: 0,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: "none",
  },
});
