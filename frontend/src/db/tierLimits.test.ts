import { millisecondsInDay } from 'date-fns/constants';

import { buildPartFields, insertBox, insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { createTierFixture } from '../../test/tierFixtures';
import { cachedEntitlement } from './entitlement';
import { createPart, createParts, updateParts } from './parts';
import { selectRecords } from './readRecords';
import { createRecord } from './saveRecords';
import { getTierUsage } from './tierLimits';
import { moveToTrash, restoreFromTrash } from './trash';

const PART_LIMIT_ERROR = { name: 'TierLimitError', limit: 'partLimit' };
const PROJECT_LIMIT_ERROR = { name: 'TierLimitError', limit: 'projectLimit' };

const listRecords = (database, type) => database.read((reader) => selectRecords(reader, type, {}));
const deleteRecord = (database, type, id) => database.write((transaction) => moveToTrash(transaction, type, [id]));
const restoreRecord = (database, type, id) =>
  database.write((transaction) => restoreFromTrash(transaction, type, [id]));

describe('on the free tier', () => {
  test('the first project is saved', async () => {
    const database = await createTestDatabase({ tier: 'free' });

    await insertProject(database);

    expect(await database.read(getTierUsage)).toEqual({ projectCount: 1, partCount: 0 });
  });

  test('a second project is rejected', async () => {
    const { database } = await createTierFixture({ tier: 'free' });

    await expect(insertProject(database)).rejects.toMatchObject(PROJECT_LIMIT_ERROR);
  });

  test('the limits apply before the store has ever answered', async () => {
    const { database } = await createTierFixture({ tier: 'pro' });
    await database.write(cachedEntitlement.remove);

    await expect(insertProject(database)).rejects.toMatchObject(PROJECT_LIMIT_ERROR);
  });

  test('the 25th part is saved', async () => {
    const { database, projectId } = await createTierFixture({ tier: 'free', partCount: 24 });

    await insertPart(database, projectId);

    expect(await database.read(getTierUsage)).toEqual({ projectCount: 1, partCount: 25 });
  });

  test('a 26th part is rolled back together with its new donor', async () => {
    const { database, projectId } = await createTierFixture({ tier: 'free', partCount: 25 });
    const donorFields = { year: 1969, make: 'Marlin', model: 'Coupe', vin: null, chassisNumber: null, notes: '' };

    const write = database.write(async (transaction) => {
      const donor = await createRecord(transaction, 'donor', { ...donorFields, projectId });
      await createPart(transaction, buildPartFields(projectId, { donorId: donor.id }));
    });

    await expect(write).rejects.toMatchObject(PART_LIMIT_ERROR);
    expect(await listRecords(database, 'donor')).toEqual([]);
  });

  test('a batch that crosses the limit saves none of its parts', async () => {
    const { database, projectId } = await createTierFixture({ tier: 'free', partCount: 24 });
    const fields = buildPartFields(projectId);

    const write = database.write((transaction) => createParts(transaction, [fields, fields]));

    await expect(write).rejects.toMatchObject(PART_LIMIT_ERROR);
    expect(await listRecords(database, 'part')).toHaveLength(24);
  });

  test('other records are saved at exactly 25 parts', async () => {
    const { database, projectId } = await createTierFixture({ tier: 'free', partCount: 25 });

    await expect(insertBox(database, projectId)).resolves.toMatchObject({ name: 'Box 1' });
  });

  test('a deleted project and its parts are not counted', async () => {
    const { database, projectId } = await createTierFixture({ tier: 'free', partCount: 25 });

    await deleteRecord(database, 'project', projectId);

    expect(await database.read(getTierUsage)).toEqual({ projectCount: 0, partCount: 0 });
  });

  test('restoring a 26th part is rejected', async () => {
    const { database, projectId, partIds } = await createTierFixture({ tier: 'free', partCount: 25 });
    await deleteRecord(database, 'part', partIds[0]);
    await insertPart(database, projectId);

    await expect(restoreRecord(database, 'part', partIds[0])).rejects.toMatchObject(PART_LIMIT_ERROR);
  });

  test('restoring a project that holds 26 parts is rejected', async () => {
    const { database, projectId } = await createTierFixture({ tier: 'free', partCount: 26 });
    await deleteRecord(database, 'project', projectId);

    await expect(restoreRecord(database, 'project', projectId)).rejects.toMatchObject(PART_LIMIT_ERROR);
  });
});

describe('after Pro lapses over the limit', () => {
  const createLapsedFixture = () => createTierFixture({ tier: 'free', partCount: 26 });

  test('an edit is saved with its automatic history entry', async () => {
    const { database, partIds } = await createLapsedFixture();

    await database.write((transaction) => updateParts(transaction, [partIds[0]], { supplier: 'Speed Barn' }));

    expect((await listRecords(database, 'modification')).flatMap((entry) => entry.fieldChanges)).toContainEqual({
      field: 'supplier',
      oldValue: null,
      newValue: 'Speed Barn',
    });
  });

  test('a new record of another type is rejected', async () => {
    const { database, projectId } = await createLapsedFixture();

    await expect(insertBox(database, projectId)).rejects.toMatchObject(PART_LIMIT_ERROR);
  });

  test('deleting parts down to the limit allows new records again', async () => {
    const { database, projectId, partIds } = await createLapsedFixture();

    await deleteRecord(database, 'part', partIds[0]);

    await expect(insertBox(database, projectId)).resolves.toMatchObject({ name: 'Box 1' });
  });
});

describe('on a trial', () => {
  test('a 26th part is saved 1 ms before trialEndsAt', async () => {
    const { database, projectId } = await createTierFixture({ tier: 'trial', partCount: 25 });
    database.clock.advanceBy(14 * millisecondsInDay - 1);

    await expect(insertPart(database, projectId)).resolves.toMatchObject({ name: 'Alternator' });
  });

  test('a 26th part is rejected at trialEndsAt', async () => {
    const { database, projectId } = await createTierFixture({ tier: 'trial', partCount: 25 });
    database.clock.advanceBy(14 * millisecondsInDay);

    await expect(insertPart(database, projectId)).rejects.toMatchObject(PART_LIMIT_ERROR);
  });
});

test('getTierUsage counts the parts of every live project', async () => {
  const { database } = await createTierFixture({ tier: 'pro', partCount: 25 });
  await insertPart(database, (await insertProject(database)).id);

  expect(await database.read(getTierUsage)).toEqual({ projectCount: 2, partCount: 26 });
});
