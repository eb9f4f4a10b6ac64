import type { AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';

import { createInMemoryApp } from '../../dev/server/createInMemoryApp';
import { getButton, openTab } from './interactions';

/** Starts an in-memory sync server on a free loopback port, until `page` closes. */
export async function startSyncServer(page: Page) {
  const app = createInMemoryApp();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  page.once('close', () => {
    void app.close();
    app.server.closeAllConnections();
  });
  return { url, port: (app.server.address() as AddressInfo).port };
}

export async function enableSync(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Sync', exact: true }).click();
}

export function waitUntilSynced(page: Page) {
  return getButton(page, /Up to date/).waitFor();
}
