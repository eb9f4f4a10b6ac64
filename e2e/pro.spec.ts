import { expect, test, type Page } from '@playwright/test';

import {
  fillFields,
  getVisibleText,
  openPreview,
  openSampleProject,
  openTab,
  pressButtons,
} from './support/interactions';

async function saveExtraPart(page: Page) {
  await openSampleProject(page);
  await pressButtons(page, 'Add part');
  await fillFields(page, { Name: 'Air cleaner' });
  await pressButtons(page, 'Save');
}

test('a 26th part is saved after starting the trial', async ({ page }) => {
  await openPreview(page, { scenario: 'free-limit' });
  await saveExtraPart(page);

  await pressButtons(page, 'Start 14-day free trial', 'Save');

  await expect(getVisibleText(page, 'All 26')).toBeVisible();
});

test('the trial is still active after a reload', async ({ page }) => {
  await openPreview(page, { scenario: 'free-limit' });
  await pressButtons(page, /See Pro/, 'Start 14-day free trial');
  await getVisibleText(page, 'Your free trial of Pro is active.').waitFor();

  await page.reload();
  await openTab(page, 'Settings');

  await expect(getVisibleText(page, 'Free trial, 14 days left')).toBeVisible();
});
