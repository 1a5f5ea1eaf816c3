import { dehydrateQuery, hydrate, type Query, QueryClient } from '@tanstack/react-query';

import { onAbort } from '../async/onAbort';
import type { RecordStore } from '../storage/RecordStore';

export type CachedQuery = ReturnType<typeof dehydrateQuery>;

/** The platform's answers for one user, each kept on the device for use offline. */
export function createQueryClient(cache: RecordStore<CachedQuery>, signal: AbortSignal): QueryClient {
  const queries = new QueryClient({
    // A failure shows the cached answer and a retry at once, instead of spinning through silent retries.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnWindowFocus: false },
    },
  });
  hydrate(queries, { queries: cache.all() });
  // However recent an answer from before the launch is, it is asked for again.
  void queries.invalidateQueries();

  const stopCaching = queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    void cache.put(event.query.queryHash, dehydrateQuery(event.query as Query));
  });
  onAbort(signal, stopCaching);
  return queries;
}
