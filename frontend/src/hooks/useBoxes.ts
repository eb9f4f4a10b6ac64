import {
  findBoxDetail,
  findScannedBox,
  listBoxes,
  listBoxSummaries,
  movePartsToBox,
  restoreBoxAssignments,
} from '../db/boxes';
import { createRecord, updateRecord } from '../db/saveRecords';
import type { BoxInput } from '../domain/forms/boxForm';
import type { Box } from '../domain/records';
import { useDatabase } from './useDatabase';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';
import { useFormatters } from './useFormatters';
import { useUndoMessage } from './useTrash';

export function useBoxes(projectId: string) {
  return useDatabaseQuery(['boxes', projectId], (reader) => listBoxes(reader, projectId));
}

export function useBoxSummaries(projectId: string, searchQuery: string) {
  return usePagedQuery(
    ['boxSummaries', projectId, searchQuery],
    async (reader, limit) => ({ searchQuery, boxes: await listBoxSummaries(reader, projectId, searchQuery, limit) }),
    ({ boxes }) => boxes.length,
  );
}

export function useBoxDetail(boxId: string) {
  return usePagedQuery(
    ['boxDetail', boxId],
    (reader, limit) => findBoxDetail(reader, boxId, limit),
    (detail) => detail?.parts.length ?? 0,
  );
}

export function useScannedBoxLookup(projectId: string): (payload: string) => Promise<Box | null> {
  const database = useDatabase();
  return (payload) => database.read((reader) => findScannedBox(reader, projectId, payload));
}

export function useBoxActions() {
  return {
    createBox: useDatabaseAction((transaction, projectId: string, input: BoxInput) =>
      createRecord(transaction, 'box', { ...input, projectId }),
    ),
    updateBox: useDatabaseAction((transaction, boxId: string, changes: Partial<BoxInput>) =>
      updateRecord(transaction, 'box', boxId, changes),
    ),
  };
}

/** Moves parts into and out of `box`, and offers Undo. */
export function useBoxContentActions(box: Box) {
  const { formatCount } = useFormatters();
  const runMove = useDatabaseAction(movePartsToBox);
  const showUndoMessage = useUndoMessage();

  async function moveParts(partIds: string[], boxId: string | null) {
    const result = await runMove(partIds, boxId);
    if (!result.ok || result.value.length === 0) return;
    const text = `${formatCount(result.value.length, 'part')} ${boxId === null ? 'taken out of' : 'put in'} ${box.name}`;
    showUndoMessage(text, (transaction) => restoreBoxAssignments(transaction, result.value));
  }

  return {
    addParts: (partIds: string[]) => moveParts(partIds, box.id),
    removePart: (partId: string) => moveParts([partId], null),
  };
}
