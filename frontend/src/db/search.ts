import { and, desc, sql } from 'drizzle-orm';

import { indexById } from '../domain/collections';
import { attachRecordType, getProjectId, type RecordType, type TypedRecord } from '../domain/records';
import { splitSearchWords } from '../domain/searchText';
import { isLive, isOneOf } from './conditions';
import type { Reader } from './database';
import { selectPartSummaries, type PartSummary } from './partSummaries';
import { listProjects } from './projects';
import { selectRecords } from './readRecords';
import { parts, RECORD_TABLES } from './schema/recordTables';
import { matchesPartSearch, matchesSearch } from './searchConditions';

/** The searchable record types, in the order that their groups are shown. */
export const SEARCHABLE_TYPES: RecordType[] = [
  'project',
  'part',
  'donor',
  'box',
  'modification',
  'clearanceCheck',
  'task',
  'reminder',
  'photoFolder',
  'photo',
  'diagram',
  'diagramComponent',
  'wire',
  'canvasNote',
];

export type SearchResult = TypedRecord & {
  projectName: string;
  /** The part itself, or the part that a history entry belongs to. */
  part: PartSummary | null;
};

async function searchRecordType(
  reader: Reader,
  type: RecordType,
  query: string,
  limit: number,
): Promise<TypedRecord[]> {
  const table = RECORD_TABLES[type];
  // The literal comparison selects the partial search index of the tables that have one.
  const matchesQuery =
    type === 'part'
      ? matchesPartSearch(query)
      : and(sql`${table.searchText} > ''`, matchesSearch(table.searchText, query));
  const records = await selectRecords(reader, type, {
    where: and(matchesQuery, isLive(type)),
    orderBy: [desc(matchesSearch(table.searchTitle, query)), table.sortKey],
    limit,
  });
  return records.map((record) => attachRecordType(type, record));
}

function getPartId({ type, record }: TypedRecord): string | null {
  if (type === 'part') return record.id;
  return type === 'modification' ? record.partId : null;
}

/** Searches every live project. Returns up to `limitPerType` results of each of `types`, title matches first. */
export async function searchRecords(
  reader: Reader,
  query: string,
  types: RecordType[],
  limitPerType: number,
): Promise<SearchResult[]> {
  if (splitSearchWords(query).length === 0) return [];

  const matchesByType: TypedRecord[][] = [];
  for (const type of types) matchesByType.push(await searchRecordType(reader, type, query, limitPerType));
  const matches = matchesByType.flat();

  const partIds = matches.flatMap((match) => getPartId(match) ?? []);
  const partsById = indexById(
    await selectPartSummaries(reader, { where: isOneOf(parts.id, partIds), limit: partIds.length }),
  );
  const projectsById = indexById(await listProjects(reader));
  return matches.map((match) => ({
    ...match,
    projectName: projectsById.get(getProjectId(match.record))?.name ?? '',
    part: partsById.get(getPartId(match) ?? '') ?? null,
  }));
}
