import { once } from 'node:events';
import { existsSync, watch } from 'node:fs';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';

import { hashToken } from '../src/authentication';
import { spawnServer, startServerProcess } from './serverProcess';
import { buildRecord, buildRecords, createSpaceClient } from './spaceClient';
import { createTestStorage } from './testStorage';

let storage;
const servers = [];

async function startServer() {
  const server = await startServerProcess(storage);
  servers.push(server);
  return server;
}

/** Returns clients of one new space, for `server` and for the first shared instance. */
function createClients(server) {
  const client = createSpaceClient(server.url);
  return [client, createSpaceClient(servers[0].url, client.token)];
}

/** Sends half of a photo, and resolves once the server has created its temporary file. */
async function startUpload(server, token, photoId) {
  const watcher = watch(join(storage.mediaDirectory, 'uploads'));
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg', 'content-length': 4 };
  const request = createRequest(`${server.url}/media/${photoId}`, { method: 'PUT', headers });
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    () => null,
  );
  request.write('jp');
  await once(watcher, 'change');
  watcher.close();
  return { status, finishUpload: () => request.end('eg') };
}

// Both instances migrate the empty database at the same time.
beforeAll(async () => {
  storage = await createTestStorage();
  await Promise.all([startServer(), startServer()]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stopServer()));
  await storage?.deleteStorage();
});

describe('start', () => {
  test('exits with one line when a setting is missing', async () => {
    const server = spawnServer({ DATABASE_URL: storage.databaseUrl });
    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toBe('The sync server cannot start. MEDIA_DIRECTORY: Required, but not set\n');
  });
});

describe('while the database is stopped', () => {
  let client;

  beforeEach(async () => {
    client = createSpaceClient(servers[0].url);
    await client.pushRecords([buildRecord()]);
    await storage.stopDatabase();
  });
  afterEach(() => storage.startDatabase());

  test('exits with one line at start', async () => {
    const server = spawnServer({ DATABASE_URL: storage.databaseUrl, MEDIA_DIRECTORY: storage.mediaDirectory });
    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toMatch(/^The sync server cannot start\. DATABASE_URL: .+\n$/);
  });

  test.each(['/health', '/sync/pull'])('answers %s with 503', async (path) => {
    expect((await client.sendRequest('GET', path)).status).toBe(503);
  });

  test('serves again once the database has restarted', async () => {
    await storage.startDatabase();
    expect(await client.pullRecords()).toEqual([buildRecord()]);
  });
});

describe('two instances', () => {
  test('give a pulling client every record of concurrent pushes', async () => {
    const clients = createClients(servers[1]);
    async function pushBatches(writerIndex) {
      // Small batches overtake large ones unless the space is locked.
      const batchSize = writerIndex < 2 ? 100 : 5;
      for (let batchIndex = 0; batchIndex < 500 / batchSize; batchIndex++) {
        await clients[writerIndex % 2].pushRecords(buildRecords(batchSize, `${writerIndex}-${batchIndex}`));
      }
    }
    let isPushing = true;
    const pushes = Promise.all([0, 1, 2, 3].map(pushBatches)).finally(() => (isPushing = false));

    const pulledRecords = [];
    let since;
    while (isPushing) {
      const page = await clients[0].pullPage(since);
      pulledRecords.push(...page.records);
      since = page.nextSince;
    }
    await pushes;
    pulledRecords.push(...(await clients[0].pullRecords(since)));

    expect(new Set(pulledRecords.map((record) => record.id)).size).toBe(2000);
  });
});

describe('SIGKILL', () => {
  test('loses no acknowledged record, and stores no partial batch', async () => {
    const server = await startServer();
    const [client, survivingClient] = createClients(server);
    const batches = Array.from({ length: 8 }, (_, index) => buildRecords(500, `batch${index}`));
    const pushes = batches.map((batch) => client.pushRecords(batch));
    const settledPushes = Promise.allSettled(pushes);

    await Promise.race(pushes);
    await server.stopServer('SIGKILL');

    const results = await settledPushes;
    const acknowledgedRecords = batches.filter((_, index) => results[index].value?.status === 200).flat();
    const storedIds = new Set((await survivingClient.pullRecords()).map((record) => record.id));
    expect(acknowledgedRecords.length).toBeGreaterThan(0);
    expect(acknowledgedRecords.filter((record) => !storedIds.has(record.id))).toEqual([]);
    expect(storedIds.size % 500).toBe(0);
  });

  test('leaves an acknowledged photo whole when it is being uploaded again', async () => {
    const server = await startServer();
    const [client, survivingClient] = createClients(server);
    await client.putMedia('photo-1', 'jpeg');
    await startUpload(server, client.token, 'photo-1');

    await server.stopServer('SIGKILL');

    expect(String((await survivingClient.getMedia('photo-1')).body)).toBe('jpeg');
  });
});

describe('SIGTERM', () => {
  test('finishes the upload in progress and exits with 0', async () => {
    const server = await startServer();
    const upload = await startUpload(server, createSpaceClient(server.url).token, 'photo-1');

    void server.stopServer('SIGTERM');
    await server.waitForOutput(/Shutting down/);
    upload.finishUpload();

    expect([await upload.status, await server.exitCode]).toEqual([204, 0]);
  });
});

describe('stored data', () => {
  test('holds only the SHA-256 of a token', async () => {
    await createSpaceClient(servers[0].url, 'a'.repeat(64)).pushRecords([buildRecord()]);
    const spacesJson = JSON.stringify(await storage.runQuery('SELECT * FROM spaces'));
    expect(spacesJson).toContain('ffe054fe7ae0cb6dc65c3af9b61d5209f439851db43d0ba5997337df154668eb');
    expect(spacesJson).not.toContain('a'.repeat(64));
  });

  test('holds no record or photo of a deleted space', async () => {
    const client = createSpaceClient(servers[0].url);
    await client.pushRecords([buildRecord({ id: 'erased' })]);
    await client.putMedia('photo-1', 'jpeg');

    await client.deleteSpace();

    expect(await storage.runQuery("SELECT id FROM records WHERE id = 'erased'")).toEqual([]);
    expect(existsSync(join(storage.mediaDirectory, hashToken(client.token)))).toBe(false);
  });

  test('has a new epoch after the statement of the restore procedure', async () => {
    const client = createSpaceClient(servers[0].url);
    const { epoch } = await client.pullPage();
    await storage.runQuery('UPDATE spaces SET epoch = gen_random_uuid()');
    expect((await client.pullPage()).epoch).not.toBe(epoch);
  });
});

describe('the log', () => {
  test('holds no token, record or client address, even for a failed query', async () => {
    const client = createSpaceClient(servers[1].url);
    await storage.runQuery("ALTER TABLE records ADD CONSTRAINT failing_check CHECK (id <> 'failing')");

    await client.pushRecords([buildRecord({ id: 'failing', data: { name: 'Secret' } })]);
    await servers[1].waitForOutput(/failing_check/);

    const requestLog = servers[1].getOutput().replace(/Server listening at .*/, '');
    expect(requestLog).not.toMatch(new RegExp(`${client.token}|Secret|127\\.0\\.0\\.1`));
  });
});
