import { groupByKey } from '../collections';
import { getCenter, getLongestSegment } from './geometry';
import { listTerminals, type ComponentLayout, type DiagramLayout, type NoteLayout, type WireLayout } from './layout';
import { FONT_SIZES, getPinY, NODE_PADDING, NOTE_LINE_HEIGHT, PIN_TEXT_INSET } from './nodes';
import {
  createPathShape,
  createTextShape,
  formatCirclePath,
  formatPolylinePath,
  formatRoundedRectPath,
  type Shape,
} from './shapes';
import { estimateTextWidth, truncateText } from './textLayout';

export interface DiagramColors {
  component: string;
  componentBorder: string;
  title: string;
  pinText: string;
  terminal: string;
  /** Outlines every wire, so that one in the background's colour stays visible. */
  wireBorder: string;
  note: string;
  noteText: string;
}

export const NODE_RADIUS = 12;
export const TERMINAL_RADIUS = 7;
const WIRE_WIDTH = 4;
const WIRE_BORDER_RATIO = 1.4;
const WIRE_LABEL_HEIGHT = 14;
const TITLE_CENTER_OFFSET = 19;

// In screen points. Smaller text is unreadable, and omitting it bounds the element count of a zoomed-out view.
const MIN_SCREEN_FONT_SIZE = 4;
const MIN_SCREEN_WIRE_WIDTH = 1;
export const MIN_TERMINAL_ZOOM = 0.28;

function drawWires(wires: WireLayout[], colors: DiagramColors, zoom: number): Shape[] {
  const strokeWidth = Math.max(WIRE_WIDTH, MIN_SCREEN_WIRE_WIDTH / zoom);
  const strokeDasharray = `${1.5 * strokeWidth} ${2.5 * strokeWidth}`;
  const formatPaths = (group: WireLayout[]) => group.map(({ points }) => formatPolylinePath(points));

  return [...groupByKey(wires, (wire) => wire.color)].flatMap(([color, group]) => {
    const paths = formatPaths(group);
    const stripes = [...groupByKey(group, (wire) => wire.stripeColor)].flatMap(([stroke, stripedWires]) =>
      stroke
        ? createPathShape(`stripe${color}${stroke}`, formatPaths(stripedWires), {
            stroke,
            strokeWidth,
            strokeDasharray,
          })
        : [],
    );
    const borderStyle = { stroke: colors.wireBorder, strokeWidth: strokeWidth * WIRE_BORDER_RATIO };
    return [
      createPathShape(`border${color}`, paths, borderStyle),
      createPathShape(`wire${color}`, paths, { stroke: color, strokeWidth }),
      ...stripes,
    ];
  });
}

/** Draws the label along the wire's longest segment. */
function drawWireLabel({ id, label, points }: WireLayout, colors: DiagramColors): Shape[] {
  if (!label) return [];
  const segment = getLongestSegment(points);
  const fontSize = FONT_SIZES.wireLabel;
  const text = truncateText(label, fontSize, segment.width + segment.height - 2 * NODE_PADDING);
  const length = estimateTextWidth(text, fontSize) + WIRE_LABEL_HEIGHT / 2;
  const isVertical = segment.width === 0;
  const [width, height] = isVertical ? [WIRE_LABEL_HEIGHT, length] : [length, WIRE_LABEL_HEIGHT];
  const { x, y } = getCenter(segment);
  const outline = formatRoundedRectPath({ x: x - width / 2, y: y - height / 2, width, height }, WIRE_WIDTH);
  return [
    createPathShape(`${id}-tag`, [outline], { fill: colors.component, stroke: colors.componentBorder }),
    createTextShape(`${id}-label`, text, {
      x,
      y,
      fontSize,
      fill: colors.title,
      textAnchor: 'middle',
      ...(isVertical && { transform: `rotate(-90 ${x} ${y})` }),
    }),
  ];
}

function drawTitle({ id, rect, title }: ComponentLayout, colors: DiagramColors): Shape {
  return createTextShape(`${id}-title`, title, {
    x: rect.x + NODE_PADDING,
    y: rect.y + TITLE_CENTER_OFFSET,
    fontSize: FONT_SIZES.title,
    fontWeight: 'bold',
    fill: colors.title,
  });
}

function drawPinTexts({ id, rect, pins }: ComponentLayout, colors: DiagramColors): Shape[] {
  const xByAnchor = {
    start: rect.x + PIN_TEXT_INSET,
    middle: getCenter(rect).x,
    end: rect.x + rect.width - PIN_TEXT_INSET,
  };
  return pins.map(({ text, terminals }, index) => {
    const edgeAnchor = terminals[0]?.direction === 1 ? 'end' : 'start';
    const textAnchor = terminals.length > 1 ? 'middle' : edgeAnchor;
    return createTextShape(`${id}-pin${index}`, text, {
      x: xByAnchor[textAnchor],
      y: getPinY(rect, index + 1),
      fontSize: FONT_SIZES.pin,
      fill: colors.pinText,
      textAnchor,
    });
  });
}

function drawTerminals(components: ComponentLayout[], colors: DiagramColors): Shape {
  const circles = listTerminals(components).map((terminal) => formatCirclePath(terminal, TERMINAL_RADIUS));
  return createPathShape('terminals', circles, { fill: colors.component, stroke: colors.terminal, strokeWidth: 2 });
}

function drawNoteText({ id, rect, lines }: NoteLayout, colors: DiagramColors): Shape[] {
  return lines.map((line, index) =>
    createTextShape(`${id}-line${index}`, line, {
      x: rect.x + NODE_PADDING,
      y: rect.y + NODE_PADDING + (index + 0.5) * NOTE_LINE_HEIGHT,
      fontSize: FONT_SIZES.note,
      fill: colors.noteText,
    }),
  );
}

/** Returns the shapes of `layout` from back to front, without the details that are too small to read at `zoom`. */
export function drawDiagram({ components, wires, notes }: DiagramLayout, colors: DiagramColors, zoom: number): Shape[] {
  const isReadable = (fontSize: number) => fontSize * zoom >= MIN_SCREEN_FONT_SIZE;
  const componentOutlines = components.map(({ rect }) => formatRoundedRectPath(rect, NODE_RADIUS));
  const noteOutlines = notes.map(({ rect }) => formatRoundedRectPath(rect, NODE_RADIUS));
  const componentStyle = { fill: colors.component, stroke: colors.componentBorder, strokeWidth: Math.max(1, 1 / zoom) };

  return [
    drawWires(wires, colors, zoom),
    isReadable(FONT_SIZES.wireLabel) ? wires.flatMap((wire) => drawWireLabel(wire, colors)) : [],
    createPathShape('components', componentOutlines, componentStyle),
    isReadable(FONT_SIZES.title) ? components.map((component) => drawTitle(component, colors)) : [],
    isReadable(FONT_SIZES.pin) ? components.flatMap((component) => drawPinTexts(component, colors)) : [],
    zoom >= MIN_TERMINAL_ZOOM ? drawTerminals(components, colors) : [],
    createPathShape('notes', noteOutlines, { fill: colors.note }),
    isReadable(FONT_SIZES.note) ? notes.flatMap((note) => drawNoteText(note, colors)) : [],
  ]
    .flat()
    .filter((shape) => (shape.kind === 'path' ? shape.attributes.d : shape.text) !== '');
}
