import { randomUUID } from 'node:crypto';

import { buildPartFields, insertBox, insertDonor, insertPart, insertProject } from '../../../test/factories';
import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createFakeImage, createFakeImageDecoder } from '../../../test/fakes/fakeImageDecoder';
import { FakePrinter } from '../../../test/fakes/FakePrinter';
import { insertClearanceCheck } from '../../../test/planningFactories';
import { createCancellingProgress, createSilentProgress } from '../../../test/silentProgress';
import { createTestDatabase } from '../../../test/testDatabase';
import { logModification } from '../../db/modifications';
import { createParts, updateParts } from '../../db/parts';
import { createRecord, updateRecord } from '../../db/saveRecords';
import { moveToTrash } from '../../db/trash';
import { getPhotoPath } from '../../domain/filePaths';
import { createFormatters } from '../../domain/formatters';
import { REPORT_SECTIONS } from '../../domain/report';
import { writeReport } from './writeReport';

let database, services, projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database, { year: 1968, make: 'Rambler', vin: 'A8S060A204817' })).id;
  const fileStore = createFakeFileStore();
  const imageDecoder = createFakeImageDecoder(fileStore);
  services = {
    fileStore,
    imageDecoder,
    printer: new FakePrinter(fileStore),
    clock: database.clock,
    generateId: randomUUID,
  };
});

const insertRecord = (type, fields) =>
  database.write((transaction) => createRecord(transaction, type, { projectId, ...fields }));
const trashRecord = (type, id) => database.write((transaction) => moveToTrash(transaction, type, [id]));

async function insertPhoto(overrides = {}, fileContent = createFakeImage('engine')) {
  const fields = { folderId: 'missing', takenAt: new Date(2026, 2, 23, 12).toISOString(), width: 4000, height: 3000 };
  const photo = await insertRecord('photo', { ...fields, caption: null, ...overrides });
  if (fileContent) await services.fileStore.writeFile(getPhotoPath(photo.id), fileContent);
}

