import type { Page } from '@playwright/test';

/** Seeding a large scenario on a slow machine takes far longer than an ordinary action. */
const START_TIMEOUT_MS = 300_000;

/** Loads the preview with the URL parameters `params`, and waits for the Builds screen. */
export async function openPreview(page: Page, params: Record<string, string | number> = {}) {
  const query = new URLSearchParams(Object.entries(params).map(([name, value]) => [name, String(value)]));
  await page.goto(`/?${query}`);
  await getButton(page, 'New build').waitFor({ timeout: START_TIMEOUT_MS });
}

export function getButton(page: Page, name: string | RegExp) {
  // A sheet renders after the screen that it covers, so the last match is the topmost.
  return page.getByRole('button', { name, exact: true }).last();
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }
}

export async function chooseOption(page: Page, fieldLabel: string, optionLabel: string) {
  await pressButtons(page, new RegExp(`^${fieldLabel}:`));
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
}

export function openSampleProject(page: Page) {
  return pressButtons(page, /Red Rambler/);
}

/** Creates a project from the Builds screen, which opens it. */
export async function createProject(page: Page, name = 'Shop truck', typeLabel = 'Truck') {
  await pressButtons(page, 'New build');
  await fillFields(page, { Name: name });
  await page.getByRole('radio', { name: typeLabel }).click();
  await pressButtons(page, 'Save');
  await getButton(page, 'Add part').waitFor();
}

/** Waits until no query is loading, fonts and images are ready, and any sheet has stopped moving. */
export async function waitUntilSettled(page: Page) {
  await page.getByTestId('loading-state').filter({ visible: true }).first().waitFor({ state: 'hidden' });
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  for (const sheet of await page.getByRole('dialog').elementHandles()) await sheet.waitForElementState('stable');
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })));
}
