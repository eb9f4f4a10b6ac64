import type { Page } from '@playwright/test';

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
