import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButtons } from './interactions';

interface TestFile {
  name: string;
  buffer: Buffer;
}

/** Presses "Choose file" and picks `file`. */
export async function chooseFile(page: Page, file: TestFile) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButtons(page, 'Choose file')]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Runs `share` and returns the file that it sends to the share sheet, which in the preview is a download. */
export async function receiveSharedFile(page: Page, share: () => Promise<unknown>): Promise<TestFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
