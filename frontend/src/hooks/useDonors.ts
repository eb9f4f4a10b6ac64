import { findDonorDetail, listDonors } from '../db/donors';
import { createRecord, updateRecord } from '../db/saveRecords';
import type { DonorInput } from '../domain/forms/donorForm';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useDonors(projectId: string) {
  return useDatabaseQuery(['donors', projectId], (reader) => listDonors(reader, projectId));
}

export function useDonorDetail(donorId: string) {
  return usePagedQuery(
    ['donorDetail', donorId],
    (reader, limit) => findDonorDetail(reader, donorId, limit),
    (detail) => detail?.parts.length ?? 0,
  );
}

export function useDonorActions() {
  return {
    createDonor: useDatabaseAction((transaction, projectId: string, input: DonorInput) =>
      createRecord(transaction, 'donor', { ...input, projectId }),
    ),
    updateDonor: useDatabaseAction((transaction, donorId: string, changes: Partial<DonorInput>) =>
      updateRecord(transaction, 'donor', donorId, changes),
    ),
  };
}
