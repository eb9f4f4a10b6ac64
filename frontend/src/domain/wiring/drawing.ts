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
import { estimateTextWidth, truncateText, wrapText } from './textLayout';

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

/** Below this zoom, pins and small text are too small to read, and a component shows an enlarged title instead. */
export const MIN_DETAIL_ZOOM = 0.3;
/** Below this zoom, titles and stripes are omitted too, which bounds the element count of the largest diagram. */
const MIN_TITLE_ZOOM = 0.15;
const OVERVIEW_SCREEN_FONT_SIZE = 5.5;
const MIN_SCREEN_WIRE_WIDTH = 1;

function drawWires(wires: WireLayout[], colors: DiagramColors, zoom: number): Shape[] {
  const strokeWidth = Math.max(WIRE_WIDTH, MIN_SCREEN_WIRE_WIDTH / zoom);
  const strokeDasharray = `${1.5 * strokeWidth} ${2.5 * strokeWidth}`;
  const formatPaths = (group: WireLayout[]) => group.map(({ points }) => formatPolylinePath(points));

  return [...groupByKey(wires, (wire) => wire.color)].flatMap(([color, group]) => {
    const paths = formatPaths(group);
    const stripes = [...groupByKey(group, (wire) => wire.stripeColor)].flatMap(([stroke, stripedWires]) =>
      stroke && zoom >= MIN_TITLE_ZOOM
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

function drawComponentBodies(key: string, components: ComponentLayout[], colors: DiagramColors, zoom: number): Shape {
  const outlines = components.map(({ rect }) => formatRoundedRectPath(rect, NODE_RADIUS));
  const strokeWidth = Math.max(1, 1 / zoom);
  return createPathShape(key, outlines, { fill: colors.component, stroke: colors.componentBorder, strokeWidth });
}

function drawComponent(component: ComponentLayout, colors: DiagramColors, zoom: number): Shape[] {
  const { id, rect, title } = component;
  const circles = listTerminals([component]).map((terminal) => formatCirclePath(terminal, TERMINAL_RADIUS));
  return [
    drawComponentBodies(id, [component], colors, zoom),
    createTextShape(`${id}-title`, title, {
      x: rect.x + NODE_PADDING,
      y: rect.y + TITLE_CENTER_OFFSET,
      fontSize: FONT_SIZES.title,
      fontWeight: 'bold',
      fill: colors.title,
    }),
    ...drawPinTexts(component, colors),
    createPathShape(`${id}-terminals`, circles, { fill: colors.component, stroke: colors.terminal, strokeWidth: 2 }),
  ];
}

function drawOverviewTitle({ id, rect, title }: ComponentLayout, colors: DiagramColors, zoom: number): Shape[] {
  const fontSize = OVERVIEW_SCREEN_FONT_SIZE / zoom;
  const lines = wrapText(title, fontSize, rect.width).slice(0, Math.floor(rect.height / fontSize));
  const { x, y } = getCenter(rect);
  return lines.map((line, index) =>
    createTextShape(`${id}-title${index}`, line, {
      x,
      y: y + (index - (lines.length - 1) / 2) * fontSize,
      fontSize,
      fill: colors.title,
      textAnchor: 'middle',
    }),
  );
}

function drawNote({ id, rect, lines }: NoteLayout, colors: DiagramColors, isDetailed: boolean): Shape[] {
  const texts = (isDetailed ? lines : []).map((line, index) =>
    createTextShape(`${id}-line${index}`, line, {
      x: rect.x + NODE_PADDING,
      y: rect.y + NODE_PADDING + (index + 0.5) * NOTE_LINE_HEIGHT,
      fontSize: FONT_SIZES.note,
      fill: colors.noteText,
    }),
  );
  return [createPathShape(id, [formatRoundedRectPath(rect, NODE_RADIUS)], { fill: colors.note }), ...texts];
}

/** Returns the shapes of `layout` from back to front, without the details that are too small to read at `zoom`. */
export function drawDiagram({ components, wires, notes }: DiagramLayout, colors: DiagramColors, zoom: number): Shape[] {
  const isDetailed = zoom >= MIN_DETAIL_ZOOM;
  const layers = [drawWires(wires, colors, zoom)];
  if (isDetailed) {
    layers.push(wires.flatMap((wire) => drawWireLabel(wire, colors)));
    layers.push(components.flatMap((component) => drawComponent(component, colors, zoom)));
  } else {
    layers.push([drawComponentBodies('components', components, colors, zoom)]);
    if (zoom >= MIN_TITLE_ZOOM) {
      layers.push(components.flatMap((component) => drawOverviewTitle(component, colors, zoom)));
    }
  }
  layers.push(notes.flatMap((note) => drawNote(note, colors, isDetailed)));
  return layers.flat().filter((shape) => (shape.kind === 'path' ? shape.attributes.d : shape.text) !== '');
}
