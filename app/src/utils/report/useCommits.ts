import { type Commit, type Day, localDay } from '@shiftreel/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { DayCommits } from '../api/Backend';
import { useWorkspace } from '../services/WorkspaceContext';

export interface CommitsOfDay {
  /** Undefined until they have been fetched once. */
  commits: Commit[] | undefined;
  staleRepositories: string[];
  isFetching: boolean;
  error: Error | null;
  /** Has the platform fetch its repositories first. Resolves to the last known commits if that fails. */
  refresh: () => Promise<Commit[] | undefined>;
}

const NONE: string[] = [];

export function useCommits(date: Day): CommitsOfDay {
  const { platform, queries } = useWorkspace();

  const { data, isFetching, error } = useQuery(
    {
      queryKey: ['commits', date],
      async queryFn({ queryKey }) {
        const indexed = await platform.commits(date, { refresh: false });
        if (date !== localDay()) return indexed;
        // Fetching the repositories can take seconds, so what is indexed already is shown meanwhile.
        queries.setQueryData(queryKey, indexed);
        return platform.commits(date, { refresh: true });
      },
    },
    queries,
  );

  const refresh = useCallback(() => {
    const queryKey = ['commits', date];
    return queries
      .query({ queryKey, queryFn: () => platform.commits(date, { refresh: true }) })
      .catch(() => queries.getQueryData<DayCommits>(queryKey))
      .then((answer) => answer?.commits);
  }, [platform, queries, date]);

  return {
    commits: data?.commits,
    staleRepositories: data?.staleRepositories ?? NONE,
    isFetching,
    error,
    refresh,
  };
}
