import { expect, test } from '@playwright/test';

import { FAKE_PLANS } from '../dev/billing/fakePlans';
import { parseScenario } from '../dev/scenarios/scenario';
import { findAmounts } from './audit/amounts';
import { findLowContrastText } from './audit/contrast';
import { findHorizontalOverflow } from './audit/overflow';
import { readRouteNames } from './audit/routeNames';
import { findSmallTargets } from './audit/touchTargets';
import { ALL_SCREENS } from './screens/allScreens';
import type { ScreenState } from './screens/screenState';
import { PHONE_CONTEXT_OPTIONS } from './support/browser';
import { openPreview, waitUntilSettled } from './support/interactions';

const GARAGE_MINIMUMS = { targetSize: 64, contrastRatio: 7 };
const STANDARD_MINIMUMS = { targetSize: 48, contrastRatio: 4.5 };
const STORE_PRICES = FAKE_PLANS.map((plan) => plan.displayPrice);

/** Makes virtualized lists render the rows that a phone shows only after scrolling. */
const TALL_VIEWPORT = { ...PHONE_CONTEXT_OPTIONS.viewport, height: 2000 };

/** Garage mode needs Pro, so a state that starts on the free tier is held to the standard theme's minimums. */
function getMinimums(params: ScreenState['params']) {
  const { initialTier } = parseScenario((optionName) => params?.[optionName]?.toString() ?? null);
  return initialTier === 'pro' || initialTier === 'trial' ? GARAGE_MINIMUMS : STANDARD_MINIMUMS;
}

test('ALL_SCREENS has a state for every route', () => {
  const auditedRoutes = new Set(ALL_SCREENS.map((state) => state.route));

  expect([...auditedRoutes].sort()).toEqual(readRouteNames().sort());
});

for (const { name, route, params, open } of ALL_SCREENS) {
  test(name, async ({ page }) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
    const { targetSize, contrastRatio } = getMinimums(params);

    await openPreview(page, { ...params, garageMode: 1, hideMoney: 1 });
    await open(page);
    await page.setViewportSize(TALL_VIEWPORT);
    await waitUntilSettled(page);

    expect.soft(await findSmallTargets(page, targetSize), 'small targets').toEqual([]);
    expect.soft(await findLowContrastText(page, contrastRatio), 'low contrast').toEqual([]);
    expect.soft(await findAmounts(page, route === 'Pro' ? STORE_PRICES : []), 'leaked amounts').toEqual([]);
    expect.soft(await findHorizontalOverflow(page), 'horizontal overflow').toEqual([]);
    expect.soft(consoleErrors, 'console errors').toEqual([]);
  });
}
