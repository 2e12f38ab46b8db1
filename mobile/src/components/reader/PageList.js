// The virtualized list of pages. Only the pages near the viewport are mounted, each at a known
// position, so the cost of opening a manual or jumping in it does not depend on its length.
import { useCallback, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import {
  denormalizeView,
  getContentHeight,
  getMinimumPageWidth,
  getViewOfLocation,
  getVisiblePages,
  normalizeView,
  panView,
  resizeView,
  scaleView,
} from "@/utils/reader/pageLayout";
import { usePageGestures } from "@/components/reader/usePageGestures";
import { usePageView } from "@/components/reader/usePageView";

// Pages are positioned on a sheet of this width, which the UI thread scales to the page width.
// Each page is laid out at the committed width and scaled back to the sheet in the same React
// commit, so a new width sharpens the image without moving it.
const SHEET_WIDTH = 500;
const OVERSCAN_PAGE_COUNT = 2;

export function PageList({ ref, layout, viewport, initialLocation, renderPage, onPositionChange }) {
  const { extent } = layout;
  const [initialView] = useState(() => {
    const fittedView = { pageWidth: viewport.width, x: 0, y: 0 };
    return getViewOfLocation(layout, viewport, fittedView, initialLocation);
  });
  const [visible, setVisible] = useState(() => getVisiblePages(layout, viewport, initialView));

  const onViewChange = useCallback(
    (view) => {
      const next = getVisiblePages(layout, viewport, view);
      setVisible((previous) => (shallowEqual(previous, next) ? previous : next));
    },
    [layout, viewport],
  );
  const pageView = usePageView({ initialView, onViewChange });
  const { controller, committedWidth, scrollRef, handleScroll } = pageView;
  const { pageWidth, offsetX, pinnedY, scrollY, isPinned } = pageView.sharedValues;
  const zoom = committedWidth / viewport.width;
  const gestures = usePageGestures({ controller, extent, viewport, isZoomedIn: zoom > 1 });

  const viewportRef = useRef(viewport);
  useLayoutEffect(() => {
    const previousViewport = viewportRef.current;
    if (previousViewport === viewport) return;
    viewportRef.current = viewport;
    const { getView, commitView } = controller;
    // On the UI thread, so that it follows a jump that is still queued there.
    scheduleOnUI(() => {
      "worklet";
      commitView(resizeView(extent, previousViewport, viewport, getView()));
    });
  }, [controller, extent, viewport]);

  const minimumZoom = getMinimumPageWidth(extent, viewport) / viewport.width;
  useLayoutEffect(() => {
    onPositionChange({ page: visible.currentPage, zoom, minimumZoom });
  }, [minimumZoom, onPositionChange, visible.currentPage, zoom]);

  useImperativeHandle(ref, () => {
    const { getView, commitView, animateView } = controller;
    return {
      showLocation: (location) =>
        scheduleOnUI(commitView, getViewOfLocation(layout, viewport, getView(), location)),
      saveView: () => normalizeView(viewport, getView()),
      restoreView: (view) => scheduleOnUI(commitView, denormalizeView(extent, viewport, view)),
      panPages: (direction) =>
        scheduleOnUI(animateView, panView(extent, viewport, getView(), direction)),
      setZoom: (targetZoom) => {
        const view = getView();
        const scale = (targetZoom * viewport.width) / view.pageWidth;
        const from = { x: viewport.width / 2, y: 0 };
        scheduleOnUI(animateView, scaleView(extent, viewport, view, { scale, from, to: from }));
      },
    };
  }, [controller, extent, layout, viewport]);

  const shiftY = useDerivedValue(() => (isPinned.get() ? scrollY.get() - pinnedY.get() : 0));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -offsetX.get() },
      { translateY: shiftY.get() },
      { scale: pageWidth.get() / SHEET_WIDTH },
    ],
  }));

  const firstPage = Math.max(visible.firstPage - OVERSCAN_PAGE_COUNT, 1);
  const lastPage = Math.min(visible.lastPage + OVERSCAN_PAGE_COUNT, layout.tops.length);
  const pages = Array.from({ length: lastPage - firstPage + 1 }, (_, index) => firstPage + index);

  return (
    <GestureDetector gesture={gestures.zoom} touchAction="pan-y">
      <View style={styles.viewport} collapsable={false}>
        <GestureDetector gesture={gestures.scroll} touchAction="pan-y">
          <Animated.ScrollView
            ref={scrollRef}
            testID="page-list"
            tabIndex={0}
            onScroll={handleScroll}
            scrollEnabled={!gestures.isPinching}
            scrollsToTop={false}
          >
            <View
              style={[
                styles.content,
                { height: getContentHeight(extent, viewport, committedWidth) },
              ]}
            >
              <Animated.View
                testID="page-sheet"
                style={[styles.sheet, { height: extent.height * SHEET_WIDTH }, sheetStyle]}
              >
                {pages.map((page) => (
                  <View
                    key={page}
                    testID={`page-frame-${page}`}
                    style={[styles.page, getPageFrame(layout, page, committedWidth)]}
                  >
                    {renderPage(page, committedWidth)}
                  </View>
                ))}
              </Animated.View>
            </View>
          </Animated.ScrollView>
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}

function getPageFrame({ tops, heights }, page, width) {
  return {
    top: tops[page - 1] * SHEET_WIDTH,
    width,
    height: heights[page - 1] * width,
    transform: [{ scale: SHEET_WIDTH / width }],
  };
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { overflow: "hidden" },
  sheet: { position: "absolute", top: 0, left: 0, width: SHEET_WIDTH, transformOrigin: "top left" },
  page: { position: "absolute", left: 0, transformOrigin: "top left" },
});
