import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

test('a new boat project lists Hull, Engine, Electrical, Rigging and Trailer', async () => {
  await renderApp(await createTestDatabase({ tier: 'free' }));

  await pressButton('New build');
  await fillField('Name', 'Lake Runner');
  await pressControl('radio', 'Boat');
  await pressButton('Save');

  const headers = await screen.findAllByRole('button', { name: /^Add a part to / });
  expect(headers.map((header) => header.props.accessibilityLabel.replace('Add a part to ', ''))).toEqual([
    'Hull',
    'Engine',
    'Electrical',
    'Rigging',
    'Trailer',
  ]);
});
