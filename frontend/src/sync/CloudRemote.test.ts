import { insertPart, insertProject } from '../../test/factories';
import { FakeCloudMirror } from '../../test/fakes/FakeCloudMirror';
import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import { createTestDevice } from '../../test/sync/testDevice';
import { TestServer } from '../../test/sync/TestServer';
import { buildSyncPart, readAllSyncRecords } from '../../test/syncRecords';
import { NewerSchemaError } from '../domain/syncRecords';
import { CloudRemote } from './CloudRemote';

let server, container, phone, tablet, project, part;

async function createCloudDevice(serviceOverrides = {}) {
  const device = await createTestDevice(server);
  const cloud = new FakeCloudMirror(container, device.fileStore);
  const remote = new CloudRemote(cloud, device.database, { ...device.services, ...serviceOverrides });
  device.database.subscribe(() => remote.markSnapshotStale());
  return { ...device, cloud, remote, syncCloud: () => remote.runCycle(device.cycleContext) };
}

async function syncInTurn(...devices) {
  for (const device of devices) await device.syncCloud();
}

const writeOtherSnapshot = (records) => container.writeFile('devices/other.json', JSON.stringify({ records }));

beforeEach(async () => {
  server = new TestServer();
  container = createFakeFileStore();
  phone = await createCloudDevice();
  tablet = await createCloudDevice();
  project = await insertProject(phone.database);
  part = await insertPart(phone.database, project.id);
  await phone.addPhoto(project.id, 'engine');
  await phone.syncCloud();
});

describe('mirroring', () => {
  test('copies records and photos without the server', async () => {
    await tablet.syncCloud();
    expect(await readAllSyncRecords(tablet.database)).toEqual(await readAllSyncRecords(phone.database));
    expect(tablet.readPhoto('engine')).toBe('JPEG of engine');
  });

  test('writes only its own snapshot for what it has merged', async () => {
    await tablet.syncCloud();
    expect(tablet.cloud.writtenPaths).toEqual([`devices/${tablet.secretStore.secrets.get('cloudDeviceId')}.json`]);
  });

  test('does not rewrite an identical snapshot', async () => {
    phone.cloud.writtenPaths.length = 0;
    phone.remote.markSnapshotStale();
    await syncInTurn(tablet, phone);
    expect(phone.cloud.writtenPaths).toEqual([]);
  });

  test('does not read a snapshot again until it changes', async () => {
    await tablet.syncCloud();
    const readText = jest.spyOn(tablet.cloud, 'readText');
    await tablet.syncCloud();
    expect(readText).not.toHaveBeenCalled();
  });

  test('enqueues the winners for the server', async () => {
    await tablet.syncRecords();
    await tablet.syncCloud();
    await tablet.syncRecords();
    expect(await server.listRecords('part')).toMatchObject([{ id: part.id }]);
  });

  test("keeps a deletion over another device's stale snapshot", async () => {
    await tablet.syncCloud();
    await phone.deletePermanently('part', part.id);
    await syncInTurn(phone, tablet);
    expect([await phone.findRecord('part', part.id), await tablet.findRecord('part', part.id)]).toEqual([null, null]);
  });

  test('deletes the file of a permanently deleted photo', async () => {
    await phone.deletePermanently('photo', 'engine');
    await phone.syncCloud();
    expect(await container.listNames('photos')).toEqual([]);
  });

  test('never takes a missing file for a deletion', async () => {
    await tablet.syncCloud();
    for (const path of phone.cloud.writtenPaths) await container.deleteFile(path);
    await tablet.syncCloud();
    expect([await tablet.findRecord('part', part.id), tablet.readPhoto('engine')]).toEqual([part, 'JPEG of engine']);
  });

  test.each([/devices/, /photos/])('retries while files matching %s are not downloaded', async (pendingPattern) => {
    tablet.cloud.pendingPattern = pendingPattern;
    await expect(tablet.syncCloud()).rejects.toMatchObject({ failure: 'filesPending' });
    tablet.cloud.pendingPattern = null;
    await tablet.syncCloud();
    expect(tablet.readPhoto('engine')).toBe('JPEG of engine');
  });

  test('writes the snapshot again after a failed write', async () => {
    await phone.updateRecord('part', part.id, { name: 'Starter' });
    container.failingPattern = /devices/;
    await expect(phone.syncCloud()).rejects.toThrow('ENOSPC');
    container.failingPattern = null;
    await syncInTurn(phone, tablet);
    expect((await tablet.findRecord('part', part.id)).name).toBe('Starter');
  });
});

describe("another device's snapshot", () => {
  test('blocks nothing when it is truncated', async () => {
    await container.writeFile('devices/other.json', '{"records":[{"type":');
    await tablet.syncCloud();
    expect(await tablet.findRecord('part', part.id)).toEqual(part);
  });

  test('has its invalid records set aside', async () => {
    await writeOtherSnapshot([null, buildSyncPart({ ...part, id: 'invalid', quantity: 0 })]);
    await phone.syncCloud();
    expect(await phone.listRejections()).toMatchObject([{ id: 'invalid', direction: 'pull' }]);
  });

  test('stops the cycle before any write when its schemaVersion is greater', async () => {
    await writeOtherSnapshot([{ ...buildSyncPart(part), schemaVersion: 2 }]);
    await expect(tablet.syncCloud()).rejects.toThrow(NewerSchemaError);
    expect(tablet.cloud.writtenPaths).toEqual([]);
  });
});

describe('the device id', () => {
  test('is new after a reinstall, which keeps only the secret store', async () => {
    const reinstalledPhone = await createCloudDevice({ secretStore: phone.secretStore });
    await reinstalledPhone.syncCloud();
    expect(await reinstalledPhone.findRecord('part', part.id)).toEqual(part);
  });

  test('is new after a device transfer, which keeps only the database', async () => {
    phone.secretStore.secrets.clear();
    await phone.syncCloud();
    expect(await container.listNames('devices')).toHaveLength(2);
  });
});

describe('the iCloud account', () => {
  test('is reported when it is signed out', async () => {
    phone.cloud.container = null;
    await expect(phone.syncCloud()).rejects.toMatchObject({ failure: 'cloudUnavailable' });
  });

  test('pauses the mirror in both directions when it changes', async () => {
    container = phone.cloud.container = createFakeFileStore();
    await writeOtherSnapshot([buildSyncPart({ ...part, id: 'foreign' })]);
    await expect(phone.syncCloud()).rejects.toMatchObject({ failure: 'cloudAccountChanged' });
    expect([container.files.size, await phone.findRecord('part', 'foreign')]).toEqual([1, null]);
  });
});

describe('deleteCopy', () => {
  test('pauses the other devices, so that they do not upload the data again', async () => {
    await tablet.syncCloud();
    await phone.remote.deleteCopy();
    await expect(tablet.syncCloud()).rejects.toMatchObject({ failure: 'cloudAccountChanged' });
    expect(container.files.size).toBe(0);
  });

  test("leaves another account's container alone", async () => {
    container = phone.cloud.container = createFakeFileStore();
    await writeOtherSnapshot([]);
    await phone.remote.deleteCopy();
    expect(container.files.size).toBe(1);
  });

  test('fails while the account that holds the copy is signed out', async () => {
    phone.cloud.container = null;
    await expect(phone.remote.deleteCopy()).rejects.toMatchObject({ userMessage: expect.stringContaining('Sign in') });
  });
});
