import type { CanvasNote, DiagramComponent } from '../records';
import { GRID_SIZE, type Rect, type Size } from './geometry';
import { formatPin, listPinNumbers } from './pins';
import { estimateTextWidth, wrapText } from './textLayout';

/** A record with a position on the canvas: a component or a note. */
export interface DiagramNode {
  type: 'diagramComponent' | 'canvasNote';
  id: string;
  rect: Rect;
}

/** In diagram coordinates. They determine the size of nodes, so they scale with the zoom and not with the theme. */
export const FONT_SIZES = { title: 14, pin: 12, note: 13, wireLabel: 10 };
export const NODE_PADDING = 12;
export const PIN_TEXT_INSET = 16;
export const HEADER_HEIGHT = 32;
const PIN_PITCH = 32;
export const NOTE_LINE_HEIGHT = 18;

const MIN_COMPONENT_WIDTH = 128;
const MAX_COMPONENT_WIDTH = 256;
const MAX_NOTE_WIDTH = 160;
const MAX_NOTE_LINE_COUNT = 24;

function roundUpToGrid(length: number): number {
  return Math.ceil(length / GRID_SIZE) * GRID_SIZE;
}

export function getPinY(componentRect: Rect, pin: number): number {
  return componentRect.y + HEADER_HEIGHT + (pin - 0.5) * PIN_PITCH;
}

export function measureComponent(component: Pick<DiagramComponent, 'label' | 'pinCount' | 'pinLabels'>): Size {
  const contentWidth = Math.max(
    MIN_COMPONENT_WIDTH,
    estimateTextWidth(component.label, FONT_SIZES.title) + 2 * NODE_PADDING,
    ...listPinNumbers(component.pinCount).map(
      (pin) => estimateTextWidth(formatPin(component, pin), FONT_SIZES.pin) + 2 * PIN_TEXT_INSET,
    ),
  );
  return {
    width: Math.min(roundUpToGrid(contentWidth), MAX_COMPONENT_WIDTH),
    height: HEADER_HEIGHT + component.pinCount * PIN_PITCH + NODE_PADDING / 2,
  };
}

/** Wraps a note's text. A very long note ends in an ellipsis, and is read whole in its form. */
export function listNoteLines(text: string): string[] {
  const lines = wrapText(text, FONT_SIZES.note, MAX_NOTE_WIDTH - 2 * NODE_PADDING);
  return lines.length > MAX_NOTE_LINE_COUNT ? [...lines.slice(0, MAX_NOTE_LINE_COUNT - 1), '…'] : lines;
}

export function measureNote({ text }: Pick<CanvasNote, 'text'>): Size {
  const lines = listNoteLines(text);
  const textWidth = Math.max(...lines.map((line) => estimateTextWidth(line, FONT_SIZES.note)));
  return {
    width: roundUpToGrid(textWidth + 2 * NODE_PADDING),
    height: lines.length * NOTE_LINE_HEIGHT + 2 * NODE_PADDING,
  };
}
