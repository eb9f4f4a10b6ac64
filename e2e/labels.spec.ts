import { expect, test } from '@playwright/test';
import decodeQrCode from 'jsqr';

import { createLabelContent } from '../frontend/src/importExport/labels/labelDocument';
import { LABEL_SHEETS } from '../frontend/src/importExport/labels/labelSheets';
import { createPrintDocument } from '../frontend/src/importExport/print/pdfFile';
import { createSilentProgress } from '../frontend/test/silentProgress';
import { getVisibleText, openPreview, openSampleProject, openTab, pressButtons } from './support/interactions';
import { printHtml } from './support/pdf';
import { rasterizePage, readPageTexts, readPdfPages, readTextItems } from './support/pdfReader';

const PIXELS_PER_MM = 8;
const MM_PER_POINT = 25.4 / 72;

// Millimetres. `qrCenterX` is measured from the label's left edge.
const EXPECTED_SHEETS = {
  5160: { columns: 3, rows: 10, size: [66.68, 25.4], origin: [4.78, 12.7], pitch: [69.85, 25.4], qrCenterX: 12.7 },
  5163: { columns: 2, rows: 5, size: [101.6, 50.8], origin: [3.96, 12.7], pitch: [106.36, 50.8], qrCenterX: 24.4 },
  L7160: { columns: 3, rows: 7, size: [63.5, 38.1], origin: [7.2, 15.15], pitch: [66.04, 38.1], qrCenterX: 16 },
  L7163: { columns: 2, rows: 7, size: [99.06, 38.1], origin: [4.67, 15.15], pitch: [101.6, 38.1], qrCenterX: 19.1 },
  plainLetter: { columns: 2, rows: 5, size: [95, 50], origin: [12.95, 14.7], pitch: [95, 50], qrCenterX: 22.9 },
  plainA4: { columns: 2, rows: 5, size: [95, 50], origin: [10, 23.5], pitch: [95, 50], qrCenterX: 22.9 },
};

function createBox(index, name = `Box ${index + 1}`, location = 'Garage, shelf A') {
  return { id: `7f3a9c1e-52b4-4d08-a6f1-${String(index).padStart(12, '0')}`, name, location };
}

async function printLabels(page, sheetId, boxes) {
  const job = { sheet: LABEL_SHEETS[sheetId], boxes, projectName: 'Red Rambler', startIndex: 0 };
  const content = await createLabelContent(job, createSilentProgress());
  return printHtml(page, createPrintDocument(content).html);
}

/** Crops the label at `slotIndex`, and returns its QR code's payload and centre in millimetres. */
function scanLabel(canvasContext, { columns, size, origin, pitch }, slotIndex) {
  const left = origin[0] + (slotIndex % columns) * pitch[0];
  const top = origin[1] + Math.floor(slotIndex / columns) * pitch[1];
  const image = canvasContext.getImageData(...[left, top, ...size].map((mm) => Math.round(mm * PIXELS_PER_MM)));
  const { data, location } = decodeQrCode(image.data, image.width, image.height, { inversionAttempts: 'dontInvert' });
  const getCenter = (axis) => (location.topRightCorner[axis] + location.bottomLeftCorner[axis]) / 2 / PIXELS_PER_MM;
  return { payload: data, centerX: getCenter('x'), centerY: getCenter('y') };
}

for (const [sheetId, expectedSheet] of Object.entries(EXPECTED_SHEETS)) {
  test(`every QR code on sheet ${sheetId} decodes within 0.5 mm of its position`, async ({ page }) => {
    const slotCount = expectedSheet.columns * expectedSheet.rows;
    const boxes = Array.from({ length: slotCount + 1 }, (_box, index) => createBox(index));

    const pdfPages = await readPdfPages(await printLabels(page, sheetId, boxes));

    expect(pdfPages).toHaveLength(2);
    const canvases = await Promise.all(pdfPages.map((pdfPage) => rasterizePage(pdfPage, PIXELS_PER_MM)));
    for (const [index, box] of boxes.entries()) {
      expect(scanLabel(canvases[Math.floor(index / slotCount)], expectedSheet, index % slotCount)).toEqual({
        payload: `vault-box:${box.id}`,
        centerX: expect.closeTo(expectedSheet.qrCenterX, 0),
        centerY: expect.closeTo(expectedSheet.size[1] / 2, 0),
      });
    }
  });
}

test('long text stays inside the label on every sheet', async ({ page }) => {
  const box = createBox(0, 'WINDOW MOULDINGS ЖЕЛЕЗО bumper '.repeat(6), 'W'.repeat(200));
  for (const [sheetId, { origin, size }] of Object.entries(EXPECTED_SHEETS)) {
    const [pdfPage] = await readPdfPages(await printLabels(page, sheetId, [box]));

    const items = await readTextItems(pdfPage);

    const rightEdges = items.map((item) => (item.transform[4] + item.width) * MM_PER_POINT - origin[0]);
    const baselines = items.map((item) => (pdfPage.view[3] - item.transform[5]) * MM_PER_POINT - origin[1]);
    expect(items.at(-1).str).toBe('Red Rambler');
    expect(Math.max(...rightEdges)).toBeLessThan(size[0] - 2);
    expect(Math.min(...baselines)).toBeGreaterThan(4);
    expect(Math.max(...baselines)).toBeLessThan(size[1] - 2);
  }
});

test('markup characters print as text', async ({ page }) => {
  const pdf = await printLabels(page, '5163', [createBox(0, '<b>', '</svg> &amp; "3/4"')]);

  expect(await readPageTexts(pdf)).toEqual(['<b> </svg> &amp; "3/4" Red Rambler']);
});

test('an image of a label printed from the app opens its box', async ({ page, context }) => {
  await openPreview(page);
  await openSampleProject(page);
  await openTab(page, 'Boxes');
  await pressButtons(page, /^Box 4/, 'Print label', 'Print 1 label');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const [pdfPage] = await readPdfPages(await printHtml(await context.newPage(), html));
  const buffer = (await rasterizePage(pdfPage, 4)).canvas.toBuffer('image/png');

  await pressButtons(page, 'Back', 'Back', 'Scan');
  await page.getByLabel('QR code image').setInputFiles({ name: 'label.png', mimeType: 'image/png', buffer });

  await expect(page.getByRole('heading', { name: 'Box 4' })).toBeVisible();
  await expect(getVisibleText(page, 'Starter motor')).toBeVisible();
});
