import { findPartDetail } from '../db/partDetail';
import { createPartFromForm, updatePartFromForm } from '../db/partForm';
import { getPartList, type PartListQuery } from '../db/partList';
import { updateParts } from '../db/parts';
import { searchProjectParts } from '../db/partSummaries';
import { listSuppliers } from '../db/suppliers';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function usePartList(query: PartListQuery) {
  return usePagedQuery(
    ['partList', query],
    (reader, limit) => getPartList(reader, query, limit),
    ({ sections }) => sections.reduce((sum, section) => sum + section.parts.length, 0),
  );
}

export function usePartSearch(projectId: string, searchQuery: string) {
  return usePagedQuery(
    ['partSearch', projectId, searchQuery],
    (reader, limit) => searchProjectParts(reader, projectId, searchQuery, limit),
    (parts) => parts.length,
  );
}

export function usePartDetail(partId: string) {
  return useDatabaseQuery(['partDetail', partId], (reader) => findPartDetail(reader, partId));
}

export function useSuppliers() {
  return useDatabaseQuery(['suppliers'], listSuppliers);
}

export function usePartActions() {
  return {
    createPartFromForm: useDatabaseAction(createPartFromForm),
    updatePartFromForm: useDatabaseAction(updatePartFromForm),
    updateParts: useDatabaseAction(updateParts),
  };
}
