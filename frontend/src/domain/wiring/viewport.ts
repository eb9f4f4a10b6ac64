import { containsRect, expandRect, getCenter, type Point, type Rect, type Size } from './geometry';

/** Maps the diagram to the canvas: screen point = diagram point × `zoom` + (`x`, `y`). */
export type Viewport = { x: number; y: number; zoom: number };

const MIN_ZOOM = 0.05;
const MAX_ZOOM = 3;
const FIT_PADDING = 18;

/**
 * The screen points that are drawn beyond each edge of the canvas. On Android an SVG view is one bitmap,
 * about 30 MB with this margin on a phone with a pixel ratio of 3.
 */
export const OVERDRAW_MARGIN = 200;
/** A redraw starts while this much of the margin is left, so that it arrives before an undrawn area shows. */
const REDRAW_MARGIN = 60;
const REDRAW_ZOOM_RATIO = 1.6;

export function toDiagramPoint(viewport: Viewport, { x, y }: Point): Point {
  'worklet';
  return { x: (x - viewport.x) / viewport.zoom, y: (y - viewport.y) / viewport.zoom };
}

export function toScreenPoint(viewport: Viewport, { x, y }: Point): Point {
  'worklet';
  return { x: x * viewport.zoom + viewport.x, y: y * viewport.zoom + viewport.y };
}

/** Returns the part of the diagram that is within `screenMargin` of the canvas. */
export function getVisibleRect(viewport: Viewport, canvasSize: Size, screenMargin = 0): Rect {
  'worklet';
  const { zoom } = viewport;
  const { x, y } = toDiagramPoint(viewport, { x: 0, y: 0 });
  return expandRect({ x, y, width: canvasSize.width / zoom, height: canvasSize.height / zoom }, screenMargin / zoom);
}

/** Multiplies the zoom by `factor`, keeping the diagram point under the screen point `focus` in place. */
export function zoomViewport(viewport: Viewport, focus: Point, factor: number): Viewport {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(viewport.zoom * factor, Math.min(MIN_ZOOM, viewport.zoom)));
  const anchor = toDiagramPoint(viewport, focus);
  return { x: focus.x - anchor.x * zoom, y: focus.y - anchor.y * zoom, zoom };
}

/** True when the picture drawn for `drawnViewport` is about to run out, or to look blurred, at `viewport`. */
export function needsRedraw(drawnViewport: Viewport, viewport: Viewport, canvasSize: Size): boolean {
  'worklet';
  const drawnRect = getVisibleRect(drawnViewport, canvasSize, OVERDRAW_MARGIN);
  return (
    viewport.zoom > drawnViewport.zoom * REDRAW_ZOOM_RATIO ||
    !containsRect(drawnRect, getVisibleRect(viewport, canvasSize, REDRAW_MARGIN))
  );
}

/** Centres `rect` at `zoom`. A rectangle taller than the canvas shows its top. */
export function centerViewport(rect: Rect, canvasSize: Size, zoom: number): Viewport {
  const center = getCenter(rect);
  return {
    x: canvasSize.width / 2 - center.x * zoom,
    y: Math.max(canvasSize.height / 2 - center.y * zoom, FIT_PADDING - rect.y * zoom),
    zoom,
  };
}

/** Shows all of `bounds`, even where that takes a zoom below the limit of a pinch. */
export function fitViewport(bounds: Rect, canvasSize: Size, maxZoom: number): Viewport {
  const getFittingZoom = (dimension: keyof Size) =>
    Math.max(1, canvasSize[dimension] - 2 * FIT_PADDING) / bounds[dimension];
  return centerViewport(bounds, canvasSize, Math.min(maxZoom, getFittingZoom('width'), getFittingZoom('height')));
}
