import { and, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Box, Donor, Part } from '../domain/records';
import { isLiveInProject, joinsLiveRecord } from './conditions';
import type { Reader } from './database';
import { selectOwnerPhotoId } from './photoCovers';
import { boxes, categories, donors, parts } from './schema/recordTables';
import { matchesPartSearch } from './searchConditions';

/** What a part's row shows, in any list. */
export interface PartSummary extends Pick<
  Part,
  'id' | 'projectId' | 'name' | 'status' | 'partNumber' | 'supplier' | 'quantity' | 'priceCents' | 'currency'
> {
  /** Null when the category is deleted or missing. */
  categoryId: string | null;
  donor: Pick<Donor, 'id' | 'year' | 'make' | 'model'> | null;
  box: Pick<Box, 'id' | 'name' | 'location'> | null;
  /** The part's earliest photo. */
  photoId: string | null;
}

interface PartSelection {
  /** May refer to the joined `categories`, `donors` and `boxes` tables. */
  where: SQL | undefined;
  orderBy?: (SQL | SQLiteColumn)[];
  limit: number;
}

/** Selects part rows by `orderBy`, then by name. */
export function selectPartSummaries(
  { orm }: Reader,
  { where, orderBy = [], limit }: PartSelection,
): Promise<PartSummary[]> {
  return orm
    .select({
      id: parts.id,
      projectId: parts.projectId,
      name: parts.name,
      status: parts.status,
      partNumber: parts.partNumber,
      supplier: parts.supplier,
      quantity: parts.quantity,
      priceCents: parts.priceCents,
      currency: parts.currency,
      categoryId: categories.id,
      donor: { id: donors.id, year: donors.year, make: donors.make, model: donors.model },
      box: { id: boxes.id, name: boxes.name, location: boxes.location },
      photoId: selectOwnerPhotoId('part', parts.id),
    })
    .from(parts)
    .leftJoin(categories, joinsLiveRecord(parts.categoryId, categories))
    .leftJoin(donors, joinsLiveRecord(parts.donorId, donors))
    .leftJoin(boxes, joinsLiveRecord(parts.boxId, boxes))
    .where(where)
    .orderBy(...orderBy, parts.sortKey, parts.id)
    .limit(limit);
}

/** Lists a project's parts that match `searchQuery`, by name, for pickers. */
export function searchProjectParts(
  reader: Reader,
  projectId: string,
  searchQuery: string,
  limit: number,
): Promise<PartSummary[]> {
  return selectPartSummaries(reader, {
    where: and(isLiveInProject(parts, projectId), matchesPartSearch(searchQuery)),
    limit,
  });
}
