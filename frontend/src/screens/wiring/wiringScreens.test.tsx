import { screen } from '@testing-library/react-native';

import { dragOnCanvas, layOutCanvas, tapCanvas } from '../../../test/canvasInteractions';
import { buildNote, buildWire, insertDiagram, readDiagram } from '../../../test/diagramFactories';
import { insertPart, insertProject } from '../../../test/factories';
import { chooseOption, fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { getSavedViewport } from '../../db/diagrams';

const BATTERY_HEADER = { x: 64, y: 16 };
const BATTERY_PIN_1 = { x: 128, y: 48 };
const HORN_PIN_1 = { x: 224, y: 48 };
const STRAIGHT_WIRE_MIDDLE = { x: 176, y: 48 };
const EMPTY_POINT = { x: 160, y: 400 };

/** Saves a viewport in which screen and diagram coordinates are equal. */
async function openWiringTab(content = {}) {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  await insertPart(database, project.id, { name: 'Group 24 battery' });
  await insertDiagram(database, project.id, content);
  await database.write((transaction) => getSavedViewport('diagram').write(transaction, { x: 0, y: 0, zoom: 1 }));
  await renderApp(database);
  await openProject();
  await pressControl('tab', 'Wiring');
  return database;
}

async function openCanvas(content = {}) {
  const database = await openWiringTab(content);
  await pressButton(/^Horn circuit/);
  await layOutCanvas();
  return database;
}

describe('the wiring list', () => {
  test('renames a diagram', async () => {
    await openWiringTab();
    await pressButton('Menu for Horn circuit');
    await pressButton('Rename');
    await fillField('Name', 'Air horns');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Air horns, 2 components, 0 wires' })).toBeOnTheScreen();
  });

  test('deletes a diagram', async () => {
    await openWiringTab();
    await pressButton('Menu for Horn circuit');
    await pressButton('Delete');

    expect(await screen.findByText('No diagrams yet')).toBeOnTheScreen();
  });
});

describe('the canvas', () => {
  test('joins two tapped pins, even after a tap that misses', async () => {
    const database = await openCanvas();
    await tapCanvas(BATTERY_PIN_1);
    await tapCanvas(EMPTY_POINT);
    await tapCanvas(HORN_PIN_1);

    expect((await readDiagram(database)).wires).toMatchObject([
      { fromComponentId: 'Battery', fromPin: 1, toComponentId: 'Horn', toPin: 1 },
    ]);
  });

  test('gives a new wire the chosen colour and custom stripe', async () => {
    const database = await openCanvas();
    await pressButton('Colour');
    await pressControl('radio', 'Green');
    await pressControl('radio', 'Stripe');
    await fillField('Custom colour', 'f80');
    await pressButton('Use Green/#FF8800');
    await dragOnCanvas(BATTERY_PIN_1, HORN_PIN_1);

    expect((await readDiagram(database)).wires).toMatchObject([{ color: '#16A34A', stripeColor: '#FF8800' }]);
  });

  test('explains why a duplicate wire is refused', async () => {
    await openCanvas({ wires: [buildWire('Battery', 1, 'Horn', 1)] });
    await dragOnCanvas(HORN_PIN_1, BATTERY_PIN_1);

    expect(await screen.findByText('A wire already joins these two pins.')).toBeOnTheScreen();
  });

  test.each([
    ['a second finger joins', { numberOfPointers: 2 }],
    ['the system cancels', { isCancelled: true }],
  ])('saves no move when %s the drag', async (_description, options) => {
    const database = await openCanvas();
    await dragOnCanvas(BATTERY_HEADER, EMPTY_POINT, options);

    expect((await readDiagram(database)).components[0]).toMatchObject({ x: 0, y: 0 });
  });

  test('moves a component with taps alone', async () => {
    const database = await openCanvas();
    await tapCanvas(BATTERY_HEADER);
    await pressButton('Move');
    await tapCanvas(EMPTY_POINT);

    expect((await readDiagram(database)).components[0]).toMatchObject({ x: 96, y: 384 });
  });

  test('undoes only the last gesture', async () => {
    const database = await openCanvas({ notes: [buildNote('Fused', 0, 192)] });
    await dragOnCanvas({ x: 10, y: 200 }, { x: 110, y: 300 });
    await dragOnCanvas(BATTERY_PIN_1, HORN_PIN_1);
    await pressButton('Undo');

    expect(await readDiagram(database)).toMatchObject({ wires: [], notes: [{ x: 96, y: 288 }] });
  });

  test('reports a failed write and keeps the stored position', async () => {
    const database = await openCanvas();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    database.connection.failingPattern = /INTO "outbox"/;
    await dragOnCanvas(BATTERY_HEADER, EMPTY_POINT);

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect((await readDiagram(database)).components[0]).toMatchObject({ x: 0, y: 0 });
  });

  test('deletes a tapped wire', async () => {
    await openCanvas({ wires: [buildWire('Battery', 1, 'Horn', 1)] });
    await tapCanvas(STRAIGHT_WIRE_MIDDLE);
    await pressButton('Delete wire');

    expect(await screen.findByLabelText('Diagram with 2 components and 0 wires')).toBeOnTheScreen();
  });

  test('adds a note in the area that was panned to', async () => {
    const database = await openCanvas();
    await dragOnCanvas(EMPTY_POINT, { x: 160, y: 80 });
    await pressButton('Note');
    await fillField('Note', 'Fused at 15 A');
    await pressButton('Save');

    expect((await readDiagram(database)).notes).toMatchObject([{ text: 'Fused at 15 A', x: 16, y: 352 }]);
  });
});

describe('the component form', () => {
  async function openBatteryForm(content = {}) {
    const database = await openCanvas(content);
    await tapCanvas(BATTERY_HEADER);
    await pressButton('Edit');
    return database;
  }

  test('removes the wires of dropped pins only after saying how many', async () => {
    const wires = [buildWire('Battery', 2, 'Horn', 1), buildWire('Battery', 2, 'Horn', 2)];
    const database = await openBatteryForm({ wires });
    await pressButton('Remove a pin');
    await pressButton('Save');
    expect(await screen.findByText('Remove 2 wires?')).toBeOnTheScreen();
    expect((await readDiagram(database)).wires).toHaveLength(2);

    await pressButton('Remove and save');

    expect((await readDiagram(database)).wires).toEqual([]);
  });

  test('keeps pin names while the pin count is retyped', async () => {
    const database = await openBatteryForm();
    await fillField('Pin 2', 'Negative');
    await fillField('Number of pins', '');
    await fillField('Number of pins', '3');
    await pressButton('Save');

    expect((await readDiagram(database)).components[0].pinLabels).toEqual(['', 'Negative', '']);
  });

  test('links a part that the canvas can then open', async () => {
    await openBatteryForm();
    await pressButton('Linked part: None');
    await pressControl('radio', /Group 24 battery/);
    await pressButton('Save');
    await tapCanvas(BATTERY_HEADER);
    await pressButton('Open part');

    expect(await screen.findByRole('button', { name: 'Part menu' })).toBeOnTheScreen();
  });
});

test('the connection list adds a wire without the canvas', async () => {
  await openCanvas();
  await pressButton('Connection list');
  await pressButton('Add wire');
  await chooseOption('From', 'Battery');
  await chooseOption('From pin', '2');
  await chooseOption('To', 'Horn');
  await chooseOption('To pin', '1');
  await fillField('Gauge', '14 AWG');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Battery, pin 2 to Horn, pin 1, Red · 14 AWG' })).toBeOnTheScreen();
});
