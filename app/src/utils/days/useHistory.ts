import { addDays, type Day, localDay } from '@shiftreel/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useProfile } from '../auth/useProfile';
import { useWorkspace } from '../services/WorkspaceContext';
import { earlierDates, fetchHistoryPage, HISTORY_KEY, type HistoryPage, usedDates } from './history';
import { useDerivedFromDays } from './useDerivedFromDays';

export interface History {
  /** Newest first, without today. */
  dates: Day[];
  /** True once it is known that there is no job, draft or submission yet. */
  isEmpty: boolean;
  /** True only while nothing is known yet. */
  isLoading: boolean;
  isLoadingOlder: boolean;
  error: Error | null;
  loadOlder: () => void;
}

/** Not a date, since the cache keeps it and the first page must always end on the present day. */
const NEWEST = 'newest';

export function useHistory(today: Day): History {
  const workspace = useWorkspace();
  const profile = useProfile();
  const used = useDerivedFromDays(usedDates);
  const { data, isPending, isFetchingNextPage, hasNextPage, fetchNextPage, error } = useInfiniteQuery(
    {
      queryKey: HISTORY_KEY,
      queryFn: ({ pageParam }) => fetchHistoryPage(workspace, pageParam === NEWEST ? localDay() : pageParam),
      initialPageParam: NEWEST,
      getNextPageParam: ({ from, isLast }: HistoryPage) => (isLast ? null : addDays(from, -1)),
    },
    workspace.queries,
  );

  return {
    dates: useMemo(() => (used.size > 0 ? earlierDates(used, profile, today) : []), [used, profile, today]),
    isEmpty: used.size === 0 && data !== undefined,
    isLoading: used.size === 0 && isPending,
    isLoadingOlder: isFetchingNextPage,
    error,
    loadOlder() {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}
