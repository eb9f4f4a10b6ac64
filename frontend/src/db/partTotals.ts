import { count, sql, type SQL } from 'drizzle-orm';

import { groupByKey } from '../domain/collections';
import { PART_STATUSES, type PartStatus } from '../domain/partStatus';
import { sumPartAggregates, type PartAggregate, type PartTotals } from '../domain/partTotals';
import { NO_CATEGORY_LABEL } from '../domain/projectTypes';
import type { Category } from '../domain/records';
import { listCategories } from './categories';
import { isLiveInProject } from './conditions';
import type { Reader } from './database';
import { parts } from './schema/recordTables';

export interface CategoryTotals extends PartTotals {
  /** Null for the parts without a live category. */
  categoryId: string | null;
  name: string;
}

export interface ProjectStatistics {
  totals: PartTotals;
  byCategory: CategoryTotals[];
  byStatus: (PartTotals & { status: PartStatus })[];
}

/** The one query behind every count, cost and weight total. */
export function aggregateParts({ orm }: Reader, where: SQL | undefined): Promise<PartAggregate[]> {
  return orm
    .select({
      projectId: parts.projectId,
      categoryId: parts.categoryId,
      currency: parts.currency,
      status: parts.status,
      partCount: count(),
      priceCents: sql<number | null>`sum(${parts.priceCents})`,
      weightGrams: sql<number | null>`sum(${parts.weightGrams})`,
    })
    .from(parts)
    .where(where)
    .groupBy(parts.projectId, parts.deletedAt, parts.categoryId, parts.currency, parts.status);
}

/** Returns totals for every category, followed by "No category" when it has parts. */
export function sumByCategory(aggregates: PartAggregate[], categories: Category[]): CategoryTotals[] {
  const liveIds = new Set<string | null>(categories.map((category) => category.id));
  const groups = groupByKey(aggregates, ({ categoryId }) => (liveIds.has(categoryId) ? categoryId : null));
  const headings = groups.has(null) ? [...categories, { id: null, name: NO_CATEGORY_LABEL }] : categories;
  return headings.map(({ id, name }) => ({ categoryId: id, name, ...sumPartAggregates(groups.get(id) ?? []) }));
}

export async function getProjectStatistics(reader: Reader, projectId: string): Promise<ProjectStatistics> {
  const aggregates = await aggregateParts(reader, isLiveInProject(parts, projectId));
  return {
    totals: sumPartAggregates(aggregates),
    byCategory: sumByCategory(aggregates, await listCategories(reader, projectId)),
    byStatus: PART_STATUSES.map((status) => ({
      status,
      ...sumPartAggregates(aggregates.filter((aggregate) => aggregate.status === status)),
    })),
  };
}
