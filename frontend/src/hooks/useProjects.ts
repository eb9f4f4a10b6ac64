import { getProjectStatistics } from '../db/partTotals';
import { createProject, updateProject } from '../db/projects';
import { listProjectSummaries } from '../db/projectSummaries';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useProjectSummaries() {
  return useDatabaseQuery(['projectSummaries'], listProjectSummaries);
}

export function useProjectStatistics(projectId: string) {
  return useDatabaseQuery(['projectStatistics', projectId], (reader) => getProjectStatistics(reader, projectId));
}

export function useProjectActions() {
  return { createProject: useDatabaseAction(createProject), updateProject: useDatabaseAction(updateProject) };
}
