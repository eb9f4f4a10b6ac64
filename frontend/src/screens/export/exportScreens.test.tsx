import { screen } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../../test/factories';
import { openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { createRecords } from '../../db/saveRecords';

async function openExport({ photoCount = 0 } = {}) {
  const database = await createTestDatabase();
  const { id: projectId, createdAt } = await insertProject(database);
  await insertPart(database, projectId, { priceCents: 12000 });
  const photoFields = { projectId, folderId: 'missing', takenAt: createdAt, caption: null, width: 4, height: 3 };
  await database.write((transaction) => createRecords(transaction, 'photo', Array(photoCount).fill(photoFields)));
  const services = await renderApp(database);
  await openProject();
  await pressButton('Project menu');
  await pressButton('Export');
  return services;
}

async function previewReport(fileStore) {
  await pressButton('Preview report');
  return fileStore.readText((await screen.findByTestId('pdf-viewer')).props.uri);
}

test('Share sends the PDF under a readable name', async () => {
  const { fileStore, sharer } = await openExport();
  await previewReport(fileStore);

  await pressButton('Share');

  expect(sharer.sharedFiles).toMatchObject([
    { fileName: 'Red Rambler build report 2027-01-07.pdf', mimeType: 'application/pdf' },
  ]);
});

test('a section that is switched off is left out', async () => {
  const { fileStore } = await openExport();

  await pressControl('switch', 'Modification history');

  expect(await previewReport(fileStore)).not.toContain('Modification history');
});

test('choosing A4 sets the page size', async () => {
  const { fileStore } = await openExport();

  await pressControl('radio', 'A4');

  expect(await previewReport(fileStore)).toContain('size: 595pt 842pt');
});

test('"Hide money" hides the amounts of the report and not those of the app', async () => {
  const { fileStore } = await openExport();

  await pressControl('switch', 'Hide money');

  expect(await previewReport(fileStore)).not.toContain('120.00');
  expect(screen.getByTestId('part-row', { includeHiddenElements: true })).toHaveTextContent(/\$120\.00/);
});

test('the photo cap is stated when it applies', async () => {
  await openExport({ photoCount: 101 });

  expect(await screen.findByText(/The report holds 100 of your 101 photos/)).toBeOnTheScreen();
});

test('a failed render shows a message', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  const { printer } = await openExport();
  printer.renderPdf = () => Promise.reject(new Error('Error occurred while printing to PDF'));

  await pressButton('Preview report');

  expect(await screen.findByText('The report couldn’t be made. Try again.')).toBeOnTheScreen();
  errorLog.mockRestore();
});
