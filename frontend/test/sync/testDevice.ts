import { randomBytes, randomUUID } from 'node:crypto';

import { createSyncApi } from '../../src/api/syncApi';
import { attachPhotos } from '../../src/db/photos';
import { findLiveRecord } from '../../src/db/readRecords';
import { listRejections } from '../../src/db/rejectedRecords';
import { updateRecord } from '../../src/db/saveRecords';
import { outbox } from '../../src/db/schema/syncTables';
import { deletePermanently } from '../../src/db/trash';
import { getPhotoPath } from '../../src/domain/filePaths';
import type { RecordType } from '../../src/domain/records';
import { runPhotoCycle } from '../../src/sync/photoCycle';
import { runRecordCycle } from '../../src/sync/recordCycle';
import { getFakeFileStore } from '../fakes/fakeFileStore';
import { FakeSecretStore } from '../fakes/FakeSecretStore';
import { createTestDatabase } from '../testDatabase';
import { FakeNetwork } from './FakeNetwork';
import { TOKEN, type TestServer } from './TestServer';

/** A real database and a fake file store, in the space of `TOKEN` on `server`. */
export async function createTestDevice(server: TestServer, options?: Parameters<typeof createTestDatabase>[0]) {
  const database = await createTestDatabase(options);
  const fileStore = getFakeFileStore(database);
  const network = new FakeNetwork(server, fileStore);
  const secretStore = new FakeSecretStore();
  await secretStore.writeSecret('syncToken', TOKEN);
  const api = createSyncApi({ baseUrl: network.baseUrl, token: TOKEN, fileTransfer: network });
  const cycleContext = { database, fileStore, signal: new AbortController().signal, onProgress() {} };

  return {
    database,
    fileStore,
    network,
    secretStore,
    cycleContext,
    services: {
      syncBaseUrl: network.baseUrl,
      cloudMirror: null,
      secretStore,
      fileStore,
      fileTransfer: network,
      generateId: randomUUID,
      generateRandomBytes: randomBytes,
    },
    syncRecords: () => runRecordCycle(api, cycleContext),
    syncPhotos: () => runPhotoCycle(api, cycleContext),
    async syncAll() {
      await runRecordCycle(api, cycleContext);
      await runPhotoCycle(api, cycleContext);
    },

    findRecord: (type: RecordType, id: string) => database.read((reader) => findLiveRecord(reader, type, id)),
    updateRecord: (type: RecordType, id: string, changes: object) =>
      database.write((transaction) => updateRecord(transaction, type, id, changes)),
    deletePermanently: (type: RecordType, id: string) =>
      database.write((transaction) => deletePermanently(transaction, type, [id])),
    countOutboxRows: () => database.read(({ orm }) => orm.$count(outbox)),
    listRejections: () => database.read((reader) => listRejections(reader, 100)),

    async addPhoto(projectId: string, id: string, content: string | Uint8Array = `JPEG of ${id}`) {
      await fileStore.writeFile(getPhotoPath(id), content);
      const photo = { id, takenAt: '2027-01-07T12:00:00.000Z', width: 4, height: 3 };
      await database.write((transaction) => attachPhotos(transaction, { type: 'project', id: projectId }, [photo]));
    },
    readPhoto: (id: string) => fileStore.files.get(getPhotoPath(id))?.toString() ?? null,
  };
}
