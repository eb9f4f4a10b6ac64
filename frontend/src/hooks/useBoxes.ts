import { useDatabaseQuery } from './useDatabaseQuery';
import { listBoxes } from '../db/boxes';

export function useBoxes(projectId: string) {
  return useDatabaseQuery(['boxes', projectId], (reader) => listBoxes(reader, projectId));
}
