import { screen } from '@testing-library/react-native';

import { dragOnCanvas, layOutCanvas } from '../canvasInteractions';
import { insertProject } from '../factories';
import { fillField, openProject, pressButton, pressControl } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

async function placeComponent(label) {
  await pressButton('Component');
  await fillField('Label', label);
  await pressButton('Save');
}

test('a red wire between pins 1 and 2 of two new components survives a restart', async () => {
  const database = await createTestDatabase();
  await insertProject(database);
  await renderApp(database);
  await openProject();
  await pressControl('tab', 'Wiring');
  await pressButton('Add diagram');
  await fillField('Name', 'Horn circuit');
  await pressButton('Create');
  await layOutCanvas();
  await placeComponent('Battery');
  await placeComponent('Horn');
  await dragOnCanvas({ x: 147, y: 82 }, { x: 243, y: 114 });

  await restartApp(database);
  await openProject();
  await pressControl('tab', 'Wiring');
  await pressButton('Horn circuit, 2 components, 1 wire');
  await pressButton('Connection list');

  expect(await screen.findByRole('button', { name: 'Battery, pin 1 to Horn, pin 2, Red' })).toBeOnTheScreen();
});
