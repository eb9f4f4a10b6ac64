import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeAppState } from '../../../test/appState';
import { insertBox, insertPart, insertProject } from '../../../test/factories';
import { scanQrCode } from '../../../test/fakes/FakeQrScanner';
import { chooseOption, fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { listBoxSummaries } from '../../db/boxes';

/** Seeds Box 1 with a flywheel, an empty Box 2 and a loose grille. */
async function openProjectTab(tabName, { tier = 'pro' } = {}) {
  const database = await createTestDatabase({ tier });
  const { id: projectId } = await insertProject(database);
  const firstBox = await insertBox(database, projectId, { name: 'Box 1', location: 'Loft' });
  const secondBox = await insertBox(database, projectId, { name: 'Box 2' });
  await insertPart(database, projectId, { name: 'Flywheel', boxId: firstBox.id });
  await insertPart(database, projectId, { name: 'Grille' });
  const services = await renderApp(database);
  await openProject();
  await pressControl('tab', tabName);

  async function readContents() {
    const boxes = await database.read((reader) => listBoxSummaries(reader, projectId, '', 30));
    return Object.fromEntries(boxes.map((box) => [box.name, box.partNames]));
  }

  return { ...services, database, firstBox, secondBox, readContents };
}

async function addBothPartsToSecondBox() {
  await pressButton(/^Box 2/);
  await pressButton('Add parts');
  await pressControl('checkbox', /Leaves Box 1/);
  await pressControl('checkbox', /Not in a box/);
  await pressButton('Add 2 parts');
}

afterEach(() => console.error.mockRestore?.());

describe('boxes', () => {
  test('a new box takes the next number', async () => {
    await openProjectTab('Boxes');

    await pressButton('Add box');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Box 3' })).toBeOnTheScreen();
  });

  test('editing a box offers the locations in use', async () => {
    await openProjectTab('Boxes');
    await pressButton(/^Box 2/);

    for (const name of ['Box menu', 'Edit name and location', 'Loft', 'Save', 'Back']) await pressButton(name);

    expect(await screen.findByRole('button', { name: /^Box 2/ })).toHaveTextContent(/Loft/);
  });

  test('added parts leave their previous box', async () => {
    const { readContents } = await openProjectTab('Boxes');

    await addBothPartsToSecondBox();

    expect(await readContents()).toEqual({ 'Box 1': [], 'Box 2': ['Flywheel', 'Grille'] });
  });

  test('a failed move shows a message and moves nothing', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { database, readContents } = await openProjectTab('Boxes');
    database.connection.failingPattern = /insert.*modifications/i;

    await addBothPartsToSecondBox();

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await readContents()).toEqual({ 'Box 1': ['Flywheel'], 'Box 2': [] });
  });

  test('Undo puts a removed part back', async () => {
    await openProjectTab('Boxes');
    await pressButton(/^Box 1/);
    await pressButton('Take out Flywheel');
    await screen.findByText('This box is empty');

    await pressButton('Undo');

    expect(await screen.findByTestId('part-row')).toHaveTextContent(/Flywheel/);
  });
});

describe('parts', () => {
  test('"Save and add another" keeps a box that was created in the part form', async () => {
    const { readContents } = await openProjectTab('Parts');
    await pressButton('Add part');
    await fillField('Name', 'Horn');
    for (const name of ['Box: None', 'New box', 'Use this box', 'Save and add another']) await pressButton(name);

    await fillField('Name', 'Mirror');
    await pressButton('Save');

    expect(await readContents()).toEqual({ 'Box 1': ['Flywheel'], 'Box 2': [], 'Box 3': ['Horn', 'Mirror'] });
  });

  test('Part detail opens the box of the part', async () => {
    await openProjectTab('Parts');
    await pressButton(/Flywheel/);

    await pressButton(/In Box 1/);

    expect(await screen.findByRole('img', { name: 'QR code of Box 1' })).toBeOnTheScreen();
  });

  test('the box filter narrows the parts list', async () => {
    await openProjectTab('Parts');
    await pressButton('Filter and sort');
    await pressButton('Boxes: Any');

    await pressControl('checkbox', 'Box 1');
    await pressButton('Done');
    await pressButton('Show 1 part');

    expect(screen.getByTestId('part-row')).toHaveTextContent(/Flywheel/);
  });

  test('bulk edit moves the selected parts to a box', async () => {
    const { readContents } = await openProjectTab('Parts');
    fireEvent(await screen.findByRole('button', { name: /Grille/ }), 'longPress');

    await pressButton('Box');
    await pressControl('radio', 'Box 2');

    expect(await readContents()).toEqual({ 'Box 1': ['Flywheel'], 'Box 2': ['Grille'] });
  });
});

describe('labels', () => {
  test('the PDF has the paper size of the sheet that was last chosen', async () => {
    const { printer } = await openProjectTab('Boxes');
    await pressButton('Labels');
    await chooseOption('Label sheet', 'Avery L7160');

    for (const name of ['Back', 'Labels', 'Print 2 labels']) await pressButton(name);

    await waitFor(() => expect(printer.renderedDocuments).toMatchObject([{ paperSize: 'a4', marginPt: 0 }]));
  });

  test('a PDF that cannot be stored shows a message and is not printed', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { printer, fileStore } = await openProjectTab('Boxes');
    fileStore.failingPattern = /\.pdf$/;
    await pressButton('Labels');

    await pressButton('Print 2 labels');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(printer.printedHtml).toEqual([]);
  });
});

describe('scanning', () => {
  test('scanning continues after an unknown code', async () => {
    const { secondBox } = await openProjectTab('Boxes');
    await pressButton('Scan');
    await scanQrCode('vault-box:unknown');
    await screen.findByText('Box not found on this device');

    await scanQrCode(`vault-box:${secondBox.id}`);

    expect(await screen.findByRole('heading', { name: 'Box 2' })).toBeOnTheScreen();
  });

  test('of two codes in view, only the first is handled', async () => {
    const { firstBox, secondBox, haptics } = await openProjectTab('Boxes');
    await pressButton('Scan');

    await scanQrCode(`vault-box:${firstBox.id}`, `vault-box:${secondBox.id}`);

    expect(await screen.findByRole('heading', { name: 'Box 1' })).toBeOnTheScreen();
    expect(haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('a denied camera offers the system settings', async () => {
    const { qrScanner, openSystemSettings } = await openProjectTab('Boxes');
    qrScanner.isPermissionGranted = false;
    await pressButton('Scan');

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('the camera starts on return from granting access in the system settings', async () => {
    const { qrScanner } = await openProjectTab('Boxes');
    qrScanner.isPermissionGranted = false;
    await pressButton('Scan');
    await screen.findByText('Camera access is off');

    qrScanner.isPermissionGranted = true;
    await changeAppState('active');

    expect(await screen.findByTestId('qr-camera')).toBeOnTheScreen();
  });

  test('on the free tier, Scan opens the Pro screen', async () => {
    await openProjectTab('Boxes', { tier: 'free' });

    await pressButton('Scan, needs Pro');

    expect(await screen.findByRole('heading', { name: 'Fendertag Pro' })).toBeOnTheScreen();
  });
});
