// Selects text on a page image. A long press selects a word, and dragging that finger or a handle
// extends the selection from the opposite end. A tap clears it.
import { selectionAsync } from "expo-haptics";
import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";

import { useAnnotations } from "@/components/reader/AnnotationContext";
import { createRange, findWordAtPoint, getBoxCenter } from "@/utils/text/selection";

const LONG_PRESS_MS = 400;
// How far from a word, in points, a long press still selects it.
const WORD_SLOP = 20;

export function useSelectionGestures({ page, words, width, height }) {
  const { selection, setSelection, clearSelection } = useAnnotations();
  const hasSelection = selection !== null;

  return useMemo(() => {
    const aspectRatio = height / width;

    function selectWord({ x, y }) {
      const point = { x: x / width, y: y / height };
      const index = findWordAtPoint(words, point, { aspectRatio, maxDistance: WORD_SLOP / width });
      if (index === null) {
        clearSelection();
        return;
      }
      selectionAsync();
      const origin = getBoxCenter(words[index].box);
      setSelection({ page, range: createRange(index, index), anchorIndex: index, origin });
    }

    function extendSelection({ translationX, translationY }) {
      setSelection((current) => {
        if (current === null) return null;
        const { origin, anchorIndex, range } = current;
        const point = { x: origin.x + translationX / width, y: origin.y + translationY / height };
        const next = createRange(anchorIndex, findWordAtPoint(words, point, { aspectRatio }));
        const isUnchanged = next.firstWord === range.firstWord && next.lastWord === range.lastWord;
        return isUnchanged ? current : { ...current, range: next };
      });
    }

    function createHandleGesture(draggedEnd, anchoredEnd) {
      return Gesture.Pan()
        .withTestId(`selection-handle-${draggedEnd}-${page}`)
        .runOnJS(true)
        .minDistance(0)
        .onStart(() =>
          setSelection(
            (current) =>
              current && {
                ...current,
                anchorIndex: current.range[anchoredEnd],
                origin: getBoxCenter(words[current.range[draggedEnd]].box),
              },
          ),
        )
        .onUpdate(extendSelection);
    }

    return {
      longPress: Gesture.Pan()
        .withTestId(`page-long-press-${page}`)
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(selectWord)
        .onUpdate(extendSelection),
      tap: Gesture.Tap()
        .runOnJS(true)
        .enabled(hasSelection)
        .maxDistance(WORD_SLOP)
        .onStart(clearSelection),
      startHandle: createHandleGesture("firstWord", "lastWord"),
      endHandle: createHandleGesture("lastWord", "firstWord"),
    };
  }, [clearSelection, hasSelection, height, page, setSelection, width, words]);
}
