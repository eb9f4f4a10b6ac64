import type { Page } from '@playwright/test';

import { pressButtons } from './interactions';

/** Makes the report from the Export screen, and returns its HTML. */
export async function previewReport(page: Page): Promise<string> {
  await pressButtons(page, 'Preview report');
  return page.getByTitle('PDF preview').evaluate((frame: HTMLIFrameElement) => frame.srcdoc);
}

/** Renders `html` with Chromium's print engine, which Android's WebView also uses. */
export async function printHtml(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}
