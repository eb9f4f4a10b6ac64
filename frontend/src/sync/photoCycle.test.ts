import { insertProject } from '../../test/factories';
import { dropRoutes } from '../../test/sync/FakeNetwork';
import { createTestDevice } from '../../test/sync/testDevice';
import { TestServer } from '../../test/sync/TestServer';

let server, phone, tablet, project;

beforeEach(async () => {
  server = new TestServer();
  phone = await createTestDevice(server);
  tablet = await createTestDevice(server);
  project = await insertProject(phone.database);
  await phone.addPhoto(project.id, 'engine');
});

async function syncInTurn(...devices) {
  for (const device of devices) await device.syncAll();
}

test('copies a photo to another device', async () => {
  await syncInTurn(phone, tablet);
  expect(tablet.readPhoto('engine')).toBe('JPEG of engine');
});

test('does not upload a photo again when its caption changes', async () => {
  await phone.syncAll();
  await phone.updateRecord('photo', 'engine', { caption: 'Before the rebuild' });
  await phone.syncAll();
  expect(phone.network.requestedRoutes.filter((route) => route.startsWith('PUT'))).toEqual(['PUT /media/engine']);
});

test('retries a photo that is not on the server yet', async () => {
  await phone.syncRecords();
  await expect(tablet.syncAll()).rejects.toMatchObject({ failure: 'filesPending' });
  await phone.syncPhotos();
  await tablet.syncPhotos();
  expect(tablet.readPhoto('engine')).toBe('JPEG of engine');
});

test('stops waiting for a photo that is permanently deleted', async () => {
  await phone.syncRecords();
  await tablet.syncRecords();
  await tablet.deletePermanently('photo', 'engine');
  await expect(tablet.syncPhotos()).resolves.toBeUndefined();
});

test('leaves no file after an interrupted download', async () => {
  await phone.syncAll();
  tablet.network.onResponse = dropRoutes(/GET \/media/);
  await expect(tablet.syncAll()).rejects.toMatchObject({ failure: 'unreachable' });
  expect([...tablet.fileStore.files.keys()]).toEqual([]);
});

test('reports full storage when a download cannot be written', async () => {
  await phone.syncAll();
  tablet.fileStore.failingPattern = /./;
  await expect(tablet.syncAll()).rejects.toMatchObject({ cause: { message: expect.stringContaining('ENOSPC') } });
});

test('uploads the other photos when one fails', async () => {
  await phone.addPhoto(project.id, 'failing');
  phone.network.onRequest = dropRoutes(/PUT \/media\/failing/);
  await expect(phone.syncAll()).rejects.toMatchObject({ failure: 'unreachable' });
  expect(phone.network.requestedRoutes.at(-1)).toBe('PUT /media/engine');
});

test('makes one request for the whole queue while offline', async () => {
  await phone.addPhoto(project.id, 'dashboard');
  await phone.syncRecords();
  phone.network.isOnline = false;
  phone.network.requestedRoutes.length = 0;
  await expect(phone.syncPhotos()).rejects.toMatchObject({ failure: 'unreachable' });
  expect(phone.network.requestedRoutes).toEqual(['HEAD /media/dashboard']);
});

test('still downloads while uploads exceed the quota', async () => {
  await phone.syncAll();
  await tablet.syncRecords();
  await tablet.addPhoto(project.id, 'dashboard');
  await tablet.syncRecords();
  server.limits.spaceQuotaBytes = 1;
  await expect(tablet.syncPhotos()).rejects.toMatchObject({ failure: 'quotaExceeded' });
  expect(tablet.readPhoto('engine')).toBe('JPEG of engine');
});

test('sets a photo over 25 MiB aside', async () => {
  await phone.addPhoto(project.id, 'panorama', new Uint8Array(25 * 1024 * 1024 + 1));
  await phone.syncAll();
  expect(await phone.listRejections()).toMatchObject([{ type: 'photo', id: 'panorama' }]);
});

test('uploads every photo again to a server that was restored without them', async () => {
  await phone.syncAll();
  await server.restoreSpace(await server.listRecords());
  await syncInTurn(phone, tablet);
  expect(tablet.readPhoto('engine')).toBe('JPEG of engine');
});

test('uploads a photo again when a later edit wins over its deletion', async () => {
  await syncInTurn(phone, tablet);
  await phone.deletePermanently('photo', 'engine');
  phone.fileStore.files.clear();
  tablet.database.clock.advanceBy(1000);
  await tablet.updateRecord('photo', 'engine', { caption: 'Keep this' });
  await syncInTurn(phone, tablet, phone);
  expect(phone.readPhoto('engine')).toBe('JPEG of engine');
});
