import { buildPartFields, insertPart, insertProject } from '../../test/factories';
import { dropRoutes } from '../../test/sync/FakeNetwork';
import { createTestDevice } from '../../test/sync/testDevice';
import { TestServer } from '../../test/sync/TestServer';
import { buildSyncPart, readAllSyncRecords } from '../../test/syncRecords';
import { cachedEntitlement } from '../db/entitlement';
import { updateParts } from '../db/parts';
import { createRecords, saveRecord } from '../db/saveRecords';
import { syncCursor } from '../db/syncState';
import { NewerSchemaError } from '../domain/syncRecords';

const FUTURE = '2030-01-01T00:00:00.000Z';
const PUSH_ROUTE = 'POST /sync/push';

let server, phone, tablet, project, part;

beforeEach(async () => {
  server = new TestServer();
  phone = await createTestDevice(server);
  tablet = await createTestDevice(server, { tier: 'free' });
  project = await insertProject(phone.database);
  part = await insertPart(phone.database, project.id);
  await phone.syncRecords();
});

const renamePart = (device, name) => device.updateRecord('part', part.id, { name });
const readPartName = async (device) => (await device.findRecord('part', part.id))?.name;

async function syncInTurn(...devices) {
  for (const device of devices) await device.syncRecords();
}

function addParts(count, overrides = {}) {
  const fieldsList = Array.from({ length: count }, () => buildPartFields(project.id, overrides));
  return phone.database.write((transaction) => createRecords(transaction, 'part', fieldsList));
}

/** Runs `action` once, while the next push is on its way to the server. */
function runDuringNextPush(device, action) {
  device.network.onRequest = async (route) => {
    if (route !== PUSH_ROUTE) return;
    device.network.onRequest = null;
    await action();
  };
}

describe('transfer', () => {
  test.each([
    ['more than 500 records', 1100, ''],
    ['more than 2 MiB', 100, '€'.repeat(8000)],
  ])('copies %s to a device on the free tier', async (_description, partCount, notes) => {
    await addParts(partCount, { notes });
    await syncInTurn(phone, tablet);
    expect(await readAllSyncRecords(tablet.database)).toEqual(await readAllSyncRecords(phone.database));
  });

  test('copies a permanent deletion', async () => {
    await tablet.syncRecords();
    await phone.deletePermanently('part', part.id);
    await syncInTurn(phone, tablet);
    expect(await tablet.findRecord('part', part.id)).toBeNull();
  });

  test('only pulls when nothing has changed', async () => {
    phone.network.requestedRoutes.length = 0;
    await phone.syncRecords();
    expect(phone.network.requestedRoutes).toEqual(['GET /sync/pull']);
  });

  test('sends no derived column or file path', async () => {
    await phone.addPhoto(project.id, 'photo-1');
    await phone.syncRecords();
    const [{ data }] = await server.listRecords('photo');
    expect(Object.keys(data).sort().join(' ')).toBe(
      'caption createdAt deletedAt folderId height projectId takenAt width',
    );
  });

  test('shows a child that arrived before its parent once the parent arrives', async () => {
    const [projectRecord] = await server.listRecords('project');
    await server.restoreSpace([buildSyncPart(part)]);
    await tablet.syncRecords();
    await server.pushRecords([projectRecord]);
    await tablet.syncRecords();
    expect(await readPartName(tablet)).toBe('Alternator');
  });
});

describe('conflicts', () => {
  beforeEach(() => tablet.syncRecords());

  test('keeps the later edit although it is pushed first', async () => {
    await renamePart(phone, 'Earlier');
    tablet.database.clock.advanceBy(1000);
    await renamePart(tablet, 'Later');
    await syncInTurn(tablet, phone, tablet);
    expect([await readPartName(phone), await readPartName(tablet)]).toEqual(['Later', 'Later']);
  });

  test('lets a device with a slow clock overwrite what it has pulled', async () => {
    tablet.database.clock.advanceBy(-86_400_000);
    await renamePart(tablet, 'Slow clock');
    await syncInTurn(tablet, phone);
    expect(await readPartName(phone)).toBe('Slow clock');
  });

  test("keeps the losing edit in the part's history", async () => {
    await phone.database.write((transaction) => updateParts(transaction, [part.id], { supplier: 'Swap meet' }));
    tablet.database.clock.advanceBy(1000);
    await renamePart(tablet, 'Later');
    await syncInTurn(tablet, phone, tablet);
    const fieldChanges = (await readAllSyncRecords(tablet.database)).flatMap(({ data }) => data.fieldChanges ?? []);
    expect(fieldChanges).toContainEqual({ field: 'supplier', oldValue: null, newValue: 'Swap meet' });
  });
});

