import type { Page } from '@playwright/test';

import { chooseFile, receiveSharedFile } from '../support/files';
import { getButton, getVisibleText, openTab, pressButtons } from '../support/interactions';
import { SAMPLE_PROJECT, type ScreenState } from './screenState';

const PARTS_CSV = `Brake and steering order
Item,Section,Qty,Est. Cost,Total,Vendor,Status,Donor,Condition
Master cylinder,Brakes,1,$70,$64.50,Hilltop Auto,Received,,New
Brake fluid,Brakes,As needed,$10,$8.99,Hilltop Auto,Needed,,
Tie rod end,Steering,2,$50,$30-80,Speed Barn,Ordered,,
Steering box,Steering,1,$200,$185.00,Swap meet,At a shop,1969 Marlin Coupe,Worn
Total,,,,$258.49,,,,`;

const AMBIGUOUS_CSV = `Name,Qty,Price,Install date
Spark plug,6,4.25,03/04/2025
Plug wires,1,38.00,05/04/2025`;

function openImport(page: Page) {
  return pressButtons(page, SAMPLE_PROJECT, 'Project menu', 'Import parts');
}

async function chooseCsv(page: Page, csv: string) {
  await chooseFile(page, { name: 'Winter order.csv', buffer: Buffer.from(csv) });
  await getButton(page, 'Change file').waitFor();
}

function createPreviewState(name: string, csv: string, interact?: (page: Page) => Promise<unknown>): ScreenState {
  async function openScreen(page: Page) {
    await openImport(page);
    await chooseCsv(page, csv);
    await interact?.(page);
  }
  return { name, route: 'ImportParts', open: openScreen };
}

async function openRestorePreview(page: Page) {
  await openTab(page, 'Settings');
  const backup = await receiveSharedFile(page, () => pressButtons(page, /^Back up now/));
  await openTab(page, 'Builds');
  await pressButtons(page, SAMPLE_PROJECT, 'Project menu', 'Delete', 'Delete build');
  await openTab(page, 'Settings');
  await pressButtons(page, /^Restore a backup/);
  await chooseFile(page, backup);
  await getButton(page, 'Change file').waitFor();
}

export const IMPORT_SCREENS: ScreenState[] = [
  createPreviewState('import-start', PARTS_CSV, async (page) => {
    await pressButtons(page, 'Import 4 parts', 'Project menu', 'Import parts');
    await getButton(page, 'Undo last import').waitFor();
  }),
  {
    name: 'import-refused',
    route: 'ImportParts',
    async open(page) {
      await openImport(page);
      await chooseFile(page, { name: 'Parts.csv', buffer: Buffer.from('Name\nÉtrier', 'latin1') });
      await getVisibleText(page, /isn’t UTF-8/).waitFor();
    },
  },
  createPreviewState('import-columns', PARTS_CSV),
  createPreviewState('import-field', PARTS_CSV, (page) => pressButtons(page, /^Item column/)),
  createPreviewState('import-parts', PARTS_CSV, (page) => page.getByRole('radio', { name: 'Parts 4' }).click()),
  createPreviewState('import-issues', PARTS_CSV, (page) => page.getByRole('radio', { name: 'To check' }).click()),
  createPreviewState('import-price', PARTS_CSV, async (page) => {
    await page.getByRole('radio', { name: 'To check' }).click();
    await pressButtons(page, /Tie rod end/);
  }),
  createPreviewState('import-questions', AMBIGUOUS_CSV),
  createPreviewState('import-duplicates', PARTS_CSV, async (page) => {
    await pressButtons(page, 'Import 4 parts', 'Project menu', 'Import parts');
    await chooseCsv(page, PARTS_CSV);
  }),
  { ...createPreviewState('import-free-limit', PARTS_CSV), params: { scenario: 'free-limit' } },
  {
    name: 'restore-start',
    route: 'Restore',
    async open(page) {
      await openTab(page, 'Settings');
      await pressButtons(page, /^Restore a backup/);
    },
  },
  { name: 'restore-preview', route: 'Restore', open: openRestorePreview },
];
