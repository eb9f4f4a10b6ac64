import type { Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'button, input, select, textarea, a[href], [tabindex="0"]',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(', ');

/** Describes each visible control that is narrower or shorter than `minSize` points. */
export async function findSmallTargets(page: Page, minSize: number): Promise<string[]> {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.map((control) => {
        const { width, height } = control.getBoundingClientRect();
        return { name: control.ariaLabel ?? control.textContent, width: Math.round(width), height: Math.round(height) };
      }),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < minSize)
    .map(({ name, width, height }) => `"${name}" measures ${width}x${height}`);
}
