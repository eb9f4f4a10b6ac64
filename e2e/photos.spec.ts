import { readFile } from 'node:fs/promises';

import { loadImage } from '@napi-rs/canvas';
import { expect, test } from '@playwright/test';
import exifr from 'exifr';

import { getButton, getVisibleText, openPreview, pressButtons, waitUntilSettled } from './support/interactions';
import { previewReport } from './support/pdf';
import { importFiles, openNewProjectPhotos, openSamplePhotos, selectOuterPhotos } from './support/photoInteractions';
import { addCameraTags, createStripedJpeg, readColors } from './support/testPhotos';

const OLDER_PHOTO = createStripedJpeg('older.jpg', 800, 600, ['red', 'yellow', 'red', 'yellow']);
const NEWER_PHOTO = createStripedJpeg('newer.jpg', 1600, 900, ['blue', 'lime', 'blue', 'lime']);
const SENSOR_IMAGE = createStripedJpeg('camera.jpg', 800, 600, ['red', 'blue']);
const CAMERA_PHOTO = { ...SENSOR_IMAGE, buffer: addCameraTags(SENSOR_IMAGE.buffer) };
const TOP_AND_BOTTOM = [
  [0.4, 0.2],
  [0.4, 0.7],
];

async function openFolderWithPhotos(page, files) {
  await openPreview(page, { scenario: 'empty', tier: 'pro' });
  await openNewProjectPhotos(page);
  await importFiles(page, files);
  await pressButtons(page, new RegExp(`${files.length} general photo`));
}

async function openCompare(page, files = [OLDER_PHOTO, NEWER_PHOTO]) {
  await openFolderWithPhotos(page, files);
  await selectOuterPhotos(page);
  await pressButtons(page, 'Compare');
  return page.getByTestId('compare-frame');
}

async function openViewer(page, files = [OLDER_PHOTO, NEWER_PHOTO]) {
  await openFolderWithPhotos(page, files);
  await page.getByTestId('photo-tile').first().click();
  return page.getByTestId('photo-pager');
}

/** Drags along the middle of `element`, between fractions of its width. */
async function dragAcross(element, fromFraction, toFraction) {
  const { x, y, width, height } = await element.boundingBox();
  const { mouse } = element.page();
  await mouse.move(x + fromFraction * width, y + height / 2);
  await mouse.down();
  await mouse.move(x + toFraction * width, y + height / 2, { steps: 5 });
  await mouse.up();
}

/** Samples a line just above the middle of `element`, clear of the divider's handle. */
function pollColorsAcross(element, fractions) {
  return expect.poll(() =>
    readColors(
      element,
      fractions.map((x) => [x, 0.4]),
    ),
  );
}

test('the slider at 50% shows the left half of the older photo and the right half of the newer, unsqueezed', async ({
  page,
}) => {
  const frame = await openCompare(page);
  await dragAcross(page.getByTestId('compare-slider'), 0.5, 0);
  await pollColorsAcross(frame, [0.22, 0.28]).toEqual(['blue', 'lime']);

  await dragAcross(page.getByTestId('compare-slider'), 0.05, 0.5);

  await expect(getVisibleText(page, '50%')).toBeVisible();
  await pollColorsAcross(frame, [0.22, 0.28, 0.48, 0.52, 0.72, 0.78]).toEqual([
    'red',
    'yellow',
    'yellow',
    'blue',
    'blue',
    'lime',
  ]);
});

test('dragging the divider moves the slider with it', async ({ page }) => {
  const frame = await openCompare(page);

  await dragAcross(frame, 0.5, 0.9);

  await expect(getVisibleText(page, '90%')).toBeVisible();
  await pollColorsAcross(frame, [0.88, 0.92]).toEqual(['yellow', 'lime']);
});

test('Swap puts the newer photo first', async ({ page }) => {
  await openCompare(page);

  await pressButtons(page, 'Side by side', 'Swap');

  await pollColorsAcross(page.getByTestId('compare-pane').first(), [0.1, 0.9]).toEqual(['blue', 'lime']);
});

test('a photo with EXIF orientation 6 is upright in the grid and in Compare', async ({ page }) => {
  const frame = await openCompare(page, [CAMERA_PHOTO, NEWER_PHOTO]);
  await expect.poll(() => readColors(frame, TOP_AND_BOTTOM)).toEqual(['red', 'blue']);

  await pressButtons(page, 'Back');

  const tile = page.getByRole('checkbox', { name: 'Photo, Jun 15, 2019' });
  await expect.poll(() => readColors(tile, TOP_AND_BOTTOM)).toEqual(['red', 'blue']);
});

test('a photo with EXIF orientation 6 is upright in the report', async ({ page }) => {
  await openFolderWithPhotos(page, [CAMERA_PHOTO]);
  await pressButtons(page, 'Back', 'Project menu', 'Export');
  const html = await previewReport(page);

  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);

  expect(await readColors(reportPage.locator('img').last(), TOP_AND_BOTTOM)).toEqual(['red', 'blue']);
});

test('the stored file of a photo has its orientation applied and no GPS tags', async ({ page }) => {
  expect(await exifr.parse(CAMERA_PHOTO.buffer)).toMatchObject({ GPSLatitude: [42, 35, 5] });
  await openViewer(page, [CAMERA_PHOTO]);

  const [download] = await Promise.all([page.waitForEvent('download'), pressButtons(page, 'Share')]);

  const storedFile = await readFile(await download.path());
  const { width, height } = await loadImage(storedFile);
  expect({ width, height, tags: await exifr.parse(storedFile) }).toEqual({ width: 600, height: 800, tags: undefined });
});

test('swiping in the viewer shows the next photo', async ({ page }) => {
  const pager = await openViewer(page);

  await dragAcross(pager, 0.9, 0.2);

  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  await pollColorsAcross(pager, [0.02, 0.98]).toEqual(['red', 'yellow']);
});

test('after a double tap, dragging pans the zoomed photo', async ({ page }) => {
  const pager = await openViewer(page);
  await pager.dblclick();
  await pollColorsAcross(pager, [0.01, 0.99]).toEqual(['lime', 'blue']);
  await (await pager.getByRole('img', { name: 'Photo' }).elementHandle()).waitForElementState('stable');

  await dragAcross(pager, 0.9, 0.2);

  await pollColorsAcross(pager, [0.1, 0.9]).toEqual(['blue', 'lime']);
});

test('pinching zooms the photo', async ({ page }) => {
  const pager = await openViewer(page);
  await getButton(page, 'Zoom in').waitFor();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (spread) => [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 360 }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(20) });
  for (let spread = 30; spread <= 180; spread += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(spread) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await pollColorsAcross(pager, [0.1, 0.9]).toEqual(['lime', 'blue']);
});

test('the folder and timeline grids load thumbnails only', async ({ page }) => {
  async function listImageDirectories(tileTestId) {
    await page.getByTestId(tileTestId).first().waitFor();
    await waitUntilSettled(page);
    const images = page.getByTestId(tileTestId).locator('img');
    return new Set(await images.evaluateAll((elements) => elements.map((image) => image.dataset.path.split('/')[0])));
  }
  await openPreview(page);
  await openSamplePhotos(page);
  expect(await listImageDirectories('folder-tile')).toEqual(new Set(['thumbnails']));

  await page.getByRole('radio', { name: 'Timeline' }).click();

  expect(await listImageDirectories('photo-tile')).toEqual(new Set(['thumbnails']));
});
