import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/db/settings';
import { insertProject } from '../factories';
import { fillFields, openProject, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

test('a check with a minimum of 10 mm and a value of 11 mm is suggested and saved as a warning', async () => {
  const database = await createTestDatabase();
  await insertProject(database);
  await database.write((transaction) => updateSettings(transaction, { lengthUnit: 'mm' }));
  await renderApp(database);
  await openProject();
  await pressControl('tab', 'Clearance');
  await pressButton('Add check');

  await fillFields({ 'Point A': 'Pulley', 'Point B': 'fan shroud', Minimum: '10', Measured: '11' });
  expect(screen.getByText('Suggested: Warning')).toBeOnTheScreen();
  await pressButton('Save');

  expect(await screen.findByTestId('clearance-row')).toHaveTextContent(
    /Pulley to fan shroud11 mm · min 10 mm.*Warning/s,
  );
});
