// What the user can touch on a page: its words, annotations and links.
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useAnnotations } from "@/components/reader/AnnotationContext";
import { PageAnnotations } from "@/components/reader/PageAnnotations";
import { PageLinks } from "@/components/reader/PageLinks";
import { PageSelection } from "@/components/reader/PageSelection";
import { useSelectionGestures } from "@/components/reader/useSelectionGestures";
import { listPageWords } from "@/utils/text/pageWords";

export function PageOverlay({ pageText, width, height }) {
  const { page } = pageText;
  const { selection } = useAnnotations();
  const words = useMemo(() => listPageWords(pageText), [pageText]);
  const gestures = useSelectionGestures({ page, words, width, height });
  return (
    <GestureDetector gesture={Gesture.Race(gestures.longPress, gestures.tap)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <PageAnnotations page={page} words={words} height={height} />
        {selection === null && <PageLinks pageText={pageText} pageHeight={height} />}
        {selection?.page === page && (
          <PageSelection
            words={words}
            range={selection.range}
            gestures={gestures}
            width={width}
            height={height}
          />
        )}
      </View>
    </GestureDetector>
  );
}
