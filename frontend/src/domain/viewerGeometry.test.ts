import { clampZoom, getSwipeStep, NO_ZOOM, scaleAroundPoint } from './viewerGeometry';

test('scaleAroundPoint keeps the focused point of the photo under the focus', () => {
  expect(scaleAroundPoint(NO_ZOOM, 3, { x: 100, y: -50 })).toEqual({ scale: 3, x: -200, y: 100 });
});

test.each([
  [0.5, 1],
  [20, 8],
])('scaleAroundPoint limits a scale of %d to %d', (scale, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, scale, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('clampZoom stops at the edge of the photo and centres the axis that fits', () => {
  const zoom = clampZoom({ scale: 2, x: 900, y: 900 }, { width: 400, height: 200 }, { width: 400, height: 600 });

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  [-200, 0, 1],
  [200, 0, -1],
  [-30, -900, 1],
  [-60, 0, 0],
  [-200, 800, 0],
])('getSwipeStep for translationX %d and velocityX %d is %d', (translationX, velocityX, expectedStep) => {
  expect(getSwipeStep(translationX, velocityX, 400)).toBe(expectedStep);
});
