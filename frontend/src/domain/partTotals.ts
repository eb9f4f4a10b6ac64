import type { Money } from './money';
import type { PartStatus } from './partStatus';

/** The SQL aggregate of the parts that share a project, category, currency and status. */
export interface PartAggregate {
  projectId: string;
  categoryId: string | null;
  currency: string;
  status: PartStatus;
  partCount: number;
  priceCents: number | null;
  weightGrams: number | null;
}

export interface PartTotals {
  partCount: number;
  installedCount: number;
  /** One total per currency that has a priced part, ordered by currency code. */
  costs: Money[];
  weightGrams: number;
}

export function sumPartAggregates(aggregates: PartAggregate[]): PartTotals {
  const totals = { partCount: 0, installedCount: 0, weightGrams: 0 };
  const centsByCurrency = new Map<string, number>();
  for (const { status, currency, partCount, priceCents, weightGrams } of aggregates) {
    totals.partCount += partCount;
    totals.weightGrams += weightGrams ?? 0;
    if (status === 'installed') totals.installedCount += partCount;
    if (priceCents !== null) centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + priceCents);
  }
  const costs = [...centsByCurrency].map(([currency, cents]) => ({ cents, currency }));
  return { ...totals, costs: costs.sort((first, second) => (first.currency < second.currency ? -1 : 1)) };
}
