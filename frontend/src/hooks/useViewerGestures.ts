import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../domain/imageGeometry';
import { clampZoom, getSwipeStep, NO_ZOOM, scaleAroundPoint } from '../domain/viewerGeometry';

interface ViewerGestureOptions {
  viewport: Size;
  /** The size of the current photo when it is fitted into `viewport`. */
  photoSize: Size;
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
}

const TIMING = { duration: 220 };
const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;
/** How far, in pages, a swipe can pull past the first or the last photo. */
const MAX_OVERSCROLL = 0.15;

/** Swipe, pinch, pan and double tap for the photo viewer, on the UI thread. `position` is a fractional page index. */
export function useViewerGestures({ viewport, photoSize, index, pageCount, onIndexChange }: ViewerGestureOptions) {
  const position = useSharedValue(index);
  const zoom = useSharedValue({ ...NO_ZOOM });
  const isSwiping = useSharedValue(false);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => position.set(withTiming(index, TIMING)), [index, position]);
  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  function getZoomAtPoint(scale: number, x: number, y: number) {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return clampZoom(scaleAroundPoint(zoom.get(), scale, focus), photoSize, viewport);
  }

  function toggleZoomAtPoint(x: number, y: number) {
    'worklet';
    zoom.set(withTiming(getZoomAtPoint(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y), TIMING));
  }

  const pan = Gesture.Pan()
    .withTestId('viewer-pan')
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(zoom.get().scale === 1 && numberOfPointers === 1);
    })
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      if (isSwiping.get()) {
        position.set(clamp(position.get() - changeX / viewport.width, -MAX_OVERSCROLL, pageCount - 1 + MAX_OVERSCROLL));
      } else {
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, photoSize, viewport));
      }
    })
    .onEnd(({ translationX, velocityX }) => {
      if (!isSwiping.get()) return;
      const nextIndex = clamp(index + getSwipeStep(translationX, velocityX, viewport.width), 0, pageCount - 1);
      position.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const pinch = Gesture.Pinch()
    .onStart(() => {
      isSwiping.set(false);
      position.set(withTiming(index, TIMING));
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(getZoomAtPoint(zoom.get().scale * scaleChange, focalX, focalY));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      toggleZoomAtPoint(x, y);
    });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch)),
    position,
    zoom,
    isZoomed,
    toggleZoom: () => toggleZoomAtPoint(viewport.width / 2, viewport.height / 2),
  };
}
