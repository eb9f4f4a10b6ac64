import { expect } from '@playwright/test';

import {
  fillFields,
  getButton,
  getVisibleText,
  openPreview,
  openSampleProject,
  openTab,
  pressButtons,
} from './support/interactions';
import { test } from './support/networkFixtures';
import { enableSync } from './support/syncInteractions';

test('a part with its donor, history and photo reaches a paired device', async ({
  page,
  browser,
  syncPort,
  watchRequests,
}) => {
  await openPreview(page, { syncPort });
  await enableSync(page);
  await getButton(page, /Up to date/).waitFor();
  await pressButtons(page, /^Add a device/);
  const pairingCode = await page.getByTestId('pairing-code').innerText();
  const secondPage = await browser.newPage({ viewport: { width: 390, height: 2000 } });
  watchRequests(secondPage.context());

  await openPreview(secondPage, { scenario: 'empty', tier: 'pro', syncPort });
  await openTab(secondPage, 'Settings');
  await pressButtons(secondPage, /^Join/);
  await fillFields(secondPage, { 'Pairing code': pairingCode });
  await pressButtons(secondPage, 'Join', 'Join and combine');
  await getButton(secondPage, 'Sync now').waitFor();

  await pressButtons(secondPage, 'Back');
  await openTab(secondPage, 'Builds');
  await openSampleProject(secondPage);
  await pressButtons(secondPage, /^Alternator/);
  await expect(getButton(secondPage, /^Donor vehicle 1969 Marlin Coupe/)).toBeVisible();
  await expect(getVisibleText(secondPage, 'Rewound to 63 A, new brushes and front bearing')).toBeVisible();
  await expect(secondPage.locator('img:visible').first()).not.toHaveJSProperty('naturalWidth', 0);
  await secondPage.close();
});
