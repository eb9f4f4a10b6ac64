import { createClearanceCheck, getClearanceList, updateClearanceCheck } from '../db/clearanceChecks';
import type { ClearanceResult } from '../domain/clearance';
import { useDatabaseAction } from './useDatabaseAction';
import { usePagedQuery } from './useDatabaseQuery';

export function useClearanceList(projectId: string, resultFilter: ClearanceResult | null) {
  return usePagedQuery(
    ['clearanceList', projectId, resultFilter],
    (reader, limit) => getClearanceList(reader, projectId, resultFilter, limit),
    ({ checks }) => checks.length,
  );
}

export function useClearanceActions() {
  return { createCheck: useDatabaseAction(createClearanceCheck), updateCheck: useDatabaseAction(updateClearanceCheck) };
}
