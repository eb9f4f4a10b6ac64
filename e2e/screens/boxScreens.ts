import type { Page } from '@playwright/test';

import { createProject, openSampleProject, openTab, pressButtons } from '../support/interactions';
import { FRESH_INSTALL, type ScreenState } from './screenState';

/** A state reached by pressing `buttonNames` from the Boxes tab of the sample. */
function createBoxState(name: string, route: string, ...buttonNames: (string | RegExp)[]): ScreenState {
  async function openScreen(page: Page) {
    await openSampleProject(page);
    await openTab(page, 'Boxes');
    await pressButtons(page, ...buttonNames);
  }
  return { name, route, open: openScreen };
}

export const BOX_SCREENS: ScreenState[] = [
  createBoxState('boxes', 'Boxes'),
  {
    name: 'boxes-empty',
    route: 'Boxes',
    params: FRESH_INSTALL,
    async open(page) {
      await createProject(page);
      await openTab(page, 'Boxes');
    },
  },
  createBoxState('box-form', 'Boxes', 'Add box'),
  createBoxState('box-detail', 'BoxDetail', /^Box 4/),
  createBoxState('box-detail-empty', 'BoxDetail', /^Box 5/),
  createBoxState('box-add-parts', 'BoxDetail', /^Box 4/, 'Add parts'),
  createBoxState('box-labels', 'BoxLabels', 'Labels'),
  createBoxState('box-labels-selection', 'BoxLabels', 'Labels', /^Boxes:/),
  createBoxState('box-labels-start', 'BoxLabels', 'Labels', /^Start at:/),
  createBoxState('box-scan', 'BoxScan', 'Scan'),
  { ...createBoxState('box-scan-denied', 'BoxScan', 'Scan'), params: { camera: 'denied' } },
];
