import type { Page } from '@playwright/test';

import { createProject, getButton, openSampleProject, openTab, pressButtons } from '../support/interactions';
import { FRESH_INSTALL, SAMPLE_PROJECT, type ScreenState } from './screenState';

/** Returns the steps that open `tabName` in the sample project and then press `buttonNames`. */
function createTabOpener(tabName: string, ...buttonNames: (string | RegExp)[]) {
  return async (page: Page) => {
    await openSampleProject(page);
    await openTab(page, tabName);
    await pressButtons(page, ...buttonNames);
  };
}

function createEmptyTabOpener(tabName: string) {
  return async (page: Page) => {
    await createProject(page);
    await openTab(page, tabName);
  };
}

function openReminders(page: Page) {
  return openTab(page, 'Reminders');
}

async function openPartUsage(page: Page) {
  await pressButtons(page, SAMPLE_PROJECT, /^Alternator/);
  await getButton(page, /^Check the belt tension/).scrollIntoViewIfNeeded();
}

export const PLANNING_SCREENS: ScreenState[] = [
  { name: 'clearance', route: 'Clearance', open: createTabOpener('Clearance') },
  { name: 'clearance-empty', route: 'Clearance', params: FRESH_INSTALL, open: createEmptyTabOpener('Clearance') },
  { name: 'clearance-form', route: 'ClearanceForm', open: createTabOpener('Clearance', /^Pulley/) },
  { name: 'clearance-form-override', route: 'ClearanceForm', open: createTabOpener('Clearance', /^Caliper/) },
  { name: 'clearance-form-error', route: 'ClearanceForm', open: createTabOpener('Clearance', 'Add check', 'Save') },
  { name: 'board', route: 'Board', open: createTabOpener('Board') },
  { name: 'board-empty', route: 'Board', params: FRESH_INSTALL, open: createEmptyTabOpener('Board') },
  { name: 'board-menu', route: 'Board', open: createTabOpener('Board', 'Menu for Plumb the brakes') },
  { name: 'board-task-form', route: 'TaskForm', open: createTabOpener('Board', /^First start/) },
  { name: 'reminders', route: 'Reminders', open: openReminders },
  { name: 'reminders-empty', route: 'Reminders', params: FRESH_INSTALL, open: openReminders },
  { name: 'reminders-denied', route: 'Reminders', params: { notifications: 'denied' }, open: openReminders },
  { name: 'reminder-form', route: 'ReminderForm', open: createTabOpener('Board', 'Menu for First start', 'Remind me') },
  { name: 'part-usage', route: 'PartDetail', open: openPartUsage },
];
