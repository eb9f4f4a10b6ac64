import type { Page } from '@playwright/test';

/** Renders `html` with Chromium's print engine, which Android's WebView also uses. */
export async function printHtml(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}
