import { groupByKey } from '../domain/collections';
import { sumPartAggregates, type PartTotals } from '../domain/partTotals';
import type { Project } from '../domain/records';
import { isLiveInAnyProject } from './conditions';
import type { Reader } from './database';
import { aggregateParts } from './partTotals';
import { findCoverPhotoId } from './photoCovers';
import { countPhotos } from './photoLists';
import { listProjects } from './projects';
import { parts } from './schema/recordTables';

/** What a card on the Builds screen shows. */
export interface ProjectSummary {
  project: Project;
  totals: PartTotals;
  coverPhotoId: string | null;
  photoCount: number;
}

export async function listProjectSummaries(reader: Reader): Promise<ProjectSummary[]> {
  const projects = await listProjects(reader);
  const aggregates = groupByKey(
    await aggregateParts(reader, isLiveInAnyProject(parts)),
    (aggregate) => aggregate.projectId,
  );
  const summaries: ProjectSummary[] = [];
  for (const project of projects) {
    summaries.push({
      project,
      totals: sumPartAggregates(aggregates.get(project.id) ?? []),
      coverPhotoId: await findCoverPhotoId(reader, project.id),
      photoCount: await countPhotos(reader, { projectId: project.id, folderId: null }),
    });
  }
  return summaries;
}
