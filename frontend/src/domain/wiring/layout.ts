import { groupByKey, indexById } from '../collections';
import type { CanvasNote, DiagramComponent, Wire } from '../records';
import type { DiagramContent } from './diagramContent';
import { getBounds, getCenter, getLongestSegment, snapToGrid, type Point, type Rect } from './geometry';
import {
  FONT_SIZES,
  getPinY,
  listNoteLines,
  measureComponent,
  measureNote,
  NODE_PADDING,
  PIN_TEXT_INSET,
  type DiagramNode,
} from './nodes';
import { formatPin, getWirePins, listAttachedWires, listPinNumbers, type PinReference } from './pins';
import { routeWires, type Direction, type Port } from './routing';
import { truncateText } from './textLayout';

/** The point where wires attach to a pin. A pin that is wired in both directions has one on each edge. */
export interface Terminal extends Port, PinReference {}

export interface PinLayout {
  text: string;
  terminals: Terminal[];
}

export interface ComponentLayout extends DiagramNode {
  title: string;
  pins: PinLayout[];
}

export interface NoteLayout extends DiagramNode {
  lines: string[];
}

export interface WireLayout extends Pick<Wire, 'id' | 'color' | 'stripeColor' | 'label'> {
  points: Point[];
  rect: Rect;
}

/** The geometry of a diagram. It is derived from the records and never stored. */
export interface DiagramLayout {
  components: ComponentLayout[];
  wires: WireLayout[];
  notes: NoteLayout[];
}

interface MeasuredComponent extends DiagramComponent {
  rect: Rect;
}

function createTerminal({ id, rect }: MeasuredComponent, pin: number, direction: Direction): Terminal {
  return { componentId: id, pin, direction, x: direction === 1 ? rect.x + rect.width : rect.x, y: getPinY(rect, pin) };
}

function getDirectionToward(rect: Rect, targetX: number): Direction {
  return rect.x <= targetX ? 1 : -1;
}

/** Components side by side are wired between their facing edges; stacked ones on the side nearer `centerX`. */
function chooseTerminals(wire: Wire, from: MeasuredComponent, to: MeasuredComponent, centerX: number) {
  if (from.rect.x + from.rect.width < to.rect.x) {
    return { start: createTerminal(from, wire.fromPin, 1), end: createTerminal(to, wire.toPin, -1) };
  }
  if (to.rect.x + to.rect.width < from.rect.x) {
    return { start: createTerminal(to, wire.toPin, 1), end: createTerminal(from, wire.fromPin, -1) };
  }
  const direction = getDirectionToward(getBounds([from.rect, to.rect]), centerX);
  return { start: createTerminal(from, wire.fromPin, direction), end: createTerminal(to, wire.toPin, direction) };
}

/** Unwired pins go on the edge that has the most wires, or else on the edge nearer `centerX`. */
function layOutComponent(component: MeasuredComponent, wiredTerminals: Terminal[], centerX: number): ComponentLayout {
  const { id, rect } = component;
  const directionSum = wiredTerminals.reduce((sum, terminal) => sum + terminal.direction, 0);
  const majorityDirection = directionSum > 0 ? 1 : -1;
  const defaultDirection = directionSum === 0 ? getDirectionToward(rect, centerX) : majorityDirection;
  const terminalsByPin = groupByKey(wiredTerminals, (terminal) => terminal.pin);

  const pins = listPinNumbers(component.pinCount).map((pin) => {
    const directions = terminalsByPin.get(pin)?.map((terminal) => terminal.direction) ?? [defaultDirection];
    return {
      text: truncateText(formatPin(component, pin), FONT_SIZES.pin, rect.width - 2 * PIN_TEXT_INSET),
      terminals: [...new Set(directions)].map((direction) => createTerminal(component, pin, direction)),
    };
  });
  const title = truncateText(component.label, FONT_SIZES.title, rect.width - 2 * NODE_PADDING);
  return { type: 'diagramComponent', id, rect, title, pins };
}

