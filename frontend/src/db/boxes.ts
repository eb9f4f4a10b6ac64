import { and, eq, exists, or, sql } from 'drizzle-orm';

import { parseBoxPayload } from '../domain/boxes';
import { groupByKey } from '../domain/collections';
import type { Box, Part } from '../domain/records';
import { isLiveInProject } from './conditions';
import type { Reader, Transaction } from './database';
import { updateParts } from './parts';
import { selectPartSummaries, type PartSummary } from './partSummaries';
import { findLiveRecord, findLiveRecords, getRecordColumns, requireLiveRecord, selectRecords } from './readRecords';
import { boxes, parts } from './schema/recordTables';
import { matchesPartSearch, matchesSearch } from './searchConditions';

export interface BoxSummary extends Box {
  partCount: number;
  /** The first few parts in the box that match the search. */
  partNames: string[];
}

export interface BoxDetail {
  box: Box;
  partCount: number;
  parts: PartSummary[];
}

export type BoxAssignment = Pick<Part, 'id' | 'boxId'>;

const SUMMARY_PART_NAME_COUNT = 3;

/** Lists a project's boxes in natural order: "Box 2" before "Box 10". */
export function listBoxes(reader: Reader, projectId: string): Promise<Box[]> {
  return selectRecords(reader, 'box', { where: isLiveInProject(boxes, projectId), orderBy: [boxes.sortKey] });
}

/** Lists the boxes that match `searchQuery` or hold a part that does, in natural order. */
export function listBoxSummaries(
  { orm }: Reader,
  projectId: string,
  searchQuery: string,
  limit: number,
): Promise<BoxSummary[]> {
  const isInBox = and(eq(parts.boxId, boxes.id), isLiveInProject(parts, projectId));
  const matchingParts = orm
    .select({ name: parts.name })
    .from(parts)
    .where(and(isInBox, matchesPartSearch(searchQuery)))
    .orderBy(parts.sortKey)
    .limit(SUMMARY_PART_NAME_COUNT);
  return orm
    .select({
      ...getRecordColumns(boxes),
      partCount: orm.$count(parts, isInBox),
      partNames: sql`(SELECT json_group_array(name) FROM ${matchingParts})`.mapWith((json): string[] =>
        JSON.parse(json),
      ),
    })
    .from(boxes)
    .where(
      and(isLiveInProject(boxes, projectId), or(matchesSearch(boxes.searchText, searchQuery), exists(matchingParts))),
    )
    .orderBy(boxes.sortKey)
    .limit(limit);
}

export async function findBoxDetail(reader: Reader, boxId: string, partLimit: number): Promise<BoxDetail | null> {
  const box = await findLiveRecord(reader, 'box', boxId);
  if (!box) return null;
  const where = and(eq(parts.boxId, boxId), isLiveInProject(parts, box.projectId));
  return {
    box,
    partCount: await reader.orm.$count(parts, where),
    parts: await selectPartSummaries(reader, { where, limit: partLimit }),
  };
}

/** Returns the live box of `projectId` that a QR `payload` names, or null. */
export async function findScannedBox(reader: Reader, projectId: string, payload: string): Promise<Box | null> {
  const box = await findLiveRecord(reader, 'box', parseBoxPayload(payload));
  return box?.projectId === projectId ? box : null;
}

/** Moves parts into a box, or out of theirs when `boxId` is null. Returns where the moved parts were. */
export async function movePartsToBox(
  transaction: Transaction,
  partIds: string[],
  boxId: string | null,
): Promise<BoxAssignment[]> {
  if (boxId !== null) await requireLiveRecord(transaction, 'box', boxId);
  const oldParts = await findLiveRecords(transaction, 'part', partIds);
  await updateParts(transaction, partIds, { boxId });
  return oldParts.filter((part) => part.boxId !== boxId);
}

/** Undoes `movePartsToBox`. */
export async function restoreBoxAssignments(transaction: Transaction, assignments: BoxAssignment[]): Promise<void> {
  for (const [boxId, boxParts] of groupByKey(assignments, (part) => part.boxId)) {
    const partIds = boxParts.map((part) => part.id);
    await updateParts(transaction, partIds, { boxId });
  }
}
