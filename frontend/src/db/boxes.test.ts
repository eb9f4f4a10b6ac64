import { insertBox, insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { findBoxDetail, findScannedBox, listBoxSummaries, movePartsToBox, restoreBoxAssignments } from './boxes';
import { findPartDetail } from './partDetail';
import { moveToTrash } from './trash';

let database, projectId, box2, box10, flywheel;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
  box10 = await insertBox(database, projectId, { name: 'Box 10', location: 'Loft' });
  box2 = await insertBox(database, projectId, { name: 'Box 2' });
  flywheel = await insertPart(database, projectId, { name: 'Flywheel', boxId: box2.id });
});

const listSummaries = (searchQuery = '') =>
  database.read((reader) => listBoxSummaries(reader, projectId, searchQuery, 30));
const trashRecord = (type, id) => database.write((transaction) => moveToTrash(transaction, type, [id]));
const moveParts = (partIds, boxId) => database.write((transaction) => movePartsToBox(transaction, partIds, boxId));
const scanPayload = (payload) => database.read((reader) => findScannedBox(reader, projectId, payload));

async function getBoxName(partId) {
  return (await database.read((reader) => findPartDetail(reader, partId))).box?.name ?? null;
}

test('listBoxSummaries lists boxes in natural order with their contents', async () => {
  expect(await listSummaries()).toMatchObject([
    { name: 'Box 2', partCount: 1, partNames: ['Flywheel'] },
    { name: 'Box 10', partCount: 0, partNames: [] },
  ]);
});

test('listBoxSummaries does not count a deleted part', async () => {
  await trashRecord('part', flywheel.id);

  expect((await listSummaries())[0]).toMatchObject({ partCount: 0, partNames: [] });
});

test('listBoxSummaries matches the location', async () => {
  expect(await listSummaries('loft')).toMatchObject([{ name: 'Box 10' }]);
});

test('listBoxSummaries matches a contained part and names only that part', async () => {
  await insertPart(database, projectId, { name: 'Alternator', boxId: box2.id });

  expect(await listSummaries('flyw')).toMatchObject([{ name: 'Box 2', partCount: 2, partNames: ['Flywheel'] }]);
});

test('findBoxDetail counts the parts beyond partLimit', async () => {
  await insertPart(database, projectId, { name: 'Alternator', boxId: box2.id });

  const detail = await database.read((reader) => findBoxDetail(reader, box2.id, 1));

  expect(detail).toMatchObject({ partCount: 2, parts: [{ name: 'Alternator' }] });
});

test('deleting a box leaves its parts without one', async () => {
  await trashRecord('box', box2.id);

  expect(await getBoxName(flywheel.id)).toBeNull();
});

test('restoreBoxAssignments returns each moved part to its previous box', async () => {
  const loosePart = await insertPart(database, projectId);
  const assignments = await moveParts([flywheel.id, loosePart.id], box10.id);

  await database.write((transaction) => restoreBoxAssignments(transaction, assignments));

  expect([await getBoxName(flywheel.id), await getBoxName(loosePart.id)]).toEqual(['Box 2', null]);
});

test('movePartsToBox rejects a deleted box', async () => {
  await trashRecord('box', box10.id);

  await expect(moveParts([flywheel.id], box10.id)).rejects.toMatchObject({
    userMessage: 'This box was deleted, so nothing was saved.',
  });
});

test.each(['vault-box:unknown', 'vault-box:', "vault-box:' OR 1=1 --", 'WIFI:S:garage;;'])(
  'findScannedBox returns null for the payload %j',
  async (payload) => {
    expect(await scanPayload(payload)).toBeNull();
  },
);

test('findScannedBox returns null for a deleted box', async () => {
  await trashRecord('box', box2.id);

  expect(await scanPayload(`vault-box:${box2.id}`)).toBeNull();
});

test('findScannedBox returns null for a box of another project', async () => {
  const otherBox = await insertBox(database, (await insertProject(database)).id);

  expect(await scanPayload(`vault-box:${otherBox.id}`)).toBeNull();
});
