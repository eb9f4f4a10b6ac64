import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createApp } from '../src/app';
import { openFileMediaStore } from '../src/storage/fileMediaStore';
import { applyMigrations, createPool } from '../src/storage/postgresPool';
import { createPostgresSpaceStore } from '../src/storage/postgresSpaceStore';
import { describeServerContract } from './contract/serverContract';
import { createTestStorage } from './testStorage';

let storage;
let pool;
let stores;

beforeAll(async () => {
  storage = await createTestStorage();
  pool = createPool(storage.databaseUrl);
  await applyMigrations(pool);
  stores = { spaceStore: createPostgresSpaceStore(pool), mediaStore: await openFileMediaStore(storage.mediaDirectory) };
});

afterAll(async () => {
  await pool?.end();
  await storage?.deleteStorage();
});

describeServerContract((limits) => createApp({ ...stores, limits, logLevel: 'silent', trustedProxies: 'loopback' }));

test('deletes only the stale temporary files when the media store opens', async () => {
  const uploadDirectory = join(storage.mediaDirectory, 'uploads');
  for (const fileName of ['stale', 'recent']) await writeFile(join(uploadDirectory, fileName), 'jpeg');
  await utimes(join(uploadDirectory, 'stale'), 0, 0);

  await openFileMediaStore(storage.mediaDirectory);

  expect(await readdir(uploadDirectory)).toEqual(['recent']);
});
