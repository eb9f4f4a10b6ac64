import { containsPoint, getDistance, getDistanceToRect, listSegments, type Point } from './geometry';
import { listTerminals, type DiagramLayout, type Terminal, type WireLayout } from './layout';
import { HEADER_HEIGHT, type DiagramNode } from './nodes';

/** What a drag can start on. It is copied to the UI thread, so it holds no text or routes. */
export interface DragTargets {
  terminals: Terminal[];
  /** From front to back. */
  nodes: DiagramNode[];
}

type DragHit = { kind: 'pin'; terminal: Terminal } | { kind: 'node'; node: DiagramNode };
export type TapHit = DragHit | { kind: 'wire'; wireId: string };

export function listDragTargets({ components, notes }: DiagramLayout): DragTargets {
  return {
    terminals: listTerminals(components),
    nodes: [...components, ...notes].map(({ type, id, rect }) => ({ type, id, rect })).reverse(),
  };
}

/** Returns the radius of a touch target in diagram coordinates, which keeps its size on screen at any zoom. */
export function getHitRadius(touchTargetSize: number, zoom: number): number {
  'worklet';
  return touchTargetSize / 2 / zoom;
}

function findNearest<Item>(items: Item[], radius: number, measureDistance: (item: Item) => number): Item | null {
  'worklet';
  let nearestItem: Item | null = null;
  let nearestDistance = radius;
  for (const item of items) {
    const distance = measureDistance(item);
    if (distance > nearestDistance) continue;
    nearestItem = item;
    nearestDistance = distance;
  }
  return nearestItem;
}

export function findNearestTerminal(terminals: Terminal[], point: Point, radius: number): Terminal | null {
  'worklet';
  return findNearest(terminals, radius, (terminal) => getDistance(terminal, point));
}

/** The nearest pin wins, except on a node's header, which stays available when its pins' targets cover the rest. */
export function findDragHit({ terminals, nodes }: DragTargets, point: Point, radius: number): DragHit | null {
  'worklet';
  const node = nodes.find(({ rect }) => containsPoint(rect, point));
  const isOnHeader = node !== undefined && point.y < node.rect.y + HEADER_HEIGHT;
  const terminal = isOnHeader ? null : findNearestTerminal(terminals, point, radius);
  if (terminal) return { kind: 'pin', terminal };
  return node ? { kind: 'node', node } : null;
}

export function findTapHit(layout: DiagramLayout, point: Point, radius: number): TapHit | null {
  const hit = findDragHit(listDragTargets(layout), point, radius);
  if (hit) return hit;
  const measureWireDistance = ({ points }: WireLayout) =>
    Math.min(...listSegments(points).map((segment) => getDistanceToRect(point, segment)));
  const wire = findNearest(layout.wires, radius, measureWireDistance);
  return wire && { kind: 'wire', wireId: wire.id };
}
