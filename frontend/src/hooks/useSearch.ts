import { SEARCHABLE_TYPES, searchRecords } from '../db/search';
import type { RecordType } from '../domain/records';
import { usePagedQuery } from './useDatabaseQuery';

export const SEARCH_PREVIEW_COUNT = 5;

/** Pages through one `expandedType`, or previews every type with one extra result that shows there are more. */
export function useSearchResults(query: string, expandedType: RecordType | null) {
  return usePagedQuery(
    ['search', query, expandedType],
    async (reader, limit) => ({
      query,
      expandedType,
      results: expandedType
        ? await searchRecords(reader, query, [expandedType], limit)
        : await searchRecords(reader, query, SEARCHABLE_TYPES, SEARCH_PREVIEW_COUNT + 1),
    }),
    (search) => (search.expandedType ? search.results.length : 0),
  );
}
