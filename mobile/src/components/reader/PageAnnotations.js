// A page's highlights, and a marker in its margin for each note. An annotation that needs review
// is outlined in amber and never tinted, so that it does not vouch for text that has changed.
import { Pressable, StyleSheet, View } from "react-native";

import { useAnnotations } from "@/components/reader/AnnotationContext";
import { PageMarks, getBoxStyle, getOutlineStyle } from "@/components/reader/PageMarks";
import { Icon, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, useTheme } from "@/theme";
import { groupMarkers, listPageAnnotations } from "@/utils/reader/pageAnnotations";

const MARKER_SIZE = 18;
const HIGHLIGHT_HIT_SLOP = { top: 8, bottom: 8 };

function Marker({ annotations, top, onPress }) {
  const { accents } = useTheme();
  const needsReview = annotations.some((annotation) => annotation.needsReview);
  const labelKey = needsReview ? "reader.notes.flaggedMarker" : "reader.notes.marker";
  return (
    <Touchable
      aria-label={t(labelKey, { count: annotations.length })}
      onPress={onPress}
      style={[styles.markerTarget, { top: top - MIN_TOUCH_SIZE / 2 }]}
    >
      <View
        style={[
          styles.marker,
          { backgroundColor: accents[needsReview ? "amber" : "violet"].solid },
        ]}
      >
        <Icon name={needsReview ? "eye" : "document-text"} size={12} color="onSolid" />
      </View>
    </Touchable>
  );
}

export function PageAnnotations({ page, words, height }) {
  const { colors, accents } = useTheme();
  const { annotations, selection, setOpenedIds } = useAnnotations();
  const pageAnnotations = listPageAnnotations(annotations, page, words);
  const highlightStyle = { backgroundColor: colors.pageHighlight };
  const flaggedStyle = getOutlineStyle(accents.amber.edge);

  return (
    <>
      {pageAnnotations.map(({ id, boxes, needsReview }) => (
        <PageMarks
          key={id}
          testID={needsReview ? "flagged-highlight" : "highlight"}
          boxes={boxes}
          style={needsReview ? flaggedStyle : highlightStyle}
        />
      ))}
      {selection === null &&
        pageAnnotations.flatMap(({ id, boxes, anchorText }) =>
          boxes.map((box, lineIndex) => (
            <Pressable
              key={`${id}-${lineIndex}`}
              role="button"
              aria-label={t("reader.notes.highlight", { text: anchorText })}
              aria-hidden={lineIndex > 0}
              hitSlop={HIGHLIGHT_HIT_SLOP}
              onPress={() => setOpenedIds([id])}
              style={getBoxStyle(box)}
            />
          )),
        )}
      {groupMarkers(pageAnnotations, height, MIN_TOUCH_SIZE).map((marker) => (
        <Marker
          key={marker.annotations[0].id}
          {...marker}
          onPress={() => setOpenedIds(marker.annotations.map(({ id }) => id))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  markerTarget: {
    position: "absolute",
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginRight: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 5,
  },
});
