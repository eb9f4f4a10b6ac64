import { useCallback, useState } from 'react';

import type { PartListQuery } from '../db/partList';
import { EMPTY_PART_FILTER } from '../domain/partFilter';
import { useFormatters } from './useFormatters';

/** The search, filter, sort order and collapsed categories of a project's parts list. */
export function usePartListQuery(projectId: string) {
  const { isMoneyHidden } = useFormatters();
  const [chosenQuery, setChosenQuery] = useState<PartListQuery>({
    projectId,
    searchQuery: '',
    filter: EMPTY_PART_FILTER,
    sortOrder: 'name',
    collapsedCategoryIds: [],
  });

  const changeQuery = useCallback((changes: Partial<PartListQuery>) => {
    // A new search or filter expands every category, so that no match is hidden.
    const isNarrowing = 'searchQuery' in changes || 'filter' in changes;
    setChosenQuery((current) => ({ ...current, ...(isNarrowing && { collapsedCategoryIds: [] }), ...changes }));
  }, []);

  // An order by price would reveal the ranking of hidden amounts.
  const query: PartListQuery =
    isMoneyHidden && chosenQuery.sortOrder === 'price' ? { ...chosenQuery, sortOrder: 'name' } : chosenQuery;
  return { query, changeQuery };
}
