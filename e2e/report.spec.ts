import { expect, test } from '@playwright/test';

import {
  createProject,
  fillFields,
  getButton,
  getVisibleText,
  openPreview,
  openTab,
  pressButtons,
} from './support/interactions';
import { previewReport, printHtml } from './support/pdf';
import { readPageTexts } from './support/pdfReader';

async function exportPageTexts(page) {
  await pressButtons(page, 'Project menu', 'Export');
  const html = await previewReport(page);
  return readPageTexts(await printHtml(await page.context().newPage(), html));
}

test('with money hidden, the detail, the totals and the PDF of a 120.00 part show "•••"', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await createProject(page);
  await pressButtons(page, 'Add part');
  await fillFields(page, { Name: 'Alternator', 'Total price': '120.00' });
  await pressButtons(page, 'Save', 'Back');
  await openTab(page, 'Settings');

  await page.getByRole('switch', { name: 'Hide money' }).click();

  await openTab(page, 'Builds');
  await pressButtons(page, /Shop truck/, /^Alternator/);
  await expect(getVisibleText(page, '•••')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getButton(page, /Total cost: •••/)).toBeVisible();
  const pdfText = (await exportPageTexts(page)).join(' ');
  expect(pdfText).toContain('••• Total cost');
  expect(pdfText).toContain('Alternator – – – On hand – – •••');
  expect(pdfText).not.toMatch(/120|\$/);
});

test('the PDF of the sample build has every section', async ({ page }) => {
  await openPreview(page);
  await pressButtons(page, /Red Rambler/);

  const [, ...pageTexts] = await exportPageTexts(page);

  expect(pageTexts.join(' ')).toMatch(
    /1 Statistics .*2 Parts .*3 Donor vehicles .*4 Modification history .*5 Storage boxes .*6 Clearance checks .*7 Wiring diagrams .*8 Photos/,
  );
});

test('a table that spans pages repeats its header and keeps its rows whole', async ({ page }) => {
  await openPreview(page, { scenario: 'large', partCount: 100 });
  await pressButtons(page, /Large build/);

  const historyPages = (await exportPageTexts(page)).filter((text) => /\bAdded\b/.test(text));

  expect(historyPages.length).toBeGreaterThan(2);
  for (const text of historyPages) expect(text).toMatch(/DATE PART CHANGE \w{3} \d+, \d{4}/);
});
