import type { Day, SubmittedItem } from '@shiftreel/core';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../services/WorkspaceContext';
import { useRecord } from '../storage/useRecord';
import { historyFetchedAt } from './history';

export interface Submitted {
  items: SubmittedItem[];
  /** When the platform last answered for this day. Null if it never has. */
  knownAt: number | null;
  /** While set, the items are only the last known. */
  error: Error | null;
}

export function useSubmitted(date: Day): Submitted {
  const { platform, queries, days } = useWorkspace();
  const { dataUpdatedAt, error } = useQuery(
    {
      queryKey: ['submitted', date],
      async queryFn() {
        const items = await platform.submitted(date);
        await days.hear([{ date, items, totalHours: null }]);
        return items.length;
      },
    },
    queries,
  );

  return {
    items: useRecord(days.submissions, date)?.items ?? [],
    knownAt: Math.max(dataUpdatedAt, historyFetchedAt(queries, date)) || null,
    error,
  };
}
