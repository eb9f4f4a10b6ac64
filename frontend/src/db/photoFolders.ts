import { and, count, eq, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';

import { groupByKey, indexById } from '../domain/collections';
import { createFolderQualifiers, type FolderSummary } from '../domain/photoFolders';
import { NO_CATEGORY_LABEL } from '../domain/projectTypes';
import { formatClearanceName } from '../domain/recordText';
import { formatVehicleName } from '../domain/vehicle';
import { isLiveInProject, isOneOf, joinsLiveRecord } from './conditions';
import type { Reader } from './database';
import { selectFirstPhotoId } from './photoCovers';
import { categories, clearanceChecks, donors, parts, photoFolders, photos } from './schema/recordTables';
import { matchesSearch } from './searchConditions';

// Reads custom folders and those of parts, donors and clearance checks. The project folder is not among them.

export interface ListedFolder extends FolderSummary {
  /** The number of folders in its group that match the query, listed or not. */
  groupFolderCount: number;
}

export interface FolderQuery {
  projectId: string;
  searchQuery?: string;
  groupId?: string;
  limitPerGroup?: number;
}

/** A subquery of the live folders with their owners. For a part's folder, the donor columns are its donor's. */
function selectFolderRows({ orm }: Reader, projectId: string, where?: SQL) {
  const groupId = sql<string>`coalesce(${categories.id}, ${photoFolders.kind})`;
  const groupRank = sql<number>`CASE ${groupId}
    WHEN 'custom' THEN 0 WHEN 'auto_part' THEN 2 WHEN 'auto_donor' THEN 3 WHEN 'auto_clearance' THEN 4 ELSE 1 END`;
  const nameKey = sql<string>`coalesce(${parts.sortKey}, ${donors.sortKey}, ${clearanceChecks.sortKey}, ${photoFolders.sortKey})`;
  const hasLiveOwner = or(isNotNull(parts.id), isNotNull(donors.id), isNotNull(clearanceChecks.id));
  return orm
    .select({
      id: photoFolders.id,
      refId: photoFolders.refId,
      createdAt: photoFolders.createdAt,
      ownName: sql<string>`coalesce(${parts.name}, ${photoFolders.name})`.as('ownName'),
      nameKey: nameKey.as('nameKey'),
      groupId: groupId.as('groupId'),
      groupRank: groupRank.as('groupRank'),
      categoryName: categories.name,
      categoryOrder: categories.sortOrder,
      partNumber: parts.partNumber,
      kind: photoFolders.kind,
      year: donors.year,
      make: donors.make,
      model: donors.model,
      vin: donors.vin,
      pointA: clearanceChecks.pointA,
      pointB: clearanceChecks.pointB,
    })
    .from(photoFolders)
    .leftJoin(parts, joinsLiveRecord(photoFolders.refId, parts))
    .leftJoin(categories, joinsLiveRecord(parts.categoryId, categories))
    .leftJoin(
      donors,
      and(eq(donors.id, sql`coalesce(${parts.donorId}, ${photoFolders.refId})`), isNull(donors.deletedAt)),
    )
    .leftJoin(clearanceChecks, joinsLiveRecord(photoFolders.refId, clearanceChecks))
    .where(and(isLiveInProject(photoFolders, projectId), or(eq(photoFolders.kind, 'custom'), hasLiveOwner), where))
    .as('folders');
}

function listFolderRowsByName(reader: Reader, projectId: string, nameKeys: string[]) {
  const folders = selectFolderRows(reader, projectId);
  return reader.orm
    .select()
    .from(folders)
    .where(sql`${folders.nameKey} IN (SELECT value FROM json_each(${JSON.stringify(nameKeys)}))`)
    .orderBy(folders.createdAt, folders.id);
}

type FolderRow = Awaited<ReturnType<typeof listFolderRowsByName>>[number];

function describeOwner(row: FolderRow): Pick<FolderSummary, 'target' | 'name' | 'groupName'> {
  const id = row.refId ?? row.id;
  switch (row.kind) {
    case 'auto_part':
      return { target: { type: 'part', id }, name: row.ownName, groupName: row.categoryName ?? NO_CATEGORY_LABEL };
    case 'auto_donor':
      return { target: { type: 'donor', id }, name: formatVehicleName(row), groupName: 'Donors' };
    case 'auto_clearance': {
      const name = formatClearanceName({ pointA: row.pointA ?? '', pointB: row.pointB ?? '' });
      return { target: { type: 'clearanceCheck', id }, name, groupName: 'Clearance checks' };
    }
    default:
      return { target: { type: 'photoFolder', id }, name: row.ownName, groupName: 'Your folders' };
  }
}

/** Summarizes `folders` by id. It reads every folder with one of their names, to derive the qualifiers. */
async function summarizeFolders(
  reader: Reader,
  projectId: string,
  folders: Pick<FolderRow, 'id' | 'nameKey'>[],
): Promise<Map<string, FolderSummary>> {
  if (folders.length === 0) return new Map();
  const rows = await listFolderRowsByName(
    reader,
    projectId,
    folders.map((folder) => folder.nameKey),
  );
  const folderIds = folders.map((folder) => folder.id);
  const contentsById = indexById(
    await reader.orm
      .select({ id: photoFolders.id, photoCount: count(photos.id), coverPhotoId: selectFirstPhotoId(photoFolders.id) })
      .from(photoFolders)
      .leftJoin(photos, and(eq(photos.folderId, photoFolders.id), isNull(photos.deletedAt)))
      .where(isOneOf(photoFolders.id, folderIds))
      .groupBy(photoFolders.id),
  );
  const summaries = [...groupByKey(rows, (row) => row.nameKey).values()].flatMap((sameNameRows) => {
    const qualifiers = createFolderQualifiers(
      sameNameRows.map((row) => [
        (row.kind === 'auto_part' && formatVehicleName(row)) || null,
        row.partNumber,
        describeOwner(row).groupName,
        row.vin,
      ]),
    );
    return sameNameRows.flatMap((row, index) => {
      const contents = contentsById.get(row.id);
      return contents
        ? { ...contents, ...describeOwner(row), groupId: row.groupId, qualifier: qualifiers[index] ?? null }
        : [];
    });
  });
  return indexById(summaries);
}

function matchesFolderName(searchQuery: string): SQL | undefined {
  return or(
    matchesSearch(photoFolders.searchTitle, searchQuery),
    matchesSearch(parts.searchTitle, searchQuery),
    matchesSearch(clearanceChecks.searchTitle, searchQuery),
    and(eq(photoFolders.kind, 'auto_donor'), matchesSearch(donors.searchTitle, searchQuery)),
  );
}

/**
 * Lists folders by group (custom, categories, donors, clearance checks), then by name. An automatic
 * folder is listed only while it holds a photo.
 */
export async function listFolders(
  reader: Reader,
  query: FolderQuery,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<ListedFolder[]> {
  const { projectId, searchQuery = '', groupId, limitPerGroup = limit } = query;
  const isListed = or(eq(photoFolders.kind, 'custom'), isNotNull(selectFirstPhotoId(photoFolders.id)));
  const folders = selectFolderRows(reader, projectId, and(matchesFolderName(searchQuery), isListed));
  const groupWindow = sql`PARTITION BY ${folders.groupId} ORDER BY ${folders.nameKey}, ${folders.createdAt}, ${folders.id}`;
  const rankedFolders = reader.orm
    .select({
      id: folders.id,
      nameKey: folders.nameKey,
      groupId: folders.groupId,
      groupRank: folders.groupRank,
      categoryOrder: folders.categoryOrder,
      rankInGroup: sql<number>`row_number() OVER (${groupWindow})`.as('rankInGroup'),
      groupFolderCount: sql<number>`count(*) OVER (PARTITION BY ${folders.groupId})`.as('groupFolderCount'),
    })
    .from(folders)
    .where(groupId === undefined ? undefined : eq(folders.groupId, groupId))
    .as('rankedFolders');
  const rows = await reader.orm
    .select()
    .from(rankedFolders)
    .where(lte(rankedFolders.rankInGroup, limitPerGroup))
    .orderBy((row) => [row.groupRank, row.categoryOrder, row.groupId, row.rankInGroup])
    .limit(limit);

  const summariesById = await summarizeFolders(reader, projectId, rows);
  return rows.flatMap(({ id, groupFolderCount }) => {
    const summary = summariesById.get(id);
    return summary ? { ...summary, groupFolderCount } : [];
  });
}

/** Returns null for the project folder, and for a folder that is deleted or whose owner is. */
export async function findFolder(reader: Reader, projectId: string, folderId: string): Promise<FolderSummary | null> {
  const rows = await reader.orm.select().from(selectFolderRows(reader, projectId, eq(photoFolders.id, folderId)));
  return (await summarizeFolders(reader, projectId, rows)).get(folderId) ?? null;
}
