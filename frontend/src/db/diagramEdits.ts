import { UserFacingError } from '../domain/errors';
import { hasChangedFields, pickChangedFields } from '../domain/forms/changedFields';
import type { ComponentInput, WireInput } from '../domain/forms/diagramForms';
import type { FieldsOf } from '../domain/records';
import { snapToGrid, type Point, type Rect } from '../domain/wiring/geometry';
import { measureComponent, measureNote, type DiagramNode } from '../domain/wiring/nodes';
import { listWiresAbovePinCount, validateWireEnds, type WireEnds } from '../domain/wiring/pins';
import { COMPONENT_CLEARANCE, findFreePosition, NOTE_CLEARANCE } from '../domain/wiring/placement';
import type { Transaction } from './database';
import { listWires, readDiagramContent } from './diagrams';
import { findLiveRecord, requireLiveRecord } from './readRecords';
import { createRecord, updateRecord } from './saveRecords';
import { moveToTrash, restoreFromTrash } from './trash';

export type DiagramRecordType = DiagramNode['type'] | 'wire';
export type UndoOperation = (transaction: Transaction) => Promise<void>;

export interface DiagramEdit {
  recordId: string;
  /** Reverses the edit, and leaves later changes to other fields alone. Empty when the edit changed nothing. */
  undoOperations: UndoOperation[];
}

async function createWithUndo<Type extends DiagramRecordType>(
  transaction: Transaction,
  type: Type,
  fields: FieldsOf<Type>,
): Promise<DiagramEdit> {
  const { id } = await createRecord(transaction, type, fields);
  return { recordId: id, undoOperations: [(undoTransaction) => moveToTrash(undoTransaction, type, [id])] };
}

async function updateWithUndo<Type extends DiagramRecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
  changes: Partial<FieldsOf<Type>>,
): Promise<DiagramEdit> {
  const fields: FieldsOf<Type> = await requireLiveRecord(transaction, type, id);
  if (!hasChangedFields<object>(fields, changes)) return { recordId: id, undoOperations: [] };
  await updateRecord(transaction, type, id, changes);

  const replacedFields = pickChangedFields({ ...fields, ...changes }, fields);
  async function restoreFields(undoTransaction: Transaction) {
    if (await findLiveRecord(undoTransaction, type, id)) await updateRecord(undoTransaction, type, id, replacedFields);
  }
  return { recordId: id, undoOperations: [restoreFields] };
}

export async function deleteDiagramRecord(
  transaction: Transaction,
  type: DiagramRecordType,
  id: string,
): Promise<DiagramEdit> {
  await moveToTrash(transaction, type, [id]);
  return { recordId: id, undoOperations: [(undoTransaction) => restoreFromTrash(undoTransaction, type, [id])] };
}

export function moveNode(
  transaction: Transaction,
  { type, id }: Pick<DiagramNode, 'type' | 'id'>,
  position: Point,
): Promise<DiagramEdit> {
  return updateWithUndo(transaction, type, id, snapToGrid(position));
}

export async function addComponent(
  transaction: Transaction,
  diagramId: string,
  input: ComponentInput,
  visibleRect: Rect,
): Promise<DiagramEdit> {
  const diagram = await requireLiveRecord(transaction, 'diagram', diagramId);
  const content = await readDiagramContent(transaction, diagram);
  const position = findFreePosition(content, measureComponent(input), COMPONENT_CLEARANCE, visibleRect);
  const { projectId } = diagram;
  return createWithUndo(transaction, 'diagramComponent', { ...input, ...position, projectId, diagramId });
}

/** Lowering `pinCount` moves the wires of the removed pins to the Trash. */
export async function editComponent(
  transaction: Transaction,
  componentId: string,
  changes: Partial<ComponentInput>,
): Promise<DiagramEdit> {
  const { diagramId } = await requireLiveRecord(transaction, 'diagramComponent', componentId);
  const edit = await updateWithUndo(transaction, 'diagramComponent', componentId, changes);
  if (changes.pinCount === undefined) return edit;

  const wires = await listWires(transaction, diagramId);
  const wireIds = listWiresAbovePinCount(wires, componentId, changes.pinCount).map((wire) => wire.id);
  await moveToTrash(transaction, 'wire', wireIds);
  const restoreWires: UndoOperation = (undoTransaction) => restoreFromTrash(undoTransaction, 'wire', wireIds);
  return { ...edit, undoOperations: [...edit.undoOperations, restoreWires] };
}

async function assertValidWireEnds(transaction: Transaction, ends: WireEnds, otherWires: WireEnds[]): Promise<void> {
  const { fromComponentId, fromPin, toComponentId, toPin } = ends;
  await requireLiveRecord(transaction, 'diagramComponent', fromComponentId);
  await requireLiveRecord(transaction, 'diagramComponent', toComponentId);
  const userMessage = validateWireEnds(ends, otherWires);
  if (!userMessage) return;
  throw new UserFacingError(
    `A wire from pin ${fromPin} of ${fromComponentId} to pin ${toPin} of ${toComponentId} is a loop or a duplicate`,
    userMessage,
  );
}

export async function addWire(transaction: Transaction, diagramId: string, input: WireInput): Promise<DiagramEdit> {
  const { projectId } = await requireLiveRecord(transaction, 'diagram', diagramId);
  await assertValidWireEnds(transaction, input, await listWires(transaction, diagramId));
  return createWithUndo(transaction, 'wire', { ...input, projectId, diagramId });
}

export async function editWire(
  transaction: Transaction,
  wireId: string,
  changes: Partial<WireInput>,
): Promise<DiagramEdit> {
  const wire = await requireLiveRecord(transaction, 'wire', wireId);
  const otherWires = (await listWires(transaction, wire.diagramId)).filter(({ id }) => id !== wireId);
  await assertValidWireEnds(transaction, { ...wire, ...changes }, otherWires);
  return updateWithUndo(transaction, 'wire', wireId, changes);
}

export async function addNote(
  transaction: Transaction,
  diagramId: string,
  text: string,
  visibleRect: Rect,
): Promise<DiagramEdit> {
  const diagram = await requireLiveRecord(transaction, 'diagram', diagramId);
  const content = await readDiagramContent(transaction, diagram);
  const position = findFreePosition(content, measureNote({ text }), NOTE_CLEARANCE, visibleRect);
  return createWithUndo(transaction, 'canvasNote', { text, ...position, projectId: diagram.projectId, diagramId });
}

export function editNote(transaction: Transaction, noteId: string, text: string): Promise<DiagramEdit> {
  return updateWithUndo(transaction, 'canvasNote', noteId, { text });
}
