import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Workspace } from '../services/Workspace';
import { useWorkspace } from '../services/WorkspaceContext';
import { dayFactSources } from './DayFacts';

/** Follows every store that a day is made of, and redraws only when a member of the result changes. */
export function useDerivedFromDays<Value>(derive: (workspace: Workspace) => Value): Value {
  const workspace = useWorkspace();
  const stable = useShallow(derive);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = dayFactSources(workspace).map((source) => source.subscribe(onChange));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [workspace],
  );
  return useSyncExternalStore(subscribe, () => stable(workspace));
}
