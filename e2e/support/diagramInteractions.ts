import type { Page } from '@playwright/test';

import type { Point } from '../../frontend/src/domain/wiring/geometry';
import { PIN_TEXT_INSET } from '../../frontend/src/domain/wiring/nodes';
import { fillFields, openSampleProject, openTab, pressButtons } from './interactions';

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: /^Diagram with/ });
}

function getCanvasText(page: Page, text: string) {
  return getCanvas(page).getByText(text, { exact: true });
}

export async function openSampleDiagram(page: Page, name = 'Charging circuit') {
  await openSampleProject(page);
  await openTab(page, 'Wiring');
  await pressButtons(page, new RegExp(`^${name}`));
  await getCanvas(page).locator('svg').waitFor();
}

/** Creates a diagram from a project's home screen, which opens it. */
export async function createDiagram(page: Page, name = 'Horn') {
  await openTab(page, 'Wiring');
  await pressButtons(page, 'Add diagram');
  await fillFields(page, { Name: name });
  await pressButtons(page, 'Create');
  await getCanvas(page).locator('svg').waitFor();
}

/** Returns the page position of the anchor of `text`, moved outward by `offset` diagram units, once it is at rest. */
export async function locateText(page: Page, text: string, offset = 0): Promise<Point> {
  const locator = getCanvasText(page, text);
  await (await locator.elementHandle())?.waitForElementState('stable');
  return locator.evaluate((element: SVGTextElement, distance) => {
    const direction = element.getAttribute('text-anchor') === 'end' ? 1 : -1;
    const { y, height } = element.getBBox();
    const point = new DOMPoint(Number(element.getAttribute('x')) + direction * distance, y + height / 2);
    const pagePoint = point.matrixTransform(element.getScreenCTM() ?? undefined);
    return { x: Math.round(pagePoint.x), y: Math.round(pagePoint.y) };
  }, offset);
}

export function locatePin(page: Page, pinText: string): Promise<Point> {
  return locateText(page, pinText, PIN_TEXT_INSET);
}

export function tapPoint(page: Page, { x, y }: Point) {
  return page.mouse.click(x, y);
}

/** Presses at `from` and moves to `to`, without releasing. */
export async function startDrag(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
}

export async function dragBetween(page: Page, from: Point, to: Point) {
  await startDrag(page, from, to);
  await page.mouse.up();
}
