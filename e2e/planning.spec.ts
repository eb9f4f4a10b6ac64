import { expect, test } from '@playwright/test';

import { fillFields, getButton, openPreview, openSampleProject, openTab, pressButtons } from './support/interactions';

async function openSampleTab(page, tabName) {
  await openPreview(page);
  await openSampleProject(page);
  await openTab(page, tabName);
}

async function findMarkedBand(page) {
  const marker = await page.getByTestId('gauge-marker').boundingBox();
  const markerX = marker.x + marker.width / 2;
  for (const result of ['fail', 'warning', 'pass']) {
    const band = await page.getByTestId(`gauge-band-${result}`).boundingBox();
    if (markerX >= band.x && markerX <= band.x + band.width) return result;
  }
  return null;
}

test('the gauge marker follows the typed value through the three bands', async ({ page }) => {
  await openSampleTab(page, 'Clearance');
  await pressButtons(page, 'Add check');
  await fillFields(page, { Minimum: '1/2' });

  for (const [expectedBand, valueText] of Object.entries({ fail: '-1/4', warning: '9/16', pass: '2' })) {
    await fillFields(page, { Measured: valueText });
    await expect.poll(() => findMarkedBand(page)).toBe(expectedBand);
  }
});

test('a phone shows one board column and the edge of the next', async ({ page }) => {
  await openSampleTab(page, 'Board');

  await expect(page.getByTestId('column-road_worthy')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId('column-show_worthy')).toBeInViewport({ ratio: 0.05 });
  await expect(page.getByTestId('column-nice_to_have')).not.toBeInViewport();
});

test('a tablet shows all three board columns', async ({ page }) => {
  await page.setViewportSize({ width: 744, height: 1133 });
  await openSampleTab(page, 'Board');

  await expect(page.getByTestId('column-road_worthy')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId('column-nice_to_have')).toBeInViewport({ ratio: 0.99 });
});

test('"Add task" starts in the column that is showing', async ({ page }) => {
  await openSampleTab(page, 'Board');
  await page.getByTestId('column-road_worthy').getByRole('button', { name: 'Go to Show Worthy' }).click();
  await expect(page.getByTestId('column-show_worthy')).toBeInViewport({ ratio: 0.99 });

  await pressButtons(page, 'Add task');

  await expect(page.getByRole('radio', { name: 'Show Worthy' })).toBeChecked();
});

test('a column of several pages scrolls through its open cards to the done ones', async ({ page }) => {
  await openPreview(page, { scenario: 'large', partCount: 20, taskCount: 144 });
  await pressButtons(page, /Large build/);
  await openTab(page, 'Board');
  await page.getByTestId('column-road_worthy').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getButton(page, 'Show 12 done')).toBeInViewport({ timeout: 250 });
  }).toPass();
});
