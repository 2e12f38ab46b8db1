// The zoom and scroll position of a page list.
//
// The native scroll view owns the vertical offset. A pinch, a jump or a resize needs an offset
// that the scroll view cannot reach until React has committed the new content height, so the view
// is "pinned" meanwhile: a transform shows the target offset, and shrinks to nothing in the same
// frame in which the scroll view arrives there. No intermediate position is ever drawn.
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ZOOM_TIMING = { duration: 220 };
const OFFSET_TOLERANCE = 1;
// Android runs a scroll command before the mount that enlarges the content, so it is repeated.
const MAX_SCROLL_ATTEMPTS = 30;
// The JavaScript thread hears of a scroll once in this many points, not once a frame.
const REPORT_INTERVAL = 24;

export function usePageView({ initialView, onViewChange }) {
  const scrollRef = useRef(null);
  const [committedView, setCommittedView] = useState(initialView);
  const pageWidth = useSharedValue(initialView.pageWidth);
  const offsetX = useSharedValue(initialView.x);
  const pinnedY = useSharedValue(initialView.y);
  const scrollY = useSharedValue(0);
  const isPinned = useSharedValue(true);
  const isZooming = useSharedValue(false);

  const controller = useMemo(() => {
    function getView() {
      "worklet";
      const y = isPinned.get() ? pinnedY.get() : scrollY.get();
      return { pageWidth: pageWidth.get(), x: offsetX.get(), y };
    }

    /** Shows `view` by transform alone, until `commitView`. */
    function previewView(view) {
      "worklet";
      isZooming.set(true);
      pageWidth.set(view.pageWidth);
      offsetX.set(view.x);
      pinnedY.set(view.y);
      isPinned.set(true);
    }

    /** Shows `view` and lays the pages out at its width. */
    function commitView(view) {
      "worklet";
      previewView(view);
      isZooming.set(false);
      scheduleOnRN(setCommittedView, view);
    }

    function animateView(view) {
      "worklet";
      previewView(getView());
      offsetX.set(withTiming(view.x, ZOOM_TIMING));
      pinnedY.set(withTiming(view.y, ZOOM_TIMING));
      pageWidth.set(
        withTiming(view.pageWidth, ZOOM_TIMING, (isFinished) => {
          if (isFinished) commitView(view);
        }),
      );
    }

    return { getView, previewView, commitView, animateView, offsetX };
  }, [isPinned, isZooming, offsetX, pageWidth, pinnedY, scrollY]);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollY.set(contentOffset.y);
    const hasArrived = Math.abs(contentOffset.y - pinnedY.get()) <= OFFSET_TOLERANCE;
    if (hasArrived && !isZooming.get()) isPinned.set(false);
  });

  const alignScrollView = useCallback(
    (y) => {
      let frameId;
      function attemptScroll(attemptCount) {
        if (!isPinned.get() || isZooming.get()) return;
        const hasArrived = Math.abs(scrollY.get() - y) <= OFFSET_TOLERANCE;
        if (hasArrived || attemptCount === MAX_SCROLL_ATTEMPTS) {
          isPinned.set(false);
          return;
        }
        scrollRef.current.scrollTo({ y, animated: false });
        frameId = requestAnimationFrame(() => attemptScroll(attemptCount + 1));
      }
      attemptScroll(0);
      return () => cancelAnimationFrame(frameId);
    },
    [isPinned, isZooming, scrollY],
  );

  useLayoutEffect(() => alignScrollView(committedView.y), [alignScrollView, committedView]);
  useEffect(() => onViewChange(committedView), [onViewChange, committedView]);

  const { getView } = controller;
  useAnimatedReaction(
    () => Math.round((isPinned.get() ? pinnedY.get() : scrollY.get()) / REPORT_INTERVAL),
    (step, previousStep) => {
      if (previousStep !== null && step !== previousStep) scheduleOnRN(onViewChange, getView());
    },
  );

  return {
    controller,
    scrollRef,
    handleScroll,
    committedWidth: committedView.pageWidth,
    sharedValues: { pageWidth, offsetX, pinnedY, scrollY, isPinned },
  };
}
