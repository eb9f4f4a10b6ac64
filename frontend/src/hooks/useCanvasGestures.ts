import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { startDrag, updateDrag, type Drag, type NodeDrag } from '../domain/wiring/dragging';
import { MIN_DETAIL_ZOOM } from '../domain/wiring/drawing';
import type { Point } from '../domain/wiring/geometry';
import { getHitRadius, listDragTargets, type DragTargets } from '../domain/wiring/hitTesting';
import type { DiagramLayout } from '../domain/wiring/layout';
import { needsRedraw, toDiagramPoint, zoomViewport, type Viewport } from '../domain/wiring/viewport';
import { useAppTheme } from '../theme/themes';
import type { CanvasViewport } from './useCanvasViewport';
import { useStableCallback } from './useStableCallback';

export interface CanvasGestureHandlers {
  /** `point` and `hitRadius` are in diagram coordinates. */
  onTap: (point: Point, hitRadius: number) => void;
  /** Called when a dragged node reaches another grid point. */
  onNodeDrag: (drag: NodeDrag) => void;
  onDrop: (drag: Drag) => void;
  onDragCancel: () => void;
}

/** The fraction of the touch target that a finger may move during a tap. */
const TAP_SLOP_RATIO = 0.2;
/** A tap in gloves is slow. */
const MAX_TAP_DURATION_MS = 1500;

/**
 * The gestures of the canvas, which run on the UI thread. One finger drags the pin or node under it, or else
 * pans; two fingers always pan and zoom.
 */
export function useCanvasGestures(viewport: CanvasViewport, layout: DiagramLayout, handlers: CanvasGestureHandlers) {
  const { touchTarget } = useAppTheme().sizes;
  const { liveViewport, canvasSize } = viewport;
  const requestRedraw = viewport.setDrawnViewport;
  const commitViewport = useStableCallback(viewport.commitViewport);
  const onTap = useStableCallback(handlers.onTap);
  const onNodeDrag = useStableCallback(handlers.onNodeDrag);
  const onDrop = useStableCallback(handlers.onDrop);
  const onDragCancel = useStableCallback(handlers.onDragCancel);

  const targets = useSharedValue<DragTargets>({ terminals: [], nodes: [] });
  useEffect(() => targets.set(listDragTargets(layout)), [targets, layout]);
  /** Where the finger went down, or null once the touch can no longer start a drag. */
  const touchStart = useSharedValue<Point | null>(null);
  const pinchFocus = useSharedValue<Point>({ x: 0, y: 0 });
  const activeDrag = useSharedValue<Drag | null>(null);
  /** The viewport of the latest redraw while a pan or pinch is in progress, and null otherwise. */
  const requestedViewport = useSharedValue<Viewport | null>(null);

  const gesture = useMemo(() => {
    function moveViewport(nextViewport: Viewport) {
      'worklet';
      const drawnViewport = requestedViewport.get() ?? liveViewport.get();
      const isRedrawNeeded = needsRedraw(drawnViewport, nextViewport, canvasSize);
      liveViewport.set(nextViewport);
      requestedViewport.set(isRedrawNeeded ? nextViewport : drawnViewport);
      if (isRedrawNeeded) scheduleOnRN(requestRedraw, nextViewport);
    }

    function finishViewportMove() {
      'worklet';
      if (requestedViewport.get()) scheduleOnRN(commitViewport, liveViewport.get());
      requestedViewport.set(null);
    }

    function cancelDrag() {
      'worklet';
      if (activeDrag.get()) scheduleOnRN(onDragCancel);
      activeDrag.set(null);
      touchStart.set(null);
    }

    function locateTouch(screenPoint: Point) {
      'worklet';
      const current = liveViewport.get();
      return { point: toDiagramPoint(current, screenPoint), radius: getHitRadius(touchTarget, current.zoom) };
    }

    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .averageTouches(true)
      .minDistance(touchTarget * TAP_SLOP_RATIO)
      .onBegin(({ x, y }) => touchStart.set({ x, y }))
      .onStart(({ numberOfPointers }) => {
        const screenPoint = touchStart.get();
        if (!screenPoint || numberOfPointers > 1) return;
        // Zoomed out, the targets of pins that are too small to draw cover the diagram and leave nowhere to pan.
        if (liveViewport.get().zoom < MIN_DETAIL_ZOOM) return;
        const { point, radius } = locateTouch(screenPoint);
        activeDrag.set(startDrag(targets.get(), point, radius));
      })
      .onChange((event) => {
        if (event.numberOfPointers > 1) cancelDrag();
        const drag = activeDrag.get();
        if (!drag) {
          const { x, y, zoom } = liveViewport.get();
          moveViewport({ x: x + event.changeX, y: y + event.changeY, zoom });
          return;
        }
        const { point, radius } = locateTouch(event);
        const nextDrag = updateDrag(drag, targets.get(), point, radius);
        activeDrag.set(nextDrag);
        if (nextDrag.kind === 'node' && nextDrag !== drag) scheduleOnRN(onNodeDrag, nextDrag);
      })
      .onEnd((_event, isCompleted) => {
        if (!isCompleted) cancelDrag();
        const drag = activeDrag.get();
        if (drag) scheduleOnRN(onDrop, drag);
        activeDrag.set(null);
        finishViewportMove();
      });

    const pinch = Gesture.Pinch()
      // The origin of `focalX` and `focalY` differs between platforms; touch positions are always the view's.
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (first && second) pinchFocus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange(({ scaleChange }) => {
        cancelDrag();
        moveViewport(zoomViewport(liveViewport.get(), pinchFocus.get(), scaleChange));
      })
      .onEnd(() => finishViewportMove());

    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .maxDistance(touchTarget * TAP_SLOP_RATIO)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onStart((event) => {
        const { point, radius } = locateTouch(event);
        scheduleOnRN(onTap, point, radius);
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [
    activeDrag,
    canvasSize,
    commitViewport,
    liveViewport,
    onDragCancel,
    onDrop,
    onNodeDrag,
    onTap,
    pinchFocus,
    requestedViewport,
    requestRedraw,
    targets,
    touchStart,
    touchTarget,
  ]);

  return { gesture, activeDrag };
}