function layOutNote(note: CanvasNote): NoteLayout {
  const rect = { ...snapToGrid(note), ...measureNote(note) };
  return { type: 'canvasNote', id: note.id, rect, lines: listNoteLines(note.text) };
}

type DiagramRecords = Omit<DiagramContent, 'diagram'>;

/** Lays out `content`, which is a subset of a diagram whose components are `allComponents`. */
function layOutRecords(content: DiagramRecords, allComponents: DiagramComponent[]): DiagramLayout {
  const components = content.components.map((component) => ({
    ...component,
    rect: { ...snapToGrid(component), ...measureComponent(component) },
  }));
  const notes = content.notes.map(layOutNote);
  const componentsById = indexById(components);
  const centerX = getCenter(getBounds(allComponents)).x;

  const requests = content.wires.flatMap((wire) => {
    const from = componentsById.get(wire.fromComponentId);
    const to = componentsById.get(wire.toComponentId);
    return from && to ? { wire, ...chooseTerminals(wire, from, to, centerX) } : [];
  });
  const terminalsByComponentId = groupByKey(
    requests.flatMap(({ start, end }) => [start, end]),
    (terminal) => terminal.componentId,
  );
  const obstacles = [...components, ...notes].map(({ rect }) => rect);

  return {
    components: components.map((component) =>
      layOutComponent(component, terminalsByComponentId.get(component.id) ?? [], centerX),
    ),
    wires: routeWires(requests, obstacles).map(({ wire: { id, color, stripeColor, label }, points }) => ({
      id,
      color,
      stripeColor,
      label,
      points,
      rect: getBounds(points),
    })),
    notes,
  };
}

const layoutsByContent = new WeakMap<DiagramRecords, DiagramLayout>();

/** Memoized by the identity of `content`, so the canvas and the diagram's card route its wires once between them. */
export function layOutDiagram(content: DiagramRecords): DiagramLayout {
  const layout = layoutsByContent.get(content) ?? layOutRecords(content, content.components);
  layoutsByContent.set(content, layout);
  return layout;
}

/** Lays out one node at `position` with its wires only, so the cost of a drag step is independent of diagram size. */
export function layOutMovedNode(content: DiagramRecords, nodeId: string, position: Point): DiagramLayout {
  const wires = listAttachedWires(content.wires, nodeId);
  const nodeIds = new Set([nodeId, ...wires.flatMap(getWirePins).map((end) => end.componentId)]);
  const selectNodes = <Node extends { id: string }>(nodes: Node[]) =>
    nodes.filter(({ id }) => nodeIds.has(id)).map((node) => (node.id === nodeId ? { ...node, ...position } : node));
  const layout = layOutRecords(
    { components: selectNodes(content.components), wires, notes: selectNodes(content.notes) },
    content.components,
  );
  return { ...layout, components: layout.components.filter(({ id }) => id === nodeId) };
}

export function listTerminals(components: ComponentLayout[]): Terminal[] {
  return components.flatMap(({ pins }) => pins.flatMap((pin) => pin.terminals));
}

export function getLayoutBounds({ components, wires, notes }: DiagramLayout): Rect {
  return getBounds([...components, ...wires, ...notes].map(({ rect }) => rect));
}

/** Returns the area that identifies a record: a node's rectangle, or the segment that carries a wire's label. */
export function findRecordRect({ components, wires, notes }: DiagramLayout, recordId: string | undefined): Rect | null {
  const wire = wires.find(({ id }) => id === recordId);
  if (wire) return getLongestSegment(wire.points);
  return [...components, ...notes].find(({ id }) => id === recordId)?.rect ?? null;
}

export function filterLayout(
  { components, wires, notes }: DiagramLayout,
  predicate: (item: { id: string; rect: Rect }) => boolean,
): DiagramLayout {
  return { components: components.filter(predicate), wires: wires.filter(predicate), notes: notes.filter(predicate) };
}
