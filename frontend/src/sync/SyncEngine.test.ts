import { EventEmitter, once } from 'node:events';

import { insertProject } from '../../test/factories';
import { FakeCloudMirror } from '../../test/fakes/FakeCloudMirror';
import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import { dropRoutes } from '../../test/sync/FakeNetwork';
import { createTestDevice } from '../../test/sync/testDevice';
import { TestServer, TOKEN } from '../../test/sync/TestServer';
import { SyncEngine } from './SyncEngine';

let server, device, container, project, engine, status;
const statusEvents = new EventEmitter();

async function startEngine() {
  const services = { ...device.services, cloudMirror: new FakeCloudMirror(container, device.fileStore) };
  engine = new SyncEngine(device.database, services, (nextStatus) => {
    status = nextStatus;
    statusEvents.emit('change');
  });
  await engine.setAllowed(true);
}

async function waitUntilIdle() {
  while (Object.values(status.loops).some((loop) => loop.isRunning)) await once(statusEvents, 'change');
}

async function enableSync() {
  await engine.enableSync();
  await waitUntilIdle();
}

const readToken = () => device.secretStore.secrets.get('syncToken');

beforeEach(async () => {
  server = new TestServer();
  device = await createTestDevice(server);
  container = createFakeFileStore();
  project = await insertProject(device.database);
  await startEngine();
});

afterEach(async () => {
  await engine.setAllowed(false);
  jest.restoreAllMocks();
});

describe('before sync is on', () => {
  test('sends nothing to the server or iCloud', async () => {
    engine.handleCommit();
    engine.requestSync();
    await engine.restartSync();
    expect([status, device.network.requestedRoutes, container.files.size]).toEqual([null, [], 0]);
  });
});

describe('enableSync', () => {
  test('creates a token of 64 hexadecimal characters', async () => {
    device.secretStore.secrets.clear();
    await enableSync();
    expect(readToken()).toMatch(/^[0-9a-f]{64}$/);
  });

  test('keeps an existing token', async () => {
    await enableSync();
    expect(readToken()).toBe(TOKEN);
  });

  test('does not replace a token that cannot be read', async () => {
    device.secretStore.isLocked = true;
    await expect(engine.enableSync()).rejects.toThrow();
    expect([readToken(), status]).toEqual([TOKEN, null]);
  });

  test('sends the existing records and then their photos', async () => {
    await device.addPhoto(project.id, 'engine');
    await enableSync();
    expect(status).toMatchObject({ pendingRecordCount: 0, photoCount: 1, pendingPhotoCount: 0 });
    expect(device.network.requestedRoutes.at(-1)).toBe('PUT /media/engine');
  });
});

describe('while sync is not allowed', () => {
  beforeEach(async () => {
    await enableSync();
    await engine.setAllowed(false);
    await device.updateRecord('project', project.id, { name: 'Renamed' });
    await engine.restartSync();
  });

  test('keeps the outbox', () => {
    expect(status).toMatchObject({ pendingRecordCount: 1, loops: { records: { isRunning: false } } });
  });

  test('sends the outbox when the app starts with Pro again', async () => {
    await startEngine();
    await waitUntilIdle();
    expect(await server.listRecords('project')).toMatchObject([{ data: { name: 'Renamed' } }]);
  });
});

describe('a lost connection to the space', () => {
  beforeEach(enableSync);

  test.each([
    ['the token is revoked', () => server.deleteSpace()],
    ['the token did not survive a device transfer', () => device.secretStore.secrets.clear()],
  ])('is reported when %s', async (_description, disconnect) => {
    await disconnect();
    await engine.restartSync();
    await waitUntilIdle();
    expect(status.loops.records.failure).toBe('disconnected');
  });

  test('is not reported for a locked secret store', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    device.secretStore.isLocked = true;
    await engine.restartSync();
    await waitUntilIdle();
    expect(status.loops.records.failure).toBe('unknown');
  });
});

describe('joinSpace', () => {
  test('sends the records that the previous space had acknowledged', async () => {
    await engine.createSpace();
    await waitUntilIdle();
    await engine.joinSpace(TOKEN);
    await waitUntilIdle();
    expect(await server.listRecords('project')).toMatchObject([{ id: project.id }]);
  });
});

describe('deleteSyncedData', () => {
  beforeEach(enableSync);

  test('erases both remote copies and keeps the local one', async () => {
    await engine.deleteSyncedData();
    expect([(await server.getSpace()).isRevoked, container.files.size]).toEqual([true, 0]);
    expect(await device.findRecord('project', project.id)).toEqual(project);
  });

  test('turns sync off and forgets the token', async () => {
    await engine.deleteSyncedData();
    expect([status, readToken()]).toEqual([null, undefined]);
  });

  test('keeps the token and stays on when the request fails', async () => {
    device.network.onRequest = dropRoutes(/DELETE/);
    await expect(engine.deleteSyncedData()).rejects.toMatchObject({ failure: 'unreachable' });
    expect([status, readToken()]).toEqual([expect.anything(), TOKEN]);
  });
});
