import { buildComponent, buildNote, buildWire, insertDiagram, readDiagram } from '../../test/diagramFactories';
import { insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { addWire, deleteDiagramRecord, editComponent, editNote, editWire, moveNode } from './diagramEdits';
import { listDiagrams } from './diagrams';
import { moveToTrash, restoreFromTrash } from './trash';

let database;
let projectId;
let partId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
  partId = (await insertPart(database, projectId)).id;
  await insertDiagram(database, projectId, {
    components: [buildComponent('Battery', 0, 0, { partId }), buildComponent('Horn', 224, 0)],
    wires: [buildWire('Battery', 1, 'Horn', 1), buildWire('Horn', 2, 'Battery', 2)],
    notes: [buildNote('Fused', 0, 192)],
  });
});

function runWrite(operation, ...args) {
  return database.write((transaction) => operation(transaction, ...args));
}

async function undoEdit({ undoOperations }) {
  for (const undoOperation of undoOperations) await runWrite(undoOperation);
}

async function listWireIds() {
  return (await readDiagram(database)).wires.map((wire) => wire.id);
}

async function readBattery() {
  return (await readDiagram(database)).components.find(({ id }) => id === 'Battery');
}

test('deleting a component deletes its wires', async () => {
  await runWrite(deleteDiagramRecord, 'diagramComponent', 'Horn');
  expect(await listWireIds()).toEqual([]);
});

test('undoing the deletion of a component restores its wires', async () => {
  await undoEdit(await runWrite(deleteDiagramRecord, 'diagramComponent', 'Horn'));
  expect(await listWireIds()).toEqual(['Battery1-Horn1', 'Horn2-Battery2']);
});

test('listDiagrams counts only live components and wires', async () => {
  await runWrite(addWire, 'diagram', buildWire('Battery', 1, 'Battery', 2));
  await runWrite(deleteDiagramRecord, 'diagramComponent', 'Horn');
  const diagrams = await database.read((reader) => listDiagrams(reader, projectId));
  expect(diagrams).toMatchObject([{ componentCount: 1, wireCount: 1 }]);
});

test('deleting a part unlinks its components', async () => {
  expect((await readBattery()).partId).toBe(partId);
  await runWrite(moveToTrash, 'part', [partId]);
  expect((await readBattery()).partId).toBeNull();
});

test('lowering a pin count removes only the wires of the dropped pins', async () => {
  await runWrite(editComponent, 'Battery', { pinCount: 1 });
  expect(await listWireIds()).toEqual(['Battery1-Horn1']);
});

test('undoing a lowered pin count restores the wires', async () => {
  await undoEdit(await runWrite(editComponent, 'Battery', { pinCount: 1 }));
  expect(await listWireIds()).toEqual(['Battery1-Horn1', 'Horn2-Battery2']);
});

test('a wire restored from the Trash brings its pin back', async () => {
  await runWrite(editComponent, 'Battery', { pinCount: 1 });
  await runWrite(restoreFromTrash, 'wire', ['Horn2-Battery2']);
  expect((await readBattery()).pinCount).toBe(2);
});

test('a stored wire beyond pin 128 is not read', async () => {
  await insertDiagram(database, projectId, { wires: [buildWire('Battery', 1_000_000, 'Horn', 1)] });
  expect(await listWireIds()).toEqual(['Battery1-Horn1', 'Horn2-Battery2']);
});

test('undoing a move keeps a later change to another field', async () => {
  const move = await runWrite(moveNode, { type: 'canvasNote', id: 'note' }, { x: 64, y: 64 });
  await runWrite(editNote, 'note', 'Fused at 15 A');
  await undoEdit(move);
  expect((await readDiagram(database)).notes).toMatchObject([{ x: 0, y: 192, text: 'Fused at 15 A' }]);
});

test('undoing the move of a component that was since deleted leaves it deleted', async () => {
  const move = await runWrite(moveNode, { type: 'diagramComponent', id: 'Battery' }, { x: 64, y: 64 });
  await runWrite(moveToTrash, 'diagramComponent', ['Battery']);
  await undoEdit(move);
  expect(await readBattery()).toBeUndefined();
});

test('a move within one grid cell has nothing to undo', async () => {
  const move = await runWrite(moveNode, { type: 'diagramComponent', id: 'Battery' }, { x: -5, y: 5 });
  expect(move.undoOperations).toEqual([]);
});

test('editWire refuses to move a wire onto the pins of another', async () => {
  await expect(runWrite(editWire, 'Horn2-Battery2', { fromPin: 1, toPin: 1 })).rejects.toMatchObject({
    userMessage: 'A wire already joins these two pins.',
  });
});

test('addWire refuses a deleted component', async () => {
  await runWrite(moveToTrash, 'diagramComponent', ['Horn']);
  await expect(runWrite(addWire, 'diagram', buildWire('Battery', 1, 'Horn', 2))).rejects.toMatchObject({
    userMessage: 'This component was deleted, so nothing was saved.',
  });
});
