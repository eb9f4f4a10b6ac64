import type { Box, Category, Part } from '../domain/records';
import type { Reader } from './database';
import { listDonors, type DonorWithPartCount } from './donors';
import { findLiveRecord } from './readRecords';

export interface PartDetail {
  part: Part;
  category: Category | null;
  donor: DonorWithPartCount | null;
  box: Box | null;
}

export async function findPartDetail(reader: Reader, partId: string): Promise<PartDetail | null> {
  const part = await findLiveRecord(reader, 'part', partId);
  if (!part) return null;
  const donors = await listDonors(reader, part.projectId);
  return {
    part,
    category: await findLiveRecord(reader, 'category', part.categoryId),
    donor: donors.find((donor) => donor.id === part.donorId) ?? null,
    box: await findLiveRecord(reader, 'box', part.boxId),
  };
}
