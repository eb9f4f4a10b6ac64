import { and, desc, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { groupByKey } from '../domain/collections';
import type { PartFilter, PartSortOrder } from '../domain/partFilter';
import { CATEGORY_ORDER, listCategories } from './categories';
import { isLiveInProject, isOneOf, joinsLiveRecord } from './conditions';
import type { Reader } from './database';
import { selectPartSummaries, type PartSummary } from './partSummaries';
import { aggregateParts, sumByCategory, type CategoryTotals } from './partTotals';
import { categories, parts } from './schema/recordTables';
import { matchesPartSearch } from './searchConditions';

export interface PartListQuery {
  projectId: string;
  searchQuery: string;
  filter: PartFilter;
  sortOrder: PartSortOrder;
  collapsedCategoryIds: (string | null)[];
}

export interface PartSection extends CategoryTotals {
  isCollapsed: boolean;
  /** The loaded rows. The last section may hold fewer than its `partCount`. */
  parts: PartSummary[];
}

export interface PartList {
  /** The search that these rows answer, which lags the search field while a read is pending. */
  searchQuery: string;
  /** Every category with the totals of its matching parts, ignoring the category filter. */
  categoryTotals: CategoryTotals[];
  /** The sections up to the last loaded row. */
  sections: PartSection[];
  matchCount: number;
}

const SORT_TERMS: Record<PartSortOrder, SQL[]> = {
  name: [],
  newest: [desc(parts.createdAt)],
  price: [desc(parts.priceCents)],
  installDate: [desc(parts.installDate)],
};

function matchesValues(column: SQLiteColumn, values: string[]): SQL | undefined {
  return values.length > 0 ? isOneOf(column, values) : undefined;
}

/** The search and every filter except the category; undefined when none is active. */
function createNarrowingCondition({ searchQuery, filter }: PartListQuery): SQL | undefined {
  return and(
    searchQuery.trim() === '' ? undefined : matchesPartSearch(searchQuery),
    matchesValues(parts.status, filter.statuses),
    matchesValues(parts.donorId, filter.donorIds),
    matchesValues(parts.boxId, filter.boxIds),
  );
}

/** Requires a join to the live `categories`. An empty list matches every part. */
function isInCategories(categoryIds: (string | null)[]): SQL | undefined {
  return or(
    matchesValues(
      parts.categoryId,
      categoryIds.filter((id) => id !== null),
    ),
    categoryIds.includes(null) ? isNull(categories.id) : undefined,
  );
}

/** Loads the first `limit` rows of the grouped parts list, with three statements at any project size. */
export async function getPartList(reader: Reader, query: PartListQuery, limit: number): Promise<PartList> {
  const { projectId, filter, sortOrder, collapsedCategoryIds } = query;
  const narrowingCondition = createNarrowingCondition(query);
  const where = and(isLiveInProject(parts, projectId), narrowingCondition);
  const categoryTotals = sumByCategory(await aggregateParts(reader, where), await listCategories(reader, projectId));
  const matchingTotals = categoryTotals
    .filter(({ categoryId }) => filter.categoryIds.length === 0 || filter.categoryIds.includes(categoryId))
    .filter(({ partCount }) => partCount > 0 || !narrowingCondition);

  // Only the sections that the first `limit` rows reach are read and sorted.
  const headings: Omit<PartSection, 'parts'>[] = [];
  let rowCount = 0;
  for (const totals of matchingTotals) {
    if (rowCount >= limit) break;
    const isCollapsed = collapsedCategoryIds.includes(totals.categoryId);
    headings.push({ ...totals, isCollapsed });
    if (!isCollapsed) rowCount += totals.partCount;
  }

  const expandedIds = headings.filter((heading) => !heading.isCollapsed).map((heading) => heading.categoryId);
  const rows = await selectPartSummaries(reader, {
    where: and(where, isInCategories(expandedIds)),
    orderBy: [sql`${categories.id} IS NULL`, ...CATEGORY_ORDER, ...SORT_TERMS[sortOrder]],
    limit: Math.min(limit, rowCount),
  });
  const rowsByCategory = groupByKey(rows, (row) => row.categoryId);
  return {
    searchQuery: query.searchQuery,
    categoryTotals,
    sections: headings.map((heading) => ({ ...heading, parts: rowsByCategory.get(heading.categoryId) ?? [] })),
    matchCount: matchingTotals.reduce((sum, totals) => sum + totals.partCount, 0),
  };
}

/** Lists the id of every part that `query` matches, loaded or not, for "Select all". */
export async function listMatchingPartIds({ orm }: Reader, query: PartListQuery): Promise<string[]> {
  const rows = await orm
    .select({ id: parts.id })
    .from(parts)
    .leftJoin(categories, joinsLiveRecord(parts.categoryId, categories))
    .where(
      and(
        isLiveInProject(parts, query.projectId),
        createNarrowingCondition(query),
        isInCategories(query.filter.categoryIds),
      ),
    );
  return rows.map((row) => row.id);
}
