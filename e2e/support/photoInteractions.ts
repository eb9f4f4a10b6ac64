import type { FileChooser, Page } from '@playwright/test';

import { createProject, openSampleProject, openTab, pressButtons } from './interactions';

export async function openSamplePhotos(page: Page) {
  await openSampleProject(page);
  await openTab(page, 'Photos');
}

export async function openNewProjectPhotos(page: Page) {
  await createProject(page);
  await openTab(page, 'Photos');
}

export async function importFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, 'Add photos', 'Choose from library'),
  ]);
  await fileChooser.setFiles(files);
}

/** Selects the first and the last photo of the open grid. */
export async function selectOuterPhotos(page: Page) {
  await pressButtons(page, 'Select');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
}
