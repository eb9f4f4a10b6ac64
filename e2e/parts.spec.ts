import { expect, test } from '@playwright/test';

import {
  chooseOption,
  createProject,
  fillFields,
  getButton,
  getVisibleText,
  openPreview,
  pressButtons,
} from './support/interactions';

async function startNewPart(page, name) {
  await openPreview(page, { scenario: 'empty' });
  await createProject(page);
  await pressButtons(page, 'Add part');
  await fillFields(page, { Name: name });
}

async function chooseInstallDate(page, date) {
  await pressButtons(page, /^Install date:/);
  await fillFields(page, { 'Choose a date': date });
  await pressButtons(page, 'Done');
}

test('a part with its donor and a logged change survives a reload', async ({ page }) => {
  await startNewPart(page, 'Brake booster');
  await chooseOption(page, 'Category', 'Brakes');
  await pressButtons(page, /^Donor vehicle:/, 'New donor');
  await fillFields(page, { Year: '1995', Make: 'Jeep', Model: 'Cherokee' });
  await pressButtons(page, 'Use this donor', 'Save', /^Brake booster/, 'Log a change');
  await fillFields(page, { 'What changed': 'Shortened the pushrod' });
  await pressButtons(page, 'Save');
  await getButton(page, /Shortened the pushrod/).waitFor();

  await page.reload();
  await pressButtons(page, /Shop truck/, /^Brake booster/);

  await expect(getVisibleText(page, 'Added, from 1995 Jeep Cherokee')).toBeVisible();
  await expect(getVisibleText(page, 'Shortened the pushrod')).toBeVisible();
});

test('"Save and add another" focuses the emptied Name field', async ({ page }) => {
  await startNewPart(page, 'Brake pads');

  await pressButtons(page, 'Save and add another');

  await expect(page.getByLabel('Name', { exact: true })).toBeEmpty();
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
});

test('scrolling loads the parts list up to its last category', async ({ page }) => {
  await openPreview(page, { scenario: 'large', partCount: 200 });
  await pressButtons(page, /Large build/);
  await page.getByTestId('part-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(getButton(page, /^Wheels\/Tires,/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
});

for (const timezoneId of ['Pacific/Honolulu', 'Australia/Sydney']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('an install date is unchanged after three saves', async ({ page }) => {
      await startNewPart(page, 'Starter');
      await chooseInstallDate(page, '2024-03-23');
      await pressButtons(page, 'Save', /^Starter/);
      for (const supplier of ['First', 'Second']) {
        await pressButtons(page, 'Edit');
        await fillFields(page, { Supplier: supplier });
        await pressButtons(page, 'Save');
      }

      await expect(getVisibleText(page, 'Supplier First → Second')).toBeVisible();
      await expect(getVisibleText(page, 'Mar 23, 2024')).toBeVisible();
    });
  });
}

for (const [timezoneId, expectedText] of [
  ['Pacific/Auckland', 'All 1'],
  ['America/Los_Angeles', 'The install date can’t be in the future.'],
]) {
  test.describe(`in ${timezoneId} at 2027-01-07T20:00Z`, () => {
    test.use({ timezoneId });

    test(`saving the install date 2027-01-08 shows "${expectedText}"`, async ({ page }) => {
      await page.clock.setSystemTime('2027-01-07T20:00Z');
      await startNewPart(page, 'Starter');
      await chooseInstallDate(page, '2027-01-08');

      await pressButtons(page, 'Save');

      await expect(getVisibleText(page, expectedText)).toBeVisible();
    });
  });
}
