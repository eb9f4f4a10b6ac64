import { screen } from '@testing-library/react-native';

import { pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

async function turnOnGarageMode() {
  const services = await renderApp(await createTestDatabase());
  await pressControl('tab', 'Settings');
  await pressControl('switch', 'Garage mode');
  return services;
}

// Jest has no layout pass; e2e/audit.spec.ts measures the rendered controls of every screen.
test('garage mode gives every button a minimum size of 64 pt', async () => {
  await turnOnGarageMode();
  await pressControl('tab', 'Builds');

  for (const button of screen.getAllByRole('button')) expect(button).toHaveStyle({ minWidth: 64, minHeight: 64 });
});

test('garage mode keeps the screen awake', async () => {
  const { keepAwake } = await turnOnGarageMode();

  expect(keepAwake.isActive).toBe(true);
});
