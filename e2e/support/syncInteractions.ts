import type { Page } from '@playwright/test';

import { openTab } from './interactions';

export async function enableSync(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Sync', exact: true }).click();
}
