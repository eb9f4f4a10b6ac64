import { NODE_RADIUS, TERMINAL_RADIUS } from './drawing';
import { GRID_SIZE, type Rect } from './geometry';
import { listTerminals, type DiagramLayout } from './layout';
import { isSamePin, type PinReference } from './pins';
import { createPathShape, formatCirclePath, formatPolylinePath, formatRoundedRectPath, type Shape } from './shapes';

// The shapes that only the interactive canvas draws.

const MIN_SCREEN_DOT_SPACING = 15;
const SCREEN_DOT_SIZE = 1.5;
const HIGHLIGHT_WIDTH = 16;

/** Draws the dots as dashed lines: on Android a `Pattern` is a bitmap of whole pixels, which drifts off the grid. */
export function drawGrid(rect: Rect, color: string, zoom: number): Shape {
  let spacing = GRID_SIZE;
  while (spacing * zoom < MIN_SCREEN_DOT_SPACING) spacing *= 2;
  const dotSize = SCREEN_DOT_SIZE / zoom;
  const left = Math.floor(rect.x / spacing) * spacing - dotSize / 2;

  const lines: string[] = [];
  for (let y = Math.ceil(rect.y / spacing) * spacing; y <= rect.y + rect.height; y += spacing) {
    lines.push(`M${left} ${y}H${rect.x + rect.width}`);
  }
  const strokeDasharray = `${dotSize} ${spacing - dotSize}`;
  return createPathShape('grid', lines, { stroke: color, strokeWidth: dotSize, strokeDasharray });
}

/** Draws a halo that goes behind the record. */
export function drawHighlight(layout: DiagramLayout, recordId: string | undefined, color: string): Shape[] {
  const isHighlighted = ({ id }: { id: string }) => id === recordId;
  const outlines = [
    ...layout.wires.filter(isHighlighted).map(({ points }) => formatPolylinePath(points)),
    ...[...layout.components, ...layout.notes]
      .filter(isHighlighted)
      .map(({ rect }) => formatRoundedRectPath(rect, NODE_RADIUS)),
  ];
  return outlines.map((outline) =>
    createPathShape('highlight', [outline], { stroke: color, strokeWidth: HIGHLIGHT_WIDTH }),
  );
}

export function drawSelectedPin(layout: DiagramLayout, pin: PinReference | null, color: string): Shape[] {
  if (!pin) return [];
  return listTerminals(layout.components)
    .filter((terminal) => isSamePin(terminal, pin))
    .map((terminal) =>
      createPathShape(`selectedPin${terminal.direction}`, [formatCirclePath(terminal, 1.6 * TERMINAL_RADIUS)], {
        fill: color,
      }),
    );
}
