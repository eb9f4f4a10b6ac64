import { useEffect } from 'react';

import type { Transaction } from '../db/database';
import {
  addComponent,
  addNote,
  addWire,
  deleteDiagramRecord,
  editComponent,
  editNote,
  editWire,
  moveNode,
  type DiagramEdit,
  type DiagramRecordType,
} from '../db/diagramEdits';
import { RECORD_LABELS } from '../domain/recordText';
import { clearEdits, pushEdit, removeEdit, useLastEdit } from '../store/diagramUndoStore';
import { dismissMessage, showMessage } from '../store/messageStore';
import { useDatabaseAction } from './useDatabaseAction';
import { useExclusiveRunner } from './useExclusiveRunner';

async function runUndoOperations(transaction: Transaction, { undoOperations }: DiagramEdit): Promise<void> {
  for (const undoOperation of undoOperations) await undoOperation(transaction);
}

function useEditUndoer(diagramId: string): (edit: DiagramEdit) => Promise<void> {
  const runUndo = useDatabaseAction(runUndoOperations, { skipTierLimits: true });
  return async (edit) => {
    dismissMessage();
    if ((await runUndo(edit)).ok) removeEdit(diagramId, edit);
  };
}

function useUndoableAction<Args extends unknown[]>(
  diagramId: string,
  operation: (transaction: Transaction, ...args: Args) => Promise<DiagramEdit>,
) {
  const runOperation = useDatabaseAction(operation);
  return async (...args: Args) => {
    const result = await runOperation(...args);
    if (result.ok && result.value.undoOperations.length > 0) {
      // The Undo button of an earlier message would now reverse edits out of order.
      dismissMessage();
      pushEdit(diagramId, result.value);
    }
    return result;
  };
}

/** The edits of a diagram's content. Each is saved at once and pushed to the diagram's undo stack. */
export function useDiagramEdits(diagramId: string) {
  const undoEdit = useEditUndoer(diagramId);
  const runDelete = useUndoableAction(diagramId, deleteDiagramRecord);

  async function deleteRecord(type: DiagramRecordType, id: string): Promise<boolean> {
    const result = await runDelete(type, id);
    if (result.ok) {
      const undoAction = { label: 'Undo', onPress: () => void undoEdit(result.value) };
      showMessage(`${RECORD_LABELS[type].singular} deleted`, undoAction);
    }
    return result.ok;
  }

  return {
    addComponent: useUndoableAction(diagramId, addComponent),
    editComponent: useUndoableAction(diagramId, editComponent),
    addWire: useUndoableAction(diagramId, addWire),
    editWire: useUndoableAction(diagramId, editWire),
    addNote: useUndoableAction(diagramId, addNote),
    editNote: useUndoableAction(diagramId, editNote),
    moveNode: useUndoableAction(diagramId, moveNode),
    deleteRecord,
  };
}

/** The Undo of the canvas. The stack is cleared when the caller unmounts. */
export function useDiagramUndo(diagramId: string) {
  const lastEdit = useLastEdit(diagramId);
  const undoEdit = useEditUndoer(diagramId);
  const runExclusively = useExclusiveRunner();
  useEffect(() => () => clearEdits(diagramId), [diagramId]);
  return {
    canUndo: lastEdit !== undefined,
    undoLastEdit: () => runExclusively(() => lastEdit && undoEdit(lastEdit)),
  };
}
