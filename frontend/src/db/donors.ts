import { and, eq, isNull } from 'drizzle-orm';

import { sumPartAggregates, type PartTotals } from '../domain/partTotals';
import type { Donor } from '../domain/records';
import { isLiveInProject } from './conditions';
import type { Reader } from './database';
import { selectPartSummaries, type PartSummary } from './partSummaries';
import { aggregateParts } from './partTotals';
import { selectOwnerPhotoId } from './photoCovers';
import { findLiveRecord, getRecordColumns } from './readRecords';
import { donors, parts } from './schema/recordTables';

export interface DonorWithPartCount extends Donor {
  partCount: number;
  /** The donor's earliest photo. */
  photoId: string | null;
}

export interface DonorDetail {
  donor: Donor;
  totals: PartTotals;
  parts: PartSummary[];
}

export function listDonors({ orm }: Reader, projectId: string): Promise<DonorWithPartCount[]> {
  return orm
    .select({
      ...getRecordColumns(donors),
      partCount: orm.$count(parts, and(eq(parts.donorId, donors.id), isNull(parts.deletedAt))),
      photoId: selectOwnerPhotoId('donor', donors.id),
    })
    .from(donors)
    .where(isLiveInProject(donors, projectId))
    .orderBy(donors.sortKey, donors.createdAt);
}

export async function findDonorDetail(reader: Reader, donorId: string, partLimit: number): Promise<DonorDetail | null> {
  const donor = await findLiveRecord(reader, 'donor', donorId);
  if (!donor) return null;
  const where = and(eq(parts.donorId, donorId), isLiveInProject(parts, donor.projectId));
  return {
    donor,
    totals: sumPartAggregates(await aggregateParts(reader, where)),
    parts: await selectPartSummaries(reader, { where, limit: partLimit }),
  };
}
