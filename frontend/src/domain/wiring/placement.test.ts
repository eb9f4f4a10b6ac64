import { buildComponent } from '../../../test/diagramFactories';
import { findFreePosition } from './placement';

function findPosition(components) {
  const visibleRect = { x: 0, y: 0, width: 390, height: 200 };
  return findFreePosition({ components, notes: [] }, { width: 128, height: 102 }, 80, visibleRect);
}

test('a second component goes beside the first', () => {
  expect(findPosition([buildComponent('Battery', 16, 32)])).toEqual({ x: 240, y: 32 });
});

test('a component goes below a full view', () => {
  expect(findPosition([buildComponent('Battery', 16, 32), buildComponent('Horn', 240, 32)])).toEqual({ x: 16, y: 224 });
});
