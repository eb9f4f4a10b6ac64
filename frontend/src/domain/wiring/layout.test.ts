import fc from 'fast-check';

import { buildComponent, buildDiagramContent, buildWire } from '../../../test/diagramFactories';
import { expandRect, intersectsRect, listSegments } from './geometry';
import { layOutDiagram, layOutMovedNode } from './layout';

function getRoutes(components, wires) {
  const layout = layOutDiagram(buildDiagramContent({ components, wires }));
  return wires.map(({ id }) =>
    layout.wires
      .find((wire) => wire.id === id)
      .points.map(({ x, y }) => `${x},${y}`)
      .join(' '),
  );
}

const BATTERY = buildComponent('Battery', 0, 0);

test('a wire between facing pins on one row is straight', () => {
  const routes = getRoutes([BATTERY, buildComponent('Horn', 224, 0)], [buildWire('Horn', 1, 'Battery', 1)]);
  expect(routes).toEqual(['128,48 224,48']);
});

test('parallel wires take separate columns without crossing', () => {
  const wires = [buildWire('Battery', 1, 'Horn', 1), buildWire('Battery', 2, 'Horn', 2)];
  expect(getRoutes([BATTERY, buildComponent('Horn', 224, 160)], wires)).toEqual([
    '128,48 176,48 176,208 224,208',
    '128,80 160,80 160,240 224,240',
  ]);
});

test('a wire between two pins of one component loops outside it', () => {
  expect(getRoutes([BATTERY], [buildWire('Battery', 1, 'Battery', 2)])).toEqual(['128,48 160,48 160,80 128,80']);
});

test('a wire detours around a component between its ends', () => {
  const components = [BATTERY, buildComponent('Relay', 224, 0), buildComponent('Horn', 448, 0)];
  expect(getRoutes(components, [buildWire('Battery', 2, 'Horn', 2)])).toEqual([
    '128,80 160,80 160,120 416,120 416,80 448,80',
  ]);
});

test('a pin that is wired in both directions has a terminal on each edge', () => {
  const components = [buildComponent('Relay', 224, 0), BATTERY, buildComponent('Horn', 448, 0)];
  const wires = [buildWire('Battery', 1, 'Relay', 1), buildWire('Relay', 1, 'Horn', 1)];
  const [relay] = layOutDiagram(buildDiagramContent({ components, wires })).components;
  expect(relay.pins[0].terminals.map(({ x }) => x)).toEqual([224, 352]);
});

test('the wires of a moved component follow it', () => {
  const content = buildDiagramContent({ wires: [buildWire('Battery', 1, 'Horn', 1)] });
  const [wire] = layOutMovedNode(content, 'Horn', { x: 320, y: -160 }).wires;
  expect(wire.points.at(-1)).toEqual({ x: 320, y: -112 });
});

describe('in any wiring of a 3 by 3 array of components with one wire per pin', () => {
  const components = Array.from({ length: 9 }, (_, index) =>
    buildComponent(`Plug${index}`, ((index % 3) - 1) * 400, (Math.floor(index / 3) - 1) * 320, { pinCount: 4 }),
  );
  const pins = components.flatMap(({ id }) => [1, 2, 3, 4].map((pin) => [id, pin]));
  const segmentsArbitrary = fc.shuffledSubarray(pins, { minLength: pins.length }).map((shuffledPins) => {
    const wires = shuffledPins.slice(0, 18).map((from, index) => buildWire(...from, ...shuffledPins[18 + index]));
    return layOutDiagram({ components, wires, notes: [] }).wires.flatMap(({ points }) => listSegments(points));
  });
  const assertForSegments = (predicate) => fc.assert(fc.property(segmentsArbitrary, predicate), { seed: 1 });

  test('every segment is horizontal or vertical', () => {
    assertForSegments((segments) => segments.every(({ width, height }) => width === 0 || height === 0));
  });

  test('no two parallel segments touch', () => {
    const isOverlap = (first, second) =>
      first !== second && (first.width === 0) === (second.width === 0) && intersectsRect(first, second);
    assertForSegments((segments) => !segments.some((first) => segments.some((second) => isOverlap(first, second))));
  });

  test('no segment passes through a component', () => {
    const interiors = layOutDiagram({ components, wires: [], notes: [] }).components.map(({ rect }) =>
      expandRect(rect, -1),
    );
    assertForSegments(
      (segments) => !segments.some((segment) => interiors.some((rect) => intersectsRect(rect, segment))),
    );
  });
});
