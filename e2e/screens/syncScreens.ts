import type { Page } from '@playwright/test';

import { buildRecord } from '../../backend/test/spaceClient';
import { formatPairingCode } from '../../frontend/src/domain/pairingCode';
import { createProject, fillFields, getButton, openTab, pressButtons } from '../support/interactions';
import { enableSync } from '../support/syncInteractions';
import { FRESH_INSTALL, type ScreenState } from './screenState';

const EPOCH = 'epoch-1';
const EMPTY_PAGE = { epoch: EPOCH, records: [], nextSince: '2027-01-07T12:00:00.000Z', hasMore: false };

/** Turns sync on with every pull answered by `pullResponse`, and every push accepted. */
async function enableStubbedSync(page: Page, pullResponse: object = EMPTY_PAGE) {
  await page.route('**/sync/pull*', (route) => route.fulfill({ json: pullResponse }));
  await page.route('**/sync/push', (route) => route.fulfill({ json: { epoch: EPOCH, rejected: [] } }));
  await enableSync(page);
}

async function openJoinScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButtons(page, /^Join/);
}

function createState(name: string, route: string, open: ScreenState['open']): ScreenState {
  return { name, route, params: FRESH_INSTALL, open };
}

export const SYNC_SCREENS: ScreenState[] = [
  createState('sync-settings-pending', 'Settings', async (page) => {
    await createProject(page);
    await pressButtons(page, 'Back');
    await enableStubbedSync(page, {});
    await getButton(page, /can’t be reached/).waitFor();
    await getButton(page, /^Add a device/).scrollIntoViewIfNeeded();
  }),
  createState('sync', 'Sync', async (page) => {
    await enableStubbedSync(page);
    await pressButtons(page, /Up to date/);
  }),
  createState('sync-delete', 'Sync', async (page) => {
    await enableStubbedSync(page);
    await pressButtons(page, /Up to date/, /^Delete my synced data/);
  }),
  createState('sync-disconnected', 'Sync', async (page) => {
    await enableStubbedSync(page);
    await pressButtons(page, /Up to date/);
    await page.evaluate(() => {
      for (const key of Object.keys(localStorage)) if (key.endsWith('.syncToken')) localStorage.removeItem(key);
    });
    await pressButtons(page, 'Sync now');
    await getButton(page, /^Start with a new code/).waitFor();
  }),
  createState('sync-rejected', 'RejectedRecords', async (page) => {
    await enableStubbedSync(page, { ...EMPTY_PAGE, records: [buildRecord({ data: {} })] });
    await pressButtons(page, /Synced, except/, /couldn’t sync/);
  }),
  createState('sync-add-device', 'AddDevice', async (page) => {
    await enableStubbedSync(page);
    await pressButtons(page, /^Add a device/);
  }),
  createState('sync-join', 'JoinSync', openJoinScreen),
  createState('sync-join-confirm', 'JoinSync', async (page) => {
    await openJoinScreen(page);
    await fillFields(page, { 'Pairing code': formatPairingCode('0123456789abcdef'.repeat(4)) });
    await pressButtons(page, 'Join');
    await getButton(page, 'Join and combine').waitFor();
  }),
  createState('sync-scan', 'PairingScan', async (page) => {
    await openJoinScreen(page);
    await pressButtons(page, 'Scan its code');
  }),
];
