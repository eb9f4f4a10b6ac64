import type { PartStatus } from './partStatus';

/** Narrows a project's parts. An empty list matches every part. */
export interface PartFilter {
  /** Null stands for "No category". */
  categoryIds: (string | null)[];
  statuses: PartStatus[];
  donorIds: string[];
  boxIds: string[];
}

export const EMPTY_PART_FILTER: PartFilter = { categoryIds: [], statuses: [], donorIds: [], boxIds: [] };

export function countActiveFilters({ categoryIds, statuses, donorIds, boxIds }: PartFilter): number {
  return [categoryIds, statuses, donorIds, boxIds].filter((values) => values.length > 0).length;
}

export const PART_SORT_ORDERS = ['name', 'newest', 'price', 'installDate'] as const;
export type PartSortOrder = (typeof PART_SORT_ORDERS)[number];

export const PART_SORT_LABELS: Record<PartSortOrder, string> = {
  name: 'Name',
  newest: 'Newest',
  price: 'Price',
  installDate: 'Install date',
};
