export const FREE_PROJECT_LIMIT = 1;
export const FREE_PART_LIMIT = 25;

export type TierLimit = 'projectLimit' | 'partLimit';
export type ProFeature = 'scan' | 'garageMode' | 'dictation' | 'sync';
/** Why the Pro screen opened. */
export type ProReason = TierLimit | ProFeature;

/** Counts of live records over all projects. */
export interface TierUsage {
  projectCount: number;
  partCount: number;
}

export class TierLimitError extends Error {
  readonly limit: TierLimit;

  constructor(limit: TierLimit, { projectCount, partCount }: TierUsage) {
    super(`Free tier ${limit} exceeded with projectCount ${projectCount} and partCount ${partCount}`);
    this.name = 'TierLimitError';
    this.limit = limit;
  }
}

export function findExceededLimit({ projectCount, partCount }: TierUsage): TierLimit | null {
  if (projectCount > FREE_PROJECT_LIMIT) return 'projectLimit';
  return partCount > FREE_PART_LIMIT ? 'partLimit' : null;
}
