import { render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { createFakeServices } from './createFakeServices';
import { flushUpdates } from './interactions';
import type { TestDatabase } from './testDatabase';

/**
 * Starts the app on `database`, with the real navigator and fake services, and waits for the tab bar.
 * Seed the database first: the app does not observe writes that a test makes afterwards.
 */
export async function renderApp(database: TestDatabase, serviceOverrides: Partial<Services> = {}) {
  const services = { ...createFakeServices(database), ...serviceOverrides };
  render(<App services={services} />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  await flushUpdates();
  return services;
}

/** Simulates killing the app and starting it again on the same database. */
export function restartApp(database: TestDatabase, serviceOverrides: Partial<Services> = {}) {
  screen.unmount();
  return renderApp(database, serviceOverrides);
}
