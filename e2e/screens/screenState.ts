import type { Page } from '@playwright/test';

import { createProject, pressButtons } from '../support/interactions';

export const SAMPLE_PROJECT = /Red Rambler/;
export const FRESH_INSTALL = { scenario: 'empty', tier: 'pro' };

/** One state of a screen, for the garage audit and the screenshots. */
export interface ScreenState {
  name: string;
  /** The route that it shows, as named in `routeTypes.ts`. */
  route: string;
  /** Preview URL parameters. The default is the `sample` scenario. */
  params?: Record<string, string | number>;
  /** Navigates from the Builds screen. */
  open: (page: Page) => Promise<unknown>;
}

/** A state reached by pressing `buttonNames` in a newly created project. */
export function createEmptyProjectState(name: string, route: string, ...buttonNames: (string | RegExp)[]): ScreenState {
  async function openScreen(page: Page) {
    await createProject(page);
    await pressButtons(page, ...buttonNames);
  }
  return { name, route, params: FRESH_INSTALL, open: openScreen };
}

/** A state reached by pressing `buttonNames` from the Builds screen of the sample. */
export function createSampleState(name: string, route: string, ...buttonNames: (string | RegExp)[]): ScreenState {
  return { name, route, open: (page) => pressButtons(page, ...buttonNames) };
}
