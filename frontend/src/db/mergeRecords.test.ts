import { buildPartFields, insertPart, insertProject } from '../../test/factories';
import { buildSyncPart, buildSyncTombstone, readAllSyncRecords } from '../../test/syncRecords';
import { createTestDatabase } from '../../test/testDatabase';
import { NewerSchemaError } from '../domain/syncRecords';
import { mergeRecords } from './mergeRecords';
import { findLiveRecord } from './readRecords';
import { createRecords } from './saveRecords';
import { outbox } from './schema/syncTables';
import { deletePermanently, moveToTrash } from './trash';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2030-01-01T00:00:00.000Z';

let database;
let part;

const merge = (records, source = 'server') =>
  database.write((transaction) => mergeRecords(transaction, records, source));
const findPart = (id = part.id) => database.read((reader) => findLiveRecord(reader, 'part', id));
const listOutboxIds = async () => (await database.read(({ orm }) => orm.select().from(outbox))).map((row) => row.id);
const deletePart = () => database.write((transaction) => deletePermanently(transaction, 'part', [part.id]));

beforeEach(async () => {
  database = await createTestDatabase({ tier: 'free' });
  part = await insertPart(database, (await insertProject(database)).id);
});

describe('mergeRecords', () => {
  test('stores a newer record with its own version', async () => {
    await merge([buildSyncPart({ ...part, name: 'Starter', updatedAt: FUTURE, changeId: 'remote' })]);
    expect(await findPart()).toMatchObject({ name: 'Starter', updatedAt: FUTURE, changeId: 'remote' });
  });

  test('keeps the local record over an older one', async () => {
    await merge([buildSyncPart({ ...part, name: 'Starter', updatedAt: PAST })]);
    expect((await findPart()).name).toBe('Alternator');
  });

  test('takes the greater changeId at an equal updatedAt', async () => {
    await merge([buildSyncPart({ ...part, name: 'Starter', changeId: 'z' })]);
    expect((await findPart()).name).toBe('Starter');
  });

  test('takes the latest of several versions in one batch', async () => {
    await merge([
      buildSyncPart({ ...part, name: 'Latest', updatedAt: FUTURE, changeId: 'b' }),
      buildSyncPart({ ...part, name: 'Earlier', updatedAt: FUTURE, changeId: 'a' }),
    ]);
    expect((await findPart()).name).toBe('Latest');
  });

  test('changes nothing when repeated', async () => {
    expect((await merge(await readAllSyncRecords(database))).winners).toEqual([]);
  });

  test('deletes a record for a newer tombstone', async () => {
    await merge([buildSyncTombstone({ id: part.id, updatedAt: FUTURE })]);
    expect(await findPart()).toBeNull();
  });

  test('does not recreate a record that is older than its tombstone', async () => {
    await deletePart();
    await merge([buildSyncPart(part)]);
    expect(await findPart()).toBeNull();
  });

  test('replaces a tombstone with a newer record', async () => {
    await deletePart();
    await merge([buildSyncPart({ ...part, updatedAt: FUTURE })]);
    const versions = (await readAllSyncRecords(database)).filter((record) => record.id === part.id);
    expect(versions).toMatchObject([{ isTombstone: false }]);
  });

  test('reports an invalid record and stores the others', async () => {
    const result = await merge([
      buildSyncPart({ ...part, id: 'invalid', quantity: -1 }),
      buildSyncPart({ ...part, id: 'valid' }),
    ]);
    expect(result).toMatchObject({
      winners: [{ id: 'valid' }],
      invalidRecords: [{ type: 'part', id: 'invalid', reason: expect.stringMatching(/^quantity: /) }],
    });
  });

  test('reports a type that names an Object.prototype member as invalid', async () => {
    const { invalidRecords } = await merge([buildSyncTombstone({ type: 'constructor', id: 'x' })]);
    expect(invalidRecords).toEqual([{ type: 'constructor', id: 'x', reason: 'type: Unknown record type constructor' }]);
  });

  test('refuses a batch that holds a greater schemaVersion', async () => {
    await expect(merge([{ ...buildSyncPart(part), schemaVersion: 2 }])).rejects.toThrow(NewerSchemaError);
  });

  test('checks no tier limit', async () => {
    const records = Array.from({ length: 30 }, (_, index) => buildSyncPart({ ...part, id: `part-${index}` }));
    expect((await merge(records)).winners).toHaveLength(30);
  });

  test('removes the outbox row of a local edit that lost to the server', async () => {
    await merge([buildSyncPart({ ...part, updatedAt: FUTURE })]);
    expect(await listOutboxIds()).not.toContain(part.id);
  });

  test.each(['cloud', 'backup'])('enqueues a winner from source %s', async (source) => {
    await merge([buildSyncPart({ ...part, id: 'incoming' })], source);
    expect(await listOutboxIds()).toContain('incoming');
  });
});

describe('readSyncRecordPages', () => {
  const readParts = async () => (await readAllSyncRecords(database)).filter((record) => record.type === 'part');

  test('yields each record once across pages', async () => {
    const fieldsList = Array.from({ length: 999 }, () => buildPartFields(part.projectId));
    await database.write((transaction) => createRecords(transaction, 'part', fieldsList), { skipTierLimits: true });
    const ids = (await readParts()).map((record) => record.id);
    expect([ids.length, new Set(ids).size]).toEqual([1000, 1000]);
  });

  test('includes records in the Trash', async () => {
    await database.write((transaction) => moveToTrash(transaction, 'part', [part.id]));
    expect(await readParts()).toMatchObject([{ isTombstone: false, data: { deletedAt: expect.any(String) } }]);
  });

  test('includes tombstones', async () => {
    await deletePart();
    expect(await readParts()).toMatchObject([{ id: part.id, isTombstone: true, data: null }]);
  });
});
