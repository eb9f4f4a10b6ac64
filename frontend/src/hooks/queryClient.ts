import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { Database } from '../db/database';

/** Creates a client whose mounted queries reload after every commit, so that no screen tracks what it changes. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error, query) => console.error(`Query ${query.queryHash} failed`, error) }),
    // gcTime 0 drops unmounted results, so a form never opens on an outdated copy of its record.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
  database.subscribe(() => void queryClient.invalidateQueries());
  return queryClient;
}
