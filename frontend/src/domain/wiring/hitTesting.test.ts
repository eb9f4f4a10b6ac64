import { buildDiagramContent, buildNote, buildWire } from '../../../test/diagramFactories';
import { findTapHit, getHitRadius } from './hitTesting';
import { layOutDiagram } from './layout';

const LAYOUT = layOutDiagram(
  buildDiagramContent({ wires: [buildWire('Battery', 1, 'Horn', 1)], notes: [buildNote('Fused', 288, 64)] }),
);

function findHit(x, y, zoom = 1) {
  return findTapHit(LAYOUT, { x, y }, getHitRadius(48, zoom));
}

test('the nearer of two pins in reach wins', () => {
  expect(findHit(130, 66)).toMatchObject({ terminal: { componentId: 'Battery', pin: 2 } });
});

test.each([0.1, 1, 3])('a pin is in reach within 24 screen points at zoom %d', (zoom) => {
  expect(findHit(129, 80 + 23 / zoom, zoom)).toMatchObject({ kind: 'pin' });
  expect(findHit(129, 80 + 25 / zoom, zoom)).toBeNull();
});

test('the header of a component wins over a pin in reach', () => {
  expect(findHit(120, 16, 0.3)).toMatchObject({ node: { id: 'Battery' } });
});

test('a note wins over the component behind it', () => {
  expect(findHit(300, 80)).toMatchObject({ node: { id: 'note' } });
});

test('a tap beside a wire hits it', () => {
  expect(findHit(176, 60)).toEqual({ kind: 'wire', wireId: 'Battery1-Horn1' });
});
