import { useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { getSavedViewport } from '../db/diagrams';
import { containsRect, type Size } from '../domain/wiring/geometry';
import { findRecordRect, getLayoutBounds, type DiagramLayout } from '../domain/wiring/layout';
import { centerViewport, fitViewport, getVisibleRect, zoomViewport, type Viewport } from '../domain/wiring/viewport';
import { getDefaultZoom } from '../theme/diagramColors';
import { useAppTheme } from '../theme/themes';
import { useDatabaseAction } from './useDatabaseAction';

const ANIMATION_DURATION_MS = 160;

interface CanvasViewportOptions {
  diagramId: string;
  layout: DiagramLayout;
  savedViewport: Viewport | null;
  focusedRecordId: string | undefined;
}

/**
 * The viewport of a canvas. `liveViewport` changes on the UI thread in every frame of a gesture;
 * `drawnViewport` is the React state that the picture was last drawn for. They are equal at rest.
 */
export function useCanvasViewport({ diagramId, layout, savedViewport, focusedRecordId }: CanvasViewportOptions) {
  const theme = useAppTheme();
  const defaultZoom = getDefaultZoom(theme);
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });
  const [drawnViewport, setDrawnViewport] = useState<Viewport>({ x: 0, y: 0, zoom: defaultZoom });
  const liveViewport = useSharedValue(drawnViewport);
  const saveViewport = useDatabaseAction(getSavedViewport(diagramId).write);
  const isMeasured = canvasSize.width > 0;
  const visibleRect = getVisibleRect(drawnViewport, canvasSize);
  const focusedRect = findRecordRect(layout, focusedRecordId);

  function getFittedViewport({ width, height }: Size): Viewport {
    const zoomButtonsHeight = theme.sizes.touchTarget + theme.spacing.small;
    return fitViewport(getLayoutBounds(layout), { width, height: height - zoomButtonsHeight }, defaultZoom);
  }

  function measureCanvas(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another can report an empty layout.
    if (width === 0 || height === 0) return;
    const size = { width, height };
    setCanvasSize(size);
    if (isMeasured) return;
    const viewport = focusedRect
      ? centerViewport(focusedRect, size, defaultZoom)
      : (savedViewport ?? getFittedViewport(size));
    liveViewport.set(viewport);
    setDrawnViewport(viewport);
  }

  function commitViewport(viewport: Viewport) {
    setDrawnViewport(viewport);
    void saveViewport(viewport);
  }

  function animateViewport(viewport: Viewport) {
    liveViewport.set(withTiming(viewport, { duration: ANIMATION_DURATION_MS }));
    commitViewport(viewport);
  }

  const revealFocusedRecord = useEffectEvent(() => {
    if (!isMeasured || !focusedRect || containsRect(visibleRect, focusedRect)) return;
    animateViewport(centerViewport(focusedRect, canvasSize, drawnViewport.zoom));
  });
  const loadedFocusedId = focusedRect && focusedRecordId;
  useEffect(() => {
    const frameId = requestAnimationFrame(() => revealFocusedRecord());
    return () => cancelAnimationFrame(frameId);
  }, [loadedFocusedId]);

  const canvasCenter = { x: canvasSize.width / 2, y: canvasSize.height / 2 };
  return {
    canvasSize,
    isMeasured,
    liveViewport,
    drawnViewport,
    visibleRect,
    measureCanvas,
    setDrawnViewport,
    commitViewport,
    zoomCanvas: (factor: number) => animateViewport(zoomViewport(drawnViewport, canvasCenter, factor)),
    fitDiagram: () => animateViewport(getFittedViewport(canvasSize)),
  };
}

export type CanvasViewport = ReturnType<typeof useCanvasViewport>;
