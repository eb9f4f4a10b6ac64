import { expect, test } from '@playwright/test';

import {
  createDiagram,
  dragBetween,
  getCanvas,
  locatePin,
  locateText,
  openSampleDiagram,
  startDrag,
} from './support/diagramInteractions';
import { createProject, fillFields, getButton, openPreview, openTab, pressButtons } from './support/interactions';

const RED_WIRES = 'path[stroke="#DC2626"]';

async function addComponent(page, textByLabel) {
  await pressButtons(page, 'Component');
  await fillFields(page, textByLabel);
  await pressButtons(page, 'Save');
}

async function spreadFingers(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x, y: y + offset })),
    });
  await sendTouches('touchStart', [-50, 50]);
  for (let offset = 54; offset <= 110; offset += 4) await sendTouches('touchMove', [-offset, offset]);
  await sendTouches('touchEnd', []);
}

test('a wire drawn with a drag survives a reload', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await createProject(page);
  await createDiagram(page, 'Horn circuit');
  await addComponent(page, { Label: 'Battery', 'Pin 1': 'Positive' });
  await addComponent(page, { Label: 'Horn', 'Pin 2': 'Feed' });
  const target = await locatePin(page, '2 · Feed');
  await startDrag(page, await locatePin(page, '1 · Positive'), target);
  await expect(page.getByTestId('wire-preview')).toHaveCSS('opacity', '1');
  await page.mouse.up();
  await getCanvas(page).locator(RED_WIRES).waitFor();

  await page.reload();
  await pressButtons(page, /Shop truck/);
  await openTab(page, 'Wiring');
  await pressButtons(page, /^Horn circuit/);

  await expect(getCanvas(page).locator(RED_WIRES)).toBeVisible();
  await pressButtons(page, 'Connection list');
  await expect(getButton(page, 'Battery, pin 1 (Positive) to Horn, pin 2 (Feed), Red')).toBeVisible();
});

test('wires follow a component while it is dragged', async ({ page }) => {
  await openPreview(page);
  await openSampleDiagram(page);
  const { x, y } = await locateText(page, 'Battery');

  await startDrag(page, { x, y }, { x: x + 3, y: y - 61 });

  await expect(getCanvas(page).locator(RED_WIRES)).toHaveAttribute('d', 'M128 80L160 80L160 -16L224 -16');
});

test('a pan beyond the drawn area is remembered', async ({ page }) => {
  await openPreview(page);
  await openSampleDiagram(page);
  const { x, y } = await locateText(page, 'Alternator');
  await dragBetween(page, { x: 20, y: 80 }, { x: 220, y: 480 });
  const pannedPosition = await locateText(page, 'Alternator');
  expect(Math.hypot(pannedPosition.x - x, pannedPosition.y - y)).toBeGreaterThan(350);

  await pressButtons(page, 'Back', /^Charging circuit/);

  await expect.poll(() => locateText(page, 'Alternator')).toEqual(pannedPosition);
});

test('a pinch zooms around the fingers', async ({ page }) => {
  await openPreview(page);
  await openSampleDiagram(page);
  const focus = await locatePin(page, '1 · Field');

  await spreadFingers(page, focus);

  const pin = await locatePin(page, '1 · Field');
  const nextPin = await locatePin(page, '2 · Ground');
  expect(nextPin.y - pin.y).toBeGreaterThan(40);
  expect(Math.hypot(pin.x - focus.x, pin.y - focus.y)).toBeLessThan(4);
});

test('a search result opens its diagram centred on the record', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Search');
  await fillFields(page, { 'Search all builds': 'high beam feed' });
  await pressButtons(page, /High beam feed/);

  const label = await locateText(page, 'High beam feed');
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  expect(Math.hypot(label.x - x - width / 2, label.y - y - height / 2)).toBeLessThan(4);
});
