import { insertPart, insertProject } from '../../test/factories';
import { insertClearanceCheck } from '../../test/planningFactories';
import { createTestDatabase } from '../../test/testDatabase';
import { getClearanceList, updateClearanceCheck } from './clearanceChecks';
import { selectRecords } from './readRecords';
import { updateRecord } from './saveRecords';
import { moveToTrash, restoreFromTrash } from './trash';

let database;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
});

function readList(resultFilter = null) {
  return database.read((reader) => getClearanceList(reader, projectId, resultFilter, 30));
}

async function insertCheckWithDeletedPart() {
  const alternator = await insertPart(database, projectId, { name: 'Alternator' });
  const shroud = await insertPart(database, projectId, { name: 'Fan shroud' });
  await insertClearanceCheck(database, projectId, { partIds: [alternator.id, shroud.id] });
  await database.write((transaction) => moveToTrash(transaction, 'part', [alternator.id]));
  return alternator;
}

test('checks are listed by measurement date, latest first', async () => {
  await insertClearanceCheck(database, projectId, { measuredAt: '2026-12-01' });
  await insertClearanceCheck(database, projectId, { measuredAt: '2027-01-02' });

  expect((await readList()).checks.map((check) => check.measuredAt)).toEqual(['2027-01-02', '2026-12-01']);
});

test('a result filter narrows the checks but not the counts', async () => {
  for (const result of ['pass', 'pass', 'fail']) await insertClearanceCheck(database, projectId, { result });

  expect(await readList('fail')).toMatchObject({
    countByResult: { fail: 1, warning: 0, pass: 2 },
    checks: [{ result: 'fail' }],
  });
});

test('deleting a part removes it from the tags of a check', async () => {
  await insertCheckWithDeletedPart();

  expect((await readList()).checks[0].partNames).toEqual(['Fan shroud']);
});

test('restoring a part restores its tag', async () => {
  const part = await insertCheckWithDeletedPart();

  await database.write((transaction) => restoreFromTrash(transaction, 'part', [part.id]));

  expect((await readList()).checks[0].partNames).toEqual(['Alternator', 'Fan shroud']);
});

test('the first photo of a check creates its automatic folder and becomes its thumbnail', async () => {
  const check = await insertClearanceCheck(database, projectId);
  const photos = [{ id: 'photo-1', takenAt: check.createdAt, width: 4, height: 3 }];

  await database.write((transaction) => updateClearanceCheck(transaction, check, { ...check, photos }));

  const folders = await database.read((reader) => selectRecords(reader, 'photoFolder', {}));
  expect(folders).toMatchObject([{ kind: 'auto_clearance', refId: check.id }]);
  expect((await readList()).checks[0].photoId).toBe('photo-1');
});

test('an edited value is judged against a minimum that changed while the form was open', async () => {
  const check = await insertClearanceCheck(database, projectId, { valueMm: 11, minMm: 10 });
  await database.write((transaction) => updateRecord(transaction, 'clearanceCheck', check.id, { minMm: 20 }));

  await database.write((transaction) =>
    updateClearanceCheck(transaction, check, { ...check, valueMm: 15, result: 'pass', photos: [] }),
  );

  expect((await readList()).checks).toMatchObject([{ valueMm: 15, minMm: 20, result: 'fail' }]);
});
