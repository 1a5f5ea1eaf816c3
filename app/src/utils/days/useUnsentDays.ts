import type { Day } from '@shiftreel/core';

import type { Workspace } from '../services/Workspace';
import { dayFacts } from './DayFacts';
import { type ItemState, reportState, videoState } from './dayStatus';
import { usedDates } from './history';
import { useDerivedFromDays } from './useDerivedFromDays';

const isUnsent = (state: ItemState): boolean => state !== 'none' && state !== 'sent';

function unsentDays(workspace: Workspace): Day[] {
  return [...usedDates(workspace)].sort().filter((date) => {
    const day = dayFacts(workspace, date);
    return isUnsent(videoState(day)) || isUnsent(reportState(day));
  });
}

/** The days with work that exists only on this device, oldest first. */
export function useUnsentDays(): Day[] {
  return useDerivedFromDays(unsentDays);
}
