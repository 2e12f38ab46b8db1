// Pinch, double tap and sideways pan over the page list. They run on the UI thread, beside the
// native scroll view, so a zoomed page also pans diagonally.
import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, useSharedValue, withDecay } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clampView, scaleView } from "@/utils/reader/pageLayout";

const DOUBLE_TAP_ZOOM = 2.25;
const TAP_SLOP = 16;
const PAN_SLOP = 10;

export function usePageGestures({ controller, extent, viewport, isZoomedIn }) {
  const [isPinching, setIsPinching] = useState(false);
  const pinchStart = useSharedValue(null);

  const gestures = useMemo(() => {
    const { getView, previewView, commitView, animateView, offsetX } = controller;
    const scroll = Gesture.Native();

    const pinch = Gesture.Pinch()
      .withTestId("page-pinch")
      .simultaneousWithExternalGesture(scroll)
      .onStart(({ focalX, focalY }) => {
        pinchStart.set({ view: getView(), from: { x: focalX, y: focalY } });
        previewView(getView());
        scheduleOnRN(setIsPinching, true);
      })
      .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
        // The focal point jumps to the remaining finger when the other one lifts.
        if (numberOfPointers < 2) return;
        const { view, from } = pinchStart.get();
        const to = { x: focalX, y: focalY };
        previewView(scaleView(extent, viewport, view, { scale, from, to }));
      })
      .onEnd(() => {
        commitView(getView());
        scheduleOnRN(setIsPinching, false);
      });

    const pan = Gesture.Pan()
      .withTestId("page-pan")
      .enabled(isZoomedIn)
      .maxPointers(1)
      .activeOffsetX([-PAN_SLOP, PAN_SLOP])
      .simultaneousWithExternalGesture(scroll)
      .onChange(({ changeX }) => {
        const view = getView();
        offsetX.set(clampView(extent, viewport, { ...view, x: view.x - changeX }).x);
      })
      .onEnd(({ velocityX }, isCompleted) => {
        const overflow = getView().pageWidth - viewport.width;
        if (!isCompleted || overflow <= 0) return;
        offsetX.set(withDecay({ velocity: -velocityX, clamp: [0, overflow] }));
      })
      .onBegin(() => cancelAnimation(offsetX));

    const doubleTap = Gesture.Tap()
      .withTestId("page-double-tap")
      .numberOfTaps(2)
      .maxDistance(TAP_SLOP * 2)
      .onEnd(({ x, y }, isCompleted) => {
        if (!isCompleted) return;
        const view = getView();
        const isFitted = Math.abs(view.pageWidth - viewport.width) < 1;
        const scale = isFitted ? DOUBLE_TAP_ZOOM : viewport.width / view.pageWidth;
        animateView(scaleView(extent, viewport, view, { scale, from: { x, y }, to: { x, y } }));
      });

    return { scroll, zoom: Gesture.Simultaneous(pinch, pan, doubleTap) };
  }, [controller, extent, isZoomedIn, pinchStart, viewport]);

  return { ...gestures, isPinching };
}
