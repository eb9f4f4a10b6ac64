import { hashKey, keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { Reader } from '../db/database';
import { useDatabase } from './useDatabase';

export interface QueryState<Data> {
  /** Undefined until the first result arrives. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface PagedQueryState<Data> extends QueryState<Data> {
  loadMore: () => void;
}

const FIRST_PAGE_SIZE = 30;

function useReadQuery<Data>(
  queryKey: QueryKey,
  read: (reader: Reader) => Promise<Data>,
  keepsPreviousData: boolean,
): QueryState<Data> {
  const database = useDatabase();
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      database.read((reader) => {
        // Skips a read that a later keystroke or commit superseded while it waited for the connection.
        if (signal.aborted) throw new Error(`Query ${hashKey(queryKey)} was cancelled`);
        return read(reader);
      }),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return { data, error, refetch };
}

/** Reads the database, and again after each commit. `queryKey` must hold every argument of `read`. */
export function useDatabaseQuery<Data>(queryKey: QueryKey, read: (reader: Reader) => Promise<Data>): QueryState<Data> {
  return useReadQuery(queryKey, read, false);
}

/**
 * Reads the first rows of a list, and keeps showing them while a changed `queryKey` loads. `loadMore`
 * doubles the limit, so a reload is one consistent read and scrolling to the end costs linear time.
 */
export function usePagedQuery<Data>(
  queryKey: QueryKey,
  read: (reader: Reader, limit: number) => Promise<Data>,
  countRows: (data: Data) => number,
): PagedQueryState<Data> {
  const queryHash = hashKey(queryKey);
  const [page, setPage] = useState({ queryHash, limit: FIRST_PAGE_SIZE });
  const limit = page.queryHash === queryHash ? page.limit : FIRST_PAGE_SIZE;
  const query = useReadQuery([...queryKey, limit], (reader) => read(reader, limit), true);

  function loadMore() {
    if (query.data !== undefined && countRows(query.data) >= limit) setPage({ queryHash, limit: limit * 2 });
  }

  return { ...query, loadMore };
}

/** Combines two queries into one whose data arrives when both have theirs. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data: first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: first.error ?? second.error,
    refetch: () => [first.refetch(), second.refetch()],
  };
}
