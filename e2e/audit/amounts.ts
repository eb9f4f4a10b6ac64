import type { Page } from '@playwright/test';

import { BOAT_BUILD } from '../../dev/sampleData/boatBuild';
import { RAMBLER_BUILD } from '../../dev/sampleData/ramblerBuild';

const CURRENCY_AMOUNT_PATTERN = /(\p{Sc}|\bUSD)\s?\d|\d\s?(\p{Sc}|USD\b)/u;

/** The sample's prices as a form field would show them, with no currency. */
const SAMPLE_PRICES = [RAMBLER_BUILD, BOAT_BUILD]
  .flatMap(({ partsByCategory }) => Object.values(partsByCategory).flat())
  .map(([, , dollars]) => dollars?.toFixed(2));

/** Runs in the page. Includes the screens lower in the stack, which must not hold an amount either. */
function collectTexts(): string[] {
  const attributeNames = ['aria-label', 'aria-valuetext', 'alt', 'placeholder', 'title'];
  return [...document.querySelectorAll('body :not(script, style, noscript)')].flatMap((element) => [
    [...element.childNodes].map((node) => (node instanceof Text ? node.data : '')).join(''),
    element instanceof HTMLInputElement ? element.value : '',
    ...attributeNames.map((name) => element.getAttribute(name) ?? ''),
  ]);
}

/** Returns each text, field value and accessibility label that holds an amount other than `allowedAmounts`. */
export async function findAmounts(page: Page, allowedAmounts: string[] = []): Promise<string[]> {
  const texts = await page.evaluate(collectTexts);
  return texts.filter((text) => {
    const remainingText = allowedAmounts.reduce((result, amount) => result.replaceAll(amount, ''), text);
    return CURRENCY_AMOUNT_PATTERN.test(remainingText) || SAMPLE_PRICES.includes(remainingText.replaceAll(',', ''));
  });
}
