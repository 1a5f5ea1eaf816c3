import { type Day, localDay } from '@shiftreel/core';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';

const CHECK_EVERY_MS = 30_000;

/** Turns over at midnight, also in an app that was left open or asleep. */
export function useToday(): Day {
  const { onScreen } = useServices().device;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CHECK_EVERY_MS);
      const unsubscribe = onScreen.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [onScreen],
  );
  return useSyncExternalStore(subscribe, localDay);
}
