// Diagram coordinates equal screen points at zoom 1. Functions marked 'worklet' also run on the UI thread.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export const GRID_SIZE = 16;

export function snapToGrid({ x, y }: Point): Point {
  'worklet';
  return { x: Math.floor(x / GRID_SIZE + 0.5) * GRID_SIZE, y: Math.floor(y / GRID_SIZE + 0.5) * GRID_SIZE };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  'worklet';
  return containsPoint(outer, inner) && containsPoint(outer, { x: inner.x + inner.width, y: inner.y + inner.height });
}

export function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the smallest rectangle around `shapes`, or an empty one at the origin when there are none. */
export function getBounds(shapes: (Point & Partial<Size>)[]): Rect {
  if (shapes.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y, width = 0, height = 0 } of shapes) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the segments of an orthogonal polyline as rectangles of zero width or height. */
export function listSegments(points: Point[]): Rect[] {
  return points.slice(1).map((_, index) => getBounds(points.slice(index, index + 2)));
}

export function getLongestSegment(points: Point[]): Rect {
  return listSegments(points).reduce((longest, segment) =>
    segment.width + segment.height > longest.width + longest.height ? segment : longest,
  );
}

export function getDistanceToRect({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );
}
