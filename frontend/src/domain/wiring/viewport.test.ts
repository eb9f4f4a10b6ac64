import { centerViewport, fitViewport, needsRedraw, toDiagramPoint, zoomViewport } from './viewport';

const CANVAS_SIZE = { width: 436, height: 600 };
const IDENTITY = { x: 0, y: 0, zoom: 1 };

test.each([0.001, 2, 100])('zoomViewport by %d keeps the point under the fingers in place', (factor) => {
  const focus = { x: 100, y: 200 };
  expect(toDiagramPoint(zoomViewport({ x: 20, y: -40, zoom: 1 }, focus, factor), focus)).toEqual({ x: 80, y: 240 });
});

test('zoomViewport does not jump to its minimum from a smaller fitted zoom', () => {
  expect(zoomViewport({ x: 0, y: 0, zoom: 0.01 }, { x: 0, y: 0 }, 0.5).zoom).toBe(0.01);
});

test('fitViewport shows a very wide diagram whole', () => {
  expect(fitViewport({ x: -40_000, y: 0, width: 40_000, height: 0 }, CANVAS_SIZE, 1)).toEqual({
    x: 418,
    y: 300,
    zoom: 0.01,
  });
});

test('fitViewport centres the origin of an empty diagram', () => {
  expect(fitViewport({ x: 0, y: 0, width: 0, height: 0 }, CANVAS_SIZE, 1)).toEqual({ x: 218, y: 300, zoom: 1 });
});

test('centerViewport shows the top of a component that is taller than the canvas', () => {
  expect(centerViewport({ x: 0, y: 0, width: 128, height: 4000 }, CANVAS_SIZE, 1).y).toBe(18);
});

test.each([
  ['a short pan', { x: 100, y: -100, zoom: 1 }, false],
  ['a pan near the edge of the picture', { x: 150, y: 0, zoom: 1 }, true],
  ['doubling the zoom', { x: 0, y: 0, zoom: 2 }, true],
  ['halving the zoom', { x: 0, y: 0, zoom: 0.5 }, true],
])('needsRedraw after %s', (_description, viewport, expected) => {
  expect(needsRedraw(IDENTITY, viewport, CANVAS_SIZE)).toBe(expected);
});
