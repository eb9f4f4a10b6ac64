import type { DiagramContent } from '../domain/wiring/diagramContent';
import { drawDiagram, type DiagramColors } from '../domain/wiring/drawing';
import { expandRect, GRID_SIZE } from '../domain/wiring/geometry';
import { getLayoutBounds, layOutDiagram } from '../domain/wiring/layout';
import type { Shape } from '../domain/wiring/shapes';
import { escapeMarkup } from './escapeMarkup';

const PRINT_COLORS: DiagramColors = {
  component: '#FFFFFF',
  componentBorder: '#5B6270',
  title: '#1A1A2E',
  pinText: '#1A1A2E',
  terminal: '#1A1A2E',
  wireBorder: '#1A1A2E',
  note: '#FEF3C7',
  noteText: '#1A1A2E',
};

function formatShape(shape: Shape): string {
  const attributes = Object.entries(shape.attributes)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escapeMarkup(String(value))}"`)
    .join(' ');
  return shape.kind === 'path' ? `<path ${attributes}/>` : `<text ${attributes}>${escapeMarkup(shape.text)}</text>`;
}

/** Returns the whole diagram as an `<svg>` element for white paper, sized at one CSS pixel per diagram unit. */
export function renderDiagramSvg(content: DiagramContent): string {
  const layout = layOutDiagram(content);
  const { x, y, width, height } = expandRect(getLayoutBounds(layout), GRID_SIZE);
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="${x} ${y} ${width} ${height}" font-family="Helvetica, Arial, sans-serif">` +
    `${drawDiagram(layout, PRINT_COLORS, 1).map(formatShape).join('')}</svg>`
  );
}
