import { restoreCategory } from '../db/categories';
import type { Transaction } from '../db/database';
import { restoreOrphan } from '../db/orphans';
import { listProjects } from '../db/projects';
import { deletePermanently, emptyTrash, listTrash, moveToTrash, restoreFromTrash } from '../db/trash';
import type { RecordType } from '../domain/records';
import { RECORD_LABELS } from '../domain/recordText';
import { showMessage } from '../store/messageStore';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';
import { useFormatters } from './useFormatters';

type UndoOperation = (transaction: Transaction) => Promise<unknown>;

/** Returns a function that shows `text` with an Undo button, which runs `undo` free of tier limits. */
export function useUndoMessage(): (text: string, undo: UndoOperation) => void {
  const runUndo = useDatabaseAction((transaction, undo: UndoOperation) => undo(transaction), { skipTierLimits: true });
  return (text, undo) => showMessage(text, { label: 'Undo', onPress: () => void runUndo(undo) });
}

/** Returns a function that moves records to the Trash and offers Undo. It resolves to whether they were deleted. */
export function useDeleteRecords(): (type: RecordType, ids: readonly string[]) => Promise<boolean> {
  const { formatNumber } = useFormatters();
  const runDelete = useDatabaseAction(moveToTrash);
  const showUndoMessage = useUndoMessage();
  return async (type, ids) => {
    const result = await runDelete(type, ids);
    if (!result.ok) return false;
    const { singular, plural } = RECORD_LABELS[type];
    const subject = ids.length === 1 ? singular : `${formatNumber(ids.length)} ${plural.toLowerCase()}`;
    showUndoMessage(`${subject} deleted`, (transaction) => restoreFromTrash(transaction, type, ids));
    return true;
  };
}

export function useTrashEntries() {
  return usePagedQuery(['trash'], listTrash, (entries) => entries.length);
}

export function useRestoreTargets() {
  return useDatabaseQuery(['restoreTargets'], listProjects);
}

export function useTrashActions() {
  return {
    restoreRecord: useDatabaseAction((transaction, type: RecordType, id: string) =>
      type === 'category' ? restoreCategory(transaction, id) : restoreFromTrash(transaction, type, [id]),
    ),
    restoreOrphan: useDatabaseAction(restoreOrphan),
    deletePermanently: useDatabaseAction(deletePermanently),
    emptyTrash: useDatabaseAction(emptyTrash),
  };
}
