import { and, eq } from 'drizzle-orm';

import type { Box, ClearanceCheck, Donor, Modification, Part, Photo, PhotoFolder, Project } from '../domain/records';
import type { ReportCounts, ReportSection } from '../domain/report';
import { isDiagramEmpty, type DiagramContent } from '../domain/wiring/diagramContent';
import { listBoxes } from './boxes';
import { isLive, isLiveInProject } from './conditions';
import type { Reader } from './database';
import { listDiagramContents } from './diagrams';
import { listDonors } from './donors';
import { getProjectStatistics, type ProjectStatistics } from './partTotals';
import { findCoverPhotoId } from './photoCovers';
import { requireLiveRecord, selectRecords } from './readRecords';
import { boxes, clearanceChecks, donors, modifications, parts, photoFolders, photos } from './schema/recordTables';

/** A project's live records. Parts, donors and boxes are in natural order; dated records are oldest first. */
export interface ReportData {
  project: Project;
  coverPhotoId: string | null;
  counts: ReportCounts;
  statistics: ProjectStatistics;
  parts: Part[];
  donors: Donor[];
  history: Modification[];
  boxes: Box[];
  clearanceChecks: ClearanceCheck[];
  diagrams: DiagramContent[];
  photos: Photo[];
  photoFolders: PhotoFolder[];
}

function isLiveHistory(projectId: string) {
  return and(eq(modifications.projectId, projectId), isLive('modification'));
}

async function listDrawnDiagrams(reader: Reader, projectId: string): Promise<DiagramContent[]> {
  return (await listDiagramContents(reader, projectId)).filter((content) => !isDiagramEmpty(content));
}

export async function countReportRecords(reader: Reader, projectId: string): Promise<ReportCounts> {
  const { orm } = reader;
  const { totals, byCategory } = await getProjectStatistics(reader, projectId);
  return {
    statistics: byCategory.filter((category) => category.partCount > 0).length,
    parts: totals.partCount,
    donors: await orm.$count(donors, isLiveInProject(donors, projectId)),
    history: await orm.$count(modifications, isLiveHistory(projectId)),
    boxes: await orm.$count(boxes, isLiveInProject(boxes, projectId)),
    clearance: await orm.$count(clearanceChecks, isLiveInProject(clearanceChecks, projectId)),
    wiring: (await listDrawnDiagrams(reader, projectId)).length,
    photos: await orm.$count(photos, isLiveInProject(photos, projectId)),
  };
}

/** `history`, the largest list, is empty unless `sections` has it. The other lists also name linked records. */
export async function readReportData(
  reader: Reader,
  projectId: string,
  sections: readonly ReportSection[],
): Promise<ReportData> {
  const historySelection = { where: isLiveHistory(projectId), orderBy: [modifications.date, modifications.createdAt] };
  return {
    project: await requireLiveRecord(reader, 'project', projectId),
    coverPhotoId: await findCoverPhotoId(reader, projectId),
    counts: await countReportRecords(reader, projectId),
    statistics: await getProjectStatistics(reader, projectId),
    parts: await selectRecords(reader, 'part', { where: isLiveInProject(parts, projectId), orderBy: [parts.sortKey] }),
    donors: await listDonors(reader, projectId),
    history: sections.includes('history') ? await selectRecords(reader, 'modification', historySelection) : [],
    boxes: await listBoxes(reader, projectId),
    clearanceChecks: await selectRecords(reader, 'clearanceCheck', {
      where: isLiveInProject(clearanceChecks, projectId),
      orderBy: [clearanceChecks.measuredAt, clearanceChecks.createdAt],
    }),
    diagrams: await listDrawnDiagrams(reader, projectId),
    photos: await selectRecords(reader, 'photo', {
      where: isLiveInProject(photos, projectId),
      orderBy: [photos.takenAt, photos.id],
    }),
    photoFolders: await selectRecords(reader, 'photoFolder', { where: isLiveInProject(photoFolders, projectId) }),
  };
}
