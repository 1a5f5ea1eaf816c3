import type { Day } from '@shiftreel/core';

import { type DayFacts, dayFacts } from './DayFacts';
import { useDerivedFromDays } from './useDerivedFromDays';

/** Reads only what is on the device, so it is cheap enough for every card of a list. */
export function useDay(date: Day): DayFacts {
  return useDerivedFromDays((workspace) => dayFacts(workspace, date));
}
