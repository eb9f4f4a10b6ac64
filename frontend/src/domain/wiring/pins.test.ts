import { buildWire } from '../../../test/diagramFactories';
import { validateWireEnds } from './pins';

test.each([
  ['refuses a pin joined to itself', buildWire('Horn', 1, 'Horn', 1), 'A pin can’t be wired to itself.'],
  ['refuses a duplicate', buildWire('Battery', 1, 'Horn', 2), 'A wire already joins these two pins.'],
  ['refuses a reversed duplicate', buildWire('Horn', 2, 'Battery', 1), 'A wire already joins these two pins.'],
  ['allows two pins of one component', buildWire('Horn', 1, 'Horn', 2), null],
  ['allows a second wire on a pin', buildWire('Battery', 1, 'Horn', 1), null],
])('validateWireEnds %s', (_description, wire, expectedMessage) => {
  expect(validateWireEnds(wire, [buildWire('Battery', 1, 'Horn', 2)])).toBe(expectedMessage);
});