describe('the outbox', () => {
  test.each(['onRequest', 'onResponse'])('keeps an edit when the push is dropped %s', async (hookName) => {
    await renamePart(phone, 'Starter');
    phone.network[hookName] = dropRoutes(/push/);
    await expect(phone.syncRecords()).rejects.toMatchObject({ failure: 'unreachable' });
    expect(await phone.countOutboxRows()).toBe(1);
  });

  test('sends an edit that was made during a push', async () => {
    await renamePart(phone, 'Before');
    runDuringNextPush(phone, () => renamePart(phone, 'During'));
    await syncInTurn(phone, tablet);
    expect(await readPartName(tablet)).toBe('During');
  });

  test('sends deletions ahead of older records that exceed the quota', async () => {
    await phone.addPhoto(project.id, 'photo-1', 'x'.repeat(1_000_000));
    await phone.syncAll();
    server.limits.spaceQuotaBytes = (await server.getSpace()).usedBytes;
    await addParts(600);
    await phone.deletePermanently('photo', 'photo-1');
    await phone.syncRecords();
    expect(await phone.countOutboxRows()).toBe(0);
  });
});

describe('a record that cannot be pushed', () => {
  test.each([
    ['is over 2 MiB', { id: 'huge', notes: 'x'.repeat(3_000_000) }],
    ['has an id that the server rejects', { id: 'has spaces' }],
  ])('is set aside without blocking the others when it %s', async (_description, overrides) => {
    await phone.database.write((transaction) => saveRecord(transaction, 'part', { ...part, ...overrides }));
    await addParts(1);

    await phone.syncRecords();

    expect(await phone.listRejections()).toMatchObject([{ direction: 'push', id: overrides.id, title: 'Alternator' }]);
    expect(await server.listRecords('part')).toHaveLength(2);
  });

  test('leaves the list once a later version is accepted', async () => {
    for (const notes of ['x'.repeat(70_000), 'Short']) {
      await phone.updateRecord('part', part.id, { notes });
      await phone.syncRecords();
    }
    expect(await phone.listRejections()).toEqual([]);
  });
});

describe('an invalid pulled record', () => {
  beforeEach(async () => {
    await server.pushRecords([buildSyncPart({ ...part, id: 'invalid', quantity: 0 })]);
    await tablet.syncRecords();
  });

  test('is set aside without blocking the others', async () => {
    expect(await tablet.listRejections()).toMatchObject([{ direction: 'pull', id: 'invalid' }]);
    expect(await readPartName(tablet)).toBe('Alternator');
  });

  test('leaves the list once a valid version arrives', async () => {
    await server.pushRecords([buildSyncPart({ ...part, id: 'invalid', updatedAt: FUTURE })]);
    await tablet.syncRecords();
    expect(await tablet.listRejections()).toEqual([]);
  });
});

describe('the cursor', () => {
  test.each([/INTO "parts"/, /into "localValues"/])('stays when a write matching %s fails', async (pattern) => {
    await tablet.syncRecords();
    await renamePart(phone, 'Starter');
    await phone.syncRecords();
    tablet.database.connection.failingPattern = pattern;
    await expect(tablet.syncRecords()).rejects.toThrow();
    expect(await readPartName(tablet)).toBe('Alternator');

    tablet.database.connection.failingPattern = null;
    await tablet.syncRecords();
    expect(await readPartName(tablet)).toBe('Starter');
  });

  test('stays, and nothing is pushed, on a greater schemaVersion', async () => {
    const cursor = await phone.database.read(syncCursor.read);
    await server.pushRecords([{ ...buildSyncPart({ ...part, id: 'newer' }), schemaVersion: 2 }]);
    await renamePart(phone, 'Starter');

    await expect(phone.syncRecords()).rejects.toThrow(NewerSchemaError);

    expect([await phone.database.read(syncCursor.read), await phone.countOutboxRows()]).toEqual([cursor, 1]);
  });
});

describe('a new epoch', () => {
  test('refills an emptied server with every record and tombstone', async () => {
    await phone.deletePermanently('part', part.id);
    await syncInTurn(phone, phone);
    const expectedRecords = await readAllSyncRecords(phone.database);
    await server.restoreSpace([]);
    await syncInTurn(phone, tablet);
    expect(await readAllSyncRecords(tablet.database)).toEqual(expectedRecords);
  });

  test('pulls the records that lie before the old cursor', async () => {
    await phone.syncRecords();
    await server.restoreSpace([buildSyncPart({ ...part, name: 'Restored', updatedAt: FUTURE })]);
    await phone.syncRecords();
    expect(await readPartName(phone)).toBe('Restored');
  });

  test('fails the cycle when it starts between the pull and the push', async () => {
    await renamePart(phone, 'Starter');
    runDuringNextPush(phone, () => server.restoreSpace([]));
    await expect(phone.syncRecords()).rejects.toMatchObject({ failure: 'serverError' });
  });
});

describe('the entitlement', () => {
  test('is pushed', async () => {
    expect(await server.listRecords('entitlement')).toMatchObject([{ data: { tier: 'pro' } }]);
  });

  test('is ignored when pulled', async () => {
    await tablet.syncRecords();
    expect((await tablet.database.read(cachedEntitlement.read)).tier).toBe('free');
    expect(await tablet.listRejections()).toEqual([]);
  });
});
