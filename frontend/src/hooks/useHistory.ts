import { listPartHistory, listProjectHistory, logModification } from '../db/modifications';
import { updateRecord } from '../db/saveRecords';
import type { ModificationInput } from '../domain/forms/modificationForm';
import { useDatabaseAction } from './useDatabaseAction';
import { usePagedQuery } from './useDatabaseQuery';

export function usePartHistory(partId: string) {
  return usePagedQuery(
    ['partHistory', partId],
    (reader, limit) => listPartHistory(reader, partId, limit),
    (entries) => entries.length,
  );
}

export function useProjectHistory(projectId: string) {
  return usePagedQuery(
    ['projectHistory', projectId],
    (reader, limit) => listProjectHistory(reader, projectId, limit),
    (entries) => entries.length,
  );
}

export function useModificationActions() {
  return {
    logModification: useDatabaseAction(logModification),
    updateModification: useDatabaseAction((transaction, modificationId: string, changes: Partial<ModificationInput>) =>
      updateRecord(transaction, 'modification', modificationId, changes),
    ),
  };
}
