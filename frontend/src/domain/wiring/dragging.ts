import { snapToGrid, type Point } from './geometry';
import { findDragHit, findNearestTerminal, type DragTargets } from './hitTesting';
import type { Terminal } from './layout';
import type { DiagramNode } from './nodes';

interface WireDrag {
  kind: 'wire';
  from: Terminal;
  /** The pin that the wire joins if it is released now. */
  to: Terminal | null;
  pointer: Point;
}

export interface NodeDrag {
  kind: 'node';
  node: DiagramNode;
  /** From the node's origin to the point where it was touched. */
  touchOffset: Point;
  position: Point;
}

export type Drag = WireDrag | NodeDrag;

/** Returns null when `point` is on no pin or node. */
export function startDrag(targets: DragTargets, point: Point, radius: number): Drag | null {
  'worklet';
  const hit = findDragHit(targets, point, radius);
  if (!hit) return null;
  if (hit.kind === 'pin') return { kind: 'wire', from: hit.terminal, to: hit.terminal, pointer: point };
  const { x, y } = hit.node.rect;
  return { kind: 'node', node: hit.node, touchOffset: { x: point.x - x, y: point.y - y }, position: { x, y } };
}

/** Returns `drag` itself while a node stays on the same grid point. */
export function updateDrag(drag: Drag, targets: DragTargets, point: Point, radius: number): Drag {
  'worklet';
  if (drag.kind === 'wire') {
    return { ...drag, to: findNearestTerminal(targets.terminals, point, radius), pointer: point };
  }
  const position = snapToGrid({ x: point.x - drag.touchOffset.x, y: point.y - drag.touchOffset.y });
  return position.x === drag.position.x && position.y === drag.position.y ? drag : { ...drag, position };
}
