import fc from 'fast-check';

import { buildPartFields } from '../../test/factories';
import { createTestDevice } from '../../test/sync/testDevice';
import { TestServer } from '../../test/sync/TestServer';
import { readAllSyncRecords } from '../../test/syncRecords';
import { listOutboxRecords } from '../db/outbox';
import { saveRecord } from '../db/saveRecords';
import { deletePermanently } from '../db/trash';
import { indexById } from '../domain/collections';
import { SyncError } from '../domain/syncStatus';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 25);
const TIMEOUT_PER_RUN_MS = 4000;

const deviceIndex = fc.integer({ min: 0, max: 2 });
// Few ids and few clock values, so that edits collide and timestamps tie.
const edit = fc.record({
  action: fc.constantFrom('save', 'save', 'trash', 'delete'),
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  changeIdPrefix: fc.constantFrom('a', 'B', 'c', 'D'),
});
const stepArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.record({ kind: fc.constant('edit'), deviceIndex, edit }) },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      deviceIndex,
      fault: fc.constantFrom('none', 'none', 'dropResponse', 'edit', 'emptyServer'),
      faultyRoute: fc.constantFrom('GET /sync/pull', 'POST /sync/push'),
      edit,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('moveClock'),
      deviceIndex,
      offsetMs: fc.constantFrom(-3_600_000, -1, 1, 3_600_000),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('backUpServer', 'restoreServer') }) },
);

async function createSimulation() {
  const server = new TestServer();
  const devices = [await createTestDevice(server), await createTestDevice(server), await createTestDevice(server)];
  const writtenVersions = [];
  let editCount = 0;
  let serverBackup = [];

  async function applyEdit({ database }, { action, id, changeIdPrefix }) {
    const changeId = `${changeIdPrefix}-${editCount++}`;
    await database.write((baseTransaction) => {
      const transaction = { ...baseTransaction, generateId: () => changeId };
      if (action === 'delete') return deletePermanently(transaction, 'part', [id]);
      const deletedAt = action === 'trash' ? transaction.now.toISOString() : null;
      return saveRecord(transaction, 'part', { ...buildPartFields('project', { name: changeId }), id, deletedAt });
    });
    writtenVersions.push(...(await database.read((reader) => listOutboxRecords(reader, 100))));
  }

  async function syncWithFault(device, step) {
    device.network.onResponse = async (route) => {
      if (route !== step.faultyRoute) return;
      device.network.onResponse = null;
      if (step.fault === 'dropResponse') throw new Error('Network Error');
      if (step.fault === 'edit') await applyEdit(device, step.edit);
      if (step.fault === 'emptyServer') await server.restoreSpace([]);
    };
    await device.syncRecords().catch((error) => expect(error).toBeInstanceOf(SyncError));
    device.network.onResponse = null;
  }

  async function applyStep(step) {
    const device = devices[step.deviceIndex];
    if (step.kind === 'edit') await applyEdit(device, step.edit);
    if (step.kind === 'sync') await syncWithFault(device, step);
    if (step.kind === 'moveClock') device.database.clock.advanceBy(step.offsetMs);
    if (step.kind === 'backUpServer') serverBackup = await server.listRecords();
    if (step.kind === 'restoreServer') await server.restoreSpace(serverBackup);
  }

  /** The oracle, which does not use `compareRecordVersions`. */
  function getLatestWritesById() {
    const getSortKey = ({ id, updatedAt, changeId }) => `${id} ${updatedAt} ${changeId}`;
    const sortedVersions = writtenVersions.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    return indexById(sortedVersions);
  }

  return { devices, applyStep, getLatestWritesById };
}

test(
  'three devices converge on the latest write of each record',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { devices, applyStep, getLatestWritesById } = await createSimulation();
      for (const step of steps) await applyStep(step);

      for (const device of [...devices, ...devices]) await device.syncRecords();

      for (const device of devices) {
        expect(indexById(await readAllSyncRecords(device.database))).toEqual(getLatestWritesById());
        expect(await device.countOutboxRows()).toBe(0);
      }
    });
    for (let seed = 1; seed <= RUN_COUNT; seed++) await fc.assert(property, { seed, numRuns: 1, unbiased: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
