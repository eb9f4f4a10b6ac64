import type { Page } from '@playwright/test';

import { fillFields, getButton, getVisibleText, openTab, pressButtons } from '../support/interactions';
import { createSampleState, SAMPLE_PROJECT, type ScreenState } from './screenState';

const FREE_LIMIT = { scenario: 'free-limit' };

async function openProFromSettings(page: Page) {
  await openTab(page, 'Settings');
  await pressButtons(page, /^Fendertag Pro/);
}

export const PRO_SCREENS: ScreenState[] = [
  {
    name: 'pro-part-limit',
    route: 'Pro',
    params: FREE_LIMIT,
    async open(page) {
      await pressButtons(page, SAMPLE_PROJECT, 'Add part');
      await fillFields(page, { Name: 'Fuel pump' });
      await pressButtons(page, 'Save');
      await getButton(page, 'Start 14-day free trial').waitFor();
    },
  },
  {
    ...createSampleState('pro-lapsed-offline', 'Pro', /See Pro/),
    params: { tier: 'lapsed', billing: 'offline' },
  },
  { name: 'pro-trial', route: 'Pro', params: { ...FREE_LIMIT, tier: 'trial' }, open: openProFromSettings },
  { ...createSampleState('free-parts', 'Parts', SAMPLE_PROJECT), params: FREE_LIMIT },
  { name: 'free-settings', route: 'Settings', params: FREE_LIMIT, open: (page) => openTab(page, 'Settings') },
  {
    name: 'dictation',
    route: 'ModificationForm',
    async open(page) {
      await pressButtons(page, SAMPLE_PROJECT, /^Alternator/, 'Log a change', 'Dictate');
      await getVisibleText(page, /^Listening/).waitFor();
    },
  },
  {
    ...createSampleState('dictation-denied', 'ModificationForm', SAMPLE_PROJECT, /^Alternator/, 'Log a change'),
    params: { speech: 'permissionDenied' },
  },
];
