import { expect, test } from '@playwright/test';

import { chooseFile, receiveSharedFile } from './support/files';
import {
  createProject,
  getButton,
  openPreview,
  openSampleProject,
  openTab,
  pressButtons,
} from './support/interactions';

async function readSampleTotals(page) {
  await openPreview(page);
  await openSampleProject(page);
  return getButton(page, /^Statistics\. Parts: [1-9]/).getAttribute('aria-label');
}

test('exported parts give a build on another device the same totals', async ({ page }) => {
  const expectedTotals = await readSampleTotals(page);
  const csv = await receiveSharedFile(page, () => pressButtons(page, 'Project menu', 'Export', /^Export parts/));

  await openPreview(page, { scenario: 'empty', tier: 'pro' });
  await createProject(page);
  await pressButtons(page, 'Project menu', 'Import parts');
  await chooseFile(page, csv);
  await pressButtons(page, /^Import \d+ parts/);

  await expect(getButton(page, expectedTotals)).toBeVisible();
});

test('a backup restores a build on a new free device', async ({ page }) => {
  const expectedTotals = await readSampleTotals(page);
  await pressButtons(page, 'Back');
  await openTab(page, 'Settings');
  const backup = await receiveSharedFile(page, () => pressButtons(page, /^Back up now/));

  await openPreview(page, { scenario: 'empty' });
  await openTab(page, 'Settings');
  await pressButtons(page, /^Restore a backup/);
  await chooseFile(page, backup);
  await pressButtons(page, 'Restore');
  await openSampleProject(page);

  await expect(getButton(page, expectedTotals)).toBeVisible();
});
