import type { DiagramContent } from './diagramContent';
import { expandRect, GRID_SIZE, intersectsRect, snapToGrid, type Point, type Rect, type Size } from './geometry';
import { measureComponent, measureNote } from './nodes';

/** Leaves room for several wires between two components. */
export const COMPONENT_CLEARANCE = 5 * GRID_SIZE;
export const NOTE_CLEARANCE = 3 * GRID_SIZE;

/** Returns the first free grid position for a node of `size`, in reading order, in `visibleRect` or else below it. */
export function findFreePosition(
  { components, notes }: Pick<DiagramContent, 'components' | 'notes'>,
  size: Size,
  clearance: number,
  visibleRect: Rect,
): Point {
  const occupiedRects = [
    ...components.map((component) => ({ ...snapToGrid(component), ...measureComponent(component) })),
    ...notes.map((note) => ({ ...snapToGrid(note), ...measureNote(note) })),
  ].map((rect) => expandRect(rect, clearance));
  const origin = snapToGrid({ x: visibleRect.x + GRID_SIZE, y: visibleRect.y + 2 * GRID_SIZE });
  const maxX = Math.max(origin.x, visibleRect.x + visibleRect.width - size.width);

  for (let y = origin.y; ; y += GRID_SIZE) {
    for (let x = origin.x; x <= maxX; x += GRID_SIZE) {
      const candidate = { x, y, ...size };
      if (!occupiedRects.some((rect) => intersectsRect(rect, candidate))) return { x, y };
    }
  }
}
