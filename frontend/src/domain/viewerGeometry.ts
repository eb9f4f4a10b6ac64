// These functions run on the UI thread. Positions are relative to the centre of the viewport.

import type { Size } from './imageGeometry';

interface Point {
  x: number;
  y: number;
}

/** The photo is scaled about its centre, which is then at `x`, `y`. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;
/** A released swipe counts as if it had continued at its velocity for this long. */
const SWIPE_PROJECTION_SECONDS = 0.2;
const SWIPE_THRESHOLD_FRACTION = 0.3;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}

/** Returns `zoom` at `scale`, with the point of the photo under `focus` still under it. */
export function scaleAroundPoint(zoom: Zoom, scale: number, focus: Point): Zoom {
  'worklet';
  const clampedScale = clampValue(scale, 1, MAX_SCALE);
  const ratio = clampedScale / zoom.scale;
  return { scale: clampedScale, x: focus.x - (focus.x - zoom.x) * ratio, y: focus.y - (focus.y - zoom.y) * ratio };
}

/** Keeps the edges of the photo outside the viewport, and centres it on an axis where it fits. */
export function clampZoom({ scale, x, y }: Zoom, photoSize: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (photoSize.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photoSize.height * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Returns 1 when a swipe reaches the next page, -1 for the previous page, and 0 when it falls short. */
export function getSwipeStep(translationX: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const projectedX = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
  return Math.abs(projectedX) < pageWidth * SWIPE_THRESHOLD_FRACTION ? 0 : -Math.sign(projectedX);
}
