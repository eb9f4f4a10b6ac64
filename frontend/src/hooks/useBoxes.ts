import { listBoxes } from '../db/boxes';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBoxes(projectId: string) {
  return useDatabaseQuery(['boxes', projectId], (reader) => listBoxes(reader, projectId));
}
