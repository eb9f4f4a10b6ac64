import type { Transaction } from '@fendertag/frontend/src/db/database';
import type { DonorInput } from '@fendertag/frontend/src/domain/forms/donorForm';
import type { ProjectInput } from '@fendertag/frontend/src/domain/forms/projectForm';
import type { PartStatus } from '@fendertag/frontend/src/domain/partStatus';
import type { Services } from '@fendertag/frontend/src/services/services';
import { subDays } from 'date-fns/subDays';

/** `source` is a supplier, or the make of one of the build's donors. */
export type SamplePartRow = [
  name: string,
  status: PartStatus,
  dollars: number | null,
  pounds: number | null,
  source: string,
  partNumber?: string,
  quantity?: number,
];

export interface SampleBuildDefinition {
  project: ProjectInput;
  startedDaysAgo: number;
  donors: DonorInput[];
  partsByCategory: Record<string, SamplePartRow[]>;
}

/** A seeded build. The lookups throw for an unknown name. */
export interface SampleBuild {
  projectId: string;
  getPartId: (partName: string) => string;
  getDonorId: (make: string) => string;
}

/** What each feature's sample seeder receives. */
export interface SampleContext {
  transaction: Transaction;
  services: Services;
  rambler: SampleBuild;
  boat: SampleBuild;
}

/** Returns `transaction` with its clock set back, so that the records it writes carry a past date. */
export function backdateTransaction(transaction: Transaction, dayCount: number): Transaction {
  return { ...transaction, now: subDays(transaction.now, dayCount) };
}