async function createReport(sections = REPORT_SECTIONS, { hideMoney = false, context = createSilentProgress() } = {}) {
  const formatters = {
    ...createFormatters('en-US', { hideMoney, weightUnit: 'kg', currency: 'USD' }),
    formatLength: (lengthMm) => `${lengthMm} mm`,
  };
  const request = { projectId, sections, paperSize: 'a4', formatters, styleSheet: '' };
  const file = await writeReport(services, database, request, context);
  const html = await services.fileStore.readText(file.path);
  const text = html.slice(html.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
  const headings = [...html.matchAll(/<\/b>([^<]*)<\/h2>/g)].map((match) => match[1]);
  return { ...file, html, text, headings };
}

test('the cover has the vehicle, the VIN and the date', async () => {
  expect((await createReport()).text).toMatch(/1968 Rambler Red Rambler VIN A8S060A204817 .* Report date Jan 7, 2027/);
});

test('empty sections are left out', async () => {
  await insertDonor(database, projectId);

  expect((await createReport()).headings).toEqual(['Donor vehicles']);
});

test('only the requested sections are printed, in report order', async () => {
  await insertPart(database, projectId);

  expect((await createReport(['history', 'parts'])).headings).toEqual(['Parts', 'Modification history']);
});

test('a part row has its number, supplier, donor, status, install date, weight, price and notes', async () => {
  const donorId = (await insertDonor(database, projectId)).id;
  const texts = { partNumber: 'ALT-7', supplier: 'Hilltop', notes: 'Short bracket' };
  const values = { status: 'installed', installDate: '2026-03-23', weightGrams: 5200, priceCents: 12000 };
  await insertPart(database, projectId, { donorId, ...texts, ...values });

  expect((await createReport(['parts'])).text).toContain(
    'Alternator ALT-7 Hilltop 1969 Marlin Coupe Installed Mar 23, 2026 5.2 kg $120.00 Short bracket',
  );
});

test('a deleted part appears in no section', async () => {
  await insertPart(database, projectId, { name: 'Grille' });
  const part = await insertPart(database, projectId, { boxId: (await insertBox(database, projectId)).id });
  await insertClearanceCheck(database, projectId, { partIds: [part.id] });

  await trashRecord('part', part.id);

  expect((await createReport()).text).not.toContain('Alternator');
});

test('each currency gets its own cost chart', async () => {
  await insertPart(database, projectId, { priceCents: 12000 });
  await insertPart(database, projectId, { priceCents: 5000, currency: 'EUR' });

  expect((await createReport(['statistics'])).text).toMatch(/in EUR .*€50\.00 .*in USD .*\$120\.00/);
});

test('hidden money masks a price change in the history', async () => {
  const part = await insertPart(database, projectId, { priceCents: 4500 });
  await database.write((transaction) => updateParts(transaction, [part.id], { priceCents: 12000 }));

  expect((await createReport(['history'], { hideMoney: true })).text).toContain('Price ••• → •••');
});

test('hidden money leaves the cost chart out', async () => {
  await insertPart(database, projectId, { priceCents: 12000, weightGrams: 5200 });

  const { text } = await createReport(['statistics'], { hideMoney: true });

  expect(text.match(/\w+ by category/g)).toEqual(['Weight by category']);
});

test('a backdated history entry says when it was written', async () => {
  const part = await insertPart(database, projectId);
  await database.write((transaction) =>
    logModification(transaction, part.id, { date: '2026-02-08', description: 'Rewound' }),
  );

  expect((await createReport(['history'])).text).toContain(
    'Feb 8, 2026 Alternator Rewound Written down on Jan 7, 2027',
  );
});

test('a box lists its location and contents', async () => {
  await insertPart(database, projectId, { boxId: (await insertBox(database, projectId, { location: 'Loft' })).id });

  expect((await createReport(['boxes'])).text).toMatch(/Box 1 Loft · 1 part .*Alternator/);
});

test('an overridden clearance result is marked', async () => {
  await insertClearanceCheck(database, projectId, { result: 'pass', isResultOverridden: true });

  expect((await createReport()).text).toContain('Pulley to fan shroud Jan 5, 2027 11 mm 10 mm Pass Overridden');
});

test('a photo has its caption, its date and the name of its part', async () => {
  const part = await insertPart(database, projectId);
  const folder = await insertRecord('photoFolder', { kind: 'auto_part', refId: part.id, name: '' });
  await insertPhoto({ folderId: folder.id, caption: 'After the rewind' });

  expect((await createReport(['photos'])).text).toContain('After the rewind Mar 23, 2026 · Alternator');
});

test('101 photos are capped at 100', async () => {
  for (let index = 0; index < 101; index++) await insertPhoto();

  expect((await createReport()).text).toContain('100 of the build’s 101 photos');
});

test('photos with a missing or corrupt file are counted and left out', async () => {
  for (const fileContent of [null, 'corrupt', createFakeImage('engine')]) await insertPhoto({}, fileContent);

  expect(await createReport()).toMatchObject({
    missingPhotoCount: 2,
    text: expect.stringContaining('1 of the build’s 3 photos'),
  });
});

test('markup in any text field is escaped', async () => {
  const text = '"</style><script>';
  await database.write((transaction) =>
    updateRecord(transaction, 'project', projectId, { name: text, make: text, chassisNumber: text, notes: text }),
  );
  const categoryId = (await insertRecord('category', { name: text, sortOrder: 9 })).id;
  const donorId = (await insertDonor(database, projectId, { make: text, notes: text })).id;
  const boxId = (await insertBox(database, projectId, { name: text, location: text })).id;
  const partTexts = { name: text, partNumber: text, supplier: text, notes: text };
  const part = await insertPart(database, projectId, { ...partTexts, categoryId, donorId, boxId, priceCents: 1 });
  await insertClearanceCheck(database, projectId, { pointA: text, notes: text, partIds: [part.id] });
  await insertRecord('canvasNote', { diagramId: (await insertRecord('diagram', { name: text })).id, x: 0, y: 0, text });
  await insertPhoto({ caption: text });

  const { html, headings } = await createReport();

  expect(headings).toHaveLength(8);
  expect(html).not.toContain('<script');
});

test('a printer that does not paginate tables gets a header every 12 rows', async () => {
  services.printer.paginatesTables = false;
  await database.write((transaction) => createParts(transaction, Array(25).fill(buildPartFields(projectId))));

  expect((await createReport(['parts'])).html.match(/<thead>/g)).toHaveLength(3);
});

test('aborting while photos are added renders no PDF', async () => {
  await insertPhoto();
  const context = createCancellingProgress('Adding photo 1 of 1');

  await expect(createReport(['photos'], { context })).rejects.toThrow('aborted');
  expect(services.printer.renderedDocuments).toEqual([]);
});
