import { expect } from '@playwright/test';

import { chooseFile, receiveSharedFile } from './support/files';
import {
  createProject,
  fillFields,
  getButton,
  getVisibleText,
  openPreview,
  openTab,
  pressButtons,
} from './support/interactions';
import { test } from './support/networkFixtures';
import { previewReport } from './support/pdf';
import { importFiles, selectOuterPhotos } from './support/photoInteractions';

// Every flow starts from a fresh install on the free tier.
test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await createProject(page);
});

async function importParts(page, partCount) {
  const rows = Array.from({ length: partCount }, (_row, index) => `Bolt ${index + 1},Brakes,2.50`);
  await pressButtons(page, 'Project menu', 'Import parts');
  await chooseFile(page, { name: 'parts.csv', buffer: Buffer.from(['Name,Category,Total', ...rows].join('\n')) });
  await pressButtons(page, `Import ${partCount} parts`);
}

async function importPartsOnTrial(page) {
  await importParts(page, 30);
  await pressButtons(page, 'Start 14-day free trial', 'Import 30 parts');
  await getButton(page, 'Add part').waitFor();
}

async function endTrial(page) {
  await page.clock.setSystemTime(Date.now() + 15 * 24 * 60 * 60 * 1000);
  await page.reload();
}

test('an import over the free limit succeeds after starting the trial', async ({ page }) => {
  await importPartsOnTrial(page);

  await expect(getButton(page, /Parts: 30, Total cost: \$75\.00/)).toBeVisible();
});

test('scanning the code of a box finds the part that was stripped from a donor', async ({ page }) => {
  await pressButtons(page, 'Donors', 'Add donor');
  await fillFields(page, { Make: 'Jeep', Model: 'Cherokee' });
  await pressButtons(page, 'Save', 'Add part');
  await fillFields(page, { Name: 'Brake booster' });
  await pressButtons(page, /^Box:/, 'New box', 'Use this box', 'Save');
  await getButton(page, /^Brake booster/).waitFor();
  await pressButtons(page, 'Back', 'Back');
  await openTab(page, 'Boxes');
  await pressButtons(page, /^Box 1/);
  const buffer = await page.getByRole('img', { name: /QR code/ }).screenshot();

  await pressButtons(page, 'Back', /^Scan/, 'Start 14-day free trial', 'Scan');
  await page.getByLabel('QR code image').setInputFiles({ name: 'label.png', mimeType: 'image/png', buffer });

  await expect(getVisibleText(page, 'In this box')).toBeVisible();
  await expect(getButton(page, /^Brake booster Jeep Cherokee/)).toBeVisible();
});

test('two imported photos open in Compare', async ({ page }) => {
  await openTab(page, 'Photos');
  await importFiles(
    page,
    ['alternator', 'alternatorRebuilt'].map((name) => `dev/samplePictures/jpeg/${name}.jpg`),
  );
  await pressButtons(page, /2 general photos/);

  await selectOuterPhotos(page);
  await pressButtons(page, 'Compare');

  await expect(getButton(page, 'Swap')).toBeVisible();
});

test('a reminder set from a task is listed with its build', async ({ page }) => {
  await openTab(page, 'Board');
  await pressButtons(page, 'Add task');
  await fillFields(page, { Title: 'Bleed the brakes' });
  await pressButtons(page, 'Save', 'Menu for Bleed the brakes', 'Remind me', 'Save', 'Back');

  await openTab(page, 'Reminders');

  await expect(getButton(page, /^Bleed the brakes.*Shop truck/)).toBeVisible();
});

test('a logged clearance appears in the report', async ({ page }) => {
  await openTab(page, 'Clearance');
  await pressButtons(page, 'Add check');
  await fillFields(page, { 'Point A': 'Caliper', 'Point B': 'wheel', Measured: '3/8' });
  await pressButtons(page, 'Save', 'Project menu', 'Export');

  expect(await previewReport(page)).toContain('Caliper to wheel');
});

test('after the trial ends over the limit, a new part opens the Pro screen', async ({ page }) => {
  await importPartsOnTrial(page);
  await endTrial(page);

  await pressButtons(page, /Shop truck/, 'Add part');
  await fillFields(page, { Name: 'Air cleaner' });
  await pressButtons(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Fendertag Pro' })).toBeVisible();
});

test('after the trial ends over the limit, a backup holds every part', async ({ page }) => {
  await importPartsOnTrial(page);
  await endTrial(page);
  await openTab(page, 'Settings');

  const backup = await receiveSharedFile(page, () => pressButtons(page, /^Back up now/));

  await pressButtons(page, /^Restore a backup/);
  await chooseFile(page, backup);
  await expect(getVisibleText(page, /^30\sparts/)).toBeVisible();
});
