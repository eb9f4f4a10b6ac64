import { expect, test } from '@playwright/test';

import { findAmounts } from './amounts';
import { findLowContrastText } from './contrast';
import { findHorizontalOverflow } from './overflow';
import { findSmallTargets } from './touchTargets';

test('findSmallTargets reports a control that is one point too short', async ({ page }) => {
  await page.setContent(`
    <button style="width: 64px; height: 64px">Save</button>
    <div role="tab" style="width: 200px; height: 63px">Parts</div>`);

  expect(await findSmallTargets(page, 64)).toEqual(['"Parts" measures 200x63']);
});

test('findLowContrastText measures text against the background of its ancestor', async ({ page }) => {
  await page.setContent(`
    <div style="background: #fff"><p style="color: #595959">Dark</p><p style="color: #767676">Grey</p></div>`);

  expect(await findLowContrastText(page, 7)).toEqual(['"Grey" has contrast 4.54']);
});

test('findLowContrastText assumes the worst image under a translucent background', async ({ page }) => {
  await page.setContent(`
    <div style="background: #000">
      <canvas></canvas>
      <p style="position: absolute; top: 0; color: #fff; background: rgba(0, 0, 0, 0.5)">Caption</p>
    </div>`);

  expect(await findLowContrastText(page, 7)).toEqual(['"Caption" has contrast 3.98']);
});

test('findAmounts reports amounts in text, labels and field values', async ({ page }) => {
  await page.setContent(`
    <p>$1,450.00</p><p>11.5 lb</p><p>$3.99 a month</p>
    <button aria-label="Alternator, 45 €"></button><input value="189.95">`);

  expect(await findAmounts(page, ['$3.99'])).toEqual(['$1,450.00', 'Alternator, 45 €', '189.95']);
});

test('findHorizontalOverflow reports clipped text and ignores scrollable text', async ({ page }) => {
  await page.setContent(`
    <div style="width: 100px; overflow: hidden"><p style="width: 130px">Clipped</p></div>
    <div style="width: 100px; overflow: auto"><p style="width: 900px">Scrollable</p></div>`);

  expect(await findHorizontalOverflow(page)).toEqual(['"Clipped" overflows by 30']);
});
